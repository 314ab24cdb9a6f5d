"""Reasons for which a file cannot be used as a photo."""


class ImageError(Exception):
    """The file itself is at fault, so a retry cannot succeed."""


class UnsupportedFormatError(ImageError):
    def __init__(self, format_name: str) -> None:
        super().__init__(f"The file format is {format_name}; expected JPEG, HEIF or PNG.")
        self.format_name = format_name


class CorruptImageError(ImageError):
    """The file is truncated or cannot be decoded."""


class TooManyPixelsError(ImageError):
    def __init__(self, max_pixel_count: int) -> None:
        super().__init__(f"The image exceeds {max_pixel_count // 1_000_000} megapixels.")
