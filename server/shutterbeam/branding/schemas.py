import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl

from shutterbeam.core.schemas import Schema, SingleLine
from shutterbeam.imaging import Position
from shutterbeam.presets.schemas import JpegDataUri

SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+-]*:", re.IGNORECASE)


def normalize_link(text: str) -> str | None:
    """Accept a web address as people type it, with or without https://. Empty means none."""
    if not text:
        return None
    url = HttpUrl(text if SCHEME_PATTERN.match(text) else f"https://{text}")
    if url.username or "." not in (url.host or ""):
        raise ValueError("must be a web address, such as studio.example.com")
    return str(url)


StudioName = Annotated[
    str, Field(max_length=80), SingleLine, AfterValidator(lambda text: text or None)
]
StudioUrl = Annotated[str, Field(max_length=2000), SingleLine, AfterValidator(normalize_link)]


class WatermarkFields(Schema):
    logo_id: UUID | None = Field(
        default=None,
        description="From POST /branding/logos or from saved branding. Null: no watermark.",
    )
    position: Position = "bottom_right"
    size: int = Field(
        default=25, ge=5, le=100, description="Percent of the largest size that fits the photo."
    )
    opacity: int = Field(default=90, ge=10, le=100, description="Percent.")


class BrandingFields(WatermarkFields):
    studio_name: StudioName | None = None
    studio_url: StudioUrl | None = None


class EventBrandingResponse(BrandingFields):
    is_inherited: bool = Field(description="True while the event uses the account's default.")


class LogoResponse(Schema):
    id: UUID


class WatermarkPreviewResponse(Schema):
    landscape_uri: JpegDataUri
    portrait_uri: JpegDataUri
