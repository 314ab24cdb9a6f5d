import unicodedata

import pytest

from tests.support.account import PASSWORD
from tests.support.responses import create_headers, get_error


@pytest.fixture
def register(client):
    defaults = {"email": "studio@example.com", "password": PASSWORD, "displayName": "Studio"}
    return lambda **fields: client.post("/auth/register", json=defaults | fields)


def test_new_account_is_signed_in_with_no_credits(client, register):
    token = register().json()["token"]

    user = client.get("/users/me", headers=create_headers(token)).json()

    assert (user["email"], user["creditBalance"]) == ("studio@example.com", 0)


@pytest.mark.parametrize(
    "typed_email", ["STUDIO@Example.com", " studio@example.com\n", "studio\uff20example.com"]
)
def test_login_ignores_case_spaces_and_full_width_forms(register, log_in, typed_email):
    user_id = register().json()["user"]["id"]

    assert log_in(typed_email).json()["user"]["id"] == user_id


def test_registering_a_taken_address_in_another_case_returns_409(register):
    register()

    assert get_error(register(email=" Studio@Example.COM ")) == (409, "email_taken")


@pytest.mark.parametrize(
    "fields",
    [
        {"email": "studio"},
        {"email": "studio@example.com\r\nBcc: other@example.com"},
        {"password": "1234567"},
        {"password": "x" * 129},
        {"password": "password\0"},
        {"displayName": "   "},
        {"displayName": "x" * 81},
        {"language": "fr"},
    ],
)
def test_invalid_registration_returns_422(register, fields):
    assert get_error(register(**fields)) == (422, "invalid_request")


def test_password_with_an_unpaired_surrogate_returns_422(client):
    response = client.post(
        "/auth/login",
        content=rb'{"email": "studio@example.com", "password": "password\ud800"}',
        headers={"Content-Type": "application/json"},
    )

    assert get_error(response) == (422, "invalid_request")


def test_unknown_address_and_wrong_password_get_the_same_response(account, log_in):
    wrong_password = log_in(account.email, "wrong password")
    unknown_address = log_in("nobody@example.com")

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_address.json() == wrong_password.json()


def test_every_byte_of_a_long_password_counts(register, log_in):
    register(password="ก" * 40 + "1")

    assert log_in("studio@example.com", "ก" * 40 + "2").status_code == 401


def test_password_matches_in_another_unicode_form(register, log_in):
    register(password=unicodedata.normalize("NFC", "café au lait"))

    assert log_in("studio@example.com", unicodedata.normalize("NFD", "café au lait")).is_success


def test_password_attempts_are_limited_per_account(account, log_in, change_setting):
    change_setting("password_attempt_limit", "2/hour")
    log_in(account.email, "first guess")
    log_in(account.email.upper(), "second guess")

    assert get_error(log_in(account.email)) == (429, "rate_limited")


def test_logins_are_limited_per_client_address(log_in, change_setting):
    change_setting("login_address_limit", "1/hour")
    log_in("first@example.com")

    assert log_in("second@example.com").status_code == 429


def test_registrations_are_limited_per_client_address(register, change_setting):
    change_setting("registration_address_limit", "1/hour")
    register()

    assert register(email="second@example.com").status_code == 429
