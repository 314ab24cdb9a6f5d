import pytest
from sqlalchemy import event as sqlalchemy_event

from shutterbeam.core.database import get_engine
from tests.guests.support import Guest


@pytest.fixture
def guest(client, event):
    return Guest(client, event)


@pytest.fixture
def photo(account, event):
    return account.add_photo(event)


@pytest.fixture
def statements(client):
    """The SQL statements that this process has run since the list was last cleared."""
    executed = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        executed.append(statement)

    sqlalchemy_event.listen(get_engine(), "before_cursor_execute", record_statement)
    yield executed
    sqlalchemy_event.remove(get_engine(), "before_cursor_execute", record_statement)
