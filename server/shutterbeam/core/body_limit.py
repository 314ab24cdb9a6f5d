"""Limits the size of request bodies."""

from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 1024 * 1024
HAS_OWN_BODY_LIMIT = "shutterbeam.has_own_body_limit"


class BodyLimitMiddleware:
    """Refuses a body past MAX_BODY_BYTES, unless its reader sets HAS_OWN_BODY_LIMIT in the scope.

    Starlette's own middleware answers in plain text, which has no error code for the app.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES and not scope.get(HAS_OWN_BODY_LIMIT):
                raise HTTPException(
                    HTTPStatus.CONTENT_TOO_LARGE,
                    f"The request body exceeds the limit of {MAX_BODY_BYTES} bytes",
                )
            return message

        await self.app(scope, receive_within_limit, send)
