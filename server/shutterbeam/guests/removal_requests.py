"""Guests' requests to have a photo hidden, and the owner's list of them."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, contains_eager

from shutterbeam.accounts.locking import lock_user
from shutterbeam.core.ownership import get_owned_record
from shutterbeam.core.pagination import PageRequest, RecordPage, fetch_page
from shutterbeam.events.models import Event
from shutterbeam.guests.access import require_photo
from shutterbeam.guests.errors import RemovalRequestNotFoundError
from shutterbeam.guests.models import RemovalRequest
from shutterbeam.notifications.models import NotificationKind
from shutterbeam.notifications.service import record_notification
from shutterbeam.photos.models import Photo
from shutterbeam.photos.service import lock_photos


def request_removal(database: Session, photo: Photo, visitor_id: UUID, reason: str) -> None:
    """Record the request and notify the owner. A visitor's repeat for one photo does neither."""
    # The locks keep a concurrent deletion from breaking the new rows' foreign keys.
    lock_user(database, photo.owner_id)
    event, locked_photos = lock_photos(database, photo.event_id, [photo.id])
    require_photo(next(iter(locked_photos), None), photo.id)
    request_id = database.scalar(
        insert(RemovalRequest)
        .values(event_id=event.id, photo_id=photo.id, visitor_id=visitor_id, reason=reason)
        .on_conflict_do_nothing()
        .returning(RemovalRequest.id)
    )
    if request_id:
        record_notification(database, event.owner_id, NotificationKind.REMOVAL_REQUESTED, event.id)
    database.commit()


def list_open_requests(
    database: Session, event: Event, page: PageRequest
) -> RecordPage[RemovalRequest]:
    """Return the requests, newest first, whose photo has not been hidden."""
    query = (
        select(RemovalRequest)
        .join(RemovalRequest.photo)
        .options(contains_eager(RemovalRequest.photo))
        .where(RemovalRequest.event_id == event.id, ~Photo.is_hidden)
    )
    return fetch_page(database, query, [RemovalRequest.created_at, RemovalRequest.id], page)


def dismiss_request(database: Session, event: Event, request_id: UUID) -> None:
    request = get_owned_record(
        database, RemovalRequest, request_id, event.owner_id, RemovalRequestNotFoundError
    )
    if request.event_id != event.id:
        raise RemovalRequestNotFoundError(f"Removal request {request_id} is not in this event")
    database.delete(request)
    database.commit()
