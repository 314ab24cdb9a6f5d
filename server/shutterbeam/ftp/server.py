"""The listening server, its background jobs and its shutdown."""

import logging
import socket
import threading
import time
from collections.abc import Callable

from pyftpdlib.ioloop import IOLoop
from pyftpdlib.servers import ThreadedFTPServer

from shutterbeam.core.outages import OUTAGE_ERRORS
from shutterbeam.ftp.handler import CameraHandler
from shutterbeam.ftp.intake import drain_spool
from shutterbeam.ftp.logins import find_revoked_logins
from shutterbeam.ftp.settings import FtpServerSettings
from shutterbeam.ftp.spool import Spool

POLL_INTERVAL_SECONDS = 0.1
REVOCATION_INTERVAL_SECONDS = 1
DRAIN_INTERVAL_SECONDS = 5
CLEANUP_INTERVAL_SECONDS = 600
SHUTDOWN_TIMEOUT_SECONDS = 45

logger = logging.getLogger(__name__)


def configure_handler(settings: FtpServerSettings) -> None:
    CameraHandler.certfile = str(settings.ftp_certificate_file)
    CameraHandler.keyfile = str(settings.ftp_private_key_file)
    CameraHandler.masquerade_address = str(
        settings.ftp_passive_address or socket.gethostbyname(settings.ftp_public_host)
    )
    CameraHandler.passive_ports = range(
        settings.ftp_passive_port_min, settings.ftp_passive_port_max + 1
    )


class FtpServer(ThreadedFTPServer):  # type: ignore[misc]
    # All cameras at a venue share one address.
    max_cons_per_ip = 50

    def __init__(self, settings: FtpServerSettings) -> None:
        configure_handler(settings)
        self.max_cons = settings.ftp_max_connections
        self.spool = Spool(settings.ftp_spool_directory)
        # The connections that have logged in.
        self.connections: set[CameraHandler] = set()
        self.stop_event = threading.Event()
        super().__init__((settings.ftp_listen_host, settings.ftp_port), CameraHandler, IOLoop())

    def serve_until_stopped(self) -> None:
        """After `stop_event` is set, accept no connection and let running transfers finish."""
        self.start_job(self.revoke_connections, REVOCATION_INTERVAL_SECONDS)
        self.start_job(lambda: drain_spool(self.spool), DRAIN_INTERVAL_SECONDS)
        self.start_job(self.spool.remove_abandoned_files, CLEANUP_INTERVAL_SECONDS)
        while not self.stop_event.is_set():
            self.serve_forever(POLL_INTERVAL_SECONDS, blocking=False, handle_exit=False)
        self.close()
        deadline = time.monotonic() + SHUTDOWN_TIMEOUT_SECONDS
        while self.connections and time.monotonic() < deadline:
            time.sleep(POLL_INTERVAL_SECONDS)
        self.close_all()

    def start_job(self, job: Callable[[], None], interval_seconds: float) -> None:
        """The thread is a daemon, because every job can be interrupted without loss."""

        def repeat_job() -> None:
            while not self.stop_event.is_set():
                try:
                    job()
                except OUTAGE_ERRORS as error:
                    logger.warning("A background job is postponed by %s", type(error).__name__)
                except Exception:
                    logger.exception("A background job failed")
                self.stop_event.wait(interval_seconds)

        threading.Thread(target=repeat_job, daemon=True).start()

    def revoke_connections(self) -> None:
        connections = self.connections.copy()
        if not connections:
            return
        revoked_logins = find_revoked_logins({connection.login for connection in connections})
        for connection in connections:
            if connection.login in revoked_logins:
                connection.is_revoked = True
