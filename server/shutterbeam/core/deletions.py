"""Removes stored objects after the transaction that deleted their rows has committed."""

from datetime import timedelta

from sqlalchemy import delete, or_, select, update
from sqlalchemy.orm import Session

from shutterbeam.core.database import create_session, get_current_time
from shutterbeam.core.models import PendingDeletion
from shutterbeam.core.storage import delete_prefix
from shutterbeam.core.tasks import BULK_QUEUE, define_task

# An upload or a render that was running during the deletion can still write an object, so each
# prefix is deleted a second time after this delay.
SECOND_PASS_DELAY = timedelta(minutes=10)
BATCH_SIZE = 1000


def schedule_deletion(database: Session, prefix: str) -> None:
    """Add the deletion of every object under `prefix` to the caller's transaction."""
    database.add(PendingDeletion(prefix=prefix))


@define_task("core.delete_pending_objects", every_seconds=10, queue=BULK_QUEUE)
def delete_pending_objects() -> None:
    second_pass_cutoff = get_current_time() - SECOND_PASS_DELAY
    with create_session() as database:
        is_due = or_(
            ~PendingDeletion.is_first_pass_done, PendingDeletion.created_at < second_pass_cutoff
        )
        deletions = database.scalars(select(PendingDeletion).where(is_due).limit(BATCH_SIZE)).all()
        database.commit()
        for deletion in deletions:
            delete_prefix(deletion.prefix)
            has_same_id = PendingDeletion.id == deletion.id
            if deletion.created_at < second_pass_cutoff:
                database.execute(delete(PendingDeletion).where(has_same_id))
            else:
                database.execute(
                    update(PendingDeletion).where(has_same_id).values(is_first_pass_done=True)
                )
            database.commit()
