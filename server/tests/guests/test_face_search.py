from datetime import timedelta
from io import BytesIO
from uuid import UUID

import pytest
from limits import parse
from sqlalchemy import func, select, update

from shutterbeam.core.database import get_current_time
from shutterbeam.faces.models import FaceMatch, GuestFace
from shutterbeam.faces.service import MAX_SELFIE_BYTES
from shutterbeam.guests.rate_limits import SEARCH_LIMIT
from tests.guests.support import ADMIRAL, ASTRONAUT, Guest, list_ids, read_page_data
from tests.support.images import create_jpeg, open_image


@pytest.fixture
def event(account):
    return account.create_event(faceSearchEnabled=True)


@pytest.fixture
def portrait(account, event):
    return account.add_photo(event, ASTRONAUT)


@pytest.fixture
def candidate(database, guest, portrait):
    """The portrait, with its similarity lowered to that of a near match."""
    guest.search(ASTRONAUT)
    database.execute(
        update(FaceMatch)
        .where(FaceMatch.photo_id == UUID(portrait["id"]))
        .values(similarity=0.55, strict_similarity=0.55)
    )
    database.commit()
    return portrait


def count_guest_faces(database):
    return database.scalar(select(func.count(GuestFace.id)))


def test_a_selfie_finds_only_that_guests_photos(account, event, guest, portrait):
    account.add_photo(event, ADMIRAL)

    assert list_ids(guest.search(ASTRONAUT).json()["matches"]) == [portrait["id"]]


def test_a_heic_selfie_works(guest, portrait):
    selfie = BytesIO()
    open_image(ASTRONAUT).save(selfie, "HEIF")

    assert list_ids(guest.search(selfie.getvalue()).json()["matches"]) == [portrait["id"]]


def test_the_browser_remembers_the_results(guest, portrait):
    guest.search(ASTRONAUT)

    assert list_ids(read_page_data(guest.get())["myPhotos"]["matches"]) == [portrait["id"]]


@pytest.mark.parametrize("consent", ["false", ""])
def test_a_search_without_consent_is_refused(database, guest, consent):
    assert guest.search(ASTRONAUT, consent).json()["code"] == "consent_required"
    assert count_guest_faces(database) == 0


@pytest.mark.parametrize(
    ("selfie", "expected_code"),
    [
        (create_jpeg(), "no_face"),
        (b"not an image", "invalid_selfie"),
        (ASTRONAUT[:2000], "invalid_selfie"),
        (bytes(MAX_SELFIE_BYTES + 100_000), "file_too_large"),
    ],
    ids=["no face", "text", "truncated", "oversized"],
)
def test_an_unusable_selfie_is_refused_with_its_cause(guest, selfie, expected_code):
    assert guest.search(selfie).json()["code"] == expected_code


def test_search_is_refused_where_it_is_switched_off(account, event, guest):
    account.update_event(event, faceSearchEnabled=False)

    assert guest.search(ASTRONAUT).json()["code"] == "face_search_disabled"


def test_the_gallery_says_when_search_has_ended(account, event, guest):
    account.update_event(event, date=(get_current_time() - timedelta(days=31)).date().isoformat())

    assert "<h2>Face search has ended</h2>" in guest.get().text


def test_a_near_match_is_offered_as_a_candidate(guest, candidate):
    results = guest.get("/my-photos").json()

    assert (results["matches"], list_ids(results["candidates"])) == ([], [candidate["id"]])


def test_a_confirmed_candidate_joins_my_photos(guest, candidate):
    results = guest.request("PUT", f"/my-photos/{candidate['id']}").json()

    assert (list_ids(results["matches"]), results["candidates"]) == ([candidate["id"]], [])


def test_a_gallery_of_own_photos_offers_no_near_match(account, event, guest, candidate):
    account.update_event(event, accessMode="own_photos")

    assert guest.get("/my-photos").json()["candidates"] == []
    assert guest.request("PUT", f"/my-photos/{candidate['id']}").status_code == 404


def test_a_wrong_match_can_be_removed(guest, portrait):
    guest.search(ASTRONAUT)

    assert guest.request("DELETE", f"/my-photos/{portrait['id']}").json()["matches"] == []


def test_deleting_face_data_works_at_once(database, guest):
    guest.search(ASTRONAUT)

    guest.request("DELETE", "/face-search").raise_for_status()

    assert count_guest_faces(database) == 0


def test_face_data_can_be_deleted_after_a_pin_was_added(account, database, event, guest):
    guest.search(ASTRONAUT)
    account.update_event(event, accessMode="pin", pin="2468")

    guest.request("DELETE", "/face-search")

    assert count_guest_faces(database) == 0


def test_the_my_photos_link_opens_the_results_in_another_browser(client, guest, portrait):
    link = guest.search(ASTRONAUT).json()["shareUrl"]
    guest.clear_cookies()

    response = client.get(link)

    assert response.url.query == b"tab=mine"
    assert list_ids(read_page_data(response)["myPhotos"]["matches"]) == [portrait["id"]]


def test_deleting_face_data_revokes_the_my_photos_link(client, guest):
    link = guest.search(ASTRONAUT).json()["shareUrl"]
    guest.request("DELETE", "/face-search")

    response = client.get(link)

    assert (response.status_code, "This link has expired" in response.text) == (404, True)


def test_an_altered_my_photos_link_is_refused(client, guest):
    link = guest.search(ASTRONAUT).json()["shareUrl"]

    assert client.get(link.replace("/me/", "/me/A")).status_code == 404


def test_a_my_photos_token_does_not_work_in_another_event(account, client, guest):
    token = guest.search(ASTRONAUT).json()["shareUrl"].rsplit("/", 1)[1]
    other_event = account.create_event(faceSearchEnabled=True)

    assert Guest(client, other_event).get(f"/me/{token}").status_code == 404


def test_a_guests_eleventh_search_is_rate_limited(guest):
    statuses = [guest.search(b"not an image").status_code for _ in range(11)]

    assert statuses == [422] * 10 + [429]


def test_a_rate_limited_guest_does_not_block_the_venue(guest):
    for _ in range(11):
        guest.search(b"not an image")
    guest.clear_cookies()

    assert guest.search(ASTRONAUT).status_code == 200


def test_the_address_limit_lets_500_guests_retake_several_times():
    assert parse(SEARCH_LIMIT.per_address).amount >= 500 * 4
