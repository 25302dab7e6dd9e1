"""Distributes new events to the sockets of this process, with one reader per organization."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID

import structlog
from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy.exc import SQLAlchemyError

from trato.auth.actor import Actor
from trato.auth.service import filter_unrevoked_session_ids
from trato.core.runtime import Runtime
from trato.events.catalog import EventPage
from trato.events.publishing import get_feed_channel_name
from trato.events.service import read_event_pages

# A feed also reads at this interval, which covers lost Redis notifications. The resulting
# page, usually empty, is the sockets' heartbeat.
POLL_INTERVAL_SECONDS = 20
REDIS_RECONNECT_DELAY_SECONDS = 1
READ_RETRY_DELAY_SECONDS = 1
MAX_QUEUED_PAGES = 200

CLOSE_UNAUTHORIZED = 4401
CLOSE_TRY_AGAIN = 1013

logger = structlog.get_logger()


@dataclass(eq=False)
class Subscriber:
    actor: Actor
    # Holds pages to send, or the code with which to close the socket.
    queue: asyncio.Queue[EventPage | int] = field(default_factory=asyncio.Queue)


class _OrganizationFeed:
    def __init__(self, runtime: Runtime, org_id: UUID, sequence: int) -> None:
        self._runtime = runtime
        self._org_id = org_id
        self.sequence = sequence
        self.subscribers: set[Subscriber] = set()
        self.read_requested = asyncio.Event()
        # A notification may have arrived between the read of `sequence` and now.
        self.read_requested.set()
        self.task = asyncio.create_task(self._distribute_forever())

    async def _distribute_forever(self) -> None:
        while True:
            with suppress(TimeoutError):
                async with asyncio.timeout(POLL_INTERVAL_SECONDS):
                    await self.read_requested.wait()
            self.read_requested.clear()
            try:
                await self._distribute_next_page()
            except SQLAlchemyError:
                logger.warning("feed_database_unavailable", org_id=str(self._org_id))
                # The failed read consumed its notification.
                await asyncio.sleep(READ_RETRY_DELAY_SECONDS)
                self.read_requested.set()
            except Exception:
                logger.exception("feed_read_failed", org_id=str(self._org_id))
                for subscriber in self.subscribers:
                    subscriber.queue.put_nowait(CLOSE_TRY_AGAIN)

    async def _distribute_next_page(self) -> None:
        subscribers = set(self.subscribers)
        pages, unrevoked_session_ids = await asyncio.to_thread(
            self._read_pages, [subscriber.actor for subscriber in subscribers]
        )
        for subscriber in subscribers:
            if subscriber.actor.device_session_id not in unrevoked_session_ids:
                subscriber.queue.put_nowait(CLOSE_UNAUTHORIZED)
            elif subscriber.queue.qsize() < MAX_QUEUED_PAGES:
                subscriber.queue.put_nowait(pages[subscriber.actor.id])
        # A client that missed this page, being new or slow, sees the gap in the next page's
        # after_sequence and fills it from `GET /events`.
        page = next(iter(pages.values()))
        self.sequence = page.last_sequence
        if page.has_more or self.subscribers - subscribers:
            self.read_requested.set()

    def _read_pages(self, actors: list[Actor]) -> tuple[dict[UUID, EventPage], set[UUID]]:
        with self._runtime.sessions.begin() as session:
            user_ids = {actor.id for actor in actors}
            pages = read_event_pages(session, self._org_id, user_ids, self.sequence)
            session_ids = {actor.device_session_id for actor in actors}
            return pages, filter_unrevoked_session_ids(session, session_ids)


class EventHub:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._feeds: dict[UUID, _OrganizationFeed] = {}

    @contextmanager
    def subscribe_actor(self, actor: Actor, current_sequence: int) -> Iterator[Subscriber]:
        """Yield a subscriber whose first page is empty and states the feed's position."""
        if actor.org_id not in self._feeds:
            self._feeds[actor.org_id] = _OrganizationFeed(
                self._runtime, actor.org_id, current_sequence
            )
        feed = self._feeds[actor.org_id]
        subscriber = Subscriber(actor)
        subscriber.queue.put_nowait(
            EventPage(items=[], after_sequence=feed.sequence, last_sequence=feed.sequence)
        )
        feed.subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            feed.subscribers.remove(subscriber)
            if not feed.subscribers:
                feed.task.cancel()
                del self._feeds[actor.org_id]

    async def listen_for_notifications(self) -> None:
        while True:
            with suppress(RedisError):
                await self._relay_notifications()
            # While Redis is unreachable, every feed polls at the reconnection interval.
            await asyncio.sleep(REDIS_RECONNECT_DELAY_SECONDS)
            self._request_all_reads()

    async def _relay_notifications(self) -> None:
        settings = self._runtime.settings
        async with Redis.from_url(settings.redis_url) as redis, redis.pubsub() as subscription:
            await subscription.subscribe(get_feed_channel_name(settings))
            async for message in subscription.listen():
                if message["type"] == "subscribe":
                    self._request_all_reads()
                elif feed := self._feeds.get(UUID(message["data"].decode())):
                    feed.read_requested.set()

    def _request_all_reads(self) -> None:
        for feed in self._feeds.values():
            feed.read_requested.set()
