"""Changes an account's or an event's branding.

A logo is uploaded first, so that it can be previewed. Saving copies it below the account or the
event under a new id, so each row owns its file. The orphan sweep removes unsaved uploads.
"""

from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from shutterbeam.accounts.locking import lock_user
from shutterbeam.branding.models import Branding, LogoUpload
from shutterbeam.branding.schemas import BrandingFields, EventBrandingResponse, WatermarkFields
from shutterbeam.branding.service import find_branding, find_logo_key, get_logo_key, read_logo
from shutterbeam.core.deletions import schedule_deletion
from shutterbeam.core.errors import ForbiddenError, InvalidRequestError
from shutterbeam.core.live import publish_event_change
from shutterbeam.core.ownership import get_owned_record
from shutterbeam.core.storage import ObjectNotFoundError, write_object
from shutterbeam.events.service import lock_event
from shutterbeam.imaging import Watermark, normalize_logo


class LogoNotFoundError(InvalidRequestError):
    code = "logo_not_found"


class EmptyLogoError(InvalidRequestError):
    code = "empty_logo"


def get_upload_key(user_id: UUID, logo_id: UUID) -> str:
    return f"users/{user_id}/logo_uploads/{logo_id}.png"


def store_logo_upload(database: Session, user_id: UUID, data: bytes) -> UUID:
    logo = normalize_logo(data)
    if logo is None:
        raise EmptyLogoError("Every pixel of the logo is transparent")
    logo_id = uuid4()
    write_object(get_upload_key(user_id, logo_id), logo, "image/png")
    database.add(LogoUpload(id=logo_id, owner_id=user_id))
    database.commit()
    return logo_id


def get_owned_logo_key(database: Session, user_id: UUID, logo_id: UUID) -> str:
    """Return the storage key of one of the user's saved logos or uploads."""
    branding = database.scalar(select(Branding).filter_by(logo_id=logo_id))
    if branding is None:
        get_owned_record(database, LogoUpload, logo_id, user_id, LogoNotFoundError)
        return get_upload_key(user_id, logo_id)
    if branding.owner_id != user_id:
        raise ForbiddenError(f"Logo {logo_id} belongs to another user")
    return get_logo_key(user_id, branding.event_id, logo_id)


def load_watermark(database: Session, user_id: UUID, fields: WatermarkFields) -> Watermark | None:
    if fields.logo_id is None:
        return None
    logo_key = get_owned_logo_key(database, user_id, fields.logo_id)
    # Releases the connection before the storage call.
    database.commit()
    try:
        logo = read_logo(logo_key)
    except ObjectNotFoundError as error:
        raise LogoNotFoundError(f"Logo {fields.logo_id} does not exist") from error
    return Watermark(logo, fields.position, fields.size, fields.opacity)


def describe_branding(
    database: Session, user_id: UUID, event_id: UUID | None
) -> EventBrandingResponse:
    branding = find_branding(database, user_id, event_id)
    fields = BrandingFields.model_validate(branding) if branding else BrandingFields()
    is_inherited = branding is None or branding.event_id is None
    return EventBrandingResponse(**fields.model_dump(), is_inherited=is_inherited)


def save_branding(
    database: Session, user_id: UUID, event_id: UUID | None, fields: BrandingFields
) -> None:
    """Replace the event's branding, or the account's default if `event_id` is None."""
    logo_id = None
    if watermark := load_watermark(database, user_id, fields):
        logo_id = uuid4()
        write_object(get_logo_key(user_id, event_id, logo_id), watermark.logo, "image/png")

    remove_branding(database, user_id, event_id)
    values = fields.model_dump() | {"logo_id": logo_id}
    database.add(Branding(owner_id=user_id, event_id=event_id, **values))
    if fields.logo_id:
        database.execute(delete(LogoUpload).filter_by(id=fields.logo_id))
        schedule_deletion(database, get_upload_key(user_id, fields.logo_id))
    database.commit()
    if event_id:
        publish_event_change(event_id, "event")


def reset_event_branding(database: Session, user_id: UUID, event_id: UUID) -> None:
    remove_branding(database, user_id, event_id)
    database.commit()
    publish_event_change(event_id, "event")


def remove_branding(database: Session, user_id: UUID, event_id: UUID | None) -> None:
    """Delete the row and its logo in the caller's transaction, which then holds the locks."""
    lock_user(database, user_id)
    if event_id:
        lock_event(database, event_id)
    branding = database.scalar(select(Branding).filter_by(owner_id=user_id, event_id=event_id))
    if branding is None:
        return
    if logo_key := find_logo_key(branding):
        schedule_deletion(database, logo_key)
    database.delete(branding)
    database.flush()
