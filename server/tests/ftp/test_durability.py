import ftplib
import os
from pathlib import Path

import pytest
from botocore.exceptions import EndpointConnectionError

from dev.processes import find_free_ports, is_port_open
from shutterbeam.core.database import create_database_engine
from shutterbeam.ftp.intake import drain_spool
from shutterbeam.ftp.spool import Spool
from tests.support.ftp import TIMEOUT_SECONDS, start_transfer, store_file


@pytest.fixture
def stop_storage(monkeypatch):
    def fail_write(*_arguments):
        raise EndpointConnectionError(endpoint_url="storage")

    return lambda: monkeypatch.setattr("shutterbeam.photos.ingest.write_object", fail_write)


@pytest.fixture
def stop_database(monkeypatch):
    [closed_port] = find_free_ports(1)
    engine = create_database_engine(f"postgresql://127.0.0.1:{closed_port}/shutterbeam")
    return lambda: monkeypatch.setattr("shutterbeam.core.database.get_engine", lambda: engine)


@pytest.fixture
def start_ftp_process(stack):
    def start(**overrides):
        stack.processes.start("ftp", stack.commands["ftp"], stack.environment | overrides)
        stack.processes.wait_until(lambda: is_port_open(stack.host, stack.ports.ftp), "FTP")

    yield start
    if "ftp" in stack.processes.processes:
        stack.processes.kill("ftp")


@pytest.fixture
def process_event(create_ftp_event, stack):
    return create_ftp_event(address=(stack.host, stack.ports.ftp))


def test_file_survives_a_storage_outage(ftp_event, camera, spool, stop_storage, monkeypatch):
    stop_storage()
    assert store_file(camera).startswith("226")
    assert ftp_event.list_photos() == []

    monkeypatch.undo()
    drain_spool(spool)

    assert ftp_event.list_file_names() == ["DSC_0001.JPG"]
    assert spool.list_entries() == []


def test_file_survives_a_database_outage(ftp_event, camera, spool, stop_database, monkeypatch):
    stop_database()
    assert store_file(camera).startswith("226")

    monkeypatch.undo()
    drain_spool(spool)

    assert ftp_event.list_file_names() == ["DSC_0001.JPG"]
    assert ftp_event.account.get_balance() == 99


def test_rename_during_a_database_outage_is_kept(
    ftp_event, camera, spool, stop_database, monkeypatch
):
    stop_database()
    store_file(camera, "a81f.tmp")
    camera.rename("a81f.tmp", "DSC_0001.JPG")

    monkeypatch.undo()
    drain_spool(spool)

    assert ftp_event.list_file_names() == ["DSC_0001.JPG"]


def test_login_during_a_database_outage_is_refused_temporarily(ftp_event, stop_database):
    stop_database()
    with pytest.raises(ftplib.error_temp, match=r"^421"):
        ftp_event.connect()


def test_spooled_file_of_a_deleted_event_is_removed(ftp_event, camera, spool, stop_storage):
    stop_storage()
    store_file(camera)
    ftp_event.account.delete(f"/events/{ftp_event.event['id']}").raise_for_status()

    drain_spool(spool)

    assert spool.list_entries() == []


def test_only_old_partial_files_are_removed(spool):
    old_path, new_path = spool.incoming_directory / "old", spool.incoming_directory / "new"
    old_path.touch()
    new_path.touch()
    os.utime(old_path, (0, 0))

    spool.remove_abandoned_files()

    assert list(spool.incoming_directory.iterdir()) == [new_path]
    new_path.unlink()


def test_confirmed_file_survives_a_kill_of_the_process(process_event, start_ftp_process, stack):
    [closed_port] = find_free_ports(1)
    start_ftp_process(S3_ENDPOINT_URL=f"http://127.0.0.1:{closed_port}")
    store_file(process_event.connect())
    stack.processes.kill("ftp")
    assert process_event.list_photos() == []

    start_ftp_process()

    spool = Spool(Path(stack.environment["FTP_SPOOL_DIRECTORY"]))
    stack.processes.wait_until(lambda: not spool.list_entries(), "The drained spool")
    assert [photo["status"] for photo in process_event.list_photos()] == ["ready"]


def test_shutdown_lets_a_running_transfer_finish(process_event, start_ftp_process, stack):
    start_ftp_process()
    idle_camera = process_event.connect()
    finish_transfer = start_transfer(process_event.connect())
    process = stack.processes.processes["ftp"]

    process.terminate()

    assert idle_camera.getline().startswith("421")
    assert finish_transfer().startswith("226")
    assert process.wait(TIMEOUT_SECONDS) == 0
    assert process_event.list_file_names() == ["DSC_0001.JPG"]
