"""Deletes an account with all of its rows and stored files."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from shutterbeam.accounts.locking import lock_user
from shutterbeam.accounts.models import User
from shutterbeam.accounts.notices import enqueue_notice
from shutterbeam.core.deletions import schedule_deletion
from shutterbeam.core.live import publish_event_change
from shutterbeam.core.tasks import DELIVERY_QUEUE, enqueue_task
from shutterbeam.events.models import Event


def delete_account(database: Session, user_id: UUID) -> None:
    """Foreign keys cascade from the user to every row that belongs to them."""
    user = lock_user(database, user_id)
    # Locking the events before the cascade keeps the lock order user, event, photo.
    event_ids = database.scalars(
        select(Event.id).where(Event.owner_id == user_id).order_by(Event.id).with_for_update()
    ).all()
    database.execute(delete(User).where(User.id == user_id))
    schedule_deletion(database, f"users/{user_id}/")
    for event_id in event_ids:
        schedule_deletion(database, f"events/{event_id}/")
    database.commit()

    for event_id in event_ids:
        publish_event_change(event_id, "event")
    if user.apple_refresh_token:
        enqueue_task("accounts.revoke_apple_token", user.apple_refresh_token, queue=DELIVERY_QUEUE)
    enqueue_notice("account-deleted", user.email, user.language)
