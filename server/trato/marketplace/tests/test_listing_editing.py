import pytest

from tests.helpers import get_error
from trato.accounts.tests.factories import DealerFactory, UserFactory
from trato.catalog.tests.factories import VehicleModelFactory
from trato.marketplace.models import Favourite, Photo
from trato.marketplace.tests.factories import ListingFactory, PhotoFactory, create_bid
from trato.marketplace.tests.listing_requests import build_listing_body


@pytest.fixture
def put_listing(create_client):
    def send_request(listing, **overrides):
        body = build_listing_body(listing.seller, **{"plate": listing.plate, **overrides})
        return create_client(listing.seller).put(f"/me/listings/{listing.id}", body)

    return send_request


@pytest.fixture
def listing(db):
    return ListingFactory(published_at="2026-01-01T04:30:00Z")


@pytest.fixture
def draft(db):
    return ListingFactory(status="draft", asking_price=None, published_at=None)


def create_dealer_offer(listing, valid_until):
    dealer = DealerFactory()
    return listing.dealer_offers.create(
        partner=dealer.partner, author=dealer, amount=35_000_000, valid_until=valid_until
    )


def test_price_edit_keeps_bids(listing, put_listing):
    create_bid(listing)

    body = put_listing(listing, asking_price=38_000_000).json()

    assert (body["asking_price"], body["bid_count"]) == (38_000_000, 1)


@pytest.mark.parametrize(("asking_price", "expected_count"), [(38_000_000, 1), (42_000_000, 0)])
def test_only_price_drop_notifies_favourites(
    listing, put_listing, sent_notifications, asking_price, expected_count
):
    Favourite.objects.create(user=UserFactory(), listing=listing)

    put_listing(listing, asking_price=asking_price)

    assert len(sent_notifications) == expected_count


def test_edit_keeps_publication_time(listing, put_listing):
    assert put_listing(listing, km=50_000).json()["published_at"] == "2025-12-31T23:30:00-05:00"


def test_edit_keeps_paused_listing_paused(db, put_listing):
    assert put_listing(ListingFactory(status="paused")).json()["status"] == "paused"


@pytest.mark.parametrize(
    "change", [{"year": 2020}, {"km": 50_000}, {"owner_count": 2}, {"accident_count": 1}], ids=str
)
def test_material_edit_with_bids_needs_confirmation(listing, put_listing, change):
    create_bid(listing)

    assert get_error(put_listing(listing, **change)) == (409, "edit_ends_offers", None)


def test_confirmed_model_edit_declines_bids(listing, put_listing):
    create_bid(listing)
    model = VehicleModelFactory(make__name="Kia", name="Picanto")

    body = put_listing(listing, model_id=model.id, confirms_ending_offers=True).json()

    assert (body["make_id"], body["bid_count"], body["top_bid_amount"]) == (model.make_id, 0, 0)
    assert listing.bids.get().status == "declined"


def test_confirmed_material_edit_expires_dealer_offers(listing, put_listing):
    create_dealer_offer(listing, valid_until="2099-01-01")

    put_listing(listing, km=50_000, confirms_ending_offers=True)

    assert listing.dealer_offers.get().status == "expired"


def test_lapsed_dealer_offer_needs_no_confirmation(listing, put_listing):
    create_dealer_offer(listing, valid_until="2020-01-01")

    assert put_listing(listing, km=50_000).status_code == 200


def test_rejected_edit_keeps_bids(listing, put_listing):
    create_bid(listing)

    put_listing(listing, km=50_000, confirms_ending_offers=True, description="310 555 1234")

    assert listing.bids.get().status == "active"


def test_published_plate_is_immutable(listing, put_listing):
    assert get_error(put_listing(listing, plate="XYZ987")) == (400, "plate_immutable", "plate")


def test_published_listing_needs_price(listing, put_listing):
    assert get_error(put_listing(listing, asking_price=None)) == (400, "required", "asking_price")


@pytest.mark.parametrize("status", ["offerAccepted", "sold", "withdrawn"])
def test_listing_that_is_not_for_sale_cannot_be_edited(db, put_listing, status):
    assert get_error(put_listing(ListingFactory(status=status))) == (409, "stale_status", None)


def test_edit_deletes_removed_photo_and_changes_cover(listing, put_listing):
    _, kept_photo = PhotoFactory.create_batch(2, owner=listing.seller, listing=listing)

    body = put_listing(listing, photo_ids=[kept_photo.id]).json()

    assert list(Photo.objects.filter(listing=listing)) == [kept_photo]
    assert body["thumbnail_url"].endswith(kept_photo.thumbnail.name)


def test_draft_with_price_is_published(draft, put_listing):
    assert put_listing(draft).json()["status"] == "active"


def test_draft_plate_can_change(draft, put_listing):
    body = put_listing(draft, plate="XYZ987", asking_price=None).json()

    assert (body["plate"], body["status"]) == ("XYZ987", "draft")


def test_draft_is_not_published_when_plate_was_taken(draft, put_listing):
    ListingFactory(plate=draft.plate)

    assert get_error(put_listing(draft)) == (409, "plate_taken", None)


def test_listing_of_another_user_cannot_be_edited(listing, create_client):
    user = UserFactory()

    response = create_client(user).put(f"/me/listings/{listing.id}", build_listing_body(user))

    assert response.status_code == 404
