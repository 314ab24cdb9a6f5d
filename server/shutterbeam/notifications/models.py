from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from shutterbeam.core.database import Record


class NotificationKind(StrEnum):
    CREDITS_LOW = "credits_low"
    FTP_PHOTO_REFUSED = "ftp_photo_refused"
    LINE_QUOTA_EXHAUSTED = "line_quota_exhausted"
    LINE_SEND_FAILED = "line_send_failed"
    REMOVAL_REQUESTED = "removal_requested"


class Notification(Record):
    """All occurrences of one kind, for one user and event, within one grouping period."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(
            "uq_notifications_group",
            "owner_id",
            "kind",
            "event_id",
            "period_number",
            unique=True,
            postgresql_nulls_not_distinct=True,
        ),
        Index(None, "owner_id", "sequence_number"),
    )

    # The feed's cursor. One user's notifications commit in this order.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), index=True
    )
    period_number: Mapped[int] = mapped_column(BigInteger)
    count: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime]
