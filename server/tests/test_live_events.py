import asyncio

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator

from config.asgi import application
from trato.accounts.tests.factories import OperatorFactory, UserFactory
from trato.accounts.tokens import create_token, find_session_token, revoke_session_token
from trato.core.events import OPERATORS_TOPIC, get_listing_topic, publish_event
from trato.marketplace.tests.factories import ListingFactory, create_bid
from trato.notifications.pacing import Pacer

pytestmark = pytest.mark.django_db(transaction=True)


def run_sync(function, *arguments, **keywords):
    return database_sync_to_async(function)(*arguments, **keywords)


@pytest.fixture
async def open_socket():
    sockets = []

    async def open_new_socket():
        sockets.append(WebsocketCommunicator(application, "/live"))
        await sockets[-1].connect(timeout=10)
        return sockets[-1]

    yield open_new_socket
    for socket in sockets:
        await socket.disconnect(timeout=10)


async def send_hello(socket, *, token=None, listings=()):
    listing_ids = [str(listing.id) for listing in listings]
    await socket.send_json_to({"type": "hello", "token": token, "listing_ids": listing_ids})
    return await socket.receive_output(timeout=10)


async def report_event_loss(listing):
    """Publish from another event loop, as the server does.

    A connection opened on the sockets' loop would count as a reconnection and close them all.
    """

    async def send_report():
        topic = get_listing_topic(listing.id)
        await get_channel_layer().group_send(topic, {"type": "handle.event_loss"})

    await asyncio.to_thread(asyncio.run, send_report())


async def test_guest_gets_a_watched_listings_bid_with_no_identity(open_socket):
    listing = await run_sync(ListingFactory)
    socket = await open_socket()
    await send_hello(socket, listings=[listing])

    await run_sync(create_bid, listing, 30_000_000)

    assert await socket.receive_json_from(timeout=10) == {
        "resource": "listings",
        "id": str(listing.id),
        "changes": {
            "status": "active",
            "asking_price": 40_000_000,
            "is_in_showroom": False,
            "top_bid_amount": 30_000_000,
            "bid_count": 1,
            "min_bid_amount": 30_100_001,
            "max_bid_amount": 60_000_000,
        },
    }


async def test_unwatched_listing_sends_nothing(open_socket):
    listing = await run_sync(ListingFactory)
    socket = await open_socket()
    await send_hello(socket)

    await run_sync(create_bid, listing)

    assert await socket.receive_nothing()


@pytest.mark.parametrize(("factory", "is_silent"), [(OperatorFactory, False), (UserFactory, True)])
async def test_only_operators_get_operator_events(open_socket, factory, is_silent):
    socket = await open_socket()
    await send_hello(socket, token=await run_sync(create_token, await run_sync(factory)))

    await run_sync(publish_event, topics=[OPERATORS_TOPIC], resource="reports")

    assert await socket.receive_nothing(timeout=0.5) is is_silent


async def test_unknown_token_closes_the_socket(open_socket):
    output = await send_hello(await open_socket(), token="unknown")

    assert output["code"] == 4401


async def test_revoking_a_token_closes_its_socket(open_socket):
    token = await run_sync(create_token, await run_sync(UserFactory))
    socket = await open_socket()
    await send_hello(socket, token=token)

    await run_sync(revoke_session_token, await run_sync(find_session_token, token))

    assert (await socket.receive_output(timeout=10))["code"] == 4401


@pytest.mark.parametrize(
    "frame",
    ["{", "[]", "[" * 5000, " " * 9000, '{"type": "watch"}'],
    ids=["malformed", "array", "nested", "oversized", "incomplete"],
)
async def test_bad_frame_closes_the_socket(open_socket, frame):
    socket = await open_socket()

    await socket.send_to(text_data=frame)

    assert (await socket.receive_output(timeout=10))["code"] == 4400


async def test_socket_that_lost_an_event_waits_for_its_turn_to_close(open_socket, monkeypatch):
    monkeypatch.setattr("trato.notifications.consumers._close_pacer", Pacer(rate_per_second=0.001))
    listings = await run_sync(ListingFactory.create_batch, 2)
    first_socket, second_socket = await open_socket(), await open_socket()
    await send_hello(first_socket, listings=listings[:1])
    await send_hello(second_socket, listings=listings)

    await report_event_loss(listings[1])
    await second_socket.receive_output(timeout=10)
    await report_event_loss(listings[0])

    assert await first_socket.receive_nothing(timeout=0.5)
