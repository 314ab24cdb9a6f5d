"""The selfie search and "My photos"."""

from typing import BinaryIO
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Depends, Request, Response, status

from shutterbeam.core.database import Database, create_session
from shutterbeam.core.errors import FileTooLargeError, RateLimitedError, describe_errors
from shutterbeam.core.multipart import (
    describe_multipart,
    get_form_file,
    parse_form_fields,
    read_multipart,
)
from shutterbeam.faces import errors as face_errors
from shutterbeam.faces import service as faces
from shutterbeam.faces.links import create_guest_token
from shutterbeam.faces.retention import is_search_open
from shutterbeam.guests.access import Access, get_event_path
from shutterbeam.guests.cookies import GUEST_FACE_COOKIE, set_cookie
from shutterbeam.guests.dependencies import GuestAccess, GuestCredentials, OwnFace, SharedEvent
from shutterbeam.guests.errors import (
    EventNotAvailableError,
    GuestFaceNotFoundError,
    PinNotEnteredError,
)
from shutterbeam.guests.photo_lists import list_my_photos
from shutterbeam.guests.rate_limits import SEARCH_LIMIT, CurrentVisitor
from shutterbeam.guests.routes.route_classes import GuestRoute
from shutterbeam.guests.schemas import FaceSearchFields, MyPhotos

# Further searches wait, so that a crowd's selfies are not all decoded at once.
search_limiter = CapacityLimiter(4)

router = APIRouter(
    prefix="/e/{slug}",
    tags=["guests"],
    route_class=GuestRoute,
    responses=describe_errors(
        PinNotEnteredError,
        EventNotAvailableError,
        GuestFaceNotFoundError,
        face_errors.MatchNotFoundError,
    ),
)


def admit_search(access: GuestAccess, visitor: CurrentVisitor) -> None:
    """Refuse a search before its selfie is read."""
    if not is_search_open(access.event):
        raise faces.create_closed_error(access.event)
    visitor.enforce_limit(SEARCH_LIMIT, access.event)


def search_selfie(
    access: Access, selfie: BinaryIO, has_consent: bool, response: Response
) -> MyPhotos:
    with create_session() as database:
        guest_face = faces.search_faces(
            database,
            access.event,
            selfie.read(),
            has_consent=has_consent,
            guest_face_id=access.credentials.guest_face_id,
        )
        event_path = get_event_path(access.event.share_slug)
        set_cookie(response, GUEST_FACE_COOKIE, create_guest_token(guest_face), event_path)
        return list_my_photos(database, access, guest_face)


@router.post(
    "/face-search",
    dependencies=[Depends(admit_search)],
    openapi_extra=describe_multipart("selfie", FaceSearchFields),
    responses=describe_errors(
        PinNotEnteredError,
        face_errors.FaceSearchDisabledError,
        face_errors.FaceSearchEndedError,
        FileTooLargeError,
        face_errors.ConsentRequiredError,
        face_errors.InvalidSelfieError,
        face_errors.NoFaceError,
        RateLimitedError,
    ),
)
async def search_guest_photos(
    request: Request, response: Response, access: GuestAccess
) -> MyPhotos:
    async with read_multipart(request, faces.MAX_SELFIE_BYTES) as form:
        has_consent = parse_form_fields(form, FaceSearchFields).consent
        selfie = get_form_file(form, "selfie").file
        return await to_thread.run_sync(
            search_selfie, access, selfie, has_consent, response, limiter=search_limiter
        )


@router.delete("/face-search", status_code=status.HTTP_204_NO_CONTENT)
def delete_guest_face_data(
    event: SharedEvent, credentials: GuestCredentials, database: Database, response: Response
) -> None:
    """Withdrawing consent needs no PIN, which may have changed since the search."""
    if guest_face := faces.find_guest_face(database, event, credentials.guest_face_id):
        faces.delete_guest_face(database, guest_face)
    response.delete_cookie(GUEST_FACE_COOKIE, path=get_event_path(event.share_slug))


@router.get("/my-photos")
def get_my_photos(access: GuestAccess, guest_face: OwnFace, database: Database) -> MyPhotos:
    return list_my_photos(database, access, guest_face)


@router.put("/my-photos/{photo_id}")
def confirm_my_photo(
    photo_id: UUID, access: GuestAccess, guest_face: OwnFace, database: Database
) -> MyPhotos:
    faces.confirm_match(database, access.event, guest_face, photo_id)
    return list_my_photos(database, access, guest_face)


@router.delete("/my-photos/{photo_id}")
def reject_my_photo(
    photo_id: UUID, access: GuestAccess, guest_face: OwnFace, database: Database
) -> MyPhotos:
    faces.reject_match(database, access.event, guest_face, photo_id)
    return list_my_photos(database, access, guest_face)
