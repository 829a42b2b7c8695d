from datetime import timedelta

from django.utils import timezone

from trato.core.models import RateLimitCounter
from trato.core.scheduling import periodic_task


@periodic_task(timedelta(hours=1))
def delete_expired_rate_limit_counters() -> None:
    RateLimitCounter.objects.filter(expires_at__lt=timezone.now()).delete()
