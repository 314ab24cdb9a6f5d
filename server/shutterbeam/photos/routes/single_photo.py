from fastapi import APIRouter, Response
from fastapi.responses import StreamingResponse

from shutterbeam.core.database import Database
from shutterbeam.core.downloads import create_attachment_header
from shutterbeam.core.errors import ForbiddenError, describe_errors
from shutterbeam.photos import service
from shutterbeam.photos.dependencies import OwnedPhoto
from shutterbeam.photos.errors import (
    InsufficientCreditsError,
    PhotoNotFoundError,
    RenditionNotFoundError,
)
from shutterbeam.photos.renditions import (
    Rendition,
    get_download_name,
    read_rendition,
    stream_rendition,
)
from shutterbeam.photos.schemas import PhotoResponse, PhotoUpdate

router = APIRouter(
    prefix="/photos/{photo_id}", responses=describe_errors(ForbiddenError, PhotoNotFoundError)
)


@router.get("")
def get_photo(photo: OwnedPhoto) -> PhotoResponse:
    return PhotoResponse.model_validate(photo)


@router.put("")
def update_photo(changes: PhotoUpdate, photo: OwnedPhoto, database: Database) -> PhotoResponse:
    service.update_photos(database, photo.event_id, [photo.id], changes)
    return PhotoResponse.model_validate(photo)


@router.post("/retry", status_code=202, responses=describe_errors(InsufficientCreditsError))
def retry_photo(photo: OwnedPhoto, database: Database) -> PhotoResponse:
    service.retry_photo(database, photo)
    return PhotoResponse.model_validate(photo)


@router.delete("", status_code=204)
def delete_photo(photo: OwnedPhoto, database: Database) -> None:
    service.delete_photos(database, photo.event_id, [photo.id])


@router.get(
    "/{rendition}",
    response_class=Response,
    responses=describe_errors(PhotoNotFoundError, RenditionNotFoundError),
)
def download_rendition(photo: OwnedPhoto, rendition: Rendition, v: int | None = None) -> Response:
    """The response can be cached when `v` is the photo's current `version`."""
    is_cacheable = v == photo.version
    headers = {"Cache-Control": "private, max-age=31536000" if is_cacheable else "no-store"}
    if rendition in (Rendition.THUMBNAIL, Rendition.GRADED):
        return Response(read_rendition(photo, rendition), media_type="image/jpeg", headers=headers)
    return StreamingResponse(
        stream_rendition(photo, rendition),
        media_type=photo.media_type if rendition == Rendition.ORIGINAL else "image/jpeg",
        headers={**headers, **create_attachment_header(get_download_name(photo, rendition))},
    )
