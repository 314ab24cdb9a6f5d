"""The ledger sums to the balance whichever operations run, in any order and concurrently."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from fractions import Fraction
from uuid import UUID, uuid4

from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import func, select

from shutterbeam.accounts.locking import lock_user
from shutterbeam.accounts.models import User
from shutterbeam.core.database import create_session
from shutterbeam.credits.errors import PromoCodeAlreadyUsedError
from shutterbeam.credits.models import CreditTransaction, Store
from shutterbeam.credits.promo_codes import redeem_promo_code
from shutterbeam.credits.purchases import record_purchase
from shutterbeam.credits.service import charge_photo
from shutterbeam.credits.stores.verified_purchase import VerifiedPurchase

PACK_CREDITS = 100
PROMO_CREDITS = 10
EVENT_ID = uuid4()
# What the store reports about each purchase over time: paid, half refunded, reversed, refunded.
REFUNDED_SHARES = [Fraction(0), Fraction(1, 2), Fraction(0), Fraction(1)]

# Few distinct keys, so that most lists repeat an operation.
keys = st.integers(0, 2)
operations = st.one_of(
    st.tuples(st.sampled_from(["charge", "rolled_back_charge", "redeem"]), keys, st.just(0)),
    st.tuples(st.just("report"), keys, st.integers(0, len(REFUNDED_SHARES) - 1)),
)


def create_report(user_id, key, report_index):
    return VerifiedPurchase(
        store=Store.APPLE,
        transaction_id=f"{user_id}/{key}",
        order_id=None,
        product_id="credits_100",
        quantity=1,
        account_id=str(user_id),
        is_test=False,
        refunded_share=REFUNDED_SHARES[report_index],
        reported_at=datetime(2027, 1, 1, tzinfo=UTC) + timedelta(days=report_index),
    )


def run_operation(user_id, name, key, report_index):
    with create_session() as database, suppress(PromoCodeAlreadyUsedError):
        if name == "report":
            record_purchase(database, user_id, create_report(user_id, key, report_index))
        elif name == "redeem":
            redeem_promo_code(database, user_id, f"CODE{key}")
        else:
            charge_photo(database, lock_user(database, user_id), EVENT_ID, "Gala", UUID(int=key))
            database.flush()
            if name == "charge":
                database.commit()


def calculate_expected_balance(operation_list):
    names = [name for name, _key, _report_index in set(operation_list)]
    newest_reports = {key: index for name, key, index in sorted(operation_list) if name == "report"}
    purchased = sum(
        PACK_CREDITS * (1 - REFUNDED_SHARES[index]) for index in newest_reports.values()
    )
    return purchased + PROMO_CREDITS * names.count("redeem") - names.count("charge")


@settings(max_examples=30)
@given(operation_list=st.lists(operations, min_size=6, max_size=20), thread_count=st.integers(1, 6))
def test_ledger_sums_to_the_balance(create_account, create_code, operation_list, thread_count):
    user_id = create_account().id
    for key in range(3):
        create_code(f"CODE{key}", PROMO_CREDITS)

    with ThreadPoolExecutor(thread_count) as executor:
        list(executor.map(lambda operation: run_operation(user_id, *operation), operation_list))

    with create_session() as database:
        balance = database.get_one(User, user_id).credit_balance
        ledger_sum = database.scalar(
            select(func.coalesce(func.sum(CreditTransaction.amount), 0)).filter_by(user_id=user_id)
        )
    assert ledger_sum == balance == calculate_expected_balance(operation_list)
