from typing import Annotated
from uuid import UUID

from fastapi import Depends

from shutterbeam.accounts.dependencies import CurrentUser
from shutterbeam.core.database import Database
from shutterbeam.core.errors import ForbiddenError, describe_errors
from shutterbeam.events.errors import EventNotFoundError
from shutterbeam.events.models import Event
from shutterbeam.events.service import get_owned_event

EVENT_ERRORS = describe_errors(ForbiddenError, EventNotFoundError)


def resolve_owned_event(event_id: UUID, user: CurrentUser, database: Database) -> Event:
    event = get_owned_event(database, event_id, user.id)
    # Releases the connection, because an upload's body is read after this.
    database.commit()
    return event


OwnedEvent = Annotated[Event, Depends(resolve_owned_event)]
