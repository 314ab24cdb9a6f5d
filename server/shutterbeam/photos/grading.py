"""Renders a photo's `graded` and `thumbnail` renditions and publishes them."""

import logging
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from shutterbeam.accounts.locking import lock_user
from shutterbeam.accounts.models import User
from shutterbeam.branding.service import StoredWatermark, find_watermark
from shutterbeam.core.database import create_session, get_current_time
from shutterbeam.core.deletions import schedule_deletion
from shutterbeam.core.errors import ApiError
from shutterbeam.core.live import publish_event_change
from shutterbeam.core.outages import OUTAGE_ERRORS
from shutterbeam.core.storage import read_object, write_object
from shutterbeam.core.tasks import FACES_QUEUE, enqueue_task
from shutterbeam.credits.service import charge_photo
from shutterbeam.events.models import Event
from shutterbeam.events.service import lock_event
from shutterbeam.imaging import Grade, render_renditions
from shutterbeam.photos.changes import record_change
from shutterbeam.photos.leases import claim_photo, release_after_outage
from shutterbeam.photos.models import Photo, PhotoStatus
from shutterbeam.photos.reapply import enqueue_regrade

logger = logging.getLogger(__name__)

MAX_ATTEMPTS = 3
RENDER_FAILED = "render_failed"


class RenderResult(BaseModel):
    """What a task rendered under its lease."""

    photo_id: UUID
    event_id: UUID
    owner_id: UUID
    lease_token: UUID
    prefix: str
    render_request_count: int
    is_from_original: bool
    error_code: str | None


def render_next_photo(
    condition: ColumnElement[bool],
    lease_duration: timedelta,
    handle_result: Callable[[RenderResult], None],
) -> bool:
    """Render one photo that meets `condition` and needs it. Return whether there was one."""
    with create_session() as database:
        photo = claim_photo(database, condition, lease_duration)
        if photo is None:
            return False
        watermark = find_watermark(database, database.get_one(Event, photo.event_id))
        database.commit()
    try:
        error_code = (
            RENDER_FAILED if photo.attempts > MAX_ATTEMPTS else write_renditions(photo, watermark)
        )
        handle_result(describe_render(photo, error_code))
    except OUTAGE_ERRORS:
        release_after_outage(photo)
        raise
    return True


def get_render_prefix(claimed: Photo) -> str:
    """Each lease writes under its own prefix, so a published rendition is never overwritten."""
    return f"{claimed.storage_prefix}{claimed.lease_token}/"


def describe_render(claimed: Photo, error_code: str | None) -> RenderResult:
    return RenderResult(
        photo_id=claimed.id,
        event_id=claimed.event_id,
        owner_id=claimed.owner_id,
        lease_token=claimed.lease_token,
        prefix=get_render_prefix(claimed),
        render_request_count=claimed.render_request_count,
        is_from_original=claimed.original_key is not None,
        error_code=error_code,
    )


def write_renditions(claimed: Photo, stored_watermark: StoredWatermark | None) -> str | None:
    """Store the renditions, or return the code of the error that the file causes."""
    # A watermark that was replaced meanwhile raises here, and a later attempt finds the new one.
    watermark = stored_watermark.load() if stored_watermark else None
    try:
        renditions = render_renditions(
            read_object(claimed.source_key),
            Grade.model_validate(claimed.grade),
            watermark,
            claimed.proxy_color_space,
        )
    except ApiError as error:
        logger.warning("Could not render photo_id=%s: %s", claimed.id, error.code)
        return error.code
    prefix = get_render_prefix(claimed)
    write_object(f"{prefix}graded.jpg", renditions.graded, "image/jpeg")
    write_object(f"{prefix}thumbnail.jpg", renditions.thumbnail, "image/jpeg")
    return None


def finish_render(result: RenderResult) -> None:
    """Commit the result, unless the photo was deleted or another task took over its lease."""
    with create_session() as database:
        locked = lock_leased_photo(database, result)
        if locked is None:
            discard_render(database, result)
            return
        user, event, photo = locked
        is_first_render = photo.status == PhotoStatus.PROCESSING
        photo.error = result.error_code
        photo.needs_render = photo.render_request_count != result.render_request_count
        photo.lease_token = None
        photo.lease_expires_at = get_current_time()
        if result.error_code is None:
            publish_renditions(database, photo, result)
            if is_first_render:
                photo.status = PhotoStatus.READY
                photo.ready_at = get_current_time()
                event.photo_count += 1
                charge_photo(database, user, event.id, event.name, photo.id)
        elif is_first_render and not photo.needs_render:
            photo.status = PhotoStatus.FAILED
        if photo.status != PhotoStatus.FAILED:
            photo.attempts = 0
        record_change(event, photo)
        database.commit()

    publish_event_change(event.id, "photos")
    if is_first_render and photo.status == PhotoStatus.READY:
        if event.face_search_enabled:
            enqueue_task("faces.index_photo", photo.id, queue=FACES_QUEUE)
        if photo.needs_render:
            enqueue_regrade(event.id)


def lock_leased_photo(database: Session, result: RenderResult) -> tuple[User, Event, Photo] | None:
    try:
        user = lock_user(database, result.owner_id)
        event = lock_event(database, result.event_id)
    except ApiError:
        return None
    photo = database.get(Photo, result.photo_id, with_for_update={"key_share": True})
    if photo is None or photo.lease_token != result.lease_token:
        return None
    return user, event, photo


def discard_render(database: Session, result: RenderResult) -> None:
    """Delete the result's files, unless an earlier delivery of the same task published them."""
    published_prefix = database.scalar(
        select(Photo.rendition_prefix).where(Photo.id == result.photo_id)
    )
    if published_prefix != result.prefix:
        schedule_deletion(database, result.prefix)
    database.commit()


def publish_renditions(database: Session, photo: Photo, result: RenderResult) -> None:
    if photo.rendition_prefix:
        schedule_deletion(database, photo.rendition_prefix)
    photo.rendition_prefix = result.prefix
    photo.version += 1
    if result.is_from_original and photo.proxy_key:
        schedule_deletion(database, photo.proxy_key)
        photo.proxy_key = None
