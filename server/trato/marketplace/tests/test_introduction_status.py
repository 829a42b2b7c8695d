import pytest

from tests.helpers import get_error, list_notification_titles
from trato.accounts.tests.factories import OperatorFactory, UserFactory
from trato.marketplace.services.introductions import fail_locked_introduction
from trato.marketplace.tests.factories import create_accepted_bid_introduction

pytestmark = pytest.mark.django_db


@pytest.fixture
def introduction():
    return create_accepted_bid_introduction()


@pytest.fixture
def post_action(create_client, introduction):
    users = {
        "seller": introduction.seller,
        "buyer": introduction.buyer,
        "operator": OperatorFactory(),
        "non_party": UserFactory(),
    }

    def post_as_role(role, action):
        return create_client(users[role]).post(f"/introductions/{introduction.id}/{action}")

    return post_as_role


@pytest.mark.parametrize(
    ("role", "action", "expected_status"),
    [
        ("seller", "contacted", "contacted"),
        ("buyer", "contacted", "contacted"),
        ("operator", "contacted", "contacted"),
        ("seller", "fail", "failed"),
        ("buyer", "fail", "failed"),
        ("operator", "fail", "failed"),
        ("seller", "close", "closed"),
        ("operator", "close", "closed"),
    ],
)
def test_action_changes_a_pending_introduction(post_action, role, action, expected_status):
    assert post_action(role, action).json()["status"] == expected_status


@pytest.mark.parametrize(("action", "expected_status"), [("close", "closed"), ("fail", "failed")])
def test_action_changes_a_contacted_introduction(post_action, action, expected_status):
    post_action("buyer", "contacted")

    assert post_action("seller", action).json()["status"] == expected_status


@pytest.mark.parametrize(
    ("first_action", "second_action"),
    [("close", "fail"), ("close", "contacted"), ("fail", "close"), ("fail", "contacted")],
)
def test_closed_and_failed_are_final(post_action, first_action, second_action):
    post_action("seller", first_action)

    assert get_error(post_action("seller", second_action)) == (409, "stale_status", None)


@pytest.mark.parametrize("action", ["contacted", "fail", "close"])
def test_repeated_action_succeeds(post_action, action):
    post_action("seller", action)

    assert post_action("seller", action).status_code == 200


@pytest.mark.parametrize("action", ["contacted", "fail", "close"])
def test_action_is_not_found_for_a_non_party(post_action, action):
    assert post_action("non_party", action).status_code == 404


def test_buyer_cannot_close(post_action):
    assert get_error(post_action("buyer", "close")) == (403, "seller_only", None)


def test_close_sets_the_listing_sold(post_action):
    assert post_action("seller", "close").json()["listing"]["status"] == "sold"


def test_close_notifies_the_buyer(introduction, post_action, sent_notifications):
    post_action("seller", "close")

    assert list_notification_titles(sent_notifications, introduction.buyer) == ["Venta cerrada"]


def test_failure_notifies_the_other_party_only(introduction, post_action, sent_notifications):
    post_action("buyer", "fail")

    assert [record.user_id for record in sent_notifications] == [introduction.seller_id]


def test_failure_without_an_actor_notifies_both_parties(introduction, sent_notifications):
    fail_locked_introduction(introduction)

    assert [record.user_id for record in sent_notifications] == [
        introduction.seller_id,
        introduction.buyer_id,
    ]
