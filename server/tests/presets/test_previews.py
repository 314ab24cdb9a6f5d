import numpy as np
import pytest

from shutterbeam.presets.samples import list_referenced_keys
from shutterbeam.presets.uploads import MAX_IMAGE_BYTES
from tests.imaging.support import PORTRAIT, measure_difference, read_pixels
from tests.presets.support import decode_data_uri, list_keys
from tests.support.images import create_jpeg

BLUE = (30, 60, 200)


def upload_sample(account, data):
    return account.post("/presets/sample", files={"file": ("sample.jpg", data)})


def request_preview(account, **fields):
    response = account.post("/presets/preview", json=fields).raise_for_status()
    return read_pixels(decode_data_uri(response.json()["imageUri"]))


def test_preview_matches_the_photo_that_guests_get(account):
    grade = {"adjustments": {"exposure": 30, "clarity": 40, "vignette": -50}, "filter": "film"}
    preset = account.post("/presets", json={"name": "Ballroom", **grade}).json()
    photo = account.add_photo(account.create_event(defaultPresetId=preset["id"]), PORTRAIT)
    upload_sample(account, PORTRAIT)

    graded = read_pixels(account.get(f"/photos/{photo['id']}/graded").content)

    assert measure_difference(request_preview(account, **grade), graded) < 1.5


def test_large_sample_is_reduced(account):
    upload_sample(account, create_jpeg((2000, 3000)))

    assert request_preview(account).shape == (1080, 720, 3)


def test_sample_of_one_user_does_not_appear_for_another(account, create_account):
    bundled_preview = request_preview(account)

    upload_sample(account, create_jpeg(color=BLUE))

    assert np.array_equal(request_preview(create_account()), bundled_preview)


def test_deleting_the_sample_returns_to_the_bundled_one(account):
    bundled_preview = request_preview(account)
    upload_sample(account, create_jpeg(color=BLUE))

    account.delete("/presets/sample")

    assert account.get("/presets/sample").json() == {"id": None}
    assert np.array_equal(request_preview(account), bundled_preview)


def test_replaced_sample_is_deleted_from_storage(account, database, run_tasks):
    upload_sample(account, create_jpeg())
    upload_sample(account, create_jpeg(color=BLUE))

    run_tasks("core.delete_pending_objects")

    assert len(list_referenced_keys(database)) == 1
    assert list_keys(f"users/{account.id}/") == list_referenced_keys(database)


@pytest.mark.parametrize(
    ("data", "expected_code"),
    [
        (b"GIF89a", "unsupported_format"),
        (PORTRAIT[:20_000], "corrupt_image"),
        (bytes(MAX_IMAGE_BYTES + 1_000_000), "file_too_large"),
    ],
    ids=["GIF", "truncated", "too large"],
)
def test_refused_upload_keeps_the_previous_sample(account, data, expected_code):
    sample = upload_sample(account, create_jpeg()).json()

    assert upload_sample(account, data).json()["code"] == expected_code
    assert account.get("/presets/sample").json() == sample


def test_filter_thumbnail_shows_the_filter(account):
    pixels = read_pixels(account.get("/presets/filters/mono/thumbnail").content)

    assert np.ptp(pixels, axis=2).max() == 0


def test_preset_thumbnail_shows_the_preset_on_the_sample(account):
    upload_sample(account, create_jpeg(color=(118, 118, 118)))
    preset = account.post("/presets", json={"name": "Dim", "adjustments": {"exposure": -50}}).json()

    pixels = read_pixels(account.get(f"/presets/{preset['id']}/thumbnail").content)

    assert pixels.mean() == pytest.approx(85, abs=1)
