"""The one rule for which photos guests may see."""

from uuid import UUID

from sqlalchemy import Select, and_, select

from shutterbeam.photos.models import Photo, PhotoStatus

IS_PUBLISHED = and_(Photo.status == PhotoStatus.READY, ~Photo.is_hidden, Photo.is_approved)
IS_AWAITING_REVIEW = and_(Photo.status == PhotoStatus.READY, ~Photo.is_hidden, ~Photo.is_approved)


def select_guest_photos(event_id: UUID) -> Select[Photo]:
    """Select the event's photos that are ready, approved and not hidden.

    The caller checks that the guest may open the event.
    """
    return select(Photo).where(Photo.event_id == event_id, IS_PUBLISHED)
