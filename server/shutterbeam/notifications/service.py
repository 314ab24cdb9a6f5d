from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shutterbeam.core.database import acquire_named_lock, get_current_time
from shutterbeam.core.schemas import Page
from shutterbeam.events.models import Event
from shutterbeam.notifications.models import Notification, NotificationKind
from shutterbeam.notifications.schemas import NotificationResponse

GROUPING_PERIOD_SECONDS = 15 * 60
FEED_PAGE_SIZE = 50
RETENTION_PERIOD = timedelta(days=1)


def record_notification(
    database: Session, user_id: UUID, kind: NotificationKind, event_id: UUID | None = None
) -> None:
    """Add one occurrence to the caller's transaction, grouped with those of the same period.

    Call this after taking the transaction's row locks.
    """
    # Without this lock, a poll could pass a lower sequence_number that commits later.
    acquire_named_lock(database, f"notifications:{user_id}")
    now = get_current_time()
    database.execute(
        insert(Notification)
        .values(
            owner_id=user_id,
            kind=kind,
            event_id=event_id,
            period_number=int(now.timestamp()) // GROUPING_PERIOD_SECONDS,
            updated_at=now,
        )
        .on_conflict_do_update(
            index_elements=["owner_id", "kind", "event_id", "period_number"],
            set_={"count": Notification.count + 1, "updated_at": now},
        )
    )


def read_feed(database: Session, user_id: UUID, since: int | None) -> Page[NotificationResponse]:
    """Return each group once, oldest first. Without `since`, return only where the feed ends."""
    is_own = Notification.owner_id == user_id
    if since is None:
        end = database.scalar(select(func.max(Notification.sequence_number)).where(is_own))
        return Page(items=[], cursor=str(end or 0), has_more=False)

    rows = (
        database.execute(
            select(*Notification.__table__.columns, Event.name.label("event_name"))
            .outerjoin(Event, Event.id == Notification.event_id)
            .where(is_own, Notification.sequence_number > since)
            .order_by(Notification.sequence_number)
            .limit(FEED_PAGE_SIZE + 1)
        )
        .mappings()
        .all()
    )
    page_rows = rows[:FEED_PAGE_SIZE]
    return Page(
        items=[NotificationResponse.model_validate(dict(row)) for row in page_rows],
        cursor=str(page_rows[-1]["sequence_number"] if page_rows else since),
        has_more=len(rows) > FEED_PAGE_SIZE,
    )


def delete_expired_notifications(database: Session) -> None:
    cutoff = get_current_time() - RETENTION_PERIOD
    database.execute(delete(Notification).where(Notification.updated_at < cutoff))
    database.commit()
