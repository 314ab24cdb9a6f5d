"""The guest's cookies. All but the language are scoped to one event's link."""

from datetime import timedelta

from fastapi import Response

from shutterbeam.core.settings import get_settings

GUEST_FACE_COOKIE = "guest_face"
LANGUAGE_COOKIE = "language"
PIN_COOKIE = "pin_proof"
VISITOR_COOKIE = "visitor"

COOKIE_LIFETIME = timedelta(days=180)


def set_cookie(response: Response, name: str, value: str, path: str) -> None:
    response.set_cookie(
        name,
        value,
        max_age=int(COOKIE_LIFETIME.total_seconds()),
        path=path,
        secure=get_settings().public_base_url.startswith("https://"),
        httponly=True,
        # Strict would drop the cookies when the guest arrives from a chat app or a QR scanner.
        samesite="lax",
    )
