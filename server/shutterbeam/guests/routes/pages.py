"""The gallery, its PIN form, the "My photos" link and the privacy pages."""

from typing import Annotated

from fastapi import APIRouter, Form, Request, Response, status
from fastapi.responses import RedirectResponse
from sqlalchemy.orm import Session
from starlette.background import BackgroundTask

from shutterbeam.core.database import Database
from shutterbeam.core.errors import ApiError, RateLimitedError
from shutterbeam.events.models import Event
from shutterbeam.events.schemas import normalize_pin
from shutterbeam.faces.links import create_guest_token, read_guest_token
from shutterbeam.faces.retention import RETENTION_DAYS
from shutterbeam.faces.service import find_guest_face
from shutterbeam.guests.access import (
    are_secrets_equal,
    authorize,
    create_pin_proof,
    get_event_path,
)
from shutterbeam.guests.cookies import GUEST_FACE_COOKIE, PIN_COOKIE, set_cookie
from shutterbeam.guests.dependencies import GuestCredentials, SharedEvent, VisitorId, parse_uuid
from shutterbeam.guests.errors import GuestFaceNotFoundError, PinNotEnteredError, WrongPinError
from shutterbeam.guests.gallery import create_event_context, create_gallery_context
from shutterbeam.guests.rate_limits import PIN_LIMIT, CurrentVisitor
from shutterbeam.guests.rendering import choose_language, render_page
from shutterbeam.guests.routes.route_classes import PageRoute
from shutterbeam.guests.settings import get_guest_settings
from shutterbeam.guests.visits import record_visit

router = APIRouter(route_class=PageRoute, include_in_schema=False)


def render_pin_form(
    request: Request, database: Session, event: Event, error: ApiError | None = None
) -> Response:
    # Without an error the status is 200, because chat apps draw no preview of a failed page.
    return render_page(
        request,
        "pin.html",
        error.status_code if error else status.HTTP_200_OK,
        error_code=error.code if error else None,
        **create_event_context(database, event),
    )


@router.get("/e/{slug}")
def show_gallery(
    request: Request,
    event: SharedEvent,
    credentials: GuestCredentials,
    visitor_id: VisitorId,
    database: Database,
    photo: str | None = None,
    tab: str | None = None,
) -> Response:
    try:
        access = authorize(event, credentials)
    except PinNotEnteredError:
        return render_pin_form(request, database, event)
    # A chat app can cut a link short, so a malformed `photo` still opens the gallery.
    context = create_gallery_context(
        database, access, choose_language(request), parse_uuid(photo), tab
    )
    response = render_page(request, "gallery.html", **context)
    user_agent = request.headers.get("User-Agent", "")
    response.background = BackgroundTask(record_visit, event.id, visitor_id, user_agent)
    return response


@router.post("/e/{slug}")
def submit_pin(
    request: Request,
    event: SharedEvent,
    visitor: CurrentVisitor,
    database: Database,
    pin: Annotated[str, Form()] = "",
) -> Response:
    try:
        visitor.enforce_limit(PIN_LIMIT, event)
        if not are_secrets_equal(str(normalize_pin(pin)), event.pin):
            raise WrongPinError("pin is not the event's PIN")
    except (RateLimitedError, WrongPinError) as error:
        return render_pin_form(request, database, event, error)
    event_path = get_event_path(event.share_slug)
    # The query string can name the photo or the tab that the guest was sent to.
    target = f"{event_path}?{request.url.query}".removesuffix("?")
    response = RedirectResponse(target, status.HTTP_303_SEE_OTHER)
    set_cookie(response, PIN_COOKIE, create_pin_proof(event), event_path)
    return response


@router.get("/e/{slug}/me/{guest_token}")
def open_my_photos_link(guest_token: str, event: SharedEvent, database: Database) -> Response:
    """Make this browser the guest that the link names. The gallery still asks for any PIN."""
    guest_face = find_guest_face(database, event, read_guest_token(guest_token))
    if guest_face is None:
        raise GuestFaceNotFoundError("The link's face data has been deleted")
    event_path = get_event_path(event.share_slug)
    response = RedirectResponse(f"{event_path}?tab=mine", status.HTTP_303_SEE_OTHER)
    set_cookie(response, GUEST_FACE_COOKIE, create_guest_token(guest_face), event_path)
    return response


@router.get("/e/{slug}/privacy")
def show_event_privacy(request: Request, event: SharedEvent, database: Database) -> Response:
    contact_email = get_guest_settings().privacy_contact_email
    context = create_event_context(database, event)
    return render_page(request, "privacy.html", contact_email=contact_email, **context)


@router.get("/privacy")
def show_privacy(request: Request) -> Response:
    contact_email = get_guest_settings().privacy_contact_email
    return render_page(
        request, "privacy.html", contact_email=contact_email, retention_days=RETENTION_DAYS
    )
