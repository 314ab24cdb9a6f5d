"""The Messaging API's push and quota routes."""

import secrets
from dataclasses import dataclass
from datetime import UTC, datetime
from io import BytesIO
from typing import Annotated, Any
from uuid import UUID

import httpx
from fastapi import APIRouter, Depends, Header, HTTPException, Request, Response
from fastapi.responses import JSONResponse
from PIL import Image, UnidentifiedImageError
from pydantic import ValidationError
from starlette.background import BackgroundTask

from dev.stand_ins.line import rules, state
from dev.stand_ins.line.state import Failure

MONTHLY_QUOTA = 30_000
MONTHLY_LIMIT_REFUSAL = (429, "You have reached your monthly limit.")
REFUSALS = {
    Failure.INVALID_MESSAGE: (400, "Failed to send messages"),
    Failure.INVALID_TOKEN: (401, "Authentication failed."),
    Failure.MONTHLY_LIMIT: MONTHLY_LIMIT_REFUSAL,
    Failure.QUOTA_RESERVED: MONTHLY_LIMIT_REFUSAL,
    Failure.RATE_LIMIT: (429, "The API rate limit has been exceeded. Try again later."),
    Failure.SERVER_ERROR: (500, "Internal server error"),
}


@dataclass
class Quota:
    # True from a monthly_limit failure until the next push.
    is_used_up: bool = False


# Async, so that a push does not wait for the threads that fetch images.
async def check_access_token(authorization: Annotated[str, Header()] = "") -> None:
    if authorization != f"Bearer {state.MESSAGING_ACCESS_TOKEN}":
        raise HTTPException(*REFUSALS[Failure.INVALID_TOKEN])


router = APIRouter(prefix="/v2/bot/message", dependencies=[Depends(check_access_token)])
quota = Quota()
accepted_request_ids: dict[UUID, str] = {}
image_client = httpx.Client(trust_env=False, timeout=30)


def create_error(status_code: int, message: str, headers: dict[str, str] | None = None) -> Response:
    return JSONResponse({"message": message}, status_code, headers)


def check_image(url: str, max_bytes: int) -> str:
    try:
        content = image_client.get(url).raise_for_status().content
        Image.open(BytesIO(content), formats=rules.IMAGE_FORMATS)
    except (httpx.HTTPError, UnidentifiedImageError) as error:
        return type(error).__name__
    return "ok" if len(content) <= max_bytes else f"More than {max_bytes} bytes"


def fetch_images(push: state.Push) -> None:
    push.image_results = {
        message[field]: check_image(message[field], max_bytes)
        for message in push.body["messages"]
        if message["type"] == "image"
        for field, max_bytes in rules.MAX_IMAGE_BYTES.items()
    }


@router.post("/push")
async def receive_push(
    request: Request, x_line_retry_key: Annotated[UUID | None, Header()] = None
) -> Response:
    try:
        user = state.get_user(rules.PushRequest.model_validate_json(await request.body()).to)
    except ValidationError as error:
        return create_error(400, f"The request body has {error.error_count()} error(s)")
    push = state.Push(
        retry_key=str(x_line_retry_key) if x_line_retry_key else None,
        body=await request.json(),
        received_at=datetime.now(UTC),
    )
    user.requests.append(push)

    failure = user.failures.pop(0) if user.failures else None
    quota.is_used_up = failure == Failure.MONTHLY_LIMIT
    if failure in REFUSALS:
        return create_error(*REFUSALS[failure])
    if x_line_retry_key in accepted_request_ids:
        headers = {"x-line-accepted-request-id": accepted_request_ids[x_line_retry_key]}
        return create_error(409, "The retry key is already accepted", headers)

    request_id = secrets.token_hex(16)
    if x_line_retry_key:
        accepted_request_ids[x_line_retry_key] = request_id
    if user.is_friend:
        user.pushes.append(push)
    if failure == Failure.TIMEOUT_AFTER_ACCEPTANCE:
        # After the body, the next message is the client's disconnection.
        await request.receive()
    return JSONResponse(
        {"sentMessages": [{"id": secrets.token_hex(8)} for _ in push.body["messages"]]},
        headers={"x-line-request-id": request_id},
        background=BackgroundTask(fetch_images, push) if user.is_friend else None,
    )


@router.get("/quota")
def get_quota() -> dict[str, Any]:
    return {"type": "limited", "value": MONTHLY_QUOTA}


@router.get("/quota/consumption")
def get_quota_consumption() -> dict[str, int]:
    push_count = sum(len(user.pushes) for user in state.users.values())
    return {"totalUsage": MONTHLY_QUOTA if quota.is_used_up else push_count}
