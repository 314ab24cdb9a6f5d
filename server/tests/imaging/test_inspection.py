import struct
from contextlib import suppress
from datetime import datetime
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image
from PIL.TiffImagePlugin import IFDRational

from shutterbeam.imaging import (
    CorruptImageError,
    Grade,
    ImageError,
    TooManyPixelsError,
    UnsupportedFormatError,
    inspect_image,
    render_renditions,
)
from tests.imaging.support import PORTRAIT, encode_image
from tests.support.images import create_jpeg, open_image

CAPTURE_TIME = "2027:01:11 18:30:05"


def inspect_bytes(data, file_name="DSC_0001.JPG"):
    return inspect_image(BytesIO(data), file_name)


@pytest.mark.parametrize(
    ("tags", "expected_time"),
    [
        ({}, "2027-01-11T18:30:05"),
        ({"SubsecTimeOriginal": "046"}, "2027-01-11T18:30:05.046"),
        ({"OffsetTimeOriginal": "-05:00"}, "2027-01-11T18:30:05-05:00"),
        ({"OffsetTime": "+09:00", "SubsecTime": "5"}, "2027-01-11T18:30:05"),
        ({"OffsetTimeOriginal": "   :  ", "SubsecTimeOriginal": "  "}, "2027-01-11T18:30:05"),
    ],
)
def test_capture_time_uses_only_its_own_subseconds_and_offset(tags, expected_time):
    info = inspect_bytes(create_jpeg(DateTimeOriginal=CAPTURE_TIME, **tags))

    assert info.capture_time.isoformat() == datetime.fromisoformat(expected_time).isoformat()


@pytest.mark.parametrize(
    "value",
    ["0000:00:00 00:00:00", "    :  :     :  :  ", "2027:02:30 10:00:00", "9999:12:31 23:59:59"],
)
def test_zeroed_or_impossible_date_is_absent(value):
    assert inspect_bytes(create_jpeg(DateTimeOriginal=value)).capture_time is None


def test_lens_and_exposure_metadata_is_read():
    info = inspect_bytes(
        create_jpeg(
            LensModel="NIKKOR Z 50mm f/1.8 S\0\0",
            BodySerialNumber="6001234",
            ISOSpeedRatings=800,
            ExposureTime=IFDRational(1, 250),
            FNumber=IFDRational(18, 10),
            FocalLength=IFDRational(50, 1),
        )
    )

    assert (info.lens_model, info.camera_serial) == ("NIKKOR Z 50mm f/1.8 S", "6001234")
    assert (info.iso, info.exposure_time, info.f_number, info.focal_length) == (800, 0.004, 1.8, 50)


def test_aperture_of_a_manual_lens_is_absent():
    assert inspect_bytes(create_jpeg(FNumber=IFDRational(0, 0))).f_number is None


def test_damaged_exif_does_not_refuse_the_photo():
    data = encode_image(Image.new("RGB", (30, 20)), "JPEG", exif=b"Exif\0\0not a TIFF header")

    assert inspect_bytes(data).width == 30


def test_content_decides_the_format_rather_than_the_name():
    info = inspect_bytes(encode_image(Image.new("RGB", (8, 8))), "photo.jpg")

    assert (info.media_type, info.extension) == ("image/png", "png")


def test_file_is_rewound():
    file = BytesIO(PORTRAIT)

    inspect_image(file, "photo.jpg")

    assert file.tell() == 0


@pytest.mark.parametrize(
    ("data", "file_name", "expected_name"),
    [
        (encode_image(Image.new("RGB", (8, 8)), "TIFF"), "DSC_0001.nef", "RAW (NEF)"),
        (encode_image(Image.new("RGB", (8, 8)), "TIFF"), "renamed.jpg", "RAW or TIFF"),
        (b"\0\0\0\x18ftypcrx \0\0\0\x01", "renamed.jpg", "RAW (CR3)"),
        (b"\0\0\0\x14ftypqt  \0\0\0\0", "renamed.jpg", "video (MOV)"),
        (b"\0\0\0\x1cftypXAVC\0\0\0\0", "C0001.MP4", "video (MP4)"),
        (encode_image(Image.new("P", (8, 8)), "GIF"), "photo.jpg", "GIF"),
        (b"shot list", "notes.txt", "unknown"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_refused_format_is_named(data, file_name, expected_name):
    with pytest.raises(UnsupportedFormatError) as error:
        inspect_bytes(data, file_name)

    assert error.value.format_name == expected_name


@pytest.mark.parametrize("kept_fraction", [0.01, 0.5, 0.99])
@pytest.mark.parametrize("file_format", ["JPEG", "PNG", "HEIF"])
def test_truncated_file_is_refused(file_format, kept_fraction):
    data = encode_image(open_image(PORTRAIT).resize((128, 128)), file_format)

    with pytest.raises(CorruptImageError):
        inspect_bytes(data[: int(len(data) * kept_fraction)])


def test_end_marker_of_the_exif_thumbnail_does_not_hide_truncation():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.Exif)[ExifTags.Base.MakerNote] = create_jpeg((16, 16))
    data = encode_image(open_image(PORTRAIT), "JPEG", exif=exif)

    with pytest.raises(CorruptImageError):
        inspect_bytes(data[:-1000])


def test_padding_after_the_end_marker_is_accepted():
    assert inspect_bytes(PORTRAIT + bytes(3_000_000)).width == 512


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("edge", [12_300, 60_000])
def test_image_past_the_pixel_limit_is_refused_by_its_header(edge):
    data = create_jpeg((300, 200)).replace(
        struct.pack(">BHH", 8, 200, 300), struct.pack(">BHH", 8, edge, edge)
    )

    with pytest.raises(TooManyPixelsError):
        inspect_bytes(data)


@pytest.mark.filterwarnings("ignore")
@given(changes=st.dictionaries(st.integers(0, 400), st.integers(0, 255), max_size=8))
def test_damaged_header_renders_or_raises_an_image_error(changes):
    data = bytearray(create_jpeg((24, 16), DateTimeOriginal=CAPTURE_TIME, ISOSpeedRatings=100))
    for offset, value in changes.items():
        data[offset] = value

    with suppress(ImageError):
        inspect_bytes(bytes(data))
        assert open_image(render_renditions(bytes(data), Grade()).graded).format == "JPEG"
