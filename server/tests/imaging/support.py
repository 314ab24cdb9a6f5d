from io import BytesIO

import numpy as np
from PIL import Image

from shutterbeam.imaging import Adjustments, Grade, render_full_size
from tests.support.images import SAMPLE_PHOTO_DIRECTORY, open_image

PORTRAIT = (SAMPLE_PHOTO_DIRECTORY / "portrait_astronaut.jpg").read_bytes()


def encode_image(image, file_format="PNG", **options):
    output = BytesIO()
    image.save(output, file_format, **options)
    return output.getvalue()


def read_pixels(data):
    return np.asarray(open_image(data).convert("RGB"), dtype=float)


def create_grade(**adjustments):
    return Grade(adjustments=Adjustments(**adjustments))


def render_pixels(image, grade, watermark=None):
    return read_pixels(render_full_size(encode_image(image), grade, watermark))


def render_color(color, grade):
    """Return the RGB value that `grade` gives to a flat `color`."""
    return render_pixels(Image.new("RGB", (16, 16), color), grade)[8, 8]


def measure_difference(first_pixels, second_pixels):
    """Return the mean absolute difference in 8-bit levels."""
    return np.abs(np.asarray(first_pixels, float) - np.asarray(second_pixels, float)).mean()


def create_logo(size=(200, 100), color=(255, 255, 255, 255)):
    return encode_image(Image.new("RGBA", size, color))
