from datetime import datetime
from enum import StrEnum
from uuid import UUID

import numpy as np
from sqlalchemy import BigInteger, Dialect, ForeignKey, Index, LargeBinary, TypeDecorator
from sqlalchemy.orm import Mapped, mapped_column

from shutterbeam.core.database import Base, Record, get_current_time

type Embedding = np.ndarray[tuple[int], np.dtype[np.float32]]


class EmbeddingType(TypeDecorator[Embedding]):
    """Stores half-precision floats, which changes a similarity by less than 0.001.

    At 1 KB, an embedding stays inside its row instead of moving to a TOAST table.
    """

    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: Embedding | None, dialect: Dialect) -> bytes | None:
        return None if value is None else value.astype("<f2").tobytes()

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> Embedding | None:
        return None if value is None else np.frombuffer(value, "<f2").astype(np.float32)

    def compare_values(self, x: Embedding, y: Embedding) -> bool:
        return np.array_equal(x, y)


class PhotoFace(Base):
    """A face in a photo. Rows are never updated, so a cache can identify them by id."""

    __tablename__ = "photo_faces"
    __table_args__ = (Index(None, "event_id", "model_name", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    photo_id: Mapped[UUID] = mapped_column(ForeignKey("photos.id", ondelete="CASCADE"), index=True)
    model_name: Mapped[str]
    embedding: Mapped[Embedding] = mapped_column(EmbeddingType)


class FaceIndexJob(Base):
    """The indexing of one version of a photo's file with one model."""

    __tablename__ = "face_index_jobs"

    photo_id: Mapped[UUID] = mapped_column(
        ForeignKey("photos.id", ondelete="CASCADE"), primary_key=True
    )
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    source_key: Mapped[str]
    model_name: Mapped[str]
    is_finished: Mapped[bool]
    attempts: Mapped[int]
    # Identifies the task that holds the lease; only that task may store its result.
    lease_token: Mapped[UUID]
    lease_expires_at: Mapped[datetime]


class GuestFace(Record):
    """A guest who searched an event. The selfie itself is never stored."""

    __tablename__ = "guest_faces"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    line_user_id: Mapped[str | None] = mapped_column(index=True)
    consent_version: Mapped[str]
    consented_at: Mapped[datetime]

    model_name: Mapped[str]
    # Deferred, so that only matching loads the embeddings. See faces.matching for the queries.
    selfie_embedding: Mapped[Embedding] = mapped_column(EmbeddingType, deferred=True)
    query_embedding: Mapped[Embedding] = mapped_column(EmbeddingType, deferred=True)
    strict_query_embedding: Mapped[Embedding] = mapped_column(EmbeddingType, deferred=True)
    # The number of photo faces that were added to `query_embedding`.
    expansion_count: Mapped[int]


class MatchDecision(StrEnum):
    UNDECIDED = "undecided"
    CONFIRMED = "confirmed"
    REJECTED = "rejected"


class FaceMatch(Base):
    """A photo that may show a guest. Read these rows through faces.results."""

    __tablename__ = "face_matches"

    guest_face_id: Mapped[UUID] = mapped_column(
        ForeignKey("guest_faces.id", ondelete="CASCADE"), primary_key=True
    )
    photo_id: Mapped[UUID] = mapped_column(
        ForeignKey("photos.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # The highest similarities measured so far, to the guest's query and strict query.
    similarity: Mapped[float]
    strict_similarity: Mapped[float]
    decision: Mapped[MatchDecision] = mapped_column(default=MatchDecision.UNDECIDED)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class FaceSearch(Record):
    """One selfie search, kept for statistics. It does not identify the guest."""

    __tablename__ = "face_searches"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)


# The tables to delete from when an event's search closes. Matches cascade from guest faces.
FACE_DATA_MODELS = (FaceIndexJob, GuestFace, PhotoFace)
