"""Validates an uploaded file and reads its metadata without decoding its pixels."""

from dataclasses import dataclass
from datetime import datetime
from typing import BinaryIO

from PIL.ExifTags import Base

from shutterbeam.imaging.exif import ExifTags
from shutterbeam.imaging.formats import identify_format, open_image, verify_complete
from shutterbeam.imaging.geometry import get_upright_size


@dataclass(frozen=True)
class ImageInfo:
    media_type: str
    extension: str
    """Without the dot."""
    width: int
    height: int
    """`width` and `height` are those of the upright image."""
    capture_time: datetime | None
    """Naive when EXIF has no OffsetTimeOriginal."""
    camera_make: str | None
    camera_model: str | None
    camera_serial: str | None
    lens_model: str | None
    iso: int | None
    exposure_time: float | None
    """In seconds."""
    f_number: float | None
    focal_length: float | None
    """In millimetres."""


def inspect_image(file: BinaryIO, file_name: str) -> ImageInfo:
    """Describe the seekable `file` and rewind it, or raise a subclass of `ImageError`."""
    file_format = identify_format(file, file_name)
    verify_complete(file, file_format)
    with open_image(file, file_format) as image:
        tags = ExifTags(image)
        width, height = get_upright_size(image.size, tags.orientation)
    file.seek(0)
    iso = tags.get_positive_number(Base.ISOSpeedRatings)
    return ImageInfo(
        media_type=file_format.media_type,
        extension=file_format.extension,
        width=width,
        height=height,
        capture_time=tags.get_capture_time(),
        camera_make=tags.get_text(Base.Make),
        camera_model=tags.get_text(Base.Model),
        camera_serial=tags.get_text(Base.BodySerialNumber),
        lens_model=tags.get_text(Base.LensModel),
        iso=round(iso) if iso else None,
        exposure_time=tags.get_positive_number(Base.ExposureTime),
        f_number=tags.get_positive_number(Base.FNumber),
        focal_length=tags.get_positive_number(Base.FocalLength),
    )
