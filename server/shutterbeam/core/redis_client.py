from functools import cache

from redis import Redis

from shutterbeam.core.settings import get_settings

REDIS_TIMEOUT_SECONDS = 2


@cache
def get_redis() -> Redis:
    return Redis.from_url(
        get_settings().redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
