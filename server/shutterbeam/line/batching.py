"""Groups each recipient's new matches into pending sends."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import DateTime, Select, exists, func, select
from sqlalchemy.orm import Session

from shutterbeam.core.database import get_current_time
from shutterbeam.events.models import Event
from shutterbeam.line.availability import get_options
from shutterbeam.line.messages import MAX_MESSAGES_PER_PUSH, split_into_pushes
from shutterbeam.line.models import LineAccount, LineSend
from shutterbeam.line.recipients import lock_recipient, select_sendable_photos
from shutterbeam.photos.models import Photo


@dataclass(frozen=True)
class WaitingBatch:
    line_user_id: str
    display_name: str
    # The first batch since the guest linked LINE.
    is_first: bool
    due_at: datetime


def select_unplanned_photos(event: Event) -> Select[Photo]:
    planned = (
        select(LineSend.line_user_id, func.unnest(LineSend.photo_ids).label("photo_id"))
        .where(LineSend.event_id == event.id)
        .subquery()
    )
    return select_sendable_photos(event).where(
        ~exists().where(
            planned.c.line_user_id == LineAccount.line_user_id, planned.c.photo_id == Photo.id
        )
    )


def list_waiting_batches(database: Session, event: Event) -> list[WaitingBatch]:
    """Return one batch for each recipient who has matches that are in no send.

    A first batch is due at once. A later one is due one window after its earliest photo became
    ready, and at least one window after the previous batch.
    """
    window = timedelta(seconds=get_options(database, event.id).batch_window_seconds)
    ready_time = func.min(Photo.ready_at).cast(DateTime(timezone=True))
    previous_batch_time = (
        select(func.max(LineSend.created_at))
        .where(LineSend.event_id == event.id, LineSend.line_user_id == LineAccount.line_user_id)
        .scalar_subquery()
    )
    rows = database.execute(
        select_unplanned_photos(event)
        .with_only_columns(LineAccount, ready_time, previous_batch_time)
        .group_by(LineAccount.line_user_id)
    )
    batches = []
    for account, ready_at, previous_batch_at in rows:
        is_first = previous_batch_at is None or previous_batch_at < account.linked_at
        due_at = account.linked_at if is_first else max(ready_at, previous_batch_at) + window
        batches.append(WaitingBatch(account.line_user_id, account.display_name, is_first, due_at))
    return batches


def plan_batch(database: Session, event_id: UUID, batch: WaitingBatch) -> None:
    """Store the batch's sends. The lock keeps two tasks from planning one photo."""
    event = lock_recipient(database, event_id, batch.line_user_id)
    photo_ids = database.scalars(
        select_unplanned_photos(event)
        .where(LineAccount.line_user_id == batch.line_user_id)
        .with_only_columns(Photo.id)
        .order_by(Photo.taken_at, Photo.id)
    ).all()
    # A later batch repeats the text only if that costs no further push.
    has_text = batch.is_first or len(photo_ids) % MAX_MESSAGES_PER_PUSH != 0
    now = get_current_time()
    database.add_all(
        LineSend(
            event_id=event_id,
            line_user_id=batch.line_user_id,
            recipient_label=batch.display_name,
            photo_ids=push_photo_ids,
            has_text=has_text and index == 0,
            batch_index=index,
            created_at=now,
            sent_at=now,
            next_attempt_at=now,
        )
        for index, push_photo_ids in enumerate(split_into_pushes(photo_ids, has_text=has_text))
        if push_photo_ids
    )
    database.commit()
