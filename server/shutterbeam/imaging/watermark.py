"""Composites a logo or an overlay on a photo."""

from dataclasses import dataclass
from functools import lru_cache
from io import BytesIO
from typing import Literal

from PIL import Image

from shutterbeam.imaging.color_profiles import convert_to_srgb, find_profile
from shutterbeam.imaging.exif import ExifTags
from shutterbeam.imaging.formats import identify_format, open_image
from shutterbeam.imaging.geometry import Size, apply_orientation, fit_size, scale_size

Position = Literal[
    "top_left",
    "top",
    "top_right",
    "left",
    "center",
    "right",
    "bottom_left",
    "bottom",
    "bottom_right",
]

# Horizontal and vertical share of the free space that precedes the logo.
ALIGNMENTS: dict[Position, tuple[float, float]] = {
    "top_left": (0, 0),
    "top": (0.5, 0),
    "top_right": (1, 0),
    "left": (0, 0.5),
    "center": (0.5, 0.5),
    "right": (1, 0.5),
    "bottom_left": (0, 1),
    "bottom": (0.5, 1),
    "bottom_right": (1, 1),
}

MARGIN_FRACTION = 0.035
LOGO_LONG_EDGE = 3000
MAX_LOGO_PIXEL_COUNT = 36_000_000


@dataclass(frozen=True)
class Watermark:
    logo: bytes
    """A PNG file, as `normalize_logo` returns it."""
    position: Position = "bottom_right"
    size: int = 20
    """Percent of the largest size at which the logo fits the photo."""
    opacity: int = 100
    """Percent."""


@dataclass(frozen=True)
class _Layer:
    pixels: Image.Image
    mask: Image.Image
    origin: tuple[int, int]


def normalize_logo(data: bytes) -> bytes | None:
    """Return `data` as an RGBA PNG in sRGB without metadata, or None if it is all transparent."""
    file = BytesIO(data)
    with open_image(file, identify_format(file), MAX_LOGO_PIXEL_COUNT) as image:
        tags = ExifTags(image)
        profile = find_profile(image, tags, None)
        resized = image.convert("RGBA").resize(fit_size(image.size, LOGO_LONG_EDGE))
    resized = apply_orientation(resized, tags.orientation)
    if resized.getbbox() is None:
        return None
    logo = convert_to_srgb(resized.convert("RGB"), profile)
    logo.putalpha(resized.getchannel("A"))
    logo.info = {}
    output = BytesIO()
    logo.save(output, "PNG", compress_level=3)
    return output.getvalue()


def apply_watermark(image: Image.Image, watermark: Watermark) -> None:
    """Draw `watermark` on the YCbCr `image`, in place."""
    # An event's photos share two sizes. Full-size layers are too large to keep.
    create_layer = _create_layer if max(image.size) > LOGO_LONG_EDGE else _get_cached_layer
    layer = create_layer(watermark, image.size)
    image.paste(layer.pixels, layer.origin, layer.mask)


def _create_layer(watermark: Watermark, photo_size: Size) -> _Layer:
    logo = Image.open(BytesIO(watermark.logo), formats=["PNG"]).convert("RGBA")
    # `size` ignores the photo's orientation, so portraits and landscapes get the same logo.
    full_scale = min(max(photo_size) / max(logo.size), min(photo_size) / min(logo.size))
    fitting_scale = min(photo_size[0] / logo.width, photo_size[1] / logo.height)
    size = scale_size(logo.size, min(full_scale * watermark.size / 100, fitting_scale))
    free_width, free_height = photo_size[0] - size[0], photo_size[1] - size[1]
    # The margin shrinks to 0 as the logo fills the photo, so an overlay meets the edges.
    margin = min(MARGIN_FRACTION * min(photo_size), free_width / 2, free_height / 2)
    horizontal_alignment, vertical_alignment = ALIGNMENTS[watermark.position]
    origin = (
        round(margin + (free_width - 2 * margin) * horizontal_alignment),
        round(margin + (free_height - 2 * margin) * vertical_alignment),
    )
    logo = logo.resize(size, Image.Resampling.LANCZOS)
    mask = logo.getchannel("A").point(lambda alpha: round(alpha * watermark.opacity / 100))
    return _Layer(logo.convert("YCbCr"), mask, origin)


_get_cached_layer = lru_cache(maxsize=8)(_create_layer)
