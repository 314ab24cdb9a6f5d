from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shutterbeam.core.database import Base


class SlideshowTemplate(StrEnum):
    GRID = "grid"
    SINGLE = "single"
    KEN_BURNS = "ken-burns"


class SlideshowConfig(Base):
    """An event without a row has the defaults of SlideshowSettings."""

    __tablename__ = "slideshow_configs"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    template: Mapped[SlideshowTemplate]
    bg_color: Mapped[str]
    accent_color: Mapped[str]
    interval_sec: Mapped[int]
    show_qr: Mapped[bool]
