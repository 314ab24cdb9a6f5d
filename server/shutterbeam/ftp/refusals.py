"""Records, for the app, what became of each file that a camera sent."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from shutterbeam.accounts.locking import lock_user
from shutterbeam.core.database import get_current_time
from shutterbeam.events.models import Event
from shutterbeam.events.service import lock_event
from shutterbeam.ftp.models import FtpCredential, FtpRefusal, RefusalReason
from shutterbeam.ftp.schemas import FtpRefusalGroup
from shutterbeam.notifications.models import NotificationKind
from shutterbeam.notifications.service import record_notification

MAX_REFUSALS_PER_EVENT = 5000


def record_refusal(database: Session, event: Event, file_name: str, reason: RefusalReason) -> None:
    is_notified = is_already_notified(database, event.id, file_name, reason)
    # The spool reports a waiting file at every retry, which must not lock the user's row.
    if is_notified and reason == RefusalReason.WAITING_FOR_CREDITS:
        return
    lock_user(database, event.owner_id)
    lock_event(database, event.id)
    delete_file_refusal(database, event.id, file_name)
    database.add(FtpRefusal(event_id=event.id, file_name=file_name, reason=reason))
    oldest_ids = (
        select(FtpRefusal.id)
        .where(FtpRefusal.event_id == event.id)
        .order_by(FtpRefusal.created_at.desc())
        .offset(MAX_REFUSALS_PER_EVENT)
    )
    database.execute(delete(FtpRefusal).where(FtpRefusal.id.in_(oldest_ids)))
    if not is_notified:
        record_notification(database, event.owner_id, NotificationKind.FTP_PHOTO_REFUSED, event.id)
    database.commit()


def is_already_notified(
    database: Session, event_id: UUID, file_name: str, reason: RefusalReason
) -> bool:
    """A camera's retries notify once, and so do all the RAW files of a RAW+JPEG shoot."""
    query = select(FtpRefusal).where(FtpRefusal.event_id == event_id, FtpRefusal.reason == reason)
    if reason != RefusalReason.UNSUPPORTED_FORMAT:
        query = query.where(FtpRefusal.file_name == file_name)
    return bool(database.scalar(select(query.exists())))


def record_acceptance(database: Session, event_id: UUID, file_name: str) -> None:
    database.execute(
        update(FtpCredential)
        .where(FtpCredential.event_id == event_id)
        .values(last_upload_at=get_current_time())
    )
    delete_file_refusal(database, event_id, file_name)
    database.commit()


def delete_file_refusal(database: Session, event_id: UUID, file_name: str) -> None:
    database.execute(
        delete(FtpRefusal).where(FtpRefusal.event_id == event_id, FtpRefusal.file_name == file_name)
    )


def clear_refusals(database: Session, event_id: UUID) -> None:
    """Files that wait for credits stay listed, because they are still in the spool."""
    database.execute(
        delete(FtpRefusal).where(
            FtpRefusal.event_id == event_id, FtpRefusal.reason != RefusalReason.WAITING_FOR_CREDITS
        )
    )
    database.commit()


def group_refusals(
    database: Session, event_ids: Sequence[UUID]
) -> defaultdict[UUID, list[FtpRefusalGroup]]:
    file_names = func.array_agg(
        aggregate_order_by(FtpRefusal.file_name, FtpRefusal.created_at.desc())
    )
    last_refused_at = func.max(FtpRefusal.created_at).label("last_refused_at")
    rows = database.execute(
        select(
            FtpRefusal.event_id,
            FtpRefusal.reason,
            func.count().label("file_count"),
            file_names[1].label("last_file_name"),
            last_refused_at,
        )
        .where(FtpRefusal.event_id.in_(event_ids))
        .group_by(FtpRefusal.event_id, FtpRefusal.reason)
        .order_by(last_refused_at.desc())
    )
    groups_by_event = defaultdict(list)
    for row in rows:
        groups_by_event[row.event_id].append(FtpRefusalGroup.model_validate(row))
    return groups_by_event
