"""The owner's ZIP exports, which a browser downloads through a short-lived link."""

from collections.abc import Iterator
from datetime import timedelta
from uuid import UUID

from fastapi.responses import StreamingResponse
from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from shutterbeam.core.archives import create_archive_response
from shutterbeam.core.database import create_session
from shutterbeam.core.pagination import MAX_PAGE_SIZE, PageRequest, fetch_page
from shutterbeam.core.settings import get_settings
from shutterbeam.core.signing import sign_token, verify_token
from shutterbeam.events.models import Event
from shutterbeam.photos.errors import ExportNotFoundError
from shutterbeam.photos.models import Photo, PhotoStatus
from shutterbeam.photos.renditions import Rendition, iterate_archive_entries
from shutterbeam.photos.schemas import ExportKind, ExportResponse

TOKEN_PURPOSE = "export"
LINK_LIFETIME = timedelta(minutes=15)
RENDITION_BY_KIND = {
    ExportKind.ORIGINALS: Rendition.ORIGINAL,
    ExportKind.GRADED: Rendition.GRADED_FULL,
    ExportKind.GRADED_UNMARKED: Rendition.GRADED_UNMARKED,
}


def select_exported_photos(event_id: UUID, kind: ExportKind) -> Select[Photo]:
    query = select(Photo).where(Photo.event_id == event_id)
    if kind == ExportKind.ORIGINALS:
        return query.where(Photo.original_key.is_not(None))
    return query.where(Photo.status == PhotoStatus.READY)


def create_export(database: Session, event: Event, kind: ExportKind) -> ExportResponse:
    exported_photos = select_exported_photos(event.id, kind).subquery()
    missing_originals = select(func.count()).where(
        Photo.event_id == event.id, Photo.original_key.is_(None), Photo.status != PhotoStatus.FAILED
    )
    token = sign_token(TOKEN_PURPOSE, [str(event.id), kind])
    return ExportResponse(
        url=f"{get_settings().public_base_url}/exports/{token}",
        photo_count=database.execute(select(func.count(exported_photos.c.id))).scalar_one(),
        missing_original_count=database.execute(missing_originals).scalar_one(),
    )


def stream_export(database: Session, token: str) -> StreamingResponse:
    payload = verify_token(TOKEN_PURPOSE, token, LINK_LIFETIME)
    event = database.get(Event, UUID(payload[0])) if payload else None
    if payload is None or event is None:
        raise ExportNotFoundError("The export link has expired; create a new one in the app")
    kind = ExportKind(payload[1])
    photos = iterate_photos(select_exported_photos(event.id, kind))
    entries = iterate_archive_entries(photos, event.zone_info, RENDITION_BY_KIND[kind])
    return create_archive_response(f"{event.name}.zip", entries)


def iterate_photos(query: Select[Photo]) -> Iterator[Photo]:
    """Yield the photos newest first, holding a connection only while a page is read."""
    cursor = None
    while True:
        with create_session() as database:
            page = fetch_page(
                database, query, [Photo.taken_at, Photo.id], PageRequest(cursor, MAX_PAGE_SIZE)
            )
        yield from page.items
        if not page.has_more:
            return
        cursor = page.cursor
