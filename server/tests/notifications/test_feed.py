from datetime import timedelta
from uuid import UUID

import pytest
import time_machine

from shutterbeam.core.database import get_current_time
from shutterbeam.notifications import service
from shutterbeam.notifications.models import NotificationKind

PERIOD = timedelta(seconds=service.GROUPING_PERIOD_SECONDS)


@pytest.fixture
def clock(account):
    with time_machine.travel(get_current_time(), tick=False) as clock:
        yield clock


@pytest.fixture
def record(account, event, database, clock):
    def record_occurrence(kind=NotificationKind.LINE_SEND_FAILED):
        service.record_notification(database, account.id, kind, UUID(event["id"]))
        database.commit()

    return record_occurrence


def read_feed(account, **parameters):
    return account.get("/notifications", params=parameters).raise_for_status().json()


def test_a_hundred_failures_are_one_notification(account, record):
    for _ in range(100):
        record()

    [item] = read_feed(account, since=0)["items"]
    assert (item["kind"], item["eventName"], item["count"]) == (
        "line_send_failed",
        "Spring Gala",
        100,
    )


def test_a_group_is_reported_once(account, record):
    record()
    cursor = read_feed(account, since=0)["cursor"]
    record()

    assert read_feed(account, since=cursor) == {"items": [], "cursor": cursor, "hasMore": False}


def test_the_next_period_starts_a_new_notification(account, record, clock):
    record()
    cursor = read_feed(account, since=0)["cursor"]
    clock.shift(PERIOD)
    record()

    assert len(read_feed(account, since=cursor)["items"]) == 1


def test_the_first_poll_skips_earlier_notifications(account, record):
    record()
    cursor = read_feed(account)["cursor"]
    record(NotificationKind.FTP_PHOTO_REFUSED)

    items = read_feed(account, since=cursor)["items"]
    assert [item["kind"] for item in items] == ["ftp_photo_refused"]


def test_a_long_feed_is_paged(account, record, clock):
    for _ in range(service.FEED_PAGE_SIZE + 1):
        record()
        clock.shift(PERIOD)

    first_page = read_feed(account, since=0)

    assert first_page["hasMore"]
    assert len(read_feed(account, since=first_page["cursor"])["items"]) == 1


def test_the_feed_omits_other_users_notifications(create_account, record):
    record()

    assert read_feed(create_account(), since=0)["items"] == []


def test_a_notification_is_deleted_after_a_day(account, record, clock, run_tasks):
    record()
    clock.shift(timedelta(days=1, seconds=1))
    run_tasks("notifications.delete_expired")

    assert read_feed(account, since=0)["items"] == []
