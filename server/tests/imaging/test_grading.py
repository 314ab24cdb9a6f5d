from itertools import combinations

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import Image

from shutterbeam.imaging import (
    FILTER_NAMES,
    Adjustments,
    Grade,
    decode_planes,
    render_full_size,
    render_renditions,
)
from shutterbeam.imaging.color_adjustments import apply_adjustments, compute_luma
from shutterbeam.imaging.color_table import build_color_table
from shutterbeam.imaging.grading import grade_planes
from tests.imaging.support import (
    PORTRAIT,
    create_grade,
    encode_image,
    measure_difference,
    read_pixels,
    render_color,
    render_pixels,
)
from tests.support.images import open_image

GREY = (118, 118, 118)
SKIN_TONES = [(241, 194, 167), (198, 134, 96), (110, 72, 52)]
MUTED_BLUE = (110, 130, 160)

color_sliders = st.fixed_dictionaries(
    {name: st.integers(-100, 100) for name in list(Adjustments.model_fields)[:10]}
)


def render_portrait(grade):
    return read_pixels(render_full_size(PORTRAIT, grade))


def grade_luma(levels, grade):
    """Return the graded luma plane of the greyscale array `levels`, before JPEG encoding."""
    source = decode_planes(encode_image(Image.fromarray(np.uint8(levels))), None)
    return np.asarray(grade_planes(source, grade).luma, dtype=float)


def create_noise(sigma):
    return np.random.default_rng(1).normal(128, sigma, (256, 2048)).clip(0, 255)


def test_neutral_grade_leaves_luma_and_chroma_within_rounding():
    source = decode_planes(PORTRAIT, None)
    _, expected_blue, expected_red = source.color.convert("YCbCr").split()

    graded = grade_planes(source, Grade())

    assert np.abs(np.int16(graded.luma) - np.int16(source.luma)).max() <= 1
    assert np.abs(np.int16(graded.blue_chroma) - np.int16(expected_blue)).max() <= 1
    assert np.abs(np.int16(graded.red_chroma) - np.int16(expected_red)).max() <= 1


@pytest.mark.parametrize("filter_name", FILTER_NAMES)
def test_half_size_color_matches_grading_every_pixel(filter_name):
    grade = Grade(adjustments={"exposure": 20, "saturation": 30}, filter=filter_name)
    expected = open_image(PORTRAIT).filter(build_color_table(grade)).getchannel("Y")

    luma = grade_planes(decode_planes(PORTRAIT, None), grade).luma

    assert measure_difference(luma, expected) < 0.6


def test_exposure_of_minus_50_halves_linear_light():
    # sRGB levels 118 and 85 are 18% and 9% of white.
    assert render_color(GREY, create_grade(exposure=-50)) == pytest.approx([85] * 3, abs=1)


def test_raised_exposure_keeps_highlights_apart_instead_of_clipping():
    grade = create_grade(exposure=50)

    assert render_color((215,) * 3, grade)[0] + 5 < render_color((240,) * 3, grade)[0] < 255


@pytest.mark.parametrize("value", [-100, 100])
@pytest.mark.parametrize(
    ("name", "affected_level", "spared_level"),
    [("highlights", 200, 40), ("shadows", 50, 220), ("whites", 210, 50), ("blacks", 35, 200)],
)
def test_tonal_slider_moves_only_its_own_range(name, affected_level, spared_level, value):
    grade = create_grade(**{name: value})

    affected_change = render_color((affected_level,) * 3, grade)[0] - affected_level
    spared_change = render_color((spared_level,) * 3, grade)[0] - spared_level

    assert affected_change * np.sign(value) > 12
    assert abs(spared_change) <= 2


@pytest.mark.parametrize("value", [-100, 100])
def test_contrast_changes_the_distance_between_dark_and_light(value):
    grade = create_grade(contrast=value)

    distance = render_color((190,) * 3, grade)[0] - render_color((65,) * 3, grade)[0]

    assert (distance - 125) * np.sign(value) > 30


@given(sliders=color_sliders)
def test_no_combination_of_sliders_reverses_or_steps_a_grey_ramp(sliders):
    ramp = np.tile(np.linspace(0, 1, 1021), (3, 1))
    sliders |= {"temperature": 0, "tint": 0}

    steps = np.diff(compute_luma(apply_adjustments(ramp, Adjustments(**sliders))))

    assert steps.min() >= -1e-9
    assert steps.max() < 0.04


@given(sliders=color_sliders, filter_name=st.sampled_from(FILTER_NAMES))
def test_color_table_stays_finite_and_in_range(sliders, filter_name):
    table = build_color_table(Grade(adjustments=sliders, filter=filter_name)).table

    assert np.all((table > -0.01) & (table < 1.01))


@pytest.mark.parametrize(
    ("sliders", "strongest_channel", "weakest_channel"),
    [({"temperature": 50}, 0, 2), ({"temperature": -50}, 2, 0), ({"tint": 50}, 2, 1)],
)
def test_white_balance_tints_grey(sliders, strongest_channel, weakest_channel):
    color = render_color(GREY, create_grade(**sliders))

    assert color[strongest_channel] - color[weakest_channel] > 8


@pytest.mark.parametrize("skin_tone", SKIN_TONES)
def test_vibrance_spares_skin(skin_tone):
    grade = create_grade(vibrance=100)

    assert np.ptp(render_color(skin_tone, grade)) / np.ptp(skin_tone) < 1.2
    assert np.ptp(render_color(MUTED_BLUE, grade)) / np.ptp(MUTED_BLUE) > 1.7


@pytest.mark.parametrize(
    "grade",
    [
        create_grade(saturation=-100),
        Grade(filter="noir"),
        Grade(filter="mono", adjustments={"temperature": 80, "vignette": -40, "grain": 40}),
    ],
)
def test_black_and_white_grade_leaves_no_color(grade):
    assert np.ptp(render_portrait(grade), axis=2).max() == 0


def test_every_filter_differs_from_every_other():
    pixels = {name: render_portrait(Grade(filter=name)) for name in FILTER_NAMES}

    similar_pairs = [
        (first, second)
        for first, second in combinations(FILTER_NAMES, 2)
        if measure_difference(pixels[first], pixels[second]) < 5
    ]

    assert similar_pairs == []


@pytest.mark.parametrize("strength", [0, 50])
def test_filter_strength_blends_with_the_unfiltered_photo(strength):
    unfiltered, filtered = render_portrait(Grade()), render_portrait(Grade(filter="sepia"))
    expected = unfiltered + (filtered - unfiltered) * strength / 100

    pixels = render_portrait(Grade(filter="sepia", filter_strength=strength))

    assert measure_difference(pixels, expected) < 1.5


@pytest.mark.parametrize("value", [-100, 100])
def test_clarity_changes_the_contrast_of_texture(value):
    texture = np.tile(128 + 10 * np.sin(np.arange(1024) / 4), (512, 1))

    gain = grade_luma(texture, create_grade(clarity=value)).std() / texture.std()

    assert (gain - 1) * np.sign(value) > 0.5


def test_clarity_puts_little_halo_on_a_strong_edge():
    edge = np.tile(np.repeat([50, 200], 512), (512, 1))

    assert np.abs(grade_luma(edge, create_grade(clarity=100)) - edge).max() < 0.1 * 150


@pytest.mark.parametrize("value", [-100, 100])
def test_sharpness_changes_the_contrast_of_fine_detail(value):
    gain = grade_luma(create_noise(5), create_grade(sharpness=value)).std() / 5

    assert (gain - 1) * np.sign(value) > 0.5


def test_negative_grain_reduces_noise():
    assert grade_luma(create_noise(3), create_grade(grain=-100)).std() < 1.8


def test_positive_grain_adds_texture_without_changing_brightness():
    luma = grade_luma(create_noise(0), create_grade(grain=50))

    assert luma.std() > 4
    assert luma.mean() == pytest.approx(128, abs=0.5)


@pytest.mark.parametrize("value", [-60, 60])
def test_vignette_changes_the_corners_and_spares_the_centre(value):
    pixels = render_pixels(Image.new("RGB", (300, 200), GREY), create_grade(vignette=value))

    assert (pixels[0, 0, 0] - GREY[0]) * np.sign(value) > 50
    assert pixels[100, 150] == pytest.approx(GREY, abs=1)


@pytest.mark.parametrize("name", ["clarity", "sharpness", "vignette", "grain"])
def test_spatial_effect_looks_the_same_at_every_size(name):
    photo = open_image(PORTRAIT).crop((0, 128, 512, 256))
    row = Image.new("RGB", (2048, 128))
    for left in range(0, 2048, 512):
        row.paste(photo, (left, 0))
    data = encode_image(row.resize((4096, 256)), "JPEG", quality=95)

    def measure_effect(long_edge):
        source = decode_planes(data, long_edge)
        with_effect, without_effect = (
            np.float32(grade_planes(source, grade).luma.convert("F").resize((1024, 64)))
            for grade in (create_grade(**{name: 60}), Grade())
        )
        return with_effect - without_effect

    full_size_effect, graded_effect = measure_effect(None), measure_effect(2048)

    assert np.corrcoef(full_size_effect.flat, graded_effect.flat)[0, 1] > 0.85
    assert full_size_effect.std() == pytest.approx(graded_effect.std(), rel=0.2)


def test_rendering_twice_gives_the_same_files():
    grade = create_grade(grain=50)

    assert render_renditions(PORTRAIT, grade) == render_renditions(PORTRAIT, grade)
