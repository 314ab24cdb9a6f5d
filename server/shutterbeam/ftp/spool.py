"""The directory that holds each file from its first byte until its photo exists.

`incoming` has the transfers in progress. `pending` has complete files, synced to disk and named
`<receipt time>_<event id>_<file name>`. Whoever works on a file holds an exclusive flock on it,
which a killed process releases, so several processes can share one spool.
"""

import fcntl
import os
import shutil
import time
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

MIN_FREE_BYTES = 512 * 1024 * 1024
ABANDONED_AGE_SECONDS = 3600
ENTRY_PATTERN = "[0-9]*_*_*"


@dataclass(frozen=True)
class SpoolEntry:
    path: Path

    @property
    def age_seconds(self) -> float:
        return (time.time_ns() - int(self.path.name.split("_", 2)[0])) / 1e9

    @property
    def event_id(self) -> UUID:
        return UUID(self.path.name.split("_", 2)[1])

    @property
    def file_name(self) -> str:
        return self.path.name.split("_", 2)[2]

    def open_locked(self) -> BinaryIO | None:
        """Return None if the entry is gone or another thread or process is working on it."""
        try:
            file = self.path.open("rb")
        except FileNotFoundError:
            return None
        try:
            lock_file(file)
        except BlockingIOError:
            file.close()
            return None
        return file

    def remove(self) -> None:
        self.path.unlink(missing_ok=True)


def lock_file(file: BinaryIO) -> None:
    fcntl.flock(file, fcntl.LOCK_EX | fcntl.LOCK_NB)


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class Spool:
    def __init__(self, directory: Path) -> None:
        self.incoming_directory = directory / "incoming"
        self.pending_directory = directory / "pending"
        self.incoming_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self.pending_directory.mkdir(mode=0o700, exist_ok=True)
        sync_directory(directory)

    def has_free_space(self) -> bool:
        return shutil.disk_usage(self.incoming_directory).free >= MIN_FREE_BYTES

    def create_file(self) -> BinaryIO:
        file = (self.incoming_directory / uuid4().hex).open("x+b")
        lock_file(file)
        return file

    def commit_file(self, file: BinaryIO, event_id: UUID, file_name: str) -> SpoolEntry:
        """Make a file from create_file durable. It stays open and locked."""
        file.flush()
        os.fsync(file.fileno())
        return self.move_to_pending(Path(file.name), event_id, file_name)

    def release_file(self, file: BinaryIO) -> None:
        """Close a file from create_file, and delete it unless it was committed."""
        Path(file.name).unlink(missing_ok=True)
        # Closing flushes, which fails again on a full disk.
        with suppress(OSError):
            file.close()

    def move_to_pending(self, path: Path, event_id: UUID, file_name: str) -> SpoolEntry:
        entry_path = self.pending_directory / f"{time.time_ns()}_{event_id.hex}_{file_name}"
        path.rename(entry_path)
        sync_directory(self.pending_directory)
        return SpoolEntry(entry_path)

    def list_entries(self) -> list[SpoolEntry]:
        """Return the pending files, oldest first."""
        return [SpoolEntry(path) for path in sorted(self.pending_directory.glob(ENTRY_PATTERN))]

    def remove_abandoned_files(self) -> None:
        """Delete the partial transfers of a process that was killed."""
        for path in self.incoming_directory.iterdir():
            with suppress(FileNotFoundError):
                if time.time() - path.stat().st_mtime > ABANDONED_AGE_SECONDS:
                    path.unlink()
