import pytest
from sqlalchemy import select

from shutterbeam.notifications.models import Notification


def request_removal(guest, photo, reason=""):
    return guest.post(f"/photos/{photo['id']}/removal-request", json={"reason": reason})


@pytest.fixture
def path(event):
    return f"/events/{event['id']}/removal-requests"


def test_the_owner_sees_the_photo_and_the_reason(account, guest, path, photo):
    request_removal(guest, photo, " ตาปิดอยู่ ")

    [request] = account.get(path).json()["items"]

    assert (request["photo"]["id"], request["reason"]) == (photo["id"], "ตาปิดอยู่")


def test_the_owner_is_notified_once_for_a_guests_repeated_request(database, guest, photo):
    request_removal(guest, photo)
    request_removal(guest, photo)

    notifications = database.execute(select(Notification.kind, Notification.count)).all()

    assert notifications == [("removal_requested", 1)]


def test_a_request_does_not_hide_the_photo(guest, photo):
    request_removal(guest, photo)

    assert len(guest.list_photos()) == 1


def test_hiding_the_photo_settles_the_request(account, guest, path, photo):
    request_removal(guest, photo)

    account.put(f"/photos/{photo['id']}", json={"isHidden": True})

    assert account.get(path).json()["items"] == []


def test_the_owner_can_dismiss_a_request(account, guest, path, photo):
    request_removal(guest, photo)
    [request] = account.get(path).json()["items"]

    account.delete(f"{path}/{request['id']}").raise_for_status()

    assert account.get(path).json()["items"] == []


def test_another_user_cannot_list_the_requests(create_account, path):
    assert create_account().get(path).status_code == 403


def test_another_user_cannot_dismiss_a_request_through_their_own_event(
    account, create_account, guest, path, photo
):
    request_removal(guest, photo)
    [request] = account.get(path).json()["items"]
    other_account = create_account()
    other_event = other_account.create_event()

    response = other_account.delete(f"/events/{other_event['id']}/removal-requests/{request['id']}")

    assert response.status_code == 403


@pytest.mark.parametrize("reason", ["x" * 501, "a\0b"], ids=["too long", "NUL"])
def test_an_invalid_reason_is_refused(guest, photo, reason):
    assert request_removal(guest, photo, reason).status_code == 422


def test_a_guests_eleventh_request_is_rate_limited(guest, photo):
    statuses = [request_removal(guest, photo).status_code for _ in range(11)]

    assert statuses == [204] * 10 + [429]
