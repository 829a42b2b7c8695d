from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Exists, F, OuterRef, Q, QuerySet
from django.db.models.functions import JSONArray
from django.shortcuts import get_object_or_404

from trato.accounts.models import CONTACT_COLUMNS, User
from trato.core.querysets import select_related_columns
from trato.marketplace.models import CompletedStep, Introduction

PARTY_COLUMNS = (*CONTACT_COLUMNS, "city", "id_type", "id_number", "deleted_at")
LISTING_COLUMNS = (
    "status",
    "vehicle_type",
    "km",
    "city",
    "model",
    "year",
    "cover_thumbnail",
    "asking_price",
    "top_bid_amount",
    "bid_count",
    "published_at",
    "plate",
    "fuel",
)

# Everything that IntroductionSerializer reads. Built once, because that costs more than the query.
INTRODUCTION_DETAILS = select_related_columns(
    Introduction, listing=LISTING_COLUMNS, seller=PARTY_COLUMNS, buyer=PARTY_COLUMNS
).annotate(
    dealer_name=F("dealer_offer__partner__name"),
    has_current_introduction=Exists(
        Introduction.objects.filter(listing=OuterRef("listing")).exclude(
            status=Introduction.Status.FAILED
        )
    ),
    step_completions=ArraySubquery(
        CompletedStep.objects.filter(introduction=OuterRef("id")).values(
            pair=JSONArray("step", "completed_by")
        )
    ),
)


def list_visible_introductions(user: User) -> QuerySet[Introduction]:
    return Introduction.objects.filter(_build_visibility_condition(user))


def list_party_introductions(user: User) -> QuerySet[Introduction]:
    return Introduction.objects.filter(_build_party_condition(user)).order_by("-created_at")


def load_introductions(introduction_ids: list[UUID]) -> list[Introduction]:
    introductions = INTRODUCTION_DETAILS.in_bulk(introduction_ids)
    return [introductions[introduction_id] for introduction_id in introduction_ids]


def list_introductions(*, status: str) -> QuerySet[Introduction]:
    return INTRODUCTION_DETAILS.filter(status=status).order_by("-created_at")


def get_introduction(*, user: User, introduction_id: UUID) -> Introduction:
    return get_object_or_404(
        INTRODUCTION_DETAILS, _build_visibility_condition(user), id=introduction_id
    )


def _build_visibility_condition(user: User) -> Q:
    is_active_operator = user.role == User.Role.OPERATOR and user.suspended_at is None
    return Q() if is_active_operator else _build_party_condition(user)


def _build_party_condition(user: User) -> Q:
    return Q(seller=user) | Q(buyer=user)
