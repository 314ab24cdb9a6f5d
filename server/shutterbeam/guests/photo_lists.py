"""Guests' view of photos: their URLs, the gallery's pages and "My photos"."""

from collections.abc import Iterable
from datetime import date, datetime, time, timedelta

from sqlalchemy.orm import Session

from shutterbeam.core.pagination import PageRequest, fetch_page
from shutterbeam.events.models import DownloadSize
from shutterbeam.faces.links import create_my_photos_url
from shutterbeam.faces.models import GuestFace
from shutterbeam.faces.results import list_candidate_photos, select_matched_photos
from shutterbeam.guests.access import Access, get_event_path, select_accessible_photos
from shutterbeam.guests.schemas import GuestPhoto, GuestPhotoPage, MyPhotos, SlideshowPhoto
from shutterbeam.line.links import describe_link
from shutterbeam.photos.models import Photo


def get_photo_path(access: Access, photo: Photo | SlideshowPhoto) -> str:
    return f"{get_event_path(access.event.share_slug)}/photos/{photo.id}"


def create_image_url(access: Access, photo: Photo | SlideshowPhoto, image_name: str) -> str:
    """The version makes a regraded photo a new URL, so browsers can cache each one."""
    url = f"{get_photo_path(access, photo)}/{image_name}?v={photo.version}"
    return f"{url}&token={access.slideshow_token}" if access.slideshow_token else url


def describe_photo(access: Access, photo: Photo) -> GuestPhoto:
    can_download = access.event.download_size != DownloadSize.OFF and not access.slideshow_token
    return GuestPhoto(
        id=photo.id,
        width=photo.width,
        height=photo.height,
        taken_at=photo.taken_at.astimezone(access.event.zone_info),
        thumbnail_url=create_image_url(access, photo, "thumbnail"),
        graded_url=create_image_url(access, photo, "graded"),
        download_url=f"{get_photo_path(access, photo)}/download" if can_download else None,
    )


def describe_photos(access: Access, photos: Iterable[Photo]) -> list[GuestPhoto]:
    return [describe_photo(access, photo) for photo in photos]


def list_photos(
    database: Session,
    access: Access,
    page_request: PageRequest,
    day: date | None = None,
    before: datetime | None = None,
) -> GuestPhotoPage:
    """Return a page, newest capture first. `day` is a date in the event's time zone."""
    query = select_accessible_photos(database, access)
    if day:
        day_start = datetime.combine(day, time.min, access.event.zone_info)
        query = query.where(Photo.taken_at >= day_start, Photo.taken_at < day_start + timedelta(1))
    if before:
        query = query.where(Photo.taken_at < before)
    page = fetch_page(database, query, [Photo.taken_at, Photo.id], page_request)
    return GuestPhotoPage(
        items=describe_photos(access, page.items),
        cursor=page.cursor,
        has_more=page.has_more,
        revision=access.event.revision,
    )


def list_my_photos(database: Session, access: Access, guest_face: GuestFace) -> MyPhotos:
    event = access.event
    matches = select_matched_photos(event, guest_face).order_by(
        Photo.taken_at.desc(), Photo.id.desc()
    )
    return MyPhotos(
        matches=describe_photos(access, database.scalars(matches)),
        candidates=describe_photos(access, list_candidate_photos(database, event, guest_face)),
        share_url=create_my_photos_url(event, guest_face),
        line=describe_link(database, event, guest_face),
    )
