import re
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Count, Exists, Max, Min, OuterRef, Prefetch, Q, QuerySet
from django.db.models.functions import Coalesce, JSONObject
from django.shortcuts import get_object_or_404
from django.utils import timezone

from trato.accounts.models import CONTACT_COLUMNS, Partner, User
from trato.accounts.selectors import list_partner_staff
from trato.core.querysets import select_related_columns
from trato.core.text import normalize_search_text
from trato.credit.models import (
    FINAL_STATUSES,
    MAX_INACTIVITY,
    ApplicantReply,
    CreditApplication,
    LenderResponse,
)
from trato.notifications.models import Notification

CHOSEN_FILTER = "chosen"
QUEUE_FILTERS = {
    **{status: Q(status=status, is_chosen=False) for status in LenderResponse.Status.values},
    CHOSEN_FILTER: Q(status=LenderResponse.Status.APPROVED, is_chosen=True),
}

REPLY_ROWS = ArraySubquery(
    ApplicantReply.objects.filter(response=OuterRef("id"))
    .order_by("created_at")
    .values(row=JSONObject(id="id", question="question", text="text", created_at="created_at"))
)
APPLICANT_RESPONSES = (
    select_related_columns(LenderResponse, partner=("name", "is_active"), advisor=CONTACT_COLUMNS)
    .annotate(reply_rows=REPLY_ROWS)
    .order_by("partner__name")
)

# Rows still `sent` whose notification no current advisor has been sent or has read.
UNDELIVERED_RESPONSES = LenderResponse.objects.filter(
    ~Exists(
        Notification.objects.filter(
            Q(delivered_at__isnull=False) | Q(read_at__isnull=False),
            lender_responses=OuterRef("id"),
            user__partner=OuterRef("partner_id"),
        )
    ),
    status=LenderResponse.Status.SENT,
    is_withdrawn=False,
)


def list_active_lenders() -> QuerySet[Partner]:
    return Partner.objects.filter(kind=Partner.Kind.LENDER, is_active=True).order_by("name")


def list_advisors(partner_id: UUID) -> QuerySet[User]:
    return list_partner_staff(partner_id).filter(suspended_at=None)


def list_applications(user: User) -> QuerySet[CreditApplication]:
    """Each has `response_list`, which is cheaper to fill than the `responses` manager."""
    responses = Prefetch("responses", APPLICANT_RESPONSES, to_attr="response_list")
    return user.credit_applications.prefetch_related(responses).order_by("-created_at")


def get_application(*, user: User, application_id: UUID) -> CreditApplication:
    return get_object_or_404(list_applications(user), id=application_id)


def list_inactive_applications() -> QuerySet[CreditApplication]:
    return CreditApplication.objects.filter(
        status=CreditApplication.Status.OPEN, last_activity_at__lte=timezone.now() - MAX_INACTIVITY
    )


def list_advisor_responses(advisor: User) -> QuerySet[LenderResponse]:
    """The only rows that `advisor` may read or change."""
    return LenderResponse.objects.filter(partner=advisor.partner, is_withdrawn=False)


def get_advisor_response(*, advisor: User, response_id: UUID) -> LenderResponse:
    responses = list_advisor_responses(advisor).select_related("advisor", "application__user__city")
    return get_object_or_404(responses, id=response_id)


def list_advisor_queue(
    *, advisor: User, status: str | None = None, search: str = ""
) -> QuerySet[LenderResponse]:
    """Oldest first, except that decided rows are a history and come newest first."""
    responses = list_advisor_responses(advisor).select_related("advisor", "application")
    if status is not None:
        responses = responses.filter(QUEUE_FILTERS[status])
    if search:
        responses = responses.filter(_build_search_filter(search))
    is_decided = status in (*FINAL_STATUSES, CHOSEN_FILTER)
    return responses.order_by("-created_at" if is_decided else "created_at")


def count_advisor_queue(advisor: User) -> dict[str, int]:
    return list_advisor_responses(advisor).aggregate(
        **{name: Count("id", filter=condition) for name, condition in QUEUE_FILTERS.items()}
    )


def _build_search_filter(search: str) -> Q:
    """Match every word of a name in any order, or the start of an ID number."""
    name_filter = Q(
        *(Q(application__search_name__contains=w) for w in normalize_search_text(search).split())
    )
    id_number = re.sub(r"\W", "", search).upper()
    return name_filter | Q(application__id_number__startswith=id_number or search)


def list_undelivered_responses() -> QuerySet[LenderResponse]:
    return UNDELIVERED_RESPONSES.all()


def count_undelivered_responses() -> int:
    return list_undelivered_responses().count()


def list_lender_deliveries() -> QuerySet[LenderResponse]:
    """Undelivered rows, oldest first, with the state of their outbox rows."""
    advisors = User.objects.filter(partner=OuterRef("partner_id"), suspended_at=None)
    return (
        list_undelivered_responses()
        .select_related("partner")
        .annotate(
            has_advisor=Exists(advisors),
            attempt_count=Coalesce(Max("notifications__attempt_count"), 0),
            next_attempt_at=Min("notifications__next_attempt_at"),
        )
        .order_by("created_at")
    )
