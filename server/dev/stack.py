"""The server's processes with Redis, MinIO and the stand-ins, for development and tests."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass, fields
from pathlib import Path
from secrets import token_hex
from tempfile import TemporaryDirectory
from typing import IO

import boto3
import httpx

from dev.database import prepare_database, use_temporary_database
from dev.ftp_certificate import create_ftp_certificate
from dev.keys import write_once
from dev.processes import ProcessSet, find_free_ports, is_port_open
from dev.stand_in_server import import_stand_ins

LOOPBACK = "127.0.0.1"
BIN_DIRECTORY = Path(sys.executable).parent
BUCKET = "shutterbeam"
STORAGE_USER = "development"
STORAGE_PASSWORD = "development-only"
SERVICE_NAMES = ["redis", "storage", "stand_ins"]
# Workers need no contact with each other, and mingle crashes one that loses Redis during it.
WORKER_OPTIONS = ("--without-gossip", "--without-heartbeat", "--without-mingle")


@dataclass(frozen=True)
class Ports:
    api: int = 8000
    stand_ins: int = 8001
    redis: int = 8002
    storage: int = 8003
    ftp: int = 2121


class Stack:
    """`host` is the address of what a phone or camera connects to; the rest is on loopback."""

    def __init__(
        self, database_url: str, data_directory: Path, host: str, ports: Ports, output: IO[str]
    ) -> None:
        self.database_url = database_url
        self.data_directory = data_directory
        self.host = host
        self.ports = ports
        self.processes = ProcessSet(output)
        self.api_url = f"http://{host}:{ports.api}"
        self.stand_ins_url = f"http://{host}:{ports.stand_ins}"
        self.storage_url = f"http://{LOOPBACK}:{ports.storage}"
        self.environment = self.create_environment()
        self.commands = self.create_commands()

    def create_environment(self) -> dict[str, str]:
        environment = {
            "DATABASE_URL": self.database_url,
            "REDIS_URL": f"redis://{LOOPBACK}:{self.ports.redis}",
            "S3_ENDPOINT_URL": self.storage_url,
            "S3_BUCKET": BUCKET,
            "S3_ACCESS_KEY_ID": STORAGE_USER,
            "S3_SECRET_ACCESS_KEY": STORAGE_PASSWORD,
            "SECRET_KEY": write_once(self.data_directory / "secret-key", token_hex(32)),
            "PUBLIC_BASE_URL": self.api_url,
            "LOG_LEVEL": "WARNING",
            **self.create_ftp_environment(),
            "AWS_EC2_METADATA_DISABLED": "true",
            "PYTHONWARNINGS": "ignore:::celery.platforms",
            "MINIO_ROOT_USER": STORAGE_USER,
            "MINIO_ROOT_PASSWORD": STORAGE_PASSWORD,
            "MINIO_BROWSER": "off",
            "MINIO_CALLHOME_ENABLE": "off",
            "MINIO_UPDATE": "off",
            "OPENBLAS_NUM_THREADS": "1",
        }
        for name, stand_in in import_stand_ins().items():
            base_url = f"{self.stand_ins_url}/{name}"
            environment |= stand_in.create_environment(base_url, self.data_directory)
        return environment

    def create_ftp_environment(self) -> dict[str, str]:
        certificate_path, key_path = create_ftp_certificate(
            self.host, self.data_directory / "ftp-certificates"
        )
        return {
            "FTP_LISTEN_HOST": self.host,
            "FTP_PUBLIC_HOST": self.host,
            "FTP_PORT": str(self.ports.ftp),
            # The operating system chooses the ports, so that parallel stacks do not collide.
            "FTP_PASSIVE_PORT_MIN": "0",
            "FTP_PASSIVE_PORT_MAX": "0",
            "FTP_CERTIFICATE_FILE": str(certificate_path),
            "FTP_PRIVATE_KEY_FILE": str(key_path),
            "FTP_SPOOL_DIRECTORY": str(self.data_directory / "ftp-spool"),
        }

    def create_api_command(self, factory: str, port: int) -> list[str]:
        return [
            *(sys.executable, "-m", "uvicorn", "--factory", factory),
            *("--host", self.host, "--port", str(port), "--log-level", "warning"),
            *("--ws-per-message-deflate", "false", "--ws-max-size", "4096"),
            *("--timeout-graceful-shutdown", "3"),
        ]

    def create_commands(self) -> dict[str, list[str]]:
        celery = [sys.executable, "-m", "celery", "--quiet", "--app", "shutterbeam.worker"]
        worker = [*celery, "worker", *WORKER_OPTIONS]
        return {
            "redis": [
                *(str(BIN_DIRECTORY / "redis-server"), "--bind", LOOPBACK),
                *("--port", str(self.ports.redis), "--save", "", "--logfile", "/dev/null"),
            ],
            "storage": [
                *(str(BIN_DIRECTORY / "minio"), "server", str(self.data_directory / "storage")),
                *("--address", f"{LOOPBACK}:{self.ports.storage}", "--quiet"),
                *("--certs-dir", str(self.data_directory / "storage-certificates")),
            ],
            "stand_ins": self.create_api_command(
                "dev.stand_in_server:create_app", self.ports.stand_ins
            ),
            "api": self.create_api_command("dev.main:create_dev_app", self.ports.api),
            "live_worker": [*worker, "--queues", "live", "--concurrency", "2"],
            "faces_worker": [*worker, "--queues", "faces", "--concurrency", "1"],
            "bulk_worker": ["nice", "-n", "19", *worker, "--queues", "bulk", "--concurrency", "1"],
            "delivery_worker": [
                *worker,
                *("--queues", "delivery", "--pool", "threads", "--concurrency", "8"),
                # Celery's thread pool idles for seconds whenever its prefetched tasks run out.
                *("--prefetch-multiplier", "50"),
            ],
            "beat": [*celery, "beat", "--schedule", str(self.data_directory / "beat-schedule")],
            "ftp": [sys.executable, "-m", "shutterbeam.ftp"],
        }

    def start_process(self, name: str) -> None:
        self.processes.start(name, self.commands[name], self.environment)

    def start_services(self) -> None:
        """Start what the server depends on, and prepare its database and bucket."""
        for name in SERVICE_NAMES:
            self.start_process(name)
        prepare_database(self.database_url)
        self.wait_for_url(f"{self.storage_url}/minio/health/cluster")
        self.create_bucket()
        self.processes.wait_until(lambda: is_port_open(LOOPBACK, self.ports.redis), "Redis")
        self.wait_for_url(f"{self.stand_ins_url}/openapi.json")

    def start_server(self) -> None:
        """Seed the database and start the server's own processes."""
        for name in self.commands.keys() - SERVICE_NAMES:
            self.start_process(name)
        self.processes.run([sys.executable, "-m", "dev.seed"], self.environment)
        self.wait_for_url(f"{self.api_url}/health/ready")
        self.processes.wait_until(lambda: is_port_open(self.host, self.ports.ftp), "FTP")

    def stop(self) -> None:
        # Workers that lose Redis first would wait for it instead of exiting.
        running_names = self.processes.processes.keys()
        self.processes.stop(list(running_names - SERVICE_NAMES))
        self.processes.stop(list(running_names))

    def wait_for_url(self, url: str) -> None:
        with httpx.Client() as client:

            def is_responding() -> bool:
                with suppress(httpx.TransportError):
                    return client.get(url).is_success
                return False

            self.processes.wait_until(is_responding, url)

    def create_bucket(self) -> None:
        client = boto3.client(
            "s3",
            endpoint_url=self.storage_url,
            region_name="us-east-1",
            aws_access_key_id=STORAGE_USER,
            aws_secret_access_key=STORAGE_PASSWORD,
        )
        with suppress(client.exceptions.BucketAlreadyOwnedByYou):
            client.create_bucket(Bucket=BUCKET)


@contextmanager
def use_temporary_stack(output: IO[str] = sys.stderr) -> Iterator[Stack]:
    """Yield a stack with its services started, on its own ports, database and directory."""
    with TemporaryDirectory() as directory, use_temporary_database() as database_url:
        ports = Ports(*find_free_ports(len(fields(Ports))))
        stack = Stack(database_url, Path(directory), LOOPBACK, ports, output)
        try:
            stack.start_services()
            yield stack
        finally:
            stack.stop()
