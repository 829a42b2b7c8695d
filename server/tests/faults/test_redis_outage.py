import json
import signal

import pytest
from redis import Redis
from websockets import ConnectionClosed

from tests.services import HOST, TIMEOUT_SECONDS, wait_until
from trato.accounts.tests.factories import UserFactory
from trato.marketplace.tests.factories import ListingFactory
from trato.notifications.consumers import EVENTS_LOST_CLOSE_CODE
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


def watch_listing(deployment, listing):
    socket = deployment.open_socket()
    socket.send(json.dumps({"type": "hello", "token": None, "listing_ids": [str(listing.id)]}))
    assert receive_json(socket) == {"type": "ready"}
    return socket


def drop_bid_event(deployment, listing):
    """Bid while Redis refuses to publish. Its subscribers stay connected."""
    with Redis(HOST, deployment.redis.port) as redis:
        redis.execute_command("ACL SETUSER default -publish")
        place_bid(deployment, listing, UserFactory())
        # The listing's event is a bid's first, so the first refusal in the log is that one.
        wait_until(redis.acl_log)
        redis.execute_command("ACL SETUSER default +publish")


def receive_close_code(socket):
    """Skip the events that precede the close."""
    with pytest.raises(ConnectionClosed) as closure:  # noqa: PT012
        while True:
            receive_json(socket)
    return closure.value.rcvd.code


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


def test_open_socket_is_closed_after_a_redis_restart(deployment):
    deployment.start_processes("live")
    socket = watch_listing(deployment, ListingFactory())

    deployment.redis.stop()
    deployment.redis.start()

    assert receive_close_code(socket) == EVENTS_LOST_CLOSE_CODE


def test_open_socket_is_closed_after_redis_drops_its_subscription(deployment):
    deployment.start_processes("live")
    socket = watch_listing(deployment, ListingFactory())

    with Redis(HOST, deployment.redis.port) as redis:
        redis.client_kill_filter(_type="pubsub")

    assert receive_close_code(socket) == EVENTS_LOST_CLOSE_CODE


def test_reconnected_socket_gets_the_next_bid_after_a_redis_restart(deployment):
    listing = ListingFactory()
    deployment.start_processes("http", "live")
    old_socket = watch_listing(deployment, listing)
    place_bid(deployment, listing, UserFactory(), 20_000_000)
    # An event still in flight would be dropped, and its loss report would close the new socket.
    receive_json(old_socket)
    deployment.redis.stop()
    deployment.redis.start()
    receive_close_code(old_socket)
    socket = watch_listing(deployment, listing)

    place_bid(deployment, listing, UserFactory(), 30_000_000)

    assert receive_json(socket)["changes"]["top_bid_amount"] == 30_000_000


def test_socket_that_missed_a_bid_is_closed_once_redis_takes_events_again(deployment):
    listing = ListingFactory()
    deployment.start_processes("http", "live")
    socket = watch_listing(deployment, listing)

    drop_bid_event(deployment, listing)

    assert receive_close_code(socket) == EVENTS_LOST_CLOSE_CODE


def test_socket_that_missed_nothing_stays_open(deployment):
    listing, other_listing = ListingFactory.create_batch(2)
    deployment.start_processes("http", "live")
    socket = watch_listing(deployment, listing)
    other_socket = watch_listing(deployment, other_listing)
    drop_bid_event(deployment, other_listing)
    receive_close_code(other_socket)

    place_bid(deployment, listing, UserFactory(), 30_000_000)

    assert receive_json(socket)["changes"]["top_bid_amount"] == 30_000_000


def test_socket_that_missed_a_bid_is_closed_once_a_frozen_redis_resumes(deployment, capfd):
    listing = ListingFactory()
    deployment.start_processes("http", "live")
    socket = watch_listing(deployment, listing)
    deployment.redis.process.send_signal(signal.SIGSTOP)
    place_bid(deployment, listing, UserFactory())
    wait_until(lambda: "Live event dropped" in capfd.readouterr().err)

    deployment.redis.process.send_signal(signal.SIGCONT)

    assert receive_close_code(socket) == EVENTS_LOST_CLOSE_CODE
