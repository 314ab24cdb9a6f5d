"""Each limit is exceeded on a process whose memory and CPU time are capped."""

import sys
import zlib
from contextlib import ExitStack
from itertools import chain, repeat

import psutil
import pytest
from websockets import ConnectionClosed
from websockets.sync.client import connect

from shutterbeam.core.body_limit import MAX_BODY_BYTES
from shutterbeam.core.pagination import MAX_PAGE_SIZE
from shutterbeam.photos.uploads import MAX_FILE_BYTES
from tests.support.images import create_jpeg
from tests.support.production import TIMEOUT_SECONDS, read_status

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="prlimit is a Linux system call")

MEBIBYTE = 1024 * 1024
# Beyond what the idle process has. Most of it goes to the stacks of new threads.
MEMORY_ALLOWANCE_BYTES = 96 * MEBIBYTE
CPU_LIMIT_SECONDS = 60
REQUEST_LIMIT = 20
SOCKET_LIMIT = 5
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=part"}
FILE_PART_HEAD = b'--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


@pytest.fixture(scope="module")
def api(deployment):
    settings = {
        "GUEST_MAX_SOCKETS_PER_EVENT": str(SOCKET_LIMIT),
        "USER_REQUEST_LIMIT": f"{REQUEST_LIMIT}/hour",
    }
    with deployment.use_api(**settings) as api:
        api.client.get("/health/ready").raise_for_status()
        process = psutil.Process(api.process.pid)
        max_bytes = process.memory_info().data + MEMORY_ALLOWANCE_BYTES
        process.rlimit(psutil.RLIMIT_DATA, (max_bytes, max_bytes))
        process.rlimit(psutil.RLIMIT_CPU, (CPU_LIMIT_SECONDS, CPU_LIMIT_SECONDS))
        yield api


def generate_chunks(mebibyte_count):
    return repeat(b"x" * MEBIBYTE, mebibyte_count)


def create_png_chunk(chunk_type, data):
    return len(data).to_bytes(4) + chunk_type + data + zlib.crc32(chunk_type + data).to_bytes(4)


def create_black_png(edge):
    """Return a small 1-bit file that would decode to `edge` squared pixels."""
    header = edge.to_bytes(4) * 2 + bytes([1, 0, 0, 0, 0])
    pixels = zlib.compress(bytes((edge // 8 + 1) * edge))
    chunks = [(b"IHDR", header), (b"IDAT", pixels), (b"IEND", b"")]
    return b"\x89PNG\r\n\x1a\n" + b"".join(create_png_chunk(*chunk) for chunk in chunks)


def get_refusal(response):
    return response.status_code, response.json()["code"]


def test_unauthenticated_upload_is_refused_before_its_body_is_sent(api, event):
    headers = {**MULTIPART_HEADERS, "Content-Length": MEBIBYTE}
    with api.send_headers("POST", f"/events/{event['id']}/photos", headers) as connection:
        assert read_status(connection) == 401


def test_oversized_upload_is_refused_before_its_body_is_sent(api, account, event):
    headers = {**account.headers, **MULTIPART_HEADERS, "Content-Length": 2 * MAX_FILE_BYTES}
    with api.send_headers("POST", f"/events/{event['id']}/photos", headers) as connection:
        assert read_status(connection) == 413


def test_oversized_upload_without_a_length_is_refused(client, account, event):
    response = client.post(
        f"/events/{event['id']}/photos",
        headers=account.headers | MULTIPART_HEADERS,
        content=chain([FILE_PART_HEAD], generate_chunks(2 * MAX_FILE_BYTES // MEBIBYTE)),
    )
    assert get_refusal(response) == (413, "file_too_large")


def test_largest_allowed_upload_is_accepted(account, event):
    assert account.upload(event, create_jpeg().ljust(MAX_FILE_BYTES, b"\0")).status_code == 202


def test_oversized_json_body_is_refused(account):
    response = account.post("/events", content=generate_chunks(200))
    assert get_refusal(response) == (413, "content_too_large")


def test_image_with_too_many_pixels_is_refused(account, event):
    response = account.upload(event, create_black_png(16_000))
    assert get_refusal(response) == (413, "too_many_pixels")


def test_oversized_page_is_refused(account):
    response = account.get("/events", params={"limit": MAX_PAGE_SIZE + 1})
    assert get_refusal(response) == (422, "invalid_request")


def test_overlong_text_is_refused(account, event):
    response = account.put(f"/events/{event['id']}", json={"name": "x" * (MAX_BODY_BYTES - 100)})
    assert get_refusal(response) == (422, "invalid_request")


def test_socket_past_the_limit_is_refused(api, event):
    url = api.get_socket_url(event)
    with ExitStack() as sockets:
        for _ in range(SOCKET_LIMIT):
            sockets.enter_context(connect(url, proxy=None)).recv(TIMEOUT_SECONDS)
        with pytest.raises(ConnectionClosed, match="too_many_sockets"):
            sockets.enter_context(connect(url, proxy=None)).recv(TIMEOUT_SECONDS)


def test_request_past_the_rate_limit_is_told_when_to_retry(account):
    *accepted, refused = [account.get("/events") for _ in range(REQUEST_LIMIT + 1)]
    assert all(response.is_success for response in accepted)
    assert get_refusal(refused) == (429, "rate_limited")
    assert int(refused.headers["Retry-After"]) > 0


def test_rate_limit_of_one_user_does_not_affect_another(account, create_account):
    for _ in range(REQUEST_LIMIT + 1):
        account.get("/events")
    assert create_account().get("/events").status_code == 200
