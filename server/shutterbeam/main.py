"""Entry point of the API: `uvicorn --factory shutterbeam.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from anyio.to_thread import current_default_thread_limiter
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES

import shutterbeam.models  # noqa: F401
from shutterbeam.accounts.routes import router as accounts_router
from shutterbeam.branding.routes import router as branding_router
from shutterbeam.capture_sessions.routes import router as capture_sessions_router
from shutterbeam.core.body_limit import BodyLimitMiddleware
from shutterbeam.core.cache_control import NoStoreMiddleware
from shutterbeam.core.error_handlers import add_error_handlers
from shutterbeam.core.errors import InvalidRequestError, describe_errors
from shutterbeam.core.health import router as health_router
from shutterbeam.core.logs import RequestLogMiddleware
from shutterbeam.credits.routes import router as credits_router
from shutterbeam.events.routes import router as events_router
from shutterbeam.faces.routes import router as faces_router
from shutterbeam.ftp.routes import router as ftp_router
from shutterbeam.guests.routes import router as guests_router
from shutterbeam.line.routes import router as line_router
from shutterbeam.notifications.routes import router as notifications_router
from shutterbeam.photos.routes import router as photos_router
from shutterbeam.presets.routes import router as presets_router
from shutterbeam.slideshows.routes import router as slideshows_router
from shutterbeam.startup import prepare_process
from shutterbeam.statistics.routes import router as statistics_router

ROUTERS = [
    # Routes are tried in order, and most requests are guests' thumbnails.
    guests_router,
    health_router,
    accounts_router,
    credits_router,
    presets_router,
    notifications_router,
    events_router,
    branding_router,
    capture_sessions_router,
    slideshows_router,
    photos_router,
    faces_router,
    ftp_router,
    line_router,
    statistics_router,
]
FREQUENT_ROUTE_NAMES = {"check_liveness", "get_guest_image"}

# A request that holds a database connection needs another thread to finish. With anyio's default
# of 40, requests that wait for a connection can occupy every thread and deadlock the process.
THREAD_LIMIT = 1000


@asynccontextmanager
async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
    prepare_process()
    current_default_thread_limiter().total_tokens = THREAD_LIMIT
    yield


def create_app() -> FastAPI:
    app = FastAPI(
        title="Shutterbeam",
        version="0.1.0",
        lifespan=run_lifespan,
        responses=describe_errors(InvalidRequestError),
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        GZipMiddleware,
        compresslevel=5,
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, "image/heic"),
    )
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware, frequent_route_names=FREQUENT_ROUTE_NAMES)
    for router in ROUTERS:
        app.include_router(router)
    return app
