from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, computed_field, model_validator

from shutterbeam.core.schemas import Page, Schema, SingleLine, Timestamp
from shutterbeam.photos.models import PhotoSource, PhotoStatus

MAX_SELECTION_SIZE = 1000

ExifText = Annotated[str, Field(max_length=255), SingleLine]
PixelCount = Annotated[int, Field(ge=1, le=65535)]


class UploadFields(Schema):
    file_name: Annotated[str, Field(min_length=1, max_length=255), SingleLine]
    taken_at: Timestamp | None = Field(None, description="Used if EXIF has no capture time")
    session_id: UUID | None = None
    source: Literal["camera", "import"] = "camera"
    is_hidden: bool = False
    variant: Literal["original", "proxy"] = "original"

    # A proxy has lost its EXIF data, so these fields describe its original.
    original_sha256: Annotated[str, Field(pattern=r"^[0-9a-fA-F]{64}$")] | None = None
    capture_time: datetime | None = Field(None, description="Has an offset only if EXIF has one")
    camera_serial: ExifText | None = None
    camera_model: ExifText | None = None
    color_space: Literal["srgb", "adobe_rgb"] | None = None
    width: PixelCount | None = None
    height: PixelCount | None = None

    @model_validator(mode="after")
    def require_original_hash_for_proxy(self) -> Self:
        if self.variant == "proxy" and self.original_sha256 is None:
            raise ValueError("variant=proxy requires originalSha256")
        return self


class CameraMetadata(Schema):
    camera_make: str | None = None
    camera_model: str | None = None
    lens_model: str | None = None
    iso: int | None = None
    exposure_time: float | None = None
    f_number: float | None = None
    focal_length: float | None = None


class PhotoResponse(Schema):
    id: UUID
    event_id: UUID
    session_id: UUID | None
    source: PhotoSource
    file_name: str
    original_key: str | None
    graded_key: str | None
    preset_id: UUID | None
    width: int
    height: int
    byte_count: int
    taken_at: datetime
    status: PhotoStatus
    attempts: int
    error: str | None
    sha256: str
    is_hidden: bool
    is_approved: bool
    version: int
    camera_metadata: CameraMetadata = Field(
        validation_alias="camera_metadata", serialization_alias="metadata"
    )
    created_at: datetime


class UploadResponse(PhotoResponse):
    revision: int = Field(exclude=True)

    @computed_field(description="The `since` value that reports this photo's later changes")  # type: ignore[prop-decorator]
    @property
    def cursor(self) -> str:
        return str(self.revision)


class PhotoPage(Page[PhotoResponse]):
    deleted_ids: list[UUID]
    change_cursor: str = Field(description="The `since` value that reports later changes")


class PhotoFilter(Schema):
    source: PhotoSource | None = None
    session_id: UUID | None = None
    status: PhotoStatus | None = None
    awaiting_review: bool = False


class PhotoUpdate(Schema):
    is_hidden: bool | None = None
    is_approved: bool | None = None


class PhotoSelection(Schema):
    photo_ids: list[UUID] = Field(max_length=MAX_SELECTION_SIZE)


class ReapplyProgress(Schema):
    total_count: int
    remaining_count: int


class ExportKind(StrEnum):
    ORIGINALS = "originals"
    GRADED = "graded"
    GRADED_UNMARKED = "graded_unmarked"


class ExportRequest(Schema):
    kind: ExportKind


class ExportResponse(Schema):
    url: str
    photo_count: int
    missing_original_count: int
