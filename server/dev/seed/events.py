"""Replays data/events.csv through the services. A seller's action applies to the top bid."""

from dev.seed.tables import Row, get_user, read_rows, rewind_clock
from trato.marketplace.models import Bid, Listing
from trato.marketplace.services import acceptance, bids, favourites, introductions, listings


def replay_events() -> None:
    for row in read_rows("events.csv"):
        with rewind_clock(row):
            _apply_event(row)


def _apply_event(row: Row) -> None:
    user = get_user(row["username"])
    listing = Listing.objects.get(plate=row["plate"])
    top_bids = listing.bids.filter(status=Bid.Status.ACTIVE)
    match row["action"]:
        case "favourite":
            favourites.add_favourite(user=user, listing_id=listing.id)
        case "bid":
            bids.place_bid(bidder=user, listing_id=listing.id, amount=int(row["amount"]))
        case "withdraw":
            bids.withdraw_bid(bidder=user, bid_id=listing.bids.get(bidder=user).id)
        case "decline":
            bids.decline_bid(seller=user, bid_id=top_bids.get().id)
        case "accept":
            acceptance.accept_bid(seller=user, bid_id=top_bids.get().id)
        case "mark_contacted":
            introductions.mark_introduction_contacted(
                user=user, introduction_id=listing.introductions.get().id
            )
        case "close":
            introductions.close_introduction(
                user=user, introduction_id=listing.introductions.get().id
            )
        case "fail":
            introductions.fail_introduction(
                user=user, introduction_id=listing.introductions.get().id
            )
        case "pause":
            listings.pause_listing(seller=user, listing_id=listing.id)
        case "delete":
            listings.delete_listing(seller=user, listing_id=listing.id)
        case action:
            raise ValueError(f"events.csv has an unknown action, {action!r}.")
