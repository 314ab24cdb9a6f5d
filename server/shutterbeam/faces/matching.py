"""Writes matches: one guest against many faces, or one photo against all guests.

Callers hold the event's lock and commit.
"""

from typing import NamedTuple
from uuid import UUID

import numpy as np
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shutterbeam.faces.engine import MODEL_NAME
from shutterbeam.faces.engine.runtime import FloatArray
from shutterbeam.faces.matrix import FaceMatrix, load_matrix, stack_embeddings
from shutterbeam.faces.models import FaceMatch, GuestFace, MatchDecision, PhotoFace
from shutterbeam.faces.similarity import (
    CANDIDATE_THRESHOLD,
    build_query,
    compute_similarities,
)


class ScoredPhoto(NamedTuple):
    guest_face_id: UUID
    photo_id: UUID
    similarity: float
    strict_similarity: float


def match_guest(database: Session, guest_face: GuestFace, matrix: FaceMatrix) -> None:
    """Rebuild the guest's queries from `matrix`, and store the guest's matches among its faces."""
    rejected_photo_ids = set(
        database.scalars(
            select(FaceMatch.photo_id).where(
                FaceMatch.guest_face_id == guest_face.id,
                FaceMatch.decision == MatchDecision.REJECTED,
            )
        )
    )
    if rejected_photo_ids:
        is_allowed = [photo_id not in rejected_photo_ids for photo_id in matrix.photo_ids]
        matrix = matrix.filter_rows(np.array(is_allowed, np.bool_))

    query = build_query(guest_face.selfie_embedding, matrix.embeddings)
    guest_face.query_embedding = query.embedding
    guest_face.strict_query_embedding = query.strict_embedding
    guest_face.expansion_count = query.expansion_count
    database.add(guest_face)
    database.flush()

    scores = score_faces(matrix.embeddings, np.stack([query.embedding, query.strict_embedding]))
    best_scores: dict[UUID, FloatArray] = {}
    for row in np.flatnonzero(scores.max(axis=1) >= CANDIDATE_THRESHOLD):
        photo_id = matrix.photo_ids[row]
        best_scores[photo_id] = np.maximum(scores[row], best_scores.get(photo_id, -1))
    store_matches(
        database,
        [
            ScoredPhoto(guest_face.id, photo_id, *photo_scores.tolist())
            for photo_id, photo_scores in best_scores.items()
        ],
    )


def match_photo(
    database: Session, event_id: UUID, photo_id: UUID, embeddings: list[FloatArray]
) -> list[UUID]:
    """Store a photo's matches among the event's guests, and return those guests' ids."""
    if not embeddings:
        return []
    guests = database.execute(
        select(GuestFace.id, GuestFace.query_embedding, GuestFace.strict_query_embedding).where(
            GuestFace.event_id == event_id, GuestFace.model_name == MODEL_NAME
        )
    ).all()
    queries = stack_embeddings([query for _, *guest_queries in guests for query in guest_queries])
    best_scores = score_faces(stack_embeddings(embeddings), queries).max(axis=0).reshape(-1, 2)
    matches = [
        ScoredPhoto(guest.id, photo_id, *guest_scores)
        for guest, guest_scores in zip(guests, best_scores.tolist(), strict=True)
        if max(guest_scores) >= CANDIDATE_THRESHOLD
    ]
    store_matches(database, matches)
    return [match.guest_face_id for match in matches]


def rebuild_query(database: Session, guest_face: GuestFace) -> None:
    """Rebuild the guest's queries from the photos matched so far, without the event's matrix."""
    photo_ids = select(FaceMatch.photo_id).where(FaceMatch.guest_face_id == guest_face.id)
    match_guest(database, guest_face, load_matrix(database, PhotoFace.photo_id.in_(photo_ids)))


def score_faces(embeddings: FloatArray, queries: FloatArray) -> FloatArray:
    """Return similarities with one row per embedding and one column per query."""
    return compute_similarities(embeddings[:, np.newaxis], queries)


def store_matches(database: Session, matches: list[ScoredPhoto]) -> None:
    """Insert matches. An existing one keeps its decision, and its similarities only rise."""
    if not matches:
        return
    statement = insert(FaceMatch)
    database.execute(
        statement.on_conflict_do_update(
            index_elements=[FaceMatch.guest_face_id, FaceMatch.photo_id],
            set_={
                column: func.greatest(column, statement.excluded[column.key])
                for column in (FaceMatch.similarity, FaceMatch.strict_similarity)
            },
        ),
        [match._asdict() for match in matches],
    )
