"""The production entry points as real processes, with only the settings that they require."""

import socket
import subprocess
import sys
from contextlib import contextmanager
from http.client import HTTPResponse
from secrets import token_hex

import httpx

from dev.processes import SERVER_DIRECTORY, ProcessSet, find_free_ports, is_port_open
from dev.stack import LOOPBACK, WORKER_OPTIONS

TIMEOUT_SECONDS = 30
SERVICE_SETTING_NAMES = (
    *("DATABASE_URL", "REDIS_URL", "S3_ENDPOINT_URL"),
    *("S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"),
)
API_ARGUMENTS = ("uvicorn", "--factory", "shutterbeam.main:create_app")
WORKER_ARGUMENTS = (
    *("celery", "--app", "shutterbeam.worker", "worker"),
    *(*WORKER_OPTIONS, "--concurrency", "1"),
)


class Deployment:
    """Like the image, `directory` has the shutterbeam package and nothing of dev/."""

    def __init__(self, stack, directory):
        self.directory = directory
        (directory / "shutterbeam").symlink_to(SERVER_DIRECTORY / "shutterbeam")
        self.environment = {name: stack.environment[name] for name in SERVICE_SETTING_NAMES} | {
            "ASSETS_DIRECTORY": str(SERVER_DIRECTORY / "assets"),
            "AWS_EC2_METADATA_DISABLED": "true",
            "MAIL_FROM": "Shutterbeam <hello@example.com>",
            "OPENBLAS_NUM_THREADS": "1",
            "PUBLIC_BASE_URL": "https://photos.example.com",
            "SECRET_KEY": token_hex(32),
            "SMTP_HOST": LOOPBACK,
        }

    def create_options(self, arguments, settings):
        """A setting whose value is None is left out."""
        environment = self.environment | settings
        return {
            "args": [sys.executable, "-m", *arguments],
            "cwd": self.directory,
            "env": {name: value for name, value in environment.items() if value is not None},
        }

    def run_until_exit(self, arguments, **settings):
        options = self.create_options(arguments, settings)
        return subprocess.run(**options, capture_output=True, text=True, timeout=120)

    @contextmanager
    def use_process(self, arguments, **settings):
        processes = ProcessSet(sys.stderr)
        process = subprocess.Popen(**self.create_options(arguments, settings), process_group=0)
        processes.processes[arguments[0]] = process
        try:
            yield process, processes.wait_until
        finally:
            processes.kill(arguments[0])

    @contextmanager
    def use_api(self, **settings):
        (port,) = find_free_ports(1)
        with (
            self.use_process([*API_ARGUMENTS, "--port", str(port)], **settings) as started,
            httpx.Client(base_url=f"http://{LOOPBACK}:{port}", timeout=TIMEOUT_SECONDS) as client,
        ):
            api = ApiProcess(*started, client)
            api.wait_until(api.is_listening, "The API")
            yield api


class ApiProcess:
    def __init__(self, process, wait_until, client):
        self.process = process
        self.wait_until = wait_until
        self.client = client
        self.address = (LOOPBACK, client.base_url.port)

    def is_listening(self):
        return is_port_open(*self.address)

    def get_socket_url(self, event):
        return str(
            self.client.base_url.copy_with(scheme="ws", path=f"/e/{event['shareSlug']}/live")
        )

    def send_headers(self, method, path, headers):
        """Start a request, and leave its body and response to the caller."""
        connection = socket.create_connection(self.address, TIMEOUT_SECONDS)
        lines = [f"{method} {path} HTTP/1.1", f"Host: {LOOPBACK}"]
        lines += [f"{name}: {value}" for name, value in headers.items()]
        connection.sendall("\r\n".join([*lines, "", ""]).encode())
        return connection

    def start_upload(self, account, event, data):
        """Return once the route has begun to read the body, with the body that is still to send."""
        request = self.client.build_request(
            "POST", "/", files={"file": data}, data={"fileName": f"{token_hex(4)}.JPG"}
        )
        headers = {name: request.headers[name] for name in ("Content-Type", "Content-Length")}
        headers |= {**account.headers, "Expect": "100-continue"}
        connection = self.send_headers("POST", f"/events/{event['id']}/photos", headers)
        assert connection.recv(1024).startswith(b"HTTP/1.1 100")
        return connection, request.read()


def read_status(connection):
    response = HTTPResponse(connection)
    response.begin()
    return response.status
