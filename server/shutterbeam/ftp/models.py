from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shutterbeam.core.database import Record


class FtpCredential(Record):
    __tablename__ = "ftp_credentials"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), unique=True)
    username: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # Tells a phone whether the password that it stores is the current one.
    password_version: Mapped[int] = mapped_column(default=1)
    last_upload_at: Mapped[datetime | None]


class RefusalReason(StrEnum):
    INCOMPLETE_FILE = "incomplete_file"
    FILE_TOO_LARGE = "file_too_large"
    NO_CREDITS = "no_credits"
    SPOOL_FULL = "spool_full"
    TOO_MANY_PIXELS = "too_many_pixels"
    UNSUPPORTED_FORMAT = "unsupported_format"
    # The file is in the spool, and is ingested when the balance covers it.
    WAITING_FOR_CREDITS = "waiting_for_credits"


class FtpRefusal(Record):
    """The latest reason for which a file of this name did not become a photo."""

    __tablename__ = "ftp_refusals"
    __table_args__ = (
        UniqueConstraint("event_id", "file_name"),
        Index(None, "event_id", "created_at"),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    file_name: Mapped[str]
    reason: Mapped[RefusalReason]
