"""Reasons for which a file cannot be used as a photo."""

from shutterbeam.core.errors import ApiError


class ImageError(ApiError):
    """The file itself is at fault, so a retry cannot succeed."""


class UnsupportedFormatError(ImageError):
    status_code = 415
    code = "unsupported_format"

    def __init__(self, format_name: str) -> None:
        super().__init__(
            f"The file format is {format_name}; expected JPEG, HEIF or PNG",
            details={"formatName": format_name},
        )
        self.format_name = format_name


class CorruptImageError(ImageError):
    """The file is truncated or cannot be decoded."""

    status_code = 422
    code = "corrupt_image"


class TooManyPixelsError(ImageError):
    status_code = 413
    code = "too_many_pixels"

    def __init__(self, max_pixel_count: int) -> None:
        super().__init__(f"The image exceeds the limit of {max_pixel_count // 10**6} megapixels")
