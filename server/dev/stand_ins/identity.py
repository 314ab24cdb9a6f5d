"""An OpenID Connect provider that plays Google and Apple, and signs in whoever is named.

The authorize route takes `email` and `name`. Tests add `subject`, `claims` (JSON that overrides
the ID token's) and `algorithm`.
"""

import json
import os
import secrets
import time
from functools import cache
from hashlib import sha256
from pathlib import Path
from typing import Annotated, Any, Literal

from authlib.common.urls import add_params_to_uri
from authlib.jose import JsonWebKey, JsonWebToken
from fastapi import APIRouter, Form, HTTPException, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Template

from dev.keys import encode_private_key, generate_ec_key, generate_rsa_key

type ProviderName = Literal["apple", "google"]

ISSUERS = {"apple": "https://appleid.apple.com", "google": "https://accounts.google.com"}
CLIENT_IDS = {"apple": "app.shutterbeam.sign-in", "google": "shutterbeam.apps.example.com"}
KEY_ID = "development"
PREVIEW_URLS = ("http://localhost:8081", "http://127.0.0.1:8081")

SIGN_IN_TEMPLATE = Template(
    """<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<title>Stand-in for {{ provider|title }}</title>
<form style="display: grid; gap: 1rem; max-width: 20rem; margin: 3rem auto; font: 16px system-ui">
<h1>Stand-in for {{ provider|title }}</h1>
{% for name, value in query.items() %}<input type="hidden" name="{{ name }}" value="{{ value }}">
{% endfor %}
<label>Name <input name="name" value="Demo Photographer"></label>
<label>Email <input name="email" value="{{ provider }}@example.com" required></label>
<button>Continue</button>
<button name="error" value="access_denied">Cancel</button>
</form>""",
    autoescape=True,
)
FORM_POST_TEMPLATE = Template(
    """<!doctype html>
<body onload="document.forms[0].submit()"><form method="post" action="{{ url }}">
{% for name, value in fields.items() %}<input type="hidden" name="{{ name }}" value="{{ value }}">
{% endfor %}</form>""",
    autoescape=True,
)

router = APIRouter()
authorizations: dict[str, dict[str, str]] = {}
revoked_tokens: list[str] = []


@cache
def get_signing_key() -> Any:
    return JsonWebKey.import_key(encode_private_key(generate_rsa_key()), {"kid": KEY_ID})


def create_subject(email: str) -> str:
    return sha256(email.encode()).hexdigest()[:20]


def create_id_token(provider: ProviderName, authorization: dict[str, str]) -> str:
    now = int(time.time())
    claims = {
        "iss": ISSUERS[provider],
        "aud": authorization["client_id"],
        "sub": authorization.get("subject") or create_subject(authorization["email"]),
        "iat": now,
        "exp": now + 600,
        "nonce": authorization["nonce"],
        "email": authorization["email"],
        "email_verified": "true" if provider == "apple" else True,
    }
    if provider == "google":
        claims["name"] = authorization.get("name", "")
    claims |= json.loads(authorization.get("claims", "{}"))
    algorithm = authorization.get("algorithm", "RS256")
    key = get_signing_key() if algorithm.startswith("RS") else "shared-secret"
    token = JsonWebToken([algorithm]).encode({"alg": algorithm, "kid": KEY_ID}, claims, key)
    return str(token.decode())


def check_client_secret(provider: ProviderName, client_secret: str) -> None:
    if provider == "google":
        is_valid = client_secret == os.environ["GOOGLE_CLIENT_SECRET"]
    else:
        claims = JsonWebToken(["ES256"]).decode(client_secret, os.environ["APPLE_PRIVATE_KEY"])
        claims.validate()
        expected = (os.environ["APPLE_TEAM_ID"], CLIENT_IDS["apple"], ISSUERS["apple"])
        is_valid = (claims["iss"], claims["sub"], claims["aud"]) == expected
    if not is_valid:
        raise HTTPException(400, "invalid_client")


@router.get("/{provider}/authorize")
def authorize(provider: ProviderName, request: Request) -> Response:
    query = dict(request.query_params)
    if "email" not in query:
        return HTMLResponse(SIGN_IN_TEMPLATE.render(provider=provider, query=query))

    fields = {"state": query["state"]}
    if "error" in query:
        fields["error"] = query["error"]
    else:
        fields["code"] = secrets.token_urlsafe()
        authorizations[fields["code"]] = query
    if query.get("response_mode") != "form_post":
        return RedirectResponse(add_params_to_uri(query["redirect_uri"], fields), 303)
    if query.get("name"):
        first_name, _, last_name = query["name"].partition(" ")
        fields["user"] = json.dumps({"name": {"firstName": first_name, "lastName": last_name}})
    return HTMLResponse(FORM_POST_TEMPLATE.render(url=query["redirect_uri"], fields=fields))


@router.post("/{provider}/token")
def exchange_code(
    provider: ProviderName,
    code: Annotated[str, Form()],
    client_secret: Annotated[str, Form()],
    redirect_uri: Annotated[str, Form()],
) -> dict[str, str]:
    check_client_secret(provider, client_secret)
    authorization = authorizations.pop(code, None)
    if authorization is None or authorization["redirect_uri"] != redirect_uri:
        raise HTTPException(400, "invalid_grant")
    return {
        "id_token": create_id_token(provider, authorization),
        "refresh_token": f"refresh-{authorization['email']}",
    }


@router.get("/{provider}/keys")
def list_keys(provider: ProviderName) -> dict[str, list[Any]]:
    return {"keys": [get_signing_key().as_dict(is_private=False)]}


@router.post("/apple/revoke")
def revoke_token(token: Annotated[str, Form()], client_secret: Annotated[str, Form()]) -> None:
    check_client_secret("apple", client_secret)
    revoked_tokens.append(token)


@router.get("/apple/revoked-tokens")
def list_revoked_tokens() -> list[str]:
    return revoked_tokens


def create_environment(base_url: str, data_directory: Path) -> dict[str, str]:
    redirect_uris = ["shutterbeam://sign-in", *(f"{url}/sign-in" for url in PREVIEW_URLS)]
    return {
        "SIGN_IN_REDIRECT_URIS": json.dumps(redirect_uris),
        "GOOGLE_CLIENT_ID": CLIENT_IDS["google"],
        "GOOGLE_CLIENT_SECRET": secrets.token_urlsafe(),
        "GOOGLE_AUTHORIZATION_URL": f"{base_url}/google/authorize",
        "GOOGLE_TOKEN_URL": f"{base_url}/google/token",
        "GOOGLE_KEYS_URL": f"{base_url}/google/keys",
        "APPLE_SERVICES_ID": CLIENT_IDS["apple"],
        "APPLE_TEAM_ID": "DEVELOPMENT",
        "APPLE_KEY_ID": KEY_ID,
        "APPLE_PRIVATE_KEY": encode_private_key(generate_ec_key()),
        "APPLE_AUTH_URL": f"{base_url}/apple",
    }
