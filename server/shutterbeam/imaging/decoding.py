"""Decodes a photo at the lowest resolution that still covers the requested size."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image

from shutterbeam.imaging.color_profiles import ColorSpace, convert_to_srgb, find_profile
from shutterbeam.imaging.exif import ExifTags
from shutterbeam.imaging.formats import JPEG, identify_format, open_image
from shutterbeam.imaging.geometry import Size, apply_orientation, fit_size
from shutterbeam.imaging.jpeg_scans import remove_end_marker


@dataclass(frozen=True)
class DecodedPhoto:
    """RGB pixels as stored. Rotation and colour conversion cost less after resizing."""

    pixels: Image.Image
    target_size: Size
    orientation: int
    profile: bytes | None


def decode_photo(
    data: bytes, long_edge: int | None, color_space: ColorSpace | None = None
) -> DecodedPhoto:
    file_format = identify_format(BytesIO(data))
    file = BytesIO(remove_end_marker(data) if file_format is JPEG else data)
    with open_image(file, file_format) as image:
        tags = ExifTags(image)
        profile = find_profile(image, tags, color_space)
        target_size = fit_size(image.size, long_edge)
        image.draft(None, target_size)
        image.load()
        pixels = _flatten_image(image)
    if pixels.mode != "RGB":
        pixels, profile = convert_to_srgb(pixels, profile), None
    # Pillow copies `info` to derived images and writes parts of it, such as comments, on save.
    pixels.info = {}
    return DecodedPhoto(pixels, target_size, tags.orientation, profile)


def decode_image(data: bytes, long_edge: int) -> Image.Image:
    """Return the upright RGB image in sRGB, reduced to at most `long_edge` pixels."""
    photo = decode_photo(data, long_edge)
    resized = photo.pixels.resize(photo.target_size, Image.Resampling.BICUBIC, reducing_gap=2)
    return convert_to_srgb(apply_orientation(resized, photo.orientation), photo.profile)


def _flatten_image(image: Image.Image) -> Image.Image:
    """Return an opaque 8-bit image in mode RGB, L or CMYK. Transparency becomes white."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image if image.mode in {"RGB", "L", "CMYK"} else image.convert("RGB")
