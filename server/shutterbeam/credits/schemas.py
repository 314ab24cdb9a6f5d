from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shutterbeam.core.schemas import Schema, SingleLine
from shutterbeam.credits.models import Store, TransactionKind


class CreditBalance(Schema):
    balance: int
    is_low: bool = Field(description="Whether the app should suggest buying credits.")


class CreditGrant(Schema):
    credits: int = Field(description="What this request added: 0 for a repeated purchase.")
    balance: int


class PromoRedemption(Schema):
    code: Annotated[str, Field(min_length=1, max_length=64), SingleLine]


class LedgerEntry(Schema):
    """One transaction, or all the usage of one event on one day."""

    id: str
    kind: TransactionKind
    amount: int
    label: str | None
    event_id: UUID | None
    created_at: datetime = Field(description="For usage, the time of the day's last photo.")


class CreditPack(Schema):
    product_id: str
    credits: int


class CreditPackList(Schema):
    packs: list[CreditPack]


class PurchaseSubmission(Schema):
    store: Store
    product_id: str = Field(pattern=r"^[A-Za-z0-9._]{1,150}$")
    receipt: str = Field(
        max_length=20_000,
        pattern=r"^[A-Za-z0-9_][A-Za-z0-9._-]*$",
        description="Apple's signed transaction (JWS) or Google's purchase token.",
    )


class AppStoreNotification(Schema):
    signed_payload: str = Field(max_length=50_000)
