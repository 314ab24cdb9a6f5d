"""Reads EXIF tags. A malformed or missing value is None, never an error."""

import math
import re
from datetime import datetime
from numbers import Real

from PIL import Image
from PIL.ExifTags import IFD, Base, Interop

from shutterbeam.imaging.formats import DECODER_ERRORS

MAX_TEXT_LENGTH = 80
# Cameras whose clock was never set write dates that no digital photo can have.
CAPTURE_YEARS = range(1971, 2200)

DATE_TIME_PATTERN = re.compile(r"(\d{4})\D(\d\d)\D(\d\d)\D(\d\d):(\d\d):(\d\d)", re.ASCII)
OFFSET_PATTERN = re.compile(r"[+-](0\d|1[0-4]):[0-5]\d", re.ASCII)


class ExifTags:
    def __init__(self, image: Image.Image) -> None:
        self._values: dict[int, object] = {}
        self._interop_index: object = None
        # `Image.getexif` is avoided because it decodes a whole PNG.
        exif = Image.Exif()
        try:
            exif.load(image.info.get("exif") or b"")
            self._values.update(exif)
            self._values.update(exif.get_ifd(IFD.Exif))
            if IFD.Interop in self._values:
                self._interop_index = exif.get_ifd(IFD.Interop).get(Interop.InteropIndex)
        except (*DECODER_ERRORS, KeyError, TypeError):
            # The tags read so far stay usable, and so does the photo.
            return

    @property
    def orientation(self) -> int:
        """1 to 8. Always 1 for HEIF, whose decoder applies the container's rotation."""
        value = self._values.get(Base.Orientation)
        return value if isinstance(value, int) and 1 <= value <= 8 else 1

    @property
    def declares_adobe_rgb(self) -> bool:
        return self._interop_index == "R03"

    def get_text(self, tag: Base) -> str | None:
        value = self._values.get(tag)
        if not isinstance(value, str):
            return None
        printable_text = "".join(filter(str.isprintable, value.partition("\0")[0]))
        return printable_text.strip()[:MAX_TEXT_LENGTH] or None

    def get_positive_number(self, tag: Base) -> float | None:
        value = self._values.get(tag)
        if isinstance(value, tuple) and value:
            value = value[0]
        if not isinstance(value, Real):
            return None
        number = float(value)
        return number if math.isfinite(number) and 0 < number < 2**31 else None

    def get_capture_time(self) -> datetime | None:
        """Return DateTimeOriginal with its own sub-seconds and offset; naive without an offset."""
        match = DATE_TIME_PATTERN.match(self.get_text(Base.DateTimeOriginal) or "")
        if not match or int(match[1]) not in CAPTURE_YEARS:
            return None
        timestamp = "{}-{}-{}T{}:{}:{}".format(*match.groups())
        subseconds = self.get_text(Base.SubsecTimeOriginal) or ""
        if subseconds.isdecimal():
            timestamp += f".{subseconds}"
        offset = self.get_text(Base.OffsetTimeOriginal) or ""
        if OFFSET_PATTERN.fullmatch(offset):
            timestamp += offset
        try:
            return datetime.fromisoformat(timestamp)
        except ValueError:
            return None
