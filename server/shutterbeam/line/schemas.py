from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shutterbeam.core.schemas import MultiLine, Schema
from shutterbeam.line.models import SendError, SendStatus

MAX_MESSAGE_LENGTH = 300
# Celery's Redis transport redelivers a task that is delayed by an hour or more.
MAX_BATCH_WINDOW_SECONDS = 30 * 60


class LineSettingsUpdate(Schema):
    is_enabled: bool
    message_text: Annotated[str, Field(max_length=MAX_MESSAGE_LENGTH), MultiLine]
    batch_window_seconds: Annotated[int, Field(ge=0, le=MAX_BATCH_WINDOW_SECONDS)]


class LineSettingsResponse(LineSettingsUpdate):
    has_channel: bool


class LineStatistics(Schema):
    sent_count: int
    failed_count: int
    # Guests with at least one sent push.
    recipient_count: int
    sent_photo_count: int
    linked_guest_count: int
    # Linked guests who have not added the Official Account, or have blocked it.
    unreachable_guest_count: int


class LineSendResponse(Schema):
    id: UUID
    recipient_label: str
    photo_ids: list[UUID]
    status: SendStatus
    error: SendError | None
    sent_at: datetime


class ResendResult(Schema):
    resent_count: int


class LinkState(StrEnum):
    UNAVAILABLE = "unavailable"
    UNLINKED = "unlinked"
    NOT_FRIEND = "not_friend"
    PAUSED = "paused"
    LINKED = "linked"


class GuestLink(Schema):
    state: LinkState
    display_name: str | None = None
