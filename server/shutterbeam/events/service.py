from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from shutterbeam.accounts.locking import lock_user
from shutterbeam.core.deletions import schedule_deletion
from shutterbeam.core.live import publish_event_change
from shutterbeam.core.ownership import get_owned_record
from shutterbeam.core.pagination import PageRequest, RecordPage, fetch_page
from shutterbeam.core.tasks import enqueue_task
from shutterbeam.events.errors import (
    EventNotFoundError,
    FaceSearchRequiredError,
    PinRequiredError,
    UnknownCoverPhotoError,
    UnknownPresetError,
)
from shutterbeam.events.models import AccessMode, Event, EventStatus, generate_link_secret
from shutterbeam.events.schemas import EventCreate, EventUpdate
from shutterbeam.faces.models import FACE_DATA_MODELS
from shutterbeam.photos.models import Photo
from shutterbeam.presets.models import Preset


def get_owned_event(database: Session, event_id: UUID, user_id: UUID) -> Event:
    return get_owned_record(database, Event, event_id, user_id, EventNotFoundError)


def lock_event(database: Session, event_id: UUID) -> Event:
    """Lock and reload the event. Transactions lock in the order user, event, photo."""
    event = database.get(
        Event, event_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if event is None:
        raise EventNotFoundError(f"Event {event_id} does not exist")
    return event


def list_events(
    database: Session, user_id: UUID, search: str, page: PageRequest
) -> RecordPage[Event]:
    query = select(Event).where(
        Event.owner_id == user_id,
        *(Event.name.icontains(word, autoescape=True) for word in search.split()),
    )
    return fetch_page(database, query, [Event.date, Event.created_at, Event.id], page)


def create_event(database: Session, user_id: UUID, fields: EventCreate) -> Event:
    if fields.default_preset_id:
        get_owned_record(database, Preset, fields.default_preset_id, user_id, UnknownPresetError)
    event = Event(owner_id=user_id, **fields.model_dump())
    database.add(event)
    database.commit()
    return event


def update_event(database: Session, event_id: UUID, changes: EventUpdate) -> Event:
    event = lock_event(database, event_id)
    check_references(database, event, changes)
    previous_face_settings = (event.face_search_enabled, event.date, event.time_zone)
    for name, value in changes.model_dump(exclude_unset=True, exclude={"is_archived"}).items():
        setattr(event, name, value)
    if changes.is_archived:
        event.status = EventStatus.ARCHIVED
    elif changes.is_archived is False:
        event.status = EventStatus.ACTIVE if event.revision > 0 else EventStatus.DRAFT
    check_access_settings(event)
    if not event.face_search_enabled:
        for model in FACE_DATA_MODELS:
            database.execute(delete(model).where(model.event_id == event.id))
    database.commit()

    publish_event_change(event.id, "event")
    if (event.face_search_enabled, event.date, event.time_zone) != previous_face_settings:
        enqueue_task("faces.synchronize_event", event.id)
    return event


def check_references(database: Session, event: Event, changes: EventUpdate) -> None:
    if changes.default_preset_id:
        get_owned_record(
            database, Preset, changes.default_preset_id, event.owner_id, UnknownPresetError
        )
    if changes.cover_photo_id:
        photo = get_owned_record(
            database, Photo, changes.cover_photo_id, event.owner_id, UnknownCoverPhotoError
        )
        if photo.event_id != event.id:
            raise UnknownCoverPhotoError(f"coverPhotoId {photo.id} is not a photo of this event")


def check_access_settings(event: Event) -> None:
    if event.access_mode == AccessMode.PIN and event.pin is None:
        raise PinRequiredError("accessMode=pin requires a pin")
    if event.access_mode == AccessMode.OWN_PHOTOS and not event.face_search_enabled:
        raise FaceSearchRequiredError("accessMode=own_photos requires faceSearchEnabled=true")


def reset_share_link(database: Session, event_id: UUID) -> Event:
    event = lock_event(database, event_id)
    event.share_slug = generate_link_secret()
    event.slideshow_token = generate_link_secret()
    database.commit()
    publish_event_change(event.id, "event")
    return event


def reset_slideshow_token(database: Session, event_id: UUID) -> Event:
    event = lock_event(database, event_id)
    event.slideshow_token = generate_link_secret()
    database.commit()
    publish_event_change(event.id, "event")
    return event


def delete_event(database: Session, event: Event) -> None:
    """Delete the event; its photos, sessions, faces and FTP credentials cascade."""
    lock_user(database, event.owner_id)
    database.execute(delete(Event).where(Event.id == event.id))
    schedule_deletion(database, event.storage_prefix)
    database.commit()
    publish_event_change(event.id, "event")
