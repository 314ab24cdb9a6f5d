from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from shutterbeam.core.database import Base, Record
from shutterbeam.imaging import ColorSpace


class PhotoSource(StrEnum):
    CAMERA = "camera"
    IMPORT = "import"
    FTP = "ftp"


class PhotoStatus(StrEnum):
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


def get_photo_prefix(event_id: UUID, photo_id: UUID) -> str:
    return f"events/{event_id}/photos/{photo_id}/"


class PhotoIdentity:
    """The columns that decide whether an upload repeats a photo, or one that was deleted."""

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    # The folded file name with the capture second, or with the content hash if there is no time.
    duplicate_key: Mapped[str]
    # The camera's serial number, or else its model; empty if EXIF has neither.
    camera_body: Mapped[str]
    # The hash of the original, also while only its proxy has arrived.
    sha256: Mapped[str]
    # The event's revision at the last change of this row.
    revision: Mapped[int] = mapped_column(BigInteger)


class Photo(PhotoIdentity, Record):
    __tablename__ = "photos"
    __table_args__ = (
        UniqueConstraint("event_id", "duplicate_key", "camera_body"),
        Index(None, "event_id", "revision"),
        Index(None, "event_id", "sha256"),
        Index(None, "event_id", "taken_at", "id"),
        Index("ix_photos_processing", "owner_id", postgresql_where=text("status = 'processing'")),
        Index("ix_photos_to_render", "event_id", "taken_at", postgresql_where=text("needs_render")),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("capture_sessions.id", ondelete="SET NULL"), index=True
    )
    source: Mapped[PhotoSource]
    file_name: Mapped[str]
    taken_at: Mapped[datetime]
    width: Mapped[int]
    height: Mapped[int]
    byte_count: Mapped[int]
    media_type: Mapped[str]
    camera_metadata: Mapped[dict[str, Any]]

    status: Mapped[PhotoStatus]
    error: Mapped[str | None]
    ready_at: Mapped[datetime | None] = mapped_column(index=True)
    is_hidden: Mapped[bool] = mapped_column(default=False)
    is_approved: Mapped[bool] = mapped_column(default=True)

    original_key: Mapped[str | None]
    proxy_key: Mapped[str | None]
    proxy_color_space: Mapped[ColorSpace | None] = mapped_column(Text)

    preset_id: Mapped[UUID | None]
    # A snapshot of the preset, as imaging.Grade.
    grade: Mapped[dict[str, Any]]
    # Incremented when new renditions are published; 0 before the first.
    version: Mapped[int] = mapped_column(default=0)
    # The key prefix of the published renditions. Each render writes under a new one.
    rendition_prefix: Mapped[str | None]

    needs_render: Mapped[bool] = mapped_column(default=False)
    # Incremented by each request, so that a task sees whether one arrived while it was rendering.
    render_request_count: Mapped[int] = mapped_column(default=0)
    # Identifies the task that holds the lease; only that task may publish its result.
    lease_token: Mapped[UUID | None]
    lease_expires_at: Mapped[datetime | None]
    attempts: Mapped[int] = mapped_column(default=0)

    @property
    def storage_prefix(self) -> str:
        return get_photo_prefix(self.event_id, self.id)

    @property
    def source_key(self) -> str:
        """The best ungraded file: the original, or the proxy until the original arrives."""
        key = self.original_key or self.proxy_key
        if key is None:
            raise ValueError(f"Photo {self.id} with status={self.status} has no stored file")
        return key

    @property
    def graded_key(self) -> str | None:
        return self.get_rendition_key("graded") if self.rendition_prefix else None

    def get_rendition_key(self, rendition: str) -> str:
        return f"{self.rendition_prefix}{rendition}.jpg"


class PhotoTombstone(PhotoIdentity, Base):
    """Remains of a deleted photo, so that polling reports the deletion and a resend is refused."""

    __tablename__ = "photo_tombstones"
    __table_args__ = (
        Index(None, "event_id", "duplicate_key"),
        Index(None, "event_id", "revision"),
        Index(None, "event_id", "sha256"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
