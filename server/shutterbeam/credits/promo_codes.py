import unicodedata
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shutterbeam.accounts.locking import lock_user
from shutterbeam.core.database import get_current_time
from shutterbeam.credits.errors import (
    PromoCodeAlreadyUsedError,
    PromoCodeExpiredError,
    PromoCodeUnknownError,
    PromoCodeUsedUpError,
)
from shutterbeam.credits.models import CreditTransaction, PromoCode, TransactionKind
from shutterbeam.credits.schemas import CreditGrant
from shutterbeam.credits.service import grant_credits


def normalize_code(code: str) -> str:
    """Ignore case, spaces, full-width forms and the invisible characters of pasted text."""
    return "".join(
        character
        for character in unicodedata.normalize("NFKC", code).upper()
        if character.isprintable() and not character.isspace()
    )


def create_promo_code(
    database: Session, code: str, credits: int, max_uses: int, expires_at: datetime
) -> bool:
    """Return False, and change nothing, if the code exists."""
    promo_code_id = database.scalar(
        insert(PromoCode)
        .values(
            code=normalize_code(code), credits=credits, max_uses=max_uses, expires_at=expires_at
        )
        .on_conflict_do_nothing()
        .returning(PromoCode.id)
    )
    database.commit()
    return promo_code_id is not None


def redeem_promo_code(database: Session, user_id: UUID, typed_code: str) -> CreditGrant:
    code = normalize_code(typed_code)
    user = lock_user(database, user_id)
    promo_code = database.scalar(
        select(PromoCode)
        .where(PromoCode.code == code)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    if promo_code is None:
        raise PromoCodeUnknownError(f"Promo code {code} is unknown")
    has_entry = exists().where(
        CreditTransaction.user_id == user_id,
        CreditTransaction.kind == TransactionKind.PROMO,
        CreditTransaction.reference == code,
    )
    if database.scalar(select(has_entry)):
        raise PromoCodeAlreadyUsedError(f"Promo code {code} was already used by this user")
    if promo_code.expires_at <= get_current_time():
        raise PromoCodeExpiredError(f"Promo code {code} has expired")
    if promo_code.use_count >= promo_code.max_uses:
        raise PromoCodeUsedUpError(f"Promo code {code} has reached its maximum uses")

    promo_code.use_count += 1
    grant_credits(database, user, promo_code.credits, reference=code, label=code)
    database.commit()
    return CreditGrant(credits=promo_code.credits, balance=user.credit_balance)
