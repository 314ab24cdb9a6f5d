import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

from shutterbeam.guests.images import ImageCache
from shutterbeam.guests.live.hub import LiveHub
from shutterbeam.guests.photo_lookup import PhotoLookup
from shutterbeam.guests.routes import (
    archives,
    face_search,
    line,
    live,
    pages,
    photos,
    removal_requests,
    slideshow,
    static,
)
from shutterbeam.guests.settings import get_guest_settings


@asynccontextmanager
async def provide_process_state(_app: FastAPI) -> AsyncIterator[dict[str, object]]:
    """Create what one process's guest requests share, as `request.state`."""
    hub = LiveHub()
    subscription = asyncio.create_task(hub.follow_redis())
    cache_bytes = get_guest_settings().guest_image_cache_megabytes * 1024 * 1024
    yield {"live_hub": hub, "photo_lookup": PhotoLookup(), "image_cache": ImageCache(cache_bytes)}
    subscription.cancel()
    await asyncio.wait([subscription])


router = APIRouter(lifespan=provide_process_state)
router.include_router(photos.router)
router.include_router(archives.router)
router.include_router(face_search.router)
router.include_router(line.router)
router.include_router(line.page_router)
router.include_router(line.callback_router)
router.include_router(removal_requests.guest_router)
router.include_router(removal_requests.owner_router)
router.include_router(live.router)
router.include_router(pages.router)
router.include_router(slideshow.router)
router.include_router(static.router)
