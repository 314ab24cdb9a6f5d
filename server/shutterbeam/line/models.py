from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSON
from sqlalchemy.orm import Mapped, mapped_column

from shutterbeam.core.database import Base, Record
from shutterbeam.core.translations import Language


class LineOptions(Base):
    """An event's delivery options. Its switch is Event.line_enabled."""

    __tablename__ = "line_options"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    message_text: Mapped[str]
    batch_window_seconds: Mapped[int]


class LineAccount(Base):
    """A LINE user. GuestFace.line_user_id links it to at most one guest of each event."""

    __tablename__ = "line_accounts"

    line_user_id: Mapped[str] = mapped_column(primary_key=True)
    display_name: Mapped[str]
    language: Mapped[Language] = mapped_column(Text)
    # Kept only to deauthorize the Login channel when the account's last link is gone.
    refresh_token: Mapped[str]
    linked_at: Mapped[datetime]
    is_friend: Mapped[bool]
    # Webhook events can arrive out of order; those before this time are ignored.
    friendship_updated_at: Mapped[datetime]


class LineLogin(Record):
    """A LINE Login in progress. It is on the server because it can end in another browser."""

    __tablename__ = "line_logins"

    guest_face_id: Mapped[UUID] = mapped_column(
        ForeignKey("guest_faces.id", ondelete="CASCADE"), index=True
    )
    language: Mapped[Language] = mapped_column(Text)
    # Cleared by the callback, which makes it single-use.
    state: Mapped[str | None] = mapped_column(unique=True)
    nonce: Mapped[str]
    code_verifier: Mapped[str]
    # These are set while a login that ended in another browser awaits confirmation.
    confirmation_token: Mapped[str | None] = mapped_column(unique=True)
    identity: Mapped[dict[str, Any] | None]


class SendStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class SendError(StrEnum):
    CHANNEL_REFUSED = "channel_refused"
    # The outcome of an attempt is unknown, and the same request may no longer be repeated.
    INTERRUPTED = "interrupted"
    MESSAGE_REFUSED = "message_refused"
    NO_RESPONSE = "no_response"
    QUOTA_EXHAUSTED = "quota_exhausted"
    RATE_LIMITED = "rate_limited"
    SERVER_ERROR = "server_error"
    UNREACHABLE = "unreachable"


class LineSend(Record):
    """One push. A photo is in at most one send of each LINE user, whatever the send's status."""

    __tablename__ = "line_sends"
    __table_args__ = (
        Index(None, "event_id", "line_user_id"),
        Index(None, "event_id", "sent_at", "id"),
        Index("ix_line_sends_pending", "event_id", postgresql_where=text("status = 'pending'")),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    line_user_id: Mapped[str]
    recipient_label: Mapped[str]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    has_text: Mapped[bool]
    # The sends of one batch have the same created_at, and go out in this order.
    batch_index: Mapped[int]

    status: Mapped[SendStatus] = mapped_column(default=SendStatus.PENDING)
    error: Mapped[SendError | None]
    # When the send was planned, and then when it was last recorded as sent or failed.
    sent_at: Mapped[datetime]
    # During an attempt this is the end of its lease.
    next_attempt_at: Mapped[datetime]
    attempts: Mapped[int] = mapped_column(default=0)
    rate_limit_count: Mapped[int] = mapped_column(default=0)

    # The request is stored before each attempt, and kept for as long as LINE may have accepted it
    # without saying so. Until then only this exact request may be sent.
    retry_key: Mapped[UUID | None]
    # JSONB would reorder the keys.
    request_body: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    request_share_slug: Mapped[str | None]
    request_created_at: Mapped[datetime | None]

    def discard_request(self) -> None:
        self.retry_key = None
        self.request_body = None
        self.request_share_slug = None
        self.request_created_at = None
