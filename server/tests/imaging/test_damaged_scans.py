"""JPEG files whose header and end marker are intact, but whose pixel data is not."""

import random

import pytest
from PIL import Image

from shutterbeam.imaging import CorruptImageError, Grade, decode_image, render_renditions
from tests.imaging.support import PORTRAIT, encode_image, measure_difference
from tests.support.images import open_image

DAMAGED_BYTE_COUNT = 8192
END_MARKER = b"\xff\xd9"

ENCODINGS = {
    "4:2:0": {},
    "4:2:2 with optimized tables": {"subsampling": "4:2:2", "optimize": True},
    "restart markers": {"restart_marker_blocks": 8},
}


def replace_middle(data, replacement):
    start = len(data) // 2
    return data[:start] + replacement + data[start + DAMAGED_BYTE_COUNT :]


DAMAGES = {
    "cut short": lambda data: data[: len(data) // 2] + END_MARKER,
    "missing bytes": lambda data: replace_middle(data, b""),
    "erased flash memory": lambda data: replace_middle(data, b"\xff" * DAMAGED_BYTE_COUNT),
    "bytes of another file": lambda data: replace_middle(
        data, random.Random(0).randbytes(DAMAGED_BYTE_COUNT)
    ),
}


@pytest.fixture(params=ENCODINGS)
def jpeg(request):
    return encode_image(open_image(PORTRAIT), "JPEG", quality=90, **ENCODINGS[request.param])


@pytest.mark.parametrize("damage", DAMAGES)
def test_damaged_scan_is_not_rendered_partly_grey(jpeg, damage):
    with pytest.raises(CorruptImageError):
        render_renditions(DAMAGES[damage](jpeg), Grade())


@pytest.mark.parametrize(
    "ending",
    [END_MARKER, bytes(500) + END_MARKER, b"\xff" * 3 + END_MARKER, END_MARKER + PORTRAIT],
    ids=["plain", "padding", "fill bytes", "appended preview"],
)
def test_intact_scan_decodes_to_the_same_pixels(jpeg, ending):
    image = decode_image(jpeg.removesuffix(END_MARKER) + ending, 2048)

    assert measure_difference(image, open_image(jpeg)) == 0


def test_flat_image_with_a_tiny_scan_is_decoded():
    data = encode_image(Image.new("L", (1000, 1000), 128), "JPEG", optimize=True)

    assert decode_image(data, 2048).getextrema() == ((128, 128),) * 3


def test_photo_with_a_damaged_scan_fails_at_no_cost(account, event):
    balance = account.get_balance()

    photo = account.add_photo(event, DAMAGES["cut short"](PORTRAIT))

    assert (photo["status"], photo["error"]) == ("failed", "corrupt_image")
    assert account.get_balance() == balance
