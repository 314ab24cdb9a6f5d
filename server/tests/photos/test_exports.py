from datetime import UTC, datetime, timedelta
from io import BytesIO
from zipfile import ZipFile

import pytest
import time_machine

from tests.support.images import create_jpeg, open_image


def create_export_url(account, event, kind="originals"):
    return account.post(f"/events/{event['id']}/exports", json={"kind": kind}).json()["url"]


def download_archive(client, url):
    return ZipFile(BytesIO(client.get(url).content))


def test_export_has_the_original_bytes(client, account, event):
    data = create_jpeg()
    account.add_photo(event, data, fileName="งานเลี้ยง.JPG")
    archive = download_archive(client, create_export_url(account, event))
    assert archive.read("งานเลี้ยง.JPG") == data


def test_repeated_names_are_numbered(client, account, event):
    account.add_photo(event, create_jpeg(color="red"), fileName="a.jpg")
    account.add_photo(event, create_jpeg(color="blue"), fileName="A.JPG")
    archive = download_archive(client, create_export_url(account, event))
    assert archive.namelist() == ["A.JPG", "a (2).jpg"]


@pytest.mark.parametrize("kind", ["graded", "graded_unmarked"])
def test_graded_export_is_full_size(client, account, event, background_worker, kind):
    account.add_photo(event, create_jpeg(size=(2400, 1600)), fileName="A.JPG")
    background_worker.start()
    archive = download_archive(client, create_export_url(account, event, kind))
    assert open_image(archive.read("A.jpg")).size == (2400, 1600)


def test_japanese_event_name_is_encoded_in_the_header(client, account):
    response = client.get(create_export_url(account, account.create_event(name="春, 'A'")))
    assert response.headers["Content-Disposition"] == (
        "attachment; filename=\"__ _A_.zip\"; filename*=UTF-8''%E6%98%A5%2C%20%27A%27.zip"
    )


def test_export_link_expires(client, account, event):
    url = create_export_url(account, event)
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=16)):
        assert client.get(url).json()["code"] == "export_not_found"
