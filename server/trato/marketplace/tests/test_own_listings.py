import pytest
import time_machine

from tests.helpers import get_error
from trato.accounts.tests.factories import DealerFactory, UserFactory
from trato.marketplace.tests.factories import ListingFactory, create_accepted_bid_introduction


@pytest.fixture
def seller(db):
    return UserFactory()


@pytest.fixture
def client(seller, create_client):
    return create_client(seller)


def get_rows(client):
    return client.get("/me/listings").json()["results"]


def test_list_holds_own_listings_newest_first(seller, client):
    ListingFactory(seller=seller, plate="AAA111")
    ListingFactory(seller=seller, plate="BBB222", status="draft")
    ListingFactory()

    assert [row["plate"] for row in get_rows(client)] == ["BBB222", "AAA111"]


def test_deleted_listing_is_left_out(seller, client):
    ListingFactory(seller=seller, status="withdrawn")

    assert get_rows(client) == []


def test_taken_down_listing_shows_reason(seller, client):
    ListingFactory(seller=seller, status="withdrawn", takedown_reason="Fotos de otro carro")

    assert get_rows(client)[0]["takedown_reason"] == "Fotos de otro carro"


@pytest.mark.parametrize("status", ["active", "paused"])
@pytest.mark.parametrize(
    ("now", "expected"),
    [("2026-03-02T04:29:59Z", (59, False)), ("2026-03-02T04:30:00Z", (60, True))],
)
def test_dealer_offers_become_available_on_day_60(seller, create_client, status, now, expected):
    ListingFactory(seller=seller, status=status, published_at="2026-01-01T04:30:00Z")

    with time_machine.travel(now, tick=False):
        (row,) = get_rows(create_client(seller))

    assert (row["days_live"], row["dealer_offers_available"]) == expected


@pytest.mark.parametrize("fields", [{"status": "sold"}, {"is_in_showroom": True}], ids=str)
def test_dealer_offers_need_listing_open_to_offers(seller, client, fields):
    ListingFactory(seller=seller, published_at="2020-01-01T00:00:00Z", **fields)

    assert get_rows(client)[0]["dealer_offers_available"] is False


def test_row_names_latest_introduction(seller, client):
    introduction = create_accepted_bid_introduction(ListingFactory(seller=seller))

    (row,) = get_rows(client)

    assert (row["introduction_id"], row["introduction_status"]) == (str(introduction.id), "pending")


def test_row_has_latest_consignment_status(seller, client):
    listing = ListingFactory(seller=seller)
    listing.consignments.create(status="rejected")
    listing.consignments.create(status="requested")

    assert get_rows(client)[0]["consignment_status"] == "requested"


def test_row_counts_only_dealer_offers_that_are_still_valid(seller, client):
    listing = ListingFactory(seller=seller)
    for valid_until in ["2020-01-01", "2099-01-01"]:
        dealer = DealerFactory()
        listing.dealer_offers.create(
            partner=dealer.partner, author=dealer, amount=35_000_000, valid_until=valid_until
        )

    assert get_rows(client)[0]["dealer_offer_count"] == 1


def test_row_counts_unanswered_questions(seller, client):
    listing = ListingFactory(seller=seller)
    listing.questions.create(author=UserFactory(), text="¿Tiene llanta de repuesto?")
    listing.questions.create(author=UserFactory(), text="¿Color?", answered_at="2026-01-01T00:00Z")

    assert get_rows(client)[0]["unanswered_question_count"] == 1


@pytest.mark.parametrize("row_count", [1, 10])
def test_list_takes_constant_query_count(seller, client, django_assert_num_queries, row_count):
    ListingFactory.create_batch(row_count, seller=seller)

    with django_assert_num_queries(2):
        assert len(get_rows(client)) == row_count


def test_detail_takes_three_queries(seller, client, django_assert_num_queries):
    listing = ListingFactory(seller=seller)

    with django_assert_num_queries(3):
        assert client.get(f"/me/listings/{listing.id}").status_code == 200


def test_unlisted_plate_is_available(client):
    response = client.get("/plate-availability", {"plate": "abc 123"})

    assert response.json() == {"is_available": True, "own_listing_id": None}


def test_plate_check_reveals_nothing_of_another_listing(client):
    ListingFactory(plate="ABC123", status="paused")

    response = client.get("/plate-availability", {"plate": "abc123"})

    assert response.json() == {"is_available": False, "own_listing_id": None}


@pytest.mark.parametrize("status", ["draft", "active"])
def test_plate_check_names_own_listing(seller, client, status):
    listing = ListingFactory(seller=seller, plate="ABC123", status=status)

    response = client.get("/plate-availability", {"plate": "ABC123"})

    assert response.json()["own_listing_id"] == str(listing.id)


def test_plate_check_rejects_malformed_plate(client):
    response = client.get("/plate-availability", {"plate": "AB1234"})

    assert get_error(response) == (400, "invalid_plate", "plate")


def test_plate_check_is_rate_limited(client, settings):
    settings.RATE_LIMITS = {"plate_check": (1, 3600)}
    client.get("/plate-availability", {"plate": "ABC123"})

    assert client.get("/plate-availability", {"plate": "ABC124"}).status_code == 429
