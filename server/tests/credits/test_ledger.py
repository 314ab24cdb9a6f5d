from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from shutterbeam.core.database import get_current_time
from shutterbeam.notifications.models import Notification
from tests.support.credits import list_ledger, spend_credits


def list_notification_kinds(database):
    return database.scalars(select(Notification.kind)).all()


def test_ready_photo_appears_as_usage_of_its_event(account, event):
    account.add_photo(event)

    assert list_ledger(account, "kind", "amount", "label") == [
        ("usage", -1, "Spring Gala"),
        ("promo", 100, None),
    ]


def test_usage_is_grouped_by_event(buyer):
    gala, wedding = buyer.create_event(name="Gala"), buyer.create_event(name="Wedding")
    spend_credits(buyer, 2, gala)
    spend_credits(buyer, 4, wedding)
    spend_credits(buyer, 1, gala)

    assert list_ledger(buyer, "label", "amount") == [("Gala", -3), ("Wedding", -4)]


@pytest.mark.parametrize(
    ("time_zone", "expected_amounts"), [("UTC", [(-2,)]), ("Asia/Bangkok", [(-1,), (-1,)])]
)
def test_usage_is_grouped_by_day_in_the_given_time_zone(buyer, time_zone, expected_amounts):
    event = buyer.create_event()
    bangkok_midnight = get_current_time().replace(hour=17, minute=0)
    for offset in (timedelta(minutes=-5), timedelta(minutes=5)):
        with time_machine.travel(bangkok_midnight + offset):
            spend_credits(buyer, 1, event)

    assert list_ledger(buyer, "amount", timeZone=time_zone) == expected_amounts


def test_usage_follows_a_renamed_event(account, event):
    spend_credits(account, 1, event)
    account.update_event(event, name="Summer Gala")

    assert list_ledger(account, "label")[0] == ("Summer Gala",)


def test_usage_outlives_its_event(account, event):
    spend_credits(account, 3, event)
    account.delete(f"/events/{event['id']}")

    assert list_ledger(account, "label", "amount")[0] == ("Spring Gala", -3)


def test_pages_hold_every_entry_once(buyer):
    for amount in range(1, 6):
        buyer.add_credits(amount)

    amounts, page = [], {"cursor": "", "hasMore": True}
    while page["hasMore"]:
        page = buyer.get("/credits/ledger", params={"limit": 2, "cursor": page["cursor"]}).json()
        amounts += [entry["amount"] for entry in page["items"]]

    assert amounts == [5, 4, 3, 2, 1]


def test_ledger_holds_no_entry_of_another_user(account, buyer):
    assert list_ledger(buyer, "amount") == []


@pytest.mark.parametrize("parameters", [{"cursor": "garbage"}, {"timeZone": "Mars/Olympus"}])
def test_invalid_parameter_returns_422(buyer, parameters):
    assert buyer.get("/credits/ledger", params=parameters).status_code == 422


@pytest.mark.parametrize(("balance", "is_low"), [(51, False), (50, True)])
def test_balance_is_low_from_50_credits(create_account, balance, is_low):
    assert create_account(credits=balance).get("/credits").json()["isLow"] is is_low


def test_reaching_a_low_balance_records_one_notification(create_account, database):
    spend_credits(create_account(credits=52), 10)

    assert list_notification_kinds(database) == ["credits_low"]


def test_ample_balance_records_no_notification(account, database):
    spend_credits(account, 10)

    assert list_notification_kinds(database) == []
