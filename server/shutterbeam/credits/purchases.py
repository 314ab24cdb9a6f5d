"""Turns verified store transactions into ledger entries: one grant each, then any refunds."""

import logging
from datetime import datetime
from fractions import Fraction
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shutterbeam.accounts.errors import UnauthorizedError
from shutterbeam.accounts.locking import lock_user
from shutterbeam.accounts.models import User
from shutterbeam.core.tasks import DELIVERY_QUEUE, enqueue_task
from shutterbeam.credits.errors import (
    InvalidReceiptError,
    PurchaseOfAnotherUserError,
    PurchaseRevokedError,
)
from shutterbeam.credits.models import Purchase, Store, TransactionKind
from shutterbeam.credits.packs import CREDITS_BY_PRODUCT_ID
from shutterbeam.credits.schemas import CreditGrant, PurchaseSubmission
from shutterbeam.credits.service import add_ledger_entry
from shutterbeam.credits.settings import get_credit_settings
from shutterbeam.credits.stores import app_store, google_play
from shutterbeam.credits.stores.verified_purchase import VerifiedPurchase

logger = logging.getLogger(__name__)


def find_purchase(database: Session, store: Store, transaction_id: str) -> Purchase | None:
    return database.scalar(
        select(Purchase)
        .where(Purchase.store == store, Purchase.transaction_id == transaction_id)
        .execution_options(populate_existing=True)
    )


def count_credits(verified: VerifiedPurchase) -> int:
    if verified.is_test and not get_credit_settings().accept_test_purchases:
        raise InvalidReceiptError("Test purchases need ACCEPT_TEST_PURCHASES")
    if verified.product_id not in CREDITS_BY_PRODUCT_ID:
        raise InvalidReceiptError(f"Product {verified.product_id} is not a credit pack")
    return CREDITS_BY_PRODUCT_ID[verified.product_id] * verified.quantity


def grant_purchase(database: Session, user: User, verified: VerifiedPurchase) -> Purchase:
    purchase = Purchase(
        user_id=user.id,
        store=verified.store,
        transaction_id=verified.transaction_id,
        order_id=verified.order_id,
        product_id=verified.product_id,
        credits=count_credits(verified),
        needs_consumption=verified.needs_consumption,
    )
    database.add(purchase)
    database.flush()
    add_ledger_entry(database, user, TransactionKind.PURCHASE, purchase.credits, str(purchase.id))
    return purchase


def apply_refund(
    database: Session, user: User, purchase: Purchase, share: Fraction, reported_at: datetime
) -> None:
    """Bring the locked user's ledger in line with the refunded `share` of `purchase`.

    Spent credits are taken back too, so the balance can become negative. Stores repeat reports
    and deliver them out of order, so only the newest one counts.
    """
    if purchase.refund_reported_at and reported_at <= purchase.refund_reported_at:
        return
    refunded_credits = round(purchase.credits * share)
    amount = purchase.refunded_credits - refunded_credits
    purchase.refunded_credits = refunded_credits
    purchase.refund_reported_at = reported_at
    if amount:
        reference = f"{purchase.id}/{reported_at.isoformat()}"
        add_ledger_entry(database, user, TransactionKind.REFUND, amount, reference)


def record_purchase(database: Session, user_id: UUID, verified: VerifiedPurchase) -> CreditGrant:
    """Grant the transaction if it is new, apply its refund if it has one, and commit."""
    user = lock_user(database, user_id)
    purchase = find_purchase(database, verified.store, verified.transaction_id)
    is_new = purchase is None
    purchase = purchase or grant_purchase(database, user, verified)
    # Google's lookup does not state refunds; synchronize_play_refunds applies them.
    if verified.store is Store.APPLE:
        apply_refund(database, user, purchase, verified.refunded_share, verified.reported_at)
    database.commit()
    if is_new and not purchase.refunded_credits:
        enqueue_task("credits.send_receipt", purchase.id, queue=DELIVERY_QUEUE)
    granted_credits = purchase.credits - purchase.refunded_credits if is_new else 0
    return CreditGrant(credits=granted_credits, balance=user.credit_balance)


def submit_purchase(
    database: Session, user_id: UUID, submission: PurchaseSubmission
) -> CreditGrant:
    if submission.store is Store.APPLE:
        verified = app_store.verify_transaction(submission.receipt)
    else:
        verified = google_play.verify_purchase(submission.product_id, submission.receipt)
    if (verified.account_id or "").lower() != str(user_id):
        raise PurchaseOfAnotherUserError("The purchase was not made by this user")
    grant = record_purchase(database, user_id, verified)
    if verified.refunded_share == 1:
        raise PurchaseRevokedError("The purchase was refunded")
    return grant


def handle_app_store_notification(database: Session, signed_payload: str) -> None:
    """Also grants a purchase that the app has not submitted, so a refund can never precede it."""
    verified = app_store.verify_notification(signed_payload)
    if verified is None or verified.account_id is None:
        return
    try:
        record_purchase(database, UUID(verified.account_id), verified)
    except (InvalidReceiptError, UnauthorizedError) as error:
        # An error response would only make Apple send the notification again.
        logger.warning("Ignored transaction_id=%s: %s", verified.transaction_id, error)
