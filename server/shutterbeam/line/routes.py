"""The photographer's routes, and those that LINE calls. Guests link in guests.routes.line."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Request, Response

from shutterbeam.accounts.dependencies import CurrentUser
from shutterbeam.core.database import Database
from shutterbeam.core.errors import ForbiddenError, describe_errors
from shutterbeam.core.pagination import RecordPage, RequestedPage
from shutterbeam.core.schemas import Page
from shutterbeam.events.dependencies import EVENT_ERRORS, OwnedEvent
from shutterbeam.line import errors, images, service, webhook
from shutterbeam.line.models import LineSend
from shutterbeam.line.schemas import (
    LineSendResponse,
    LineSettingsResponse,
    LineSettingsUpdate,
    LineStatistics,
    ResendResult,
)
from shutterbeam.photos.renditions import read_rendition

router = APIRouter(prefix="/line", tags=["line"])


@router.get("/events/{event_id}/settings", responses=EVENT_ERRORS)
def get_line_settings(event: OwnedEvent, database: Database) -> LineSettingsResponse:
    return service.describe_settings(database, event)


@router.put("/events/{event_id}/settings", responses=EVENT_ERRORS)
def update_line_settings(
    event: OwnedEvent, settings: LineSettingsUpdate, database: Database
) -> LineSettingsResponse:
    updated_event = service.update_settings(database, event.id, settings)
    return service.describe_settings(database, updated_event)


@router.get("/events/{event_id}/statistics", responses=EVENT_ERRORS)
def get_line_statistics(event: OwnedEvent, database: Database) -> LineStatistics:
    return service.get_statistics(database, event)


@router.get(
    "/events/{event_id}/sends", response_model=Page[LineSendResponse], responses=EVENT_ERRORS
)
def list_line_sends(
    event: OwnedEvent, page: RequestedPage, database: Database
) -> RecordPage[LineSend]:
    return service.list_sends(database, event, page)


@router.post(
    "/events/{event_id}/resend",
    status_code=202,
    responses=EVENT_ERRORS | describe_errors(errors.LineUnavailableError),
)
def retry_failed_line_sends(event: OwnedEvent, database: Database) -> ResendResult:
    return ResendResult(resent_count=service.retry_failed_sends(database, event))


@router.post(
    "/sends/{send_id}/resend",
    status_code=202,
    response_model=LineSendResponse,
    responses=describe_errors(
        ForbiddenError,
        errors.LineSendNotFoundError,
        errors.LineUnavailableError,
        errors.NothingToResendError,
        errors.UnsafeResendError,
    ),
)
def retry_line_send(send_id: UUID, user: CurrentUser, database: Database) -> LineSend:
    return service.retry_send(database, send_id, user.id)


async def read_raw_body(request: Request) -> bytes:
    return await request.body()


@router.post("/webhook", include_in_schema=False)
def receive_line_webhook(
    body: Annotated[bytes, Depends(read_raw_body)],
    database: Database,
    x_line_signature: Annotated[str, Header()] = "",
) -> None:
    webhook.handle_webhook(database, body, x_line_signature)


@router.get("/images/{token}/{image_name}.jpg", include_in_schema=False)
def get_line_image(token: str, image_name: images.ImageName, database: Database) -> Response:
    photo = images.get_linked_photo(database, token)
    headers = {"Cache-Control": "no-store", "X-Robots-Tag": "noindex"}
    return Response(read_rendition(photo, image_name), media_type="image/jpeg", headers=headers)
