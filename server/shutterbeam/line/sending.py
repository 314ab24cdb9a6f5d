"""Pushes pending sends, so that LINE accepts each one at most once.

An attempt commits its request and retry key before it calls LINE. If LINE refuses it, the
request is discarded, and the next attempt builds one from what may be sent then. If the outcome
is unknown, the next attempt repeats the stored request, and LINE answers 409 if it already
accepted it. A stored request that may no longer be sent ends the send as `interrupted`.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from shutterbeam.core.database import get_current_time
from shutterbeam.events.models import Event
from shutterbeam.faces.models import GuestFace
from shutterbeam.line.availability import get_options
from shutterbeam.line.messages import create_image_message, create_text_message
from shutterbeam.line.messaging_client import push_messages
from shutterbeam.line.models import LineAccount, LineSend, SendError, SendStatus
from shutterbeam.line.recipients import (
    list_sendable_photo_ids,
    lock_recipient,
    select_linked_guests,
)
from shutterbeam.notifications.models import NotificationKind
from shutterbeam.notifications.service import record_notification

LEASE_DURATION = timedelta(seconds=60)
# Counted when an attempt starts, so that a send whose worker keeps dying also ends.
MAX_ATTEMPTS = 2
RETRY_DELAY = timedelta(seconds=10)
# A rate limit uses up no attempt.
RATE_LIMIT_DELAYS = [timedelta(seconds=seconds) for seconds in (2, 4, 8, 16, 32)]
# LINE remembers a retry key for 24 hours.
RETRY_KEY_LIFETIME = timedelta(hours=23)

UNKNOWN_OUTCOME_ERRORS = {SendError.NO_RESPONSE, SendError.SERVER_ERROR}
RETRYABLE_ERRORS = UNKNOWN_OUTCOME_ERRORS | {SendError.UNREACHABLE}


@dataclass(frozen=True)
class Attempt:
    send_id: UUID
    retry_key: UUID
    request_body: dict[str, Any]
    # Whether an earlier attempt with this request may have been accepted.
    is_repeat: bool
    lease_expires_at: datetime


def push_pending_sends(database: Session, event_id: UUID, line_user_id: str) -> datetime | None:
    """Push the recipient's sends in order, and return when to continue after a failure."""
    while attempt := claim_next_send(database, event_id, line_user_id):
        error = push_messages(attempt.retry_key, attempt.request_body)
        event = lock_recipient(database, event_id, line_user_id)
        if retry_at := record_outcome(database, event, attempt, error):
            return retry_at
    return None


def claim_next_send(database: Session, event_id: UUID, line_user_id: str) -> Attempt | None:
    """Start an attempt at the recipient's first pending send, unless it is leased or waiting."""
    event = lock_recipient(database, event_id, line_user_id)
    sends = database.scalars(
        select(LineSend)
        .where(LineSend.event_id == event_id, LineSend.line_user_id == line_user_id)
        .where(LineSend.status == SendStatus.PENDING)
        .order_by(LineSend.created_at, LineSend.batch_index)
        .execution_options(populate_existing=True)
    ).all()
    attempt = None
    for send in sends:
        if attempt or send.next_attempt_at > get_current_time():
            break
        attempt = start_attempt(database, event, send)
    database.commit()
    return attempt


def start_attempt(database: Session, event: Event, send: LineSend) -> Attempt | None:
    """Return None if the send ends without an attempt."""
    recipient = database.execute(
        select_linked_guests(event.id).where(LineAccount.line_user_id == send.line_user_id)
    ).first()
    photo_ids = list_sendable_photo_ids(database, event, send)
    is_repeat = send.retry_key is not None
    if send.attempts >= MAX_ATTEMPTS:
        record_failure(database, event, send, SendError.NO_RESPONSE)
        return None
    if is_repeat and not can_repeat_request(event, send, photo_ids):
        record_failure(database, event, send, SendError.INTERRUPTED)
        return None
    if recipient is None or not photo_ids:
        # The photos are planned again if they become sendable.
        database.delete(send)
        return None

    send.photo_ids = photo_ids
    send.retry_key = send.retry_key or uuid4()
    send.request_body = send.request_body or create_request_body(database, event, send, *recipient)
    send.request_created_at = send.request_created_at or get_current_time()
    send.request_share_slug = event.share_slug
    send.attempts += 1
    send.next_attempt_at = get_current_time() + LEASE_DURATION
    return Attempt(send.id, send.retry_key, send.request_body, is_repeat, send.next_attempt_at)


def can_repeat_request(event: Event, send: LineSend, sendable_photo_ids: list[UUID]) -> bool:
    return (
        sendable_photo_ids == send.photo_ids
        and send.request_share_slug == event.share_slug
        and send.request_created_at is not None
        and get_current_time() - send.request_created_at < RETRY_KEY_LIFETIME
    )


def create_request_body(
    database: Session, event: Event, send: LineSend, guest_face: GuestFace, account: LineAccount
) -> dict[str, Any]:
    messages = [create_image_message(event, photo_id) for photo_id in send.photo_ids]
    if send.has_text:
        message_text = get_options(database, event.id).message_text
        messages.insert(0, create_text_message(event, guest_face, message_text, account.language))
    # Only the first push of a batch alerts the guest.
    is_silent = send.batch_index > 0
    return {"to": send.line_user_id, "messages": messages, "notificationDisabled": is_silent}


def record_outcome(
    database: Session, event: Event, attempt: Attempt, error: SendError | None
) -> datetime | None:
    """Return the time of the send's next attempt, if it has one. Needs the recipient's lock."""
    send = database.get(LineSend, attempt.send_id, populate_existing=True)
    if send is None or send.next_attempt_at != attempt.lease_expires_at:
        # The lease expired and another task took over.
        database.commit()
        return None

    may_be_accepted = attempt.is_repeat or error in UNKNOWN_OUTCOME_ERRORS
    if error is None or not may_be_accepted:
        send.discard_request()
    retry_at = None
    if error is None:
        send.status = SendStatus.SENT
        send.error = None
        send.sent_at = get_current_time()
    elif error == SendError.RATE_LIMITED and send.rate_limit_count < len(RATE_LIMIT_DELAYS):
        retry_at = get_current_time() + RATE_LIMIT_DELAYS[send.rate_limit_count]
        send.rate_limit_count += 1
        send.attempts -= 1
    elif error in RETRYABLE_ERRORS and send.attempts < MAX_ATTEMPTS:
        retry_at = get_current_time() + RETRY_DELAY
    else:
        record_failure(database, event, send, error)
    send.next_attempt_at = retry_at or get_current_time()
    database.commit()
    return retry_at


def record_failure(database: Session, event: Event, send: LineSend, error: SendError) -> None:
    send.status = SendStatus.FAILED
    send.error = error
    send.sent_at = get_current_time()
    kind = (
        NotificationKind.LINE_QUOTA_EXHAUSTED
        if error == SendError.QUOTA_EXHAUSTED
        else NotificationKind.LINE_SEND_FAILED
    )
    record_notification(database, event.owner_id, kind, event.id)
