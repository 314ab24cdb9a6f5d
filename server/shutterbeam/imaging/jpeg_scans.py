"""Makes a JPEG scan that ends too early a decoding error.

When libjpeg reaches a marker before the last block, it fills the rest of the image with grey and
only warns, and Pillow discards warnings. Without the marker it runs out of input instead, which
Pillow reports as a truncated file.
"""

import re
from io import BytesIO

from PIL import Image

from shutterbeam.imaging.formats import JPEG, open_image

START_OF_SCAN = b"\xff\xda"
# Inside a scan, 0xFF precedes only a stuffed zero, a restart marker or another 0xFF.
END_OF_SCAN_PATTERN = re.compile(rb"\xff[^\x00\xd0-\xd7\xff]")
# The decoder reads a few bytes ahead. These bits hold no valid code, and last for about 7 blocks.
READ_AHEAD_PADDING = b"\xff\x00" * 32


def remove_end_marker(data: bytes) -> bytes:
    """Cut the JPEG file `data` at the end of its scan. A file with several scans is unchanged."""
    file = BytesIO(data)
    with open_image(file, JPEG) as image:
        # Pillow leaves `file` after the header of the first scan.
        scan_offset = file.tell()
        if not _has_single_scan(image, data, scan_offset):
            return data
    marker = END_OF_SCAN_PATTERN.search(data, scan_offset)
    return b"".join([memoryview(data)[: marker.start()], READ_AHEAD_PADDING]) if marker else data


def _has_single_scan(image: Image.Image, data: bytes, scan_offset: int) -> bool:
    """Return whether the file is sequential and its first scan holds every component."""
    header_byte_count = 8 + 2 * len(image.getbands())
    has_every_component = data.startswith(START_OF_SCAN, scan_offset - header_byte_count)
    return has_every_component and not image.info.get("progressive")
