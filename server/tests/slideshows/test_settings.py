import pytest

from tests.guests.support import Guest, receive_next

DEFAULTS = {
    "template": "ken-burns",
    "bgColor": "#010914",
    "accentColor": "#00A0E9",
    "intervalSec": 6,
    "showQr": True,
}


def get_path(event):
    return f"/events/{event['id']}/slideshow"


def test_a_new_event_has_the_default_settings(account, event):
    assert account.get(get_path(event)).json() == DEFAULTS


def test_only_the_fields_that_are_sent_change(account, event):
    account.put(get_path(event), json={"template": "grid", "intervalSec": 3})

    account.put(get_path(event), json={"showQr": False, "intervalSec": 30})

    expected = DEFAULTS | {"template": "grid", "intervalSec": 30, "showQr": False}
    assert account.get(get_path(event)).json() == expected


def test_a_color_is_stored_in_upper_case(account, event):
    response = account.put(get_path(event), json={"bgColor": "#a1b2c3"})

    assert response.json()["bgColor"] == "#A1B2C3"


@pytest.mark.parametrize(
    "fields",
    [
        {"intervalSec": 2},
        {"intervalSec": 31},
        {"template": "carousel"},
        {"bgColor": "red"},
        {"accentColor": "#112233\n"},
        {"accentColor": "#112233;background:url(x)"},
        {"showQr": None},
    ],
)
def test_an_invalid_setting_returns_422(account, event, fields):
    assert account.put(get_path(event), json=fields).status_code == 422


def test_settings_belong_to_one_event(account, event):
    account.put(get_path(event), json={"template": "grid"})

    assert account.get(get_path(account.create_event())).json() == DEFAULTS


def test_an_event_with_settings_can_be_deleted(account, event):
    account.put(get_path(event), json={"template": "grid"})

    assert account.delete(f"/events/{event['id']}").is_success


def test_a_change_notifies_open_venue_screens(account, client, event):
    with Guest(client, event).connect() as socket:
        receive_next(socket, "summary")

        account.put(get_path(event), json={"template": "grid"})

        assert receive_next(socket, "slideshow") == {"type": "slideshow"}
