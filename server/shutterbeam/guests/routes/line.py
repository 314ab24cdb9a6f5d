"""Linking and unlinking LINE."""

from typing import Annotated

from fastapi import APIRouter, Cookie, Form, Request, Response, status
from fastapi.responses import RedirectResponse

from shutterbeam.core.database import Database
from shutterbeam.core.errors import ApiError, describe_errors
from shutterbeam.faces.links import create_guest_token
from shutterbeam.faces.service import find_guest_face
from shutterbeam.guests.access import get_event_path, require_shared_event
from shutterbeam.guests.cookies import GUEST_FACE_COOKIE, set_cookie
from shutterbeam.guests.dependencies import GuestAccess, GuestCredentials, OwnFace, SharedEvent
from shutterbeam.guests.errors import EventNotAvailableError
from shutterbeam.guests.gallery import create_event_context
from shutterbeam.guests.rate_limits import LINE_LOGIN_LIMIT, CurrentVisitor
from shutterbeam.guests.rendering import choose_language, render_page
from shutterbeam.guests.routes.route_classes import GuestRoute, PageRoute
from shutterbeam.line import links, logins
from shutterbeam.line.errors import LineLoginNotFoundError, LineUnavailableError
from shutterbeam.line.login_client import CALLBACK_PATH, create_authorization_url
from shutterbeam.line.logins import LoginOutcome

STATE_COOKIE = "line_state"


class CallbackRoute(GuestRoute):
    """A page outside an event's link, so its errors cannot lead back to the gallery."""

    def render_error(self, request: Request, error: ApiError) -> Response:
        notice = "line.expired" if isinstance(error, LineLoginNotFoundError) else "line.error"
        return render_page(request, "line_notice.html", error.status_code, notice=notice)


router = APIRouter(prefix="/e/{slug}/line", tags=["guests"], route_class=GuestRoute)
page_router = APIRouter(prefix="/e/{slug}/line", route_class=PageRoute, include_in_schema=False)
callback_router = APIRouter(route_class=CallbackRoute, include_in_schema=False)


def redirect_to(url: str) -> Response:
    return RedirectResponse(url, status.HTTP_303_SEE_OTHER)


def redirect_to_my_photos(slug: str, outcome: LoginOutcome) -> Response:
    return redirect_to(f"{get_event_path(slug)}?tab=mine&line={outcome}")


@page_router.get("")
def start_line_login(
    request: Request,
    access: GuestAccess,
    guest_face: OwnFace,
    visitor: CurrentVisitor,
    database: Database,
    retry: str | None = None,
) -> Response:
    visitor.enforce_limit(LINE_LOGIN_LIMIT, access.event)
    try:
        login = logins.start_login(database, access.event, guest_face, choose_language(request))
    except LineUnavailableError:
        return redirect_to_my_photos(access.event.share_slug, LoginOutcome.FAILED)
    response = redirect_to(create_authorization_url(login, is_retry=retry is not None))
    set_cookie(response, STATE_COOKIE, str(login.state), CALLBACK_PATH)
    return response


@router.delete(
    "", status_code=status.HTTP_204_NO_CONTENT, responses=describe_errors(EventNotAvailableError)
)
def unlink_line(event: SharedEvent, credentials: GuestCredentials, database: Database) -> None:
    if guest_face := find_guest_face(database, event, credentials.guest_face_id):
        links.unlink_account(database, guest_face)


@callback_router.get(CALLBACK_PATH)
def finish_line_login(
    database: Database,
    state: str = "",
    code: str = "",
    error: str = "",
    browser_state: Annotated[str, Cookie(alias=STATE_COOKIE)] = "",
) -> Response:
    callback = logins.Callback(state, code, error, browser_state)
    pending, outcome = logins.finish_login(database, callback)
    if outcome == LoginOutcome.UNCONFIRMED:
        return redirect_to(f"/line/confirmations/{pending.login.confirmation_token}")
    return redirect_to_my_photos(pending.event.share_slug, outcome)


@callback_router.get("/line/confirmations/{token}")
def show_line_confirmation(request: Request, token: str, database: Database) -> Response:
    pending, identity = logins.get_unconfirmed_login(database, token)
    event = require_shared_event(pending.event, pending.event.share_slug)
    context = create_event_context(database, event)
    return render_page(
        request, "line_confirmation.html", display_name=identity.display_name, **context
    )


@callback_router.post("/line/confirmations/{token}")
def answer_line_confirmation(
    token: str, database: Database, answer: Annotated[str, Form()] = ""
) -> Response:
    is_confirmed = answer == "confirm"
    pending = logins.answer_confirmation(database, token, is_confirmed=is_confirmed)
    slug = pending.event.share_slug
    if not is_confirmed:
        return redirect_to_my_photos(slug, LoginOutcome.CANCELLED)
    response = redirect_to_my_photos(slug, LoginOutcome.LINKED)
    guest_token = create_guest_token(pending.guest_face)
    set_cookie(response, GUEST_FACE_COOKIE, guest_token, get_event_path(slug))
    return response
