from typing import Annotated

from fastapi import APIRouter, Query

from shutterbeam.accounts.dependencies import CurrentUser
from shutterbeam.core.database import Database
from shutterbeam.core.schemas import Page
from shutterbeam.notifications import service
from shutterbeam.notifications.schemas import NotificationResponse

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
def list_notifications(
    user: CurrentUser,
    database: Database,
    since: Annotated[int | None, Query(ge=0, le=2**53)] = None,
) -> Page[NotificationResponse]:
    """Pass the previous response's cursor as `since`."""
    return service.read_feed(database, user.id, since)
