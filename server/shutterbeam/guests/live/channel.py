"""Brings the sockets of one event up to date after each change."""

import asyncio
import logging
from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from fastapi.concurrency import run_in_threadpool

from shutterbeam.core.errors import ApiError
from shutterbeam.core.schemas import Schema
from shutterbeam.events.models import Event
from shutterbeam.guests.access import Access, authorize
from shutterbeam.guests.live.listener import ACCESS_ENDED_CODE, Listener
from shutterbeam.guests.live.queries import (
    GuestChanges,
    load_changes,
    load_match_fingerprints,
    load_summary,
)
from shutterbeam.guests.photo_lists import describe_photos
from shutterbeam.guests.schemas import NoticeMessage, PhotosMessage
from shutterbeam.guests.summary import describe_summary

logger = logging.getLogger(__name__)

# Without a notification the channel still checks this often, which covers a Redis outage.
POLL_SECONDS = 10


@dataclass(frozen=True)
class Audience:
    """Listeners that get identical messages, each of which is serialized once."""

    access: Access
    revision: int
    listeners: list[Listener]


def serialize_message(message: Schema) -> str:
    return message.model_dump_json(by_alias=True)


def send_message(listeners: list[Listener], message: Schema) -> None:
    text = serialize_message(message)
    for listener in listeners:
        listener.send(text)


def authorize_listeners(event: Event | None, listeners: list[Listener]) -> list[Audience]:
    """Close the listeners that have lost access, and group the others."""
    accesses: dict[str | None, Access] = {}
    groups: defaultdict[tuple[str | None, int], list[Listener]] = defaultdict(list)
    for listener in listeners:
        try:
            access = authorize(event, listener.credentials)
        except ApiError:
            listener.close(ACCESS_ENDED_CODE)
        else:
            accesses[access.slideshow_token] = access
            groups[access.slideshow_token, listener.revision].append(listener)
    return [
        Audience(accesses[token], revision, members)
        for (token, revision), members in groups.items()
    ]


def send_changes(audience: Audience, changes: GuestChanges) -> None:
    for listener in audience.listeners:
        listener.revision = changes.revision
    if changes.is_empty or not audience.access.can_see_all_photos:
        return
    if not changes.is_complete:
        send_message(audience.listeners, NoticeMessage(type="reset"))
        return
    message = PhotosMessage(
        revision=changes.revision,
        items=describe_photos(audience.access, changes.photos),
        removed_ids=changes.removed_ids,
    )
    send_message(audience.listeners, message)


async def send_summaries(event: Event, audiences: list[Audience]) -> None:
    summary = await run_in_threadpool(load_summary, event)
    for audience in audiences:
        message = serialize_message(describe_summary(audience.access, summary))
        for listener in audience.listeners:
            if listener.summary_message != message:
                listener.summary_message = message
                listener.send(message)


async def send_match_notices(event: Event, listeners: list[Listener]) -> None:
    """Notify only the guests whose own matches changed, so that the others fetch nothing."""
    guests = [listener for listener in listeners if listener.credentials.guest_face_id]
    if not guests:
        return
    guest_face_ids = {guest.credentials.guest_face_id for guest in guests}
    fingerprints = await run_in_threadpool(load_match_fingerprints, event, guest_face_ids)
    message = serialize_message(NoticeMessage(type="matches"))
    for guest in guests:
        fingerprint = fingerprints.get(guest.credentials.guest_face_id, ())
        if guest.match_fingerprint != fingerprint:
            guest.match_fingerprint = fingerprint
            guest.send(message)


class EventChannel:
    """Notifications that arrive during an update are merged into the next one."""

    def __init__(self, event_id: UUID) -> None:
        self.event_id = event_id
        self.listeners: set[Listener] = set()
        self.pending_topics: set[str] = set()
        self.has_work = asyncio.Event()
        self.task = asyncio.create_task(self.run())

    def notify(self, *topics: str) -> None:
        self.pending_topics.update(topics)
        self.has_work.set()

    async def run(self) -> None:
        while True:
            try:
                await asyncio.wait_for(self.has_work.wait(), POLL_SECONDS)
            except TimeoutError:
                # Every update checks the photos and the event, but matches only on this topic.
                self.pending_topics.add("faces")
            topics, self.pending_topics = self.pending_topics, set()
            self.has_work.clear()
            try:
                await self.update_listeners(topics)
            except Exception:
                # The sockets stay open, and the next update sends what they missed.
                logger.exception("Could not update the sockets of event_id=%s", self.event_id)
                self.pending_topics |= topics

    async def update_listeners(self, topics: set[str]) -> None:
        candidates = list(self.listeners)
        revisions = {listener.revision for listener in candidates}
        event, changes = await run_in_threadpool(load_changes, self.event_id, revisions)
        audiences = authorize_listeners(event, candidates)
        if event is None or not audiences:
            return

        # Photos go first, because the later queries read far more rows.
        for audience in audiences:
            if audience.revision in changes:
                send_changes(audience, changes[audience.revision])
        listeners = [listener for audience in audiences for listener in audience.listeners]
        if "slideshow" in topics:
            send_message(listeners, NoticeMessage(type="slideshow"))
        await send_summaries(event, audiences)

        have_photos_changed = not all(change.is_empty for change in changes.values())
        if "faces" not in topics and not have_photos_changed:
            listeners = [listener for listener in listeners if listener.match_fingerprint is None]
        await send_match_notices(event, listeners)
