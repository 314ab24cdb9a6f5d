from uuid import UUID

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shutterbeam.core.database import Record
from shutterbeam.imaging import Position


class Branding(Record):
    """An account's default if `event_id` is None. An event's row replaces it as a whole."""

    __tablename__ = "brandings"
    __table_args__ = (UniqueConstraint("owner_id", "event_id", postgresql_nulls_not_distinct=True),)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), index=True
    )
    # A stored logo never changes: its replacement gets a new id.
    logo_id: Mapped[UUID | None] = mapped_column(unique=True)
    position: Mapped[Position] = mapped_column(Text)
    size: Mapped[int]
    opacity: Mapped[int]
    studio_name: Mapped[str | None]
    studio_url: Mapped[str | None]


class LogoUpload(Record):
    """A logo that can be previewed, and that no branding uses yet."""

    __tablename__ = "logo_uploads"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
