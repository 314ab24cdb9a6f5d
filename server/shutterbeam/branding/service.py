"""The branding that applies to an event, as other packages read it."""

from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from shutterbeam.branding.models import Branding
from shutterbeam.core.storage import read_object
from shutterbeam.events.models import Event
from shutterbeam.imaging import Position, Watermark


@dataclass(frozen=True)
class Studio:
    name: str | None
    url: str | None


@dataclass(frozen=True)
class StoredWatermark:
    logo_key: str
    position: Position
    size: int
    opacity: int

    def load(self) -> Watermark:
        return Watermark(read_logo(self.logo_key), self.position, self.size, self.opacity)


@lru_cache(maxsize=8)
def read_logo(key: str) -> bytes:
    return read_object(key)


def get_logo_key(owner_id: UUID, event_id: UUID | None, logo_id: UUID) -> str:
    prefix = f"events/{event_id}" if event_id else f"users/{owner_id}"
    return f"{prefix}/branding/{logo_id}.png"


def find_logo_key(branding: Branding) -> str | None:
    if branding.logo_id is None:
        return None
    return get_logo_key(branding.owner_id, branding.event_id, branding.logo_id)


def find_branding(database: Session, owner_id: UUID, event_id: UUID | None) -> Branding | None:
    """Return the event's own branding, or else the account's default."""
    return database.scalar(
        select(Branding)
        .where(Branding.owner_id == owner_id)
        .where(or_(Branding.event_id == event_id, Branding.event_id.is_(None)))
        .order_by(Branding.event_id.nulls_last())
        .limit(1)
    )


def find_watermark(database: Session, event: Event) -> StoredWatermark | None:
    """Make no storage call, so that the caller may hold a lock."""
    branding = find_branding(database, event.owner_id, event.id)
    if branding is None or (logo_key := find_logo_key(branding)) is None:
        return None
    return StoredWatermark(logo_key, branding.position, branding.size, branding.opacity)


def get_studio(database: Session, event: Event) -> Studio:
    branding = find_branding(database, event.owner_id, event.id)
    return Studio(branding.studio_name, branding.studio_url) if branding else Studio(None, None)


def list_referenced_keys(database: Session) -> set[str]:
    return {key for row in database.scalars(select(Branding)) if (key := find_logo_key(row))}
