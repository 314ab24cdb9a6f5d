import pytest

from tests.support.responses import get_error


@pytest.fixture
def _history(linked_guest, line_event):
    """Three sends of one photo each, of which the first failed."""
    line_event.save_settings(batchWindowSeconds=0)
    linked_guest.fail_pushes("invalid_message")
    line_event.add_matches(3)


def test_a_new_event_has_the_default_settings(account, event):
    assert account.get(f"/line/events/{event['id']}/settings").json() == {
        "isEnabled": False,
        "messageText": "",
        "batchWindowSeconds": 120,
        "hasChannel": True,
    }


def test_the_settings_report_a_missing_channel(line_event, remove_channel):
    remove_channel()

    assert line_event.get("/settings")["hasChannel"] is False


def test_the_switch_is_the_events_own(line_event):
    line_event.save_settings(isEnabled=False)

    assert line_event.load_event().line_enabled is False


def test_a_message_of_300_characters_is_kept(line_event):
    line_event.save_settings(messageText="🎉" * 300)

    assert line_event.get("/settings")["messageText"] == "🎉" * 300


@pytest.mark.parametrize(
    "fields", [{"messageText": "x" * 301}, {"batchWindowSeconds": -1}, {"batchWindowSeconds": 1801}]
)
def test_settings_past_their_limits_are_refused(line_event, fields):
    assert get_error(line_event.save_settings(**fields)) == (422, "invalid_request")


@pytest.mark.usefixtures("_history")
def test_statistics_count_sends_and_unique_recipients(line_event):
    assert line_event.get("/statistics") == {
        "sentCount": 2,
        "failedCount": 1,
        "recipientCount": 1,
        "sentPhotoCount": 2,
        "linkedGuestCount": 1,
        "unreachableGuestCount": 0,
    }


@pytest.mark.usefixtures("_history")
def test_the_events_statistics_count_only_sent_pushes(line_event, account):
    assert account.get(f"/events/{line_event.id}/statistics").json()["lineSendCount"] == 2


@pytest.mark.usefixtures("_history")
def test_the_history_is_paged_newest_first(line_event):
    first_page = line_event.get("/sends", limit=2)
    second_page = line_event.get("/sends", cursor=first_page["cursor"])

    assert [send["status"] for send in first_page["items"]] == ["sent", "sent"]
    assert [send["status"] for send in second_page["items"]] == ["failed"]


def test_the_history_names_the_recipient_without_their_line_id(linked_guest, line_event):
    line_event.add_match()
    [send] = line_event.get("/sends")["items"]

    assert send["recipientLabel"] == linked_guest.name
    assert linked_guest.user_id not in str(send)
