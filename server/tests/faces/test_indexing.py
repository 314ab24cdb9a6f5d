from hashlib import sha256
from uuid import UUID

import pytest
import time_machine
from botocore.exceptions import EndpointConnectionError
from PIL import Image
from sqlalchemy import select, update

from shutterbeam.core.database import get_current_time
from shutterbeam.core.redis_client import get_redis
from shutterbeam.core.tasks import BULK_QUEUE, LIVE_QUEUE
from shutterbeam.faces import indexing, tasks
from shutterbeam.faces.models import FaceIndexJob, PhotoFace
from tests.support.faces import ADMIRAL, ASTRONAUT, SELFIE, FaceEvent, encode_image
from tests.support.images import open_image


@pytest.fixture
def disabled_event(account, database):
    return FaceEvent(account, database, faceSearchEnabled=False)


def list_face_ids(database):
    return database.scalars(select(PhotoFace.id)).all()


def expire_leases(database):
    database.execute(update(FaceIndexJob).values(lease_expires_at=get_current_time()))
    database.commit()


def upload_proxy(face_event):
    """Upload a proxy in which only the astronaut is large enough. Return its id and original."""
    image = Image.new("RGB", (3000, 1000), "gray")
    image.paste(open_image(ASTRONAUT).resize((1000, 1000)))
    image.paste(open_image(ADMIRAL).resize((170, 200)), (2000, 400))
    original = encode_image(image, quality=92)
    photo_id = face_event.add_photo(
        encode_image(image.reduce(4), quality=92),
        fileName="GROUP.JPG",
        variant="proxy",
        originalSha256=sha256(original).hexdigest(),
        width=image.width,
        height=image.height,
    )
    return photo_id, original


def test_photo_is_not_indexed_while_search_is_off(disabled_event):
    tasks.index_photo(disabled_event.add_photo(ASTRONAUT))

    assert disabled_event.count_rows(PhotoFace) == 0


def test_repeated_task_changes_nothing(face_event, database):
    photo_id = face_event.add_photo(ASTRONAUT)
    [face_id] = list_face_ids(database)

    tasks.index_photo(photo_id)

    assert list_face_ids(database) == [face_id]


def test_index_survives_reapply(face_event, account, database, run_tasks):
    face_event.add_photo(ASTRONAUT)
    [face_id] = list_face_ids(database)

    account.post(f"/events/{face_event.id}/reapply").raise_for_status()
    run_tasks("faces.recover_indexing")

    assert list_face_ids(database) == [face_id]


def test_switching_search_on_indexes_earlier_photos(disabled_event, run_tasks):
    photo_count = tasks.BACKFILL_BATCH_SIZE + 1
    for _ in range(photo_count):
        disabled_event.add_photo(ASTRONAUT)

    disabled_event.update(faceSearchEnabled=True)
    run_tasks()

    assert disabled_event.count_rows(PhotoFace) == photo_count


def test_recovery_enqueues_one_backfill_on_the_bulk_queue(face_event):
    face_event.forget_indexing(face_event.add_photo())

    tasks.recover_indexing()
    tasks.recover_indexing()

    assert (get_redis().llen(LIVE_QUEUE), get_redis().llen(BULK_QUEUE)) == (0, 1)


def test_leased_photo_cannot_be_claimed_again(face_event, database):
    job = face_event.claim_job(face_event.add_photo())

    assert indexing.claim_job(database, job.photo_id) is None


def test_recovery_indexes_a_photo_whose_worker_died(face_event, database, run_tasks):
    face_event.claim_job(face_event.add_photo())

    with time_machine.travel(get_current_time() + indexing.LEASE_DURATION):
        run_tasks("faces.recover_indexing")

    assert database.scalar(select(FaceIndexJob.is_finished))


def test_task_that_lost_its_lease_stores_nothing(face_event, database):
    stale_job = face_event.claim_job(face_event.add_photo())
    expire_leases(database)
    indexing.claim_job(database, stale_job.photo_id)

    indexing.finish_job(database, stale_job, [SELFIE])

    assert face_event.count_rows(PhotoFace) == 0


def test_photo_that_keeps_killing_its_worker_is_given_up(face_event, database):
    photo_id = face_event.add_photo()
    face_event.forget_indexing(photo_id)

    for _ in range(indexing.MAX_ATTEMPTS):
        assert indexing.claim_job(database, UUID(photo_id))
        expire_leases(database)

    assert indexing.list_pending_event_ids(database) == []


def test_storage_outage_uses_no_attempt(face_event, database, monkeypatch):
    def refuse_connection(_key):
        raise EndpointConnectionError(endpoint_url="storage")

    photo_id = face_event.add_photo()
    face_event.forget_indexing(photo_id)
    monkeypatch.setattr(indexing, "read_object", refuse_connection)

    with pytest.raises(EndpointConnectionError):
        tasks.index_photo(photo_id)

    assert database.scalar(select(FaceIndexJob.attempts)) == 0


def test_photo_of_an_earlier_model_is_indexed_again(face_event, database, run_tasks):
    face_event.add_photo(ASTRONAUT)
    for model in (FaceIndexJob, PhotoFace):
        database.execute(update(model).values(model_name="earlier"))
    database.commit()

    run_tasks("faces.recover_indexing")

    assert database.scalars(select(PhotoFace.model_name)).all() == [indexing.MODEL_NAME]


def test_original_adds_faces_too_small_in_its_proxy(face_event):
    photo_id, original = upload_proxy(face_event)
    guest_face = face_event.search_selfie(ADMIRAL)
    assert face_event.list_matches(guest_face) == []

    face_event.add_photo(original, fileName="GROUP.JPG")

    assert face_event.list_matches(guest_face) == [photo_id]


def test_original_replaces_the_faces_of_its_proxy(face_event):
    _photo_id, original = upload_proxy(face_event)

    face_event.add_photo(original, fileName="GROUP.JPG")

    assert face_event.count_rows(PhotoFace) == 2


def test_original_does_not_repeat_a_match(face_event):
    photo_id, original = upload_proxy(face_event)
    guest_face = face_event.search_selfie(ASTRONAUT)

    face_event.add_photo(original, fileName="GROUP.JPG")

    assert face_event.list_matches(guest_face) == [photo_id]


def test_original_does_not_restore_a_rejected_match(face_event):
    photo_id, original = upload_proxy(face_event)
    guest_face = face_event.search_selfie(ASTRONAUT)
    face_event.reject(guest_face, photo_id)

    face_event.add_photo(original, fileName="GROUP.JPG")

    assert face_event.list_matches(guest_face) == []


def test_match_is_kept_when_indexing_again_misses_the_face(face_event, database):
    photo_id = face_event.add_faces(SELFIE)
    guest_face = face_event.search_embedding()

    indexing.finish_job(database, face_event.claim_job(photo_id), [])

    assert face_event.list_matches(guest_face) == [photo_id]
