import pytest

from trato.accounts.tests.factories import OperatorFactory, UserFactory
from trato.marketplace.services.introductions import close_introduction
from trato.marketplace.tests.factories import ListingFactory, create_accepted_bid_introduction

pytestmark = pytest.mark.django_db


def test_list_holds_own_sales_and_purchases_newest_first(create_client):
    user = UserFactory()
    create_accepted_bid_introduction(ListingFactory(seller=user))
    create_accepted_bid_introduction(buyer=user)
    create_accepted_bid_introduction()

    rows = create_client(user).get("/introductions").json()["results"]

    assert [row["role"] for row in rows] == ["buyer", "seller"]


def test_own_list_of_an_operator_omits_other_users_introductions(create_client):
    create_accepted_bid_introduction()

    assert create_client(OperatorFactory()).get("/introductions").json()["results"] == []


@pytest.mark.parametrize("row_count", [1, 10])
def test_list_query_count_is_constant(create_client, django_assert_num_queries, row_count):
    buyer = UserFactory()
    for _ in range(row_count):
        create_accepted_bid_introduction(buyer=buyer)
    client = create_client(buyer)

    with django_assert_num_queries(3):
        client.get("/introductions")


def test_second_page_continues_the_first(create_client):
    user = UserFactory()
    sale = create_accepted_bid_introduction(listing=ListingFactory(seller=user))
    purchases = [create_accepted_bid_introduction(buyer=user) for _ in range(20)]
    client = create_client(user)

    first_page = client.get("/introductions").json()
    second_page = client.get(first_page["next"]).json()

    listed_ids = [row["id"] for row in first_page["results"] + second_page["results"]]
    assert listed_ids == [str(row.id) for row in reversed([sale, *purchases])]


def test_operator_list_filters_by_status(create_client):
    create_accepted_bid_introduction()
    closed_introduction = create_accepted_bid_introduction()
    close_introduction(user=closed_introduction.seller, introduction_id=closed_introduction.id)

    response = create_client(OperatorFactory()).get("/operator/introductions?status=closed")

    assert [row["id"] for row in response.json()["results"]] == [str(closed_introduction.id)]


def test_operator_list_is_forbidden_to_other_roles(create_client):
    response = create_client(UserFactory()).get("/operator/introductions?status=pending")

    assert response.status_code == 403
