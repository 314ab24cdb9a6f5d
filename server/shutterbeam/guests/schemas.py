from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from shutterbeam.core.schemas import MultiLine, Page, Schema
from shutterbeam.line.schemas import GuestLink

MAX_REASON_LENGTH = 500


class GuestPhoto(Schema):
    id: UUID
    width: int
    height: int
    # With the offset of the event's time zone.
    taken_at: datetime
    thumbnail_url: str
    graded_url: str
    download_url: str | None


class SlideshowPhoto(Schema):
    id: UUID
    version: int
    width: int
    height: int


class GuestPhotoPage(Page[GuestPhoto]):
    # The `since` from which the socket reports every change to this page.
    revision: int


class TimelineHour(Schema):
    start: datetime
    count: int


class Timeline(Schema):
    hours: list[TimelineHour]


class MyPhotos(Schema):
    matches: list[GuestPhoto]
    candidates: list[GuestPhoto]
    share_url: str
    line: GuestLink


class FaceSearchFields(Schema):
    consent: bool = False


class CoverUrls(Schema):
    small_url: str
    large_url: str


class SummaryMessage(Schema):
    type: Literal["summary"] = "summary"
    photo_count: int | None
    is_live: bool
    cover: CoverUrls | None
    # Changes with any setting that the page was rendered from.
    settings_version: str


class PhotosMessage(Schema):
    type: Literal["photos"] = "photos"
    revision: int
    items: list[GuestPhoto]
    removed_ids: list[UUID]


class NoticeMessage(Schema):
    """Tells the page to fetch something again: its matches, the slideshow or everything."""

    type: Literal["matches", "slideshow", "reset"]


class GalleryData(Schema):
    """What the gallery page's script starts from."""

    messages: dict[str, str]
    event_path: str
    event_name: str
    revision: int
    settings_version: str
    is_search_open: bool
    first_page: GuestPhotoPage | None
    hours: list[TimelineHour]
    my_photos: MyPhotos | None
    linked_photo: GuestPhoto | None


class RemovalRequestCreate(Schema):
    reason: Annotated[str, Field(max_length=MAX_REASON_LENGTH), MultiLine] = ""


class RequestedPhoto(Schema):
    id: UUID
    version: int
    file_name: str
    width: int
    height: int


class RemovalRequestResponse(Schema):
    id: UUID
    photo: RequestedPhoto
    reason: str
    created_at: datetime
