"""Decides whether an upload repeats a photo of the event."""

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import Session

from shutterbeam.events.models import Event
from shutterbeam.photos.models import Photo, PhotoStatus, PhotoTombstone
from shutterbeam.photos.uploads import Upload


def get_name_prefix(upload: Upload) -> str:
    return f"{upload.file_name.casefold()}/"


def get_duplicate_key(upload: Upload) -> str:
    """Return the file name with the capture second, or with the hash if there is no time.

    The second is as EXIF states it, or else in UTC, so the event's time zone does not affect it.
    """
    capture_time = upload.image.capture_time or upload.reported_time
    suffix = f"{capture_time:%Y-%m-%dT%H:%M:%S}" if capture_time else upload.sha256
    return get_name_prefix(upload) + suffix


def find_duplicate[Model: (Photo, PhotoTombstone)](
    database: Session, model: type[Model], event: Event, upload: Upload
) -> Model | None:
    name_prefix = get_name_prefix(upload)
    has_same_content = model.sha256 == upload.sha256
    keys = [get_duplicate_key(upload), name_prefix + upload.sha256]

    is_duplicate: ColumnElement[bool] = model.duplicate_key.in_(keys)
    if upload.camera_body:
        # Two bodies can write the same name in the same second.
        is_same_body = or_(model.camera_body.in_([upload.camera_body, ""]), has_same_content)
        is_duplicate = and_(is_duplicate, is_same_body)
    if upload.image.capture_time or not upload.reported_time:
        # The same file can have been stored with a time that only its first sender reported.
        has_same_name = model.duplicate_key.startswith(name_prefix, autoescape=True)
        is_duplicate = or_(is_duplicate, and_(has_same_name, has_same_content))

    return database.scalar(
        select(model)
        .where(model.event_id == event.id, is_duplicate)
        .order_by(has_same_content.desc(), (model.camera_body == upload.camera_body).desc())
        .limit(1)
        .execution_options(populate_existing=True)
    )


def find_proxy(database: Session, event: Event, upload: Upload) -> Photo | None:
    """Return the photo that awaits this original, also if the file was renamed on its way."""
    if upload.is_proxy:
        return None
    return database.scalar(
        select(Photo)
        .where(
            Photo.event_id == event.id,
            Photo.sha256 == upload.sha256,
            Photo.original_key.is_(None),
            Photo.status != PhotoStatus.FAILED,
        )
        .limit(1)
        .execution_options(populate_existing=True)
    )
