"""Calls to LINE Login v2.1."""

from http import HTTPStatus

import httpx
from authlib.integrations.httpx_client import OAuth2Client, OAuthError
from authlib.jose import JsonWebToken
from authlib.jose.errors import JoseError
from authlib.oidc.core import CodeIDToken
from pydantic import BaseModel

from shutterbeam.core.settings import get_settings
from shutterbeam.line.messaging_client import call_api
from shutterbeam.line.models import LineLogin
from shutterbeam.line.settings import get_line_settings

CALLBACK_PATH = "/line/callback"
ISSUER = "https://access.line.me"
TOKEN_PATH = "/oauth2/v2.1/token"
CLOCK_SKEW_SECONDS = 60
# ValueError is a response that is not JSON.
LOGIN_ERRORS = (httpx.HTTPError, JoseError, OAuthError, ValueError)


class LineIdentity(BaseModel):
    line_user_id: str
    display_name: str
    refresh_token: str
    is_friend: bool


def create_oauth_client() -> OAuth2Client:
    settings = get_line_settings()
    return OAuth2Client(
        settings.line_login_channel_id,
        settings.line_login_channel_secret.get_secret_value(),
        token_endpoint_auth_method="client_secret_post",
        code_challenge_method="S256",
        base_url=settings.line_api_url,
        timeout=settings.line_timeout_seconds,
    )


def get_callback_url() -> str:
    return get_settings().public_base_url + CALLBACK_PATH


def create_authorization_url(login: LineLogin, *, is_retry: bool) -> str:
    with create_oauth_client() as client:
        url, _state = client.create_authorization_url(
            get_line_settings().line_authorization_url,
            state=login.state,
            code_verifier=login.code_verifier,
            nonce=login.nonce,
            redirect_uri=get_callback_url(),
            scope="profile openid",
            bot_prompt="aggressive",
            # Without the consent screen, a returning guest is not offered the friendship again.
            prompt="consent",
            ui_locales=login.language,
            # Auto login fails in private browsing, and would fail the same way again.
            disable_auto_login="true" if is_retry else None,
        )
    # LINE documents the scope's separator as %20.
    return str(url).replace("+", "%20")


def fetch_identity(login: LineLogin, code: str) -> LineIdentity:
    """Redeem the callback's `code`. Raises one of LOGIN_ERRORS."""
    with create_oauth_client() as client:
        tokens = client.fetch_token(
            TOKEN_PATH,
            grant_type="authorization_code",
            code=code,
            code_verifier=login.code_verifier,
            redirect_uri=get_callback_url(),
        )
    claims = verify_id_token(tokens.get("id_token", ""), login.nonce)
    friendship = call_api("GET", "/friendship/v1/status", tokens["access_token"])
    return LineIdentity(
        line_user_id=claims["sub"],
        display_name=claims.get("name", ""),
        refresh_token=tokens["refresh_token"],
        is_friend=friendship.raise_for_status().json()["friendFlag"],
    )


def verify_id_token(id_token: str, nonce: str) -> dict[str, str]:
    settings = get_line_settings()
    claims = JsonWebToken(["HS256"]).decode(
        id_token,
        settings.line_login_channel_secret.get_secret_value(),
        claims_cls=CodeIDToken,
        claims_options={
            "iss": {"essential": True, "value": ISSUER},
            "aud": {"essential": True, "value": settings.line_login_channel_id},
        },
        claims_params={"nonce": nonce, "client_id": settings.line_login_channel_id},
    )
    claims.validate(leeway=CLOCK_SKEW_SECONDS)
    return dict(claims)


def deauthorize_user(refresh_token: str) -> None:
    """Revoke the user's grant, unless it is already gone. Raises one of LOGIN_ERRORS."""
    with create_oauth_client() as client:
        channel_tokens = client.fetch_token("/oauth2/v3/token", grant_type="client_credentials")
        try:
            user_tokens = client.refresh_token(TOKEN_PATH, refresh_token=refresh_token)
        except OAuthError as error:
            if error.error == "invalid_grant":
                return
            raise
    response = call_api(
        "POST",
        "/user/v1/deauthorize",
        channel_tokens["access_token"],
        body={"userAccessToken": user_tokens["access_token"]},
    )
    if response.status_code != HTTPStatus.BAD_REQUEST:
        response.raise_for_status()
