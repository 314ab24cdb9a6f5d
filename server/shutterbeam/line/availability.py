"""Whether an event delivers to LINE, and with which options."""

from uuid import UUID

from sqlalchemy.orm import Session

from shutterbeam.events.models import Event
from shutterbeam.faces.retention import is_search_open
from shutterbeam.line.errors import LineUnavailableError
from shutterbeam.line.models import LineOptions
from shutterbeam.line.settings import get_line_settings

DEFAULT_BATCH_WINDOW_SECONDS = 120


def is_delivery_on(event: Event) -> bool:
    return (
        get_line_settings().has_channel
        and event.line_enabled
        and event.share_enabled
        and is_search_open(event)
    )


def require_delivery_on(event: Event) -> None:
    if not is_delivery_on(event):
        raise LineUnavailableError(
            "LINE delivery needs a channel, lineEnabled, shareEnabled and an open face search"
        )


def get_options(database: Session, event_id: UUID) -> LineOptions:
    """Return the stored options, or the defaults as an object outside the session."""
    return database.get(LineOptions, event_id, populate_existing=True) or LineOptions(
        event_id=event_id, message_text="", batch_window_seconds=DEFAULT_BATCH_WINDOW_SECONDS
    )
