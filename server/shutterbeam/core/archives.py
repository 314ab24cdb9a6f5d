"""ZIP64 archives that are streamed in constant memory."""

from collections.abc import Buffer, Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime
from io import RawIOBase
from pathlib import PurePosixPath
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from fastapi.responses import StreamingResponse

from shutterbeam.core.downloads import create_attachment_header, sanitize_file_name

MIN_ZIP_TIME = (1980, 1, 1, 0, 0, 0)
MAX_ZIP_TIME = (2107, 12, 31, 23, 59, 59)


@dataclass(frozen=True)
class ArchiveEntry:
    file_name: str
    modified_at: datetime
    chunks: Iterable[bytes]


class ChunkBuffer(RawIOBase):
    """An unseekable file that keeps what is written until it is drained."""

    def __init__(self) -> None:
        self.chunks: list[bytes] = []

    def write(self, data: Buffer, /) -> int:
        self.chunks.append(bytes(data))
        return len(self.chunks[-1])

    def drain(self) -> bytes:
        data = b"".join(self.chunks)
        self.chunks.clear()
        return data


def reserve_unique_name(file_name: str, used_names: set[str]) -> str:
    """Return `file_name`, numbered if `used_names` has it in any case, and add it to that set."""
    path = PurePosixPath(sanitize_file_name(file_name))
    candidate = path.name
    number = 1
    while candidate.casefold() in used_names:
        number += 1
        candidate = f"{path.stem} ({number}){path.suffix}"
    used_names.add(candidate.casefold())
    return candidate


def stream_archive(entries: Iterable[ArchiveEntry]) -> Iterator[bytes]:
    buffer = ChunkBuffer()
    used_names: set[str] = set()
    with ZipFile(buffer, "w") as archive:
        for entry in entries:
            modified_time = min(max(entry.modified_at.timetuple()[:6], MIN_ZIP_TIME), MAX_ZIP_TIME)
            info = ZipInfo(reserve_unique_name(entry.file_name, used_names), modified_time)
            # Photos do not compress, but some readers reject stored entries in a streamed archive.
            info.compress_type = ZIP_DEFLATED
            info.compress_level = 0
            with archive.open(info, "w") as file:
                for chunk in entry.chunks:
                    file.write(chunk)
                    yield buffer.drain()
    yield buffer.drain()


def create_archive_response(file_name: str, entries: Iterable[ArchiveEntry]) -> StreamingResponse:
    """Stream `entries`, which should be a generator so that one file is open at a time."""
    return StreamingResponse(
        stream_archive(entries),
        media_type="application/zip",
        headers=create_attachment_header(file_name),
    )
