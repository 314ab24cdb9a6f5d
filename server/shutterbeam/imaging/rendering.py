"""Renders the JPEG files that people see. They are upright, in sRGB, and carry no metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from shutterbeam.imaging.color_profiles import SRGB_PROFILE, ColorSpace
from shutterbeam.imaging.decoding import decode_image
from shutterbeam.imaging.geometry import Size, fit_size
from shutterbeam.imaging.grade import Grade
from shutterbeam.imaging.grading import grade_planes
from shutterbeam.imaging.planes import GradedPlanes, SourcePlanes, decode_planes, merge_planes
from shutterbeam.imaging.watermark import Watermark, apply_watermark

GRADED_LONG_EDGE = 2048
THUMBNAIL_LONG_EDGE = 512
EDITOR_PREVIEW_LONG_EDGE = 1080

SAMPLE_QUALITY = 97
FULL_SIZE_QUALITY = 92
GRADED_QUALITY = 86
THUMBNAIL_QUALITY = 80

SRGB_PROFILE_BYTES = SRGB_PROFILE.tobytes()


@dataclass(frozen=True)
class Renditions:
    graded: bytes
    thumbnail: bytes


def render_renditions(
    data: bytes,
    grade: Grade,
    watermark: Watermark | None = None,
    color_space: ColorSpace | None = None,
) -> Renditions:
    """Render `graded` and `thumbnail`. `color_space` is that of a proxy's original."""
    planes = grade_planes(decode_planes(data, GRADED_LONG_EDGE, color_space), grade)
    image = _compose_image(planes, watermark)
    thumbnail = image.resize(
        fit_size(image.size, THUMBNAIL_LONG_EDGE), Image.Resampling.HAMMING, reducing_gap=2
    )
    return Renditions(
        graded=_encode_jpeg(image, GRADED_QUALITY),
        thumbnail=_encode_jpeg(thumbnail, THUMBNAIL_QUALITY),
    )


def render_full_size(data: bytes, grade: Grade, watermark: Watermark | None = None) -> bytes:
    planes = grade_planes(decode_planes(data, None), grade)
    return _encode_jpeg(_compose_image(planes, watermark), FULL_SIZE_QUALITY)


def render_original_preview(data: bytes, color_space: ColorSpace | None = None) -> bytes:
    """Render the ungraded photo at the size of `graded`."""
    return render_preview(decode_planes(data, GRADED_LONG_EDGE, color_space), Grade())


def render_preview(source: SourcePlanes, grade: Grade, watermark: Watermark | None = None) -> bytes:
    """Render an already decoded photo, which the caller can keep for the next `grade`."""
    return _encode_jpeg(_compose_image(grade_planes(source, grade), watermark), GRADED_QUALITY)


def render_sample(data: bytes, frame_size: Size | None = None) -> bytes:
    """Reduce `data` to the size of the editor's preview, or crop it to fill `frame_size`."""
    image = decode_image(data, EDITOR_PREVIEW_LONG_EDGE)
    # Faces tend to be in the upper part of a photo.
    cropped = ImageOps.fit(image, frame_size or image.size, centering=(0.5, 0.25))
    return _encode_jpeg(cropped, SAMPLE_QUALITY)


def _compose_image(planes: GradedPlanes, watermark: Watermark | None) -> Image.Image:
    image = merge_planes(planes)
    if watermark:
        apply_watermark(image, watermark)
    return image


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, subsampling="4:2:0", icc_profile=SRGB_PROFILE_BYTES)
    return output.getvalue()
