"""Builds the API's view of events, which adds each one's cover photo."""

from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session, aliased

from shutterbeam.events.models import Event
from shutterbeam.events.schemas import Cover, EventResponse
from shutterbeam.photos.models import Photo, PhotoStatus


def describe_events(database: Session, events: Sequence[Event]) -> list[EventResponse]:
    """The cover is the chosen photo if it is ready and not hidden, and otherwise the newest."""
    candidate = aliased(Photo)
    candidates = select(candidate.id).where(
        candidate.event_id == Event.id, candidate.status == PhotoStatus.READY, ~candidate.is_hidden
    )
    cover_id = func.coalesce(
        candidates.where(candidate.id == Event.cover_photo_id).scalar_subquery(),
        candidates.order_by(candidate.taken_at.desc()).limit(1).scalar_subquery(),
    )
    cover_ids = select(cover_id).where(Event.id.in_([event.id for event in events]))
    rows = database.execute(
        select(Photo.event_id, Photo.id, Photo.version).where(Photo.id.in_(cover_ids))
    )
    covers = {row.event_id: Cover.model_validate(row) for row in rows}
    return [
        EventResponse.model_validate(event).model_copy(update={"cover": covers.get(event.id)})
        for event in events
    ]


def describe_event(database: Session, event: Event) -> EventResponse:
    return describe_events(database, [event])[0]
