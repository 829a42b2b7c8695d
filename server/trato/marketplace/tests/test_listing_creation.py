import pytest
import time_machine

from tests.helpers import get_error, run_concurrently
from trato.accounts.tests.factories import UserFactory
from trato.catalog.tests.factories import VehicleModelFactory
from trato.marketplace.models import Listing
from trato.marketplace.tests.factories import ListingFactory, PhotoFactory
from trato.marketplace.tests.listing_requests import build_listing_body


@pytest.fixture
def seller(db):
    return UserFactory()


@pytest.fixture
def post_listing(seller, create_client):
    client = create_client(seller)
    return lambda **overrides: client.post("/listings", build_listing_body(seller, **overrides))


@time_machine.travel("2026-06-01T15:00:00Z", tick=False)
def test_listing_with_price_is_published(post_listing):
    response = post_listing()

    assert response.status_code == 201
    assert response.json()["status"] == "active"
    assert response.json()["published_at"] == "2026-06-01T10:00:00-05:00"


def test_listing_without_price_is_draft(post_listing):
    listing = post_listing(asking_price=None).json()

    assert (listing["status"], listing["published_at"]) == ("draft", None)


def test_make_and_vehicle_type_come_from_model(post_listing):
    model = VehicleModelFactory(make__name="Yamaha", name="XTZ 125", vehicle_type="motorcycle")

    post_listing(plate="ABC12D", model_id=model.id)

    listing = Listing.objects.get()
    assert (listing.make.name, listing.vehicle_type) == ("Yamaha", "motorcycle")


@pytest.mark.parametrize("plate", ["abc123", "abc 123", " ABC-123 "])
def test_plate_is_normalized(post_listing, plate):
    assert post_listing(plate=plate).json()["plate"] == "ABC123"


@pytest.mark.parametrize("plate", ["AB1234", "ABC12", "ÑBC123", "ßC123", "ABC１２３", "ABC123\0"])
def test_malformed_plate_is_rejected(post_listing, plate):
    assert get_error(post_listing(plate=plate)) == (400, "invalid_plate", "plate")


def test_motorcycle_plate_is_rejected_for_car_model(post_listing):
    assert get_error(post_listing(plate="ABC12D")) == (400, "plate_type_mismatch", "plate")


@pytest.mark.parametrize("status", ["active", "paused", "offerAccepted"])
def test_reserved_plate_is_rejected(post_listing, status):
    ListingFactory(plate="ABC123", status=status)

    assert get_error(post_listing()) == (409, "plate_taken", None)


@pytest.mark.parametrize("status", ["draft", "sold", "withdrawn"])
def test_released_plate_is_accepted(post_listing, status):
    ListingFactory(plate="ABC123", status=status)

    assert post_listing().status_code == 201


@pytest.mark.parametrize("asking_price", [40_000_000, None])
def test_repeated_request_creates_one_listing(seller, create_client, asking_price):
    client = create_client(seller)
    body = build_listing_body(seller, asking_price=asking_price)
    client.post("/listings", body)

    assert get_error(client.post("/listings", body)) == (409, "listing_exists", None)
    assert Listing.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_one_of_two_simultaneous_listings_of_plate_wins(create_client):
    def prepare_request(seller):
        client, body = create_client(seller), build_listing_body(seller)
        return lambda: client.post("/listings", body).status_code

    status_codes = run_concurrently([prepare_request(UserFactory()) for _ in range(2)])

    assert sorted(status_codes) == [201, 409]
    assert Listing.objects.count() == 1


@time_machine.travel("2027-01-01T04:00:00Z", tick=False)
@pytest.mark.parametrize(
    ("year", "status_code"), [(1969, 400), (1970, 201), (2027, 201), (2028, 400)]
)
def test_year_range_follows_bogota_calendar(post_listing, year, status_code):
    assert post_listing(year=year).status_code == status_code


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("km", -1, "min_value"),
        ("km", 2_000_001, "max_value"),
        ("km", "150.000", "invalid"),
        ("owner_count", 0, "min_value"),
        ("accident_count", 100, "max_value"),
        ("asking_price", 0, "min_value"),
        ("asking_price", 100_000_000_001, "max_value"),
        ("asking_price", "45.000.000", "invalid"),
        ("model_id", 999_999_999, "does_not_exist"),
        ("fuel", "coal", "invalid_choice"),
        ("description", "a\0b", "null_characters_not_allowed"),
        ("description", "a" * 2001, "max_length"),
        ("description", "Llámame al 310 555 1234", "contains_phone"),
        ("description", "Placa abc 123", "contains_plate"),
        ("photo_ids", [], "min_length"),
        ("soat_expires_on", "2026-02-30", "invalid"),
        ("soat_expires_on", "2206-02-03", "expiry_out_of_range"),
    ],
    ids=lambda value: repr(value)[:24],
)
def test_invalid_field_is_rejected(post_listing, field, value, code):
    assert get_error(post_listing(**{field: value})) == (400, code, field)


def test_eleven_photos_are_rejected(seller, post_listing):
    photo_ids = [photo.id for photo in PhotoFactory.create_batch(11, owner=seller)]

    assert get_error(post_listing(photo_ids=photo_ids)) == (400, "max_length", "photo_ids")


def test_photos_keep_request_order(seller, post_listing):
    photo_ids = [str(photo.id) for photo in PhotoFactory.create_batch(3, owner=seller)][::-1]

    listing = post_listing(photo_ids=photo_ids).json()

    assert [photo["id"] for photo in listing["photos"]] == photo_ids
    assert listing["thumbnail_url"] == listing["photos"][0]["thumbnail_url"]


def test_photo_of_another_user_is_rejected(post_listing):
    response = post_listing(photo_ids=[PhotoFactory().id])

    assert get_error(response) == (400, "photo_not_found", "photo_ids")
    assert not Listing.objects.exists()


def test_photo_of_another_listing_is_rejected(seller, post_listing):
    photo = PhotoFactory(owner=seller, listing=ListingFactory(seller=seller))

    assert get_error(post_listing(photo_ids=[photo.id])) == (400, "photo_not_found", "photo_ids")


def test_repeated_photo_is_rejected(seller, post_listing):
    photo_ids = [PhotoFactory(owner=seller).id] * 2

    assert get_error(post_listing(photo_ids=photo_ids)) == (400, "photo_not_found", "photo_ids")


def test_omitted_legal_declaration_fields_stay_undeclared(post_listing):
    listing = post_listing(has_lien=False, soat_expires_on="2027-03-14").json()

    assert (listing["has_lien"], listing["soat_expires_on"]) == (False, "2027-03-14")
    assert (listing["has_unpaid_fines"], listing["roadworthiness_expires_on"]) == (None, None)


def test_guest_cannot_publish(seller, guest_client):
    assert guest_client.post("/listings", build_listing_body(seller)).status_code == 401


def test_suspended_user_cannot_publish(create_client):
    seller = UserFactory(suspended_at="2026-01-01T00:00:00Z")

    response = create_client(seller).post("/listings", build_listing_body(seller))

    assert get_error(response) == (403, "account_suspended", None)
