"""LINE's webhook, which reports who adds and blocks the Official Account."""

import hmac
from base64 import b64encode

from pydantic import AwareDatetime, ValidationError
from sqlalchemy.orm import Session

from shutterbeam.core.errors import InvalidRequestError
from shutterbeam.core.schemas import Schema
from shutterbeam.line.errors import InvalidSignatureError
from shutterbeam.line.links import record_friendship
from shutterbeam.line.settings import get_line_settings

FRIENDSHIP_BY_EVENT_TYPE = {"follow": True, "unfollow": False}


class EventSource(Schema):
    user_id: str | None = None


class WebhookEvent(Schema):
    type: str
    # Sent as milliseconds since the epoch.
    timestamp: AwareDatetime
    source: EventSource = EventSource()


class WebhookBody(Schema):
    events: list[WebhookEvent]


def verify_signature(body: bytes, signature: str) -> None:
    secret = get_line_settings().line_messaging_channel_secret.get_secret_value()
    expected = b64encode(hmac.digest(secret.encode(), body, "sha256"))
    # Without a channel the secret is empty, and anyone could sign with it.
    if not (secret and hmac.compare_digest(signature.encode(), expected)):
        raise InvalidSignatureError("x-line-signature does not match the request body")


def handle_webhook(database: Session, body: bytes, signature: str) -> None:
    verify_signature(body, signature)
    try:
        events = WebhookBody.model_validate_json(body).events
    except ValidationError as error:
        raise InvalidRequestError("The body is not a list of webhook events") from error
    for event in events:
        if event.type in FRIENDSHIP_BY_EVENT_TYPE and event.source.user_id:
            is_friend = FRIENDSHIP_BY_EVENT_TYPE[event.type]
            record_friendship(database, event.source.user_id, is_friend, event.timestamp)
