import ftplib
import re
import threading
from concurrent.futures import ThreadPoolExecutor

import pytest

from shutterbeam.ftp import logins
from shutterbeam.ftp.models import FtpCredential
from tests.support.ftp import TIMEOUT_SECONDS, start_transfer, store_file
from tests.support.responses import get_error


def expect_login_failure(ftp_event, **overrides):
    with pytest.raises(ftplib.error_perm, match=r"^530"):
        ftp_event.connect(**overrides)


def test_credential_has_the_servers_public_address(ftp_event, stack):
    credential = ftp_event.credential
    assert (credential["host"], credential["port"]) == (stack.host, stack.ports.ftp)


def test_username_and_password_are_short_and_unambiguous(ftp_event):
    assert re.fullmatch(r"[a-hjkmnp-z2-9]{8}", ftp_event.credential["username"])
    assert re.fullmatch(r"[a-hjkmnp-z2-9]{12}", ftp_event.credential["password"])


def test_password_is_returned_only_once(ftp_event):
    for path in ["/ftp", ftp_event.path]:
        text = ftp_event.account.get(path).text
        assert ftp_event.credential["username"] in text
        assert ftp_event.credential["password"] not in text


def test_password_is_stored_as_a_hash(ftp_event, database):
    credential = database.get_one(FtpCredential, ftp_event.credential["id"])
    assert credential.password_hash.startswith("$bcrypt-sha256$")


def test_event_has_one_credential(ftp_event):
    response = ftp_event.account.post("/ftp", json={"eventId": ftp_event.event["id"]})
    assert get_error(response) == (409, "ftp_credential_exists")


def test_list_is_filtered_by_event(ftp_event):
    other_event = ftp_event.account.create_event()
    assert (
        ftp_event.account.get("/ftp", params={"eventId": other_event["id"]}).json()["items"] == []
    )


def test_regenerating_replaces_the_password(ftp_event):
    credential = ftp_event.account.put(ftp_event.path).json()

    expect_login_failure(ftp_event)
    assert ftp_event.connect(**credential).pwd() == "/"
    assert credential["passwordVersion"] == 2


def test_deleted_credential_cannot_log_in(ftp_event):
    ftp_event.account.delete(ftp_event.path).raise_for_status()
    expect_login_failure(ftp_event)


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_regenerating_or_deleting_ends_open_connections(ftp_event, camera, method):
    ftp_event.account.request(method, ftp_event.path).raise_for_status()

    assert camera.getline().startswith("421")
    with pytest.raises(EOFError):
        camera.getline()


def test_deleting_the_event_ends_open_connections(ftp_event, camera):
    ftp_event.account.delete(f"/events/{ftp_event.event['id']}").raise_for_status()
    assert camera.getline().startswith("421")


def test_regenerating_aborts_a_running_transfer(ftp_event, camera):
    finish_transfer = start_transfer(camera)
    ftp_event.account.put(ftp_event.path)

    assert camera.getline().startswith("421")
    with pytest.raises((EOFError, ConnectionError)):
        finish_transfer()
    assert ftp_event.list_photos() == []


def test_login_ignores_case_and_outer_spaces(ftp_event):
    typed = {name: f"{ftp_event.credential[name].upper()} " for name in ["username", "password"]}
    assert ftp_event.connect(**typed).pwd() == "/"


@pytest.mark.parametrize("username", ["anonymous", "unknown2", "a\0b"])
def test_unknown_username_is_refused(ftp_event, username):
    expect_login_failure(ftp_event, username=username)


def send_wrong_passwords(ftp_event):
    for number in range(logins.WRONG_PASSWORD_LIMIT.amount):
        expect_login_failure(ftp_event, password=f"wrong{number}")


def test_different_wrong_passwords_are_throttled(ftp_event):
    send_wrong_passwords(ftp_event)
    expect_login_failure(ftp_event)


def test_throttled_login_does_not_lock_out_another_event(ftp_event, create_ftp_event):
    send_wrong_passwords(ftp_event)
    assert create_ftp_event().connect().pwd() == "/"


def test_camera_that_retries_an_old_password_does_not_lock_out_the_others(ftp_event):
    for _ in range(logins.WRONG_PASSWORD_LIMIT.amount + 1):
        expect_login_failure(ftp_event, password="previous")
    assert ftp_event.connect().pwd() == "/"


def test_slow_password_check_does_not_block_another_camera(ftp_event, camera, monkeypatch):
    has_started, may_finish = threading.Event(), threading.Event()

    def verify_slowly(_password, _password_hash):
        has_started.set()
        return may_finish.wait(TIMEOUT_SECONDS)

    monkeypatch.setattr(logins, "verify_password", verify_slowly)
    with ThreadPoolExecutor() as executor:
        login = executor.submit(ftp_event.connect)
        has_started.wait(TIMEOUT_SECONDS)
        assert store_file(camera).startswith("226")
        assert not login.done()
        may_finish.set()
