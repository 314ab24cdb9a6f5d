"""The venue screen's page, and the photos that the owner's app plays."""

from typing import Annotated

import segno
from fastapi import APIRouter, Query, Request, Response

from shutterbeam.core.database import Database
from shutterbeam.core.errors import ApiError, describe_errors
from shutterbeam.events.dependencies import EVENT_ERRORS, OwnedEvent
from shutterbeam.guests.dependencies import SlideshowAccess
from shutterbeam.guests.errors import EventNotAvailableError, InvalidSlideshowTokenError
from shutterbeam.guests.gallery import create_event_context
from shutterbeam.guests.rendering import choose_language, render_page
from shutterbeam.guests.routes.route_classes import GuestRoute, PageRoute
from shutterbeam.guests.slideshow import (
    SlideshowFeed,
    VenueSettings,
    create_venue_data,
    describe_venue_settings,
    fetch_feed,
)

ERROR_REFRESH_SECONDS = 10


class VenuePageRoute(PageRoute):
    """A venue screen is unattended, so its error pages reload until the slideshow is back."""

    def render_error(self, request: Request, error: ApiError) -> Response:
        response = super().render_error(request, error)
        response.headers["Refresh"] = str(ERROR_REFRESH_SECONDS)
        return response


page_router = APIRouter(route_class=VenuePageRoute, include_in_schema=False)
settings_router = APIRouter(
    tags=["guests"],
    route_class=GuestRoute,
    responses=describe_errors(InvalidSlideshowTokenError, EventNotAvailableError),
)
owner_router = APIRouter(tags=["slideshows"], responses=EVENT_ERRORS)


@page_router.get("/e/{slug}/slideshow")
def show_slideshow(request: Request, access: SlideshowAccess, database: Database) -> Response:
    # The code opens the gallery. It must never contain the slideshow token.
    qr_code = segno.make_qr(access.event.share_url, error="m")
    return render_page(
        request,
        "slideshow.html",
        page_data=create_venue_data(database, access, choose_language(request)),
        qr_code_url=qr_code.svg_data_uri(light="white", omitsize=True),
        **create_event_context(database, access.event),
    )


@settings_router.get("/e/{slug}/slideshow/settings")
def get_venue_settings(access: SlideshowAccess, database: Database) -> VenueSettings:
    return describe_venue_settings(database, access.event)


@owner_router.get("/events/{event_id}/slideshow/photos")
def list_slideshow_photos(
    event: OwnedEvent, database: Database, since: Annotated[int | None, Query(ge=0)] = None
) -> SlideshowFeed:
    """List the photos that guests may see, whatever the state of the share link."""
    return fetch_feed(database, event, since)


router = APIRouter()
router.include_router(page_router)
router.include_router(settings_router)
router.include_router(owner_router)
