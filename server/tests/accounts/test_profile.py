from uuid import uuid4

from tests.support.account import PASSWORD
from tests.support.responses import create_headers, get_error


def change_email(account, email, current_password=PASSWORD):
    return account.put("/users/me", json={"email": email, "currentPassword": current_password})


def test_update_changes_only_the_fields_sent(account):
    user = account.put("/users/me", json={"displayName": "  Studio   North "}).json()

    assert (user["displayName"], user["email"]) == ("Studio North", account.email)


def test_unchanged_address_needs_no_password(account):
    assert account.put("/users/me", json={"email": account.email.upper()}).is_success


def test_address_change_needs_the_password(account):
    response = change_email(account, "new@example.com", "wrong password")

    assert get_error(response) == (422, "incorrect_password")


def test_new_address_replaces_the_old_one_for_sign_in(account, log_in):
    change_email(account, "new@example.com")

    assert log_in("new@example.com").is_success
    assert log_in(account.email).status_code == 401


def test_address_change_mails_both_addresses(account, inbox):
    new_email = f"{uuid4().hex}@example.com"
    inbox.run_tasks()

    change_email(account, new_email)

    assert inbox.list_subjects(new_email) == ["Confirm your email"]
    assert inbox.list_subjects(account.email)[-1] == "Your email was changed"


def test_address_of_another_account_returns_409(account, create_account):
    assert get_error(change_email(account, create_account().email)) == (409, "email_taken")


def test_social_account_keeps_its_identity_with_a_new_contact_address(client, browser):
    headers = create_headers(browser.sign_in("google")["token"])

    client.put("/users/me", json={"email": "contact@example.com"}, headers=headers)

    user = browser.sign_in("google")["user"]
    assert (user["email"], user["isEmailVerified"]) == ("contact@example.com", False)
