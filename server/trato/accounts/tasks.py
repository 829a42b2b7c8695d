from datetime import timedelta

from django.utils import timezone

from trato.accounts.models import SignInCode
from trato.core.scheduling import periodic_task


@periodic_task(timedelta(hours=1))
def delete_expired_sign_in_codes() -> None:
    SignInCode.objects.filter(expires_at__lt=timezone.now()).delete()
