"""Leases, which give one task at a time the right to render a photo."""

import time
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, or_, select, update
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from shutterbeam.core.database import create_session, get_current_time
from shutterbeam.core.settings import get_settings
from shutterbeam.photos.models import Photo, PhotoStatus

# The bulk worker has a low priority, so a busy machine can slow its renders greatly.
BULK_LEASE_FACTOR = 5
# A photo that no task has claimed within this time is enqueued again.
ENQUEUE_TIMEOUT = timedelta(seconds=15)
RELEASE_ATTEMPTS = 30
RELEASE_RETRY_SECONDS = 2


def get_live_lease() -> timedelta:
    return timedelta(seconds=get_settings().render_lease_seconds)


def get_bulk_lease() -> timedelta:
    return get_live_lease() * BULK_LEASE_FACTOR


def get_enqueue_deadline() -> datetime:
    return get_current_time() + ENQUEUE_TIMEOUT


def is_claimable() -> ColumnElement[bool]:
    has_no_lease = or_(Photo.lease_token.is_(None), Photo.lease_expires_at < get_current_time())
    return Photo.needs_render & has_no_lease


def claim_photo(
    database: Session, condition: ColumnElement[bool], lease_duration: timedelta
) -> Photo | None:
    """Lease the newest claimable photo that meets `condition`, and count an attempt.

    The attempt counts before the render, so that a file which kills its worker ends failed.
    """
    photo = database.scalar(
        select(Photo)
        .where(condition, is_claimable())
        .order_by(Photo.taken_at.desc())
        .limit(1)
        .with_for_update(key_share=True)
    )
    if photo:
        photo.lease_token = uuid4()
        photo.lease_expires_at = get_current_time() + lease_duration
        photo.attempts += 1
    return photo


def release_after_outage(photo: Photo) -> None:
    """Give back the lease and its attempt, waiting for the database if that is what failed."""
    release = (
        update(Photo)
        .where(Photo.id == photo.id, Photo.lease_token == photo.lease_token)
        .values(lease_token=None, lease_expires_at=get_current_time(), attempts=photo.attempts - 1)
    )
    for _ in range(RELEASE_ATTEMPTS):
        try:
            with create_session() as database, database.begin():
                database.execute(release)
        except OperationalError:
            time.sleep(RELEASE_RETRY_SECONDS)
        else:
            return


def renew_expired_uploads(database: Session) -> list[UUID]:
    """Return the processing photos whose task was lost, and restart their enqueue timeout."""
    expired_ids = (
        select(Photo.id)
        .where(Photo.status == PhotoStatus.PROCESSING, Photo.lease_expires_at < get_current_time())
        .with_for_update(key_share=True, skip_locked=True)
    )
    photo_ids = database.scalars(
        update(Photo)
        .where(Photo.id.in_(expired_ids))
        .values(lease_token=None, lease_expires_at=get_enqueue_deadline())
        .returning(Photo.id)
    ).all()
    database.commit()
    return list(photo_ids)
