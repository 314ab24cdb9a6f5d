"""File names and headers of downloads."""

import re
from urllib.parse import quote

# Characters that Windows, macOS or a ZIP entry cannot have in a file name.
RESERVED_CHARACTERS = re.compile(r'[\x00-\x1f\x7f"*/:<>?\\|]')


def sanitize_file_name(file_name: str) -> str:
    return RESERVED_CHARACTERS.sub("_", file_name).strip(". ") or "photo"


def create_attachment_header(file_name: str) -> dict[str, str]:
    """Return Content-Disposition with an ASCII `filename` and the exact name in `filename*`."""
    safe_name = sanitize_file_name(file_name)
    ascii_name = re.sub(r"[^A-Za-z0-9._ -]", "_", safe_name)
    encoded_name = quote(safe_name, safe="")
    value = f"attachment; filename=\"{ascii_name}\"; filename*=UTF-8''{encoded_name}"
    return {"Content-Disposition": value}
