"""Turns spooled files into photos."""

import logging
from contextlib import suppress
from typing import BinaryIO

from sqlalchemy import exists, or_, select

from shutterbeam.accounts.errors import UnauthorizedError
from shutterbeam.core.database import create_session
from shutterbeam.core.errors import ServiceUnavailableError
from shutterbeam.core.outages import OUTAGE_ERRORS
from shutterbeam.events.errors import EventNotFoundError
from shutterbeam.events.models import Event
from shutterbeam.ftp.file_names import is_temporary_name, remove_temporary_affixes
from shutterbeam.ftp.models import RefusalReason
from shutterbeam.ftp.refusals import record_acceptance, record_refusal
from shutterbeam.ftp.spool import Spool, SpoolEntry
from shutterbeam.photos.errors import DuplicatePhotoError, InsufficientCreditsError
from shutterbeam.photos.ingest import check_credits, ingest_photo
from shutterbeam.photos.models import Photo, PhotoSource, PhotoTombstone
from shutterbeam.photos.schemas import UploadFields
from shutterbeam.photos.uploads import Upload, inspect_upload

# How long a file with a temporary name waits for its rename.
RENAME_TIMEOUT_SECONDS = 60

RETRYABLE_ERRORS: tuple[type[Exception], ...] = (*OUTAGE_ERRORS, ServiceUnavailableError)
DELETED_EVENT_ERRORS = (EventNotFoundError, UnauthorizedError)

logger = logging.getLogger(__name__)


def has_credits(event: Event) -> bool:
    with create_session() as database, suppress(InsufficientCreditsError):
        check_credits(database, event.owner_id)
        return True
    return False


def is_known_name(event: Event, file_name: str) -> bool:
    """Return whether the file could be a duplicate or a proxy's original, which cost nothing."""
    prefix = f"{remove_temporary_affixes(file_name).casefold()}/"
    conditions = [
        exists().where(
            model.event_id == event.id, model.duplicate_key.startswith(prefix, autoescape=True)
        )
        for model in (Photo, PhotoTombstone)
    ]
    with create_session() as database:
        return bool(database.scalar(select(or_(*conditions))))


def inspect_file(file: BinaryIO, file_name: str) -> Upload:
    fields = UploadFields(file_name=remove_temporary_affixes(file_name))
    return inspect_upload(file, fields, PhotoSource.FTP)


def report_refusal(event: Event, file_name: str, reason: RefusalReason) -> None:
    """The camera gets its reply even if the refusal cannot be recorded."""
    with suppress(*OUTAGE_ERRORS, *DELETED_EVENT_ERRORS), create_session() as database:
        record_refusal(database, event, remove_temporary_affixes(file_name), reason)


def ingest_entry(entry: SpoolEntry, upload: Upload) -> None:
    """Remove the entry once its photo exists or its event does not. Any error keeps it."""
    with create_session() as database:
        event = database.get(Event, entry.event_id)
    if event:
        with suppress(DuplicatePhotoError, *DELETED_EVENT_ERRORS):
            ingest_photo(event, upload)
        with create_session() as database:
            record_acceptance(database, event.id, upload.file_name)
    entry.remove()


def resume_entry(entry: SpoolEntry) -> None:
    """Ingest a file whose camera has already been told that it arrived."""
    with create_session() as database:
        event = database.get(Event, entry.event_id)
    if event is None:
        entry.remove()
        return
    # This check spares reading and hashing the file at every retry.
    if not has_credits(event) and not is_known_name(event, entry.file_name):
        report_refusal(event, entry.file_name, RefusalReason.WAITING_FOR_CREDITS)
        return
    file = entry.open_locked()
    if file is None:
        return
    with file:
        try:
            ingest_entry(entry, inspect_file(file, entry.file_name))
        except InsufficientCreditsError:
            report_refusal(event, entry.file_name, RefusalReason.WAITING_FOR_CREDITS)


def drain_spool(spool: Spool) -> None:
    """Retry every pending file. An outage raises, because it would stop the others too."""
    for entry in spool.list_entries():
        if is_temporary_name(entry.file_name) and entry.age_seconds < RENAME_TIMEOUT_SECONDS:
            continue
        try:
            resume_entry(entry)
        except OUTAGE_ERRORS:
            raise
        except Exception:
            logger.exception("A spooled file of event %s was not ingested", entry.event_id)
