from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware


def allow_browser_preview(app: FastAPI) -> None:
    """Add CORS, because the preview has another origin. The phone app needs none."""
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
