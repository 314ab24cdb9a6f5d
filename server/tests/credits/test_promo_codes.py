from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.support.credits import redeem_code
from tests.support.responses import get_error


def redeem_concurrently(accounts):
    with ThreadPoolExecutor(len(accounts)) as executor:
        responses = executor.map(lambda account: redeem_code(account, "SPRING"), accounts)
    return Counter(response.json().get("code", "redeemed") for response in responses)


@pytest.mark.parametrize(
    "typed_code", ["SPRING", " spring\n", "SPR ING", "\uff33\uff30RING", "SPRING\u200b"]
)
def test_code_adds_its_credits_however_it_is_typed(buyer, create_code, typed_code):
    create_code()

    assert redeem_code(buyer, typed_code).json() == {"credits": 10, "balance": 10}


def test_unknown_code_is_refused(buyer):
    assert get_error(redeem_code(buyer, "SPRING")) == (404, "promo_unknown")


def test_expired_code_is_refused_and_the_balance_is_unchanged(buyer, create_code):
    create_code(lifetime=timedelta(seconds=-1))

    assert get_error(redeem_code(buyer, "SPRING")) == (410, "promo_expired")
    assert buyer.get_balance() == 0


def test_code_at_its_maximum_uses_is_refused(buyer, account, create_code):
    create_code(max_uses=1)
    redeem_code(account, "SPRING")

    assert get_error(redeem_code(buyer, "SPRING")) == (410, "promo_used_up")


def test_user_of_the_last_use_is_told_that_they_used_it(buyer, create_code):
    create_code(max_uses=1)
    redeem_code(buyer, "SPRING")

    assert get_error(redeem_code(buyer, "spring")) == (409, "promo_already_used")


def test_concurrent_users_cannot_exceed_the_maximum_uses(create_account, create_code):
    create_code(max_uses=3)

    outcomes = redeem_concurrently([create_account() for _ in range(10)])

    assert outcomes == {"redeemed": 3, "promo_used_up": 7}


def test_concurrent_requests_of_one_user_redeem_once(buyer, create_code):
    create_code()

    assert redeem_concurrently([buyer] * 8) == {"redeemed": 1, "promo_already_used": 7}
    assert buyer.get_balance() == 10


def test_attempts_are_limited_per_user(buyer, change_setting):
    change_setting("promo_user_limit", "1/hour")
    redeem_code(buyer, "FIRST")

    assert get_error(redeem_code(buyer, "SECOND")) == (429, "rate_limited")
