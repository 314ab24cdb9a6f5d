"""The guests package serves face search. This router only attaches the cache's eviction thread."""

import threading
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

from shutterbeam.faces.matrix_cache import run_eviction_loop


@asynccontextmanager
async def run_eviction_thread(_app: FastAPI) -> AsyncIterator[None]:
    stop_signal = threading.Event()
    threading.Thread(target=run_eviction_loop, args=[stop_signal], daemon=True).start()
    try:
        yield
    finally:
        stop_signal.set()


router = APIRouter(lifespan=run_eviction_thread)
