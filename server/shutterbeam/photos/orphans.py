"""Removes stored objects that no row refers to, such as those of a process that was killed."""

from collections.abc import Iterator
from datetime import timedelta
from itertools import groupby
from uuid import UUID

from sqlalchemy import select

from shutterbeam.branding.service import list_referenced_keys as list_logo_keys
from shutterbeam.core.database import create_session, get_current_time
from shutterbeam.core.storage import delete_objects, list_objects
from shutterbeam.photos.models import Photo
from shutterbeam.presets.samples import list_referenced_keys as list_sample_keys

# A younger object can belong to a transaction that has not committed yet.
MIN_ORPHAN_AGE = timedelta(days=1)


def delete_orphaned_objects() -> None:
    with create_session() as database:
        account_keys = list_logo_keys(database) | list_sample_keys(database)
    delete_objects(key for key in list_old_keys("users/") if key not in account_keys)

    for event_id, keys in groupby(list_old_keys("events/"), key=lambda key: key.split("/")[1]):
        references = account_keys | list_photo_references(UUID(event_id))
        delete_objects(
            key for key in keys if key not in references and get_parent(key) not in references
        )


def list_old_keys(prefix: str) -> Iterator[str]:
    cutoff = get_current_time() - MIN_ORPHAN_AGE
    return (key for key, modified_at in list_objects(prefix) if modified_at < cutoff)


def list_photo_references(event_id: UUID) -> set[str]:
    """Return the keys and the rendition prefixes that the event's photos refer to."""
    with create_session() as database:
        rows = database.execute(
            select(Photo.original_key, Photo.proxy_key, Photo.rendition_prefix).where(
                Photo.event_id == event_id
            )
        )
        return {reference for row in rows for reference in row if reference}


def get_parent(key: str) -> str:
    return key[: key.rindex("/") + 1]
