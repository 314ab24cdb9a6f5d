from fastapi import APIRouter

from shutterbeam.core.database import Database
from shutterbeam.events.dependencies import EVENT_ERRORS, OwnedEvent
from shutterbeam.slideshows.schemas import SlideshowSettings
from shutterbeam.slideshows.service import get_slideshow_settings, update_slideshow_settings

router = APIRouter(
    prefix="/events/{event_id}/slideshow", tags=["slideshows"], responses=EVENT_ERRORS
)


@router.get("")
def get_slideshow(event: OwnedEvent, database: Database) -> SlideshowSettings:
    return get_slideshow_settings(database, event.id)


@router.put("")
def update_slideshow(
    event: OwnedEvent, changes: SlideshowSettings, database: Database
) -> SlideshowSettings:
    """Only the fields that are sent change."""
    return update_slideshow_settings(database, event.id, changes)
