import uuid

from django.db import models

from trato.accounts.models import User
from trato.core.models import BaseModel


class DocumentKind(models.TextChoices):
    SALE_CONTRACT = "sale_contract"
    TRANSFER_FORM = "transfer_form"
    MANDATE_CONTRACT = "mandate_contract"


class DocumentSet(BaseModel):
    """The private copy of three PDFs that a phone generated. The phone also chooses `id`."""

    owner = models.ForeignKey(User, models.PROTECT, related_name="document_sets", db_index=False)
    plate = models.CharField(max_length=6)
    price = models.PositiveBigIntegerField()
    seller = models.JSONField()
    buyer = models.JSONField()
    vehicle = models.JSONField()
    terms = models.JSONField()
    agent = models.JSONField()
    generated_at = models.DateTimeField(help_text="By the phone's clock. Orders corrections.")
    storage_key = models.UUIDField(default=uuid.uuid4, help_text="New for each correction.")

    class Meta:
        indexes = (models.Index(fields=["owner", "generated_at", "id"], name="document_history"),)

    def get_file_path(self, kind: str) -> str:
        """Return the path of one PDF in the private storage."""
        return f"documents/{self.storage_key}-{kind}.pdf"
