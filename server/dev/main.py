"""Development entry point of the API."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from shutterbeam.main import create_app


def create_dev_app() -> FastAPI:
    """Return the production app, with CORS for the browser preview."""
    app = create_app()
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
