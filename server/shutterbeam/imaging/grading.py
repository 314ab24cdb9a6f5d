"""Applies a grade to a photo. Every rendition and preview goes through `grade_planes`."""

import numpy as np
from PIL import Image, ImageChops

from shutterbeam.imaging.color_profiles import convert_to_srgb
from shutterbeam.imaging.color_table import NEUTRAL_CHROMA, build_color_table
from shutterbeam.imaging.grade import Adjustments, Grade
from shutterbeam.imaging.planes import GradedPlanes, SourcePlanes
from shutterbeam.imaging.spatial_effects import (
    StripEffect,
    apply_in_strips,
    compute_clarity_offsets,
    create_detail_effect,
    create_grain_effect,
    create_vignette_effect,
)

GRAY_RAMP = Image.frombytes("L", (256, 1), bytes(range(256))).convert("RGB")
# An 8-bit plane stores a signed correction as its distance from this level.
ZERO_CORRECTION = 128


def grade_planes(source: SourcePlanes, grade: Grade) -> GradedPlanes:
    def grade_color(image: Image.Image) -> Image.Image:
        return convert_to_srgb(image, source.profile).filter(build_color_table(grade))

    half_size_luma, blue_chroma, red_chroma = grade_color(source.color).split()

    # Full-size luma takes the tone curve that the grade applies to grey. What a colour gets in
    # addition is known from the half-size result, and is added as a correction.
    tone_curve = list(grade_color(GRAY_RAMP).getchannel("Y").tobytes())
    correction = ImageChops.subtract(
        half_size_luma, source.color.convert("L").point(tone_curve), offset=ZERO_CORRECTION
    )
    if grade.adjustments.clarity:
        offsets = np.asarray(
            compute_clarity_offsets(half_size_luma, grade.adjustments.clarity / 100)
        )
        correction = apply_in_strips(correction, [lambda levels, rows: levels + offsets[rows]])
    luma = ImageChops.add(
        source.luma.point(tone_curve),
        correction.resize(source.luma.size, Image.Resampling.BILINEAR),
        offset=-ZERO_CORRECTION,
    )

    chroma_effects = _list_chroma_effects(blue_chroma, grade.adjustments)
    return GradedPlanes(
        luma=apply_in_strips(luma, _list_luma_effects(luma, grade.adjustments)),
        blue_chroma=apply_in_strips(blue_chroma, chroma_effects),
        red_chroma=apply_in_strips(red_chroma, chroma_effects),
    )


def _list_luma_effects(luma: Image.Image, adjustments: Adjustments) -> list[StripEffect]:
    effects = []
    denoising = max(-adjustments.grain / 100, 0)
    if adjustments.sharpness or denoising:
        effects.append(create_detail_effect(luma, adjustments.sharpness / 100, denoising))
    if adjustments.vignette:
        corner_level = 255 if adjustments.vignette > 0 else 0
        effects.append(create_vignette_effect(luma.size, adjustments.vignette / 100, corner_level))
    if adjustments.grain > 0:
        effects.append(create_grain_effect(luma.size, adjustments.grain / 100))
    return effects


def _list_chroma_effects(chroma: Image.Image, adjustments: Adjustments) -> list[StripEffect]:
    if not adjustments.vignette:
        return []
    return [create_vignette_effect(chroma.size, adjustments.vignette / 100, NEUTRAL_CHROMA)]
