"""Finds and stores the faces of ready photos. Every step can be repeated safely."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import Select, and_, delete, exists, func, or_, select, update
from sqlalchemy.orm import Session, undefer

from shutterbeam.core.database import get_current_time
from shutterbeam.core.outages import OUTAGE_ERRORS
from shutterbeam.core.storage import ObjectNotFoundError, read_object
from shutterbeam.events.models import Event
from shutterbeam.faces.engine import MODEL_NAME, embed_photo_faces
from shutterbeam.faces.engine.runtime import FloatArray
from shutterbeam.faces.matching import match_photo, rebuild_query
from shutterbeam.faces.models import FaceIndexJob, GuestFace, PhotoFace
from shutterbeam.faces.retention import RETENTION_DAYS, is_search_open, lock_open_event
from shutterbeam.faces.service import announce_matches
from shutterbeam.faces.similarity import MAX_EXPANSION_FACES
from shutterbeam.photos.models import Photo, PhotoStatus

LEASE_DURATION = timedelta(minutes=2)
# Attempts are counted when a job is claimed, so a file that kills its worker is given up.
MAX_ATTEMPTS = 3
# The photo is not at fault when a service or a model file is unavailable.
ENVIRONMENT_ERRORS: tuple[type[Exception], ...] = (*OUTAGE_ERRORS, FileNotFoundError)


def index_photo(database: Session, photo_id: UUID) -> None:
    job = claim_job(database, photo_id)
    if job is None:
        return
    try:
        embeddings = embed_photo_faces(read_object(job.source_key))
    except ObjectNotFoundError:
        # The photo was deleted, or its original replaced the proxy and has its own job.
        return
    except ENVIRONMENT_ERRORS:
        release_job(database, job)
        raise
    finish_job(database, job, embeddings)


def select_pending_photos() -> Select[Photo]:
    """Select ready photos whose current file is not indexed, being indexed, or given up."""
    has_current_job = exists().where(
        FaceIndexJob.photo_id == Photo.id,
        FaceIndexJob.source_key == func.coalesce(Photo.original_key, Photo.proxy_key),
        FaceIndexJob.model_name == MODEL_NAME,
        or_(
            FaceIndexJob.is_finished,
            FaceIndexJob.lease_expires_at > get_current_time(),
            FaceIndexJob.attempts >= MAX_ATTEMPTS,
        ),
    )
    return select(Photo).where(Photo.status == PhotoStatus.READY, ~has_current_job)


def list_pending_event_ids(database: Session) -> list[UUID]:
    """Return the events with an open search that have pending photos."""
    # One extra day covers every time zone; is_search_open applies the exact limit.
    earliest_date = get_current_time().date() - timedelta(days=RETENTION_DAYS + 1)
    events = database.scalars(
        select(Event).where(
            Event.face_search_enabled,
            Event.date >= earliest_date,
            select_pending_photos().where(Photo.event_id == Event.id).exists(),
        )
    )
    return [event.id for event in events if is_search_open(event)]


def claim_job(database: Session, photo_id: UUID) -> FaceIndexJob | None:
    """Take the lease on a pending photo. The returned job is detached from the session."""
    event_id = database.scalar(select(Photo.event_id).where(Photo.id == photo_id))
    photo = None
    if event_id is not None and lock_open_event(database, event_id):
        pending_photo = select_pending_photos().where(Photo.id == photo_id)
        photo = database.scalar(pending_photo.execution_options(populate_existing=True))
    if photo is None:
        database.commit()
        return None

    earlier_attempts = database.scalar(
        select(FaceIndexJob.attempts).where(
            FaceIndexJob.photo_id == photo.id,
            FaceIndexJob.source_key == photo.source_key,
            FaceIndexJob.model_name == MODEL_NAME,
        )
    )
    job = database.merge(
        FaceIndexJob(
            photo_id=photo.id,
            event_id=photo.event_id,
            source_key=photo.source_key,
            model_name=MODEL_NAME,
            is_finished=False,
            attempts=(earlier_attempts or 0) + 1,
            lease_token=uuid4(),
            lease_expires_at=get_current_time() + LEASE_DURATION,
        )
    )
    database.commit()
    database.expunge(job)
    return job


def update_leased_job(database: Session, job: FaceIndexJob, **values: object) -> bool:
    """Update the job's row, and return False if it was deleted or another task took it over."""
    holds_lease = and_(
        FaceIndexJob.photo_id == job.photo_id, FaceIndexJob.lease_token == job.lease_token
    )
    statement = update(FaceIndexJob).where(holds_lease).values(values)
    return database.scalar(statement.returning(FaceIndexJob.photo_id)) is not None


def release_job(database: Session, job: FaceIndexJob) -> None:
    """End the lease without using up an attempt."""
    update_leased_job(database, job, attempts=job.attempts - 1, lease_expires_at=get_current_time())
    database.commit()


def finish_job(database: Session, job: FaceIndexJob, embeddings: list[FloatArray]) -> None:
    """Replace the photo's faces and match them. Matches found with its proxy are kept."""
    if not (
        lock_open_event(database, job.event_id)
        and update_leased_job(database, job, is_finished=True)
    ):
        database.commit()
        return

    database.execute(delete(PhotoFace).where(PhotoFace.photo_id == job.photo_id))
    database.add_all(
        PhotoFace(
            event_id=job.event_id, photo_id=job.photo_id, model_name=MODEL_NAME, embedding=embedding
        )
        for embedding in embeddings
    )
    guest_face_ids = match_photo(database, job.event_id, job.photo_id, embeddings)
    database.commit()
    if guest_face_ids:
        expand_short_queries(database, job.event_id, guest_face_ids)
        announce_matches(job.event_id)


def expand_short_queries(database: Session, event_id: UUID, guest_face_ids: list[UUID]) -> None:
    """Expand the queries of guests who searched before enough photos of them existed.

    Each guest has their own transaction, so that a group photo does not block uploads.
    """
    short_query_ids = database.scalars(
        select(GuestFace.id).where(
            GuestFace.id.in_(guest_face_ids), GuestFace.expansion_count < MAX_EXPANSION_FACES
        )
    ).all()
    for guest_face_id in short_query_ids:
        lock_open_event(database, event_id)
        guest_face = database.get(
            GuestFace,
            guest_face_id,
            options=[undefer(GuestFace.selfie_embedding)],
            populate_existing=True,
        )
        if guest_face is not None:
            rebuild_query(database, guest_face)
        database.commit()
    database.commit()
