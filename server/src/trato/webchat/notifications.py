"""Tells this process's visitor sockets when their organization commits an event."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis

from trato.core.settings import Settings
from trato.events.feed import REDIS_RECONNECT_DELAY_SECONDS
from trato.events.publishing import get_feed_channel_name


class ChangeNotifier:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._events_by_org_id: dict[UUID, set[asyncio.Event]] = {}

    @contextmanager
    def watch_organization(self, org_id: UUID) -> Iterator[asyncio.Event]:
        changed = asyncio.Event()
        events = self._events_by_org_id.setdefault(org_id, set())
        events.add(changed)
        try:
            yield changed
        finally:
            events.remove(changed)
            if not events:
                del self._events_by_org_id[org_id]

    async def listen_for_notifications(self) -> None:
        channel_name = get_feed_channel_name(self._settings)
        while True:
            with suppress(RedisError):
                async with (
                    Redis.from_url(self._settings.redis_url, decode_responses=True) as redis,
                    redis.pubsub(ignore_subscribe_messages=True) as subscription,
                ):
                    await subscription.subscribe(channel_name)
                    async for message in subscription.listen():
                        for changed in self._events_by_org_id.get(UUID(message["data"]), ()):
                            changed.set()
            await asyncio.sleep(REDIS_RECONNECT_DELAY_SECONDS)
