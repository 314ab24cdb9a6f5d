from io import BytesIO
from urllib.parse import quote
from zipfile import ZipFile

import pytest
from PIL import ExifTags, Image

from shutterbeam.core.archives import stream_archive
from shutterbeam.core.database import get_engine
from shutterbeam.guests.access import Credentials, load_access
from shutterbeam.guests.downloads import iterate_permitted_entries, select_all_downloads
from shutterbeam.guests.errors import EventNotAvailableError
from tests.guests.support import ADMIRAL, ASTRONAUT, open_archive
from tests.support.images import create_jpeg, open_image


@pytest.fixture
def archive_event(account, event):
    return account.update_event(event, downloadSize="reduced", downloadAllEnabled=True)


@pytest.fixture
def start_archive(database, archive_event):
    """Return the chunks of "Download all", so that a test can act between them."""

    def start():
        access = load_access(database, Credentials(archive_event["shareSlug"]))
        query = select_all_downloads(database, access)
        database.commit()
        return stream_archive(iterate_permitted_entries(access, select_all_downloads, query))

    return start


def download_photo(guest, photo):
    return guest.get(f"/photos/{photo['id']}/download")


def test_a_download_is_full_size_by_default(account, event, guest, background_worker):
    photo = account.add_photo(event, create_jpeg((3000, 2000)))
    background_worker.start()

    assert open_image(download_photo(guest, photo).content).size == (3000, 2000)


def test_a_reduced_download_is_2048_pixels(account, event, guest):
    account.update_event(event, downloadSize="reduced")
    photo = account.add_photo(event, create_jpeg((3000, 2000)))

    assert open_image(download_photo(guest, photo).content).width == 2048


def test_a_photo_with_only_a_proxy_downloads_at_2048_pixels(account, event, guest):
    proxy_fields = {"variant": "proxy", "originalSha256": "a" * 64, "width": 6000, "height": 4000}
    photo = account.add_photo(event, create_jpeg((2048, 1365)), **proxy_fields)

    assert open_image(download_photo(guest, photo).content).width == 2048


def test_a_download_has_no_location_or_serial_number(account, event, guest, background_worker):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    exif.get_ifd(ExifTags.IFD.Exif)[ExifTags.Base.BodySerialNumber] = "SERIAL123"
    original = BytesIO()
    Image.new("RGB", (300, 200)).save(original, "JPEG", exif=exif)
    photo = account.add_photo(event, original.getvalue())
    background_worker.start()

    content = download_photo(guest, photo).content

    assert not open_image(content).getexif().get_ifd(ExifTags.IFD.GPSInfo)
    assert b"SERIAL123" not in content


def test_switched_off_downloads_are_refused(account, event, guest, photo):
    account.update_event(event, downloadSize="off")

    assert download_photo(guest, photo).json()["code"] == "downloads_disabled"


def test_switched_off_downloads_are_not_offered(account, event, guest, photo):
    account.update_event(event, downloadSize="off")

    assert guest.list_photos()[0]["downloadUrl"] is None


@pytest.mark.parametrize("path", ["/download", "/my-photos/download"])
def test_switched_off_downloads_include_archives(account, event, guest, photo, path):
    account.update_event(event, downloadSize="off", downloadAllEnabled=True)

    assert guest.get(path).status_code == 403


def test_download_all_is_off_by_default(guest, photo):
    assert guest.get("/download").status_code == 403


@pytest.mark.parametrize("stem", ["งานแต่ง", "結婚式", "Mum's, best"])
def test_a_download_keeps_its_name(account, archive_event, guest, stem):
    photo = account.add_photo(archive_event, fileName=f"{stem}.JPG")

    disposition = download_photo(guest, photo).headers["Content-Disposition"]

    assert disposition.isascii()
    assert disposition.endswith(f"filename*=UTF-8''{quote(stem, safe='')}.jpg")


def test_an_archive_numbers_names_that_differ_only_in_case(account, archive_event, guest):
    for hour, name in enumerate(["写真a.jpg", "写真A.JPG"]):
        account.add_photo(archive_event, fileName=name, takenAt=f"2027-01-10T1{hour}:00:00Z")

    assert open_archive(guest.get("/download")).namelist() == ["写真A.jpg", "写真a (2).jpg"]


def test_my_photos_archive_holds_only_the_guests_matches(account, event, guest):
    account.update_event(event, faceSearchEnabled=True, downloadSize="reduced")
    account.add_photo(event, ASTRONAUT, fileName="mine.jpg")
    account.add_photo(event, ADMIRAL, fileName="other.jpg")
    guest.search(ASTRONAUT)

    assert open_archive(guest.get("/my-photos/download")).namelist() == ["mine.jpg"]


def test_a_streaming_archive_holds_no_database_connection(photo, start_archive):
    connection_counts = [get_engine().pool.checkedout() for _chunk in start_archive()]

    assert set(connection_counts) == {0}


def test_a_photo_hidden_during_the_download_is_left_out(account, event, start_archive):
    older = account.add_photo(event, takenAt="2027-01-10T10:00:00Z")
    account.add_photo(event, fileName="newer.jpg", takenAt="2027-01-10T11:00:00Z")
    chunks = start_archive()
    first_chunk = next(chunks)

    account.put(f"/photos/{older['id']}", json={"isHidden": True})

    assert ZipFile(BytesIO(first_chunk + b"".join(chunks))).namelist() == ["newer.jpg"]


def test_disabling_the_link_aborts_a_running_download(account, event, photo, start_archive):
    account.add_photo(event)
    chunks = start_archive()
    next(chunks)

    account.update_event(event, shareEnabled=False)

    with pytest.raises(EventNotAvailableError):
        list(chunks)
