import numpy as np
import pytest
from PIL import Image

from shutterbeam.imaging import Grade, Watermark, normalize_logo, render_renditions
from tests.imaging.support import create_logo, encode_image, read_pixels, render_pixels
from tests.support.images import create_jpeg, open_image

BLACK_PHOTO = Image.new("RGB", (600, 400))


def find_logo_box(pixels):
    return Image.fromarray(pixels[..., 0] > 128).getbbox()


@pytest.mark.parametrize(
    ("position", "expected_box"),
    [
        ("top_left", (14, 14, 134, 74)),
        ("center", (240, 170, 360, 230)),
        ("bottom", (240, 326, 360, 386)),
        ("bottom_right", (466, 326, 586, 386)),
    ],
)
def test_logo_is_placed_inside_a_margin(position, expected_box):
    pixels = render_pixels(BLACK_PHOTO, Grade(), Watermark(create_logo(), position, size=20))

    assert find_logo_box(pixels) == expected_box


def test_overlay_at_full_size_meets_the_edges():
    pixels = render_pixels(BLACK_PHOTO, Grade(), Watermark(create_logo((300, 200)), size=100))

    assert find_logo_box(pixels) == (0, 0, 600, 400)


def test_wide_logo_fits_a_portrait_photo():
    watermark = Watermark(create_logo((400, 40)), "bottom", size=100)

    left, _, right, _ = find_logo_box(
        render_pixels(Image.new("RGB", (400, 600)), Grade(), watermark)
    )

    assert (left, right) == (0, 400)


def test_logo_has_the_same_size_on_portrait_and_landscape_photos():
    watermark = Watermark(create_logo(), "top_left")

    landscape, portrait = (
        find_logo_box(render_pixels(Image.new("RGB", size), Grade(), watermark))
        for size in [(600, 400), (400, 600)]
    )

    assert portrait == landscape


def test_opacity_multiplies_the_alpha_of_the_logo():
    watermark = Watermark(create_logo(color=(255, 255, 255, 128)), "center", opacity=50)

    assert render_pixels(BLACK_PHOTO, Grade(), watermark)[200, 300] == pytest.approx(
        [64] * 3, abs=2
    )


def test_logo_keeps_its_color_under_a_black_and_white_grade():
    watermark = Watermark(create_logo(color=(0, 160, 233, 255)), "center")

    pixels = render_pixels(BLACK_PHOTO, Grade(filter="mono"), watermark)

    assert pixels[200, 300] == pytest.approx((0, 160, 233), abs=3)


def test_thumbnail_has_the_logo_where_the_graded_photo_has_it():
    data = create_jpeg((2048, 1024), color="black")

    renditions = render_renditions(data, Grade(), Watermark(create_logo()))

    expected_box = np.array(find_logo_box(read_pixels(renditions.graded))) / 4
    assert find_logo_box(read_pixels(renditions.thumbnail)) == pytest.approx(expected_box, abs=1)


def test_normalized_palette_logo_keeps_its_transparency():
    logo = Image.new("P", (2, 1))
    logo.putpalette([0, 0, 0, 255, 0, 0])
    logo.putpixel((1, 0), 1)

    normalized = open_image(normalize_logo(encode_image(logo, transparency=0)))

    assert list(normalized.getchannel("A").tobytes()) == [0, 255]


def test_large_logo_is_reduced():
    assert open_image(normalize_logo(create_logo((6000, 100)))).size == (3000, 50)
