"""Live events. An event names what changed and never who changed it."""

import asyncio
import logging
import threading
import time
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from typing import Any
from uuid import UUID

from channels.layers import get_channel_layer
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

OPERATORS_TOPIC = "operators"
DEALERS_TOPIC = "dealers"

# Bounds the backlog while Redis hangs.
EVENT_LIFETIME_SECONDS = 5
LOSS_REPORT_INTERVAL_SECONDS = 1

# One thread keeps events in order and requests free of Redis. One loop keeps its connection open.
_sender_thread = ThreadPoolExecutor(max_workers=1, thread_name_prefix="live-events")
_sender_loop = asyncio.Runner()
# Topics whose subscribers have yet to learn of a dropped event. Only the sender thread uses it.
_outdated_topics: set[str] = set()


def get_listing_topic(listing_id: UUID) -> str:
    return f"listing.{listing_id}"


def get_user_topic(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_partner_topic(partner_id: UUID) -> str:
    return f"partner.{partner_id}"


def publish_event(*, topics: Iterable[str], resource: str, **payload: Any) -> None:
    """Tell the subscribers of `topics`, after commit, that `resource` changed.

    `resource` is the first segment of the app's query keys; the app refetches those queries.
    If the event is dropped, its subscribers are made to reconnect and refetch once Redis is back.
    """
    message = {"type": "forward.event", "event": {"resource": resource, **payload}}
    unique_topics = set(topics)
    transaction.on_commit(lambda: _send_to_topics(unique_topics, message))


def flush_events() -> None:
    """Wait for the queued events. A command calls it last: an exiting process cannot connect."""
    _sender_thread.submit(lambda: None).result()


def _send_to_topics(topics: set[str], message: dict[str, Any]) -> None:
    deadline = time.monotonic() + EVENT_LIFETIME_SECONDS
    _sender_thread.submit(_send_event, deadline, topics, message)


def _send_event(deadline: float, topics: set[str], message: dict[str, Any]) -> None:
    try:
        _sender_loop.run(_send_before(deadline, topics, message))
    except (OSError, RedisError) as error:
        logger.warning("Live event dropped: %s", type(error).__name__)
        if not _outdated_topics:
            _schedule_loss_report()
        _outdated_topics.update(topics)


def _report_losses() -> None:
    """Tell each outdated topic that it lost events. It repeats until Redis has taken them all."""
    try:
        for topic in list(_outdated_topics):
            deadline = time.monotonic() + LOSS_REPORT_INTERVAL_SECONDS
            _sender_loop.run(_send_before(deadline, {topic}, {"type": "handle.event_loss"}))
            _outdated_topics.remove(topic)
    except (OSError, RedisError):
        _schedule_loss_report()


def _schedule_loss_report() -> None:
    def submit_loss_report() -> None:
        # The executor of an exiting process raises RuntimeError.
        with suppress(RuntimeError):
            _sender_thread.submit(_report_losses)

    timer = threading.Timer(LOSS_REPORT_INTERVAL_SECONDS, submit_loss_report)
    timer.daemon = True
    timer.start()


async def _send_before(deadline: float, topics: set[str], message: dict[str, Any]) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    async with asyncio.timeout(deadline - time.monotonic()):
        for topic in topics:
            await channel_layer.group_send(topic, message)
