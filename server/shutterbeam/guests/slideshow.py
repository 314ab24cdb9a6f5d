"""What a slideshow displays, on a venue screen and in the owner's app."""

from uuid import UUID

from sqlalchemy.orm import Session

from shutterbeam.core.schemas import Schema
from shutterbeam.core.translations import Language
from shutterbeam.events.models import AccessMode, Event
from shutterbeam.faces.retention import SearchState, get_search_state
from shutterbeam.guests.access import Access, get_event_path
from shutterbeam.guests.live.queries import fetch_guest_changes
from shutterbeam.guests.photo_lists import create_image_url
from shutterbeam.guests.rendering import get_script_messages
from shutterbeam.guests.schemas import SlideshowPhoto
from shutterbeam.photos.models import Photo
from shutterbeam.photos.visibility import select_guest_photos
from shutterbeam.slideshows.schemas import SlideshowSettings
from shutterbeam.slideshows.service import get_slideshow_settings


class SlideshowFeed(Schema):
    # The `since` of the next request.
    revision: int
    # `items` is then every visible photo, newest capture first. Otherwise it is in change order.
    is_snapshot: bool
    items: list[SlideshowPhoto]
    removed_ids: list[UUID]


class VenuePhoto(Schema):
    """The fields of GuestPhoto that a slideshow uses."""

    id: UUID
    width: int
    height: int
    graded_url: str


class VenueSettings(SlideshowSettings):
    event_name: str
    access_mode: AccessMode
    is_search_open: bool


class VenueData(Schema):
    """What the venue page's script starts from."""

    messages: dict[str, str]
    event_path: str
    revision: int
    settings: VenueSettings
    photos: list[VenuePhoto]


def list_visible_photos(database: Session, event: Event) -> list[SlideshowPhoto]:
    """Read plain rows, because an event's thousands of Photo objects are slow to build."""
    rows = database.execute(
        select_guest_photos(event.id)
        .with_only_columns(Photo.id, Photo.version, Photo.width, Photo.height)
        .order_by(Photo.taken_at.desc(), Photo.id.desc())
    )
    return [
        SlideshowPhoto(id=photo_id, version=version, width=width, height=height)
        for photo_id, version, width, height in rows.all()
    ]


def fetch_feed(database: Session, event: Event, since: int | None) -> SlideshowFeed:
    """Return the changes after `since`, or a snapshot if it is None or too far behind."""
    if since is not None and (changes := fetch_guest_changes(database, event, since)).is_complete:
        return SlideshowFeed(
            revision=changes.revision,
            is_snapshot=False,
            items=[SlideshowPhoto.model_validate(photo) for photo in changes.photos],
            removed_ids=changes.removed_ids,
        )
    photos = list_visible_photos(database, event)
    return SlideshowFeed(revision=event.revision, is_snapshot=True, items=photos, removed_ids=[])


def describe_venue_settings(database: Session, event: Event) -> VenueSettings:
    return VenueSettings(
        **get_slideshow_settings(database, event.id).model_dump(),
        event_name=event.name,
        access_mode=event.access_mode,
        is_search_open=get_search_state(event) == SearchState.OPEN,
    )


def create_venue_data(database: Session, access: Access, language: Language) -> VenueData:
    event = access.event
    return VenueData(
        messages=get_script_messages(language),
        event_path=get_event_path(event.share_slug),
        revision=event.revision,
        settings=describe_venue_settings(database, event),
        photos=[
            VenuePhoto(
                id=photo.id,
                width=photo.width,
                height=photo.height,
                graded_url=create_image_url(access, photo, "graded"),
            )
            for photo in list_visible_photos(database, event)
        ],
    )
