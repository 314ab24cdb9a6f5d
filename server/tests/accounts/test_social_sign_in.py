import json
import time

import pytest

from shutterbeam.accounts.settings import AccountSettings
from tests.support.responses import get_error

PROVIDERS = ["apple", "google"]


@pytest.mark.parametrize("provider", PROVIDERS)
def test_first_sign_in_creates_a_verified_account(browser, provider):
    user = browser.sign_in(provider, email="Studio@example.com", name="Studio North")["user"]

    assert user["displayName"] == "Studio North"
    assert user["email"] == "studio@example.com"
    assert user["isEmailVerified"]
    assert user["signInMethod"] == provider


def test_account_without_a_name_is_named_after_its_address(browser):
    assert browser.sign_in("apple", email="north@example.com")["user"]["displayName"] == "north"


def test_same_subject_with_a_new_address_is_the_same_account(browser):
    first = browser.sign_in("google", subject="1", email="old@example.com")
    second = browser.sign_in("google", subject="1", email="new@example.com")

    assert second["user"]["id"] == first["user"]["id"]


def test_accounts_are_never_merged_on_an_email_address(browser, account):
    user_ids = {
        str(account.id),
        browser.sign_in("google", subject="1", email=account.email)["user"]["id"],
        browser.sign_in("google", subject="2", email=account.email)["user"]["id"],
        browser.sign_in("apple", subject="1", email=account.email)["user"]["id"],
    }

    assert len(user_ids) == 4


@pytest.mark.parametrize("provider", PROVIDERS)
@pytest.mark.parametrize(
    "claims",
    [
        pytest.param({"aud": "another-app"}, id="audience"),
        pytest.param({"nonce": "another-nonce"}, id="nonce"),
        pytest.param({"nonce": None}, id="no nonce"),
        pytest.param({"iss": "https://example.com"}, id="issuer"),
        pytest.param({"exp": int(time.time()) - 3600}, id="expiry"),
    ],
)
def test_id_token_with_a_wrong_claim_gives_no_code(browser, provider, claims):
    result = browser.authorize(provider, claims=json.dumps(claims))

    assert result == {"error": "server_error", "state": "app-state"}


@pytest.mark.parametrize("algorithm", ["HS256", "RS512", "none"])
def test_id_token_with_a_wrong_algorithm_gives_no_code(browser, algorithm, caplog):
    assert "code" not in browser.authorize("google", algorithm=algorithm)
    assert "unsupported_algorithm" in caplog.text


def test_cancelling_at_the_provider_returns_access_denied(browser):
    assert browser.authorize("apple", error="user_cancelled_authorize")["error"] == "access_denied"


def test_code_works_once(browser):
    code = browser.authorize("google")["code"]
    browser.log_in(code)

    assert get_error(browser.log_in(code)) == (401, "social_sign_in_failed")


def test_code_is_refused_with_another_verifier(browser):
    code = browser.authorize("google")["code"]

    assert get_error(browser.log_in(code, "x" * 43)) == (401, "social_sign_in_failed")


def test_repeated_callback_shows_an_expired_page(browser):
    callback = browser.create_callback("google")
    browser.send(callback)

    assert "This sign-in has expired" in browser.send(callback).text


def test_unlisted_redirect_uri_returns_422(browser):
    assert browser.start("google", redirect_uri="another-app://sign-in").status_code == 422


def test_plain_pkce_returns_422(browser):
    assert browser.start("google", code_challenge_method="plain").status_code == 422


def test_only_configured_providers_are_listed(client, change_setting):
    change_setting("apple_services_id", None)

    assert client.get("/auth/providers").json() == {"providers": ["google"]}


def test_unconfigured_provider_returns_404(browser, change_setting):
    change_setting("google_client_id", None)

    assert get_error(browser.start("google")) == (404, "provider_not_found")


def test_partly_configured_provider_names_the_missing_setting(stack, monkeypatch):
    monkeypatch.delenv("APPLE_KEY_ID")

    with pytest.raises(ValueError, match="also needs APPLE_KEY_ID"):
        AccountSettings()
