"""The web pages that account mail links to, and account deletion without the app.

Opening a link changes nothing, because mail scanners open links too; its form does.
"""

from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from fastapi.routing import APIRoute
from pydantic import TypeAdapter, ValidationError

from shutterbeam.accounts import service
from shutterbeam.accounts.deletion import delete_account
from shutterbeam.accounts.dependencies import ClientAddress
from shutterbeam.accounts.errors import InvalidLinkError
from shutterbeam.accounts.links import consume_link, get_link_user
from shutterbeam.accounts.models import LinkPurpose
from shutterbeam.accounts.page_responses import PageLanguage, render_message, render_page
from shutterbeam.accounts.schemas import (
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    Email,
    NewPassword,
)
from shutterbeam.core.database import Database
from shutterbeam.core.errors import RateLimitedError
from shutterbeam.core.translations import Language, negotiate_language

FormField = Annotated[str, Form()]

email_adapter: TypeAdapter[str] = TypeAdapter(Email)
password_adapter: TypeAdapter[str] = TypeAdapter(NewPassword)


class PageRoute(APIRoute):
    """Shows an expired link or a rate limit as a page instead of as JSON."""

    def get_route_handler(self) -> Callable[[Request], Awaitable[Response]]:  # type: ignore[override]
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except (InvalidLinkError, RateLimitedError) as error:
                language = negotiate_language(request.headers.get("Accept-Language"))
                return render_message(language, error.code, error.status_code)

        return handle_page_request


router = APIRouter(prefix="/account", route_class=PageRoute, include_in_schema=False)


def render_link_form(
    database: Database,
    purpose: LinkPurpose,
    token: str,
    language: Language,
    has_error: bool = False,
) -> Response:
    return render_page(
        f"{purpose}.html",
        language,
        422 if has_error else 200,
        key=f"page.{purpose}",
        user=get_link_user(database, purpose, token),
        token=token,
        has_error=has_error,
        min_length=MIN_PASSWORD_LENGTH,
        max_length=MAX_PASSWORD_LENGTH,
    )


def render_deletion_request(language: Language, invalid_email: str | None = None) -> Response:
    has_error = invalid_email is not None
    return render_page(
        "request-deletion.html",
        language,
        422 if has_error else 200,
        key="page.request-deletion",
        email=invalid_email or "",
        has_error=has_error,
    )


@router.get("/delete")
def show_deletion_request(language: PageLanguage) -> Response:
    return render_deletion_request(language)


@router.post("/delete")
def request_deletion(
    language: PageLanguage, address: ClientAddress, email: FormField = ""
) -> Response:
    try:
        valid_email = email_adapter.validate_python(email)
    except ValidationError:
        return render_deletion_request(language, invalid_email=email)
    service.request_link_mail(LinkPurpose.DELETE_ACCOUNT, valid_email, address)
    return render_message(language, "deletion-requested")


@router.get("/{purpose}")
def show_link_form(
    purpose: LinkPurpose, language: PageLanguage, database: Database, token: str = ""
) -> Response:
    return render_link_form(database, purpose, token, language)


@router.post(f"/{LinkPurpose.VERIFY_EMAIL}")
def verify_email(language: PageLanguage, database: Database, token: FormField = "") -> Response:
    service.verify_email(database, token)
    return render_message(language, "email-verified")


@router.post(f"/{LinkPurpose.RESET_PASSWORD}")
def reset_password(
    language: PageLanguage, database: Database, token: FormField = "", password: FormField = ""
) -> Response:
    try:
        password_adapter.validate_python(password)
    except ValidationError:
        return render_link_form(
            database, LinkPurpose.RESET_PASSWORD, token, language, has_error=True
        )
    service.reset_password(database, token, password)
    return render_message(language, "password-reset")


@router.post(f"/{LinkPurpose.DELETE_ACCOUNT}")
def confirm_deletion(language: PageLanguage, database: Database, token: FormField = "") -> Response:
    delete_account(database, consume_link(database, LinkPurpose.DELETE_ACCOUNT, token).id)
    return render_message(language, "account-deleted")
