"""Reads a photo's files, and has a worker render those that exist only on demand."""

import time
from collections.abc import Iterable, Iterator
from contextlib import suppress
from enum import StrEnum
from pathlib import PurePosixPath
from uuid import UUID
from zoneinfo import ZoneInfo

from shutterbeam.branding.service import find_watermark
from shutterbeam.core.archives import ArchiveEntry
from shutterbeam.core.database import create_session
from shutterbeam.core.errors import NotFoundError, ServiceUnavailableError
from shutterbeam.core.redis_client import get_redis
from shutterbeam.core.storage import (
    ObjectNotFoundError,
    has_object,
    read_object,
    stream_object,
    write_object,
)
from shutterbeam.core.tasks import BULK_QUEUE, enqueue_task
from shutterbeam.events.models import Event
from shutterbeam.imaging import Grade, render_full_size, render_original_preview, render_renditions
from shutterbeam.photos.errors import PhotoNotFoundError, RenditionNotFoundError
from shutterbeam.photos.models import Photo

RENDER_TIMEOUT_SECONDS = 120
# Each poll reads storage and the database, so a download that keeps waiting polls less often.
FIRST_POLL_SECONDS = 0.1
MAX_POLL_SECONDS = 2
POLL_BACKOFF_FACTOR = 1.3
# Concurrent downloads of one file enqueue its render once in this period.
RENDER_REQUEST_SECONDS = 30


class Rendition(StrEnum):
    ORIGINAL = "original"
    THUMBNAIL = "thumbnail"
    GRADED = "graded"
    # The following are rendered on first download, and kept.
    ORIGINAL_PREVIEW = "original_preview"
    GRADED_FULL = "graded_full"
    GRADED_UNMARKED = "graded_unmarked"


def read_rendition(photo: Photo, rendition: str) -> bytes:
    """Return `graded` or `thumbnail`. These are small, and one read is faster than a stream."""
    if photo.rendition_prefix is None:
        raise RenditionNotFoundError(f"Photo {photo.id} has status={photo.status}")
    return read_object(photo.get_rendition_key(rendition))


def stream_rendition(photo: Photo, rendition: Rendition) -> Iterator[bytes]:
    """Return the file's chunks. This can wait for a worker, so hold no database connection."""
    if rendition == Rendition.ORIGINAL:
        if photo.original_key is None:
            raise RenditionNotFoundError(f"The original of photo {photo.id} has not arrived")
        return stream_object(photo.original_key)
    if photo.rendition_prefix is None:
        raise RenditionNotFoundError(f"Photo {photo.id} has status={photo.status}")
    if rendition == Rendition.GRADED_FULL and photo.original_key is None:
        rendition = Rendition.GRADED

    deadline = time.monotonic() + RENDER_TIMEOUT_SECONDS
    poll_seconds = FIRST_POLL_SECONDS
    while time.monotonic() < deadline:
        with suppress(ObjectNotFoundError):
            return stream_object(photo.get_rendition_key(rendition))
        request_render(photo, rendition)
        time.sleep(poll_seconds)
        poll_seconds = min(poll_seconds * POLL_BACKOFF_FACTOR, MAX_POLL_SECONDS)
        # A regrade moves the renditions to a new prefix.
        photo = reload_photo(photo.id)
    raise ServiceUnavailableError(f"{rendition} was not rendered in {RENDER_TIMEOUT_SECONDS} s")


def reload_photo(photo_id: UUID) -> Photo:
    with create_session() as database:
        photo = database.get(Photo, photo_id)
    if photo is None:
        raise PhotoNotFoundError(f"Photo {photo_id} does not exist")
    return photo


def request_render(photo: Photo, rendition: Rendition) -> None:
    if rendition in (Rendition.GRADED, Rendition.THUMBNAIL):
        return
    marker = f"render:{photo.get_rendition_key(rendition)}"
    if get_redis().set(marker, 1, nx=True, ex=RENDER_REQUEST_SECONDS):
        enqueue_task("photos.render_on_demand", photo.id, rendition, queue=BULK_QUEUE)


def write_on_demand_rendition(photo_id: UUID, rendition: Rendition) -> None:
    with create_session() as database:
        photo = database.get(Photo, photo_id)
        if photo is None:
            return
        stored_watermark = find_watermark(database, database.get_one(Event, photo.event_id))
    # A download that waits behind a long queue requests its render more than once.
    if has_object(photo.get_rendition_key(rendition)):
        return
    source = read_object(photo.source_key)
    grade = Grade.model_validate(photo.grade)
    watermark = None
    if stored_watermark and rendition == Rendition.GRADED_FULL:
        watermark = stored_watermark.load()

    if rendition == Rendition.ORIGINAL_PREVIEW:
        image = render_original_preview(source, photo.proxy_color_space)
    elif photo.original_key is None:
        image = render_renditions(source, grade, watermark, photo.proxy_color_space).graded
    else:
        image = render_full_size(source, grade, watermark)
    write_object(photo.get_rendition_key(rendition), image, "image/jpeg")


def get_download_name(photo: Photo, rendition: Rendition) -> str:
    if rendition == Rendition.ORIGINAL:
        return photo.file_name
    return f"{PurePosixPath(photo.file_name).stem}.jpg"


def iterate_archive_entries(
    photos: Iterable[Photo], zone: ZoneInfo, rendition: Rendition
) -> Iterator[ArchiveEntry]:
    for photo in photos:
        try:
            chunks = stream_rendition(photo, rendition)
        except NotFoundError:
            # The photo was deleted during the download.
            continue
        yield ArchiveEntry(
            get_download_name(photo, rendition), photo.taken_at.astimezone(zone), chunks
        )
