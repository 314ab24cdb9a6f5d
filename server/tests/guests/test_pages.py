import re
from string import Formatter

import pytest
from sqlalchemy.exc import OperationalError

from shutterbeam.guests import dependencies, visits
from shutterbeam.guests.rendering import PACKAGE_DIRECTORY, catalog
from tests.guests.support import ASTRONAUT, list_ids, read_meta_property, read_page_data


def get_view_count(account, event):
    return account.get(f"/events/{event['id']}/statistics").json()["guestViewCount"]


def raise_database_outage():
    raise OperationalError("connect", {}, ConnectionRefusedError())


def test_the_gallery_embeds_its_first_page(guest, photo):
    assert list_ids(read_page_data(guest.get())["firstPage"]["items"]) == [photo["id"]]


def test_a_disabled_link_shows_event_not_available(account, event, guest):
    account.update_event(event, shareEnabled=False)

    response = guest.get()

    assert response.status_code == 404
    assert "Event not available" in response.text
    assert event["name"] not in response.text


@pytest.mark.parametrize("slug", ["unknown", "%00", "ไทย", "a" * 500, "a%3Bb%0Ac"])
def test_a_malformed_link_shows_event_not_available(client, slug):
    response = client.get(f"/e/{slug}")

    assert (response.status_code, "Event not available" in response.text) == (404, True)


def test_an_outage_is_not_reported_as_a_disabled_link(guest, monkeypatch):
    monkeypatch.setattr(dependencies, "create_session", raise_database_outage)

    response = guest.get()

    assert (response.status_code, "Your link still works" in response.text) == (503, True)


def test_the_event_name_stays_text(account, event, guest):
    name = '</script><img src=x onerror="alert(1)">{0}'
    account.update_event(event, name=name)

    response = guest.get()

    assert "<img src=x" not in response.text
    assert read_page_data(response)["eventName"] == name


def test_the_gallery_allows_only_its_own_scripts(guest):
    policy = guest.get().headers["Content-Security-Policy"]

    assert "default-src 'none'; script-src 'self';" in policy
    assert "unsafe" not in policy


def test_search_engines_are_told_not_to_index_pages_or_images(guest, photo):
    responses = [guest.get(), guest.get(f"/photos/{photo['id']}/graded")]

    assert all("noindex" in response.headers["X-Robots-Tag"] for response in responses)


def test_the_gallery_names_and_links_the_studio(account, guest):
    account.put("/branding", json={"studioName": "Northlight", "studioUrl": "example.com"})

    assert re.search(r'href="https://example.com/"[^>]*>\s*Photos by Northlight', guest.get().text)


def test_the_link_preview_shows_the_chosen_cover(account, event, guest, photo):
    cover = account.add_photo(event)
    account.update_event(event, coverPhotoId=cover["id"])

    image_url = read_meta_property(guest.get(), "og:image")

    assert image_url == f"{event['shareUrl']}/photos/{cover['id']}/graded?v=1"


def test_a_hidden_cover_gives_way_to_the_first_photo(account, event, guest, photo):
    cover = account.add_photo(event)
    account.update_event(event, coverPhotoId=cover["id"])
    account.put(f"/photos/{cover['id']}", json={"isHidden": True})

    assert photo["id"] in read_meta_property(guest.get(), "og:image")


def test_a_photo_link_previews_that_photo(account, event, guest, photo):
    linked_photo = account.add_photo(event)

    response = guest.get(f"?photo={linked_photo['id']}")

    assert linked_photo["id"] in read_meta_property(response, "og:image")


def test_a_truncated_photo_link_opens_the_gallery(guest, photo):
    assert read_page_data(guest.get(f"?photo={photo['id'][:20]}"))["linkedPhoto"] is None


@pytest.mark.parametrize("access_mode", ["pin", "own_photos"])
def test_a_restricted_gallery_previews_no_photo(account, event, guest, run_tasks, access_mode):
    account.update_event(event, faceSearchEnabled=True, accessMode=access_mode, pin="2468")
    photo = account.add_photo(event, ASTRONAUT)
    guest.enter_pin("2468")
    guest.search(ASTRONAUT).raise_for_status()

    response = guest.get(f"?photo={photo['id']}")

    assert read_meta_property(response, "og:title") == event["name"]
    assert read_meta_property(response, "og:image") is None


@pytest.mark.parametrize(
    ("accept_language", "expected"),
    [("th-TH,th;q=0.9,en;q=0.8", "th"), ("ja", "ja"), ("fr,ja;q=0.5", "ja"), ("de", "en")],
)
def test_the_language_follows_the_browser(guest, accept_language, expected):
    response = guest.get(headers={"Accept-Language": accept_language})

    assert f'<html lang="{expected}">' in response.text


def test_a_chosen_language_is_remembered(guest):
    guest.get("?lang=ja")

    assert '<html lang="ja">' in guest.get(headers={"Accept-Language": "th"}).text


@pytest.mark.parametrize(
    ("language", "expected"),
    [("en", "23 January 2027"), ("th", "23 มกราคม 2570"), ("ja", "2027年1月23日")],
)
def test_the_date_is_written_as_the_language_writes_it(account, event, guest, language, expected):
    account.update_event(event, date="2027-01-23")

    assert f">{expected}</time>" in guest.get(f"?lang={language}").text


@pytest.mark.parametrize("language", ["th", "ja"])
def test_each_catalog_has_every_message_with_its_placeholders(language):
    def list_placeholders(messages):
        return {
            key: {field for _, field, _, _ in Formatter().parse(text) if field}
            for key, text in messages.items()
            # These languages have no singular form, and Thai dates use another era.
            if not key.endswith("_one") and key != "common.date"
        }

    expected = list_placeholders(catalog.messages["en"])

    assert list_placeholders(catalog.messages[language]) == expected


def test_every_message_that_a_script_names_exists():
    sources = [path.read_text() for path in (PACKAGE_DIRECTORY / "web").rglob("*.js")]
    keys = {key for source in sources for key in re.findall(r"\bt\(\s*'([\w.]+)'", source)}

    assert keys
    assert keys <= catalog.messages["en"].keys()


def test_the_privacy_policy_links_to_account_deletion(client):
    assert 'href="/account/delete"' in client.get("/privacy").text


def test_an_events_privacy_page_names_the_deletion_date(account, event, guest):
    account.update_event(event, date="2100-01-01", faceSearchEnabled=True)

    assert "deleted on 31 January 2100" in guest.get("/privacy").text


def test_a_versioned_script_is_compressed_and_cached_for_good(client, guest):
    script_url = re.search(r'<script type="module" src="([^"]+)"', guest.get().text)[1]

    headers = client.get(script_url).raise_for_status().headers

    assert headers["Content-Encoding"] == "gzip"
    assert "immutable" in headers["Cache-Control"]


def test_views_count_browsers_instead_of_requests(account, event, guest):
    guest.get()
    guest.get()
    guest.clear_cookies()
    guest.get()

    assert get_view_count(account, event) == 2


def test_a_chat_apps_preview_is_not_a_view(account, event, guest):
    guest.get(headers={"User-Agent": "facebookexternalhit/1.1;line-poker/1.0"})

    assert get_view_count(account, event) == 0


def test_an_in_app_browsers_long_user_agent_is_a_view(account, event, guest):
    guest.get(headers={"User-Agent": "Mozilla/5.0 Instagram " + "x" * 2000})

    assert get_view_count(account, event) == 1


def test_a_failed_count_does_not_fail_the_page(guest, monkeypatch):
    monkeypatch.setattr(visits, "create_session", raise_database_outage)

    assert guest.get().status_code == 200
