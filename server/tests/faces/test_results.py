import pytest

from shutterbeam.faces.errors import MatchNotFoundError
from tests.support.faces import SELFIE, STRANGER, create_embedding


@pytest.mark.parametrize(
    ("access_mode", "similarity", "expected_lists"),
    [
        ("link", 0.66, ["matches", "deliverable"]),
        # Expansion raises this face above the strict threshold, which must not count.
        ("link", 0.63, ["matches"]),
        ("link", 0.61, ["matches"]),
        ("link", 0.59, ["candidates"]),
        ("link", 0.51, ["candidates"]),
        ("link", 0.49, []),
        ("own_photos", 0.66, ["matches", "deliverable"]),
        ("own_photos", 0.63, []),
        ("own_photos", 0.55, []),
    ],
)
def test_similarity_decides_where_a_photo_appears(
    face_event, access_mode, similarity, expected_lists
):
    face_event.update(accessMode=access_mode)
    face_event.add_faces(create_embedding(similarity))

    guest_face = face_event.search_embedding()

    lists = {
        "matches": face_event.list_matches(guest_face),
        "candidates": face_event.list_candidates(guest_face),
        "deliverable": face_event.list_deliverable(),
    }
    assert [name for name, photo_ids in lists.items() if photo_ids] == expected_lists


def test_candidates_are_listed_most_similar_first(face_event):
    photo_ids = [face_event.add_faces(create_embedding(value)) for value in (0.52, 0.58)]

    assert face_event.list_candidates(face_event.search_embedding()) == photo_ids[::-1]


def test_confirmed_candidate_becomes_a_deliverable_match(face_event):
    photo_id = face_event.add_faces(create_embedding(0.55))
    guest_face = face_event.search_embedding()

    face_event.confirm(guest_face, photo_id)

    assert face_event.list_matches(guest_face) == face_event.list_deliverable() == [photo_id]
    assert face_event.list_candidates(guest_face) == []


@pytest.mark.parametrize("similarity", [0.55, 0.61, 0.9])
def test_rejected_photo_leaves_every_list(face_event, similarity):
    photo_id = face_event.add_faces(create_embedding(similarity))
    guest_face = face_event.search_embedding()

    face_event.reject(guest_face, photo_id)

    assert face_event.list_matches(guest_face) == []
    assert face_event.list_candidates(guest_face) == []
    assert face_event.list_deliverable() == []


def test_rejection_survives_a_second_selfie(face_event):
    photo_id = face_event.add_faces(SELFIE)
    guest_face = face_event.search_embedding()
    face_event.reject(guest_face, photo_id)

    face_event.search_embedding(guest_face_id=guest_face.id)

    assert face_event.list_matches(guest_face) == []


def test_rejected_face_stops_attracting_new_photos(face_event):
    photo_id = face_event.add_faces(create_embedding(0.7))
    guest_face = face_event.search_embedding()
    face_event.reject(guest_face, photo_id)

    face_event.add_faces(create_embedding(0.4))

    assert face_event.list_matches(guest_face) == []


def test_unmatched_photo_cannot_be_confirmed(face_event):
    photo_id = face_event.add_faces(STRANGER)

    with pytest.raises(MatchNotFoundError):
        face_event.confirm(face_event.search_embedding(), photo_id)


def test_near_match_cannot_be_confirmed_in_an_own_photos_event(face_event):
    face_event.update(accessMode="own_photos")
    photo_id = face_event.add_faces(create_embedding(0.55))

    with pytest.raises(MatchNotFoundError):
        face_event.confirm(face_event.search_embedding(), photo_id)


def test_earlier_confirmation_grants_no_access_in_an_own_photos_event(face_event):
    photo_id = face_event.add_faces(create_embedding(0.55))
    guest_face = face_event.search_embedding()
    face_event.confirm(guest_face, photo_id)

    face_event.update(accessMode="own_photos")

    assert face_event.list_matches(guest_face) == face_event.list_deliverable() == []


def test_hidden_photo_leaves_the_matches(face_event, account):
    photo_id = face_event.add_faces(SELFIE)
    guest_face = face_event.search_embedding()

    account.put(f"/photos/{photo_id}", json={"isHidden": True}).raise_for_status()

    assert face_event.list_matches(guest_face) == face_event.list_deliverable() == []


def test_reviewed_photo_is_matched_only_after_approval(face_event, account):
    face_event.update(reviewEnabled=True)
    photo_id = face_event.add_faces(SELFIE)
    guest_face = face_event.search_embedding()
    assert face_event.list_matches(guest_face) == []

    account.put(f"/photos/{photo_id}", json={"isApproved": True}).raise_for_status()

    assert face_event.list_matches(guest_face) == [photo_id]
