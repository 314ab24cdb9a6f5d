"""The OpenID Connect providers, and the verification of their ID tokens."""

from dataclasses import dataclass
from datetime import timedelta
from threading import Lock
from typing import Any

import httpx
from authlib.jose import JsonWebKey, JsonWebToken, KeySet
from authlib.jose.errors import JoseError
from authlib.oidc.core import CodeIDToken
from cachetools import TTLCache, cached

from shutterbeam.accounts.errors import ProviderNotFoundError, SocialSignInError
from shutterbeam.accounts.models import SignInMethod
from shutterbeam.accounts.settings import get_account_settings
from shutterbeam.core.database import get_current_time
from shutterbeam.core.settings import get_settings

APPLE_ISSUER = "https://appleid.apple.com"
GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
HTTP_TIMEOUT_SECONDS = 10
CLOCK_SKEW_SECONDS = 60
# Both providers publish a key long before they sign with it.
KEY_CACHE_SECONDS = 300
APPLE_SECRET_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True)
class Provider:
    method: SignInMethod
    client_id: str
    client_secret: str
    issuers: tuple[str, ...]
    authorization_url: str
    authorization_parameters: dict[str, str]
    token_url: str
    keys_url: str

    @property
    def callback_url(self) -> str:
        return f"{get_settings().public_base_url}/auth/{self.method}/callback"


def create_google_provider() -> Provider | None:
    settings = get_account_settings()
    if settings.google_client_id is None or settings.google_client_secret is None:
        return None
    return Provider(
        method=SignInMethod.GOOGLE,
        client_id=settings.google_client_id,
        client_secret=settings.google_client_secret.get_secret_value(),
        issuers=GOOGLE_ISSUERS,
        authorization_url=settings.google_authorization_url,
        authorization_parameters={"scope": "openid email profile", "prompt": "select_account"},
        token_url=settings.google_token_url,
        keys_url=settings.google_keys_url,
    )


def create_apple_provider() -> Provider | None:
    settings = get_account_settings()
    if settings.apple_services_id is None or settings.apple_private_key is None:
        return None
    now = get_current_time()
    # Apple's client secret is a short-lived JWT signed with the team's key.
    client_secret = JsonWebToken(["ES256"]).encode(
        {"alg": "ES256", "kid": settings.apple_key_id},
        {
            "iss": settings.apple_team_id,
            "sub": settings.apple_services_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + APPLE_SECRET_LIFETIME,
        },
        settings.apple_private_key.get_secret_value(),
    )
    return Provider(
        method=SignInMethod.APPLE,
        client_id=settings.apple_services_id,
        client_secret=client_secret.decode(),
        issuers=(APPLE_ISSUER,),
        authorization_url=f"{settings.apple_auth_url}/authorize",
        authorization_parameters={"scope": "name email", "response_mode": "form_post"},
        token_url=f"{settings.apple_auth_url}/token",
        keys_url=f"{settings.apple_auth_url}/keys",
    )


def list_providers() -> list[Provider]:
    return [
        provider for provider in (create_apple_provider(), create_google_provider()) if provider
    ]


def get_provider(method: SignInMethod) -> Provider:
    for provider in list_providers():
        if provider.method is method:
            return provider
    raise ProviderNotFoundError(f"Sign-in provider {method} is not configured")


def post_as_client(provider: Provider, url: str, fields: dict[str, str]) -> httpx.Response:
    credentials = {"client_id": provider.client_id, "client_secret": provider.client_secret}
    response = httpx.post(url, data=credentials | fields, timeout=HTTP_TIMEOUT_SECONDS)
    return response.raise_for_status()


def exchange_code(provider: Provider, code: str) -> dict[str, Any]:
    fields = {
        "grant_type": "authorization_code",
        "code": code,
        "redirect_uri": provider.callback_url,
    }
    return dict(post_as_client(provider, provider.token_url, fields).json())


def revoke_apple_grant(refresh_token: str) -> None:
    post_as_client(
        get_provider(SignInMethod.APPLE),
        f"{get_account_settings().apple_auth_url}/revoke",
        {"token": refresh_token, "token_type_hint": "refresh_token"},
    )


@cached(TTLCache(maxsize=8, ttl=KEY_CACHE_SECONDS), lock=Lock())
def fetch_key_set(keys_url: str) -> KeySet:
    response = httpx.get(keys_url, timeout=HTTP_TIMEOUT_SECONDS).raise_for_status()
    return JsonWebKey.import_key_set(response.json())


def verify_id_token(provider: Provider, id_token: str, nonce: str) -> dict[str, Any]:
    """Return the claims after checking algorithm, signature, issuer, audience, expiry and nonce."""
    try:
        claims = JsonWebToken(["RS256"]).decode(
            id_token,
            fetch_key_set(provider.keys_url),
            claims_cls=CodeIDToken,
            claims_options={
                "iss": {"essential": True, "values": list(provider.issuers)},
                "aud": {"essential": True, "value": provider.client_id},
                "email": {"essential": True},
            },
            claims_params={"nonce": nonce, "client_id": provider.client_id},
        )
        claims.validate(leeway=CLOCK_SKEW_SECONDS)
    # authlib raises ValueError for a key id that is not in the set.
    except (JoseError, ValueError) as error:
        raise SocialSignInError(f"The {provider.method} ID token is invalid: {error}") from error
    return dict(claims)
