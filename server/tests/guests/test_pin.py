from dataclasses import replace

import pytest

from shutterbeam.guests.rate_limits import PIN_LIMIT
from shutterbeam.guests.routes import pages

PIN = "2468"


@pytest.fixture
def event(account):
    return account.update_event(account.create_event(), accessMode="pin", pin=PIN)


@pytest.mark.parametrize("typed_pin", ["2468", " 24 68 ", "２４６８", "๒๔๖๘"])  # noqa: RUF001
def test_the_pin_opens_the_gallery_however_it_is_typed(guest, typed_pin):
    guest.enter_pin(typed_pin)

    assert guest.get("/photos").status_code == 200


@pytest.mark.parametrize("typed_pin", ["1357", "", "\0", "ก"])
def test_a_wrong_pin_shows_the_form_with_an_error(guest, typed_pin):
    response = guest.enter_pin(typed_pin)

    assert (response.status_code, "That PIN isn" in response.text) == (403, True)


def test_entering_the_pin_leads_to_the_linked_photo(guest, photo):
    response = guest.enter_pin(PIN, f"?photo={photo['id']}")

    assert response.headers["Location"].endswith(f"?photo={photo['id']}")


def test_ten_wrong_pins_block_even_the_right_one(guest):
    for _ in range(10):
        guest.enter_pin("1357")

    assert guest.enter_pin(PIN).status_code == 429


def test_one_blocked_guest_does_not_block_the_venue(guest):
    for _ in range(11):
        guest.enter_pin("1357")
    guest.clear_cookies()

    assert guest.enter_pin(PIN).status_code == 303


def test_discarding_cookies_does_not_escape_the_address_limit(guest, monkeypatch):
    monkeypatch.setattr(pages, "PIN_LIMIT", replace(PIN_LIMIT, per_address="3/hour"))
    for _ in range(3):
        guest.enter_pin("1357")
        guest.clear_cookies()

    assert guest.enter_pin(PIN).status_code == 429
