from contextlib import ExitStack
from datetime import timedelta

import pytest
import time_machine

from shutterbeam.core.database import get_current_time
from shutterbeam.line.settings import get_line_settings
from tests.line.support import LineEvent, LineGuest


@pytest.fixture
def line_event(account, database):
    return LineEvent(account, database)


@pytest.fixture
def guest(line_event, stand_ins_url):
    return LineGuest(line_event, stand_ins_url)


@pytest.fixture
def linked_guest(guest):
    guest.link()
    return guest


@pytest.fixture
def advance_time(run_tasks):
    """Moves the clock forward, then runs the named scheduled tasks and those that are due."""
    with ExitStack() as travels:

        def advance(seconds, *scheduled_task_names):
            destination = get_current_time() + timedelta(seconds=seconds)
            travels.enter_context(time_machine.travel(destination))
            run_tasks(*scheduled_task_names)

        yield advance


@pytest.fixture
def remove_channel(monkeypatch):
    def remove():
        monkeypatch.setattr(get_line_settings(), "line_login_channel_id", "")

    return remove
