"""Pure functions on image files and pixels: inspection, decoding, grading and watermarking."""

from shutterbeam.imaging.color_profiles import ColorSpace
from shutterbeam.imaging.decoding import decode_image
from shutterbeam.imaging.errors import (
    CorruptImageError,
    ImageError,
    TooManyPixelsError,
    UnsupportedFormatError,
)
from shutterbeam.imaging.formats import MAX_PIXEL_COUNT
from shutterbeam.imaging.grade import FILTER_NAMES, Adjustments, FilterName, FilterStrength, Grade
from shutterbeam.imaging.inspection import ImageInfo, inspect_image
from shutterbeam.imaging.planes import SourcePlanes, decode_planes
from shutterbeam.imaging.rendering import (
    Renditions,
    render_full_size,
    render_original_preview,
    render_preview,
    render_renditions,
    render_sample,
)
from shutterbeam.imaging.watermark import Position, Watermark, normalize_logo

__all__ = [
    "FILTER_NAMES",
    "MAX_PIXEL_COUNT",
    "Adjustments",
    "ColorSpace",
    "CorruptImageError",
    "FilterName",
    "FilterStrength",
    "Grade",
    "ImageError",
    "ImageInfo",
    "Position",
    "Renditions",
    "SourcePlanes",
    "TooManyPixelsError",
    "UnsupportedFormatError",
    "Watermark",
    "decode_image",
    "decode_planes",
    "inspect_image",
    "normalize_logo",
    "render_full_size",
    "render_original_preview",
    "render_preview",
    "render_renditions",
    "render_sample",
]
