from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from PIL import Image

from shutterbeam.core.database import create_session
from shutterbeam.faces import errors, indexing, service
from shutterbeam.faces.models import FaceSearch, GuestFace
from tests.support.faces import (
    ADMIRAL,
    ASTRONAUT,
    SELFIE,
    STRANGER,
    FaceEvent,
    create_embedding,
    encode_image,
)
from tests.support.images import create_jpeg


def test_selfie_finds_only_the_photos_of_that_person(face_event):
    face_event.add_photo(ADMIRAL)
    photo_id = face_event.add_photo(ASTRONAUT)

    assert face_event.list_matches(face_event.search_selfie(ASTRONAUT)) == [photo_id]


def test_search_without_consent_is_refused(face_event):
    with pytest.raises(errors.ConsentRequiredError):
        face_event.search_selfie(ASTRONAUT, has_consent=False)


def test_search_records_the_consent_version(face_event):
    assert face_event.search_selfie(ASTRONAUT).consent_version == service.CONSENT_VERSION


def test_search_is_refused_while_switched_off(face_event):
    face_event.update(faceSearchEnabled=False)

    with pytest.raises(errors.FaceSearchDisabledError):
        face_event.search_selfie(ASTRONAUT)


def test_selfie_without_a_face_stores_no_guest(face_event):
    with pytest.raises(errors.NoFaceError):
        face_event.search_selfie(create_jpeg())

    assert face_event.count_rows(GuestFace) == 0


@pytest.mark.parametrize("selfie", [b"", b"text", ASTRONAUT[:4000]], ids=["empty", "text", "cut"])
def test_unreadable_selfie_is_refused(face_event, selfie):
    with pytest.raises(errors.InvalidSelfieError):
        face_event.search_selfie(selfie)


def test_selfie_above_the_pixel_limit_is_refused(face_event):
    with pytest.raises(errors.InvalidSelfieError, match="pixels"):
        face_event.search_selfie(encode_image(Image.new("1", (9000, 9000)), "PNG"))


def test_each_search_is_counted(face_event):
    guest_face = face_event.search_embedding()
    face_event.search_embedding(guest_face_id=guest_face.id)

    assert face_event.count_rows(FaceSearch) == 2


def test_nothing_matches_across_events(face_event, account, database):
    other_event = FaceEvent(account, database)
    other_event.add_faces(SELFIE)

    assert face_event.list_matches(face_event.search_embedding()) == []


def test_guest_id_of_another_event_starts_a_new_guest(face_event, account, database):
    other_guest = FaceEvent(account, database).search_embedding()

    assert face_event.search_embedding(guest_face_id=other_guest.id).id != other_guest.id


def test_photo_with_the_guest_twice_is_listed_once(face_event):
    photo_id = face_event.add_faces(SELFIE, create_embedding(0.8))

    assert face_event.list_matches(face_event.search_embedding()) == [photo_id]


def test_expansion_finds_a_pose_that_the_selfie_alone_misses(face_event):
    photo_ids = [face_event.add_faces(create_embedding(value)) for value in (0.7, 0.4)]

    assert face_event.list_matches(face_event.search_embedding()) == photo_ids


def test_weak_face_expands_the_query_among_dissimilar_guests(face_event):
    face_event.add_faces(*[STRANGER] * 30)
    photo_id = face_event.add_faces(create_embedding(0.57))

    assert face_event.list_matches(face_event.search_embedding()) == [photo_id]


def test_weak_face_does_not_expand_the_query_among_similar_guests(face_event):
    face_event.add_faces(*[create_embedding(0.4, pose=2)] * 30)
    face_event.add_faces(create_embedding(0.57))

    assert face_event.list_matches(face_event.search_embedding()) == []


def test_matches_grow_as_photos_are_indexed(face_event):
    guest_face = face_event.search_selfie(ASTRONAUT)

    face_event.add_photo(ADMIRAL)
    photo_id = face_event.add_photo(ASTRONAUT)

    assert face_event.list_matches(guest_face) == [photo_id]


def test_new_photo_goes_to_each_guest_in_it(face_event):
    guest_faces = [face_event.search_embedding(embedding) for embedding in (SELFIE, STRANGER)]

    photo_id = face_event.add_faces(STRANGER, SELFIE)

    assert [face_event.list_matches(guest) for guest in guest_faces] == [[photo_id], [photo_id]]


def test_query_of_an_early_guest_expands_as_photos_arrive(face_event):
    guest_face = face_event.search_embedding()

    photo_ids = [face_event.add_faces(create_embedding(value)) for value in (0.55, 0.7, 0.4)]

    assert face_event.list_matches(guest_face) == photo_ids


def test_new_match_enqueues_line_delivery(face_event, run_tasks):
    face_event.search_embedding()

    face_event.add_faces(SELFIE)

    run_tasks.receive_messages()
    task_names = [message.headers["task"] for message in run_tasks.pending_messages]
    assert "line.deliver_matches" in task_names


def test_simultaneous_search_and_indexing_find_each_other(face_event):
    photo_id = face_event.add_photo()
    job = face_event.claim_job(photo_id)
    barrier = Barrier(2)

    def finish_indexing():
        with create_session() as database:
            barrier.wait()
            indexing.finish_job(database, job, [SELFIE])

    with ThreadPoolExecutor() as executor:
        future = executor.submit(finish_indexing)
        barrier.wait()
        guest_face = face_event.search_embedding()
        future.result()

    assert face_event.list_matches(guest_face) == [photo_id]


def test_second_selfie_keeps_the_guest_and_their_line_link(face_event, database):
    guest_face = face_event.search_embedding()
    guest_face.line_user_id = "U123"
    database.commit()

    face_event.search_embedding(create_embedding(0.8), guest_face.id)

    database.refresh(guest_face)
    assert (face_event.count_rows(GuestFace), guest_face.line_user_id) == (1, "U123")


def test_second_selfie_of_the_same_person_adds_matches(face_event):
    photo_ids = [face_event.add_faces(create_embedding(value)) for value in (1, 0.3)]
    guest_face = face_event.search_embedding()

    face_event.search_embedding(create_embedding(0.6), guest_face.id)

    assert face_event.list_matches(guest_face) == photo_ids


def test_second_selfie_of_another_person_replaces_the_matches(face_event):
    face_event.add_faces(SELFIE)
    photo_id = face_event.add_faces(STRANGER)
    guest_face = face_event.search_embedding()

    other_guest_face = face_event.search_embedding(STRANGER, guest_face.id)

    assert face_event.list_matches(other_guest_face) == [photo_id]


def test_second_selfie_of_another_person_deletes_the_previous_guest(face_event, database):
    guest_face_id = face_event.search_embedding().id

    face_event.search_embedding(STRANGER, guest_face_id)

    assert service.find_guest_face(database, face_event.load_event(), guest_face_id) is None
