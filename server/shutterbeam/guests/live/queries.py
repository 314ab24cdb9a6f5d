"""What an event's sockets need from the database. No query runs once per socket."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Session

from shutterbeam.core.database import create_session
from shutterbeam.events.models import Event
from shutterbeam.faces.models import FaceMatch
from shutterbeam.faces.results import IS_MATCH, IS_UNDECIDED, select_stored_matches
from shutterbeam.guests.live.listener import MatchFingerprint
from shutterbeam.guests.summary import EventSummary, summarize_event
from shutterbeam.photos.changes import fetch_changes
from shutterbeam.photos.models import Photo, PhotoStatus
from shutterbeam.photos.visibility import select_guest_photos

# A page that is further behind than this loads again.
MAX_CHANGE_COUNT = 1000


@dataclass(frozen=True)
class GuestChanges:
    revision: int
    photos: list[Photo]
    removed_ids: list[UUID]
    is_complete: bool = True

    @property
    def is_empty(self) -> bool:
        return self.is_complete and not self.photos and not self.removed_ids


def fetch_guest_changes(database: Session, event: Event, revision: int) -> GuestChanges:
    changes = fetch_changes(database, event.id, revision, MAX_CHANGE_COUNT)
    if changes.has_more:
        return GuestChanges(event.revision, [], [], is_complete=False)
    # A photo that is not ready has never been shown, so there is nothing to remove.
    ready_ids = {photo.id for photo in changes.photos if photo.status == PhotoStatus.READY}
    visible_photos = select_guest_photos(event.id).where(Photo.id.in_(ready_ids))
    photos = list(database.scalars(visible_photos.order_by(Photo.revision))) if ready_ids else []
    withdrawn_ids = ready_ids - {photo.id for photo in photos}
    return GuestChanges(changes.revision, photos, [*withdrawn_ids, *changes.deleted_ids])


def load_changes(
    event_id: UUID, revisions: set[int]
) -> tuple[Event | None, dict[int, GuestChanges]]:
    """Return the event, and the changes after each of `revisions` that is not its latest.

    All sockets have the same revision, except those that have just connected.
    """
    with create_session() as database:
        event = database.get(Event, event_id)
        if event is None:
            return None, {}
        return event, {
            revision: fetch_guest_changes(database, event, revision)
            for revision in revisions
            if revision < event.revision
        }


def load_summary(event: Event) -> EventSummary:
    with create_session() as database:
        return summarize_event(database, event)


def load_match_fingerprints(
    event: Event, guest_face_ids: set[UUID | None]
) -> dict[UUID | None, MatchFingerprint]:
    """Return, for each guest with matches, figures that change whenever "My photos" does."""
    query = (
        select_stored_matches(event)
        .where(FaceMatch.guest_face_id.in_(guest_face_ids))
        .with_only_columns(
            FaceMatch.guest_face_id,
            func.count().filter(IS_MATCH),
            func.count().filter(IS_UNDECIDED),
            func.sum(Photo.revision),
        )
        .group_by(FaceMatch.guest_face_id)
    )
    with create_session() as database:
        return {row[0]: tuple(row[1:]) for row in database.execute(query)}
