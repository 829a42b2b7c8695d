"""Reports each new connection of the channel layer. The settings import this module.

Redis keeps no message for a subscriber that is disconnected, and channels_redis resubscribes
without telling its consumers.
"""

import asyncio
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from weakref import WeakKeyDictionary

from redis.asyncio.connection import AbstractConnection

Listener = Callable[[], None]

# The channel layer has separate connections for each event loop.
_listeners_by_loop: WeakKeyDictionary[asyncio.AbstractEventLoop, set[Listener]] = (
    WeakKeyDictionary()
)


@contextmanager
def listen_for_connections(listener: Listener) -> Iterator[None]:
    """Call `listener` whenever the running event loop connects to Redis."""
    listeners = _listeners_by_loop.setdefault(asyncio.get_running_loop(), set())
    listeners.add(listener)
    try:
        yield
    finally:
        listeners.remove(listener)


async def initialize_connection(connection: AbstractConnection) -> None:
    """redis-py's `redis_connect_func`, which replaces its call of `on_connect`."""
    await connection.on_connect()
    for listener in _listeners_by_loop.get(asyncio.get_running_loop(), ()):
        listener()
