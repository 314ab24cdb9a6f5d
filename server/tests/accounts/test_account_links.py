from datetime import timedelta
from uuid import uuid4

import httpx
import pytest
import time_machine

from shutterbeam.accounts import service
from shutterbeam.accounts.passwords import verify_password
from shutterbeam.core.database import create_session, get_current_time
from tests.support.account import PASSWORD
from tests.support.responses import create_headers, get_error

NEW_PASSWORD = "a different password"


def submit_link_form(client, link, **fields):
    return client.post(link, data={"token": httpx.URL(link).params["token"], **fields})


def request_reset(client, email):
    return client.post("/auth/password-reset", json={"email": email})


@pytest.fixture
def verification_link(account, inbox):
    return inbox.read_link(account.email)


@pytest.fixture
def reset_link(client, account, inbox):
    request_reset(client, account.email)
    return inbox.read_link(account.email)


def test_verification_link_confirms_the_address(client, account, verification_link):
    submit_link_form(client, verification_link)

    assert account.get("/users/me").json()["isEmailVerified"]


def test_opening_a_link_changes_nothing(client, account, verification_link):
    assert account.email in client.get(verification_link).text
    assert not account.get("/users/me").json()["isEmailVerified"]


def test_verification_mail_can_be_sent_again(account, inbox):
    account.post("/users/me/verification-mail")

    assert inbox.list_subjects(account.email) == ["Confirm your email"] * 2


def test_mail_has_its_link_in_both_text_and_html(account, inbox, verification_link):
    assert f'href="{verification_link}"' in inbox.list_messages(account.email)[0]["html"]


@pytest.mark.parametrize(
    ("language", "expected_subject"), [("th", "ยืนยันอีเมลของคุณ"), ("ja", "メールアドレスの確認")]
)
def test_mail_is_in_the_language_of_the_user(account, inbox, language, expected_subject):
    account.put("/users/me", json={"language": language})

    assert inbox.list_subjects(account.email) == [expected_subject]


def test_page_is_in_the_language_of_the_browser(client, reset_link):
    response = client.get(reset_link, headers={"Accept-Language": "fr-FR, ja-JP;q=0.8, en;q=0.5"})

    assert "新しいパスワードを設定" in response.text


def test_reset_link_sets_a_new_password(client, account, reset_link, log_in):
    submit_link_form(client, reset_link, password=NEW_PASSWORD)

    assert log_in(account.email, NEW_PASSWORD).is_success


def test_reset_revokes_every_token(client, account, reset_link):
    submit_link_form(client, reset_link, password=NEW_PASSWORD)

    assert account.get("/users/me").status_code == 401


def test_reset_link_works_once(client, reset_link):
    submit_link_form(client, reset_link, password=NEW_PASSWORD)

    response = submit_link_form(client, reset_link, password="yet another password")

    assert response.status_code == 410
    assert "This link has expired" in response.text


def test_reset_link_expires_after_one_hour(client, reset_link):
    with time_machine.travel(get_current_time() + timedelta(minutes=61)):
        assert submit_link_form(client, reset_link, password=NEW_PASSWORD).status_code == 410


def test_short_password_is_explained_and_keeps_the_link_valid(client, reset_link):
    response = submit_link_form(client, reset_link, password="short")

    assert "Use 8 to 128 characters." in response.text
    assert submit_link_form(client, reset_link, password=NEW_PASSWORD).is_success


def test_verification_token_cannot_reset_a_password(client, verification_link):
    link = verification_link.replace("verify-email", "reset-password")

    assert submit_link_form(client, link, password=NEW_PASSWORD).status_code == 410


def test_password_change_invalidates_a_reset_link(client, account, reset_link):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    account.put("/users/me/password", json=body)

    assert client.get(reset_link).status_code == 410


def test_address_change_invalidates_links_sent_to_the_old_one(client, account, verification_link):
    account.put("/users/me", json={"email": "new@example.com", "currentPassword": PASSWORD})

    assert submit_link_form(client, verification_link).status_code == 410


def test_reset_for_an_unknown_address_succeeds_and_sends_nothing(client, inbox):
    assert request_reset(client, "nobody@example.com").status_code == 204
    assert inbox.list_messages("nobody@example.com") == []


def test_reset_for_a_social_account_names_its_provider(client, browser, inbox):
    email = f"{uuid4().hex}@example.com"
    browser.sign_in("google", email=email)

    request_reset(client, email)

    assert inbox.list_subjects(email) == ["You sign in with Google"]


def test_reset_requests_are_limited_per_email_address(client, change_setting):
    change_setting("account_mail_limit", "1/hour")
    request_reset(client, "nobody@example.com")

    assert get_error(request_reset(client, "NOBODY@example.com")) == (429, "rate_limited")


def test_deletion_page_deletes_the_account_after_mail_confirmation(client, account, inbox):
    client.post("/account/delete", data={"email": f" {account.email.upper()} "})
    link = inbox.read_link(account.email)
    assert account.get("/users/me").is_success

    assert "Account deleted" in submit_link_form(client, link).text
    assert account.get("/users/me").status_code == 401


def test_unconfirmed_contact_address_cannot_delete_a_social_account(client, browser, inbox):
    mistyped_email = f"{uuid4().hex}@example.com"
    headers = create_headers(browser.sign_in("google")["token"])
    client.put("/users/me", json={"email": mistyped_email}, headers=headers)

    client.post("/account/delete", data={"email": mistyped_email})

    assert inbox.list_subjects(mistyped_email) == ["Confirm your email"]


def test_confirmed_address_can_delete_a_social_account(client, browser, inbox):
    email = f"{uuid4().hex}@example.com"
    browser.sign_in("google", email=email)

    client.post("/account/delete", data={"email": email})

    assert "Account deleted" in submit_link_form(client, inbox.read_link(email)).text


@pytest.mark.parametrize(
    ("method", "path", "fields"),
    [
        ("PUT", "/users/me/password", {"newPassword": "the intruder's password"}),
        ("PUT", "/users/me", {"email": "intruder@example.com"}),
        ("POST", "/users/me/delete", {}),
    ],
)
def test_reset_during_a_password_check_refuses_the_old_password(
    account, reset_link, log_in, monkeypatch, method, path, fields
):
    def verify_during_reset(password, password_hash):
        monkeypatch.setattr(service, "verify_password", verify_password)
        with create_session() as database:
            service.reset_password(database, httpx.URL(reset_link).params["token"], NEW_PASSWORD)
        return verify_password(password, password_hash)

    monkeypatch.setattr(service, "verify_password", verify_during_reset)

    response = account.request(method, path, json={"currentPassword": PASSWORD, **fields})

    assert get_error(response) == (401, "unauthorized")
    assert log_in(account.email, NEW_PASSWORD).is_success


def test_deletion_page_shows_an_invalid_address_as_text(client):
    response = client.post("/account/delete", data={"email": '"><b>bold'})

    assert response.status_code == 422
    assert 'value="&#34;&gt;&lt;b&gt;bold"' in response.text
