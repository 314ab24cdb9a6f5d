from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Depends, Query

from shutterbeam.accounts.dependencies import CurrentUser
from shutterbeam.capture_sessions import service
from shutterbeam.capture_sessions.errors import SessionNotFoundError
from shutterbeam.capture_sessions.models import CaptureSession
from shutterbeam.capture_sessions.schemas import SessionFields, SessionResponse
from shutterbeam.core.database import Database
from shutterbeam.core.errors import ForbiddenError, describe_errors
from shutterbeam.core.pagination import RequestedPage
from shutterbeam.core.schemas import Page
from shutterbeam.events.errors import EventNotFoundError

router = APIRouter(
    prefix="/sessions",
    tags=["sessions"],
    responses=describe_errors(ForbiddenError, EventNotFoundError, SessionNotFoundError),
)


def resolve_owned_session(
    session_id: UUID, user: CurrentUser, database: Database
) -> CaptureSession:
    return service.get_owned_session(database, session_id, user.id)


OwnedSession = Annotated[CaptureSession, Depends(resolve_owned_session)]


@router.get("")
def list_sessions(
    user: CurrentUser,
    database: Database,
    page: RequestedPage,
    event_id: Annotated[UUID | None, Query(alias="eventId")] = None,
) -> Page[SessionResponse]:
    sessions = service.list_sessions(database, user.id, event_id, page)
    items = service.describe_sessions(database, sessions.items)
    return Page(items=items, cursor=sessions.cursor, has_more=sessions.has_more)


@router.post("", status_code=201)
def create_session(fields: SessionFields, user: CurrentUser, database: Database) -> SessionResponse:
    return save_session(uuid4(), fields, user, database)


@router.put("/{session_id}")
def save_session(
    session_id: UUID, fields: SessionFields, user: CurrentUser, database: Database
) -> SessionResponse:
    """Idempotent. The phone generates the id, so that a session can start offline."""
    return get_session(service.save_session(database, session_id, user.id, fields), database)


@router.get("/{session_id}")
def get_session(session: OwnedSession, database: Database) -> SessionResponse:
    return service.describe_sessions(database, [session])[0]


@router.delete("/{session_id}", status_code=204)
def delete_session(session: OwnedSession, database: Database) -> None:
    service.delete_session(database, session)
