"""Bakes every per-pixel colour step of a grade into one 3D lookup table."""

from functools import lru_cache

import numpy as np
from PIL import ImageFilter

from shutterbeam.imaging.color_adjustments import YCBCR_WEIGHTS, apply_adjustments, mix_channels
from shutterbeam.imaging.filters import apply_filter
from shutterbeam.imaging.grade import Grade

TABLE_SIZE = 33
NEUTRAL_CHROMA = 128

# Shape (3, n), with red changing fastest, which is the order that Pillow expects.
LATTICE = np.indices((TABLE_SIZE,) * 3, dtype=np.float32)[::-1].reshape(3, -1) / (TABLE_SIZE - 1)


@lru_cache(maxsize=32)
def build_color_table(grade: Grade) -> ImageFilter.Color3DLUT:
    """Return the filter that maps sRGB to graded YCbCr."""
    colors = apply_adjustments(LATTICE, grade.adjustments)
    colors = apply_filter(colors, grade.filter, grade.filter_strength)
    table = np.stack([mix_channels(colors, weights) for weights in YCBCR_WEIGHTS], axis=-1)
    table[:, 1:] += NEUTRAL_CHROMA / 255
    return ImageFilter.Color3DLUT(TABLE_SIZE, table.astype(np.float32), target_mode="YCbCr")
