from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shutterbeam.core.database import Record
from shutterbeam.photos.models import Photo


class GuestVisit(Record):
    """A browser that opened the event's gallery. `visitor_id` is its random cookie."""

    __tablename__ = "guest_visits"
    __table_args__ = (UniqueConstraint("event_id", "visitor_id"),)

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    visitor_id: Mapped[UUID]


class RemovalRequest(Record):
    """A guest's request that the photographer hide a photo."""

    __tablename__ = "removal_requests"
    __table_args__ = (UniqueConstraint("photo_id", "visitor_id"),)

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    photo_id: Mapped[UUID] = mapped_column(ForeignKey("photos.id", ondelete="CASCADE"))
    visitor_id: Mapped[UUID]
    reason: Mapped[str]

    photo: Mapped[Photo] = relationship(lazy="joined", innerjoin=True)

    @property
    def owner_id(self) -> UUID:
        return self.photo.owner_id
