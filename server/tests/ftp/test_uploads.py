import ftplib
import subprocess
from io import BytesIO
from unicodedata import normalize

import pytest

from shutterbeam.ftp import intake
from shutterbeam.ftp.handler import CameraHandler
from tests.support.faces import ASTRONAUT
from tests.support.ftp import start_transfer, store_file
from tests.support.images import SAMPLE_PHOTO_DIRECTORY, create_jpeg

SAMPLE_PATH = SAMPLE_PHOTO_DIRECTORY / "galaxies.jpg"


def assert_sample_is_ready(ftp_event):
    [photo] = ftp_event.list_photos()
    original = ftp_event.account.get(f"/photos/{photo['id']}/original").content
    assert (photo["status"], photo["source"]) == ("ready", "ftp")
    assert original == SAMPLE_PATH.read_bytes()


@pytest.mark.parametrize("has_tls", [False, True], ids=["ftp", "ftps"])
@pytest.mark.parametrize("is_passive", [True, False], ids=["passive", "active"])
def test_ftplib_upload_becomes_ready(ftp_event, has_tls, is_passive):
    camera = ftp_event.connect(has_tls)
    camera.set_pasv(is_passive)

    store_file(camera, data=SAMPLE_PATH.read_bytes())

    assert_sample_is_ready(ftp_event)


# curl 7.88 skips the TLS handshake of an active data connection, so ftplib alone covers that.
@pytest.mark.parametrize(
    "options", [[], ["--ssl-reqd"], ["--ftp-port", "-"]], ids=["ftp", "ftps", "active"]
)
def test_curl_upload_becomes_ready(ftp_event, options):
    host, port = ftp_event.address
    command = [
        *("curl", "--silent", "--show-error", "--noproxy", "*", "--max-time", "60"),
        *("--user", "{username}:{password}".format(**ftp_event.credential)),
        *("--cacert", ftp_event.certificate_path, *options),
        *("--ftp-create-dirs", "--upload-file", SAMPLE_PATH, f"ftp://{host}:{port}/DCIM/100/"),
    ]
    subprocess.run(command, check=True)

    assert_sample_is_ready(ftp_event)


def test_photo_gets_the_events_preset_and_costs_one_credit(ftp_event, camera):
    preset = ftp_event.account.post("/presets", json={"name": "Noir", "filter": "noir"}).json()
    ftp_event.account.update_event(ftp_event.event, defaultPresetId=preset["id"])

    store_file(camera)

    assert [photo["presetId"] for photo in ftp_event.list_photos()] == [preset["id"]]
    assert ftp_event.account.get_balance() == 99


def test_face_search_finds_an_uploaded_photo(ftp_event, camera, client):
    ftp_event.account.update_event(ftp_event.event, faceSearchEnabled=True)
    store_file(camera, data=ASTRONAUT)
    [photo] = ftp_event.list_photos()

    response = client.post(
        f"{ftp_event.event['shareUrl']}/face-search",
        data={"consent": "true"},
        files={"selfie": ASTRONAUT},
    )

    assert [match["id"] for match in response.json()["matches"]] == [photo["id"]]


def test_upload_sets_the_time_of_the_last_upload(ftp_event, camera):
    assert ftp_event.credential["lastUploadAt"] is None
    store_file(camera)
    assert ftp_event.account.get(ftp_event.path).json()["lastUploadAt"] is not None


def test_passive_reply_has_the_public_address_and_a_port_of_the_range(camera, stack, monkeypatch):
    monkeypatch.setattr(CameraHandler, "masquerade_address", "127.0.0.2")
    monkeypatch.setattr(CameraHandler, "passive_ports", [stack.ports.ftp])

    assert ftplib.parse227(camera.sendcmd("PASV")) == ("127.0.0.2", stack.ports.ftp)


def test_photo_sent_in_ascii_mode_is_unchanged(ftp_event, camera):
    camera.sendcmd("TYPE A")
    with camera.transfercmd("STOR DSC_0001.JPG") as connection:
        connection.sendall(SAMPLE_PATH.read_bytes())
    camera.voidresp()

    assert_sample_is_ready(ftp_event)


def test_camera_can_create_and_enter_directories(ftp_event, camera):
    for directory in ["DCIM", "100CANON"]:
        camera.mkd(directory)
        camera.cwd(directory)
    store_file(camera)

    assert camera.pwd() == "/DCIM/100CANON"
    assert ftp_event.list_file_names() == ["DSC_0001.JPG"]


def test_upload_into_a_missing_directory_is_accepted(ftp_event, camera):
    store_file(camera, "/2027/01/DSC_0001.JPG")
    assert ftp_event.list_file_names() == ["DSC_0001.JPG"]


def test_client_can_verify_its_upload_by_size_and_listing(camera):
    data = create_jpeg()
    store_file(camera, "A/DSC_0001.JPG", data)
    lines = []
    camera.dir("A", lines.append)
    camera.sendcmd("TYPE I")

    assert camera.size("A/DSC_0001.JPG") == len(data)
    assert [line.split()[-1] for line in lines] == camera.nlst("A") == ["DSC_0001.JPG"]
    assert [(name, facts["type"]) for name, facts in camera.mlsd()] == [("A", "dir")]


def test_camera_does_not_see_another_cameras_files(ftp_event, camera):
    store_file(camera)
    assert ftp_event.connect().nlst() == []


def test_utf8_name_is_kept(ftp_event, camera):
    name = "งานแต่ง ゲスト 01.jpg"
    camera.voidcmd("OPTS UTF8 ON")
    store_file(camera, normalize("NFD", name))
    assert ftp_event.list_file_names() == [name]


def test_very_long_name_keeps_its_end(ftp_event, camera):
    store_file(camera, f"{'ก' * 200}_0042.JPG")
    assert ftp_event.list_file_names()[0].endswith("กก_0042.JPG")


@pytest.mark.parametrize("temporary_name", ["DSC_0001.JPG.filepart", "a81f.tmp", ".upload"])
def test_renamed_file_gets_its_final_name(ftp_event, camera, temporary_name):
    store_file(camera, temporary_name)
    camera.rename(temporary_name, "DSC_0001.JPG")
    assert ftp_event.list_file_names() == camera.nlst() == ["DSC_0001.JPG"]


def test_file_that_is_never_renamed_is_ingested_after_the_timeout(
    ftp_event, camera, spool, monkeypatch
):
    store_file(camera, "DSC_0001.JPG.part")
    intake.drain_spool(spool)
    assert ftp_event.list_file_names() == []

    monkeypatch.setattr(intake, "RENAME_TIMEOUT_SECONDS", 0)
    intake.drain_spool(spool)

    assert ftp_event.list_file_names() == ["DSC_0001.JPG"]


def test_different_photos_with_one_name_are_both_kept(ftp_event, camera):
    store_file(camera, data=create_jpeg(DateTimeOriginal="2027:01:11 10:00:00"))
    store_file(camera, data=create_jpeg(DateTimeOriginal="2027:01:11 15:00:00"))
    assert len(ftp_event.list_photos()) == 2


@pytest.mark.parametrize("is_ftp_first", [True, False])
def test_same_shot_by_ftp_and_from_the_phone_is_one_photo_and_one_credit(
    ftp_event, camera, is_ftp_first
):
    data = create_jpeg(DateTimeOriginal="2027:01:11 10:00:00")
    senders = [
        lambda: store_file(camera, "DCIM/DSC_0001.JPG", data),
        lambda: ftp_event.account.upload(ftp_event.event, data, fileName="DSC_0001.JPG"),
    ]
    for send_photo in senders if is_ftp_first else reversed(senders):
        send_photo()

    assert len(ftp_event.list_photos()) == 1
    assert ftp_event.account.get_balance() == 99
    assert ftp_event.list_refusals() == []


def test_stalled_camera_does_not_block_another(ftp_event, camera):
    finish_transfer = start_transfer(camera, "SLOW.JPG")

    store_file(ftp_event.connect(), "FAST.JPG")

    assert ftp_event.list_file_names() == ["FAST.JPG"]
    finish_transfer()


def test_uploaded_file_cannot_be_downloaded(camera):
    store_file(camera)
    with pytest.raises(ftplib.error_perm, match=r"^550"):
        camera.retrbinary("RETR DSC_0001.JPG", BytesIO().write)


def test_deleting_an_uploaded_file_keeps_its_photo(ftp_event, camera):
    store_file(camera)
    camera.delete("DSC_0001.JPG")
    assert ftp_event.list_file_names() == ["DSC_0001.JPG"]


@pytest.mark.parametrize("separator", ["/", "\\"])
def test_path_traversal_writes_nothing_outside_the_event(ftp_event, camera, tmp_path, separator):
    path = "../" * 12 + f"{tmp_path}/escaped.jpg"

    store_file(camera, path.replace("/", separator))

    assert list(tmp_path.iterdir()) == []
    assert ftp_event.list_file_names() == ["escaped.jpg"]


def test_path_traversal_lists_nothing_of_the_servers_disk(camera):
    camera.cwd("../" * 12 + str(SAMPLE_PHOTO_DIRECTORY))
    assert camera.nlst() == []
