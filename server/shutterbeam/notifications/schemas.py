from datetime import datetime
from uuid import UUID

from shutterbeam.core.schemas import Schema
from shutterbeam.notifications.models import NotificationKind


class NotificationResponse(Schema):
    id: UUID
    kind: NotificationKind
    event_id: UUID | None
    event_name: str | None
    count: int
    updated_at: datetime
