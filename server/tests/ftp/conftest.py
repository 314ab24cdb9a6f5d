import threading

import pytest

from shutterbeam.ftp.handler import CameraHandler
from shutterbeam.ftp.server import FtpServer
from shutterbeam.ftp.settings import FtpServerSettings
from tests.support.ftp import FtpEvent


@pytest.fixture(scope="session")
def ftp_server(stack, tmp_path_factory):
    """Runs in this process. Tests drain its spool themselves."""
    spool_directory = tmp_path_factory.mktemp("spool")
    server = FtpServer(FtpServerSettings(ftp_port=0, ftp_spool_directory=spool_directory))
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(CameraHandler, "auth_failed_timeout", 0)
        patch.setattr("shutterbeam.ftp.server.drain_spool", lambda _spool: None)
        thread = threading.Thread(target=server.serve_until_stopped)
        thread.start()
        yield server
        server.stop_event.set()
        thread.join()


@pytest.fixture
def spool(ftp_server):
    for entry in ftp_server.spool.list_entries():
        entry.remove()
    return ftp_server.spool


@pytest.fixture
def create_ftp_event(stack, ftp_server, spool, create_account):
    ftp_events = []

    def create(credits=100, address=ftp_server.address):
        certificate_path = stack.environment["FTP_CERTIFICATE_FILE"]
        ftp_events.append(FtpEvent(create_account(credits), address, certificate_path))
        return ftp_events[-1]

    yield create
    for ftp_event in ftp_events:
        ftp_event.clients.close()
    stack.processes.wait_until(lambda: not ftp_server.connections, "The disconnection")


@pytest.fixture
def ftp_event(create_ftp_event):
    return create_ftp_event()


@pytest.fixture
def camera(ftp_event):
    return ftp_event.connect()
