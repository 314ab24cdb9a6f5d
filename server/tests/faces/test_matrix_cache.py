"""Each test has its own MatrixCache, which like another process hears of no change."""

from threading import Event

import pytest
from fastapi.testclient import TestClient

from shutterbeam.faces import matrix_cache
from shutterbeam.faces.matrix_cache import MatrixCache
from tests.support.faces import SELFIE, FaceEvent


@pytest.fixture
def cache():
    return MatrixCache()


def list_cached_photo_ids(cache, face_event):
    matrix = cache.fetch_matrix(face_event.database, face_event.id)
    return [str(photo_id) for photo_id in matrix.photo_ids]


def test_unchanged_event_is_served_from_memory(cache, face_event, database):
    face_event.add_faces(SELFIE)
    matrix = cache.fetch_matrix(database, face_event.id)

    assert cache.fetch_matrix(database, face_event.id) is matrix


def test_new_face_is_appended(cache, face_event):
    first_id = face_event.add_faces(SELFIE)
    list_cached_photo_ids(cache, face_event)

    second_id = face_event.add_faces(SELFIE)

    assert list_cached_photo_ids(cache, face_event) == [first_id, second_id]


def test_replaced_face_is_noticed_although_the_count_is_unchanged(cache, face_event, account):
    deleted_id = face_event.add_faces(SELFIE)
    list_cached_photo_ids(cache, face_event)

    account.delete(f"/photos/{deleted_id}").raise_for_status()
    added_id = face_event.add_faces(SELFIE)

    assert list_cached_photo_ids(cache, face_event) == [added_id]


def test_full_cache_evicts_the_older_event(face_event, account, database):
    cache = MatrixCache(max_bytes=SELFIE.nbytes)
    newer_event = FaceEvent(account, database)

    for event in (face_event, newer_event):
        event.add_faces(SELFIE)
        list_cached_photo_ids(cache, event)

    assert cache.list_event_ids() == [newer_event.id]


def test_event_larger_than_the_cache_is_still_served(face_event):
    photo_id = face_event.add_faces(SELFIE)

    assert list_cached_photo_ids(MatrixCache(max_bytes=1), face_event) == [photo_id]


def test_idle_event_expires(face_event):
    cache = MatrixCache(idle_timeout_seconds=0)
    face_event.add_faces(SELFIE)

    list_cached_photo_ids(cache, face_event)

    assert cache.list_event_ids() == []


def test_switching_search_off_evicts_the_event(cache, face_event, database, run_tasks):
    face_event.add_faces(SELFIE)
    list_cached_photo_ids(cache, face_event)
    face_event.update(faceSearchEnabled=False)
    run_tasks()

    cache.evict_deleted_faces(database)

    assert cache.list_event_ids() == []


def test_api_process_runs_the_eviction_in_the_background(app, monkeypatch):
    has_run = Event()
    monkeypatch.setattr(matrix_cache, "EVICTION_INTERVAL_SECONDS", 0.01)
    monkeypatch.setattr(MatrixCache, "evict_deleted_faces", lambda *_arguments: has_run.set())

    with TestClient(app):
        assert has_run.wait(timeout=30)
