"""The ten adjustments that depend only on a pixel's own colour.

`colors` is an array of shape (3, n) with sRGB values in 0..1. Every curve is a monotonic
polynomial or rational function, so no setting produces a step or reverses two tones.
"""

import numpy as np

from shutterbeam.imaging.grade import Adjustments
from shutterbeam.imaging.transfer_functions import Floats, decode_srgb, encode_srgb

# JPEG's conversion from RGB to luma, blue chroma and red chroma.
YCBCR_WEIGHTS = (
    (0.299, 0.587, 0.114),
    (-0.168736, -0.331264, 0.5),
    (0.5, -0.418688, -0.081312),
)
LUMINANCE_WEIGHTS = np.array([0.2126, 0.7152, 0.0722])

# Gain in stops for red, green and blue at a slider value of 100.
EXPOSURE_STOPS = 2.0
TEMPERATURE_STOPS = np.array([0.5, 0.0, -0.85])
TINT_STOPS = np.array([0.2, -0.25, 0.3])

# Skin of every complexion lies near this angle in the Cb-Cr plane.
SKIN_HUE_DEGREES = 130
SKIN_HUE_TOLERANCE_DEGREES = 28

EPSILON = 1e-5


def apply_adjustments(colors: Floats, adjustments: Adjustments) -> Floats:
    colors = _adjust_light(colors, adjustments)
    colors = _adjust_tonal_ranges(colors, adjustments.shadows / 100, adjustments.highlights / 100)
    colors = _adjust_contrast(colors, adjustments.contrast / 100)
    colors = _adjust_end_points(colors, adjustments.blacks / 100, adjustments.whites / 100)
    return _adjust_chroma(colors, adjustments.vibrance / 100, adjustments.saturation / 100)


def mix_channels(colors: Floats, weights: tuple[float, float, float]) -> Floats:
    mixed: Floats = weights[0] * colors[0] + weights[1] * colors[1] + weights[2] * colors[2]
    return mixed


def compute_luma(colors: Floats) -> Floats:
    return mix_channels(colors, YCBCR_WEIGHTS[0])


def _adjust_light(colors: Floats, adjustments: Adjustments) -> Floats:
    """Apply exposure and white balance as gains in linear light."""
    balance = 2 ** (
        (TEMPERATURE_STOPS * adjustments.temperature + TINT_STOPS * adjustments.tint) / 100
    )
    exposure_gain = 2 ** (EXPOSURE_STOPS * adjustments.exposure / 100)
    balance /= (LUMINANCE_WEIGHTS * balance).sum()
    gains = (exposure_gain * balance).astype(colors.dtype)[:, np.newaxis]
    light = decode_srgb(colors)
    # A gain above 1 rolls off towards white instead of clipping.
    roll_off = np.sqrt(1 + np.maximum(gains**2 - 1, 0) * light**2)
    return encode_srgb(light * gains / roll_off)


def _adjust_tonal_ranges(colors: Floats, shadows: float, highlights: float) -> Floats:
    """Move the luma of the dark and the bright tones, keeping hue, black and white."""
    luma = compute_luma(colors)
    # Compressing towards an end point needs the lower factor to stay monotonic.
    shadow_gain = 1 + shadows * (1.5 if shadows > 0 else 0.9) * (1 - luma) ** 3
    target = luma * shadow_gain
    target = target + highlights * (0.9 if highlights > 0 else 1.3) * target**3 * (1 - target)
    # Chroma follows only part of the gain, or lifted shadows would look oversaturated.
    return _combine_within_gamut(target, (colors - luma) * shadow_gain**0.8)


def _adjust_contrast(colors: Floats, contrast: float) -> Floats:
    # Two gentle S-curves reach a steeper slope than one can while staying monotonic.
    for _ in range(2):
        colors = colors + 0.5 * contrast * colors * (1 - colors) * (2 * colors - 1)
    return colors


def _adjust_end_points(colors: Floats, blacks: float, whites: float) -> Floats:
    black_weight = np.square((1 - colors) ** 2)
    white_weight = colors * colors**2
    moved = colors + 0.12 * blacks * black_weight + 0.16 * whites * white_weight
    return np.clip(moved, 0, 1)


def _adjust_chroma(colors: Floats, vibrance: float, saturation: float) -> Floats:
    luma, blue_chroma, red_chroma = (mix_channels(colors, weights) for weights in YCBCR_WEIGHTS)
    vibrance_gain: Floats | float
    if vibrance > 0:
        hue = np.degrees(np.arctan2(red_chroma, blue_chroma)) % 360
        skin_weight = np.exp(-(((hue - SKIN_HUE_DEGREES) / SKIN_HUE_TOLERANCE_DEGREES) ** 4))
        mutedness = 1 - np.ptp(colors, axis=0) / (colors.max(axis=0) + EPSILON)
        vibrance_gain = 1 + 1.3 * vibrance * mutedness * (1 - 0.85 * skin_weight)
    else:
        vibrance_gain = 1 + 0.65 * vibrance
    return _combine_within_gamut(luma, (colors - luma) * vibrance_gain * (1 + saturation))


def _combine_within_gamut(luma: Floats, chroma: Floats) -> Floats:
    """Add `chroma` to `luma`, shortened where a channel would clip and shift the hue."""
    overflow = np.maximum(
        chroma.max(axis=0) / (1 - luma + EPSILON), -chroma.min(axis=0) / (luma + EPSILON)
    )
    combined: Floats = np.clip(luma + chroma / np.maximum(overflow, 1), 0, 1)
    return combined
