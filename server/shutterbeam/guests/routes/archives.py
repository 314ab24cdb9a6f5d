"""ZIP downloads, which the browser navigates to."""

from fastapi import APIRouter, Response

from shutterbeam.guests.access import select_own_photos
from shutterbeam.guests.dependencies import GuestAccess
from shutterbeam.guests.downloads import select_all_downloads, stream_archive
from shutterbeam.guests.rate_limits import ARCHIVE_LIMIT, CurrentVisitor
from shutterbeam.guests.routes.route_classes import PageRoute

router = APIRouter(prefix="/e/{slug}", route_class=PageRoute, include_in_schema=False)


@router.get("/download")
def download_all_photos(access: GuestAccess, visitor: CurrentVisitor) -> Response:
    visitor.enforce_limit(ARCHIVE_LIMIT, access.event)
    return stream_archive(access, select_all_downloads)


@router.get("/my-photos/download")
def download_my_photos(access: GuestAccess, visitor: CurrentVisitor) -> Response:
    visitor.enforce_limit(ARCHIVE_LIMIT, access.event)
    return stream_archive(access, select_own_photos)
