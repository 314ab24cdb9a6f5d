from uuid import UUID

from shutterbeam.core.database import create_session
from shutterbeam.core.tasks import BULK_QUEUE, clear_task_marker, define_task, enqueue_unique_task
from shutterbeam.events.models import Event
from shutterbeam.faces import indexing, retention
from shutterbeam.photos.models import Photo

BACKFILL_BATCH_SIZE = 3


@define_task("faces.index_photo")
def index_photo(photo_id: str) -> None:
    with create_session() as database:
        indexing.index_photo(database, UUID(photo_id))


@define_task("faces.synchronize_event")
def synchronize_event(event_id: str) -> None:
    """Delete or backfill the event's face data after its settings changed."""
    with create_session() as database:
        retention.delete_face_data_unless_open(database, UUID(event_id))
    enqueue_backfill(UUID(event_id))


@define_task("faces.backfill_event")
def backfill_event(event_id: str) -> None:
    """Index a few pending photos, newest first, then yield the bulk queue to other work."""
    clear_task_marker("faces.backfill_event", event_id)
    with create_session() as database:
        event = database.get(Event, UUID(event_id))
        if event is None or not retention.is_search_open(event):
            return
        photos = database.scalars(
            indexing.select_pending_photos()
            .where(Photo.event_id == event.id)
            .order_by(Photo.taken_at.desc())
            .limit(BACKFILL_BATCH_SIZE)
        ).all()
        for photo in photos:
            indexing.index_photo(database, photo.id)
    if len(photos) == BACKFILL_BATCH_SIZE:
        enqueue_backfill(event.id)


@define_task("faces.recover_indexing", every_seconds=30, queue=BULK_QUEUE)
def recover_indexing() -> None:
    """Backfill photos whose task was lost or whose lease has expired."""
    with create_session() as database:
        event_ids = indexing.list_pending_event_ids(database)
    for event_id in event_ids:
        enqueue_backfill(event_id)


# On the live queue, because a backlog of bulk work must not postpone the deletion.
@define_task("faces.delete_expired_data", every_seconds=60)
def delete_expired_data() -> None:
    with create_session() as database:
        for event_id in retention.list_expired_event_ids(database):
            retention.delete_face_data_unless_open(database, event_id)


def enqueue_backfill(event_id: UUID) -> None:
    enqueue_unique_task("faces.backfill_event", event_id, queue=BULK_QUEUE)
