from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from shutterbeam.capture_sessions.errors import SessionEventMismatchError, SessionNotFoundError
from shutterbeam.capture_sessions.models import CaptureSession
from shutterbeam.capture_sessions.schemas import SessionFields, SessionResponse
from shutterbeam.core.database import get_current_time
from shutterbeam.core.ownership import get_owned_record
from shutterbeam.core.pagination import PageRequest, RecordPage, fetch_page
from shutterbeam.events.service import get_owned_event, lock_event
from shutterbeam.photos.models import Photo, PhotoStatus

# A session that was never ended is reported as closed after this long without an upload.
INACTIVITY_TIMEOUT = timedelta(hours=3)


def get_owned_session(database: Session, session_id: UUID, user_id: UUID) -> CaptureSession:
    return get_owned_record(database, CaptureSession, session_id, user_id, SessionNotFoundError)


def list_sessions(
    database: Session, user_id: UUID, event_id: UUID | None, page: PageRequest
) -> RecordPage[CaptureSession]:
    query = select(CaptureSession).where(CaptureSession.owner_id == user_id)
    if event_id:
        event = get_owned_event(database, event_id, user_id)
        query = query.where(CaptureSession.event_id == event.id)
    return fetch_page(database, query, [CaptureSession.started_at, CaptureSession.id], page)


def save_session(
    database: Session, session_id: UUID, user_id: UUID, fields: SessionFields
) -> CaptureSession:
    """Create or update a session. A repeated or delayed request never reopens an ended one."""
    get_owned_event(database, fields.event_id, user_id)
    lock_event(database, fields.event_id)
    try:
        session = get_owned_session(database, session_id, user_id)
    except SessionNotFoundError:
        session = CaptureSession(id=session_id, owner_id=user_id, event_id=fields.event_id)
    if session.event_id != fields.event_id:
        raise SessionEventMismatchError(f"Session {session_id} belongs to event {session.event_id}")
    for name, value in fields.model_dump(exclude_none=True).items():
        setattr(session, name, value)
    database.add(session)
    database.commit()
    return session


def delete_session(database: Session, session: CaptureSession) -> None:
    """Delete the session. Its photos stay in the event."""
    lock_event(database, session.event_id)
    database.execute(delete(CaptureSession).where(CaptureSession.id == session.id))
    database.commit()


def describe_sessions(
    database: Session, sessions: Sequence[CaptureSession]
) -> list[SessionResponse]:
    rows = database.execute(
        select(
            Photo.session_id,
            func.count().label("photo_count"),
            func.count().filter(Photo.status == PhotoStatus.READY).label("ready_count"),
            func.count().filter(Photo.status == PhotoStatus.FAILED).label("failed_count"),
            func.max(Photo.taken_at).label("last_taken_at"),
            func.max(Photo.created_at).label("last_uploaded_at"),
        )
        .where(Photo.session_id.in_([session.id for session in sessions]))
        .group_by(Photo.session_id)
    )
    totals_by_session = {row.session_id: row for row in rows}
    inactivity_cutoff = get_current_time() - INACTIVITY_TIMEOUT

    responses = []
    for session in sessions:
        response = SessionResponse.model_validate(session)
        last_active_at = last_photo_at = session.started_at
        if totals := totals_by_session.get(session.id):
            response.photo_count = totals.photo_count
            response.ready_count = totals.ready_count
            response.failed_count = totals.failed_count
            last_active_at = totals.last_uploaded_at
            # The camera's clock can be wrong in either direction.
            last_photo_at = max(session.started_at, min(totals.last_taken_at, last_active_at))
        if session.ended_at is None and last_active_at < inactivity_cutoff:
            response.ended_at = last_photo_at
        responses.append(response)
    return responses
