from uuid import UUID

from sqlalchemy import func, select

from shutterbeam.core.database import create_session
from shutterbeam.core.outages import OUTAGE_ERRORS
from shutterbeam.core.tasks import BULK_QUEUE, clear_task_marker, define_task, enqueue_task
from shutterbeam.photos.grading import RenderResult, finish_render, render_next_photo
from shutterbeam.photos.leases import (
    get_bulk_lease,
    get_live_lease,
    is_claimable,
    renew_expired_uploads,
)
from shutterbeam.photos.models import Photo, PhotoStatus
from shutterbeam.photos.orphans import delete_orphaned_objects
from shutterbeam.photos.reapply import enqueue_regrade, finish_reapply
from shutterbeam.photos.renditions import Rendition, write_on_demand_rendition

DAY_SECONDS = 24 * 60 * 60


@define_task("photos.grade_photo")
def grade_photo(photo_id: str) -> None:
    is_new_upload = (Photo.id == UUID(photo_id)) & (Photo.status == PhotoStatus.PROCESSING)
    render_next_photo(is_new_upload, get_live_lease(), finish_render)


@define_task("photos.regrade_next_photo")
def regrade_next_photo(event_id: str) -> None:
    """Regrade one photo and enqueue the next, so that other bulk tasks run in between."""
    clear_task_marker("photos.regrade_next_photo", event_id)
    is_published = (Photo.event_id == UUID(event_id)) & (Photo.status == PhotoStatus.READY)
    if render_next_photo(is_published, get_bulk_lease(), enqueue_publication):
        enqueue_regrade(UUID(event_id))
    else:
        with create_session() as database:
            finish_reapply(database, UUID(event_id))


def enqueue_publication(result: RenderResult) -> None:
    """Publishing locks the event, which every upload needs, so it runs on the live queue.

    On a busy machine the low-priority worker would hold that lock while it waits for the CPU.
    """
    enqueue_task("photos.publish_regrade", result.model_dump_json())


@define_task("photos.publish_regrade", retry_on=OUTAGE_ERRORS)
def publish_regrade(result_json: str) -> None:
    result = RenderResult.model_validate_json(result_json)
    finish_render(result)
    enqueue_regrade(result.event_id)


@define_task("photos.render_on_demand")
def render_on_demand(photo_id: str, rendition: str) -> None:
    write_on_demand_rendition(UUID(photo_id), Rendition(rendition))


@define_task("photos.recover_uploads", every_seconds=5)
def recover_uploads() -> None:
    with create_session() as database:
        photo_ids = renew_expired_uploads(database)
    for photo_id in photo_ids:
        enqueue_task("photos.grade_photo", photo_id)


@define_task("photos.recover_regrades", every_seconds=60)
def recover_regrades() -> None:
    """Restart the regrading of each event that has pending photos and no leased one."""
    with create_session() as database:
        event_ids = database.scalars(
            select(Photo.event_id)
            .where(Photo.needs_render, Photo.status == PhotoStatus.READY)
            .group_by(Photo.event_id)
            .having(func.bool_and(is_claimable()))
        ).all()
    for event_id in event_ids:
        enqueue_regrade(event_id)


@define_task(
    "photos.sweep_orphans",
    every_seconds=DAY_SECONDS,
    queue=BULK_QUEUE,
    time_limit_seconds=DAY_SECONDS,
)
def sweep_orphans() -> None:
    delete_orphaned_objects()
