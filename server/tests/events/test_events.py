import pytest

from tests.support.storage import list_event_keys


def list_names(account, **parameters):
    return [item["name"] for item in account.get("/events", params=parameters).json()["items"]]


def test_new_event_is_a_draft_with_face_search_off(event):
    assert (event["status"], event["faceSearchEnabled"]) == ("draft", False)


def test_first_photo_makes_the_event_active(account, event):
    account.upload(event)
    assert account.get(f"/events/{event['id']}").json()["status"] == "active"


def test_name_is_trimmed(account):
    assert account.create_event(name="  Spring\n Gala ")["name"] == "Spring Gala"


def test_name_of_80_thai_characters_is_accepted(account):
    assert account.create_event(name="ก" * 80)["name"] == "ก" * 80


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "   "),
        ("name", "x" * 81),
        ("name", "a\0b"),
        ("name", None),
        ("date", "9999-12-31"),
        ("timeZone", "Mars/Olympus"),
        ("pin", "12"),
    ],
)
def test_invalid_field_is_refused_by_name(account, event, field, value):
    response = account.put(f"/events/{event['id']}", json={field: value})
    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
    assert field in response.json()["message"]


def test_update_changes_only_the_fields_sent(account, event):
    assert account.update_event(event, name="Autumn Gala") == {**event, "name": "Autumn Gala"}


def test_list_has_the_newest_date_first(account):
    account.create_event(name="New", date="2027-03-01")
    account.create_event(name="Old", date="2026-03-01")
    assert list_names(account) == ["New", "Old"]


def test_cursor_continues_the_list(account):
    for name in ("First", "Second", "Third"):
        account.create_event(name=name)
    cursor = account.get("/events", params={"limit": 2}).json()["cursor"]
    assert list_names(account, cursor=cursor) == ["First"]


def test_invalid_cursor_is_refused(account):
    assert account.get("/events", params={"cursor": "invalid"}).status_code == 422


def test_list_omits_other_users_events(create_account, event):
    assert list_names(create_account()) == []


def test_search_ignores_case_and_word_order(account, event):
    account.create_event(name="Trail Run")
    assert list_names(account, search=" gala SPRING") == ["Spring Gala"]


def test_search_treats_percent_as_text(account, event):
    assert list_names(account, search="%") == []


def test_archived_event_still_accepts_photos(account, event):
    account.update_event(event, isArchived=True)
    assert account.add_photo(event)["status"] == "ready"
    assert account.get(f"/events/{event['id']}").json()["status"] == "archived"


def test_restored_event_with_photos_is_active(account, event):
    account.add_photo(event)
    account.update_event(event, isArchived=True)
    assert account.update_event(event, isArchived=False)["status"] == "active"


def test_enabling_the_link_restores_the_same_url(account, event):
    account.update_event(event, shareEnabled=False)
    assert account.update_event(event, shareEnabled=True)["shareUrl"] == event["shareUrl"]


def test_reset_link_changes_the_url(account, event):
    updated = account.post(f"/events/{event['id']}/share-link").json()
    assert updated["shareUrl"] != event["shareUrl"]


def test_pin_mode_requires_a_pin(account, event):
    response = account.put(f"/events/{event['id']}", json={"accessMode": "pin"})
    assert response.json()["code"] == "event_pin_missing"


def test_pin_in_full_width_digits_is_stored_in_ascii(account, event):
    assert account.update_event(event, pin="\uff11\uff12 \uff13\uff14")["pin"] == "1234"


def test_own_photos_mode_requires_face_search(account, event):
    response = account.put(f"/events/{event['id']}", json={"accessMode": "own_photos"})
    assert response.json()["code"] == "face_search_required"


def test_cover_is_the_newest_photo_by_default(account, event):
    newest = account.add_photo(event, takenAt="2027-01-11T12:00:00Z")
    account.add_photo(event, takenAt="2027-01-11T11:00:00Z")
    assert account.get("/events").json()["items"][0]["cover"]["id"] == newest["id"]


def test_chosen_cover_replaces_the_newest_photo(account, event):
    chosen = account.add_photo(event)
    account.add_photo(event)
    assert account.update_event(event, coverPhotoId=chosen["id"])["cover"]["id"] == chosen["id"]


def test_cover_from_another_event_is_refused(account, event):
    photo = account.add_photo(account.create_event())
    response = account.put(f"/events/{event['id']}", json={"coverPhotoId": photo["id"]})
    assert response.status_code == 422


def test_deleting_an_event_removes_its_files(account, event, run_tasks):
    account.add_photo(event)
    account.delete(f"/events/{event['id']}")
    run_tasks("core.delete_pending_objects")
    assert list_event_keys(event) == []


def test_deleting_an_event_removes_its_photos(account, event):
    photo = account.add_photo(event)
    account.delete(f"/events/{event['id']}")
    assert account.get(f"/photos/{photo['id']}").status_code == 404


def test_deleting_an_event_refunds_nothing(account, event):
    account.add_photo(event)
    account.delete(f"/events/{event['id']}")
    assert account.get_balance() == 99
