import pytest
from sqlalchemy import select
from websockets import ConnectionClosed
from websockets.sync.client import connect

from shutterbeam.photos.models import Photo
from tests.support.images import create_jpeg
from tests.support.production import TIMEOUT_SECONDS, WORKER_ARGUMENTS, read_status


@pytest.fixture
def api(deployment):
    with deployment.use_api() as api:
        yield api


def test_api_finishes_a_running_upload_before_it_exits(api, account, event):
    connection, body = api.start_upload(account, event, create_jpeg())
    api.process.terminate()
    api.wait_until(lambda: not api.is_listening(), "The closed listener")
    with connection:
        connection.sendall(body)
        assert read_status(connection) == 202
    api.process.wait(TIMEOUT_SECONDS)


def test_api_tells_guest_sockets_to_reconnect(api, event):
    with connect(api.get_socket_url(event), proxy=None) as guest:
        guest.recv(TIMEOUT_SECONDS)
        api.process.terminate()
        with pytest.raises(ConnectionClosed, match="service restart"):
            guest.recv(TIMEOUT_SECONDS)


def test_worker_finishes_its_photo_before_it_exits(deployment, account, event, database):
    account.run_tasks()
    photo = account.upload(event, create_jpeg(size=(6000, 4000))).json()
    with deployment.use_process(WORKER_ARGUMENTS) as (worker, wait_until):
        is_claimed = (Photo.attempts > 0) | (Photo.version > 0)
        wait_until(lambda: database.scalar(select(is_claimed)), "The claim")
        worker.terminate()
        assert worker.wait(TIMEOUT_SECONDS) == 0
    assert account.get_photo(photo)["status"] == "ready"
