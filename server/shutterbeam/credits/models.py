from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shutterbeam.core.database import Record


class TransactionKind(StrEnum):
    PROMO = "promo"
    PURCHASE = "purchase"
    REFUND = "refund"
    USAGE = "usage"


class CreditTransaction(Record):
    """One entry of a user's append-only ledger."""

    __tablename__ = "credit_transactions"
    __table_args__ = (UniqueConstraint("user_id", "kind", "reference"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[TransactionKind]
    amount: Mapped[int]
    # The photo id, promo code or store transaction, which makes each entry idempotent.
    reference: Mapped[str]
    # The event's name, the promo code or the operator's note.
    label: Mapped[str | None]
    # No foreign key: the ledger outlives its events.
    event_id: Mapped[UUID | None]


class PromoCode(Record):
    """The users who redeemed a code are those with a `promo` entry that references it."""

    __tablename__ = "promo_codes"
    __table_args__ = (CheckConstraint("use_count <= max_uses", name="use_count"),)

    code: Mapped[str] = mapped_column(unique=True)
    credits: Mapped[int]
    expires_at: Mapped[datetime]
    max_uses: Mapped[int]
    use_count: Mapped[int] = mapped_column(default=0)


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class Purchase(Record):
    """A store transaction whose credits were granted."""

    __tablename__ = "purchases"
    __table_args__ = (UniqueConstraint("store", "transaction_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    store: Mapped[Store]
    # Apple's transactionId or Google's purchaseToken.
    transaction_id: Mapped[str]
    # The number that the store shows to the customer.
    order_id: Mapped[str | None]
    product_id: Mapped[str]
    credits: Mapped[int]
    refunded_credits: Mapped[int] = mapped_column(default=0)
    # When the store reported refunded_credits; older reports are ignored.
    refund_reported_at: Mapped[datetime | None]
    # Google Play refunds a purchase that is not consumed within 3 days.
    needs_consumption: Mapped[bool] = mapped_column(default=False)
