"""What a push contains."""

from collections.abc import Sequence
from itertools import batched
from pathlib import Path
from typing import Any
from uuid import UUID

from shutterbeam.core.translations import Catalog, Language
from shutterbeam.events.models import Event
from shutterbeam.faces.links import create_my_photos_url
from shutterbeam.faces.models import GuestFace
from shutterbeam.line.images import create_image_url

MAX_MESSAGES_PER_PUSH = 5

catalog = Catalog(Path(__file__).parent / "locales")


def split_into_pushes(photo_ids: Sequence[UUID], *, has_text: bool) -> list[list[UUID]]:
    """Return each push's photos. The text takes one slot of the first push."""
    first_count = MAX_MESSAGES_PER_PUSH - 1 if has_text else MAX_MESSAGES_PER_PUSH
    later_pushes = batched(photo_ids[first_count:], MAX_MESSAGES_PER_PUSH, strict=False)
    return [list(push) for push in (photo_ids[:first_count], *later_pushes)]


def create_text_message(
    event: Event, guest_face: GuestFace, message_text: str, language: Language
) -> dict[str, Any]:
    translate = catalog.get_translator(language)
    # The parameter makes LINE open the system browser, where downloads work.
    url = f"{create_my_photos_url(event, guest_face)}?openExternalBrowser=1"
    greeting = message_text or translate("default_text", event=event.name)
    return {"type": "text", "text": f"{greeting}\n\n{translate('link', url=url)}"}


def create_image_message(event: Event, photo_id: UUID) -> dict[str, Any]:
    return {
        "type": "image",
        "originalContentUrl": create_image_url(event, photo_id, "graded"),
        "previewImageUrl": create_image_url(event, photo_id, "thumbnail"),
    }
