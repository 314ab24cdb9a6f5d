import logging
from collections import defaultdict
from datetime import timedelta
from fractions import Fraction
from uuid import UUID

from babel.dates import format_date
from babel.numbers import format_decimal
from sqlalchemy import select, update

from shutterbeam.accounts.locking import lock_user
from shutterbeam.accounts.mail import MAIL_TASK_ERRORS, send_account_mail
from shutterbeam.accounts.models import User
from shutterbeam.core.database import create_session, get_current_time
from shutterbeam.core.tasks import DELIVERY_QUEUE, define_task
from shutterbeam.credits.errors import InvalidReceiptError
from shutterbeam.credits.models import Purchase, Store
from shutterbeam.credits.packs import CREDITS_BY_PRODUCT_ID
from shutterbeam.credits.purchases import apply_refund, find_purchase
from shutterbeam.credits.stores import google_play

logger = logging.getLogger(__name__)

STORE_NAMES = {Store.APPLE: "App Store", Store.GOOGLE: "Google Play"}
# The app consumes a purchase right after the grant; the server steps in only if it could not.
CONSUMPTION_DELAY = timedelta(minutes=5)


@define_task("credits.send_receipt", retry_on=MAIL_TASK_ERRORS)
def send_receipt(purchase_id: str) -> None:
    with create_session() as database:
        purchase = database.get(Purchase, UUID(purchase_id))
        if purchase is None:
            return
        user = database.get_one(User, purchase.user_id)
    details = {
        "receipt.credits": format_decimal(purchase.credits, locale=user.language),
        "receipt.date": f"{format_date(purchase.created_at, 'long', user.language)} (UTC)",
        "receipt.store": STORE_NAMES[purchase.store],
        "receipt.order": purchase.order_id or str(purchase.id),
    }
    send_account_mail(user.email, user.language, "receipt", details=details)


@define_task("credits.consume_play_purchases", every_seconds=300, queue=DELIVERY_QUEUE)
def consume_play_purchases() -> None:
    is_due = Purchase.created_at < get_current_time() - CONSUMPTION_DELAY
    with create_session() as database:
        purchases = database.scalars(
            select(Purchase).where(Purchase.needs_consumption, is_due)
        ).all()
        database.commit()
        for purchase in purchases:
            try:
                google_play.consume_purchase(purchase.product_id, purchase.transaction_id)
            except InvalidReceiptError as error:
                logger.warning("Could not consume purchase_id=%s: %s", purchase.id, error)
            database.execute(
                update(Purchase).where(Purchase.id == purchase.id).values(needs_consumption=False)
            )
            database.commit()


def calculate_refunded_share(purchase: Purchase, voided_quantities: list[int | None]) -> Fraction:
    """A quantity of None means that all that remained of the purchase was refunded."""
    if None in voided_quantities:
        return Fraction(1)
    voided_credits = (
        sum(filter(None, voided_quantities)) * CREDITS_BY_PRODUCT_ID[purchase.product_id]
    )
    # Earlier partial refunds can have left the 30 days that Google lists.
    refunded_credits = max(voided_credits, purchase.refunded_credits)
    return min(Fraction(refunded_credits, purchase.credits), Fraction(1))


@define_task("credits.synchronize_play_refunds", every_seconds=3600, queue=DELIVERY_QUEUE)
def synchronize_play_refunds() -> None:
    if not google_play.is_configured():
        return
    quantities_by_token: defaultdict[str, list[int | None]] = defaultdict(list)
    for voided in google_play.iterate_voided_purchases():
        quantities_by_token[voided.purchase_token].append(voided.voided_quantity)

    for token, voided_quantities in quantities_by_token.items():
        with create_session() as database:
            purchase = find_purchase(database, Store.GOOGLE, token)
            if purchase is None:
                continue
            user = lock_user(database, purchase.user_id)
            database.refresh(purchase)
            share = calculate_refunded_share(purchase, voided_quantities)
            apply_refund(database, user, purchase, share, get_current_time())
            database.commit()
