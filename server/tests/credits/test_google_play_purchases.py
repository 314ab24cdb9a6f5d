from datetime import timedelta

import httpx
import pytest
import time_machine

from dev.processes import find_free_ports
from shutterbeam.core.database import get_current_time
from tests.support.credits import list_ledger, spend_credits, submit_receipt
from tests.support.responses import get_error


@pytest.fixture
def play_store(stand_ins_url):
    with httpx.Client(base_url=f"{stand_ins_url}/google_play") as client:
        yield client


@pytest.fixture
def create_order(play_store, buyer):
    def create(**overrides):
        order = {"productId": "credits_100", "accountId": str(buyer.id), "overrides": overrides}
        return play_store.post("/orders", json=order).json()["receipt"]

    return create


@pytest.fixture
def buy_pack(buyer, create_order):
    def buy(**overrides):
        token = create_order(**overrides)
        submit_receipt(buyer, "google", token).raise_for_status()
        return token

    return buy


@pytest.fixture
def refund_order(play_store, run_tasks):
    def refund(token, **fields):
        play_store.post("/refunds", json={"receipt": token, **fields})
        run_tasks("credits.synchronize_play_refunds")

    return refund


def test_purchase_grants_the_credits_of_its_pack(buyer, buy_pack):
    buy_pack()

    assert list_ledger(buyer, "kind", "amount") == [("purchase", 100)]


def test_replayed_token_grants_nothing(buyer, buy_pack):
    assert submit_receipt(buyer, "google", buy_pack()).json() == {"credits": 0, "balance": 100}


def test_unknown_token_is_refused(buyer):
    assert get_error(submit_receipt(buyer, "google", "forged")) == (422, "invalid_receipt")


def test_token_of_a_smaller_pack_is_refused(buyer, create_order):
    response = submit_receipt(buyer, "google", create_order(), product_id="credits_10000")

    assert get_error(response) == (422, "invalid_receipt")


@pytest.mark.parametrize("token", ["..", "a/b", "a?b", "a:consume"])
def test_token_cannot_change_the_request_path(buyer, token):
    assert get_error(submit_receipt(buyer, "google", token)) == (422, "invalid_request")


def test_token_of_another_user_returns_403(account, create_order):
    response = submit_receipt(account, "google", create_order())

    assert get_error(response) == (403, "purchase_of_another_user")


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"purchaseState": 1}, "purchase_revoked"),
        ({"purchaseState": 2}, "purchase_pending"),
        ({"purchaseType": 0}, "invalid_receipt"),
    ],
)
def test_unpaid_purchase_grants_nothing(buyer, create_order, overrides, expected_code):
    response = submit_receipt(buyer, "google", create_order(**overrides))

    assert response.json()["code"] == expected_code
    assert buyer.get_balance() == 0


def test_unreachable_store_returns_503(buyer, create_order, change_setting):
    change_setting("google_play_api_url", f"http://127.0.0.1:{find_free_ports(1)[0]}")

    assert get_error(submit_receipt(buyer, "google", create_order())) == (503, "store_unavailable")


def test_server_consumes_a_purchase_that_the_app_did_not(buy_pack, play_store, run_tasks):
    token = buy_pack()

    with time_machine.travel(get_current_time() + timedelta(minutes=6)):
        run_tasks("credits.consume_play_purchases")

    assert play_store.get(f"/orders/{token}").json()["consumptionState"] == 1


def test_refund_of_spent_credits_makes_the_balance_negative(buyer, buy_pack, refund_order):
    token = buy_pack()
    spend_credits(buyer, 30)

    refund_order(token)

    assert buyer.get_balance() == -30


def test_refunds_on_every_page_are_applied_once(buyer, buy_pack, refund_order):
    for token in [buy_pack() for _ in range(3)]:
        refund_order(token)

    assert list_ledger(buyer, "kind", "amount") == [("refund", -100)] * 3 + [("purchase", 100)] * 3


def test_partial_refund_takes_the_voided_quantity(buyer, buy_pack, refund_order):
    refund_order(buy_pack(quantity=3), voidedQuantity=1)

    assert buyer.get_balance() == 200
