"""The templates and messages of account pages and mail."""

from pathlib import Path
from typing import Any

from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from shutterbeam.core.translations import Catalog, Language

PACKAGE_DIRECTORY = Path(__file__).parent

catalog = Catalog(PACKAGE_DIRECTORY / "locales")
environment = Environment(
    loader=FileSystemLoader(PACKAGE_DIRECTORY / "templates"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(name: str, language: Language, **context: Any) -> str:
    template = environment.get_template(name)
    return template.render(language=language, t=catalog.get_translator(language), **context)
