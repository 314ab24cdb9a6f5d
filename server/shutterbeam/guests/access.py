"""Decides whether a request may open an event, and which of its photos it may see."""

import hmac
import re
from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from sqlalchemy import Select, false, select
from sqlalchemy.orm import Session

from shutterbeam.core.signing import compute_keyed_hash
from shutterbeam.events.models import AccessMode, Event
from shutterbeam.faces.links import read_guest_token
from shutterbeam.faces.models import GuestFace
from shutterbeam.faces.results import select_matched_photos
from shutterbeam.faces.service import find_guest_face
from shutterbeam.guests.errors import (
    EventNotAvailableError,
    InvalidSlideshowTokenError,
    PinNotEnteredError,
)
from shutterbeam.photos.errors import PhotoNotFoundError
from shutterbeam.photos.models import Photo
from shutterbeam.photos.visibility import select_guest_photos

SLUG_PATTERN = re.compile(r"[\w-]{1,64}", re.ASCII)


@dataclass(frozen=True)
class Credentials:
    """What a request presents. None of it has been checked."""

    slug: str
    pin_proof: str | None = None
    guest_token: str | None = None
    slideshow_token: str | None = None

    @cached_property
    def guest_face_id(self) -> UUID | None:
        return read_guest_token(self.guest_token)


@dataclass(frozen=True)
class Access:
    """Proof that `credentials` open `event`. Only `authorize` creates one."""

    event: Event
    credentials: Credentials
    # The slideshow token that granted access; image URLs must repeat it.
    slideshow_token: str | None = None

    @property
    def can_see_all_photos(self) -> bool:
        return self.event.access_mode != AccessMode.OWN_PHOTOS or self.slideshow_token is not None


def get_event_path(slug: str) -> str:
    return f"/e/{slug}"


def are_secrets_equal(presented: str | None, expected: str | None) -> bool:
    if presented is None or expected is None:
        return False
    return hmac.compare_digest(presented.encode(errors="replace"), expected.encode())


def create_pin_proof(event: Event) -> str:
    """Return the cookie value that shows knowledge of the PIN until the PIN changes."""
    return compute_keyed_hash(f"pin:{event.id}:{event.pin}")


def find_event(database: Session, slug: str) -> Event | None:
    if not SLUG_PATTERN.fullmatch(slug):
        return None
    return database.scalar(select(Event).where(Event.share_slug == slug))


def require_shared_event(event: Event | None, slug: str) -> Event:
    """An unknown, disabled and reset link are deliberately indistinguishable."""
    if event is None or event.share_slug != slug or not event.share_enabled:
        raise EventNotAvailableError
    return event


def authorize(found_event: Event | None, credentials: Credentials) -> Access:
    event = require_shared_event(found_event, credentials.slug)
    if event.access_mode == AccessMode.LINK:
        return Access(event, credentials)
    if credentials.slideshow_token is not None:
        if not are_secrets_equal(credentials.slideshow_token, event.slideshow_token):
            raise InvalidSlideshowTokenError("token is not this event's slideshow token")
        return Access(event, credentials, event.slideshow_token)
    if event.access_mode == AccessMode.PIN and not are_secrets_equal(
        credentials.pin_proof, create_pin_proof(event)
    ):
        raise PinNotEnteredError("The event's PIN has not been entered in this browser")
    return Access(event, credentials)


def load_access(database: Session, credentials: Credentials) -> Access:
    return authorize(find_event(database, credentials.slug), credentials)


def find_own_face(database: Session, access: Access) -> GuestFace | None:
    return find_guest_face(database, access.event, access.credentials.guest_face_id)


def select_own_photos(database: Session, access: Access) -> Select[Photo]:
    guest_face = find_own_face(database, access)
    if guest_face is None:
        return select_guest_photos(access.event.id).where(false())
    return select_matched_photos(access.event, guest_face)


def select_accessible_photos(database: Session, access: Access) -> Select[Photo]:
    if access.can_see_all_photos:
        return select_guest_photos(access.event.id)
    return select_own_photos(database, access)


def find_accessible_photo(database: Session, access: Access, photo_id: UUID) -> Photo | None:
    return database.scalar(select_accessible_photos(database, access).where(Photo.id == photo_id))


def require_photo(photo: Photo | None, photo_id: UUID) -> Photo:
    if photo is None:
        raise PhotoNotFoundError(f"Photo {photo_id} is not available")
    return photo
