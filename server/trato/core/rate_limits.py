from datetime import UTC, datetime
from ipaddress import AddressValueError, IPv6Address, IPv6Network

from django.conf import settings
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from trato.core.models import RateLimitCounter


def enforce_rate_limit(*, scope: str, subject: object) -> None:
    """Count one request, or raise 429 when `subject` has used up `settings.RATE_LIMITS[scope]`.

    Call it outside a transaction: a rollback would undo the count.
    """
    max_count, window_seconds = settings.RATE_LIMITS[scope]
    now = int(timezone.now().timestamp())
    window_end = (now // window_seconds + 1) * window_seconds
    key = salted_hmac(scope, f"{subject}:{window_end}", algorithm="sha256").hexdigest()

    counter_below_limit = RateLimitCounter.objects.filter(key=key, request_count__lt=max_count)
    if counter_below_limit.update(request_count=F("request_count") + 1):
        return
    # The window has no counter yet, or its counter is at the limit.
    counter = RateLimitCounter(key=key, expires_at=datetime.fromtimestamp(window_end, UTC))
    RateLimitCounter.objects.bulk_create([counter], ignore_conflicts=True)
    if not counter_below_limit.update(request_count=F("request_count") + 1):
        raise Throttled(wait=window_end - now)


def get_client_address(request: Request) -> str:
    """Read X-Forwarded-For only as far as TRUSTED_PROXY_COUNT allows.

    An IPv6 client controls a whole /64 network, so that network counts as its address.
    """
    address = str(BaseThrottle().get_ident(request))
    try:
        ipv6_address = IPv6Address(address)
    except AddressValueError:
        return address
    return str(ipv6_address.ipv4_mapped or IPv6Network((ipv6_address, 64), strict=False))
