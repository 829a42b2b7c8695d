from django.db.models import QuerySet

from trato.marketplace.models import Consignment, Listing

# Requests are a queue, the showroom has the operator's order, and the rest are a history.
ORDERING_BY_STATUS: dict[str, str] = {
    Consignment.Status.REQUESTED: "created_at",
    Consignment.Status.APPROVED: "showroom_position",
}


def list_consignments(*, status: str) -> QuerySet[Consignment]:
    return (
        Consignment.objects.filter(status=status)
        .select_related("listing__seller")
        .order_by(ORDERING_BY_STATUS.get(status, "-created_at"))
    )


def list_public_showroom() -> QuerySet[Consignment]:
    return list_consignments(status=Consignment.Status.APPROVED).filter(
        listing__status=Listing.Status.ACTIVE
    )


def find_latest_consignment(listing: Listing) -> Consignment | None:
    return listing.consignments.order_by("created_at").last()


def count_pending_consignments() -> int:
    return list_consignments(status=Consignment.Status.REQUESTED).count()
