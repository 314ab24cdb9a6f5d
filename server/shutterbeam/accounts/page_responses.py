"""HTML responses of the account pages."""

from typing import Annotated, Any

from fastapi import Depends, Header
from fastapi.responses import HTMLResponse

from shutterbeam.accounts.templating import render_template
from shutterbeam.core.translations import Language, negotiate_language

PAGE_HEADERS = {
    # The URL of a page can hold a token.
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self' data:; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
}


async def get_page_language(accept_language: Annotated[str, Header()] = "") -> Language:
    return negotiate_language(accept_language)


PageLanguage = Annotated[Language, Depends(get_page_language)]


def render_page(
    name: str, language: Language, status_code: int = 200, **context: Any
) -> HTMLResponse:
    return HTMLResponse(render_template(name, language, **context), status_code, PAGE_HEADERS)


def render_message(language: Language, name: str, status_code: int = 200) -> HTMLResponse:
    """Return a page with the title and body under `page.<name>`."""
    return render_page(
        "message.html", language, status_code, key=f"page.{name}", is_success=status_code == 200
    )
