import asyncio
import json
from contextlib import ExitStack
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework import serializers

from trato.accounts.models import User
from trato.accounts.tokens import find_session_token, get_session_topic
from trato.core import events
from trato.core.redis_connections import listen_for_connections
from trato.notifications.pacing import Pacer

MAX_FRAME_LENGTH = 8192
MAX_WATCHED_LISTING_COUNT = 100

BAD_MESSAGE_CLOSE_CODE = 4400
TOKEN_REVOKED_CLOSE_CODE = 4401
ACCOUNT_CHANGED_CLOSE_CODE = 4409
EVENTS_LOST_CLOSE_CODE = 4503

# Each closed socket reconnects and refetches its screen, so a process closes them gradually.
_close_pacer = Pacer(rate_per_second=50)


class ClientMessageSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(["hello", "watch"])
    token = serializers.CharField(allow_null=True, default=None)
    listing_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_WATCHED_LISTING_COUNT
    )


class LiveEventConsumer(AsyncWebsocketConsumer):
    """Forwards events to one device.

    `hello` carries the token (null for a guest) and is answered with `ready`. Both `hello` and
    `watch` carry the full list of listings that the device shows.
    """

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        # Channels skips `disconnect` when a handler raises, as one does during a Redis outage.
        with ExitStack() as self.exit_stack:
            await super().__call__(*args, **kwargs)

    async def connect(self) -> None:
        self.account_topics: set[str] = set()
        self.topics: set[str] = set()
        self.close_task: asyncio.Task[None] | None = None
        await self.accept()
        # The subscription already exists, so any later connection replaces a lost one.
        self.exit_stack.enter_context(listen_for_connections(self.schedule_close))

    async def disconnect(self, code: int) -> None:
        await self.subscribe_to_topics(set())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        message = _parse_message(text_data)
        if message is None:
            await self.close(BAD_MESSAGE_CLOSE_CODE)
            return
        if message["token"] is not None:
            self.account_topics = await _get_account_topics(message["token"])
            if not self.account_topics:
                await self.close(TOKEN_REVOKED_CLOSE_CODE)
                return

        listing_topics = set(map(events.get_listing_topic, message["listing_ids"]))
        await self.subscribe_to_topics(self.account_topics | listing_topics)
        if message["type"] == "hello":
            await self.send(json.dumps({"type": "ready"}))

    async def forward_event(self, message: dict[str, Any]) -> None:
        event = message["event"]
        if event["resource"] == "session":
            await self.close(TOKEN_REVOKED_CLOSE_CODE)
        elif event["resource"] == "me":
            # The role may have changed. The client reconnects, gets its new topics and refetches.
            await self.close(ACCOUNT_CHANGED_CLOSE_CODE)
        else:
            await self.send(json.dumps(event))

    async def handle_event_loss(self, message: dict[str, Any]) -> None:
        self.schedule_close()

    def schedule_close(self) -> None:
        """Make the device catch up. Reconnecting also applies a lost sign-out or role change."""
        if self.close_task is None:
            self.close_task = asyncio.create_task(self.close_after(_close_pacer.reserve_delay()))
            self.exit_stack.callback(self.close_task.cancel)

    async def close_after(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close(EVENTS_LOST_CLOSE_CODE)

    async def subscribe_to_topics(self, topics: set[str]) -> None:
        for topic in topics - self.topics:
            await self.channel_layer.group_add(topic, self.channel_name)
        for topic in self.topics - topics:
            await self.channel_layer.group_discard(topic, self.channel_name)
        self.topics = topics


def _parse_message(text: str | None) -> dict[str, Any] | None:
    if text is None or len(text) > MAX_FRAME_LENGTH:
        return None
    try:
        serializer = ClientMessageSerializer(data=json.loads(text))
    except (ValueError, RecursionError):
        return None
    return dict(serializer.validated_data) if serializer.is_valid() else None


@database_sync_to_async
def _get_account_topics(token: str) -> set[str]:
    """Return the empty set for an unknown token."""
    session_token = find_session_token(token)
    if session_token is None:
        return set()
    user = session_token.user
    topics = {get_session_topic(session_token.id), events.get_user_topic(user.id)}
    if user.effective_role == User.Role.OPERATOR:
        topics.add(events.OPERATORS_TOPIC)
    if user.effective_role == User.Role.DEALER:
        topics.add(events.DEALERS_TOPIC)
    if user.partner is not None and user.partner.is_active:
        topics.add(events.get_partner_topic(user.partner.id))
    return topics
