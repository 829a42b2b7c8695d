from django.db.models import QuerySet

from trato.accounts.models import User
from trato.marketplace.models import Inquiry


def list_own_inquiries(author: User) -> QuerySet[Inquiry]:
    return author.inquiries.select_related("listing").order_by("-created_at")


def list_inquiries(*, is_answered: bool) -> QuerySet[Inquiry]:
    return (
        Inquiry.objects.filter(answered_at__isnull=not is_answered)
        .select_related("listing", "author")
        .order_by("-created_at" if is_answered else "created_at")
    )


def count_pending_inquiries() -> int:
    return list_inquiries(is_answered=False).count()
