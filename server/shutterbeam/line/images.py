"""The URLs from which LINE fetches photos. They need no PIN, and last as long as the link."""

from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shutterbeam.core.settings import get_settings
from shutterbeam.core.signing import sign_token, verify_token
from shutterbeam.events.models import Event
from shutterbeam.photos.errors import PhotoNotFoundError
from shutterbeam.photos.models import Photo
from shutterbeam.photos.visibility import select_guest_photos

TOKEN_PURPOSE = "line_image"

# At 2048 px and 512 px, even noise stays below LINE's limits of 10 MB and 1 MB.
type ImageName = Literal["graded", "thumbnail"]


def create_image_url(event: Event, photo_id: UUID, image_name: ImageName) -> str:
    token = sign_token(TOKEN_PURPOSE, [event.share_slug, photo_id.hex])
    return f"{get_settings().public_base_url}/line/images/{token}/{image_name}.jpg"


def get_linked_photo(database: Session, token: str) -> Photo:
    photo = None
    if payload := verify_token(TOKEN_PURPOSE, token):
        share_slug, photo_id = payload
        event_id = database.scalar(
            select(Event.id).where(Event.share_slug == share_slug, Event.share_enabled)
        )
        if event_id:
            photo = database.scalar(select_guest_photos(event_id).where(Photo.id == UUID(photo_id)))
    database.commit()
    if photo is None:
        raise PhotoNotFoundError("The photo is not available")
    return photo
