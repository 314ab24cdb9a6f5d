"""The signed token that identifies a guest who searched, in a cookie or a "My photos" link."""

from uuid import UUID

from shutterbeam.core.signing import sign_token, verify_token
from shutterbeam.events.models import Event
from shutterbeam.faces.models import GuestFace

TOKEN_PURPOSE = "guest_face"


def create_guest_token(guest_face: GuestFace) -> str:
    return sign_token(TOKEN_PURPOSE, guest_face.id.hex)


def read_guest_token(token: str | None) -> UUID | None:
    """Return the GuestFace id that `token` names. That row may have been deleted since."""
    payload = verify_token(TOKEN_PURPOSE, token) if token else None
    return UUID(payload) if payload else None


def create_my_photos_url(event: Event, guest_face: GuestFace) -> str:
    """Return a link that opens the guest's "My photos" in any browser.

    Deleting the guest's face data, or disabling or resetting the event's link, revokes it.
    """
    return f"{event.share_url}/me/{create_guest_token(guest_face)}"
