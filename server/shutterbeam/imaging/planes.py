"""The layout in which photos are graded: luma at full resolution, colour at half.

Every rendition is a 4:2:0 JPEG, which stores colour at half resolution. Resizing and grading
colour at that resolution handles a quarter of the pixels.
"""

from dataclasses import dataclass

from PIL import Image

from shutterbeam.imaging.color_profiles import ColorSpace
from shutterbeam.imaging.decoding import decode_photo
from shutterbeam.imaging.geometry import apply_orientation


@dataclass(frozen=True)
class SourcePlanes:
    """An upright, ungraded photo at its output size, in the colour space of `profile`."""

    luma: Image.Image
    color: Image.Image
    profile: bytes | None


@dataclass(frozen=True)
class GradedPlanes:
    """The Y, Cb and Cr planes of a photo in sRGB."""

    luma: Image.Image
    blue_chroma: Image.Image
    red_chroma: Image.Image


def decode_planes(
    data: bytes, long_edge: int | None, color_space: ColorSpace | None = None
) -> SourcePlanes:
    """Decode `data`, reduced to at most `long_edge` pixels. None keeps the full size."""
    photo = decode_photo(data, long_edge, color_space)
    width, height = photo.target_size
    luma = photo.pixels.convert("L").resize(
        (width, height), Image.Resampling.BICUBIC, reducing_gap=2
    )
    color = photo.pixels.resize(
        ((width + 1) // 2, (height + 1) // 2), Image.Resampling.HAMMING, reducing_gap=1
    )
    return SourcePlanes(
        luma=apply_orientation(luma, photo.orientation),
        color=apply_orientation(color, photo.orientation),
        profile=photo.profile,
    )


def merge_planes(planes: GradedPlanes) -> Image.Image:
    """Return a YCbCr image. The JPEG encoder averages the repeated chroma samples back to one."""
    chroma_planes = [
        chroma.resize(planes.luma.size, Image.Resampling.NEAREST)
        for chroma in (planes.blue_chroma, planes.red_chroma)
    ]
    return Image.merge("YCbCr", [planes.luma, *chroma_planes])
