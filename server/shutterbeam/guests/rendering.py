"""Renders guest pages in the guest's language."""

from datetime import date
from functools import lru_cache, partial
from hashlib import sha256
from pathlib import Path
from typing import Any
from urllib.parse import urlencode

from babel import Locale
from babel.dates import format_date
from babel.numbers import format_decimal
from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from shutterbeam.core.settings import get_settings
from shutterbeam.core.translations import LANGUAGES, Catalog, Language, negotiate_language
from shutterbeam.guests.cookies import LANGUAGE_COOKIE, set_cookie

PACKAGE_DIRECTORY = Path(__file__).parent
BUDDHIST_ERA_OFFSET = 543
CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'none'",
        "script-src 'self'",
        "style-src 'self'",
        "font-src 'self'",
        "connect-src 'self'",
        # Icons are data: URLs, and the selfie's preview is a blob: URL.
        "img-src 'self' data: blob:",
        "form-action 'self'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
    ]
)

catalog = Catalog(PACKAGE_DIRECTORY / "translations")
environment = Environment(
    loader=FileSystemLoader(PACKAGE_DIRECTORY / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.policies["json.dumps_kwargs"] = {"ensure_ascii": False, "separators": (",", ":")}


def get_static_directory() -> Path:
    return get_settings().assets_directory / "guests"


@lru_cache(maxsize=64)
def hash_file(path: Path, _modification_time: int) -> str:
    return sha256(path.read_bytes()).hexdigest()[:12]


def get_asset_url(file_name: str) -> str:
    """Return a URL that changes with the file's content, so browsers can cache it for good."""
    path = get_static_directory() / file_name
    return f"/static/{file_name}?v={hash_file(path, path.stat().st_mtime_ns)}"


def choose_language(request: Request) -> Language:
    """Prefer the switch's `lang` parameter, then its cookie, then Accept-Language."""
    choices = [
        request.query_params.get("lang"),
        request.cookies.get(LANGUAGE_COOKIE),
        request.headers.get("Accept-Language"),
    ]
    return negotiate_language(",".join(choice for choice in choices if choice))


def get_script_messages(language: Language) -> dict[str, str]:
    """Return the catalog without the privacy page's long texts, which no script shows."""
    messages = catalog.messages[language]
    return {key: text for key, text in messages.items() if not key.startswith("privacy.")}


def format_count(language: Language, key: str, count: int) -> str:
    plural_key = f"{key}_{Locale(language).plural_form(count)}"
    number = format_decimal(count, locale=language)
    return catalog.get_translator(language)(plural_key, number=number)


def format_long_date(language: Language, day: date) -> str:
    return catalog.get_translator(language)(
        "common.date",
        day=day.day,
        month=format_date(day, "MMMM", locale=language),
        year=day.year,
        buddhist_year=day.year + BUDDHIST_ERA_OFFSET,
    )


def list_language_links(request: Request) -> list[dict[str, str]]:
    return [
        {
            "language": language,
            "name": catalog.messages[language]["common.language_name"],
            "url": "?" + urlencode({**request.query_params, "lang": language}),
        }
        for language in LANGUAGES
    ]


def render_page(
    request: Request, template_name: str, status_code: int = 200, **context: Any
) -> HTMLResponse:
    language = choose_language(request)
    html = environment.get_template(template_name).render(
        language=language,
        language_links=list_language_links(request),
        t=catalog.get_translator(language),
        format_count=partial(format_count, language),
        format_date=partial(format_long_date, language),
        get_asset_url=get_asset_url,
        **context,
    )
    response = HTMLResponse(html, status_code, {"Content-Security-Policy": CONTENT_SECURITY_POLICY})
    if request.query_params.get("lang") == language:
        set_cookie(response, LANGUAGE_COOKIE, language, path="/")
    return response
