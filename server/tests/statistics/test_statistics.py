from datetime import UTC, datetime

from shutterbeam.photos.models import Photo


def get_statistics(account, event):
    return account.get(f"/events/{event['id']}/statistics").json()


def test_photos_are_counted_by_status(account, event):
    account.add_photo(event)
    account.add_photo(event)
    account.upload(event)
    statistics = get_statistics(account, event)
    counts = [statistics[name] for name in ("photoCount", "uploadedCount", "pendingCount")]
    assert counts == [3, 2, 1]


def test_uploads_are_grouped_by_the_hour_of_the_event_time_zone(account, database):
    event = account.create_event(timeZone="Asia/Kolkata")
    for minute in (20, 40, 50):
        photo = database.get_one(Photo, account.upload(event).json()["id"])
        photo.created_at = datetime(2027, 1, 11, 12, minute, tzinfo=UTC)
        database.commit()
    assert get_statistics(account, event)["uploadsPerHour"] == [
        {"hour": "2027-01-11T17:00:00+05:30", "count": 1},
        {"hour": "2027-01-11T18:00:00+05:30", "count": 2},
    ]
