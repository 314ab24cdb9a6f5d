"""Finds the colour space of an image and converts it to sRGB with Little CMS."""

import struct
from collections.abc import Callable, Iterable
from functools import cache, lru_cache
from io import BytesIO
from itertools import product
from typing import Literal

import numpy as np
from PIL import Image, ImageCms

from shutterbeam.imaging.exif import ExifTags
from shutterbeam.imaging.transfer_functions import (
    Floats,
    decode_adobe_rgb,
    decode_hlg,
    decode_pq,
    decode_srgb,
)

ColorSpace = Literal["srgb", "adobe_rgb"]
type Xyz = tuple[float, float, float]
type Primaries = tuple[Xyz, Xyz, Xyz]

SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB"))

# Red, green and blue in XYZ, adapted to the D50 white of ICC profiles.
D50 = (0.9642, 1.0, 0.8249)
SRGB = ((0.43607, 0.22249, 0.01392), (0.38515, 0.71687, 0.09708), (0.14307, 0.06061, 0.7141))
ADOBE_RGB = ((0.60974, 0.31111, 0.01947), (0.20528, 0.62567, 0.06087), (0.14919, 0.06322, 0.74457))
DISPLAY_P3 = ((0.51512, 0.2412, -0.00105), (0.29198, 0.69225, 0.04189), (0.1571, 0.06657, 0.78407))
BT_2020 = ((0.67348, 0.27904, -0.00194), (0.16567, 0.67535, 0.02998), (0.12505, 0.04561, 0.79684))

# ITU-T H.273 code points, with which a HEIF file may declare its colour space.
PRIMARIES_BY_CODE = {9: BT_2020, 12: DISPLAY_P3}
TRANSFER_FUNCTION_BY_CODE = {16: decode_pq, 18: decode_hlg}

CURVE_POINT_COUNT = 1024
PROBE_COLORS = np.array([list(product(range(0, 256, 51), repeat=3))], dtype=np.uint8)


def find_profile(
    image: Image.Image, tags: ExifTags, color_space: ColorSpace | None
) -> bytes | None:
    """Return the ICC profile that `image` embeds or implies. None means sRGB.

    `color_space` is that of the original from which `image` was resized. A resizer that ignores
    EXIF's colour space labels the unconverted pixels as sRGB, so such a profile is overridden.
    """
    embedded_profile = image.info.get("icc_profile")
    is_adobe_rgb_proxy = color_space == "adobe_rgb" and not (
        embedded_profile and _build_transform(embedded_profile, "RGB")
    )
    if embedded_profile and not is_adobe_rgb_proxy:
        return bytes(embedded_profile)
    if is_adobe_rgb_proxy or tags.declares_adobe_rgb:
        return build_profile(ADOBE_RGB, decode_adobe_rgb)
    if code_points := image.info.get("nclx_profile"):
        return build_profile(
            PRIMARIES_BY_CODE.get(code_points["color_primaries"], SRGB),
            TRANSFER_FUNCTION_BY_CODE.get(code_points["transfer_characteristics"], decode_srgb),
        )
    return None


def convert_to_srgb(image: Image.Image, profile: bytes | None) -> Image.Image:
    """Return `image`, whose mode is RGB, L or CMYK, as an RGB image in sRGB."""
    if profile and (transform := _build_transform(profile, image.mode)):
        return transform.apply(image)
    return image if image.mode == "RGB" else image.convert("RGB")


@lru_cache(maxsize=8)
def _build_transform(profile: bytes, mode: str) -> ImageCms.ImageCmsTransform | None:
    """Return None if `profile` is unusable for `mode`, or is one of the many copies of sRGB."""
    try:
        transform = ImageCms.buildTransform(
            BytesIO(profile), SRGB_PROFILE, mode, "RGB", flags=ImageCms.Flags.NOCACHE
        )
    except ImageCms.PyCMSError:
        return None
    if mode == "RGB":
        converted_colors = np.asarray(transform.apply(Image.fromarray(PROBE_COLORS)), dtype=int)
        if np.abs(converted_colors - PROBE_COLORS).max() <= 1:
            return None
    return transform


@cache
def build_profile(primaries: Primaries, decode: Callable[[Floats], Floats]) -> bytes:
    """Serialize an ICC version 2 matrix profile. Pillow can create only sRGB."""
    points = np.rint(decode(np.linspace(0, 1, CURVE_POINT_COUNT)) * 0xFFFF).astype(">u2")
    curve = struct.pack(">4s4xI", b"curv", CURVE_POINT_COUNT) + points.tobytes()
    tags = {b"wtpt": b"XYZ \0\0\0\0" + _pack_xyz(D50)}
    for channel, primary in zip((b"r", b"g", b"b"), primaries, strict=True):
        tags[channel + b"XYZ"] = b"XYZ \0\0\0\0" + _pack_xyz(primary)
        tags[channel + b"TRC"] = curve

    table = struct.pack(">I", len(tags))
    offset = 128 + 4 + 12 * len(tags)
    for signature, value in tags.items():
        table += struct.pack(">4sII", signature, offset, len(value))
        offset += len(value)
    header = struct.pack(
        ">I4xI12s12x4s28x12s48x", offset, 0x0210_0000, b"mntrRGB XYZ ", b"acsp", _pack_xyz(D50)
    )
    return header + table + b"".join(tags.values())


def _pack_xyz(values: Iterable[float]) -> bytes:
    return struct.pack(">3i", *(round(value * 0x10000) for value in values))
