from contextlib import suppress
from unittest.mock import patch

import pytest

from tests.helpers import list_notification_titles
from trato.accounts.tests.factories import OperatorFactory, UserFactory
from trato.marketplace.models import Introduction
from trato.marketplace.services.acceptance import accept_bid
from trato.marketplace.services.bids import decline_bid
from trato.marketplace.tests.dealer_factories import DealerOfferFactory
from trato.marketplace.tests.factories import (
    ListingFactory,
    create_accepted_bid_introduction,
    create_bid,
)
from trato.notifications.models import Notification

pytestmark = pytest.mark.django_db


def test_seller_is_notified_of_a_bid_by_bidder_number(sent_notifications):
    listing = ListingFactory(seller=UserFactory(language="en"))

    create_bid(listing, 30_000_000)

    (notification,) = sent_notifications
    assert notification.user_id == listing.seller_id
    assert notification.title == "New bid of $ 30.000.000"
    assert notification.body.startswith("Bidder #1 bid on your Nissan Kicks 2021.")
    assert notification.target.screen == "BidsInbox"


def test_repeated_bid_notifies_once(sent_notifications):
    listing = ListingFactory()
    bid = create_bid(listing, 30_000_000)

    create_bid(listing, 30_000_000, bid.bidder)

    assert len(sent_notifications) == 1


def test_previous_top_bidder_is_notified(sent_notifications):
    listing = ListingFactory()
    bidder = create_bid(listing, 30_000_000).bidder

    create_bid(listing, 31_000_000)

    assert list_notification_titles(sent_notifications, bidder) == ["Superaron tu oferta"]


def test_raising_ones_own_bid_sends_no_outbid_notification(sent_notifications):
    listing = ListingFactory()
    bidder = create_bid(listing, 30_000_000).bidder

    create_bid(listing, 31_000_000, bidder)

    assert list_notification_titles(sent_notifications, bidder) == []


def test_seller_is_notified_when_the_limit_is_reached(sent_notifications):
    listing = ListingFactory(asking_price=40_000_000)

    create_bid(listing, 59_900_000)

    assert "Las ofertas llegaron al tope" in list_notification_titles(
        sent_notifications, listing.seller
    )


def test_declined_bidder_is_notified(sent_notifications):
    bid = create_bid(ListingFactory())

    decline_bid(seller=bid.listing.seller, bid_id=bid.id)

    assert list_notification_titles(sent_notifications, bid.bidder) == ["Tu oferta no fue aceptada"]


def test_buyer_with_several_bids_is_notified_of_the_acceptance_only(sent_notifications):
    listing = ListingFactory()
    buyer = create_bid(listing, 30_000_000).bidder

    accept_bid(seller=listing.seller, bid_id=create_bid(listing, 31_000_000, buyer).id)

    assert list_notification_titles(sent_notifications, buyer) == ["¡Aceptaron tu oferta!"]


def test_acceptance_notifies_the_other_bidders(sent_notifications):
    listing = ListingFactory()
    accepted_bid = create_bid(listing, 30_000_000)
    other_bidder = create_bid(listing, 31_000_000).bidder

    accept_bid(seller=listing.seller, bid_id=accepted_bid.id)

    assert list_notification_titles(sent_notifications, other_bidder) == [
        "Tu oferta no fue aceptada"
    ]


def test_acceptance_notifies_the_operator(sent_notifications):
    operator = OperatorFactory()

    create_accepted_bid_introduction()

    assert list_notification_titles(sent_notifications, operator) == ["Nuevo trato"]


def test_acceptance_notifies_the_author_of_an_open_dealer_offer(sent_notifications):
    offer = DealerOfferFactory()

    create_accepted_bid_introduction(offer.listing)

    titles = list_notification_titles(sent_notifications, offer.author)
    assert titles == ["Tu oferta no fue elegida"]


def test_notifications_and_events_hold_no_identity(django_capture_on_commit_callbacks):
    listing, buyer = ListingFactory(), UserFactory()

    with (
        patch("trato.core.events._send_to_topics") as send_to_topics,
        django_capture_on_commit_callbacks(execute=True),
    ):
        accept_bid(seller=listing.seller, bid_id=create_bid(listing, bidder=buyer).id)

    events = [call.args[1] for call in send_to_topics.call_args_list]
    notifications = list(Notification.objects.values("title", "body", "target_params"))
    private_values = [listing.plate]
    for user in (listing.seller, buyer):
        private_values += [str(user.id), user.full_name, user.phone, user.email]
    assert events
    assert notifications
    assert [value for value in private_values if value in f"{events}{notifications}"] == []


def test_rolled_back_accept_leaves_no_outbox_row_task_or_event(django_capture_on_commit_callbacks):
    bid = create_bid(ListingFactory())
    Notification.objects.all().delete()
    last_call_of_accept = "trato.marketplace.services.acceptance.publish_introduction_change"

    with (
        django_capture_on_commit_callbacks() as tasks_and_events,
        patch(last_call_of_accept, side_effect=RuntimeError),
        suppress(RuntimeError),
    ):
        accept_bid(seller=bid.listing.seller, bid_id=bid.id)

    assert tasks_and_events == []
    assert Notification.objects.count() == 0
    assert Introduction.objects.count() == 0


def test_new_bid_refreshes_the_bids_of_an_earlier_outbid_bidder(capture_events):
    listing = ListingFactory()
    first_bid = create_bid(listing, 30_000_000)
    create_bid(listing, 31_000_000)

    events = capture_events(lambda: create_bid(listing, 32_000_000))

    assert (f"user.{first_bid.bidder_id}", "bids") in events
