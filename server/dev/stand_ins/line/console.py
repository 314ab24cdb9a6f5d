"""The routes that LINE does not have: each user's chat, failures on demand, and blocking."""

import hmac
import json
import secrets
import time
from base64 import b64encode
from typing import Annotated, Any

import httpx
from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import RedirectResponse

from dev.stand_ins.line import state

CHATS_PATH = "/line"

router = APIRouter(prefix="/users/{user_id}")


def create_webhook_request(
    event_type: str, user_id: str, timestamp: float, secret: str = state.MESSAGING_CHANNEL_SECRET
) -> dict[str, Any]:
    """Return the httpx arguments of a signed `follow` or `unfollow` event."""
    event: dict[str, Any] = {
        "type": event_type,
        "mode": "active",
        "timestamp": round(timestamp * 1000),
        "source": {"type": "user", "userId": user_id},
        "webhookEventId": secrets.token_hex(13).upper(),
        "deliveryContext": {"isRedelivery": False},
    }
    if event_type == "follow":
        event |= {"replyToken": secrets.token_hex(16), "follow": {"isUnblocked": True}}
    body = json.dumps({"destination": state.create_user_id("Shutterbeam"), "events": [event]})
    signature = b64encode(hmac.digest(secret.encode(), body.encode(), "sha256")).decode()
    return {"content": body, "headers": {"x-line-signature": signature}}


def show_chats(request: Request) -> Response:
    context = {"users": list(state.users.values()), "failures": list(state.Failure)}
    return state.templates.TemplateResponse(request, "chats.html", context)


@router.get("")
def get_user(user_id: str) -> state.User:
    return state.get_user(user_id)


@router.put("")
def set_friendship(user_id: str, is_friend: Annotated[bool, Form()]) -> None:
    """Change the friendship without sending its webhook."""
    state.get_user(user_id).is_friend = is_friend


@router.post("/failures")
def add_failures(user_id: str, failure: Annotated[list[state.Failure], Form()]) -> Response:
    state.get_user(user_id).failures.extend(failure)
    return RedirectResponse(CHATS_PATH, 303)


@router.post("/friendship")
def change_friendship(user_id: str, is_friend: Annotated[bool, Form()]) -> Response:
    set_friendship(user_id, is_friend)
    webhook = create_webhook_request("follow" if is_friend else "unfollow", user_id, time.time())
    httpx.post(f"{state.get_api_url()}/line/webhook", trust_env=False, **webhook).raise_for_status()
    return RedirectResponse(CHATS_PATH, 303)
