import datetime
import secrets
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from shutterbeam.core.database import Record
from shutterbeam.core.settings import get_settings


class EventStatus(StrEnum):
    DRAFT = "draft"
    ACTIVE = "active"
    ARCHIVED = "archived"


class DownloadSize(StrEnum):
    OFF = "off"
    REDUCED = "reduced"
    FULL = "full"


class AccessMode(StrEnum):
    LINK = "link"
    PIN = "pin"
    OWN_PHOTOS = "own_photos"


def generate_link_secret() -> str:
    """Return 128 random bits in hexadecimal, which chat apps do not cut off or reformat."""
    return secrets.token_hex(16)


class Event(Record):
    __tablename__ = "events"
    __table_args__ = (Index(None, "owner_id", "date", "created_at", "id"),)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    name: Mapped[str]
    date: Mapped[datetime.date]
    time_zone: Mapped[str]
    status: Mapped[EventStatus] = mapped_column(default=EventStatus.DRAFT)
    default_preset_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("presets.id", ondelete="SET NULL"), index=True
    )
    face_search_enabled: Mapped[bool] = mapped_column(default=False)
    line_enabled: Mapped[bool] = mapped_column(default=False)

    share_slug: Mapped[str] = mapped_column(unique=True, default=generate_link_secret)
    share_enabled: Mapped[bool] = mapped_column(default=True)
    slideshow_token: Mapped[str] = mapped_column(default=generate_link_secret)
    access_mode: Mapped[AccessMode] = mapped_column(default=AccessMode.LINK)
    # The photographer reads the PIN in the app to pass it on, so it is not hashed.
    pin: Mapped[str | None]
    review_enabled: Mapped[bool] = mapped_column(default=False)
    download_size: Mapped[DownloadSize] = mapped_column(default=DownloadSize.FULL)
    download_all_enabled: Mapped[bool] = mapped_column(default=False)
    # No foreign key: readers look the photo up among those that guests may see.
    cover_photo_id: Mapped[UUID | None]

    # The number of ready photos.
    photo_count: Mapped[int] = mapped_column(default=0)
    # Incremented under this row's lock by every change to a photo.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    reapply_total_count: Mapped[int] = mapped_column(default=0)

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @property
    def storage_prefix(self) -> str:
        return f"events/{self.id}/"

    @property
    def share_url(self) -> str:
        return f"{get_settings().public_base_url}/e/{self.share_slug}"

    @property
    def slideshow_url(self) -> str:
        url = f"{self.share_url}/slideshow"
        return url if self.access_mode == AccessMode.LINK else f"{url}?token={self.slideshow_token}"
