"""LINE Login v2.1, which signs in whoever is named.

Tests can add `claims` (JSON that overrides the ID token's) to the consent form.
"""

import json
import secrets
import time
from dataclasses import dataclass
from typing import Annotated, Any, Literal

from authlib.common.urls import add_params_to_uri
from authlib.jose import JsonWebToken
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi import APIRouter, Body, Form, Header, HTTPException, Query, Request, Response
from fastapi.responses import JSONResponse, RedirectResponse
from pydantic import BaseModel, Field

from dev.stand_ins.line import state

router = APIRouter()


class AuthorizationRequest(BaseModel):
    response_type: Literal["code"]
    client_id: str
    redirect_uri: str
    state: str = Field(pattern=r"^[A-Za-z0-9]+$")
    scope: Literal["profile openid"]
    nonce: str
    code_challenge: str
    code_challenge_method: Literal["S256"]
    bot_prompt: Literal["normal", "aggressive"]


class TokenRequest(BaseModel):
    grant_type: Literal["authorization_code", "client_credentials", "refresh_token"]
    client_id: str
    client_secret: str
    code: str = ""
    code_verifier: str = ""
    redirect_uri: str = ""
    refresh_token: str = ""


@dataclass(frozen=True)
class Grant:
    authorization: AuthorizationRequest
    user: state.User
    claims: dict[str, Any]


grants: dict[str, Grant] = {}


def check_client(authorization: AuthorizationRequest) -> None:
    registered = (state.LOGIN_CHANNEL_ID, f"{state.get_api_url()}/line/callback")
    if (authorization.client_id, authorization.redirect_uri) != registered:
        raise HTTPException(400, "client_id or redirect_uri is not registered")


def create_oauth_error(error: str) -> Response:
    return JSONResponse({"error": error, "error_description": error}, 400)


def create_user_tokens(user: state.User) -> dict[str, Any]:
    return {
        "access_token": f"access-{user.id}",
        "refresh_token": f"refresh-{user.id}",
        "token_type": "Bearer",
        "expires_in": 30 * 24 * 60 * 60,
    }


def find_token_user(token: str, prefix: str) -> state.User | None:
    user = state.users.get(token.removeprefix(prefix)) if token.startswith(prefix) else None
    return user if user and user.is_authorized else None


def create_id_token(grant: Grant) -> str:
    now = int(time.time())
    claims = {
        "iss": "https://access.line.me",
        "sub": grant.user.id,
        "aud": state.LOGIN_CHANNEL_ID,
        "iat": now,
        "exp": now + 3600,
        "nonce": grant.authorization.nonce,
        "amr": ["linesso"],
        "name": grant.user.display_name,
    }
    signer = JsonWebToken(["HS256"])
    token = signer.encode({"alg": "HS256"}, claims | grant.claims, state.LOGIN_CHANNEL_SECRET)
    return str(token.decode())


@router.get("/oauth2/v2.1/authorize")
def show_consent(
    request: Request, authorization: Annotated[AuthorizationRequest, Query()]
) -> Response:
    check_client(authorization)
    return state.templates.TemplateResponse(request, "consent.html")


@router.post("/oauth2/v2.1/authorize")
def answer_consent(
    authorization: Annotated[AuthorizationRequest, Query()],
    name: Annotated[str, Form()] = "",
    is_friend: Annotated[bool, Form()] = False,
    is_cancelled: Annotated[bool, Form()] = False,
    claims: Annotated[str, Form()] = "{}",
) -> Response:
    check_client(authorization)
    parameters = {"state": authorization.state}
    if is_cancelled:
        parameters["error"] = "ACCESS_DENIED"
    else:
        user = state.get_user(state.create_user_id(name))
        user.display_name = name
        user.is_friend = is_friend
        user.is_authorized = True
        parameters["code"] = secrets.token_hex()
        grants[parameters["code"]] = Grant(authorization, user, json.loads(claims))
    return RedirectResponse(add_params_to_uri(authorization.redirect_uri, parameters), 303)


def redeem_code(form: TokenRequest) -> dict[str, Any] | None:
    grant = grants.pop(form.code, None)
    if (
        grant is None
        or grant.authorization.redirect_uri != form.redirect_uri
        or grant.authorization.code_challenge != create_s256_code_challenge(form.code_verifier)
    ):
        return None
    return create_user_tokens(grant.user) | {"id_token": create_id_token(grant)}


def is_login_channel(form: TokenRequest) -> bool:
    expected = (state.LOGIN_CHANNEL_ID, state.LOGIN_CHANNEL_SECRET)
    return (form.client_id, form.client_secret) == expected


@router.post("/oauth2/v2.1/token")
def issue_user_tokens(form: Annotated[TokenRequest, Form()]) -> Response:
    if not is_login_channel(form):
        return create_oauth_error("invalid_client")
    if form.grant_type == "refresh_token":
        user = find_token_user(form.refresh_token, "refresh-")
        tokens = create_user_tokens(user) if user else None
    else:
        tokens = redeem_code(form)
    return JSONResponse(tokens) if tokens else create_oauth_error("invalid_grant")


@router.post("/oauth2/v3/token")
def issue_channel_token(form: Annotated[TokenRequest, Form()]) -> Response:
    if form.grant_type != "client_credentials" or not is_login_channel(form):
        return create_oauth_error("invalid_client")
    return JSONResponse(
        {"access_token": state.LOGIN_CHANNEL_TOKEN, "token_type": "Bearer", "expires_in": 900}
    )


@router.get("/friendship/v1/status")
def get_friendship(authorization: Annotated[str, Header()]) -> dict[str, bool]:
    user = find_token_user(authorization, "Bearer access-")
    if user is None:
        raise HTTPException(401)
    return {"friendFlag": user.is_friend}


@router.post("/user/v1/deauthorize", status_code=204)
def deauthorize_user(
    authorization: Annotated[str, Header()],
    user_access_token: Annotated[str, Body(alias="userAccessToken", embed=True)],
) -> None:
    if authorization != f"Bearer {state.LOGIN_CHANNEL_TOKEN}":
        raise HTTPException(401)
    user = find_token_user(user_access_token, "access-")
    if user is None:
        raise HTTPException(400)
    user.is_authorized = False
