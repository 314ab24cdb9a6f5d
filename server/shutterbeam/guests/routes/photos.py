"""The gallery's photo list, timeline, images and single downloads."""

from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.concurrency import run_in_threadpool

from shutterbeam.core.database import Database
from shutterbeam.core.errors import describe_errors
from shutterbeam.core.pagination import RequestedPage
from shutterbeam.core.schemas import Timestamp
from shutterbeam.events.schemas import EventDate
from shutterbeam.guests.access import authorize, require_photo
from shutterbeam.guests.dependencies import (
    AccessiblePhoto,
    DisplayAccess,
    DisplayCredentials,
    GuestAccess,
    resolve_accessible_photo,
)
from shutterbeam.guests.downloads import stream_photo
from shutterbeam.guests.errors import (
    DownloadsDisabledError,
    EventNotAvailableError,
    InvalidSlideshowTokenError,
    OwnPhotosOnlyError,
    PinNotEnteredError,
)
from shutterbeam.guests.images import ImageCache, ImageName, get_media_type
from shutterbeam.guests.photo_lists import list_photos
from shutterbeam.guests.photo_lookup import PhotoLookup
from shutterbeam.guests.routes.route_classes import GuestRoute
from shutterbeam.guests.schemas import GuestPhotoPage, Timeline
from shutterbeam.guests.summary import summarize_event
from shutterbeam.photos.errors import PhotoNotFoundError

# `private` keeps images out of shared caches, which could not follow a hidden photo.
IMAGE_HEADERS = {"Cache-Control": "private, max-age=86400, immutable"}

router = APIRouter(
    prefix="/e/{slug}",
    tags=["guests"],
    route_class=GuestRoute,
    responses=describe_errors(
        PinNotEnteredError,
        InvalidSlideshowTokenError,
        OwnPhotosOnlyError,
        DownloadsDisabledError,
        EventNotAvailableError,
        PhotoNotFoundError,
    ),
)


@router.get("/photos")
def list_guest_photos(
    access: DisplayAccess,
    page: RequestedPage,
    database: Database,
    day: EventDate | None = None,
    before: Timestamp | None = None,
) -> GuestPhotoPage:
    return list_photos(database, access, page, day, before)


@router.get("/timeline")
def get_guest_timeline(access: GuestAccess, database: Database) -> Timeline:
    if not access.can_see_all_photos:
        raise OwnPhotosOnlyError("The timeline is not available with accessMode=own_photos")
    return Timeline(hours=summarize_event(database, access.event).hours)


@router.get("/photos/{photo_id}/download", response_class=Response)
def download_guest_photo(access: GuestAccess, photo: AccessiblePhoto) -> Response:
    return stream_photo(access.event, photo)


@router.get("/photos/{photo_id}/{image_name}", response_class=Response)
async def get_guest_image(
    request: Request, credentials: DisplayCredentials, photo_id: UUID, image_name: ImageName
) -> Response:
    """A whole venue requests each new thumbnail, so this shares its queries and reads."""
    photo_lookup: PhotoLookup = request.state.photo_lookup
    image_cache: ImageCache = request.state.image_cache
    event, visible_photo = await photo_lookup.find(credentials.slug, photo_id)
    access = authorize(event, credentials)
    photo = require_photo(visible_photo, photo_id)
    if not access.can_see_all_photos:
        photo = await run_in_threadpool(resolve_accessible_photo, photo_id, access)
    image = await image_cache.read(photo, image_name)
    return Response(image, media_type=get_media_type(image_name), headers=IMAGE_HEADERS)
