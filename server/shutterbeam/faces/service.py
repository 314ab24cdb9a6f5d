"""What a guest can do with face search."""

from io import BytesIO
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from shutterbeam.core.database import get_current_time
from shutterbeam.core.live import publish_event_change
from shutterbeam.core.tasks import DELIVERY_QUEUE, enqueue_task
from shutterbeam.events.models import Event
from shutterbeam.faces.engine import MODEL_NAME, embed_largest_face
from shutterbeam.faces.engine.runtime import FloatArray, normalize_vector
from shutterbeam.faces.errors import (
    ConsentRequiredError,
    FaceSearchDisabledError,
    FaceSearchEndedError,
    InvalidSelfieError,
    MatchNotFoundError,
    NoFaceError,
)
from shutterbeam.faces.matching import match_guest, rebuild_query
from shutterbeam.faces.matrix_cache import matrix_cache
from shutterbeam.faces.models import FaceSearch, GuestFace, MatchDecision
from shutterbeam.faces.results import (
    find_match,
)
from shutterbeam.faces.retention import (
    RETENTION_DAYS,
    SearchState,
    get_search_state,
    is_search_open,
    lock_open_event,
)
from shutterbeam.faces.similarity import CANDIDATE_THRESHOLD
from shutterbeam.imaging import (
    CorruptImageError,
    TooManyPixelsError,
    UnsupportedFormatError,
    inspect_image,
)

# Change this whenever the consent wording on the guest pages changes.
CONSENT_VERSION = "1"
MAX_SELFIE_BYTES = 20 * 1024 * 1024
MAX_SELFIE_PIXELS = 65_000_000


def search_faces(
    database: Session,
    event: Event,
    selfie: bytes,
    *,
    has_consent: bool,
    guest_face_id: UUID | None,
) -> GuestFace:
    """Match a selfie within the event and store the results.

    If `guest_face_id` names a guest of this event with the same face, that guest is kept.
    """
    if not is_search_open(event):
        raise create_closed_error(event)
    if not has_consent:
        raise ConsentRequiredError("Face search needs the guest's explicit consent")
    # Releases the connection while the models run.
    database.commit()
    embedding = embed_selfie(selfie)
    return search_embedding(database, event, embedding, guest_face_id)


def search_embedding(
    database: Session, event: Event, embedding: FloatArray, guest_face_id: UUID | None
) -> GuestFace:
    # Fills the cache before taking the lock, which uploads also need.
    matrix_cache.fetch_matrix(database, event.id)
    if not lock_open_event(database, event.id):
        raise create_closed_error(event)

    guest_face = find_guest_face(database, event, guest_face_id)
    if guest_face and is_same_person(guest_face, embedding):
        guest_face.selfie_embedding = normalize_vector(guest_face.selfie_embedding + embedding)
    else:
        # The previous guest's LINE account and "My photos" links must not get this person's
        # photos. That guest is kept only while LINE delivers to them.
        if guest_face and guest_face.line_user_id is None:
            database.delete(guest_face)
        guest_face = GuestFace(id=uuid4(), event_id=event.id, selfie_embedding=embedding)
    guest_face.model_name = MODEL_NAME
    guest_face.consent_version = CONSENT_VERSION
    guest_face.consented_at = get_current_time()

    match_guest(database, guest_face, matrix_cache.fetch_matrix(database, event.id))
    database.add(FaceSearch(event_id=event.id))
    database.commit()
    if guest_face.line_user_id:
        announce_matches(event.id)
    return guest_face


def find_guest_face(
    database: Session, event: Event, guest_face_id: UUID | None
) -> GuestFace | None:
    if guest_face_id is None or not is_search_open(event):
        return None
    return database.scalar(
        select(GuestFace).where(GuestFace.id == guest_face_id, GuestFace.event_id == event.id)
    )


def confirm_match(database: Session, event: Event, guest_face: GuestFace, photo_id: UUID) -> None:
    record_decision(database, event, guest_face, photo_id, MatchDecision.CONFIRMED)
    database.commit()
    announce_matches(event.id)


def reject_match(database: Session, event: Event, guest_face: GuestFace, photo_id: UUID) -> None:
    record_decision(database, event, guest_face, photo_id, MatchDecision.REJECTED)
    # The rejected photo may have been used to expand the query.
    if guest_face.model_name == MODEL_NAME:
        rebuild_query(database, guest_face)
    database.commit()


def delete_guest_face(database: Session, guest_face: GuestFace) -> None:
    """Delete the guest's embeddings, matches and LINE link."""
    lock_open_event(database, guest_face.event_id)
    database.execute(delete(GuestFace).where(GuestFace.id == guest_face.id))
    database.commit()
    publish_event_change(guest_face.event_id, "faces")


def announce_matches(event_id: UUID) -> None:
    """Tell open guest pages and LINE delivery about committed matches."""
    publish_event_change(event_id, "faces")
    enqueue_task("line.deliver_matches", event_id, queue=DELIVERY_QUEUE)


def create_closed_error(event: Event) -> FaceSearchDisabledError | FaceSearchEndedError:
    if get_search_state(event) == SearchState.ENDED:
        return FaceSearchEndedError(f"Face search ended {RETENTION_DAYS} days after the event")
    return FaceSearchDisabledError("Face search is switched off for this event")


def embed_selfie(selfie: bytes) -> FloatArray:
    try:
        image_info = inspect_image(BytesIO(selfie), "selfie")
        if image_info.width * image_info.height > MAX_SELFIE_PIXELS:
            raise InvalidSelfieError(f"The selfie has more than {MAX_SELFIE_PIXELS} pixels")
        embedding = embed_largest_face(selfie)
    except (CorruptImageError, TooManyPixelsError, UnsupportedFormatError) as error:
        raise InvalidSelfieError(f"The selfie cannot be read: {error}") from error
    if embedding is None:
        raise NoFaceError("No face was found in the selfie")
    return embedding


def is_same_person(guest_face: GuestFace, embedding: FloatArray) -> bool:
    """Embeddings of different models cannot be compared, so they count as different people."""
    return guest_face.model_name == MODEL_NAME and bool(
        embedding @ guest_face.selfie_embedding >= CANDIDATE_THRESHOLD
    )


def record_decision(
    database: Session, event: Event, guest_face: GuestFace, photo_id: UUID, decision: MatchDecision
) -> None:
    lock_open_event(database, event.id)
    match = find_match(database, event, guest_face, photo_id)
    if match is None:
        raise MatchNotFoundError(f"Photo {photo_id} is not among this guest's matches")
    match.decision = decision
