from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine

from shutterbeam.events.models import Event
from shutterbeam.faces import indexing, retention, service, tasks
from shutterbeam.faces.errors import FaceSearchEndedError
from shutterbeam.faces.models import FaceMatch, FaceSearch, GuestFace, PhotoFace
from tests.support.faces import ASTRONAUT, SELFIE


@pytest.fixture
def guest_face(face_event):
    face_event.add_faces(SELFIE)
    return face_event.search_embedding()


def count_face_data(face_event):
    return sum(face_event.count_rows(model) for model in (FaceMatch, GuestFace, PhotoFace))


def travel_to_deletion_time(face_event, offset=timedelta()):
    deletion_time = retention.get_deletion_time(face_event.load_event())
    return time_machine.travel((deletion_time + offset).astimezone(UTC), tick=False)


def test_deletion_time_is_30_days_after_the_event_in_its_time_zone():
    event = Event(date=date(2030, 1, 1), time_zone="Asia/Bangkok")

    assert retention.get_deletion_time(event) == datetime(2030, 1, 30, 17, tzinfo=UTC)


def test_guest_deletes_their_face_and_matches_at_once(face_event, guest_face, database):
    service.delete_guest_face(database, guest_face)

    assert face_event.count_rows(GuestFace) == face_event.count_rows(FaceMatch) == 0


def test_deleting_one_guest_keeps_the_others(face_event, guest_face, database):
    service.delete_guest_face(database, face_event.search_embedding())

    assert len(face_event.list_matches(guest_face)) == 1


def test_beat_keeps_face_data_until_the_deletion_time(face_event, guest_face):
    with travel_to_deletion_time(face_event, -timedelta(seconds=1)):
        tasks.delete_expired_data()

    assert count_face_data(face_event) == 3


def test_beat_deletes_face_data_at_the_deletion_time(face_event, guest_face, run_tasks):
    with travel_to_deletion_time(face_event):
        run_tasks("faces.delete_expired_data")

    assert count_face_data(face_event) == 0


def test_search_count_outlives_the_face_data(face_event, guest_face):
    with travel_to_deletion_time(face_event):
        tasks.delete_expired_data()

    assert face_event.count_rows(FaceSearch) == 1


def test_search_has_ended_at_the_deletion_time(face_event):
    with travel_to_deletion_time(face_event), pytest.raises(FaceSearchEndedError):
        face_event.search_selfie(ASTRONAUT)


def test_matches_disappear_before_beat_deletes_them(face_event, guest_face):
    with travel_to_deletion_time(face_event):
        assert face_event.list_matches(guest_face) == face_event.list_deliverable() == []


def test_moving_the_date_into_the_past_deletes_face_data(face_event, guest_face, run_tasks):
    face_event.update(date="2020-01-01")
    run_tasks()

    assert count_face_data(face_event) == 0


def test_switching_search_off_deletes_face_data(face_event, guest_face, run_tasks):
    face_event.update(faceSearchEnabled=False)
    run_tasks()

    assert count_face_data(face_event) == 0


def test_switching_off_and_on_before_any_task_runs_deletes_guests(face_event, guest_face):
    face_event.update(faceSearchEnabled=False)
    face_event.update(faceSearchEnabled=True)

    assert face_event.count_rows(GuestFace) == 0


def test_task_in_flight_stores_nothing_after_switching_off(face_event, database):
    job = face_event.claim_job(face_event.add_photo())
    face_event.update(faceSearchEnabled=False)

    indexing.finish_job(database, job, [SELFIE])

    assert count_face_data(face_event) == 0


def test_photo_uploaded_after_the_deletion_time_is_not_indexed(face_event):
    face_event.update(date="2020-01-01")

    face_event.add_photo(ASTRONAUT)

    assert count_face_data(face_event) == 0


def test_deleting_a_photo_deletes_its_faces_and_matches(face_event, guest_face, account):
    [photo_id] = face_event.list_matches(guest_face)

    account.delete(f"/photos/{photo_id}").raise_for_status()

    assert face_event.count_rows(PhotoFace) == face_event.count_rows(FaceMatch) == 0


def test_task_in_flight_stores_nothing_for_a_deleted_photo(face_event, account, database):
    job = face_event.claim_job(face_event.add_photo())
    account.delete(f"/photos/{job.photo_id}").raise_for_status()

    indexing.finish_job(database, job, [SELFIE])

    assert count_face_data(face_event) == 0


def test_deleting_the_event_deletes_its_face_data(face_event, guest_face, account):
    account.delete(f"/events/{face_event.id}").raise_for_status()

    assert count_face_data(face_event) == 0
