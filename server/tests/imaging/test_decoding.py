from io import BytesIO

import numpy as np
import pillow_heif
import pytest
from PIL import ExifTags, Image, ImageOps
from PIL.ExifTags import IFD

from shutterbeam.imaging import (
    CorruptImageError,
    Grade,
    decode_image,
    inspect_image,
    render_full_size,
    render_original_preview,
    render_renditions,
)
from shutterbeam.imaging.color_profiles import DISPLAY_P3, SRGB, build_profile
from shutterbeam.imaging.transfer_functions import decode_srgb
from tests.imaging.support import PORTRAIT, encode_image, measure_difference, read_pixels
from tests.support.images import create_jpeg, open_image

LANDSCAPE = open_image(PORTRAIT).crop((0, 0, 384, 256))

# sRGB (200, 80, 40) in two wider colour spaces, from their published conversion matrices.
SRGB_ORANGE = (200, 80, 40)
ADOBE_RGB_ORANGE = (175, 81, 47)
DISPLAY_P3_ORANGE = (186, 87, 52)


def create_exif(**values):
    exif = Image.Exif()
    exif.update({ExifTags.Base[name]: value for name, value in values.items()})
    return exif


def render_graded_pixels(data, **options):
    return read_pixels(render_renditions(data, Grade(), **options).graded)


def encode_flat_color(color, file_format="JPEG", **options):
    return encode_image(Image.new("RGB", (64, 64), color), file_format, quality=100, **options)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_orientation_is_applied_to_size_and_pixels(orientation):
    data = encode_image(LANDSCAPE, "JPEG", quality=95, exif=create_exif(Orientation=orientation))
    expected = ImageOps.exif_transpose(open_image(data))

    info = inspect_image(BytesIO(data), "photo.jpg")

    assert (info.width, info.height) == expected.size
    assert measure_difference(render_graded_pixels(data), expected) < 3
    assert measure_difference(decode_image(data, 2048), expected) == 0


def test_heif_with_container_and_exif_rotation_is_rotated_once():
    data = encode_image(LANDSCAPE, "HEIF", quality=90, exif=create_exif(Orientation=6).tobytes())
    assert b"irot" in data

    expected = LANDSCAPE.transpose(Image.Transpose.ROTATE_270)

    assert measure_difference(render_graded_pixels(data), expected) < 4


def test_heif_with_only_exif_rotation_reports_the_size_that_is_rendered():
    exif = create_exif(Orientation=1).tobytes()
    rotated_exif = create_exif(Orientation=6).tobytes()
    data = encode_image(LANDSCAPE, "HEIF", exif=exif).replace(exif[6:], rotated_exif[6:])
    assert open_image(data).info["original_orientation"] == 6

    info = inspect_image(BytesIO(data), "photo.heic")

    assert (info.height, info.width) == render_graded_pixels(data).shape[:2] == (256, 384)


def test_ten_bit_heif_is_decoded():
    samples = np.full((64, 64, 3), np.array(SRGB_ORANGE) * 257, dtype="<u2")
    output = BytesIO()
    pillow_heif.from_bytes("RGB;16", (64, 64), samples.tobytes()).save(output, quality=95)
    assert open_image(output.getvalue()).info["bit_depth"] == 10

    assert render_graded_pixels(output.getvalue())[32, 32] == pytest.approx(SRGB_ORANGE, abs=3)


@pytest.mark.parametrize(("transfer_code", "middle_grey_level"), [(16, 97), (18, 101)])
def test_middle_grey_of_pq_and_hlg_heif_stays_middle_grey(transfer_code, middle_grey_level):
    data = encode_flat_color(
        (middle_grey_level,) * 3,
        "HEIF",
        save_nclx_profile=True,
        color_primaries=9,
        transfer_characteristics=transfer_code,
    )

    assert render_graded_pixels(data)[32, 32] == pytest.approx([106] * 3, abs=6)


def test_mpo_uses_its_first_frame():
    preview = Image.new("RGB", (32, 32), "blue")
    data = encode_flat_color(SRGB_ORANGE, "MPO", save_all=True, append_images=[preview])
    assert open_image(data).format == "MPO"

    assert inspect_image(BytesIO(data), "DSC_0001.JPG").media_type == "image/jpeg"
    assert render_graded_pixels(data)[32, 32] == pytest.approx(SRGB_ORANGE, abs=3)


@pytest.mark.parametrize(
    ("mode", "file_format", "options"),
    [
        ("RGB", "JPEG", {"progressive": True, "quality": 95}),
        ("L", "JPEG", {"quality": 95}),
        ("CMYK", "JPEG", {"quality": 95}),
        ("P", "PNG", {}),
        ("LA", "PNG", {}),
    ],
)
def test_pixel_layout_renders_like_its_rgb_equivalent(mode, file_format, options):
    image = LANDSCAPE.convert(mode, palette=Image.Palette.ADAPTIVE)

    pixels = render_graded_pixels(encode_image(image, file_format, **options))

    assert measure_difference(pixels, image.convert("RGB")) < 4


def test_sixteen_bit_greyscale_is_scaled_rather_than_clipped():
    data = encode_image(Image.new("I;16", (16, 16), 100 * 257))

    assert render_graded_pixels(data)[8, 8] == pytest.approx([100] * 3, abs=1)


def test_transparent_pixels_become_white():
    data = encode_image(Image.new("RGBA", (16, 16), (0, 0, 0, 0)))

    assert render_graded_pixels(data).min() == 255


def test_embedded_profile_is_converted_to_srgb():
    data = encode_flat_color(DISPLAY_P3_ORANGE, icc_profile=build_profile(DISPLAY_P3, decode_srgb))

    assert render_graded_pixels(data)[32, 32] == pytest.approx(SRGB_ORANGE, abs=3)


def test_interop_index_r03_means_adobe_rgb():
    exif = Image.Exif()
    exif[IFD.Exif] = {IFD.Interop: {ExifTags.Interop.InteropIndex: "R03"}}

    pixels = render_graded_pixels(encode_flat_color(ADOBE_RGB_ORANGE, exif=exif))

    assert pixels[32, 32] == pytest.approx(SRGB_ORANGE, abs=3)


def test_color_space_argument_applies_to_a_file_without_profile():
    pixels = render_graded_pixels(encode_flat_color(ADOBE_RGB_ORANGE), color_space="adobe_rgb")

    assert pixels[32, 32] == pytest.approx(SRGB_ORANGE, abs=3)


def test_color_space_argument_overrides_the_srgb_profile_that_a_resizer_adds():
    data = encode_flat_color(ADOBE_RGB_ORANGE, icc_profile=build_profile(SRGB, decode_srgb))

    pixels = render_graded_pixels(data, color_space="adobe_rgb")

    assert pixels[32, 32] == pytest.approx(SRGB_ORANGE, abs=3)


def test_color_space_argument_yields_to_a_wide_gamut_profile():
    data = encode_flat_color(DISPLAY_P3_ORANGE, icc_profile=build_profile(DISPLAY_P3, decode_srgb))

    pixels = render_graded_pixels(data, color_space="adobe_rgb")

    assert pixels[32, 32] == pytest.approx(SRGB_ORANGE, abs=3)


def test_damaged_profile_is_treated_as_srgb():
    pixels = render_graded_pixels(encode_flat_color(SRGB_ORANGE, icc_profile=b"not a profile"))

    assert pixels[32, 32] == pytest.approx(SRGB_ORANGE, abs=3)


def test_truncated_file_is_not_rendered_partly_grey():
    with pytest.raises(CorruptImageError):
        render_renditions(PORTRAIT[: len(PORTRAIT) // 2], Grade())


def test_renditions_carry_no_location_serial_number_or_comment():
    exif = Image.Exif()
    exif[IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "private location"}
    exif[IFD.Exif] = {ExifTags.Base.BodySerialNumber: "private serial"}
    data = encode_image(LANDSCAPE, "JPEG", exif=exif, xmp=b"private XMP", comment="private note")

    renditions = render_renditions(data, Grade())
    outputs = [
        renditions.graded,
        renditions.thumbnail,
        render_full_size(data, Grade()),
        render_original_preview(data),
    ]

    assert [output.count(b"private") for output in [data, *outputs]] == [4, 0, 0, 0, 0]


@pytest.mark.parametrize(
    ("size", "graded_size", "thumbnail_size"),
    [
        ((4500, 3000), (2048, 1365), (512, 341)),
        ((301, 601), (301, 601), (256, 512)),
        ((1, 1), (1, 1), (1, 1)),
        ((9000, 2), (2048, 1), (512, 1)),
    ],
)
def test_renditions_are_reduced_but_never_enlarged(size, graded_size, thumbnail_size):
    grade = Grade(adjustments={"clarity": 50, "sharpness": 50, "vignette": -50, "grain": 50})

    renditions = render_renditions(create_jpeg(size), grade)

    assert open_image(renditions.graded).size == graded_size
    assert open_image(renditions.thumbnail).size == thumbnail_size
