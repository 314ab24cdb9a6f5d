from uuid import UUID

from sqlalchemy.orm import Session

from shutterbeam.core.live import publish_event_change
from shutterbeam.events.service import lock_event
from shutterbeam.slideshows.models import SlideshowConfig
from shutterbeam.slideshows.schemas import SlideshowSettings


def get_slideshow_settings(database: Session, event_id: UUID) -> SlideshowSettings:
    config = database.get(SlideshowConfig, event_id)
    return SlideshowSettings.model_validate(config) if config else SlideshowSettings()


def update_slideshow_settings(
    database: Session, event_id: UUID, changes: SlideshowSettings
) -> SlideshowSettings:
    """Store the fields that are set in `changes`, and notify the event's venue screens."""
    lock_event(database, event_id)
    settings = get_slideshow_settings(database, event_id).model_copy(
        update=changes.model_dump(exclude_unset=True)
    )
    database.merge(SlideshowConfig(event_id=event_id, **settings.model_dump()))
    database.commit()
    publish_event_change(event_id, "slideshow")
    return settings
