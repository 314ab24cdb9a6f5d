"""One process's guest sockets, and its single subscription to Redis."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis

from shutterbeam.core.live import CHANNEL_PREFIX
from shutterbeam.core.settings import get_settings
from shutterbeam.guests.live.channel import EventChannel
from shutterbeam.guests.live.listener import Listener
from shutterbeam.guests.settings import get_guest_settings

logger = logging.getLogger(__name__)

RECONNECT_SECONDS = 1
HEALTH_CHECK_SECONDS = 15


class LiveHub:
    def __init__(self) -> None:
        # The keys are the names of the Redis channels.
        self.channels: dict[str, EventChannel] = {}
        self.socket_count = 0

    def has_capacity(self, event_id: UUID) -> bool:
        settings = get_guest_settings()
        channel = self.channels.get(f"{CHANNEL_PREFIX}{event_id}")
        event_socket_count = len(channel.listeners) if channel else 0
        return (
            self.socket_count < settings.guest_max_sockets
            and event_socket_count < settings.guest_max_sockets_per_event
        )

    @contextmanager
    def register(self, event_id: UUID, listener: Listener) -> Iterator[None]:
        """Send the listener what it has missed, then every change until the block exits."""
        name = f"{CHANNEL_PREFIX}{event_id}"
        if name not in self.channels:
            self.channels[name] = EventChannel(event_id)
        channel = self.channels[name]
        channel.listeners.add(listener)
        channel.notify()
        self.socket_count += 1
        try:
            yield
        finally:
            self.socket_count -= 1
            channel.listeners.remove(listener)
            if not channel.listeners:
                self.channels.pop(name).task.cancel()

    async def follow_redis(self) -> None:
        """Run until cancelled, subscribing again after each loss of the connection."""
        while True:
            try:
                await self.receive_notifications()
            except RedisError as error:
                logger.warning("Lost the Redis subscription: %s", error)
                await asyncio.sleep(RECONNECT_SECONDS)

    async def receive_notifications(self) -> None:
        redis = Redis.from_url(
            get_settings().redis_url,
            decode_responses=True,
            health_check_interval=HEALTH_CHECK_SECONDS,
            socket_keepalive=True,
        )
        async with redis, redis.pubsub() as subscription:
            await subscription.psubscribe(f"{CHANNEL_PREFIX}*")
            while True:
                if message := await subscription.get_message(timeout=HEALTH_CHECK_SECONDS):
                    self.dispatch_message(message)

    def dispatch_message(self, message: dict[str, str]) -> None:
        if message["type"] == "psubscribe":
            # Anything may have been published while there was no subscription.
            for channel in self.channels.values():
                channel.notify("faces", "slideshow")
        elif message["channel"] in self.channels:
            self.channels[message["channel"]].notify(message["data"])
