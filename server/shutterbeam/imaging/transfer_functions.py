"""Conversions between encoded values and linear light, both in 0..1."""

import numpy as np
from numpy.typing import NDArray

type Floats = NDArray[np.floating]

# ITU-R BT.2408: diffuse white is 203 cd/m² in PQ, and a signal of 75% in HLG.
PQ_WHITE_LUMINANCE = 203
HLG_WHITE_SCENE_LIGHT = 0.265


def decode_srgb(values: Floats) -> Floats:
    return np.where(values <= 0.04045, values / 12.92, ((values + 0.055) / 1.055) ** 2.4)


def encode_srgb(light: Floats) -> Floats:
    return np.where(light <= 0.0031308, light * 12.92, 1.055 * light ** (1 / 2.4) - 0.055)


def decode_adobe_rgb(values: Floats) -> Floats:
    return values ** (563 / 256)


def decode_pq(values: Floats) -> Floats:
    """SMPTE ST 2084, which Canon's HEIF files use, mapped to standard dynamic range."""
    power = values ** (1 / 78.84375)
    ratio = np.maximum(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power)
    return _compress_highlights(10_000 * ratio ** (1 / 0.1593017578125) / PQ_WHITE_LUMINANCE)


def decode_hlg(values: Floats) -> Floats:
    """ITU-R BT.2100 hybrid log-gamma (Sony, Nikon), mapped to standard dynamic range."""
    highlights = (np.exp((values - 0.55991073) / 0.17883277) + 0.28466892) / 12
    scene_light = np.where(values <= 0.5, values**2 / 3, highlights)
    return _compress_highlights((scene_light / HLG_WHITE_SCENE_LIGHT) ** 1.2)


def _compress_highlights(light: Floats) -> Floats:
    """Map `light`, where 1 is diffuse white, into 0..1 and leave the midtones as they are."""
    compressed: Floats = light / np.sqrt(1 + light**2)
    return compressed
