"""Clarity, sharpness, vignette and grain. Each `amount` is in -1..1.

Every distance is a fraction of the image's long edge, so an effect looks the same at every size.
"""

import math
from collections.abc import Callable
from functools import lru_cache, reduce

import numpy as np
from PIL import Image

from shutterbeam.imaging.geometry import Size, fit_size, scale_size
from shutterbeam.imaging.transfer_functions import Floats

# The long edge at which the distances below are given in pixels.
REFERENCE_LONG_EDGE = 2048
SHARPEN_SIGMA = 1.0
GRAIN_TILE_EDGE = 512
GRAIN_PARTICLE_EDGE = 1.6

CLARITY_LONG_EDGE = 512
CLARITY_WINDOW_COUNT = 40
# Differences in 8-bit levels. Local contrast above the first is an edge, which clarity leaves
# alone; detail below the second is noise.
EDGE_CONTRAST = 24
NOISE_CONTRAST = 7

# A strip of this many float32 pixels stays in the CPU cache between NumPy operations.
STRIP_PIXEL_COUNT = 1 << 17

type StripEffect = Callable[[Floats, slice], Floats]
"""Takes the levels (0..255) of a strip and its rows in the plane, and returns the new levels."""


def apply_in_strips(plane: Image.Image, effects: list[StripEffect]) -> Image.Image:
    """Run `effects` in order on an 8-bit plane, rounding only once."""
    if not effects:
        return plane
    source = np.asarray(plane)
    result = np.empty_like(source)
    row_count = max(1, STRIP_PIXEL_COUNT // plane.width)
    for top in range(0, plane.height, row_count):
        rows = slice(top, min(top + row_count, plane.height))
        levels: Floats = source[rows].astype(np.float32)
        for effect in effects:
            levels = effect(levels, rows)
        result[rows] = np.clip(levels + 0.5, 0, 255)
    return Image.fromarray(result)


def compute_clarity_offsets(luma: Image.Image, amount: float) -> Image.Image:
    """Return the levels to add to `luma`, as a float image of the same size.

    Local contrast is measured against a guided filter (He, Sun and Tang, 2010). Unlike a blur it
    follows strong edges, so they get no halo.
    """
    size = fit_size(luma.size, CLARITY_LONG_EDGE)
    window_grid_size = scale_size(size, CLARITY_WINDOW_COUNT / max(size))

    def average_locally(values: Floats) -> Floats:
        means = Image.fromarray(values).resize(window_grid_size, Image.Resampling.BILINEAR)
        return np.asarray(means.resize(size, Image.Resampling.BILINEAR))

    levels = np.asarray(luma.resize(size, Image.Resampling.BOX), dtype=np.float32)
    mean = average_locally(levels)
    variance = np.maximum(average_locally(levels * levels) - mean * mean, 0)
    flatness = average_locally(EDGE_CONTRAST**2 / (variance + EDGE_CONTRAST**2))
    local_contrast = flatness * (levels - mean)
    gain = amount * (1.5 if amount > 0 else 0.9)
    offsets = gain * local_contrast * _weigh_midtones(levels)
    return Image.fromarray(offsets).resize(luma.size, Image.Resampling.BILINEAR)


def create_detail_effect(luma: Image.Image, sharpness: float, denoising: float) -> StripEffect:
    """Scale the fine detail of `luma`. `denoising`, in 0..1, removes only its faint part."""
    kernel = _create_gaussian_kernel(SHARPEN_SIGMA * max(luma.size) / REFERENCE_LONG_EDGE)
    padded = np.pad(np.asarray(luma), len(kernel) // 2, mode="edge")

    def scale_detail(levels: Floats, rows: slice) -> Floats:
        neighborhood = padded[rows.start : rows.stop + len(kernel) - 1].astype(np.float32)
        # This takes a fifth of the time of Pillow's GaussianBlur, and does not round.
        detail = (
            levels - _convolve_vertically(_convolve_vertically(neighborhood, kernel).T, kernel).T
        )
        if sharpness > 0:
            # The limit keeps outlines from appearing along edges that are already strong.
            levels = levels + 2 * sharpness * np.clip(detail, -14, 10)
        else:
            levels = levels + sharpness * detail
        if denoising:
            noise = detail * NOISE_CONTRAST**2 / (detail * detail + NOISE_CONTRAST**2)
            levels = levels - denoising * (1 + min(sharpness, 0)) * noise
        return levels

    return scale_detail


def create_vignette_effect(size: Size, amount: float, corner_level: int) -> StripEffect:
    """Blend towards `corner_level` along an ellipse that follows the frame."""
    x_squared, y_squared = (
        np.linspace(-1, 1, length, dtype=np.float32) ** 2 * math.sqrt(0.85 * abs(amount))
        for length in size
    )

    def blend_corners(levels: Floats, rows: slice) -> Floats:
        attenuation = (x_squared + y_squared[rows, np.newaxis]) ** 2 + 1
        blended: Floats = (levels - corner_level) / attenuation + corner_level
        return blended

    return blend_corners


def create_grain_effect(size: Size, amount: float) -> StripEffect:
    tile = _create_grain_tile(max(1, round(GRAIN_TILE_EDGE * max(size) / REFERENCE_LONG_EDGE)))
    tile_count = math.ceil(size[0] / len(tile))

    def add_grain(levels: Floats, rows: slice) -> Floats:
        tile_rows = tile.take(range(rows.start, rows.stop), axis=0, mode="wrap")
        grain = np.tile(tile_rows, tile_count)[:, : size[0]]
        return levels + 15 * amount * grain * _weigh_midtones(levels)

    return add_grain


@lru_cache(maxsize=4)
def _create_grain_tile(edge: int) -> Floats:
    """Resample one fixed noise pattern, so that a photo's grain is the same in every render."""
    particle_count = round(GRAIN_TILE_EDGE / GRAIN_PARTICLE_EDGE)
    noise = np.random.default_rng(0).standard_normal((particle_count,) * 2, dtype=np.float32)
    return np.asarray(Image.fromarray(noise).resize((edge, edge), Image.Resampling.LANCZOS))


def _create_gaussian_kernel(sigma: float) -> list[float]:
    """Convolve three-tap kernels, which keeps the variance right for a `sigma` below one pixel."""
    pass_count = math.ceil(2 * sigma**2)
    side_weight = sigma**2 / pass_count / 2
    kernel = reduce(
        np.convolve, [np.array([side_weight, 1 - 2 * side_weight, side_weight])] * pass_count
    )
    kernel = kernel[kernel >= kernel.max() / 50]
    return [float(weight) for weight in kernel / kernel.sum()]


def _convolve_vertically(values: Floats, kernel: list[float]) -> Floats:
    """Apply the symmetric `kernel`. The result is shorter by its radius at either end."""
    radius = len(kernel) // 2
    windows = [values[top : top + len(values) - 2 * radius] for top in range(len(kernel))]
    result = windows[radius] * kernel[radius]
    for index in range(radius):
        result += (windows[index] + windows[-1 - index]) * kernel[index]
    return result


def _weigh_midtones(levels: Floats) -> Floats:
    """Return 1 at middle grey, falling to 0 at black and at white."""
    return levels * (255 - levels) * (4 / 255**2)
