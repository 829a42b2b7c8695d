"""The operator's decisions on reports. Repeating one does nothing.

Report rows are locked last, after the seller, the listings and the credit applications.
"""

from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils import timezone

from trato.accounts.models import User
from trato.core.errors import ConflictError
from trato.core.events import OPERATORS_TOPIC, publish_event
from trato.core.transitions import change_status
from trato.marketplace.models.listing import PLATE_RESERVING_STATUSES
from trato.marketplace.services.locking import lock_listing
from trato.marketplace.services.removal import take_down_locked_listing
from trato.marketplace.services.targets import get_listing_target
from trato.moderation.messages import reports as messages
from trato.moderation.models import REPORT_TRANSITIONS, Report
from trato.moderation.services.accounts import lock_account
from trato.moderation.services.suspensions import suspend_user
from trato.notifications.service import Target, notify_users

Status = Report.Status


@transaction.atomic
def dismiss_report(*, operator: User, report_id: UUID, reason: str) -> None:
    """The reporter is told `reason`. Other reports on the listing stay open."""
    report = get_object_or_404(Report, id=report_id)
    if report.status != Status.DISMISSED:
        _resolve_reports(report, Q(id=report.id), Status.DISMISSED, operator, reason)


@transaction.atomic
def take_down_reported_listing(*, operator: User, report_id: UUID, reason: str) -> None:
    """The seller is told `reason`. Every open report on the listing is resolved."""
    report = get_object_or_404(Report, id=report_id)
    if report.status == Status.TAKEN_DOWN:
        return
    listing = lock_listing(report.listing_id)
    if listing.status not in PLATE_RESERVING_STATUSES:
        raise ConflictError(
            code="stale_status", detail=f"The listing's status is {listing.status}."
        )
    take_down_locked_listing(listing, reason=reason)
    notify_users(
        [listing.seller],
        messages.LISTING_TAKEN_DOWN,
        get_listing_target(listing, "ManageListing"),
        vehicle=listing.title,
        reason=reason,
    )
    _resolve_reports(report, Q(listing=listing), Status.TAKEN_DOWN, operator, reason)


@transaction.atomic
def suspend_reported_seller(*, operator: User, report_id: UUID, reason: str) -> None:
    """The seller is told `reason`. Every open report on any of their listings is resolved."""
    report = get_object_or_404(Report, id=report_id)
    if report.status == Status.SELLER_SUSPENDED:
        return
    seller_id = report.listing.seller_id
    suspend_user(user_id=seller_id, reason=reason)
    scope = Q(listing__seller_id=seller_id)
    _resolve_reports(report, scope, Status.SELLER_SUSPENDED, operator, reason)


@transaction.atomic
def suspend_account(*, operator: User, user_id: UUID, reason: str) -> None:
    """Like `suspend_reported_seller`, for an account that may have no listing and no report."""
    user = lock_account(user_id)
    if user.suspended_at is not None:
        if user.suspension_reason != reason:
            raise ConflictError(code="stale_status", detail="The account is already suspended.")
        return
    suspend_user(user_id=user_id, reason=reason)
    open_reports = _lock_open_reports(Q(listing__seller_id=user_id))
    _save_decision(open_reports, Status.SELLER_SUSPENDED, operator, reason)


def _resolve_reports(
    decided_report: Report, scope: Q, status: str, operator: User, reason: str
) -> None:
    """Resolve the open reports in `scope`, or raise 409 if `decided_report` is not among them."""
    open_reports = _lock_open_reports(scope)
    if decided_report not in open_reports:
        raise ConflictError(code="stale_status", detail="The report is already resolved.")
    _save_decision(open_reports, status, operator, reason)


def _lock_open_reports(scope: Q) -> list[Report]:
    reports = Report.objects.select_for_update(of=["self"]).filter(scope, status=Status.OPEN)
    return list(reports.select_related("reporter", "listing").order_by("id"))


def _save_decision(open_reports: list[Report], status: str, operator: User, reason: str) -> None:
    for report in open_reports:
        change_status(
            report,
            status,
            REPORT_TRANSITIONS,
            decided_by=operator,
            decided_at=timezone.now(),
            decision_reason=reason,
        )
        _notify_reporter(report)
    publish_event(topics=[OPERATORS_TOPIC], resource="reports")


def _notify_reporter(report: Report) -> None:
    if report.reporter is None:
        return
    is_dismissed = report.status == Status.DISMISSED
    if report.category == Report.Category.PLATE_CLAIM:
        template = messages.CLAIM_DISMISSED if is_dismissed else messages.CLAIM_UPHELD
        target = Target("Sell")
    else:
        template = messages.REPORT_DISMISSED if is_dismissed else messages.REPORT_UPHELD
        target = Target("Explore")
    notify_users(
        [report.reporter],
        template,
        target,
        vehicle=report.listing.title,
        plate=report.listing.plate,
        reason=report.decision_reason,
    )
