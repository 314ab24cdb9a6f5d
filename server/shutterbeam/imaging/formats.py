"""Identifies a file by its content and opens the accepted formats."""

import os
import struct
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import PurePosixPath
from typing import BinaryIO

from PIL import Image
from pillow_heif import register_heif_opener

from shutterbeam.imaging.errors import (
    CorruptImageError,
    TooManyPixelsError,
    UnsupportedFormatError,
)

MAX_PIXEL_COUNT = 150_000_000

Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT
register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)


@dataclass(frozen=True)
class FileFormat:
    pillow_name: str
    media_type: str
    extension: str


JPEG = FileFormat("JPEG", "image/jpeg", "jpg")
PNG = FileFormat("PNG", "image/png", "png")
HEIF = FileFormat("HEIF", "image/heif", "heic")

HEIF_BRANDS = {b"heic", b"heix", b"heim", b"heis", b"hevc", b"hevx", b"mif1", b"msf1"}
RAW_EXTENSIONS = {
    *("3FR", "ARQ", "ARW", "CR2", "CR3", "CRW", "DNG", "IIQ", "NEF", "NRW"),
    *("ORF", "PEF", "RAF", "RAW", "RW2", "RWL", "SR2", "SRF", "SRW", "X3F"),
}
VIDEO_EXTENSIONS = {"3GP", "AVI", "CRM", "M2TS", "M4V", "MOV", "MP4", "MTS", "MXF", "NEV", "WEBM"}

# (offset, bytes, format name). The first match wins.
REFUSED_SIGNATURES = (
    (4, b"ftypcrx ", "RAW (CR3)"),
    (8, b"CR\x02", "RAW (CR2)"),
    (0, b"FUJIFILM", "RAW (RAF)"),
    (0, b"II*\x00", "RAW or TIFF"),
    (0, b"MM\x00*", "RAW or TIFF"),
    (4, b"ftypavi", "AVIF"),
    (4, b"ftypqt", "video (MOV)"),
    (4, b"ftyp", "video (MP4)"),
    (8, b"AVI ", "video (AVI)"),
    (8, b"WEBP", "WebP"),
    (0, b"GIF8", "GIF"),
    (0, b"%PDF", "PDF"),
    (0, b"BM", "BMP"),
)

# What Pillow and libheif raise for malformed input.
DECODER_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError, struct.error)

SEARCH_CHUNK_BYTES = 1 << 20


def identify_format(file: BinaryIO, file_name: str = "") -> FileFormat:
    """Return the format of `file`. `file_name` serves only to name a refused format."""
    file.seek(0)
    header = file.read(16)
    if header.startswith(b"\xff\xd8\xff"):
        return JPEG
    if header.startswith(b"\x89PNG"):
        return PNG
    if header[4:8] == b"ftyp" and header[8:12] in HEIF_BRANDS:
        return HEIF
    raise UnsupportedFormatError(_name_refused_format(header, file_name))


def _name_refused_format(header: bytes, file_name: str) -> str:
    # Most RAW formats share TIFF's signature, so the extension is the more precise name.
    extension = PurePosixPath(file_name).suffix.removeprefix(".").upper()
    if extension in RAW_EXTENSIONS:
        return f"RAW ({extension})"
    if extension in VIDEO_EXTENSIONS:
        return f"video ({extension})"
    for offset, signature, format_name in REFUSED_SIGNATURES:
        if header.startswith(signature, offset):
            return format_name
    return "unknown"


@contextmanager
def open_image(
    file: BinaryIO, file_format: FileFormat, max_pixel_count: int = MAX_PIXEL_COUNT
) -> Iterator[Image.Image]:
    """Parse the header of `file`. Decoder errors inside the block become `CorruptImageError`."""
    try:
        image = Image.open(file, formats=[file_format.pillow_name])
        if image.width * image.height > max_pixel_count:
            raise TooManyPixelsError(max_pixel_count)
        yield image
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(max_pixel_count) from error
    except DECODER_ERRORS as error:
        raise CorruptImageError(f"The {file_format.pillow_name} file is damaged") from error


def verify_complete(file: BinaryIO, file_format: FileFormat) -> None:
    """Raise `CorruptImageError` if `file` is truncated. No pixels are decoded."""
    with open_image(file, file_format) as image:
        if file_format is PNG:
            image.verify()
        elif not (_has_jpeg_end_marker(file) if file_format is JPEG else _has_whole_boxes(file)):
            raise CorruptImageError(f"The {file_format.pillow_name} file is truncated")


def _has_jpeg_end_marker(file: BinaryIO) -> bool:
    # Pillow leaves `file` at the first scan, past the EXIF thumbnail and its end marker. The
    # marker need not be last: cameras append previews and padding.
    last_byte = b""
    while chunk := file.read(SEARCH_CHUNK_BYTES):
        if b"\xff\xd9" in last_byte + chunk:
            return True
        last_byte = chunk[-1:]
    return False


def _has_whole_boxes(file: BinaryIO) -> bool:
    """Return whether the ISO BMFF box that holds the pixels ends within `file`."""
    file_size = file.seek(0, os.SEEK_END)
    offset = 0
    while offset + 8 <= file_size:
        file.seek(offset)
        box_size, box_type = struct.unpack(">I4s", file.read(8))
        if box_size == 1:
            (box_size,) = struct.unpack(">Q", file.read(8))
        offset = offset + box_size if box_size else file_size
        if box_type == b"mdat":
            return offset <= file_size
    return False
