"""The Celery application, and how packages enqueue and schedule its tasks."""

import logging
from collections.abc import Callable
from contextlib import suppress
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError
from redis import RedisError

from shutterbeam.core.redis_client import REDIS_TIMEOUT_SECONDS, get_redis
from shutterbeam.core.settings import get_settings

logger = logging.getLogger(__name__)

LIVE_QUEUE = "live"
# Indexing a photo takes longer than grading it, so the next photo must not wait behind it.
FACES_QUEUE = "faces"
# A separate low-priority worker consumes this queue, so its tasks never delay a live photo.
BULK_QUEUE = "bulk"
# Calls to LINE wait on the network, so a worker with a thread pool consumes them.
DELIVERY_QUEUE = "delivery"
QUEUES = (LIVE_QUEUE, FACES_QUEUE, BULK_QUEUE, DELIVERY_QUEUE)

# A task that runs longer has its process killed, so that a file which hangs a decoder frees it.
DEFAULT_TIME_LIMIT_SECONDS = 5 * 60
# This bounds how long the marker of a lost task blocks enqueue_unique_task.
MARKER_LIFETIME_SECONDS = 60

celery_app = Celery("shutterbeam")
celery_app.add_defaults(
    lambda: {
        "broker_url": get_settings().redis_url,
        "broker_connection_max_retries": None,
        "broker_connection_retry_on_startup": True,
        "broker_transport_options": {
            # Requests enqueue tasks, so they must not wait for a broker that is down or silent.
            "max_retries": 0,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        "task_default_queue": LIVE_QUEUE,
        "task_ignore_result": True,
        "task_publish_retry_policy": {"max_retries": 1, "interval_start": 0},
        "worker_enable_remote_control": False,
        "worker_prefetch_multiplier": 1,
    }
)


def define_task[Function: Callable[..., None]](
    name: str,
    *,
    every_seconds: float | None = None,
    queue: str = LIVE_QUEUE,
    retry_on: tuple[type[Exception], ...] = (),
    time_limit_seconds: float = DEFAULT_TIME_LIMIT_SECONDS,
) -> Callable[[Function], Function]:
    """Register a function as the task `name`.

    With `every_seconds`, beat enqueues it on `queue`. An exception in `retry_on` retries it
    up to 8 times with exponential backoff.
    """

    def register_function(function: Function) -> Function:
        celery_app.task(
            name=name,
            autoretry_for=retry_on,
            retry_backoff=10,
            max_retries=8,
            time_limit=time_limit_seconds,
        )(function)
        if every_seconds is not None:
            signature = celery_app.signature(name, queue=queue, expires=every_seconds)
            celery_app.add_periodic_task(every_seconds, signature, name=name)
        return function

    return register_function


def enqueue_task(
    name: str, *arguments: object, queue: str = LIVE_QUEUE, delay_seconds: float | None = None
) -> None:
    """Enqueue the task `name` after a commit. UUID arguments arrive as strings.

    A broker outage does not fail the caller: the database records unfinished work, and
    scheduled tasks enqueue it again.
    """
    json_arguments = [str(value) if isinstance(value, UUID) else value for value in arguments]
    try:
        celery_app.send_task(name, json_arguments, queue=queue, countdown=delay_seconds)
    except OperationalError:
        logger.warning("Could not enqueue task=%s", name)


def enqueue_unique_task(name: str, record_id: UUID | str, *, queue: str) -> None:
    """Enqueue the task `name`, unless it is already waiting for `record_id`.

    The task must call clear_task_marker before it reads its work from the database.
    """
    marker = get_task_marker(name, record_id)
    # The broker is the same Redis, so an outage is handled as in enqueue_task.
    with suppress(RedisError):
        if get_redis().set(marker, 1, nx=True, ex=MARKER_LIFETIME_SECONDS):
            enqueue_task(name, record_id, queue=queue)


def clear_task_marker(name: str, record_id: UUID | str) -> None:
    get_redis().delete(get_task_marker(name, record_id))


def get_task_marker(name: str, record_id: UUID | str) -> str:
    return f"waiting:{name}:{record_id}"
