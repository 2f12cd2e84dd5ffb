"""Fans the events of one Redis subscription out to this process's WebSockets."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from enum import IntEnum
from uuid import UUID

import structlog
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from kkachi.config import Settings
from kkachi.events.publisher import CHANNEL_PREFIX, REVOCATION_TOPIC

MAX_QUEUED_FRAME_COUNT = 1000
RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 10

logger = structlog.get_logger()


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401


@dataclass(eq=False)
class Subscriber:
    login_session_id: UUID
    # Frames to send, in order. A close code ends the socket.
    outbox: asyncio.Queue[str | CloseCode] = field(default_factory=asyncio.Queue)

    def enqueue_frame(self, frame: str) -> None:
        if self.outbox.qsize() < MAX_QUEUED_FRAME_COUNT:
            self.outbox.put_nowait(frame)
        elif self.outbox.qsize() == MAX_QUEUED_FRAME_COUNT:
            self.outbox.put_nowait(CloseCode.TRY_AGAIN_LATER)


class EventHub:
    def __init__(self, settings: Settings) -> None:
        self.connected = asyncio.Event()
        self._redis_url = str(settings.redis_url)
        self._channel_prefix = f"{settings.redis_key_prefix}{CHANNEL_PREFIX}"
        self._subscribers_by_topic: defaultdict[str, set[Subscriber]] = defaultdict(set)

    @contextmanager
    def subscribe(self, *, academy_id: UUID, login_session_id: UUID) -> Iterator[Subscriber]:
        subscriber = Subscriber(login_session_id)
        subscribers = self._subscribers_by_topic[str(academy_id)]
        subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            subscribers.remove(subscriber)

    async def run(self) -> None:
        """Relay events until cancelled. Losing Redis closes every socket, so phones know of the gap."""
        while True:
            try:
                await self._relay_messages()
            except RedisError:
                if self.connected.is_set():
                    logger.warning("event_subscription_lost")
            self.connected.clear()
            for subscriber in self._list_subscribers():
                subscriber.outbox.put_nowait(CloseCode.TRY_AGAIN_LATER)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_messages(self) -> None:
        # The client's own retry would resubscribe silently and hide the events missed meanwhile.
        redis = Redis.from_url(self._redis_url, decode_responses=True, retry=Retry(NoBackoff(), retries=0))
        async with redis, redis.pubsub() as pubsub:
            await pubsub.psubscribe(f"{self._channel_prefix}*")
            is_ping_unanswered = False
            while True:
                message = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
                if message is None and is_ping_unanswered:
                    raise RedisError(f"No reply to PING within {PING_INTERVAL_SECONDS} s")
                is_ping_unanswered = message is None
                if message is None:
                    await pubsub.ping()
                elif message["type"] == "psubscribe":
                    self.connected.set()
                elif message["type"] == "pmessage":
                    self._dispatch_message(
                        message["channel"].removeprefix(self._channel_prefix), message["data"]
                    )

    def _dispatch_message(self, topic: str, payload: str) -> None:
        if topic == REVOCATION_TOPIC:
            login_session_id = UUID(payload)
            for subscriber in self._list_subscribers():
                if subscriber.login_session_id == login_session_id:
                    subscriber.outbox.put_nowait(CloseCode.UNAUTHORIZED)
        else:
            for subscriber in self._subscribers_by_topic.get(topic, ()):
                subscriber.enqueue_frame(payload)

    def _list_subscribers(self) -> list[Subscriber]:
        return [
            subscriber for subscribers in self._subscribers_by_topic.values() for subscriber in subscribers
        ]
