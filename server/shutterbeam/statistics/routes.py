from fastapi import APIRouter

from shutterbeam.core.database import Database
from shutterbeam.events.dependencies import EVENT_ERRORS, OwnedEvent
from shutterbeam.statistics import service
from shutterbeam.statistics.schemas import EventStatistics

router = APIRouter(tags=["statistics"])


@router.get("/events/{event_id}/statistics", responses=EVENT_ERRORS)
def get_statistics(event: OwnedEvent, database: Database) -> EventStatistics:
    return service.get_statistics(database, event)
