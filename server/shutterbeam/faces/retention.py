"""When an event may hold face data, and the deletion of that data."""

from datetime import datetime, time, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import delete, exists, or_, select
from sqlalchemy.orm import Session

from shutterbeam.core.database import get_current_time
from shutterbeam.core.live import publish_event_change
from shutterbeam.events.errors import EventNotFoundError
from shutterbeam.events.models import Event
from shutterbeam.events.service import lock_event
from shutterbeam.faces.models import FACE_DATA_MODELS

RETENTION_DAYS = 30


class SearchState(StrEnum):
    DISABLED = "disabled"
    OPEN = "open"
    ENDED = "ended"


def get_deletion_time(event: Event) -> datetime:
    """Return the start of the day RETENTION_DAYS after the event, in the event's time zone."""
    return datetime.combine(event.date + timedelta(days=RETENTION_DAYS), time.min, event.zone_info)


def get_search_state(event: Event) -> SearchState:
    if not event.face_search_enabled:
        return SearchState.DISABLED
    if get_current_time() >= get_deletion_time(event):
        return SearchState.ENDED
    return SearchState.OPEN


def is_search_open(event: Event) -> bool:
    return get_search_state(event) == SearchState.OPEN


def lock_open_event(database: Session, event_id: UUID) -> bool:
    """Lock the event's row, and return whether the event exists and its search is open.

    Every write of face data holds this lock. That orders a search against the indexing of a
    photo, so neither misses the other, and orders both against a deletion.
    """
    try:
        return is_search_open(lock_event(database, event_id))
    except EventNotFoundError:
        return False


def delete_face_data_unless_open(database: Session, event_id: UUID) -> None:
    if lock_open_event(database, event_id):
        database.commit()
        return
    for model in FACE_DATA_MODELS:
        database.execute(delete(model).where(model.event_id == event_id))
    database.commit()
    publish_event_change(event_id, "faces")


def list_expired_event_ids(database: Session) -> list[UUID]:
    """Return the events that still hold face data although their search is not open."""
    has_face_data = or_(*(exists().where(model.event_id == Event.id) for model in FACE_DATA_MODELS))
    events = database.scalars(select(Event).where(has_face_data))
    return [event.id for event in events if not is_search_open(event)]
