from io import BytesIO
from pathlib import Path

from PIL import ExifTags, Image

SAMPLE_PHOTO_DIRECTORY = Path(__file__).parents[3] / "test" / "photos"


def create_jpeg(size=(300, 200), color=(200, 80, 40), **exif_values):
    """Return a JPEG. Keyword arguments are tags of the Exif IFD, such as BodySerialNumber."""
    exif = Image.Exif()
    for name, value in exif_values.items():
        exif.get_ifd(ExifTags.IFD.Exif)[ExifTags.Base[name]] = value
    output = BytesIO()
    Image.new("RGB", size, color).save(output, "JPEG", exif=exif)
    return output.getvalue()


def open_image(data):
    return Image.open(BytesIO(data))
