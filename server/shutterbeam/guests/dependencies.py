"""What guest routes can require of a request. Each dependency releases its connection."""

from dataclasses import replace
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Depends, Request
from starlette.requests import HTTPConnection

from shutterbeam.core.database import Database, create_session
from shutterbeam.events.models import AccessMode, Event
from shutterbeam.faces.models import GuestFace
from shutterbeam.guests.access import (
    Access,
    Credentials,
    find_accessible_photo,
    find_event,
    find_own_face,
    load_access,
    require_photo,
    require_shared_event,
)
from shutterbeam.guests.cookies import GUEST_FACE_COOKIE, PIN_COOKIE, VISITOR_COOKIE
from shutterbeam.guests.errors import GuestFaceNotFoundError, InvalidSlideshowTokenError
from shutterbeam.photos.models import Photo


def parse_uuid(text: str | None) -> UUID | None:
    try:
        return UUID(text or "")
    except ValueError:
        return None


async def read_guest_credentials(connection: HTTPConnection, slug: str) -> Credentials:
    cookies = connection.cookies
    return Credentials(slug, cookies.get(PIN_COOKIE), cookies.get(GUEST_FACE_COOKIE))


async def read_display_credentials(
    connection: HTTPConnection, slug: str, token: str | None = None
) -> Credentials:
    return replace(await read_guest_credentials(connection, slug), slideshow_token=token)


GuestCredentials = Annotated[Credentials, Depends(read_guest_credentials)]
DisplayCredentials = Annotated[Credentials, Depends(read_display_credentials)]


def resolve_shared_event(slug: str) -> Event:
    with create_session() as database:
        return require_shared_event(find_event(database, slug), slug)


def resolve_display_access(credentials: DisplayCredentials) -> Access:
    with create_session() as database:
        return load_access(database, credentials)


def resolve_guest_access(credentials: GuestCredentials) -> Access:
    return resolve_display_access(credentials)


# The link is enabled, whatever the access mode.
SharedEvent = Annotated[Event, Depends(resolve_shared_event)]
# The link is enabled and any PIN was entered. The slideshow token does not count.
GuestAccess = Annotated[Access, Depends(resolve_guest_access)]
# GuestAccess or the slideshow token, for what a slideshow displays.
DisplayAccess = Annotated[Access, Depends(resolve_display_access)]


def resolve_slideshow_access(event: SharedEvent, credentials: DisplayCredentials) -> Access:
    if event.access_mode != AccessMode.LINK and credentials.slideshow_token is None:
        raise InvalidSlideshowTokenError(f"accessMode={event.access_mode} requires token")
    return resolve_display_access(credentials)


def resolve_accessible_photo(photo_id: UUID, access: GuestAccess) -> Photo:
    with create_session() as database:
        return require_photo(find_accessible_photo(database, access, photo_id), photo_id)


def resolve_own_face(access: GuestAccess, database: Database) -> GuestFace:
    guest_face = find_own_face(database, access)
    database.commit()
    if guest_face is None:
        raise GuestFaceNotFoundError("This browser has no face search for the event")
    return guest_face


async def resolve_visitor_id(request: Request) -> UUID:
    """Return the browser's random id. GuestRoute sends a new one as a cookie."""
    visitor_id = parse_uuid(request.cookies.get(VISITOR_COOKIE))
    if visitor_id is None:
        visitor_id = request.state.new_visitor_id = uuid4()
    return visitor_id


# In a restricted mode only the slideshow token counts.
SlideshowAccess = Annotated[Access, Depends(resolve_slideshow_access)]
AccessiblePhoto = Annotated[Photo, Depends(resolve_accessible_photo)]
OwnFace = Annotated[GuestFace, Depends(resolve_own_face)]
VisitorId = Annotated[UUID, Depends(resolve_visitor_id)]
