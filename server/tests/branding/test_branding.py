from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from shutterbeam.branding.service import Studio, get_studio, list_referenced_keys
from shutterbeam.core.database import get_current_time
from shutterbeam.events.models import Event
from tests.imaging.support import create_logo, read_pixels
from tests.presets.support import decode_data_uri, list_keys
from tests.support.images import create_jpeg

BLACK = (0, 0, 0)
GREEN = (20, 200, 20)
BLUE = (20, 20, 200)
BLACK_PHOTO = create_jpeg(color=BLACK)


def upload_logo(account, data):
    return account.post("/branding/logos", files={"file": ("logo.png", data)})


def create_watermark_fields(account, color):
    logo = upload_logo(account, create_logo(color=color)).raise_for_status().json()
    return {"logoId": logo["id"], "position": "center", "size": 50, "opacity": 100}


def save_watermark(account, color, event=None):
    path = f"/events/{event['id']}/branding" if event else "/branding"
    return account.put(path, json=create_watermark_fields(account, color)).raise_for_status().json()


def read_center_color(data):
    pixels = read_pixels(data)
    return pytest.approx(tuple(pixels[len(pixels) // 2, len(pixels[0]) // 2]), abs=4)


def fetch_center_color(account, photo, rendition="graded"):
    return read_center_color(account.get(f"/photos/{photo['id']}/{rendition}").content)


def grade_black_photo(account, event):
    return fetch_center_color(account, account.add_photo(event, BLACK_PHOTO))


def test_account_logo_is_on_the_graded_photo_and_its_thumbnail(account, event):
    save_watermark(account, GREEN)

    photo = account.add_photo(event, BLACK_PHOTO)

    assert fetch_center_color(account, photo, "graded") == GREEN
    assert fetch_center_color(account, photo, "thumbnail") == GREEN


def test_original_has_no_watermark(account, event):
    save_watermark(account, GREEN)

    photo = account.add_photo(event, BLACK_PHOTO)

    assert account.get(f"/photos/{photo['id']}/original").content == BLACK_PHOTO


def test_event_logo_replaces_the_default_for_that_event_only(account, event):
    save_watermark(account, GREEN)
    save_watermark(account, BLUE, event)

    assert grade_black_photo(account, event) == BLUE
    assert grade_black_photo(account, account.create_event()) == GREEN


def test_event_can_have_no_watermark_despite_the_default(account, event):
    save_watermark(account, GREEN)

    account.put(f"/events/{event['id']}/branding", json={"logoId": None})

    assert grade_black_photo(account, event) == BLACK


def test_reset_event_inherits_the_default_again(account, event):
    default = save_watermark(account, GREEN)
    save_watermark(account, BLUE, event)

    response = account.delete(f"/events/{event['id']}/branding")

    assert response.json() == default | {"isInherited": True}


def test_event_keeps_a_logo_taken_from_the_default_after_that_is_replaced(
    account, event, run_tasks
):
    account.put(f"/events/{event['id']}/branding", json=save_watermark(account, GREEN))

    save_watermark(account, BLUE)
    run_tasks("core.delete_pending_objects")

    assert grade_black_photo(account, event) == GREEN


def test_reapply_updates_the_watermark(account, event, run_tasks):
    photo = account.add_photo(event, BLACK_PHOTO)
    save_watermark(account, BLUE, event)

    account.post(f"/events/{event['id']}/reapply")
    run_tasks()

    assert fetch_center_color(account, photo) == BLUE


def test_storage_keeps_only_the_current_logos(account, event, database, run_tasks):
    for color in (GREEN, BLUE):
        save_watermark(account, color)
        save_watermark(account, color, event)

    run_tasks("core.delete_pending_objects")

    stored_keys = list_keys(f"users/{account.id}/") | list_keys(f"events/{event['id']}/")
    assert len(stored_keys) == 2
    assert stored_keys == list_referenced_keys(database)


def test_preview_shows_an_unsaved_logo_in_both_orientations(account):
    preview = account.post("/branding/preview", json=create_watermark_fields(account, GREEN)).json()

    assert read_center_color(decode_data_uri(preview["landscapeUri"])) == GREEN
    assert read_center_color(decode_data_uri(preview["portraitUri"])) == GREEN
    assert account.get("/branding").json()["logoId"] is None


@pytest.mark.parametrize("create_fields", [create_watermark_fields, save_watermark])
def test_logo_of_another_user_returns_403(account, create_account, create_fields):
    other_fields = create_fields(create_account(), GREEN)

    assert account.put("/branding", json=other_fields).status_code == 403


def test_unknown_logo_is_refused(account):
    response = account.put("/branding", json={"logoId": str(uuid4())})

    assert response.json()["code"] == "logo_not_found"


def test_unsaved_logo_expires_after_a_day(account, run_tasks):
    fields = create_watermark_fields(account, GREEN)

    with time_machine.travel(get_current_time() + timedelta(hours=25)):
        run_tasks("branding.delete_expired_uploads")

    assert account.put("/branding", json=fields).json()["code"] == "logo_not_found"


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_branding_of_another_users_event_returns_403(create_account, event, method):
    response = create_account().request(method, f"/events/{event['id']}/branding", json={})

    assert response.status_code == 403


def test_fully_transparent_logo_is_refused(account):
    assert upload_logo(account, create_logo(color=(0, 0, 0, 0))).json()["code"] == "empty_logo"


def test_event_shows_the_studio_of_the_account(account, event, database):
    account.put("/branding", json={"studioName": " สตูดิโอ  แสง ", "studioUrl": "example.com"})

    studio = get_studio(database, database.get(Event, event["id"]))

    assert studio == Studio("สตูดิโอ แสง", "https://example.com/")


@pytest.mark.parametrize(
    ("text", "expected_url"),
    [
        (" www.Example.com/weddings ", "https://www.example.com/weddings"),
        ("HTTP://example.com", "http://example.com/"),
        ("example.com:8443", "https://example.com:8443/"),
        ("", None),
    ],
)
def test_studio_link_is_accepted_as_people_type_it(account, text, expected_url):
    assert account.put("/branding", json={"studioUrl": text}).json()["studioUrl"] == expected_url


@pytest.mark.parametrize(
    "text", ["javascript:alert(1)", "my studio", "hello@example.com", "studio"]
)
def test_studio_link_must_be_a_web_address(account, text):
    assert account.put("/branding", json={"studioUrl": text}).status_code == 422
