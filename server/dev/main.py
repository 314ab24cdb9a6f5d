"""Development entry point of the API."""

from fastapi import FastAPI

from dev.cors import allow_browser_preview
from shutterbeam.main import create_app


def create_dev_app() -> FastAPI:
    app = create_app()
    allow_browser_preview(app)
    return app
