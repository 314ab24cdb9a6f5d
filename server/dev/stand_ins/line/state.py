"""The stand-in's channels, and its users, which last until the process ends."""

import os
from datetime import datetime
from enum import StrEnum
from hashlib import sha256
from pathlib import Path
from typing import Any

from fastapi.templating import Jinja2Templates
from pydantic import Field

from shutterbeam.core.schemas import Schema

LOGIN_CHANNEL_ID = "1000000001"
LOGIN_CHANNEL_SECRET = "development-login-channel-secret"
LOGIN_CHANNEL_TOKEN = "development-login-channel-token"
MESSAGING_CHANNEL_SECRET = "development-messaging-channel-secret"
MESSAGING_ACCESS_TOKEN = "development-messaging-access-token"

templates = Jinja2Templates(Path(__file__).parent / "templates")


class Failure(StrEnum):
    INVALID_MESSAGE = "invalid_message"
    INVALID_TOKEN = "invalid_token"
    MONTHLY_LIMIT = "monthly_limit"
    # The monthly limit's answer, while the quota is not used up.
    QUOTA_RESERVED = "quota_reserved"
    RATE_LIMIT = "rate_limit"
    SERVER_ERROR = "server_error"
    TIMEOUT_AFTER_ACCEPTANCE = "timeout_after_acceptance"


class Push(Schema):
    retry_key: str | None
    body: dict[str, Any]
    received_at: datetime
    # For each image URL, "ok" or why LINE could not show it. Filled after the response.
    image_results: dict[str, str] = Field(default_factory=dict)


class User(Schema):
    id: str
    display_name: str
    is_friend: bool = True
    is_authorized: bool = True
    # Each push takes the first of these.
    failures: list[Failure] = Field(default_factory=list)
    # Every valid push, and those of them that were delivered.
    requests: list[Push] = Field(default_factory=list)
    pushes: list[Push] = Field(default_factory=list)


users: dict[str, User] = {}


def create_user_id(display_name: str) -> str:
    return "U" + sha256(display_name.encode()).hexdigest()[:32]


def get_user(user_id: str) -> User:
    """Return the user. One who linked before this process started is created as a friend."""
    return users.setdefault(user_id, User(id=user_id, display_name=user_id))


def get_api_url() -> str:
    """Return the stack's own API address, the only one that the stand-in connects to."""
    return os.environ["PUBLIC_BASE_URL"]
