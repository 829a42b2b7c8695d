"""Replays data/dealer_events.csv: dealer offers, consignments and showroom inquiries."""

from datetime import timedelta

from django.utils import timezone

from dev.logins import get_or_create_login
from dev.seed.tables import Row, build_email, get_user, read_rows, rewind_clock
from trato.accounts.models import User
from trato.marketplace.models import Listing
from trato.marketplace.services import consignments, dealer_offers, dealer_opt_in, inquiries

OFFER_VALIDITY = timedelta(days=7)


def seed_dealers() -> None:
    get_or_create_login(
        contact=build_email("marcela"),
        full_name="Marcela Duque",
        id_number="1020304071",
        phone="+573000000021",
        role=User.Role.DEALER,
        partner_name="Usados La Sabana",
    )
    for row in read_rows("dealer_events.csv"):
        with rewind_clock(row):
            _apply_event(row)


def _apply_event(row: Row) -> None:
    user = get_user(row["username"])
    listing = Listing.objects.get(plate=row["plate"])
    match row["action"]:
        case "opt_in":
            dealer_opt_in.enable_dealer_offers(seller=user, listing_id=listing.id)
        case "offer":
            dealer_offers.submit_dealer_offer(
                dealer=user,
                listing_id=listing.id,
                amount=int(row["value"]),
                valid_until=timezone.localdate() + OFFER_VALIDITY,
            )
        case "choose":
            top_offer = listing.dealer_offers.latest("amount")
            dealer_offers.choose_dealer_offer(seller=user, offer_id=top_offer.id)
        case "request":
            consignments.request_consignment(seller=user, listing_id=listing.id)
        case "approve":
            consignments.approve_consignment(consignment_id=listing.consignments.get().id)
        case "inquire":
            inquiries.create_inquiry(author=user, listing_id=listing.id, message=row["value"])
        case "answer":
            inquiry = listing.inquiries.latest("created_at")
            inquiries.answer_inquiry(inquiry_id=inquiry.id, answer=row["value"])
        case action:
            raise ValueError(f"dealer_events.csv has an unknown action, {action!r}.")
