"""Rate limits that all server processes share through Redis."""

import math
import time
from functools import cache
from hashlib import sha256

from limits import parse
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter

from shutterbeam.core.errors import RateLimitedError
from shutterbeam.core.redis_client import get_redis
from shutterbeam.core.settings import get_settings


@cache
def get_rate_limiter() -> FixedWindowRateLimiter:
    storage = RedisStorage(get_settings().redis_url, connection_pool=get_redis().connection_pool)
    return FixedWindowRateLimiter(storage)


def enforce_rate_limit(limit: str, *keys: object) -> None:
    """Count one use by `keys`, and raise RateLimitedError past `limit`, such as "10/minute"."""
    rate = parse(limit)
    # Keys can be email or IP addresses, which are not stored in clear.
    identifier = sha256(ascii([str(key) for key in keys]).encode()).hexdigest()
    limiter = get_rate_limiter()
    if limiter.hit(rate, identifier):
        return
    reset_time = limiter.get_window_stats(rate, identifier).reset_time
    retry_seconds = max(1, math.ceil(reset_time - time.time()))
    raise RateLimitedError(
        f"The limit of {limit} was exceeded; retry in {retry_seconds} seconds",
        headers={"Retry-After": str(retry_seconds)},
    )
