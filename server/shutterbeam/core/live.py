"""Tells every API process that an event changed, so that it can update open guest pages."""

import logging
from typing import Literal
from uuid import UUID

from redis import RedisError

from shutterbeam.core.redis_client import get_redis

logger = logging.getLogger(__name__)

CHANNEL_PREFIX = "events:"

type Topic = Literal["event", "faces", "photos", "slideshow"]


def publish_event_change(event_id: UUID, topic: Topic) -> None:
    """Call after the commit. Subscribers read the change from the database.

    A message that is lost in a Redis outage is harmless: subscribers catch up on reconnecting.
    """
    try:
        get_redis().publish(f"{CHANNEL_PREFIX}{event_id}", topic)
    except RedisError:
        logger.warning("Could not publish topic=%s for event_id=%s", topic, event_id)
