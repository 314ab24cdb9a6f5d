from uuid import uuid4

import httpx
import pytest
from sqlalchemy import func, select

from shutterbeam.core.storage import list_objects
from shutterbeam.models import metadata
from tests.support.account import PASSWORD
from tests.support.images import create_jpeg
from tests.support.responses import create_headers, get_error
from tests.support.sessions import save_session
from tests.support.storage import list_event_keys

# These tables hold nothing that belongs to one user. A guest's LINE account can be linked to
# events of several, and a scheduled task deletes it after its last link.
SHARED_TABLES = {"line_accounts", "pending_deletions", "promo_codes"}


def delete_account(account, password=PASSWORD):
    return account.post("/users/me/delete", json={"currentPassword": password})


def is_deleted_with_user(table):
    return table.name == "users" or any(
        key.ondelete == "CASCADE" and is_deleted_with_user(key.column.table)
        for key in table.foreign_keys
    )


@pytest.fixture
def used_account(account, event):
    session = save_session(account, event).json()
    account.add_photo(event, sessionId=session["id"])
    account.post("/presets/sample", files={"file": create_jpeg()}).raise_for_status()
    return account


def test_every_table_of_user_data_cascades_from_users():
    names = {name for name, table in metadata.tables.items() if not is_deleted_with_user(table)}

    assert names <= SHARED_TABLES


def test_deletion_removes_every_row_of_the_user(used_account, database):
    delete_account(used_account).raise_for_status()

    nonempty_tables = {
        name
        for name, table in metadata.tables.items()
        if database.scalar(select(func.count()).select_from(table))
    }
    assert nonempty_tables <= SHARED_TABLES


def test_deletion_removes_every_stored_file(used_account, event, run_tasks):
    delete_account(used_account)
    run_tasks("core.delete_pending_objects")

    assert list_event_keys(event) == []
    assert list(list_objects(f"users/{used_account.id}/")) == []


def test_deletion_closes_the_guest_gallery(client, account, event):
    delete_account(account)

    assert client.get(f"/e/{event['shareSlug']}/photos").status_code == 404


def test_deletion_leaves_other_users_alone(account, create_account, run_tasks):
    other_account = create_account(credits=1)
    photo = other_account.add_photo(other_account.create_event())

    delete_account(account)
    run_tasks("core.delete_pending_objects")

    assert other_account.get(f"/photos/{photo['id']}/graded").is_success


def test_deletion_needs_the_password(account):
    assert get_error(delete_account(account, "wrong password")) == (422, "incorrect_password")
    assert account.get("/users/me").is_success


def test_deletion_is_confirmed_by_mail(account, inbox):
    delete_account(account)

    assert inbox.list_subjects(account.email) == ["Your account was deleted"]


def test_deletion_revokes_the_apple_grant(client, browser, run_tasks, stand_ins_url):
    email = f"{uuid4().hex}@example.com"
    headers = create_headers(browser.sign_in("apple", email=email)["token"])

    client.post("/users/me/delete", json={}, headers=headers)
    run_tasks()

    assert f"refresh-{email}" in httpx.get(f"{stand_ins_url}/identity/apple/revoked-tokens").json()
