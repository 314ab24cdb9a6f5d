"""Exceptions that mean a dependency is unavailable, and that the input is not at fault."""

import botocore.exceptions
import redis
import sqlalchemy.exc

OUTAGE_ERRORS: tuple[type[Exception], ...] = (
    botocore.exceptions.BotoCoreError,
    botocore.exceptions.ClientError,
    redis.RedisError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
)
