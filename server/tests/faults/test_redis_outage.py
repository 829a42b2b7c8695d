import json
import signal

import pytest
from redis import Redis

from tests.services import HOST, TIMEOUT_SECONDS, wait_until
from trato.accounts.tests.factories import UserFactory
from trato.marketplace.tests.factories import ListingFactory
from trato.notifications.models import Notification
from trato.notifications.tests.factories import create_notification


def place_bid(deployment, listing, bidder, amount=30_000_000):
    client = deployment.create_client(bidder)
    return client.post(f"/listings/{listing.id}/bids", json={"amount": amount})


def accept_top_bid(deployment, listing):
    bid = listing.bids.get(status="active")
    return deployment.create_client(listing.seller).post(f"/bids/{bid.id}/accept")


def is_outbox_empty():
    return not Notification.objects.filter(next_attempt_at__isnull=False).exists()


def has_listing_subscriber(deployment, listing):
    with Redis(HOST, deployment.redis.port) as redis:
        return bool(redis.pubsub_channels(f"*{listing.id}"))


def receive_json(socket):
    return json.loads(socket.recv(timeout=TIMEOUT_SECONDS))


@pytest.mark.parametrize("stop_signal", [signal.SIGKILL, signal.SIGSTOP], ids=["dead", "frozen"])
def test_bidding_and_accepting_succeed_without_redis(deployment, stop_signal):
    listing = ListingFactory()
    deployment.start_processes("http")
    # Opens the process's connections to Redis.
    place_bid(deployment, listing, UserFactory(), 20_000_000)

    deployment.redis.process.send_signal(stop_signal)

    assert place_bid(deployment, listing, UserFactory()).status_code == 201
    assert accept_top_bid(deployment, listing).status_code == 200


def test_notifications_of_an_outage_are_delivered_once_redis_is_back(deployment):
    listing, earlier_user, bidder = ListingFactory(), UserFactory(), UserFactory()
    deployment.start_processes("http", "worker", "beat")
    create_notification(earlier_user)
    wait_until(is_outbox_empty)
    deployment.redis.stop()
    place_bid(deployment, listing, bidder)
    accept_top_bid(deployment, listing)

    deployment.redis.start()

    wait_until(is_outbox_empty)
    # The worker's processes send in parallel, so the order is not defined.
    expected_recipients = [earlier_user.email, listing.seller.email, bidder.email]
    assert sorted(deployment.smtp.recipients) == sorted(expected_recipients)


def test_open_socket_gets_the_next_bid_after_a_redis_restart(deployment):
    listing = ListingFactory()
    deployment.start_processes("http", "live")
    socket = deployment.open_socket()
    socket.send(json.dumps({"type": "hello", "token": None, "listing_ids": [str(listing.id)]}))
    receive_json(socket)
    place_bid(deployment, listing, UserFactory(), 20_000_000)
    receive_json(socket)

    deployment.redis.stop()
    deployment.redis.start()
    wait_until(lambda: has_listing_subscriber(deployment, listing))
    place_bid(deployment, listing, UserFactory(), 30_000_000)

    assert receive_json(socket)["changes"]["top_bid_amount"] == 30_000_000
