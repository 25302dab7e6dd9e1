"""Rate limits: exact ones that Redis counts, and coarse ones that each process counts."""

from collections import Counter
from collections.abc import Hashable
from functools import cache
from time import monotonic

from limits import parse
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter

from trato.core.errors import RateLimitedError
from trato.core.runtime import REDIS_TIMEOUT_SECONDS
from trato.core.settings import Settings


class RequestRateLimiter:
    """Counts requests in this process, so that it costs no round trip and works without Redis.

    It is not thread-safe: call it from the event loop.
    """

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._request_counts: Counter[Hashable] = Counter()
        self._window_end = 0.0

    def count_request(self, caller: Hashable) -> None:
        """Raise RateLimitedError if `caller` has exceeded `max_requests_per_minute`."""
        if (now := monotonic()) >= self._window_end:
            self._request_counts.clear()
            self._window_end = now + 60
        self._request_counts[caller] += 1
        if self._request_counts[caller] > self._settings.max_requests_per_minute:
            raise RateLimitedError(f"{self._settings.max_requests_per_minute}/minute")


@cache
def _get_limiter(redis_url: str) -> FixedWindowRateLimiter:
    return FixedWindowRateLimiter(RedisStorage(redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS))


def enforce_rate_limit(settings: Settings, limit: str, *key_parts: str) -> None:
    """Count one use of `key_parts`; raise RateLimitedError past `limit`, such as "5/minute"."""
    if not _get_limiter(settings.redis_url).hit(parse(limit), settings.redis_namespace, *key_parts):
        raise RateLimitedError(limit)


def reset_rate_limit(settings: Settings, limit: str, *key_parts: str) -> None:
    _get_limiter(settings.redis_url).clear(parse(limit), settings.redis_namespace, *key_parts)
