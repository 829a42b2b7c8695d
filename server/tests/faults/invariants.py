"""What holds for every listing after any sequence of requests, recounted from its rows."""

from collections import Counter

from trato.marketplace.models import Listing


def assert_marketplace_invariants():
    listings = Listing.objects.select_related("seller").prefetch_related(
        "bids__bidder",
        "dealer_offers__author",
        "dealer_offers__partner",
        "consignments",
        "introductions__buyer",
    )
    for listing in listings:
        _assert_bid_invariants(listing)
        _assert_dealer_offer_invariants(listing)
        _assert_consignment_invariants(listing)
        _assert_introduction_invariants(listing)
        if listing.seller.deleted_at is not None:
            assert listing.status == "withdrawn"
        if listing.seller.suspended_at is not None:
            assert listing.status not in ("active", "paused", "offerAccepted")


def _is_in_market(user):
    return user.deleted_at is None and user.suspended_at is None


def _filter_by_status(manager, *statuses):
    return [row for row in manager.all() if row.status in statuses]


def _is_taking_offers(listing):
    return listing.status in ("active", "paused") and not listing.is_in_showroom


def _assert_bid_invariants(listing):
    open_bids = _filter_by_status(listing.bids, "active", "outbid")
    top_amount = max((bid.amount for bid in open_bids), default=0)
    active_amounts = [bid.amount for bid in _filter_by_status(listing.bids, "active")]
    bidder_numbers = {(bid.bidder_id, bid.bidder_number) for bid in listing.bids.all()}
    current_counts = Counter(bid.bidder_id for bid in listing.bids.all() if bid.is_current)

    assert (listing.top_bid_amount, listing.bid_count) == (top_amount, len(open_bids))
    assert active_amounts == ([top_amount] if open_bids else [])
    assert _is_taking_offers(listing) or not open_bids
    assert all(_is_in_market(bid.bidder) for bid in open_bids)
    assert current_counts == Counter(bidder_id for bidder_id, _ in bidder_numbers)
    assert sorted(number for _, number in bidder_numbers) == [*range(1, len(bidder_numbers) + 1)]


def _assert_dealer_offer_invariants(listing):
    for offer in _filter_by_status(listing.dealer_offers, "open"):
        assert _is_taking_offers(listing)
        assert listing.dealer_offers_enabled
        assert offer.partner.is_active
        assert _is_in_market(offer.author)


def _assert_consignment_invariants(listing):
    assert listing.is_in_showroom == bool(_filter_by_status(listing.consignments, "approved"))
    if _filter_by_status(listing.consignments, "requested", "approved"):
        assert listing.status in ("active", "paused")


def _assert_introduction_invariants(listing):
    introductions = listing.introductions.all()
    accepted_bids = _filter_by_status(listing.bids, "accepted")
    chosen_offers = _filter_by_status(listing.dealer_offers, "chosen")
    sales = _filter_by_status(listing.introductions, "closed")
    sales += _filter_by_status(listing.consignments, "sold")

    assert {(row.bid_id or row.dealer_offer_id, row.amount) for row in introductions} == {
        (row.id, row.amount) for row in accepted_bids + chosen_offers
    }
    for introduction in _filter_by_status(listing.introductions, "pending", "contacted"):
        assert listing.status == "offerAccepted"
        assert _is_in_market(introduction.buyer)
    # Account deletion withdraws even a sold listing.
    if listing.seller.deleted_at is None:
        assert len(sales) == (1 if listing.status == "sold" else 0)
