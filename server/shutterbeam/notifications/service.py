from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shutterbeam.core.database import get_current_time
from shutterbeam.notifications.models import Notification, NotificationKind

GROUPING_PERIOD_SECONDS = 15 * 60


def record_notification(
    database: Session, user_id: UUID, kind: NotificationKind, event_id: UUID | None = None
) -> None:
    """Add one occurrence to the caller's transaction, grouped with those of the same period."""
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
