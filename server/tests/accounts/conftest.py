import pytest

from shutterbeam.accounts.settings import get_account_settings
from tests.support.account import PASSWORD
from tests.support.mail import Inbox
from tests.support.social import SocialBrowser


@pytest.fixture
def inbox(stand_ins_url, run_tasks):
    return Inbox(stand_ins_url, run_tasks)


@pytest.fixture
def browser(client):
    return SocialBrowser(client)


@pytest.fixture
def change_setting(stack, monkeypatch):
    return lambda name, value: monkeypatch.setattr(get_account_settings(), name, value)


@pytest.fixture
def log_in(client):
    return lambda email, password=PASSWORD: client.post(
        "/auth/login", json={"email": email, "password": password}
    )
