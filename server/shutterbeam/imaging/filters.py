"""The ten filters. Each is a recipe of adjustments, a channel mix, toning and a tonal range."""

from dataclasses import dataclass, field

import numpy as np

from shutterbeam.imaging.color_adjustments import apply_adjustments, compute_luma, mix_channels
from shutterbeam.imaging.grade import Adjustments, FilterName
from shutterbeam.imaging.transfer_functions import Floats

type Rgb = tuple[float, float, float]


@dataclass(frozen=True)
class FilterRecipe:
    adjustments: Adjustments = field(default_factory=Adjustments)
    monochrome_weights: Rgb | None = None
    """The share of red, green and blue in a black-and-white conversion."""
    shadow_tone: Rgb = (0, 0, 0)
    highlight_tone: Rgb = (0, 0, 0)
    """The tones are offsets in 8-bit levels, strongest at a luma of 1/3 and of 2/3."""
    black_level: Rgb = (0, 0, 0)
    white_level: Rgb = (255, 255, 255)


RECIPES: dict[FilterName, FilterRecipe] = {
    "none": FilterRecipe(),
    "warm": FilterRecipe(
        Adjustments(temperature=26, tint=4, exposure=5, contrast=12, vibrance=10, saturation=-5),
        shadow_tone=(3, -1, -2),
        highlight_tone=(4, 2, -6),
    ),
    "cool": FilterRecipe(
        Adjustments(temperature=-22, exposure=6, contrast=14, vibrance=12, saturation=-4),
        shadow_tone=(-6, 1, 8),
    ),
    "mono": FilterRecipe(
        Adjustments(contrast=22, shadows=10, blacks=-8), monochrome_weights=(0.36, 0.54, 0.1)
    ),
    "fade": FilterRecipe(
        Adjustments(exposure=20, contrast=-10, temperature=-5, saturation=-32),
        highlight_tone=(3, 0, 0),
        black_level=(30, 30, 35),
        white_level=(250, 248, 245),
    ),
    "vivid": FilterRecipe(
        Adjustments(exposure=5, contrast=28, shadows=12, blacks=-12, vibrance=55, saturation=6)
    ),
    "film": FilterRecipe(
        Adjustments(exposure=7, contrast=32, highlights=-18, temperature=8, saturation=-14),
        shadow_tone=(-11, 3, 4),
        highlight_tone=(11, 0, -7),
        black_level=(9, 16, 16),
        white_level=(253, 248, 236),
    ),
    "matte": FilterRecipe(
        Adjustments(contrast=42, highlights=-25, blacks=-45, temperature=9, saturation=-10),
        shadow_tone=(2, 0, -2),
        black_level=(31, 28, 28),
        white_level=(240, 238, 234),
    ),
    "sepia": FilterRecipe(
        Adjustments(contrast=16),
        monochrome_weights=(0.36, 0.54, 0.1),
        shadow_tone=(13, -3, -15),
        highlight_tone=(10, 0, -14),
        black_level=(17, 10, 5),
        white_level=(255, 248, 232),
    ),
    "noir": FilterRecipe(
        Adjustments(exposure=-6, contrast=85, shadows=22, whites=40, blacks=-30),
        monochrome_weights=(0.42, 0.52, 0.06),
    ),
}


def apply_filter(colors: Floats, name: FilterName, strength: float) -> Floats:
    """Blend `colors` with their filtered values; `strength` is in 0..100."""
    if name == "none":
        return colors
    return colors + (_apply_recipe(colors, RECIPES[name]) - colors) * (strength / 100)


def _apply_recipe(colors: Floats, recipe: FilterRecipe) -> Floats:
    if recipe.monochrome_weights:
        colors = np.stack([mix_channels(colors, recipe.monochrome_weights)] * 3)
    colors = apply_adjustments(colors, recipe.adjustments)

    luma = compute_luma(colors)
    # 27/4 normalizes the peak of each weight to 1.
    midtone_weight = 27 / 4 * luma * (1 - luma)
    tone = _to_column(recipe.shadow_tone) * (1 - luma) + _to_column(recipe.highlight_tone) * luma
    toned = np.clip(colors + midtone_weight * tone, 0, 1)

    black, white = _to_column(recipe.black_level), _to_column(recipe.white_level)
    leveled: Floats = black + toned * (white - black)
    return leveled


def _to_column(levels: Rgb) -> Floats:
    return np.array(levels, dtype=np.float32)[:, np.newaxis] / 255
