"""Which photos may go to which LINE account."""

from uuid import UUID

from sqlalchemy import Select, false, select, true
from sqlalchemy.orm import Session

from shutterbeam.core.database import acquire_named_lock
from shutterbeam.events.errors import EventNotFoundError
from shutterbeam.events.models import Event
from shutterbeam.faces.models import FaceMatch, GuestFace
from shutterbeam.faces.results import select_deliverable_matches
from shutterbeam.line.availability import is_delivery_on
from shutterbeam.line.models import LineAccount, LineSend
from shutterbeam.photos.models import Photo


def lock_recipient(database: Session, event_id: UUID, line_user_id: str) -> Event:
    """Serialize the changes to one recipient's sends, and reload the event.

    The event is locked only against deletion, so that deliveries never delay an upload.
    """
    acquire_named_lock(database, f"line:{event_id}:{line_user_id}")
    event = database.get(
        Event, event_id, with_for_update={"read": True, "key_share": True}, populate_existing=True
    )
    if event is None:
        raise EventNotFoundError(f"Event {event_id} does not exist")
    return event


def select_sendable_photos(event: Event) -> Select[Photo]:
    """Select the deliverable matches of reachable guests, joined with their LineAccount."""
    return (
        select_deliverable_matches(event)
        .join(GuestFace, GuestFace.id == FaceMatch.guest_face_id)
        .join(LineAccount, LineAccount.line_user_id == GuestFace.line_user_id)
        # LINE answers 200 for a push to someone who is not a friend, and drops it.
        .where(LineAccount.is_friend, true() if is_delivery_on(event) else false())
    )


def list_sendable_photo_ids(database: Session, event: Event, send: LineSend) -> list[UUID]:
    """Return those of the send's photos that may still go to its recipient, in order."""
    sendable_ids = set(
        database.scalars(
            select_sendable_photos(event)
            .where(LineAccount.line_user_id == send.line_user_id, Photo.id.in_(send.photo_ids))
            .with_only_columns(Photo.id)
        )
    )
    return [photo_id for photo_id in send.photo_ids if photo_id in sendable_ids]


def select_linked_guests(event_id: UUID) -> Select[GuestFace, LineAccount]:
    return (
        select(GuestFace, LineAccount)
        .join(LineAccount, LineAccount.line_user_id == GuestFace.line_user_id)
        .where(GuestFace.event_id == event_id)
    )
