"""Calls to the LINE Messaging API."""

import logging
from functools import cache
from http import HTTPStatus
from typing import Any
from uuid import UUID

import httpx

from shutterbeam.line.models import SendError
from shutterbeam.line.settings import get_line_settings

logger = logging.getLogger(__name__)

# LINE tells its two kinds of 429 apart only by their message.
MONTHLY_LIMIT_TEXT = "monthly limit"


@cache
def get_http_client() -> httpx.Client:
    return httpx.Client(base_url=get_line_settings().line_api_url)


def call_api(
    method: str, path: str, access_token: str, *, retry_key: UUID | None = None, body: Any = None
) -> httpx.Response:
    headers = {"Authorization": f"Bearer {access_token}"}
    if retry_key:
        headers["X-Line-Retry-Key"] = str(retry_key)
    timeout = get_line_settings().line_timeout_seconds
    return get_http_client().request(method, path, headers=headers, json=body, timeout=timeout)


def get_channel_token() -> str:
    return get_line_settings().line_messaging_access_token.get_secret_value()


def push_messages(retry_key: UUID, body: dict[str, Any]) -> SendError | None:
    """Return None if LINE accepted this request or an earlier one with the same `retry_key`."""
    try:
        response = call_api(
            "POST", "/v2/bot/message/push", get_channel_token(), retry_key=retry_key, body=body
        )
    except (httpx.ConnectError, httpx.ConnectTimeout):
        return SendError.UNREACHABLE
    except httpx.RequestError:
        return SendError.NO_RESPONSE
    if response.is_success or response.status_code == HTTPStatus.CONFLICT:
        return None
    logger.warning(
        "LINE refused a push with status=%d x-line-request-id=%s",
        response.status_code,
        response.headers.get("x-line-request-id"),
    )
    return classify_refusal(response)


def classify_refusal(response: httpx.Response) -> SendError:
    if response.is_server_error:
        return SendError.SERVER_ERROR
    if response.status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
        return SendError.CHANNEL_REFUSED
    if response.status_code != HTTPStatus.TOO_MANY_REQUESTS:
        return SendError.MESSAGE_REFUSED
    # LINE also reports the monthly limit while another delivery has the remaining quota reserved.
    if MONTHLY_LIMIT_TEXT in response.text and not has_remaining_quota():
        return SendError.QUOTA_EXHAUSTED
    return SendError.RATE_LIMITED


def has_remaining_quota() -> bool:
    """Return False also if the lookup fails."""
    try:
        quota, consumption = (
            call_api("GET", path, get_channel_token()).raise_for_status().json()
            for path in ("/v2/bot/message/quota", "/v2/bot/message/quota/consumption")
        )
    except httpx.HTTPError:
        return False
    return bool(quota["type"] == "none" or consumption["totalUsage"] < quota["value"])
