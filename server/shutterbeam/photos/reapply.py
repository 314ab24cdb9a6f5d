"""Regrades a whole event with its current preset and watermark."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from shutterbeam.core.tasks import BULK_QUEUE, enqueue_unique_task
from shutterbeam.events.models import Event
from shutterbeam.events.service import lock_event
from shutterbeam.photos.models import Photo, PhotoStatus
from shutterbeam.photos.schemas import ReapplyProgress
from shutterbeam.presets.service import get_grade


def enqueue_regrade(event_id: UUID) -> None:
    """Each task enqueues its successor, so a second waiting one would stay until the last photo."""
    enqueue_unique_task("photos.regrade_next_photo", event_id, queue=BULK_QUEUE)


def start_reapply(database: Session, event_id: UUID) -> ReapplyProgress:
    """Mark every photo for rendering. Each keeps its current renditions until new ones exist."""
    event = lock_event(database, event_id)
    database.execute(
        update(Photo)
        .where(Photo.event_id == event.id, Photo.status != PhotoStatus.FAILED)
        .values(
            preset_id=event.default_preset_id,
            grade=get_grade(database, event.default_preset_id).model_dump(mode="json"),
            needs_render=True,
            render_request_count=Photo.render_request_count + 1,
        )
    )
    event.reapply_total_count = event.photo_count
    progress = get_reapply_progress(database, event)
    database.commit()
    enqueue_regrade(event.id)
    return progress


def get_reapply_progress(database: Session, event: Event) -> ReapplyProgress:
    pending_count = database.execute(
        select(func.count()).where(
            Photo.event_id == event.id, Photo.needs_render, Photo.status == PhotoStatus.READY
        )
    ).scalar_one()
    total_count = event.reapply_total_count
    return ReapplyProgress(total_count=total_count, remaining_count=min(pending_count, total_count))


def finish_reapply(database: Session, event_id: UUID) -> None:
    """Reset the total if nothing is left, so that a later regrade is not reported as a Reapply."""
    has_pending_photo = (
        select(Photo.id)
        .where(Photo.event_id == event_id, Photo.needs_render, Photo.status == PhotoStatus.READY)
        .exists()
    )
    database.execute(
        update(Event)
        .where(Event.id == event_id, Event.reapply_total_count > 0, ~has_pending_photo)
        .values(reapply_total_count=0)
    )
    database.commit()
