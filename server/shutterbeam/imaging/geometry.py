"""Sizes and EXIF orientations."""

from PIL import Image

type Size = tuple[int, int]

TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def scale_size(size: Size, factor: float) -> Size:
    return max(1, round(size[0] * factor)), max(1, round(size[1] * factor))


def fit_size(size: Size, long_edge: int | None) -> Size:
    """Reduce `size` to at most `long_edge`. It is never enlarged, and None keeps it."""
    return size if long_edge is None else scale_size(size, min(1, long_edge / max(size)))


def get_upright_size(size: Size, orientation: int) -> Size:
    return (size[1], size[0]) if orientation >= 5 else size


def apply_orientation(image: Image.Image, orientation: int) -> Image.Image:
    return image if orientation == 1 else image.transpose(TRANSPOSE_BY_ORIENTATION[orientation])
