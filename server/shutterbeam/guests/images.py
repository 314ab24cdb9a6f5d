"""The images that guest pages display, and the in-process cache of the small ones."""

import asyncio
import math
from dataclasses import dataclass
from enum import StrEnum
from io import BytesIO

from cachetools import TTLCache
from fastapi.concurrency import run_in_threadpool
from PIL import Image

from shutterbeam.imaging import decode_image
from shutterbeam.photos.models import Photo
from shutterbeam.photos.renditions import Rendition, read_rendition

# This also bounds how long a deleted photo's thumbnail stays in memory.
CACHE_SECONDS = 15 * 60
COVER_QUALITY = 62
# The first visitor waits for the encoder. Its default effort of 4 takes twice as long.
COVER_ENCODER_EFFORT = 2


class ImageName(StrEnum):
    THUMBNAIL = "thumbnail"
    GRADED = "graded"
    COVER_SMALL = "cover_small"
    COVER_LARGE = "cover_large"


@dataclass(frozen=True)
class CoverSize:
    long_edge: int
    target_bytes: int


# The cover decides how soon the page looks loaded, so it is a lighter copy of `graded`.
COVER_SIZES = {
    ImageName.COVER_SMALL: CoverSize(1200, 75_000),
    ImageName.COVER_LARGE: CoverSize(1800, 125_000),
}


def get_media_type(image_name: ImageName) -> str:
    return "image/webp" if image_name in COVER_SIZES else "image/jpeg"


def encode_webp(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "WEBP", quality=COVER_QUALITY, method=COVER_ENCODER_EFFORT)
    return output.getvalue()


def render_cover(graded: bytes, size: CoverSize) -> bytes:
    """Encode at `long_edge`, or smaller if a detailed photo would exceed `target_bytes`."""
    cover = encode_webp(decode_image(graded, size.long_edge))
    if len(cover) <= size.target_bytes:
        return cover
    # The byte count is roughly proportional to the pixel count.
    long_edge = round(size.long_edge * math.sqrt(size.target_bytes / len(cover)))
    return encode_webp(decode_image(graded, long_edge))


def load_image(photo: Photo, image_name: ImageName) -> bytes:
    if image_name in COVER_SIZES:
        return render_cover(read_rendition(photo, Rendition.GRADED), COVER_SIZES[image_name])
    return read_rendition(photo, image_name)


class ImageCache:
    """Holds recent thumbnails and covers. It knows nothing of access; the caller checks that."""

    def __init__(self, max_bytes: int) -> None:
        self.images: TTLCache[str, bytes] = TTLCache(max_bytes, CACHE_SECONDS, getsizeof=len)
        self.loading_tasks: dict[str, asyncio.Task[bytes]] = {}

    async def read(self, photo: Photo, image_name: ImageName) -> bytes:
        """Concurrent requests for one image share one read from storage."""
        # A regrade changes the key, so an entry is never stale.
        key = photo.get_rendition_key(image_name)
        image = self.images.get(key)
        if image is not None:
            return image
        if key not in self.loading_tasks:
            self.loading_tasks[key] = asyncio.create_task(self.load(key, photo, image_name))
        return await asyncio.shield(self.loading_tasks[key])

    async def load(self, key: str, photo: Photo, image_name: ImageName) -> bytes:
        try:
            image = await run_in_threadpool(load_image, photo, image_name)
        finally:
            del self.loading_tasks[key]
        # One graded image would evict a dozen thumbnails.
        if image_name != ImageName.GRADED:
            self.images[key] = image
        return image
