"""Routes on the photos of one event."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request
from fastapi.concurrency import run_in_threadpool

from shutterbeam.core.database import Database
from shutterbeam.core.errors import FileTooLargeError, InvalidRequestError, describe_errors
from shutterbeam.core.multipart import (
    describe_multipart,
    get_form_file,
    parse_form_fields,
    read_multipart,
)
from shutterbeam.core.pagination import RequestedPage
from shutterbeam.events.dependencies import EVENT_ERRORS, OwnedEvent
from shutterbeam.imaging import CorruptImageError, TooManyPixelsError, UnsupportedFormatError
from shutterbeam.photos import reapply, service
from shutterbeam.photos.changes import fetch_changes
from shutterbeam.photos.errors import (
    DuplicatePhotoError,
    EmptyFileError,
    InsufficientCreditsError,
    UnknownSessionError,
)
from shutterbeam.photos.ingest import ingest_photo
from shutterbeam.photos.models import PhotoSource, PhotoStatus
from shutterbeam.photos.schemas import (
    PhotoFilter,
    PhotoPage,
    PhotoResponse,
    PhotoSelection,
    PhotoUpdate,
    ReapplyProgress,
    UploadFields,
    UploadResponse,
)
from shutterbeam.photos.uploads import MAX_FILE_BYTES, inspect_upload

router = APIRouter(prefix="/events/{event_id}", responses=EVENT_ERRORS)


@router.post(
    "/photos",
    status_code=202,
    openapi_extra=describe_multipart("file", UploadFields),
    responses=describe_errors(
        InsufficientCreditsError,
        DuplicatePhotoError,
        FileTooLargeError,
        TooManyPixelsError,
        UnsupportedFormatError,
        CorruptImageError,
        EmptyFileError,
        InvalidRequestError,
        UnknownSessionError,
    ),
)
async def upload_photo(event: OwnedEvent, request: Request) -> UploadResponse:
    async with read_multipart(request, MAX_FILE_BYTES) as form:
        file = get_form_file(form, "file").file
        fields = parse_form_fields(form, UploadFields)
        upload = await run_in_threadpool(inspect_upload, file, fields, PhotoSource(fields.source))
        photo = await run_in_threadpool(ingest_photo, event, upload)
    return UploadResponse.model_validate(photo)


async def read_photo_filter(
    source: PhotoSource | None = None,
    session_id: Annotated[UUID | None, Query(alias="sessionId")] = None,
    status: PhotoStatus | None = None,
    awaiting_review: Annotated[bool, Query(alias="awaitingReview")] = False,
) -> PhotoFilter:
    return PhotoFilter(
        source=source, session_id=session_id, status=status, awaiting_review=awaiting_review
    )


@router.get("/photos")
def list_photos(
    event: OwnedEvent,
    database: Database,
    page: RequestedPage,
    photo_filter: Annotated[PhotoFilter, Depends(read_photo_filter)],
    since: Annotated[str | None, Query(pattern=r"^[0-9]{0,18}$")] = None,
) -> PhotoPage:
    """List photos by newest capture, or with `since`, all changes after that cursor.

    An empty `since` starts at the event's first change. Filters do not apply to changes.
    """
    if since is not None:
        changes = fetch_changes(database, event.id, int(since or 0), page.limit)
        return PhotoPage(
            items=[PhotoResponse.model_validate(photo) for photo in changes.photos],
            deleted_ids=changes.deleted_ids,
            cursor=str(changes.revision),
            change_cursor=str(changes.revision),
            has_more=changes.has_more,
        )
    photos = service.list_photos(database, event, photo_filter, page)
    return PhotoPage(
        items=[PhotoResponse.model_validate(photo) for photo in photos.items],
        deleted_ids=[],
        cursor=photos.cursor,
        change_cursor=str(event.revision),
        has_more=photos.has_more,
    )


@router.post("/photos/delete", status_code=204)
def delete_photos(selection: PhotoSelection, event: OwnedEvent, database: Database) -> None:
    service.delete_photos(database, event.id, selection.photo_ids)


@router.post("/photos/approve", status_code=204)
def approve_photos(selection: PhotoSelection, event: OwnedEvent, database: Database) -> None:
    service.update_photos(database, event.id, selection.photo_ids, PhotoUpdate(is_approved=True))


@router.post("/photos/hide", status_code=204)
def hide_photos(selection: PhotoSelection, event: OwnedEvent, database: Database) -> None:
    service.update_photos(database, event.id, selection.photo_ids, PhotoUpdate(is_hidden=True))


@router.post("/photos/unhide", status_code=204)
def unhide_photos(selection: PhotoSelection, event: OwnedEvent, database: Database) -> None:
    service.update_photos(database, event.id, selection.photo_ids, PhotoUpdate(is_hidden=False))


@router.post("/reapply", status_code=202)
def start_reapply(event: OwnedEvent, database: Database) -> ReapplyProgress:
    return reapply.start_reapply(database, event.id)


@router.get("/reapply")
def get_reapply_progress(event: OwnedEvent, database: Database) -> ReapplyProgress:
    """Both counts are 0 when no Reapply is running."""
    return reapply.get_reapply_progress(database, event)
