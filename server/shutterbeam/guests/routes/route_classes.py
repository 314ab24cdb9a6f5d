"""The headers, visitor cookie and error pages that all guest routes share."""

import logging
from collections.abc import Callable, Coroutine
from typing import Any
from urllib.parse import quote

from fastapi import Request, Response
from fastapi.routing import APIRoute

from shutterbeam.core.error_handlers import create_error_response
from shutterbeam.core.errors import ApiError, RateLimitedError, ServiceUnavailableError
from shutterbeam.core.outages import OUTAGE_ERRORS
from shutterbeam.guests.access import get_event_path
from shutterbeam.guests.cookies import VISITOR_COOKIE, set_cookie
from shutterbeam.guests.errors import (
    DownloadsDisabledError,
    GuestFaceNotFoundError,
    PinNotEnteredError,
)
from shutterbeam.guests.rendering import render_page
from shutterbeam.photos.errors import PhotoNotFoundError

logger = logging.getLogger(__name__)

DEFAULT_HEADERS = {
    "Cache-Control": "no-store",
    # The URL is the secret that opens the gallery.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}
# The catalog key, icon and button target of each error's page. An empty target reloads.
UNAVAILABLE_NOTICE = ("unavailable", "unlink", "")
NOTICES = {
    DownloadsDisabledError.code: ("refused_download", "download", "{event_path}"),
    GuestFaceNotFoundError.code: ("expired_link", "time", "{event_path}"),
    PhotoNotFoundError.code: ("refused_download", "download", "{event_path}"),
    PinNotEnteredError.code: ("refused_download", "download", "{event_path}"),
    RateLimitedError.code: ("rate_limited", "time", "{event_path}"),
    ServiceUnavailableError.code: ("outage", "offline", ""),
}


class GuestRoute(APIRoute):
    """A route that a page's script calls. Its errors are JSON."""

    def render_error(self, request: Request, error: ApiError) -> Response:
        return create_error_response(error)

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        call_endpoint = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            try:
                response = await call_endpoint(request)
            except ApiError as error:
                response = self.render_error(request, error)
            except OUTAGE_ERRORS:
                logger.exception("A dependency is unavailable")
                outage = ServiceUnavailableError("The gallery is unavailable; retry later")
                response = self.render_error(request, outage)
            for name, value in DEFAULT_HEADERS.items():
                response.headers.setdefault(name, value)
            # A refusal sets the cookie too, so that failed attempts count against one visitor.
            if visitor_id := getattr(request.state, "new_visitor_id", None):
                set_cookie(response, VISITOR_COOKIE, visitor_id.hex, read_event_path(request))
            return response

        return handle_request


class PageRoute(GuestRoute):
    """A route that the browser navigates to. Its errors are pages."""

    def render_error(self, request: Request, error: ApiError) -> Response:
        notice, icon_name, target = NOTICES.get(error.code, UNAVAILABLE_NOTICE)
        response = render_page(
            request,
            "notice.html",
            error.status_code,
            notice=notice,
            icon_name=icon_name,
            next_url=target.format(event_path=read_event_path(request)),
        )
        response.headers.update(error.headers)
        return response


def read_event_path(request: Request) -> str:
    return get_event_path(quote(request.path_params["slug"], safe=""))
