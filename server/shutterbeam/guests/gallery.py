"""Collects what the templates of an event's pages need."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from shutterbeam.branding.service import get_studio
from shutterbeam.core.pagination import PageRequest
from shutterbeam.core.settings import get_settings
from shutterbeam.core.translations import Language
from shutterbeam.events.models import AccessMode, DownloadSize, Event
from shutterbeam.faces.retention import (
    RETENTION_DAYS,
    SearchState,
    get_deletion_time,
    get_search_state,
)
from shutterbeam.guests.access import Access, find_accessible_photo, find_own_face, get_event_path
from shutterbeam.guests.downloads import can_download_all
from shutterbeam.guests.photo_lists import (
    create_image_url,
    describe_photo,
    list_my_photos,
    list_photos,
)
from shutterbeam.guests.rendering import get_script_messages
from shutterbeam.guests.schemas import MAX_REASON_LENGTH, GalleryData
from shutterbeam.guests.summary import describe_summary, summarize_event
from shutterbeam.photos.models import Photo


@dataclass(frozen=True)
class LinkPreview:
    url: str
    image_url: str | None = None


def create_event_context(database: Session, event: Event) -> dict[str, Any]:
    """Return the variables of event.html. Its link preview has no photo."""
    return {
        "event": event,
        "event_path": get_event_path(event.share_slug),
        "studio": get_studio(database, event),
        "preview": LinkPreview(event.share_url),
        "search_state": get_search_state(event),
        "deletion_date": get_deletion_time(event).date(),
        "retention_days": RETENTION_DAYS,
    }


def create_link_preview(
    access: Access, linked_photo: Photo | None, cover: Photo | None
) -> LinkPreview:
    event = access.event
    photo = linked_photo or cover
    if photo is None or event.access_mode != AccessMode.LINK:
        return LinkPreview(event.share_url)
    return LinkPreview(
        f"{event.share_url}?photo={photo.id}" if linked_photo else event.share_url,
        get_settings().public_base_url + create_image_url(access, photo, "graded"),
    )


def list_tabs(access: Access) -> list[str]:
    if not access.can_see_all_photos:
        return ["mine"]
    return ["all", "mine"] if access.event.face_search_enabled else ["all"]


def create_gallery_context(
    database: Session,
    access: Access,
    language: Language,
    photo_id: UUID | None,
    requested_tab: str | None,
) -> dict[str, Any]:
    event = access.event
    has_all_photos = access.can_see_all_photos
    summary = summarize_event(database, event)
    summary_message = describe_summary(access, summary)
    hours = summary.hours if has_all_photos else []
    guest_face = find_own_face(database, access)
    linked_photo = find_accessible_photo(database, access, photo_id) if photo_id else None
    tabs = list_tabs(access)
    return create_event_context(database, event) | {
        "preview": create_link_preview(access, linked_photo, summary.cover),
        "summary": summary_message,
        "tabs": tabs,
        "selected_tab": requested_tab if requested_tab in tabs else tabs[0],
        "has_all_photos": has_all_photos,
        "has_many_days": len({hour.start.date() for hour in hours}) > 1,
        "can_download": event.download_size != DownloadSize.OFF,
        "can_download_all": can_download_all(access),
        "max_reason_length": MAX_REASON_LENGTH,
        "page_data": GalleryData(
            messages=get_script_messages(language),
            event_path=get_event_path(event.share_slug),
            event_name=event.name,
            revision=event.revision,
            settings_version=summary_message.settings_version,
            is_search_open=get_search_state(event) == SearchState.OPEN,
            first_page=list_photos(database, access, PageRequest()) if has_all_photos else None,
            hours=hours,
            my_photos=list_my_photos(database, access, guest_face) if guest_face else None,
            linked_photo=describe_photo(access, linked_photo) if linked_photo else None,
        ),
    }
