from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Prefetch, Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from trato.accounts.models import Partner, User
from trato.catalog.models import RegulatoryRate
from trato.credit.selectors import count_undelivered_responses, list_active_lenders
from trato.marketplace.models import Introduction, Listing
from trato.marketplace.models.bid import OPEN_BID_STATUSES
from trato.marketplace.models.introduction import OPEN_INTRODUCTION_STATUSES
from trato.marketplace.models.listing import PLATE_RESERVING_STATUSES
from trato.marketplace.selectors.consignments import count_pending_consignments
from trato.marketplace.selectors.inquiries import count_pending_inquiries
from trato.marketplace.selectors.public_listings import REFERENCE_PRICES
from trato.moderation.models import PartnerApplication, Report
from trato.pricing.models import PriceReference


def find_latest_partner_application(applicant: User) -> PartnerApplication | None:
    return applicant.partner_applications.order_by("created_at").last()


def list_partner_applications(*, status: str) -> QuerySet[PartnerApplication]:
    """Pending applications are a queue, oldest first. The rest are a history."""
    is_pending = status == PartnerApplication.Status.PENDING
    return (
        PartnerApplication.objects.filter(status=status)
        .select_related("applicant", "city")
        .order_by("created_at" if is_pending else "-created_at")
    )


def list_partners() -> QuerySet[Partner]:
    staff_count = Count("staff", filter=Q(staff__deleted_at=None))
    return Partner.objects.annotate(staff_count=staff_count).order_by("name")


def get_partner(partner_id: UUID) -> Partner:
    staff = User.objects.filter(deleted_at=None).order_by("full_name", "id")
    return get_object_or_404(
        list_partners().prefetch_related(Prefetch("staff", staff)), id=partner_id
    )


def list_reports(*, is_resolved: bool) -> QuerySet[Report]:
    reports = Report.objects.select_related("listing")
    if is_resolved:
        return reports.exclude(status=Report.Status.OPEN).order_by("-decided_at")
    return reports.filter(status=Report.Status.OPEN).order_by("created_at")


def get_report(report_id: UUID) -> Report:
    open_introductions = Introduction.objects.filter(
        listing=OuterRef("id"), status__in=OPEN_INTRODUCTION_STATUSES
    )
    listings = Listing.objects.select_related("seller").annotate(
        reference_prices=REFERENCE_PRICES,
        has_open_introduction=Exists(open_introductions),
        open_report_count=Count("reports", filter=Q(reports__status=Report.Status.OPEN)),
    )
    reports = Report.objects.select_related("reporter", "decided_by")
    return get_object_or_404(reports.prefetch_related(Prefetch("listing", listings)), id=report_id)


def list_suspended_users() -> QuerySet[User]:
    return User.objects.filter(suspended_at__isnull=False, deleted_at=None).order_by(
        "-suspended_at"
    )


def count_open_activity(user: User) -> dict[str, int]:
    open_bids = user.bids.filter(status__in=OPEN_BID_STATUSES)
    open_introductions = Introduction.objects.filter(
        Q(seller=user) | Q(buyer=user), status__in=OPEN_INTRODUCTION_STATUSES
    )
    return {
        "listings": user.listings.filter(status__in=PLATE_RESERVING_STATUSES).count(),
        "bids": open_bids.values("listing_id").distinct().count(),
        "introductions": open_introductions.count(),
        "questions": user.questions.filter(answered_at=None).count(),
    }


def count_pending_work() -> dict[str, int]:
    pending_applications = list_partner_applications(status=PartnerApplication.Status.PENDING)
    return {
        "reports": list_reports(is_resolved=False).count(),
        "partner_applications": pending_applications.count(),
        "consignments": count_pending_consignments(),
        "inquiries": count_pending_inquiries(),
        "introductions": Introduction.objects.filter(status=Introduction.Status.PENDING).count(),
        "lender_deliveries": count_undelivered_responses(),
    }


def get_setup_status() -> dict[str, bool]:
    """Return which of the data that the price guide, dealer offers and credit need is present."""
    today = timezone.localdate()
    usury_caps = RegulatoryRate.objects.filter(
        kind=RegulatoryRate.Kind.USURY_CAP, effective_date__range=(today.replace(day=1), today)
    )
    return {
        "has_price_references": PriceReference.objects.exists(),
        "has_dealer": Partner.objects.filter(kind=Partner.Kind.DEALER, is_active=True).exists(),
        "has_lender": list_active_lenders().exists(),
        "has_current_usury_cap": usury_caps.exists(),
    }
