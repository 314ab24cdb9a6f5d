from typing import Annotated

from pydantic import Field, StringConstraints

from shutterbeam.core.schemas import Schema
from shutterbeam.slideshows.models import SlideshowTemplate

HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9a-fA-F]{6}$", to_upper=True)]


class SlideshowSettings(Schema):
    template: SlideshowTemplate = SlideshowTemplate.KEN_BURNS
    bg_color: HexColor = "#010914"
    accent_color: HexColor = "#00A0E9"
    interval_sec: int = Field(default=6, ge=3, le=30)
    show_qr: bool = True
