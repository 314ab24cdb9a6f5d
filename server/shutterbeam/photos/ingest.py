"""Accepts a photo, from HTTP or FTP, into an event."""

from contextlib import suppress
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from shutterbeam.accounts.locking import lock_user
from shutterbeam.accounts.models import User
from shutterbeam.capture_sessions.models import CaptureSession
from shutterbeam.core.database import create_session
from shutterbeam.core.deletions import schedule_deletion
from shutterbeam.core.errors import ApiError, ServiceUnavailableError
from shutterbeam.core.live import publish_event_change
from shutterbeam.core.ownership import get_owned_record
from shutterbeam.core.storage import delete_objects, write_object
from shutterbeam.core.tasks import BULK_QUEUE, enqueue_task
from shutterbeam.events.models import Event, EventStatus
from shutterbeam.events.service import lock_event
from shutterbeam.photos.changes import record_change
from shutterbeam.photos.duplicates import find_duplicate, find_proxy, get_duplicate_key
from shutterbeam.photos.errors import (
    DuplicatePhotoError,
    InsufficientCreditsError,
    UnknownSessionError,
)
from shutterbeam.photos.leases import get_enqueue_deadline
from shutterbeam.photos.models import (
    Photo,
    PhotoSource,
    PhotoStatus,
    PhotoTombstone,
    get_photo_prefix,
)
from shutterbeam.photos.reapply import enqueue_regrade
from shutterbeam.photos.schemas import CameraMetadata
from shutterbeam.photos.uploads import Upload
from shutterbeam.presets.service import get_grade

MAX_STORE_ATTEMPTS = 3


class TargetChangedError(ServiceUnavailableError):
    """A concurrent upload or deletion changed which photo the stored file belongs to."""


def ingest_photo(event: Event, upload: Upload) -> Photo:
    """Store the upload and start its grading. A refusal raises an ApiError and leaves nothing."""
    for _ in range(MAX_STORE_ATTEMPTS - 1):
        with suppress(TargetChangedError):
            return store_photo(event, upload)
    return store_photo(event, upload)


def store_photo(event: Event, upload: Upload) -> Photo:
    # This check without locks spares the storage write for an upload that would be refused.
    with create_session() as database:
        target = find_target(database, event, upload)
    photo_id = target.id if target else uuid4()
    variant = "proxy" if upload.is_proxy else "original"
    # The name is unique, so that concurrent uploads of one photo never overwrite each other.
    extension = upload.image.extension
    key = f"{get_photo_prefix(event.id, photo_id)}{variant}-{uuid4().hex}.{extension}"

    upload.file.seek(0)
    write_object(key, upload.file, upload.image.media_type)
    try:
        photo = commit_photo(event, upload, photo_id, key, is_new=target is None)
    except ApiError:
        delete_objects([key])
        raise

    if photo.status == PhotoStatus.PROCESSING:
        enqueue_task("photos.grade_photo", photo.id)
    else:
        enqueue_regrade(event.id)
        enqueue_task("faces.index_photo", photo.id, queue=BULK_QUEUE)
        publish_event_change(event.id, "photos")
    return photo


def commit_photo(event: Event, upload: Upload, photo_id: UUID, key: str, *, is_new: bool) -> Photo:
    with create_session() as database:
        lock_user(database, event.owner_id)
        event = lock_event(database, event.id)
        photo = find_target(database, event, upload)
        if (photo.id if photo else None) != (None if is_new else photo_id):
            raise TargetChangedError(f"{upload.file_name} is being changed by another request")

        if photo and is_awaited_original(photo, upload):
            photo.is_hidden = photo.is_hidden or upload.is_hidden
        else:
            photo = photo or Photo(id=photo_id, event_id=event.id, owner_id=event.owner_id)
            start_processing(database, event, photo, upload)
        attach_file(event, photo, upload, key)
        record_change(event, photo)
        database.add(photo)
        database.commit()
        return photo


def is_awaited_original(photo: Photo, upload: Upload) -> bool:
    return (
        photo.status != PhotoStatus.FAILED
        and photo.original_key is None
        and not upload.is_proxy
        and photo.sha256 == upload.sha256
    )


def find_target(database: Session, event: Event, upload: Upload) -> Photo | None:
    """Return the photo that the upload completes or retries, or None if it is a new photo.

    Raises if the upload must be refused. Duplicates are checked before credits.
    """
    photo = find_duplicate(database, Photo, event, upload) or find_proxy(database, event, upload)
    if photo and is_awaited_original(photo, upload):
        return photo
    if photo and photo.status != PhotoStatus.FAILED:
        raise DuplicatePhotoError(photo.id, is_deleted=False)
    if photo is None and upload.source != PhotoSource.IMPORT:
        tombstone = find_duplicate(database, PhotoTombstone, event, upload)
        if tombstone:
            raise DuplicatePhotoError(tombstone.id, is_deleted=True)
    if upload.session_id:
        check_session(database, event, upload.session_id)
    check_credits(database, event.owner_id)
    return photo


def check_session(database: Session, event: Event, session_id: UUID) -> None:
    session = get_owned_record(
        database, CaptureSession, session_id, event.owner_id, UnknownSessionError
    )
    if session.event_id != event.id:
        raise UnknownSessionError(f"sessionId {session_id} belongs to another event")


def check_credits(database: Session, user_id: UUID) -> None:
    """Raise unless the balance exceeds the number of photos that are still processing."""
    processing_count = (
        select(func.count())
        .where(Photo.owner_id == user_id, Photo.status == PhotoStatus.PROCESSING)
        .scalar_subquery()
    )
    query = select(User.credit_balance - processing_count).where(User.id == user_id)
    if (database.scalar(query) or 0) <= 0:
        raise InsufficientCreditsError("The credit balance does not cover another photo")


def start_processing(database: Session, event: Event, photo: Photo, upload: Upload) -> None:
    """Initialize a new photo, or reset a failed one and discard its files."""
    grade = get_grade(database, event.default_preset_id)
    for previous_key in filter(None, [photo.original_key, photo.proxy_key]):
        schedule_deletion(database, previous_key)
    photo.original_key = photo.proxy_key = None
    photo.duplicate_key = get_duplicate_key(upload)
    photo.camera_body = upload.camera_body
    photo.sha256 = upload.sha256
    photo.session_id = upload.session_id
    photo.source = upload.source
    photo.file_name = upload.file_name
    photo.taken_at = upload.get_taken_at(event.zone_info)
    photo.status = PhotoStatus.PROCESSING
    photo.error = None
    photo.is_hidden = bool(photo.is_hidden) or upload.is_hidden
    photo.is_approved = not event.review_enabled
    photo.preset_id = event.default_preset_id
    photo.grade = grade.model_dump(mode="json")
    photo.attempts = photo.render_request_count = 0
    photo.lease_token = None
    photo.lease_expires_at = get_enqueue_deadline()
    if event.status == EventStatus.DRAFT:
        event.status = EventStatus.ACTIVE


def attach_file(event: Event, photo: Photo, upload: Upload, key: str) -> None:
    if upload.is_proxy:
        photo.proxy_key = key
    else:
        photo.original_key = key
    if upload.image.capture_time:
        photo.taken_at = upload.get_taken_at(event.zone_info)
    photo.proxy_color_space = upload.proxy_color_space
    photo.width = upload.image.width
    photo.height = upload.image.height
    photo.byte_count = upload.byte_count
    photo.media_type = upload.image.media_type
    photo.camera_metadata = CameraMetadata.model_validate(upload.image).model_dump()
    photo.needs_render = True
    photo.render_request_count += 1
