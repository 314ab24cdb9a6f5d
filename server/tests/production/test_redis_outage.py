import socket

import pytest

from dev.stack import LOOPBACK


@pytest.fixture(params=["refusing", "silent"])
def broken_redis_url(request):
    with socket.socket() as listener:
        listener.bind((LOOPBACK, 0))
        if request.param == "silent":
            listener.listen()
        yield f"redis://{LOOPBACK}:{listener.getsockname()[1]}"


def test_upload_is_accepted_without_redis(deployment, broken_redis_url, account, event):
    with deployment.use_api(REDIS_URL=broken_redis_url) as api:
        account.client = api.client
        assert account.upload(event).status_code == 202
