import pytest

from shutterbeam.guests.live import queries
from tests.guests.support import list_ids, read_page_data


def fetch_feed(account, event, **parameters):
    path = f"/events/{event['id']}/slideshow/photos"
    return account.get(path, params=parameters).raise_for_status().json()


def hide_photo(account, photo):
    account.put(f"/photos/{photo['id']}", json={"isHidden": True}).raise_for_status()


def delete_photo(account, photo):
    account.delete(f"/photos/{photo['id']}").raise_for_status()


def test_the_feed_starts_with_the_newest_capture(account, event):
    later = account.add_photo(event, takenAt="2026-05-01T21:00:00Z")
    earlier = account.add_photo(event, takenAt="2026-05-01T20:00:00Z")

    assert list_ids(fetch_feed(account, event)["items"]) == [later["id"], earlier["id"]]


def test_the_feed_omits_hidden_unreviewed_and_ungraded_photos(account, event, photo):
    account.add_photo(event, isHidden="true")
    account.update_event(event, reviewEnabled=True)
    account.add_photo(event)
    account.upload(event)

    assert list_ids(fetch_feed(account, event)["items"]) == [photo["id"]]


def test_the_feed_works_while_the_link_is_disabled(account, event, photo):
    account.add_photo(event, isHidden="true")
    account.update_event(event, shareEnabled=False)

    assert list_ids(fetch_feed(account, event)["items"]) == [photo["id"]]


def test_the_feed_reports_only_visible_photos_after_a_revision(account, event, photo):
    revision = fetch_feed(account, event)["revision"]
    account.add_photo(event, isHidden="true")
    new_photo = account.add_photo(event)

    feed = fetch_feed(account, event, since=revision)

    assert (feed["isSnapshot"], list_ids(feed["items"])) == (False, [new_photo["id"]])


@pytest.mark.parametrize("withdraw_photo", [hide_photo, delete_photo])
def test_the_feed_reports_a_withdrawn_photo(account, event, photo, withdraw_photo):
    revision = fetch_feed(account, event)["revision"]

    withdraw_photo(account, photo)

    assert fetch_feed(account, event, since=revision)["removedIds"] == [photo["id"]]


def test_a_client_that_is_far_behind_gets_a_snapshot(account, event, photo, monkeypatch):
    monkeypatch.setattr(queries, "MAX_CHANGE_COUNT", 1)
    account.add_photo(event)

    feed = fetch_feed(account, event, since=0)

    assert (feed["isSnapshot"], len(feed["items"])) == (True, 2)


def test_the_page_starts_from_the_stored_settings(account, event, guest):
    account.put(f"/events/{event['id']}/slideshow", json={"template": "grid"})

    assert read_page_data(guest.get("/slideshow"))["settings"]["template"] == "grid"


def test_the_page_has_the_urls_that_the_socket_sends(guest, photo):
    [item] = read_page_data(guest.get("/slideshow"))["photos"]

    assert item["gradedUrl"] == guest.list_photos()[0]["gradedUrl"]


def test_the_query_count_of_the_page_does_not_grow_with_photos(account, event, guest, statements):
    def count_queries():
        account.add_photo(event)
        statements.clear()
        guest.get("/slideshow").raise_for_status()
        return len(statements)

    assert count_queries() == count_queries()


def test_markup_in_the_event_name_stays_text(account, event, guest):
    account.update_event(event, name="</script><b>Gala</b>")

    assert "<b>" not in guest.get("/slideshow").text


@pytest.mark.parametrize("path", ["/slideshow", "/slideshow/settings"])
def test_a_restricted_event_refuses_a_request_without_the_token(account, event, guest, path):
    account.update_event(event, accessMode="pin", pin="2468")

    assert guest.get(path).status_code == 403


def test_an_unavailable_page_reloads_by_itself(account, event, guest):
    account.update_event(event, shareEnabled=False)

    assert guest.get("/slideshow").headers["Refresh"] == "10"
