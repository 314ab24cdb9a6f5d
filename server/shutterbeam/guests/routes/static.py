"""The scripts, style sheets and font that scripts/buildGuestPages.js writes."""

from fastapi import APIRouter, Request, Response
from fastapi.staticfiles import StaticFiles

from shutterbeam.guests.rendering import get_static_directory

VERSIONED_CACHE_CONTROL = "public, max-age=31536000, immutable"
UNVERSIONED_CACHE_CONTROL = "public, max-age=86400"

router = APIRouter(include_in_schema=False)


@router.get("/static/{file_name}")
async def get_static_file(request: Request, file_name: str, v: str | None = None) -> Response:
    files = StaticFiles(directory=get_static_directory())
    response = await files.get_response(file_name, request.scope)
    response.headers["Cache-Control"] = VERSIONED_CACHE_CONTROL if v else UNVERSIONED_CACHE_CONTROL
    return response
