"""One STOR command, from its admission to its outcome."""

import logging
from contextlib import suppress
from typing import BinaryIO

from shutterbeam.core.outages import OUTAGE_ERRORS
from shutterbeam.events.models import Event
from shutterbeam.ftp import intake
from shutterbeam.ftp.file_names import (
    extract_file_name,
    is_discarded_name,
    is_photo_name,
    is_temporary_name,
)
from shutterbeam.ftp.models import RefusalReason
from shutterbeam.ftp.spool import Spool, SpoolEntry
from shutterbeam.imaging import CorruptImageError, TooManyPixelsError, UnsupportedFormatError
from shutterbeam.photos.errors import EmptyFileError, InsufficientCreditsError
from shutterbeam.photos.uploads import MAX_FILE_BYTES

logger = logging.getLogger(__name__)


class Transfer:
    """Also serves pyftpdlib as the file object, through `name`, `closed` and `write`."""

    # Stops pyftpdlib from closing the file, which `finish` still reads.
    closed = True

    def __init__(self, spool: Spool, event: Event, path: str) -> None:
        self.spool = spool
        self.event = event
        self.name = path
        self.file_name = extract_file_name(path)
        self.byte_count = 0
        self.has_credits = True
        # None while the bytes are discarded.
        self.file: BinaryIO | None = None
        self.abort_reason: RefusalReason | None = None
        self.entry_awaiting_rename: SpoolEntry | None = None

    def start(self) -> RefusalReason | None:
        """Return the reason to refuse the file before its first byte, if there is one."""
        if is_discarded_name(self.file_name):
            return None
        # Without the database the balance is unknown, and the spool keeps the file.
        with suppress(*OUTAGE_ERRORS):
            self.has_credits = intake.has_credits(self.event)
            if not self.has_credits and not intake.is_known_name(self.event, self.file_name):
                return RefusalReason.NO_CREDITS
        if not self.spool.has_free_space():
            return RefusalReason.SPOOL_FULL
        self.file = self.spool.create_file()
        return None

    def write(self, chunk: bytes) -> None:
        self.byte_count += len(chunk)
        if self.file is None:
            return
        if self.byte_count > MAX_FILE_BYTES:
            self.abort_reason = RefusalReason.FILE_TOO_LARGE
            return
        try:
            self.file.write(chunk)
        except OSError:
            logger.exception("Cannot write to FTP_SPOOL_DIRECTORY")
            self.abort_reason = RefusalReason.SPOOL_FULL

    def finish(self) -> RefusalReason | None:
        """Return the reason for which the received file is not a photo yet, if there is one."""
        if self.file is None:
            return RefusalReason.UNSUPPORTED_FORMAT
        try:
            return self.store_file(self.file)
        except EmptyFileError:
            # Clients test their write access with an empty file.
            is_photo = is_photo_name(self.file_name)
            return RefusalReason.INCOMPLETE_FILE if is_photo else RefusalReason.UNSUPPORTED_FORMAT
        except CorruptImageError:
            return RefusalReason.INCOMPLETE_FILE
        except UnsupportedFormatError:
            return RefusalReason.UNSUPPORTED_FORMAT
        except TooManyPixelsError:
            return RefusalReason.TOO_MANY_PIXELS
        except OSError:
            logger.exception("Cannot sync to FTP_SPOOL_DIRECTORY")
            return RefusalReason.SPOOL_FULL

    def store_file(self, file: BinaryIO) -> RefusalReason | None:
        upload = intake.inspect_file(file, self.file_name)
        entry = self.spool.commit_file(file, self.event.id, self.file_name)
        # Without credits, the file was admitted because its name already matches a photo.
        if is_temporary_name(self.file_name) and self.has_credits:
            self.entry_awaiting_rename = entry
            return None
        try:
            intake.ingest_entry(entry, upload)
        except InsufficientCreditsError:
            if self.has_credits:
                return RefusalReason.WAITING_FOR_CREDITS
            entry.remove()
            return RefusalReason.NO_CREDITS
        except intake.RETRYABLE_ERRORS as error:
            logger.warning("A file stays in the spool after %s", type(error).__name__)
        return None

    def rename(self, path: str) -> None:
        entry = self.entry_awaiting_rename
        if entry is None:
            return
        self.file_name = extract_file_name(path)
        # The entry is gone if its rename timed out, and it stays spooled during an outage.
        with suppress(FileNotFoundError, *intake.RETRYABLE_ERRORS):
            entry = self.spool.move_to_pending(entry.path, self.event.id, self.file_name)
            self.entry_awaiting_rename = entry
            if not is_temporary_name(self.file_name):
                self.entry_awaiting_rename = None
                intake.resume_entry(entry)

    def delete(self) -> None:
        """Only a file that still has its temporary name can be withdrawn."""
        if self.entry_awaiting_rename:
            self.entry_awaiting_rename.remove()

    def close(self) -> None:
        if self.file:
            self.spool.release_file(self.file)
            self.file = None
