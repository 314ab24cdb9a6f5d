from typing import Annotated

from fastapi import APIRouter, Form, Query, Response
from fastapi.responses import RedirectResponse

from shutterbeam.accounts.dependencies import ClientAddress
from shutterbeam.accounts.errors import InvalidLinkError, ProviderNotFoundError
from shutterbeam.accounts.models import SignInMethod
from shutterbeam.accounts.page_responses import PageLanguage, render_message
from shutterbeam.accounts.schemas import ProviderList
from shutterbeam.accounts.settings import get_account_settings
from shutterbeam.accounts.social.flow import finish_sign_in, start_sign_in
from shutterbeam.accounts.social.providers import list_providers
from shutterbeam.accounts.social.schemas import AuthorizationRequest, ProviderResponse
from shutterbeam.core.errors import RateLimitedError, describe_errors
from shutterbeam.core.rate_limits import enforce_rate_limit
from shutterbeam.core.translations import Language

router = APIRouter(prefix="/auth")


@router.get("/providers")
def get_providers() -> ProviderList:
    """Lists the social sign-in providers that this server is configured for."""
    return ProviderList(providers=[provider.method for provider in list_providers()])


@router.get(
    "/{provider}/authorize",
    status_code=303,
    response_class=RedirectResponse,
    responses=describe_errors(ProviderNotFoundError, RateLimitedError),
)
def redirect_to_provider(
    provider: SignInMethod,
    request: Annotated[AuthorizationRequest, Query()],
    address: ClientAddress,
) -> str:
    enforce_rate_limit(get_account_settings().login_address_limit, "authorize", address)
    return start_sign_in(provider, request)


def redirect_to_app(
    method: SignInMethod, response: ProviderResponse, language: Language
) -> Response:
    try:
        return RedirectResponse(finish_sign_in(method, response), status_code=303)
    except InvalidLinkError as error:
        return render_message(language, "sign-in-expired", error.status_code)


@router.get("/google/callback", include_in_schema=False)
def receive_google_response(
    response: Annotated[ProviderResponse, Query()], language: PageLanguage
) -> Response:
    return redirect_to_app(SignInMethod.GOOGLE, response, language)


@router.post("/apple/callback", include_in_schema=False)
def receive_apple_response(
    response: Annotated[ProviderResponse, Form()], language: PageLanguage
) -> Response:
    return redirect_to_app(SignInMethod.APPLE, response, language)
