from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from shutterbeam.core.database import create_session, get_current_time
from shutterbeam.core.redis_client import get_redis
from shutterbeam.core.tasks import DELIVERY_QUEUE, define_task, enqueue_task
from shutterbeam.events.errors import EventNotFoundError
from shutterbeam.events.models import Event
from shutterbeam.faces.models import GuestFace
from shutterbeam.line import batching, links, logins, sending
from shutterbeam.line.availability import is_delivery_on
from shutterbeam.line.models import LineSend, SendStatus

RECOVERY_INTERVAL_SECONDS = 30
TIMER_KEY_LIFETIME = timedelta(hours=1)


@define_task("line.deliver_matches")
def deliver_matches(event_id: str) -> None:
    """Plan the batches that are due, and run again when the next one is."""
    with create_session() as database, suppress(EventNotFoundError):
        event = database.get(Event, UUID(event_id))
        if event is None or not is_delivery_on(event):
            return
        batches = batching.list_waiting_batches(database, event)
        for batch in sorted(batches, key=lambda batch: batch.due_at):
            if batch.due_at > get_current_time():
                start_batch_timer(event.id, batch.due_at)
                return
            batching.plan_batch(database, event.id, batch)
            enqueue_task("line.push_sends", event.id, batch.line_user_id, queue=DELIVERY_QUEUE)


@define_task("line.push_sends")
def push_sends(event_id: str, line_user_id: str) -> None:
    with create_session() as database, suppress(EventNotFoundError):
        if retry_at := sending.push_pending_sends(database, UUID(event_id), line_user_id):
            enqueue_at(retry_at, "line.push_sends", event_id, line_user_id)


@define_task("line.recover_delivery", every_seconds=RECOVERY_INTERVAL_SECONDS, queue=DELIVERY_QUEUE)
def recover_delivery() -> None:
    """Restart work whose task was lost or whose lease expired, or that a setting had stopped."""
    with create_session() as database:
        event_ids = database.scalars(
            select(Event.id).where(
                Event.line_enabled,
                Event.share_enabled,
                Event.id.in_(select(GuestFace.event_id).where(GuestFace.line_user_id.is_not(None))),
            )
        ).all()
        recipients = database.execute(
            select(LineSend.event_id, LineSend.line_user_id)
            .where(LineSend.status == SendStatus.PENDING)
            .where(LineSend.next_attempt_at <= get_current_time())
            .distinct()
        ).all()
    for event_id, line_user_id in recipients:
        enqueue_task("line.push_sends", event_id, line_user_id, queue=DELIVERY_QUEUE)
    for event_id in event_ids:
        enqueue_task("line.deliver_matches", event_id, queue=DELIVERY_QUEUE)


@define_task("line.delete_unused_data", every_seconds=60, queue=DELIVERY_QUEUE)
def delete_unused_data() -> None:
    with create_session() as database:
        logins.delete_expired_logins(database)
        links.delete_unlinked_accounts(database)


def start_batch_timer(event_id: UUID, due_at: datetime) -> None:
    """Enqueue deliver_matches for `due_at`, unless that has been done."""
    key = f"line:timer:{event_id}:{due_at.timestamp()}"
    if get_redis().set(key, 1, nx=True, ex=TIMER_KEY_LIFETIME):
        enqueue_at(due_at, "line.deliver_matches", event_id)


def enqueue_at(start_at: datetime, name: str, *arguments: object) -> None:
    delay_seconds = (start_at - get_current_time()).total_seconds()
    enqueue_task(name, *arguments, queue=DELIVERY_QUEUE, delay_seconds=delay_seconds)
