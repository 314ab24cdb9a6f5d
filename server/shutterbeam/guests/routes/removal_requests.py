"""A guest's request to remove a photo, and the owner's handling of such requests."""

from uuid import UUID

from fastapi import APIRouter, status

from shutterbeam.core.database import Database
from shutterbeam.core.errors import RateLimitedError, describe_errors
from shutterbeam.core.pagination import RecordPage, RequestedPage
from shutterbeam.core.schemas import Page
from shutterbeam.events.dependencies import EVENT_ERRORS, OwnedEvent
from shutterbeam.guests.dependencies import AccessiblePhoto, GuestAccess
from shutterbeam.guests.errors import EventNotAvailableError, PinNotEnteredError
from shutterbeam.guests.models import RemovalRequest
from shutterbeam.guests.rate_limits import REMOVAL_LIMIT, CurrentVisitor
from shutterbeam.guests.removal_requests import dismiss_request, list_open_requests, request_removal
from shutterbeam.guests.routes.route_classes import GuestRoute
from shutterbeam.guests.schemas import RemovalRequestCreate, RemovalRequestResponse
from shutterbeam.photos.errors import PhotoNotFoundError

guest_router = APIRouter(prefix="/e/{slug}", tags=["guests"], route_class=GuestRoute)
owner_router = APIRouter(
    prefix="/events/{event_id}/removal-requests", tags=["removal requests"], responses=EVENT_ERRORS
)


@guest_router.post(
    "/photos/{photo_id}/removal-request",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(
        PinNotEnteredError, EventNotAvailableError, PhotoNotFoundError, RateLimitedError
    ),
)
def create_removal_request(
    body: RemovalRequestCreate,
    access: GuestAccess,
    photo: AccessiblePhoto,
    visitor: CurrentVisitor,
    database: Database,
) -> None:
    visitor.enforce_limit(REMOVAL_LIMIT, access.event)
    request_removal(database, photo, visitor.id, body.reason)


@owner_router.get("", response_model=Page[RemovalRequestResponse])
def list_removal_requests(
    event: OwnedEvent, page: RequestedPage, database: Database
) -> RecordPage[RemovalRequest]:
    return list_open_requests(database, event, page)


@owner_router.delete("/{request_id}", status_code=status.HTTP_204_NO_CONTENT)
def dismiss_removal_request(request_id: UUID, event: OwnedEvent, database: Database) -> None:
    dismiss_request(database, event, request_id)
