from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from shutterbeam.core.database import Database
from shutterbeam.core.errors import describe_errors
from shutterbeam.events.dependencies import EVENT_ERRORS, OwnedEvent
from shutterbeam.photos import exports
from shutterbeam.photos.errors import ExportNotFoundError
from shutterbeam.photos.schemas import ExportRequest, ExportResponse

router = APIRouter()


@router.post("/events/{event_id}/exports", status_code=201, responses=EVENT_ERRORS)
def create_export(request: ExportRequest, event: OwnedEvent, database: Database) -> ExportResponse:
    return exports.create_export(database, event, request.kind)


@router.get(
    "/exports/{token}",
    response_class=StreamingResponse,
    responses=describe_errors(ExportNotFoundError),
)
def download_export(token: str, database: Database) -> StreamingResponse:
    """Needs no Authorization header: the signed token is the credential."""
    return exports.stream_export(database, token)
