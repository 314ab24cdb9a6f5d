from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shutterbeam.core.database import Record


class SendStatus(StrEnum):
    SENT = "sent"
    FAILED = "failed"


class LineSend(Record):
    __tablename__ = "line_sends"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    status: Mapped[SendStatus]
