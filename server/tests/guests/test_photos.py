import asyncio
from io import BytesIO
from uuid import UUID

import pytest
from PIL import Image

from shutterbeam.guests import images
from shutterbeam.guests.images import ImageCache, ImageName
from shutterbeam.guests.photo_lookup import PhotoLookup
from shutterbeam.photos.models import Photo
from tests.guests.support import list_ids
from tests.support.images import create_jpeg, open_image


@pytest.fixture
def event(account):
    return account.create_event(timeZone="Asia/Kathmandu")


@pytest.fixture
def add_photos(account, event):
    def add(*times):
        return list_ids(account.add_photo(event, takenAt=time) for time in times)

    return add


@pytest.fixture
def storage_reads(monkeypatch):
    """The ids of the photos whose images were read from storage."""
    photo_ids = []
    read_rendition = images.read_rendition

    def record_read(photo, rendition):
        photo_ids.append(str(photo.id))
        return read_rendition(photo, rendition)

    monkeypatch.setattr(images, "read_rendition", record_read)
    return photo_ids


def test_photos_are_listed_by_newest_capture(guest, add_photos):
    noon, evening, morning = add_photos(
        "2027-01-10T12:00:00Z", "2027-01-10T18:00:00Z", "2027-01-10T08:00:00Z"
    )

    assert list_ids(guest.list_photos()) == [evening, noon, morning]


def test_paging_returns_each_photo_of_a_burst_once(guest, add_photos):
    photo_ids = add_photos(*["2027-01-10T12:00:00Z"] * 3)

    first_page = guest.get("/photos?limit=2").json()
    listed = first_page["items"] + guest.list_photos(limit=2, cursor=first_page["cursor"])

    assert sorted(list_ids(listed)) == sorted(photo_ids)


def test_a_day_ends_at_midnight_in_the_events_time_zone(guest, add_photos):
    last_photo, _next_days = add_photos("2027-01-10T23:59:00+05:45", "2027-01-11T00:00:00+05:45")

    assert list_ids(guest.list_photos(day="2027-01-10")) == [last_photo]


def test_a_jump_lists_the_photos_before_a_time(guest, add_photos):
    earlier, _later = add_photos("2027-01-10T11:59:00Z", "2027-01-10T12:00:00Z")

    assert list_ids(guest.list_photos(before="2027-01-10T12:00:00Z")) == [earlier]


def test_the_timeline_counts_photos_by_local_hour(guest, add_photos):
    add_photos(*(f"2027-01-10T{time}:00+05:45" for time in ["18:00", "18:59", "19:00"]))

    assert guest.get("/timeline").json()["hours"] == [
        {"start": "2027-01-10T19:00:00+05:45", "count": 1},
        {"start": "2027-01-10T18:00:00+05:45", "count": 2},
    ]


@pytest.mark.parametrize("query", ["cursor=x", "limit=201", "day=0001-01-01", "before=soon"])
def test_a_malformed_list_parameter_is_refused(guest, query):
    assert guest.get(f"/photos?{query}").json()["code"] == "invalid_request"


def test_a_photo_awaiting_review_is_listed_once_approved(account, event, guest):
    account.update_event(event, reviewEnabled=True)
    photo = account.add_photo(event)
    assert guest.list_photos() == []

    account.put(f"/photos/{photo['id']}", json={"isApproved": True})

    assert list_ids(guest.list_photos()) == [photo["id"]]


def test_the_listed_urls_serve_both_sizes(account, event, guest, client):
    account.add_photo(event, create_jpeg((3000, 2000)))
    [item] = guest.list_photos()

    widths = [
        open_image(client.get(item[key]).content).width for key in ["thumbnailUrl", "gradedUrl"]
    ]

    assert widths == [512, 2048]


def test_a_detailed_cover_is_reduced_to_about_its_target_size():
    noise = BytesIO()
    Image.effect_noise((1200, 800), 40).save(noise, "JPEG")
    size = images.COVER_SIZES[ImageName.COVER_SMALL]

    assert len(images.render_cover(noise.getvalue(), size)) < 1.2 * size.target_bytes


def test_urls_listed_with_the_slideshow_token_work_without_cookies(account, event, guest, photo):
    slideshow_url = account.update_event(event, accessMode="pin", pin="2468")["slideshowUrl"]
    [item] = guest.list_photos(token=slideshow_url.split("token=")[1])

    assert guest.client.get(item["gradedUrl"]).status_code == 200


def test_a_regraded_photo_gets_new_urls(account, event, guest, photo, run_tasks):
    [before] = guest.list_photos()

    account.post(f"/events/{event['id']}/reapply")
    run_tasks()

    assert guest.list_photos()[0]["thumbnailUrl"] != before["thumbnailUrl"]


def test_a_thumbnail_is_read_from_storage_once(guest, photo, storage_reads):
    for _ in range(3):
        guest.get(f"/photos/{photo['id']}/thumbnail").raise_for_status()

    assert storage_reads == [photo["id"]]


def test_concurrent_requests_for_an_image_share_one_read(database, photo, storage_reads):
    row = database.get(Photo, UUID(photo["id"]))
    cache = ImageCache(max_bytes=1_000_000)

    async def read_concurrently():
        await asyncio.gather(*(cache.read(row, ImageName.THUMBNAIL) for _ in range(50)))

    asyncio.run(read_concurrently())

    assert storage_reads == [photo["id"]]


def test_a_full_cache_evicts_its_oldest_thumbnail(database, account, event, storage_reads):
    first, second = (database.get(Photo, UUID(account.add_photo(event)["id"])) for _ in range(2))
    cache = ImageCache(max_bytes=len(images.load_image(first, ImageName.THUMBNAIL)))
    storage_reads.clear()

    for row in [first, second, first]:
        asyncio.run(cache.read(row, ImageName.THUMBNAIL))

    assert len(storage_reads) == 3


def test_concurrent_image_requests_share_their_queries(event, photo, statements):
    lookup = PhotoLookup()

    async def find_concurrently():
        requests = (lookup.find(event["shareSlug"], UUID(photo["id"])) for _ in range(500))
        return await asyncio.gather(*requests)

    statements.clear()
    results = asyncio.run(find_concurrently())

    assert {str(found.id) for _event, found in results} == {photo["id"]}
    assert len(statements) == 2


def test_a_request_does_not_join_a_lookup_that_has_started(event, photo, statements):
    lookup = PhotoLookup()
    slug, photo_id = event["shareSlug"], UUID(photo["id"])

    async def find_during_another_lookup():
        first_request = asyncio.create_task(lookup.find(slug, photo_id))
        while slug not in lookup.running_batches:
            await asyncio.sleep(0)
        await asyncio.gather(first_request, lookup.find(slug, photo_id))

    statements.clear()
    asyncio.run(find_during_another_lookup())

    assert len(statements) == 4
