"""Checks real files in SAMPLE_DATA_DIRECTORY against the values in their manifest."""

import json
from datetime import datetime
from io import BytesIO

import pytest

from shutterbeam.imaging import Grade, UnsupportedFormatError, inspect_image, render_renditions
from tests.imaging.support import measure_difference, read_pixels
from tests.support.images import open_image


@pytest.fixture(scope="module")
def read_file(sample_data_directory):
    return lambda file_name: (sample_data_directory / "photos" / file_name).read_bytes()


@pytest.fixture(scope="module")
def accepted_entries(read_file):
    entries = json.loads(read_file("manifest.json"))["files"]
    return [entry for entry in entries if entry["file_type"] != "DNG"]


def render_thumbnail_pixels(data):
    return read_pixels(render_renditions(data, Grade()).thumbnail)


def test_size_and_capture_time_match_the_manifest(accepted_entries, read_file, subtests):
    for entry in accepted_entries:
        with subtests.test(entry["file"]):
            info = inspect_image(BytesIO(read_file(entry["file"])), entry["file"])
            expected_time = entry["exif_capture_time"]

            assert info.width == entry["expected_upright_width"]
            assert info.height == entry["expected_upright_height"]
            assert info.capture_time == (expected_time and datetime.fromisoformat(expected_time))


def test_every_file_renders_upright_without_exif(accepted_entries, read_file, subtests):
    for entry in accepted_entries:
        with subtests.test(entry["file"]):
            graded = open_image(render_renditions(read_file(entry["file"]), Grade()).graded)
            expected_ratio = entry["expected_upright_width"] / entry["expected_upright_height"]

            assert graded.width / graded.height == pytest.approx(expected_ratio, abs=0.002)
            assert not graded.getexif()


@pytest.mark.parametrize("orientation", range(2, 9))
def test_all_orientations_show_the_same_picture(read_file, orientation):
    expected = render_thumbnail_pixels(read_file("orientation_landscape_1.jpg"))

    pixels = render_thumbnail_pixels(read_file(f"orientation_landscape_{orientation}.jpg"))

    assert measure_difference(pixels, expected) < 3


@pytest.mark.parametrize("file_name", ["color_adobe_rgb_icc.jpg", "color_display_p3_icc.jpg"])
def test_wide_gamut_file_matches_the_srgb_reference(read_file, file_name):
    expected = render_thumbnail_pixels(read_file("color_srgb_reference.jpg"))

    assert measure_difference(render_thumbnail_pixels(read_file(file_name)), expected) < 2


def test_sony_file_that_declares_r03_is_converted_from_adobe_rgb(read_file):
    data = read_file("sony_a7m3_mpo_dcf_adobe_rgb.jpg")
    undeclared_data = data.replace(b"R03\0", b"R98\0", 1)

    converted = render_renditions(undeclared_data, Grade(), color_space="adobe_rgb")

    assert render_renditions(data, Grade()) == converted
    assert render_renditions(undeclared_data, Grade()) != converted


def test_dng_is_refused_instead_of_accepted_as_its_thumbnail(read_file):
    with pytest.raises(UnsupportedFormatError, match="DNG"):
        inspect_image(BytesIO(read_file("nikon_z9_raw.dng")), "nikon_z9_raw.dng")
