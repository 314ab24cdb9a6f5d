from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shutterbeam.core.database import Record


class CameraBrand(StrEnum):
    CANON = "canon"
    NIKON = "nikon"
    SONY = "sony"


class Transport(StrEnum):
    WIFI = "wifi"
    USB = "usb"
    HOTSPOT = "hotspot"


class CaptureSession(Record):
    __tablename__ = "capture_sessions"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    camera_brand: Mapped[CameraBrand]
    camera_model: Mapped[str]
    transport: Mapped[Transport]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
