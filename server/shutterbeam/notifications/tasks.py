from shutterbeam.core.database import create_session
from shutterbeam.core.tasks import BULK_QUEUE, define_task
from shutterbeam.notifications import service


@define_task("notifications.delete_expired", every_seconds=60 * 60, queue=BULK_QUEUE)
def delete_expired_notifications() -> None:
    with create_session() as database:
        service.delete_expired_notifications(database)
