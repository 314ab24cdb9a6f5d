"""Interprets the names under which cameras and FTP clients store files."""

import re
from pathlib import PureWindowsPath

from shutterbeam.core.schemas import normalize_line
from shutterbeam.imaging.formats import RAW_EXTENSIONS, VIDEO_EXTENSIONS

# The name is part of a spool file's name, which file systems limit to 255 bytes.
MAX_NAME_BYTES = 200
PHOTO_EXTENSIONS = {"HEIC", "HEIF", "HIF", "JPE", "JPEG", "JPG", "MPO", "PNG"}
# A THM file is a video's thumbnail. Its content is JPEG, so only its name tells it from a photo.
DISCARDED_EXTENSIONS = {*RAW_EXTENSIONS, *VIDEO_EXTENSIONS, "THM"}
TEMPORARY_AFFIXES = re.compile(r"^[.~]+|(\.(filepart|part|partial|temp|tmp)|~)$", re.IGNORECASE)


def extract_file_name(path: str) -> str:
    """A long name keeps its end, which has the frame number and the extension."""
    name = str(normalize_line(PureWindowsPath(path.replace("\0", "")).name))
    return name.encode()[-MAX_NAME_BYTES:].decode(errors="ignore").strip() or "photo"


def remove_temporary_affixes(file_name: str) -> str:
    return TEMPORARY_AFFIXES.sub("", file_name).strip() or file_name


def get_extension(file_name: str) -> str:
    return remove_temporary_affixes(file_name).rpartition(".")[2].upper()


def is_photo_name(file_name: str) -> bool:
    return get_extension(file_name) in PHOTO_EXTENSIONS


def is_discarded_name(file_name: str) -> bool:
    return get_extension(file_name) in DISCARDED_EXTENSIONS


def is_temporary_name(file_name: str) -> bool:
    """Return whether the client is likely to rename the file after its transfer."""
    return bool(TEMPORARY_AFFIXES.search(file_name)) or not is_photo_name(file_name)
