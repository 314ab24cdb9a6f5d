from uuid import UUID

from sqlalchemy.orm import Session

from shutterbeam.accounts.errors import UnauthorizedError
from shutterbeam.accounts.models import User


def lock_user(database: Session, user_id: UUID) -> User:
    """Lock the user's row until the transaction ends, and return its current values.

    FOR NO KEY UPDATE does not block inserts of rows that reference the user.
    Raises UnauthorizedError if the account was deleted.
    """
    database.flush()
    user = database.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user is None:
        raise UnauthorizedError(f"User {user_id} was deleted")
    return user


def lock_caller(database: Session, caller: User) -> User:
    """Lock the detached `caller`, unless a password change has since revoked their token.

    Otherwise a request that began with the old password could undo a reset.
    """
    user = lock_user(database, caller.id)
    if user.password_hash != caller.password_hash:
        raise UnauthorizedError("The session token was revoked by a password change")
    return user
