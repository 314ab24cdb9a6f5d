from dataclasses import dataclass
from datetime import datetime
from fractions import Fraction

from shutterbeam.credits.models import Store


@dataclass(frozen=True)
class VerifiedPurchase:
    """What a store itself states about a paid transaction."""

    store: Store
    transaction_id: str
    order_id: str | None
    product_id: str
    quantity: int
    # The user id that the app attached when it started the purchase.
    account_id: str | None
    is_test: bool
    refunded_share: Fraction
    reported_at: datetime
    needs_consumption: bool = False
