from datetime import timedelta

import pytest
import time_machine
from jose import jwt
from sqlalchemy import func, select

from shutterbeam.accounts.models import AuthSession
from shutterbeam.core.database import get_current_time
from tests.support.account import PASSWORD
from tests.support.responses import create_headers, get_error

NEW_PASSWORD = "a different password"


def travel_days(day_count):
    return time_machine.travel(get_current_time() + timedelta(days=day_count))


def change_password(account, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return account.put("/users/me/password", json=body)


@pytest.fixture
def other_device(account, log_in):
    return create_headers(log_in(account.email).json()["token"])


def test_token_signed_with_another_key_returns_401(client, account):
    claims = jwt.get_unverified_claims(account.headers["Authorization"].split()[1])

    response = client.get("/users/me", headers=create_headers(jwt.encode(claims, "another key")))

    assert get_error(response) == (401, "unauthorized")


def test_malformed_token_returns_401(client):
    assert client.get("/users/me", headers=create_headers("not.a.token")).status_code == 401


def test_token_expires_after_30_days(account):
    with travel_days(31):
        assert account.get("/users/me").status_code == 401


def test_fresh_token_is_not_renewed(account):
    assert "X-Session-Token" not in account.get("/users/me").headers


def test_renewed_token_outlives_the_original(client, account, run_tasks):
    with travel_days(20):
        renewed_token = account.get("/credits").headers["X-Session-Token"]

    with travel_days(45):
        run_tasks("accounts.delete_expired_records")
        assert client.get("/users/me", headers=create_headers(renewed_token)).is_success


def test_expired_sessions_are_deleted(account, database, run_tasks):
    with travel_days(31):
        run_tasks("accounts.delete_expired_records")

    assert database.scalar(select(func.count()).select_from(AuthSession)) == 0


def test_sign_out_revokes_its_token(account):
    account.post("/auth/logout")

    assert account.get("/users/me").status_code == 401


def test_sign_out_leaves_other_devices_signed_in(client, account, other_device):
    account.post("/auth/logout")

    assert client.get("/users/me", headers=other_device).is_success


def test_password_change_revokes_every_earlier_token(client, account, other_device):
    change_password(account)

    assert account.get("/users/me").status_code == 401
    assert client.get("/users/me", headers=other_device).status_code == 401


def test_password_change_returns_a_working_token(client, account):
    token = change_password(account).json()["token"]

    assert client.get("/users/me", headers=create_headers(token)).is_success


def test_only_the_new_password_works_after_a_change(account, log_in):
    change_password(account)

    assert log_in(account.email).status_code == 401
    assert log_in(account.email, NEW_PASSWORD).is_success


def test_wrong_current_password_is_refused_without_signing_out(account):
    assert get_error(change_password(account, "wrong password")) == (422, "incorrect_password")
    assert account.get("/users/me").is_success


def test_password_change_is_announced_by_mail(account, inbox):
    change_password(account)

    assert "Your password was changed" in inbox.list_subjects(account.email)
