"""Social sign-in, in three steps.

1. The app opens /auth/{provider}/authorize with a PKCE challenge, and is sent to the provider.
2. The provider returns to /auth/{provider}/callback. The server verifies the ID token and sends
   the browser back to the app with a single-use code.
3. The app posts that code and its PKCE verifier to /auth/login.
"""

import logging
import secrets
from datetime import timedelta
from typing import Any

import httpx
from authlib.common.urls import add_params_to_uri
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from pydantic import BaseModel, ValidationError
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shutterbeam.accounts.errors import InvalidLinkError, SocialSignInError
from shutterbeam.accounts.models import SignInMethod, User, format_auth_subject
from shutterbeam.accounts.schemas import MAX_NAME_LENGTH, CodeLogin, SignInResult
from shutterbeam.accounts.service import sign_in_user
from shutterbeam.accounts.settings import get_account_settings
from shutterbeam.accounts.social.providers import (
    Provider,
    exchange_code,
    get_provider,
    verify_id_token,
)
from shutterbeam.accounts.social.schemas import AppleUser, AuthorizationRequest, ProviderResponse
from shutterbeam.core.errors import InvalidRequestError
from shutterbeam.core.redis_client import get_redis

logger = logging.getLogger(__name__)

ATTEMPT_LIFETIME = timedelta(minutes=15)
CODE_LIFETIME = timedelta(minutes=2)
CANCELLATION_ERRORS = ("access_denied", "user_cancelled_authorize")


class SignInAttempt(BaseModel):
    method: SignInMethod
    nonce: str
    request: AuthorizationRequest


class VerifiedIdentity(BaseModel):
    auth_subject: str
    display_name: str
    email: str
    is_email_verified: bool
    apple_refresh_token: str | None


class IssuedCode(BaseModel):
    identity: VerifiedIdentity
    code_challenge: str


def store_once(value: BaseModel, lifetime: timedelta) -> str:
    """Keep `value` for one take_stored call, and return its random key."""
    key = secrets.token_urlsafe(32)
    get_redis().set(f"sign-in:{type(value).__name__}:{key}", value.model_dump_json(), ex=lifetime)
    return key


def take_stored[Model: BaseModel](model: type[Model], key: str) -> Model | None:
    value = get_redis().getdel(f"sign-in:{model.__name__}:{key}")
    return model.model_validate_json(value) if isinstance(value, bytes) else None


def start_sign_in(method: SignInMethod, request: AuthorizationRequest) -> str:
    """Return the URL of the provider's sign-in page."""
    provider = get_provider(method)
    if request.redirect_uri not in get_account_settings().sign_in_redirect_uris:
        raise InvalidRequestError("redirect_uri is not in SIGN_IN_REDIRECT_URIS")
    attempt = SignInAttempt(method=method, nonce=secrets.token_urlsafe(32), request=request)
    parameters = {
        "response_type": "code",
        "client_id": provider.client_id,
        "redirect_uri": provider.callback_url,
        "state": store_once(attempt, ATTEMPT_LIFETIME),
        "nonce": attempt.nonce,
        **provider.authorization_parameters,
    }
    return str(add_params_to_uri(provider.authorization_url, parameters))


def read_display_name(claims: dict[str, Any], apple_user_json: str) -> str:
    """Google puts the name in the token. Apple posts it beside the code, on first use only."""
    try:
        name = AppleUser.model_validate_json(apple_user_json).name
        full_name = f"{name.first_name} {name.last_name}".strip()
    except ValidationError:
        full_name = claims.get("name", "")
    return str(full_name or claims["email"].partition("@")[0])[:MAX_NAME_LENGTH]


def verify_identity(provider: Provider, response: ProviderResponse, nonce: str) -> VerifiedIdentity:
    tokens = exchange_code(provider, response.code)
    claims = verify_id_token(provider, tokens.get("id_token", ""), nonce)
    is_apple = provider.method is SignInMethod.APPLE
    return VerifiedIdentity(
        auth_subject=format_auth_subject(provider.method, claims["sub"]),
        display_name=read_display_name(claims, response.user),
        email=claims["email"].lower(),
        # Apple sends this claim as a boolean or as a string.
        is_email_verified=claims.get("email_verified") in (True, "true"),
        apple_refresh_token=tokens.get("refresh_token") if is_apple else None,
    )


def finish_sign_in(method: SignInMethod, response: ProviderResponse) -> str:
    """Return the app's URL, with either a `code` or an OAuth `error` parameter."""
    attempt = take_stored(SignInAttempt, response.state)
    if attempt is None or attempt.method is not method:
        raise InvalidLinkError("state is unknown, expired or already used")

    if response.error:
        is_cancelled = response.error in CANCELLATION_ERRORS
        result = {"error": "access_denied" if is_cancelled else "server_error"}
    else:
        try:
            identity = verify_identity(get_provider(method), response, attempt.nonce)
            issued = IssuedCode(identity=identity, code_challenge=attempt.request.code_challenge)
            result = {"code": store_once(issued, CODE_LIFETIME)}
        except (SocialSignInError, httpx.HTTPError) as error:
            logger.warning("Sign-in with provider=%s failed: %s", method, error)
            result = {"error": "server_error"}
    parameters = {**result, "state": attempt.request.state}
    return str(add_params_to_uri(attempt.request.redirect_uri, parameters))


def log_in_with_code(database: Session, login: CodeLogin) -> SignInResult:
    """Sign in to the account of this provider and subject, creating it on first use."""
    issued = take_stored(IssuedCode, login.code)
    challenge = create_s256_code_challenge(login.code_verifier)
    if issued is None or not secrets.compare_digest(issued.code_challenge, challenge):
        raise SocialSignInError("code is unknown, expired, used or bound to another codeVerifier")

    identity = issued.identity
    database.execute(
        insert(User)
        .values(**identity.model_dump(), language=login.language)
        .on_conflict_do_nothing()
    )
    user = database.scalars(select(User).where(User.auth_subject == identity.auth_subject)).one()
    user.apple_refresh_token = identity.apple_refresh_token
    return sign_in_user(database, user)
