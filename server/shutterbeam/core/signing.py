"""URL-safe tokens that the server signs with SECRET_KEY. Their payload is not encrypted."""

import hmac
from datetime import timedelta
from typing import Any

from itsdangerous import BadData, URLSafeTimedSerializer

from shutterbeam.core.settings import get_settings


def create_serializer(purpose: str) -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_settings().secret_key.get_secret_value(), salt=purpose)


def sign_token(purpose: str, payload: Any) -> str:
    return create_serializer(purpose).dumps(payload)


def verify_token(purpose: str, token: str, max_age: timedelta | None = None) -> Any | None:
    """Return the payload, or None if `token` is altered, expired or for another purpose."""
    max_age_seconds = None if max_age is None else int(max_age.total_seconds())
    try:
        return create_serializer(purpose).loads(token, max_age=max_age_seconds)
    except BadData:
        return None


def compute_keyed_hash(message: str) -> str:
    """Return an HMAC of `message` in hexadecimal, which only this server can compute."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), message.encode(), "sha256").hex()
