"""Batches the database checks of concurrent image requests."""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from fastapi.concurrency import run_in_threadpool

from shutterbeam.core.database import create_session
from shutterbeam.events.models import Event
from shutterbeam.guests.access import find_event
from shutterbeam.photos.models import Photo
from shutterbeam.photos.visibility import select_guest_photos

type LookupResult = tuple[Event | None, dict[UUID, Photo]]


@dataclass(frozen=True)
class Batch:
    photo_ids: set[UUID]
    task: asyncio.Task[LookupResult]


def load_visible_photos(slug: str, photo_ids: set[UUID]) -> LookupResult:
    with create_session() as database:
        event = find_event(database, slug)
        if event is None:
            return None, {}
        photos = database.scalars(select_guest_photos(event.id).where(Photo.id.in_(photo_ids)))
        return event, {photo.id: photo for photo in photos}


class PhotoLookup:
    """Runs one lookup at a time per event, for all the requests that arrived before it started.

    Nothing is cached: a request is answered only from a query that began after it arrived, so
    hiding a photo or disabling a link takes effect at once.
    """

    def __init__(self) -> None:
        self.waiting_batches: dict[str, Batch] = {}
        self.running_batches: dict[str, Batch] = {}

    async def find(self, slug: str, photo_id: UUID) -> tuple[Event | None, Photo | None]:
        """Return the event with this slug, and the photo if that event's guests may see it."""
        if slug not in self.waiting_batches:
            self.waiting_batches[slug] = Batch(set(), asyncio.create_task(self.run_batch(slug)))
        batch = self.waiting_batches[slug]
        batch.photo_ids.add(photo_id)
        event, photos = await asyncio.shield(batch.task)
        return event, photos.get(photo_id)

    async def run_batch(self, slug: str) -> LookupResult:
        if previous_batch := self.running_batches.get(slug):
            await asyncio.wait([previous_batch.task])
        batch = self.running_batches[slug] = self.waiting_batches.pop(slug)
        try:
            return await run_in_threadpool(load_visible_photos, slug, batch.photo_ids)
        finally:
            del self.running_batches[slug]
