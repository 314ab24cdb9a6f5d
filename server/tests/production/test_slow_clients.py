"""The API has one database connection here, so a client that held it would block every request."""

from contextlib import ExitStack
from urllib.parse import urlsplit

import pytest

from tests.support.images import create_jpeg
from tests.support.production import read_status

CLIENT_COUNT = 50
# More than the socket buffers take, so a download stalls when its client stops reading.
LARGE_JPEG = create_jpeg() + bytes(24 * 1024 * 1024)


@pytest.fixture(scope="module")
def api(deployment):
    with deployment.use_api(DATABASE_POOL_SIZE="1") as api:
        yield api


@pytest.fixture
def connections():
    with ExitStack() as stack:
        yield stack


def test_stalled_uploads_do_not_block_another_upload(api, account, event, connections):
    for _ in range(CLIENT_COUNT):
        connection, body = api.start_upload(account, event, create_jpeg())
        connections.enter_context(connection).sendall(body[: len(body) // 2])
    assert account.upload(event).status_code == 202


@pytest.mark.parametrize("kind", ["original", "archive"])
def test_stalled_downloads_do_not_block_an_upload(api, account, event, connections, kind):
    photo = account.upload(event, LARGE_JPEG).json()
    export = account.post(f"/events/{event['id']}/exports", json={"kind": "originals"}).json()
    paths = {"original": f"/photos/{photo['id']}/original", "archive": urlsplit(export["url"]).path}
    for _ in range(CLIENT_COUNT):
        connection = api.send_headers("GET", paths[kind], account.headers)
        assert read_status(connections.enter_context(connection)) == 200
    assert account.upload(event).status_code == 202
