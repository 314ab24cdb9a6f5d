"""The credit ledger. These functions need the user from lock_user, and do not commit."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shutterbeam.accounts.models import User
from shutterbeam.credits.models import CreditTransaction, TransactionKind
from shutterbeam.notifications.models import NotificationKind
from shutterbeam.notifications.service import record_notification

LOW_BALANCE = 50
# The second warning also reaches a user whose balance was never above LOW_BALANCE.
WARNING_BALANCES = (LOW_BALANCE, 5)


def add_ledger_entry(
    database: Session,
    user: User,
    kind: TransactionKind,
    amount: int,
    reference: str,
    *,
    label: str | None = None,
    event_id: UUID | None = None,
) -> bool:
    """Write an entry and change the balance by `amount`.

    Returns False, and changes nothing, if the user has an entry of this `kind` and `reference`.
    """
    entry_id = database.scalar(
        insert(CreditTransaction)
        .values(
            user_id=user.id,
            kind=kind,
            amount=amount,
            reference=reference,
            label=label,
            event_id=event_id,
        )
        .on_conflict_do_nothing()
        .returning(CreditTransaction.id)
    )
    if entry_id is None:
        return False
    user.credit_balance += amount
    return True


def grant_credits(
    database: Session, user: User, amount: int, reference: str, label: str | None = None
) -> bool:
    """Give free credits, once per `reference`."""
    return add_ledger_entry(database, user, TransactionKind.PROMO, amount, reference, label=label)


def charge_photo(
    database: Session, user: User, event_id: UUID, event_name: str, photo_id: UUID
) -> None:
    """Take 1 credit for a photo that became ready, once per `photo_id`."""
    is_charged = add_ledger_entry(
        database,
        user,
        TransactionKind.USAGE,
        -1,
        str(photo_id),
        label=event_name,
        event_id=event_id,
    )
    if is_charged and user.credit_balance in WARNING_BALANCES:
        record_notification(database, user.id, NotificationKind.CREDITS_LOW)
