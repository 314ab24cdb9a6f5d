"""Cosine similarity, its thresholds, and query expansion.

A selfie shows one pose in one light. Expansion adds the event's most similar faces to it, which
finds the guest in other poses. An added face then scores high against a query that contains it,
so each guest has two queries: the strict one adds only faces that already meet STRICT_THRESHOLD,
and decides everything that leaves the guest's own results.
"""

from dataclasses import dataclass

import numpy as np

from shutterbeam.faces.engine.runtime import FloatArray, normalize_vector

# Sent to LINE without confirmation, and shown in "own photos" events.
STRICT_THRESHOLD = 0.65
# Shown as the guest's photos.
MATCH_THRESHOLD = 0.60
# Offered as "Is this you?".
CANDIDATE_THRESHOLD = 0.50

MAX_EXPANSION_FACES = 3
MIN_EXPANSION_THRESHOLD = 0.55
MAX_EXPANSION_THRESHOLD = 0.62
COHORT_QUANTILE = 0.9
COHORT_MARGIN = 0.35


@dataclass(frozen=True)
class Query:
    embedding: FloatArray
    strict_embedding: FloatArray
    expansion_count: int


def compute_similarities(embeddings: FloatArray, query_embedding: FloatArray) -> FloatArray:
    # Unlike a matrix product, vecdot does not start BLAS threads.
    similarities: FloatArray = np.vecdot(embeddings, query_embedding)
    return similarities


def build_query(selfie_embedding: FloatArray, embeddings: FloatArray) -> Query:
    """Expand a selfie with the most similar rows of `embeddings`."""
    similarities = compute_similarities(embeddings, selfie_embedding)
    best_rows = np.argsort(-similarities)[:MAX_EXPANSION_FACES]
    rows = best_rows[similarities[best_rows] >= choose_expansion_threshold(similarities)]
    strict_rows = best_rows[similarities[best_rows] >= STRICT_THRESHOLD]
    return Query(
        embedding=normalize_vector(selfie_embedding + embeddings[rows].sum(axis=0)),
        strict_embedding=normalize_vector(selfie_embedding + embeddings[strict_rows].sum(axis=0)),
        expansion_count=len(rows),
    )


def choose_expansion_threshold(similarities: FloatArray) -> float:
    """Return a threshold that is higher the more the event's other guests resemble the selfie.

    Most faces of an event belong to other people, so a high quantile of `similarities` measures
    how closely a stranger matches (cohort normalization).
    """
    if not similarities.size:
        return MAX_EXPANSION_THRESHOLD
    threshold = float(np.quantile(similarities, COHORT_QUANTILE)) + COHORT_MARGIN
    return min(max(threshold, MIN_EXPANSION_THRESHOLD), MAX_EXPANSION_THRESHOLD)
