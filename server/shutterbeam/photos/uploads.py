"""Validates an incoming file and describes it, without the database or storage."""

import hashlib
import os
import unicodedata
from dataclasses import dataclass, replace
from datetime import datetime
from pathlib import PureWindowsPath
from typing import BinaryIO
from uuid import UUID
from zoneinfo import ZoneInfo

from shutterbeam.core.database import get_current_time
from shutterbeam.core.errors import FileTooLargeError
from shutterbeam.core.schemas import MAX_YEAR, MIN_YEAR
from shutterbeam.imaging import ColorSpace, ImageInfo, inspect_image
from shutterbeam.photos.errors import EmptyFileError
from shutterbeam.photos.models import PhotoSource
from shutterbeam.photos.schemas import UploadFields

MAX_FILE_BYTES = 100 * 1024 * 1024


@dataclass(frozen=True)
class Upload:
    file: BinaryIO
    byte_count: int
    file_name: str
    source: PhotoSource
    # For a proxy, `image` and `sha256` describe the original.
    image: ImageInfo
    sha256: str
    is_proxy: bool
    proxy_color_space: ColorSpace | None
    reported_time: datetime | None
    session_id: UUID | None
    is_hidden: bool

    @property
    def camera_body(self) -> str:
        return self.image.camera_serial or self.image.camera_model or ""

    def get_taken_at(self, zone: ZoneInfo) -> datetime:
        """Return the EXIF time, in `zone` if it has no offset, or else the client's time or now."""
        exif_time = self.image.capture_time
        if exif_time is None:
            return self.reported_time or get_current_time()
        return exif_time if exif_time.tzinfo else exif_time.replace(tzinfo=zone)


def inspect_upload(file: BinaryIO, fields: UploadFields, source: PhotoSource) -> Upload:
    """Raise an ApiError that names the cause if the file is not a complete, supported image."""
    # PureWindowsPath splits on both kinds of slash.
    file_name = unicodedata.normalize("NFC", PureWindowsPath(fields.file_name).name) or "photo"
    byte_count = file.seek(0, os.SEEK_END)
    if byte_count == 0:
        raise EmptyFileError(f"{file_name} is empty")
    if byte_count > MAX_FILE_BYTES:
        raise FileTooLargeError(f"{file_name} exceeds the limit of {MAX_FILE_BYTES} bytes")
    file.seek(0)
    image = inspect_image(file, file_name)

    is_proxy = fields.variant == "proxy"
    if is_proxy and fields.original_sha256:
        sha256 = fields.original_sha256.lower()
        image = describe_original(image, fields)
    else:
        sha256 = hashlib.file_digest(file, "sha256").hexdigest()  # type: ignore[arg-type]
    if image.capture_time and not MIN_YEAR <= image.capture_time.year <= MAX_YEAR:
        image = replace(image, capture_time=None)

    return Upload(
        file=file,
        byte_count=byte_count,
        file_name=file_name,
        source=source,
        image=image,
        sha256=sha256,
        is_proxy=is_proxy,
        proxy_color_space=fields.color_space if is_proxy else None,
        reported_time=fields.taken_at,
        session_id=fields.session_id,
        is_hidden=fields.is_hidden,
    )


def describe_original(proxy: ImageInfo, fields: UploadFields) -> ImageInfo:
    return replace(
        proxy,
        width=fields.width or proxy.width,
        height=fields.height or proxy.height,
        capture_time=fields.capture_time,
        camera_serial=fields.camera_serial,
        camera_model=fields.camera_model,
    )
