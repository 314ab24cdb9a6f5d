"""Serves every module of dev/stand_ins under its own name, such as /line.

Each module has a `router`, and `create_environment(base_url, data_directory)`, which returns
the settings that point the production code at it.
"""

from importlib import import_module
from pkgutil import iter_modules
from types import ModuleType

from fastapi import FastAPI

from dev import stand_ins
from dev.cors import allow_browser_preview


def import_stand_ins() -> dict[str, ModuleType]:
    return {
        module.name: import_module(f"{stand_ins.__name__}.{module.name}")
        for module in iter_modules(stand_ins.__path__)
    }


def create_app() -> FastAPI:
    app = FastAPI(title="Shutterbeam stand-ins", docs_url=None, redoc_url=None)
    for name, stand_in in import_stand_ins().items():
        app.include_router(stand_in.router, prefix=f"/{name}", include_in_schema=False)
    allow_browser_preview(app)
    return app
