"""Single-use, expiring links that prove access to the user's mailbox."""

import secrets
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from shutterbeam.accounts.errors import InvalidLinkError
from shutterbeam.accounts.locking import lock_user
from shutterbeam.accounts.models import AccountLink, LinkPurpose, User
from shutterbeam.core.database import get_current_time
from shutterbeam.core.settings import get_settings

LINK_LIFETIMES = {
    LinkPurpose.DELETE_ACCOUNT: timedelta(hours=1),
    LinkPurpose.RESET_PASSWORD: timedelta(hours=1),
    LinkPurpose.VERIFY_EMAIL: timedelta(days=3),
}


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()


def create_link(database: Session, user_id: UUID, purpose: LinkPurpose) -> str:
    """Add a link to the caller's transaction and return its URL. Only a hash is stored."""
    token = secrets.token_urlsafe(32)
    database.add(
        AccountLink(
            user_id=user_id,
            purpose=purpose,
            token_hash=hash_token(token),
            expires_at=get_current_time() + LINK_LIFETIMES[purpose],
        )
    )
    return f"{get_settings().public_base_url}/account/{purpose}?token={token}"


def get_link_user(database: Session, purpose: LinkPurpose, token: str) -> User:
    """Return the user of a valid link without using the link up."""
    user = database.scalar(
        select(User)
        .join(AccountLink)
        .where(
            AccountLink.token_hash == hash_token(token),
            AccountLink.purpose == purpose,
            AccountLink.expires_at > get_current_time(),
        )
    )
    if user is None:
        raise InvalidLinkError(f"The {purpose} link is unknown, expired or already used")
    return user


def consume_link(database: Session, purpose: LinkPurpose, token: str) -> User:
    """Return the locked user, and delete all of their links of this purpose. Does not commit."""
    lock_user(database, get_link_user(database, purpose, token).id)
    # A concurrent request can have used the link while this one waited for the lock.
    user = get_link_user(database, purpose, token)
    database.execute(
        delete(AccountLink).where(AccountLink.user_id == user.id, AccountLink.purpose == purpose)
    )
    return user
