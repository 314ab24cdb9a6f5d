from tests.support.sessions import save_session
from tests.support.storage import list_event_keys


def list_photos(account, event, **parameters):
    return account.get(f"/events/{event['id']}/photos", params=parameters).json()


def list_ids(account, event, **parameters):
    return [photo["id"] for photo in list_photos(account, event, **parameters)["items"]]


def test_gallery_has_the_newest_capture_first(account, event):
    newer = account.add_photo(event, takenAt="2027-01-11T12:00:00Z")
    older = account.add_photo(event, takenAt="2027-01-11T11:00:00Z")
    assert list_ids(account, event) == [newer["id"], older["id"]]


def test_gallery_filters_by_source(account, event):
    account.add_photo(event)
    imported = account.add_photo(event, source="import")
    assert list_ids(account, event, source="import") == [imported["id"]]


def test_gallery_filters_by_session(account, event):
    session_id = save_session(account, event).json()["id"]
    account.add_photo(event)
    photo = account.add_photo(event, sessionId=session_id)
    assert list_ids(account, event, sessionId=session_id) == [photo["id"]]


def test_poll_from_the_upload_cursor_reports_ready(account, event, run_tasks):
    cursor = account.upload(event).json()["cursor"]
    run_tasks()
    [photo] = list_photos(account, event, since=cursor)["items"]
    assert photo["status"] == "ready"


def test_poll_without_changes_is_empty(account, event):
    account.add_photo(event)
    cursor = list_photos(account, event, since="")["cursor"]
    assert list_ids(account, event, since=cursor) == []


def test_poll_reports_a_deletion(account, event):
    photo = account.add_photo(event)
    cursor = list_photos(account, event)["changeCursor"]
    account.delete(f"/photos/{photo['id']}")
    assert list_photos(account, event, since=cursor)["deletedIds"] == [photo["id"]]


def test_paged_changes_report_each_photo_once(account, event):
    expected_ids = [account.add_photo(event)["id"] for _ in range(3)]
    first_page = list_photos(account, event, since="", limit=2)
    remaining_ids = list_ids(account, event, since=first_page["cursor"])
    assert first_page["hasMore"]
    assert [photo["id"] for photo in first_page["items"]] + remaining_ids == expected_ids


def test_photo_waits_for_review_when_review_is_on(account, event):
    account.update_event(event, reviewEnabled=True)
    photo = account.add_photo(event)
    assert list_ids(account, event, awaitingReview=True) == [photo["id"]]


def test_approved_photo_leaves_the_review_list(account, event):
    account.update_event(event, reviewEnabled=True)
    photo = account.add_photo(event)
    account.post(f"/events/{event['id']}/photos/approve", json={"photoIds": [photo["id"]]})
    assert list_ids(account, event, awaitingReview=True) == []


def test_photo_uploaded_as_hidden_is_hidden_when_ready(account, event):
    assert account.add_photo(event, isHidden="true")["isHidden"]


def test_deleting_many_photos_keeps_the_others(account, event):
    kept, *deleted = [account.add_photo(event)["id"] for _ in range(3)]
    account.post(f"/events/{event['id']}/photos/delete", json={"photoIds": deleted})
    assert list_ids(account, event) == [kept]
    assert account.get(f"/events/{event['id']}").json()["photoCount"] == 1


def test_deleting_a_photo_removes_its_files(account, event, run_tasks):
    account.delete(f"/photos/{account.add_photo(event)['id']}")
    run_tasks("core.delete_pending_objects")
    assert list_event_keys(event) == []
