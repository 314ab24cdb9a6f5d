from datetime import UTC, datetime, timedelta

import time_machine

from tests.support.sessions import save_session


def list_sessions(account, event):
    return account.get("/sessions", params={"eventId": event["id"]}).json()["items"]


def test_repeated_put_creates_one_session(account, event):
    session = save_session(account, event).json()
    save_session(account, event, session["id"])
    assert len(list_sessions(account, event)) == 1


def test_delayed_start_request_does_not_reopen_a_session(account, event):
    session = save_session(account, event, endedAt="2027-01-11T12:00:00Z").json()
    assert save_session(account, event, session["id"]).json()["endedAt"] == "2027-01-11T12:00:00Z"


def test_session_cannot_move_to_another_event(account, event):
    session = save_session(account, event).json()
    response = save_session(account, account.create_event(), session["id"])
    assert response.json()["code"] == "session_event_mismatch"


def test_session_counts_its_photos(account, event):
    session = save_session(account, event).json()
    account.add_photo(event, sessionId=session["id"])
    account.add_photo(event)
    account.upload(event, sessionId=session["id"])
    [listed] = list_sessions(account, event)
    assert (listed["photoCount"], listed["readyCount"]) == (2, 1)


def test_session_with_a_recent_photo_is_open(account, event):
    session = save_session(account, event, startedAt="2020-01-01T09:00:00Z").json()
    account.add_photo(event, sessionId=session["id"])
    assert list_sessions(account, event)[0]["endedAt"] is None


def test_abandoned_session_is_closed_at_its_last_photo(account, event):
    session = save_session(account, event, startedAt="2020-01-01T09:00:00Z").json()
    account.add_photo(event, sessionId=session["id"], takenAt="2020-01-01T10:30:00Z")
    with time_machine.travel(datetime.now(UTC) + timedelta(hours=4)):
        assert list_sessions(account, event)[0]["endedAt"] == "2020-01-01T10:30:00Z"


def test_deleting_a_session_keeps_its_photos(account, event):
    session = save_session(account, event).json()
    photo = account.add_photo(event, sessionId=session["id"])
    account.delete(f"/sessions/{session['id']}")
    assert account.get_photo(photo)["sessionId"] is None
