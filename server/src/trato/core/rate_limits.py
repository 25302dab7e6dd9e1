"""Rate limits, counted in Redis so that every API process shares them."""

from functools import cache

from limits import parse
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter

from trato.core.errors import RateLimitedError
from trato.core.runtime import REDIS_TIMEOUT_SECONDS
from trato.core.settings import Settings


@cache
def _get_limiter(redis_url: str) -> FixedWindowRateLimiter:
    return FixedWindowRateLimiter(RedisStorage(redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS))


def enforce_rate_limit(settings: Settings, limit: str, *key_parts: str) -> None:
    """Count one use of `key_parts`; raise RateLimitedError past `limit`, such as "5/minute"."""
    if not _get_limiter(settings.redis_url).hit(parse(limit), settings.redis_namespace, *key_parts):
        raise RateLimitedError(limit)


def reset_rate_limit(settings: Settings, limit: str, *key_parts: str) -> None:
    _get_limiter(settings.redis_url).clear(parse(limit), settings.redis_namespace, *key_parts)
