from django.db import models

from trato.core.models import BaseModel
from trato.marketplace.models.introduction import Introduction, IntroductionRole


class ChecklistStep(models.TextChoices):
    """The closing checklist, in order."""

    REGISTRY_CHECK = "registryCheck"
    INSPECTION = "inspection"
    POLICE_CHECK = "policeCheck"
    SIGNING = "signing"
    PAYMENT = "payment"
    TRANSFER_FILING = "transferFiling"
    HANDOVER = "handover"
    TRANSFER_REGISTRATION = "transferRegistration"


class CompletedStep(BaseModel):
    introduction = models.ForeignKey(
        Introduction, models.CASCADE, db_index=False, related_name="completed_steps"
    )
    step = models.CharField(max_length=32, choices=ChecklistStep)
    completed_by = models.CharField(max_length=16, choices=IntroductionRole)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["introduction", "step"], name="completed_step_unique"),
        )
