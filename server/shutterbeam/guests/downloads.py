"""Guests' downloads. None holds a database connection while it streams."""

from collections.abc import Callable, Iterator

from fastapi.responses import StreamingResponse
from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from shutterbeam.core.archives import ArchiveEntry, create_archive_response
from shutterbeam.core.database import create_session
from shutterbeam.core.downloads import create_attachment_header
from shutterbeam.events.models import DownloadSize, Event
from shutterbeam.guests.access import Access, load_access, select_accessible_photos
from shutterbeam.guests.errors import DownloadsDisabledError
from shutterbeam.photos.errors import PhotoNotFoundError
from shutterbeam.photos.exports import iterate_photos
from shutterbeam.photos.models import Photo
from shutterbeam.photos.renditions import (
    Rendition,
    get_download_name,
    iterate_archive_entries,
    stream_rendition,
)

type PhotoSelector = Callable[[Session, Access], Select[Photo]]


def get_download_rendition(event: Event) -> Rendition:
    if event.download_size == DownloadSize.OFF:
        raise DownloadsDisabledError("The event has downloadSize=off")
    return Rendition.GRADED_FULL if event.download_size == DownloadSize.FULL else Rendition.GRADED


def can_download_all(access: Access) -> bool:
    event = access.event
    is_enabled = event.download_all_enabled and event.download_size != DownloadSize.OFF
    return is_enabled and access.can_see_all_photos


def select_all_downloads(database: Session, access: Access) -> Select[Photo]:
    if not can_download_all(access):
        raise DownloadsDisabledError("The event does not let guests download all photos")
    return select_accessible_photos(database, access)


def stream_photo(event: Event, photo: Photo) -> StreamingResponse:
    rendition = get_download_rendition(event)
    return StreamingResponse(
        stream_rendition(photo, rendition),
        media_type="image/jpeg",
        headers=create_attachment_header(get_download_name(photo, rendition)),
    )


def stream_archive(access: Access, select_photos: PhotoSelector) -> StreamingResponse:
    # Refusals are raised here, while they can still be the response.
    get_download_rendition(access.event)
    with create_session() as database:
        query = select_photos(database, access)
        if not database.scalar(select(query.exists())):
            raise PhotoNotFoundError("There are no photos to download")
    entries = iterate_permitted_entries(access, select_photos, query)
    return create_archive_response(f"{access.event.name}.zip", entries)


def iterate_permitted_entries(
    first_access: Access, select_photos: PhotoSelector, query: Select[Photo]
) -> Iterator[ArchiveEntry]:
    """Check access again before each photo, because an archive can stream for an hour.

    A photo that was hidden meanwhile is left out. A loss of access raises, which aborts the
    response, so the browser reports a failed download instead of an incomplete archive.
    """
    for listed_photo in iterate_photos(query):
        with create_session() as database:
            access = load_access(database, first_access.credentials)
            photos = database.scalars(
                select_photos(database, access).where(Photo.id == listed_photo.id)
            ).all()
        rendition = get_download_rendition(access.event)
        yield from iterate_archive_entries(photos, access.event.zone_info, rendition)
