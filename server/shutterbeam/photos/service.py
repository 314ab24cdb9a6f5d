"""The owner's listing, editing and deletion of photos."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shutterbeam.accounts.locking import lock_user
from shutterbeam.capture_sessions.service import get_owned_session
from shutterbeam.core.deletions import schedule_deletion
from shutterbeam.core.errors import ForbiddenError
from shutterbeam.core.live import publish_event_change
from shutterbeam.core.ownership import get_owned_record
from shutterbeam.core.pagination import PageRequest, RecordPage, fetch_page
from shutterbeam.core.tasks import DELIVERY_QUEUE, enqueue_task
from shutterbeam.events.models import Event
from shutterbeam.events.service import lock_event
from shutterbeam.photos.changes import record_change
from shutterbeam.photos.errors import PhotoNotFoundError
from shutterbeam.photos.ingest import check_credits
from shutterbeam.photos.leases import get_enqueue_deadline
from shutterbeam.photos.models import Photo, PhotoStatus, PhotoTombstone
from shutterbeam.photos.schemas import PhotoFilter, PhotoUpdate
from shutterbeam.photos.visibility import IS_AWAITING_REVIEW


def get_owned_photo(database: Session, photo_id: UUID, user_id: UUID) -> Photo:
    return get_owned_record(database, Photo, photo_id, user_id, PhotoNotFoundError)


def list_photos(
    database: Session, event: Event, photo_filter: PhotoFilter, page: PageRequest
) -> RecordPage[Photo]:
    query = select(Photo).where(Photo.event_id == event.id)
    if photo_filter.source:
        query = query.where(Photo.source == photo_filter.source)
    if photo_filter.session_id:
        session = get_owned_session(database, photo_filter.session_id, event.owner_id)
        query = query.where(Photo.session_id == session.id)
    if photo_filter.status:
        query = query.where(Photo.status == photo_filter.status)
    if photo_filter.awaiting_review:
        query = query.where(IS_AWAITING_REVIEW)
    return fetch_page(database, query, [Photo.taken_at, Photo.id], page)


def lock_photos(
    database: Session, event_id: UUID, photo_ids: Sequence[UUID]
) -> tuple[Event, Sequence[Photo]]:
    """Lock the event and those of `photo_ids` that are in it. Deleted ones are left out."""
    event = lock_event(database, event_id)
    is_selected = Photo.id.in_(photo_ids)
    foreign_id = database.scalar(
        select(Photo.id).where(is_selected, Photo.owner_id != event.owner_id).limit(1)
    )
    if foreign_id:
        raise ForbiddenError(f"Photo {foreign_id} belongs to another user")
    photos = database.scalars(
        select(Photo)
        .where(is_selected, Photo.event_id == event.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()
    return event, photos


def update_photos(
    database: Session, event_id: UUID, photo_ids: Sequence[UUID], changes: PhotoUpdate
) -> None:
    event, photos = lock_photos(database, event_id, photo_ids)
    for photo in photos:
        for name, value in changes.model_dump(exclude_none=True).items():
            setattr(photo, name, value)
        record_change(event, photo)
    database.commit()
    publish_event_change(event.id, "photos")
    if event.line_enabled:
        enqueue_task("line.deliver_matches", event.id, queue=DELIVERY_QUEUE)


def retry_photo(database: Session, photo: Photo) -> None:
    """Grade a failed photo again from its stored file. A photo in another status is unchanged."""
    lock_user(database, photo.owner_id)
    event, photos = lock_photos(database, photo.event_id, [photo.id])
    if not photos or photo.status != PhotoStatus.FAILED:
        return
    check_credits(database, photo.owner_id)
    photo.status = PhotoStatus.PROCESSING
    photo.error = None
    photo.attempts = 0
    photo.needs_render = True
    photo.lease_expires_at = get_enqueue_deadline()
    record_change(event, photo)
    database.commit()
    enqueue_task("photos.grade_photo", photo.id)


def delete_photos(database: Session, event_id: UUID, photo_ids: Sequence[UUID]) -> None:
    """Delete the photos and their files. Their credits stay spent."""
    event, photos = lock_photos(database, event_id, photo_ids)
    for photo in photos:
        tombstone = PhotoTombstone(
            id=photo.id,
            event_id=event.id,
            duplicate_key=photo.duplicate_key,
            camera_body=photo.camera_body,
            sha256=photo.sha256,
        )
        record_change(event, tombstone)
        database.add(tombstone)
        database.delete(photo)
        schedule_deletion(database, photo.storage_prefix)
        if photo.status == PhotoStatus.READY:
            event.photo_count -= 1
        if event.cover_photo_id == photo.id:
            event.cover_photo_id = None
    database.commit()
    publish_event_change(event.id, "photos")
