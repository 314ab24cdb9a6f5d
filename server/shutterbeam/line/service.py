"""What the photographer can do with LINE delivery."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from shutterbeam.core.database import get_current_time
from shutterbeam.core.live import publish_event_change
from shutterbeam.core.pagination import PageRequest, RecordPage, fetch_page
from shutterbeam.core.tasks import DELIVERY_QUEUE, enqueue_task
from shutterbeam.events.models import Event
from shutterbeam.events.service import get_owned_event, lock_event
from shutterbeam.line.availability import get_options, require_delivery_on
from shutterbeam.line.errors import LineSendNotFoundError, NothingToResendError, UnsafeResendError
from shutterbeam.line.models import LineAccount, LineSend, SendStatus
from shutterbeam.line.recipients import (
    list_sendable_photo_ids,
    lock_recipient,
    select_linked_guests,
)
from shutterbeam.line.schemas import LineSettingsResponse, LineSettingsUpdate, LineStatistics
from shutterbeam.line.sending import can_repeat_request
from shutterbeam.line.settings import get_line_settings


def describe_settings(database: Session, event: Event) -> LineSettingsResponse:
    options = get_options(database, event.id)
    return LineSettingsResponse(
        is_enabled=event.line_enabled,
        message_text=options.message_text,
        batch_window_seconds=options.batch_window_seconds,
        has_channel=get_line_settings().has_channel,
    )


def update_settings(database: Session, event_id: UUID, settings: LineSettingsUpdate) -> Event:
    event = lock_event(database, event_id)
    event.line_enabled = settings.is_enabled
    options = get_options(database, event.id)
    options.message_text = settings.message_text
    options.batch_window_seconds = settings.batch_window_seconds
    database.add(options)
    database.commit()
    publish_event_change(event.id, "event")
    enqueue_task("line.deliver_matches", event.id, queue=DELIVERY_QUEUE)
    return event


def get_statistics(database: Session, event: Event) -> LineStatistics:
    is_sent = LineSend.status == SendStatus.SENT
    sent_photo_count = func.sum(func.cardinality(LineSend.photo_ids)).filter(is_sent)
    send_counts = select(
        func.count().filter(is_sent).label("sent_count"),
        func.count().filter(LineSend.status == SendStatus.FAILED).label("failed_count"),
        func.count(LineSend.line_user_id.distinct()).filter(is_sent).label("recipient_count"),
        func.coalesce(sent_photo_count, 0).label("sent_photo_count"),
    ).where(LineSend.event_id == event.id)
    guest_counts = select_linked_guests(event.id).with_only_columns(
        func.count().label("linked_guest_count"),
        func.count().filter(~LineAccount.is_friend).label("unreachable_guest_count"),
        maintain_column_froms=True,
    )
    return LineStatistics(
        **database.execute(send_counts).mappings().one(),
        **database.execute(guest_counts).mappings().one(),
    )


def list_sends(database: Session, event: Event, page: PageRequest) -> RecordPage[LineSend]:
    query = select(LineSend).where(LineSend.event_id == event.id)
    return fetch_page(database, query, [LineSend.sent_at, LineSend.id], page)


def get_send(database: Session, send_id: UUID) -> LineSend:
    send = database.get(LineSend, send_id, populate_existing=True)
    if send is None:
        raise LineSendNotFoundError(f"LineSend {send_id} does not exist")
    return send


def retry_send(database: Session, send_id: UUID, user_id: UUID) -> LineSend:
    """Make a failed send pending again. Any other send is returned unchanged."""
    send = get_send(database, send_id)
    get_owned_event(database, send.event_id, user_id)
    event = lock_recipient(database, send.event_id, send.line_user_id)
    send = get_send(database, send_id)
    if send.status == SendStatus.FAILED:
        require_delivery_on(event)
        reset_failed_send(database, event, send)
    database.commit()
    enqueue_task("line.push_sends", event.id, send.line_user_id, queue=DELIVERY_QUEUE)
    return send


def retry_failed_sends(database: Session, event: Event) -> int:
    """Make every failed send that may be resent pending again, and return their number."""
    require_delivery_on(event)
    send_ids = database.scalars(
        select(LineSend.id).where(
            LineSend.event_id == event.id, LineSend.status == SendStatus.FAILED
        )
    ).all()
    retried_count = 0
    for send_id in send_ids:
        try:
            retry_send(database, send_id, event.owner_id)
        except (LineSendNotFoundError, NothingToResendError, UnsafeResendError):
            # Releases the recipient's lock.
            database.commit()
        else:
            retried_count += 1
    return retried_count


def reset_failed_send(database: Session, event: Event, send: LineSend) -> None:
    photo_ids = list_sendable_photo_ids(database, event, send)
    if not photo_ids:
        raise NothingToResendError("The recipient is unreachable, or no photo is still sendable")
    if send.retry_key and not can_repeat_request(event, send, photo_ids):
        raise UnsafeResendError("LINE may have accepted the send, and its request is outdated")
    send.status = SendStatus.PENDING
    send.error = None
    send.attempts = 0
    send.rate_limit_count = 0
    send.next_attempt_at = get_current_time()
