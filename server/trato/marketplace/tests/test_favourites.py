import pytest

from trato.accounts.tests.factories import UserFactory
from trato.marketplace.models import Favourite, Listing
from trato.marketplace.services.favourites import notify_price_drop
from trato.marketplace.tests.factories import ListingFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def user_client(create_client, user):
    return create_client(user)


def get_favourite_column(client, column):
    return [card[column] for card in client.get("/me/favourites").json()["results"]]


def test_favourites_are_listed_last_saved_first(user_client):
    listings = [ListingFactory(year=year) for year in (2020, 2021, 2022)]

    for index in (1, 2, 0):
        user_client.put(f"/me/favourites/{listings[index].id}")

    assert get_favourite_column(user_client, "year") == [2020, 2022, 2021]


def test_saving_twice_stores_one_favourite(user_client):
    path = f"/me/favourites/{ListingFactory().id}"

    status_codes = [user_client.put(path).status_code for _ in range(2)]

    assert (status_codes, Favourite.objects.count()) == ([204, 204], 1)


def test_removing_a_favourite_keeps_other_users_favourites(user_client, user):
    listing = ListingFactory()
    Favourite.objects.create(user=user, listing=listing)
    other_favourite = Favourite.objects.create(user=UserFactory(), listing=listing)

    user_client.delete(f"/me/favourites/{listing.id}")

    assert list(Favourite.objects.all()) == [other_favourite]


def test_draft_cannot_be_saved(user_client):
    draft = ListingFactory(status=Listing.Status.DRAFT)

    assert user_client.put(f"/me/favourites/{draft.id}").status_code == 404


def test_guest_cannot_save_a_favourite(guest_client):
    assert guest_client.put(f"/me/favourites/{ListingFactory().id}").status_code == 401


def test_list_omits_other_users_favourites(user_client):
    Favourite.objects.create(user=UserFactory(), listing=ListingFactory())

    assert get_favourite_column(user_client, "id") == []


def test_list_keeps_sold_listings_and_omits_hidden_ones(user_client, user):
    for status in ("sold", "paused", "withdrawn"):
        Favourite.objects.create(user=user, listing=ListingFactory(status=status))

    assert get_favourite_column(user_client, "status") == ["sold"]


@pytest.mark.parametrize("favourite_count", [1, 10])
def test_list_takes_three_queries(user_client, user, django_assert_num_queries, favourite_count):
    for listing in ListingFactory.create_batch(favourite_count):
        Favourite.objects.create(user=user, listing=listing)

    with django_assert_num_queries(3):
        user_client.get("/me/favourites")


def test_price_drop_notifies_users_who_saved_the_listing(user, sent_notifications):
    listing = ListingFactory(asking_price=38_000_000)
    Favourite.objects.create(user=user, listing=listing)
    Favourite.objects.create(user=listing.seller, listing=listing)

    notify_price_drop(listing, previous_price=40_000_000)

    assert [(sent.user_id, sent.body) for sent in sent_notifications] == [
        (user.id, "El Nissan Kicks 2021 pasó de $ 40.000.000 a $ 38.000.000.")
    ]


@pytest.mark.parametrize(
    ("status", "previous_price"),
    [("active", 38_000_000), ("active", 37_000_000), ("active", None), ("paused", 40_000_000)],
)
def test_no_notification_without_a_visible_price_drop(
    user, sent_notifications, status, previous_price
):
    listing = ListingFactory(asking_price=38_000_000, status=status)
    Favourite.objects.create(user=user, listing=listing)

    notify_price_drop(listing, previous_price=previous_price)

    assert sent_notifications == []
