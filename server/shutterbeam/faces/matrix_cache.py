"""Keeps each searched event's face matrix in the memory of an API process.

Loading the embeddings takes far longer than searching them. Every read compares the cached face
ids with those in the database, so another process's insertions and deletions need no message.
"""

import logging
from threading import Event as StopSignal
from threading import Lock
from uuid import UUID

import numpy as np
from cachetools import TTLCache
from numpy.typing import NDArray
from sqlalchemy import BigInteger, any_, exists, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from shutterbeam.core.database import create_session
from shutterbeam.core.outages import OUTAGE_ERRORS
from shutterbeam.faces.engine import MODEL_NAME
from shutterbeam.faces.matrix import EMPTY_MATRIX, FaceMatrix, load_matrix
from shutterbeam.faces.models import PhotoFace

logger = logging.getLogger(__name__)

# About 130,000 faces.
MAX_CACHE_BYTES = 256 * 1024 * 1024
IDLE_TIMEOUT_SECONDS = 15 * 60
EVICTION_INTERVAL_SECONDS = 5


class MatrixCache:
    def __init__(
        self, max_bytes: int = MAX_CACHE_BYTES, idle_timeout_seconds: float = IDLE_TIMEOUT_SECONDS
    ) -> None:
        self._matrices: TTLCache[UUID, FaceMatrix] = TTLCache(
            max_bytes, idle_timeout_seconds, getsizeof=lambda matrix: matrix.embeddings.nbytes
        )
        # Also held while loading, so that simultaneous searches load an event once.
        self._lock = Lock()

    def fetch_matrix(self, database: Session, event_id: UUID) -> FaceMatrix:
        """Return the event's current faces, loading only those that are not cached."""
        face_ids = fetch_face_ids(database, event_id)
        with self._lock:
            matrix = self._pop_remaining_faces(event_id, face_ids)
            missing_ids = face_ids[~np.isin(face_ids, matrix.face_ids)]
            if missing_ids.size:
                id_array = literal(missing_ids.tolist(), ARRAY(BigInteger))
                matrix = matrix.append_rows(load_matrix(database, PhotoFace.id == any_(id_array)))
            if 0 < matrix.embeddings.nbytes <= self._matrices.maxsize:
                self._matrices[event_id] = matrix
        return matrix

    def list_event_ids(self) -> list[UUID]:
        with self._lock:
            self._matrices.expire()
            return list(self._matrices)

    def evict_deleted_faces(self, database: Session) -> None:
        """Drop idle events, and those of which no face remains in the database."""
        for event_id in self.list_event_ids():
            if not database.scalar(select(exists().where(PhotoFace.event_id == event_id))):
                with self._lock:
                    self._matrices.pop(event_id, None)

    def _pop_remaining_faces(self, event_id: UUID, face_ids: NDArray[np.int64]) -> FaceMatrix:
        matrix: FaceMatrix = self._matrices.pop(event_id, EMPTY_MATRIX)
        return matrix.filter_rows(np.isin(matrix.face_ids, face_ids))


matrix_cache = MatrixCache()


def fetch_face_ids(database: Session, event_id: UUID) -> NDArray[np.int64]:
    face_ids = database.scalar(
        select(func.array_agg(PhotoFace.id)).where(
            PhotoFace.event_id == event_id, PhotoFace.model_name == MODEL_NAME
        )
    )
    return np.array(face_ids or [], np.int64)


def run_eviction_loop(stop_signal: StopSignal) -> None:
    """Remove deleted embeddings from memory even if nobody searches their event again."""
    while not stop_signal.wait(EVICTION_INTERVAL_SECONDS):
        try:
            with create_session() as database:
                matrix_cache.evict_deleted_faces(database)
        except OUTAGE_ERRORS:
            logger.warning("Could not check the face matrix cache against the database")
