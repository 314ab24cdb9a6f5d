import os
import threading
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck, settings

from dev.stack import use_temporary_stack
from shutterbeam.core.database import create_session, get_engine
from shutterbeam.core.redis_client import get_redis
from shutterbeam.main import create_app
from shutterbeam.models import metadata
from tests.support.account import Account
from tests.support.tasks import TaskRunner, celery_app

settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def stack(tmp_path_factory):
    """PostgreSQL, Redis, MinIO and the stand-ins. The API and the tasks run in this process."""
    log_path = tmp_path_factory.getbasetemp() / "stack.log"
    with log_path.open("w") as log, use_temporary_stack(log) as stack:
        with pytest.MonkeyPatch.context() as patch:
            for name, value in stack.environment.items():
                patch.setenv(name, value)
            yield stack
        get_engine().dispose()


@pytest.fixture(scope="session")
def stand_ins_url(stack):
    return stack.stand_ins_url


@pytest.fixture(scope="session")
def app(stack):
    return create_app()


@pytest.fixture
def _empty_stores(stack):
    with create_session() as database:
        for table in reversed(metadata.sorted_tables):
            database.execute(table.delete())
        database.commit()
    get_redis().flushdb()


@pytest.fixture
def database(_empty_stores):
    with create_session() as session:
        yield session


@pytest.fixture
def client(app, stack, _empty_stores):
    with TestClient(app, base_url=stack.api_url, client=("127.0.0.1", 50000)) as client:
        yield client


@pytest.fixture
def run_tasks(_empty_stores):
    with celery_app.connection_for_read() as connection:
        yield TaskRunner(connection)


@pytest.fixture
def background_worker(_empty_stores):
    """Runs tasks on a thread, for requests that wait for a worker, such as full-size downloads."""
    is_stopping = threading.Event()

    def run_until_stopped():
        with celery_app.connection_for_read() as connection:
            run_due_tasks = TaskRunner(connection)
            while not is_stopping.wait(0.02):
                run_due_tasks()

    thread = threading.Thread(target=run_until_stopped)
    yield thread
    is_stopping.set()
    if thread.is_alive():
        thread.join()


@pytest.fixture
def create_account(client, run_tasks):
    def create(credits=0):
        account = Account(client, run_tasks)
        if credits:
            account.add_credits(credits)
        return account

    return create


@pytest.fixture
def account(create_account):
    return create_account(credits=100)


@pytest.fixture
def event(account):
    return account.create_event()


@pytest.fixture(scope="session")
def sample_data_directory():
    if "SAMPLE_DATA_DIRECTORY" not in os.environ:
        pytest.skip("SAMPLE_DATA_DIRECTORY is not set")
    return Path(os.environ["SAMPLE_DATA_DIRECTORY"])
