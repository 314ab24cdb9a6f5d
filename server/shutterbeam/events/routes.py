from typing import Annotated

from fastapi import APIRouter, Query

from shutterbeam.accounts.dependencies import CurrentUser
from shutterbeam.core.database import Database
from shutterbeam.core.pagination import RequestedPage
from shutterbeam.core.schemas import Page, SingleLine
from shutterbeam.events import service
from shutterbeam.events.dependencies import EVENT_ERRORS, OwnedEvent
from shutterbeam.events.responses import describe_event, describe_events
from shutterbeam.events.schemas import EventCreate, EventResponse, EventUpdate

router = APIRouter(prefix="/events", tags=["events"])


@router.get("")
def list_events(
    user: CurrentUser,
    database: Database,
    page: RequestedPage,
    search: Annotated[str, Query(max_length=80), SingleLine] = "",
) -> Page[EventResponse]:
    events = service.list_events(database, user.id, search, page)
    items = describe_events(database, events.items)
    return Page(items=items, cursor=events.cursor, has_more=events.has_more)


@router.post("", status_code=201)
def create_event(fields: EventCreate, user: CurrentUser, database: Database) -> EventResponse:
    return describe_event(database, service.create_event(database, user.id, fields))


@router.get("/{event_id}", responses=EVENT_ERRORS)
def get_event(event: OwnedEvent, database: Database) -> EventResponse:
    return describe_event(database, event)


@router.put("/{event_id}", responses=EVENT_ERRORS)
def update_event(changes: EventUpdate, event: OwnedEvent, database: Database) -> EventResponse:
    return describe_event(database, service.update_event(database, event.id, changes))


@router.delete("/{event_id}", status_code=204, responses=EVENT_ERRORS)
def delete_event(event: OwnedEvent, database: Database) -> None:
    service.delete_event(database, event)


@router.post("/{event_id}/share-link", responses=EVENT_ERRORS)
def reset_share_link(event: OwnedEvent, database: Database) -> EventResponse:
    return describe_event(database, service.reset_share_link(database, event.id))


@router.post("/{event_id}/slideshow-token", responses=EVENT_ERRORS)
def reset_slideshow_token(event: OwnedEvent, database: Database) -> EventResponse:
    return describe_event(database, service.reset_slideshow_token(database, event.id))
