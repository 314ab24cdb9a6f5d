"""Which stored matches count as a guest's photos. Each query builds on select_guest_photos."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, false, or_, true
from sqlalchemy.orm import Session

from shutterbeam.events.models import AccessMode, Event
from shutterbeam.faces.models import FaceMatch, GuestFace, MatchDecision
from shutterbeam.faces.retention import is_search_open
from shutterbeam.faces.similarity import MATCH_THRESHOLD, STRICT_THRESHOLD
from shutterbeam.photos.models import Photo
from shutterbeam.photos.visibility import select_guest_photos

MAX_CANDIDATES = 12

IS_CONFIRMED = FaceMatch.decision == MatchDecision.CONFIRMED
IS_UNDECIDED = FaceMatch.decision == MatchDecision.UNDECIDED
IS_STRICT_MATCH = and_(
    FaceMatch.strict_similarity >= STRICT_THRESHOLD, FaceMatch.decision != MatchDecision.REJECTED
)
IS_MATCH = or_(
    IS_STRICT_MATCH, IS_CONFIRMED, and_(FaceMatch.similarity >= MATCH_THRESHOLD, IS_UNDECIDED)
)


def select_deliverable_matches(event: Event) -> Select[Photo]:
    """Select the photos that may be sent to guests, joined with FaceMatch for its guest_face_id."""
    return select_stored_matches(event).where(or_(IS_STRICT_MATCH, IS_CONFIRMED))


def select_matched_photos(event: Event, guest_face: GuestFace) -> Select[Photo]:
    """Select the guest's "My photos"."""
    return select_stored_matches(event).where(FaceMatch.guest_face_id == guest_face.id, IS_MATCH)


def select_candidate_photos(event: Event, guest_face: GuestFace) -> Select[Photo]:
    """Select the near matches that the guest has neither confirmed nor rejected."""
    return select_stored_matches(event).where(
        FaceMatch.guest_face_id == guest_face.id, IS_UNDECIDED, ~IS_MATCH
    )


def list_candidate_photos(database: Session, event: Event, guest_face: GuestFace) -> list[Photo]:
    """Return the candidates to offer as "Is this you?", most similar first."""
    candidates = select_candidate_photos(event, guest_face)
    return list(
        database.scalars(
            candidates.order_by(FaceMatch.similarity.desc(), Photo.id).limit(MAX_CANDIDATES)
        )
    )


def find_match(
    database: Session, event: Event, guest_face: GuestFace, photo_id: UUID
) -> FaceMatch | None:
    """Return a match that the guest may decide on, whatever their earlier decision."""
    return database.scalar(
        select_stored_matches(event)
        .where(FaceMatch.guest_face_id == guest_face.id, Photo.id == photo_id)
        .with_only_columns(FaceMatch)
    )


def select_stored_matches(event: Event) -> Select[Photo]:
    return (
        select_guest_photos(event.id)
        .join(FaceMatch, FaceMatch.photo_id == Photo.id)
        .where(get_access_condition(event))
    )


def get_access_condition(event: Event) -> ColumnElement[bool]:
    if not is_search_open(event):
        return false()
    if event.access_mode == AccessMode.OWN_PHOTOS:
        # A match grants access to the photo here, so a guest's own confirmation cannot create one.
        return FaceMatch.strict_similarity >= STRICT_THRESHOLD
    return true()
