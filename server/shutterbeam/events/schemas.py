import datetime
import unicodedata
from typing import Annotated, Self
from uuid import UUID

from pydantic import BeforeValidator, Field, model_validator

from shutterbeam.core.schemas import MAX_YEAR, MIN_YEAR, Schema, SingleLine, TimeZoneName
from shutterbeam.events.models import AccessMode, DownloadSize, EventStatus


def normalize_pin(value: object) -> object:
    """Remove spaces, and convert full-width and Thai digits to ASCII."""
    if not isinstance(value, str):
        return value
    characters = "".join(value.split())
    return "".join(str(unicodedata.digit(character, character)) for character in characters)


EventName = Annotated[str, Field(min_length=1, max_length=80), SingleLine]
EventDate = Annotated[
    datetime.date, Field(ge=datetime.date(MIN_YEAR, 1, 1), le=datetime.date(MAX_YEAR, 12, 31))
]
Pin = Annotated[str, Field(pattern=r"^[0-9]{4,8}$"), BeforeValidator(normalize_pin)]


class EventCreate(Schema):
    name: EventName
    date: EventDate
    time_zone: TimeZoneName = "UTC"
    default_preset_id: UUID | None = None
    face_search_enabled: bool = False
    line_enabled: bool = False


class EventUpdate(Schema):
    """Only the fields that are sent change."""

    name: EventName | None = None
    date: EventDate | None = None
    time_zone: TimeZoneName | None = None
    default_preset_id: UUID | None = None
    face_search_enabled: bool | None = None
    line_enabled: bool | None = None
    is_archived: bool | None = None
    share_enabled: bool | None = None
    access_mode: AccessMode | None = None
    pin: Pin | None = None
    review_enabled: bool | None = None
    download_size: DownloadSize | None = None
    download_all_enabled: bool | None = None
    cover_photo_id: UUID | None = None

    @model_validator(mode="after")
    def reject_null_in_required_fields(self) -> Self:
        for field_name in self.model_fields_set - {"default_preset_id", "pin", "cover_photo_id"}:
            if getattr(self, field_name) is None:
                raise ValueError(f"{EventUpdate.model_fields[field_name].alias} must not be null")
        return self


class Cover(Schema):
    id: UUID
    version: int


class EventResponse(Schema):
    id: UUID
    owner_id: UUID
    name: str
    date: datetime.date
    time_zone: str
    status: EventStatus
    default_preset_id: UUID | None
    face_search_enabled: bool
    line_enabled: bool
    share_slug: str
    share_enabled: bool
    share_url: str
    slideshow_url: str
    access_mode: AccessMode
    pin: str | None
    review_enabled: bool
    download_size: DownloadSize
    download_all_enabled: bool
    cover_photo_id: UUID | None
    cover: Cover | None = None
    photo_count: int
    created_at: datetime.datetime
