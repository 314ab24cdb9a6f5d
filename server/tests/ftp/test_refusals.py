import ftplib
import hashlib
from contextlib import suppress

import pytest

from shutterbeam.ftp.intake import drain_spool
from shutterbeam.photos.uploads import MAX_FILE_BYTES
from tests.support.credits import spend_credits
from tests.support.ftp import start_transfer, store_file
from tests.support.images import SAMPLE_PHOTO_DIRECTORY, create_jpeg

PHOTO = (SAMPLE_PHOTO_DIRECTORY / "coffee.jpg").read_bytes()


def store_truncated_file(camera):
    with pytest.raises(ftplib.error_temp, match=r"^451"):
        store_file(camera, data=PHOTO[: len(PHOTO) // 2])


def store_file_without_credits(camera, **options):
    with pytest.raises(ftplib.error_perm, match=r"^552 Out of credits"):
        store_file(camera, **options)


def count_notified_refusals(ftp_event):
    items = ftp_event.account.get("/notifications", params={"since": 0}).json()["items"]
    return sum(item["count"] for item in items if item["kind"] == "ftp_photo_refused")


@pytest.mark.parametrize("has_tls", [False, True], ids=["ftp", "ftps"])
def test_truncated_file_is_refused_and_costs_nothing(ftp_event, has_tls):
    store_truncated_file(ftp_event.connect(has_tls))

    assert ftp_event.list_photos() == []
    assert ftp_event.account.get_balance() == 100
    assert ftp_event.list_refusals() == [("incomplete_file", 1, "DSC_0001.JPG")]


def test_resend_of_a_truncated_file_is_accepted_and_clears_its_refusal(ftp_event, camera):
    store_truncated_file(camera)
    store_file(camera, data=PHOTO)

    assert ftp_event.list_file_names() == ["DSC_0001.JPG"]
    assert ftp_event.list_refusals() == []


def test_lost_connection_leaves_no_photo_and_no_spool_file(ftp_event, camera, spool, stack):
    _finish_transfer = start_transfer(camera)
    camera.close()

    stack.processes.wait_until(lambda: not any(spool.incoming_directory.iterdir()), "The cleanup")
    assert spool.list_entries() == []
    assert ftp_event.list_photos() == []


@pytest.mark.parametrize("has_tls", [False, True], ids=["ftp", "ftps"])
def test_oversized_file_is_aborted_at_the_limit(ftp_event, spool, has_tls):
    camera = ftp_event.connect(has_tls)
    with camera.transfercmd("STOR HUGE.JPG") as connection, suppress(OSError):
        connection.sendall(PHOTO + bytes(MAX_FILE_BYTES))
        # The data connection stays open, so only the limit can end the transfer.
        connection.recv(1)

    assert camera.getline().startswith("552")
    assert ftp_event.list_refusals() == [("file_too_large", 1, "HUGE.JPG")]
    assert list(spool.incoming_directory.iterdir()) == []


@pytest.mark.parametrize("file_name", ["DSC_0001.NEF", "C0001.MP4", "DSC_0001.WAV"])
def test_other_format_is_confirmed_and_discarded(ftp_event, camera, spool, file_name):
    assert store_file(camera, file_name, b"II*\0" + bytes(1000)).startswith("226")

    assert ftp_event.list_photos() == spool.list_entries() == []
    assert ftp_event.list_refusals() == [("unsupported_format", 1, file_name)]


def test_jpeg_sidecar_of_a_video_is_discarded(ftp_event, camera, spool):
    assert store_file(camera, "MVI_0001.THM").startswith("226")

    assert ftp_event.list_photos() == spool.list_entries() == []


def test_video_past_the_size_limit_does_not_stall_the_queue(camera):
    assert store_file(camera, "C0001.MP4", bytes(MAX_FILE_BYTES + 1)).startswith("226")


def test_full_spool_refuses_the_file_for_now(ftp_event, camera, monkeypatch):
    monkeypatch.setattr("shutterbeam.ftp.spool.MIN_FREE_BYTES", 2**70)
    with pytest.raises(ftplib.error_temp, match=r"^452"):
        store_file(camera)


def test_stor_without_credits_is_refused(create_ftp_event):
    ftp_event = create_ftp_event(credits=0)
    store_file_without_credits(ftp_event.connect())
    assert ftp_event.list_refusals() == [("no_credits", 1, "DSC_0001.JPG")]


def test_resend_works_on_the_same_connection_once_credits_arrive(create_ftp_event):
    ftp_event = create_ftp_event(credits=0)
    camera = ftp_event.connect()
    store_file_without_credits(camera)

    ftp_event.account.add_credits(1)
    store_file(camera)

    assert ftp_event.list_file_names() == ["DSC_0001.JPG"]


def test_duplicate_is_confirmed_without_credits(create_ftp_event):
    ftp_event = create_ftp_event(credits=1)
    camera = ftp_event.connect()
    store_file(camera)

    assert store_file(camera).startswith("226")
    assert len(ftp_event.list_photos()) == 1


def test_original_completes_its_proxy_without_credits(create_ftp_event):
    ftp_event = create_ftp_event(credits=1)
    ftp_event.account.add_photo(
        ftp_event.event,
        fileName="DSC_0001.JPG",
        variant="proxy",
        originalSha256=hashlib.sha256(PHOTO).hexdigest(),
    )

    store_file(ftp_event.connect(), data=PHOTO)

    [photo] = ftp_event.list_photos()
    assert photo["originalKey"] is not None
    assert ftp_event.account.get_balance() == 0


def test_new_photo_with_a_known_name_is_refused_without_credits(create_ftp_event, spool):
    camera = create_ftp_event(credits=1).connect()
    store_file(camera)

    store_file_without_credits(camera, data=create_jpeg(color=(0, 0, 0)))

    assert spool.list_entries() == []


def test_file_waits_when_credits_run_out_during_its_transfer(create_ftp_event, spool):
    ftp_event = create_ftp_event(credits=1)
    finish_transfer = start_transfer(ftp_event.connect())
    spend_credits(ftp_event.account, 1)

    assert finish_transfer().startswith("226")
    drain_spool(spool)
    assert ftp_event.list_refusals() == [("waiting_for_credits", 1, "DSC_0001.JPG")]

    ftp_event.account.add_credits(1)
    drain_spool(spool)
    assert ftp_event.list_file_names() == ["DSC_0001.JPG"]
    assert ftp_event.list_refusals() == []


def test_retries_of_one_refused_file_notify_once(ftp_event, camera):
    store_truncated_file(camera)
    store_truncated_file(camera)
    assert count_notified_refusals(ftp_event) == 1


def test_raw_files_are_counted_together_and_notify_once(ftp_event, camera):
    for file_name in ["A.CR3", "B.CR3"]:
        store_file(camera, file_name, b"raw")

    assert ftp_event.list_refusals() == [("unsupported_format", 2, "B.CR3")]
    assert count_notified_refusals(ftp_event) == 1


def test_photographer_can_clear_the_refusals(ftp_event, camera):
    store_truncated_file(camera)
    ftp_event.account.delete(f"{ftp_event.path}/refusals").raise_for_status()
    assert ftp_event.list_refusals() == []
