"""Photo faces as one NumPy matrix, which is searched exactly."""

from dataclasses import dataclass
from typing import Self

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from shutterbeam.faces.engine import MODEL_NAME
from shutterbeam.faces.engine.embedding import EMBEDDING_LENGTH
from shutterbeam.faces.engine.runtime import FloatArray
from shutterbeam.faces.models import PhotoFace


@dataclass(frozen=True)
class FaceMatrix:
    """Parallel arrays with one row per face."""

    face_ids: NDArray[np.int64]
    photo_ids: NDArray[np.object_]
    embeddings: FloatArray

    def filter_rows(self, mask: NDArray[np.bool_]) -> Self:
        if mask.all():
            return self
        return type(self)(self.face_ids[mask], self.photo_ids[mask], self.embeddings[mask])

    def append_rows(self, other: Self) -> Self:
        return type(self)(
            np.concatenate([self.face_ids, other.face_ids]),
            np.concatenate([self.photo_ids, other.photo_ids]),
            np.concatenate([self.embeddings, other.embeddings]),
        )


def stack_embeddings(embeddings: list[FloatArray]) -> FloatArray:
    """Return one row per embedding. Unlike np.stack, this accepts an empty list."""
    return np.array(embeddings, np.float32).reshape(-1, EMBEDDING_LENGTH)


EMPTY_MATRIX = FaceMatrix(np.empty(0, np.int64), np.empty(0, np.object_), stack_embeddings([]))


def load_matrix(database: Session, condition: ColumnElement[bool]) -> FaceMatrix:
    """Load the current model's photo faces that meet `condition`."""
    rows = database.execute(
        select(PhotoFace.id, PhotoFace.photo_id, PhotoFace.embedding).where(
            PhotoFace.model_name == MODEL_NAME, condition
        )
    ).all()
    return FaceMatrix(
        np.array([face_id for face_id, _, _ in rows], np.int64),
        np.fromiter((photo_id for _, photo_id, _ in rows), np.object_),
        stack_embeddings([embedding for _, _, embedding in rows]),
    )
