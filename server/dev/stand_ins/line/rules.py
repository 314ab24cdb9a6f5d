"""LINE's rules for a push of text and images."""

from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from dev.stand_ins.line.state import get_api_url

MAX_TEXT_CODE_UNITS = 5000
MAX_IMAGE_BYTES = {"originalContentUrl": 10_000_000, "previewImageUrl": 1_000_000}
IMAGE_FORMATS = ("JPEG", "PNG")


def check_text_length(text: str) -> str:
    if len(text.encode("utf-16-le")) > 2 * MAX_TEXT_CODE_UNITS:
        raise ValueError(f"text has more than {MAX_TEXT_CODE_UNITS} UTF-16 code units")
    return text


def check_image_address(url: str) -> str:
    """LINE requires HTTPS. The stand-in requires the stack's own API address instead."""
    if not url.startswith(f"{get_api_url()}/"):
        raise ValueError(f"The stand-in fetches images only from {get_api_url()}")
    return url


ImageUrl = Annotated[
    str, Field(max_length=2000, pattern=r"^[!-~]+$"), AfterValidator(check_image_address)
]


class StrictBody(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", strict=True)


class TextMessage(StrictBody):
    type: Literal["text"]
    text: Annotated[str, Field(min_length=1), AfterValidator(check_text_length)]


class ImageMessage(StrictBody):
    type: Literal["image"]
    original_content_url: ImageUrl
    preview_image_url: ImageUrl


class PushRequest(StrictBody):
    to: str = Field(pattern=r"^U[0-9a-f]{32}$")
    messages: list[TextMessage | ImageMessage] = Field(min_length=1, max_length=5)
    notification_disabled: bool = False
