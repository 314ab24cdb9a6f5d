from hashlib import sha256

import pytest

from tests.support.images import create_jpeg, open_image
from tests.support.storage import list_event_keys

NAME = "DSC_0001.JPG"
ORIGINAL = create_jpeg(size=(3000, 2000), DateTimeOriginal="2027:01:11 19:00:00")
PROXY = create_jpeg(size=(2048, 1365))
PROXY_FIELDS = {
    "fileName": NAME,
    "variant": "proxy",
    "originalSha256": sha256(ORIGINAL).hexdigest(),
    "captureTime": "2027-01-11T19:00:00",
    "width": "3000",
    "height": "2000",
}


@pytest.fixture
def account(create_account):
    return create_account(credits=1)


@pytest.fixture
def proxy_photo(account, event):
    return account.add_photo(event, PROXY, **PROXY_FIELDS)


def test_proxy_becomes_ready_without_an_original(proxy_photo):
    assert (proxy_photo["status"], proxy_photo["originalKey"]) == ("ready", None)


def test_proxy_has_the_time_and_size_of_its_original(proxy_photo):
    assert (proxy_photo["takenAt"], proxy_photo["width"]) == ("2027-01-11T19:00:00Z", 3000)


def test_proxy_without_the_original_hash_is_refused(account, event):
    assert account.upload(event, PROXY, variant="proxy").status_code == 422


def test_original_completes_its_proxy_at_a_balance_of_0(account, event, proxy_photo):
    assert account.add_photo(event, ORIGINAL, fileName=NAME)["id"] == proxy_photo["id"]
    assert account.get(f"/photos/{proxy_photo['id']}/original").content == ORIGINAL
    assert account.get_balance() == 0


def test_original_completes_a_proxy_that_is_still_processing(account, event):
    proxy_photo = account.upload(event, PROXY, **PROXY_FIELDS).json()
    photo = account.add_photo(event, ORIGINAL, fileName=NAME)
    assert (photo["id"], photo["status"]) == (proxy_photo["id"], "ready")


def test_original_completes_a_proxy_that_reported_no_capture_time(account, event):
    proxy_photo = account.add_photo(event, PROXY, **{**PROXY_FIELDS, "captureTime": ""})
    assert account.upload(event, ORIGINAL, fileName=NAME).json()["id"] == proxy_photo["id"]


def test_renamed_original_completes_its_proxy(account, event, proxy_photo):
    assert account.upload(event, ORIGINAL, fileName="Gala-1.jpg").json()["id"] == proxy_photo["id"]


def test_completed_photo_is_regraded(account, event, proxy_photo):
    assert account.add_photo(event, ORIGINAL, fileName=NAME)["version"] == 2


def test_completed_photo_keeps_no_proxy_file(account, event, proxy_photo, run_tasks):
    account.add_photo(event, ORIGINAL, fileName=NAME)
    run_tasks("core.delete_pending_objects")
    assert len(list_event_keys(event)) == len(["original", "graded", "thumbnail"])


def test_late_proxy_does_not_replace_the_original(account, event):
    account.add_photo(event, ORIGINAL, fileName=NAME)
    assert account.upload(event, PROXY, **PROXY_FIELDS).status_code == 409


def test_second_original_is_a_duplicate(account, event, proxy_photo):
    account.upload(event, ORIGINAL, fileName=NAME)
    assert account.upload(event, ORIGINAL, fileName=NAME).status_code == 409


def test_full_size_download_of_a_proxy_is_the_reduced_rendition(account, proxy_photo):
    response = account.get(f"/photos/{proxy_photo['id']}/graded_full")
    assert open_image(response.content).width == 2048


def test_export_reports_the_missing_original(account, event, proxy_photo):
    export = account.post(f"/events/{event['id']}/exports", json={"kind": "originals"}).json()
    assert (export["photoCount"], export["missingOriginalCount"]) == (0, 1)
