"""The feed of an event's photo changes, ordered by the event's revision."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shutterbeam.core.pagination import MAX_PAGE_SIZE
from shutterbeam.events.models import Event
from shutterbeam.photos.models import Photo, PhotoIdentity, PhotoTombstone


@dataclass(frozen=True)
class PhotoChanges:
    photos: list[Photo]
    deleted_ids: list[UUID]
    # The revision to pass to the next call.
    revision: int
    has_more: bool


def record_change(locked_event: Event, row: PhotoIdentity) -> None:
    """Give `row` the next revision. The event's lock makes revisions commit in order."""
    locked_event.revision += 1
    row.revision = locked_event.revision


def fetch_changes(
    database: Session, event_id: UUID, revision: int, limit: int = MAX_PAGE_SIZE
) -> PhotoChanges:
    """Return the photos changed and deleted after `revision`, whether or not guests see them."""
    # Both queries stop at this revision, so a commit between them is left for the next call.
    latest_revision = database.scalar(select(Event.revision).where(Event.id == event_id)) or 0
    if revision >= latest_revision:
        return PhotoChanges([], [], latest_revision, has_more=False)

    def fetch_rows[Model: (Photo, PhotoTombstone)](model: type[Model]) -> Sequence[Model]:
        return database.scalars(
            select(model)
            .where(
                model.event_id == event_id, model.revision.between(revision + 1, latest_revision)
            )
            .order_by(model.revision)
            .limit(limit + 1)
        ).all()

    rows: list[Photo | PhotoTombstone] = [*fetch_rows(Photo), *fetch_rows(PhotoTombstone)]
    rows.sort(key=lambda row: row.revision)
    has_more = len(rows) > limit
    rows = rows[:limit]
    return PhotoChanges(
        photos=[row for row in rows if isinstance(row, Photo)],
        deleted_ids=[row.id for row in rows if isinstance(row, PhotoTombstone)],
        revision=rows[-1].revision if has_more else latest_revision,
        has_more=has_more,
    )
