from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from shutterbeam.core.database import Base, Record, get_current_time
from shutterbeam.imaging import FilterName, Grade


class Preset(Record):
    __tablename__ = "presets"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    adjustments: Mapped[dict[str, Any]] = mapped_column(default=dict)
    filter: Mapped[FilterName] = mapped_column(Text, default="none")
    filter_strength: Mapped[float] = mapped_column(default=100)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    @property
    def grade(self) -> Grade:
        return Grade.model_validate(self, from_attributes=True)


class PresetLibrary(Base):
    """One row for each user who has received the starter presets."""

    __tablename__ = "preset_libraries"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # The photo on which previews are rendered. None selects the bundled sample.
    sample_id: Mapped[UUID | None]
