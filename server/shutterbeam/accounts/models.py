from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from shutterbeam.core.database import Record
from shutterbeam.core.translations import DEFAULT_LANGUAGE, Language


class SignInMethod(StrEnum):
    APPLE = "apple"
    EMAIL = "email"
    GOOGLE = "google"


def format_auth_subject(method: SignInMethod, identifier: str) -> str:
    """Return an account's key. `identifier` is an email address or the provider's `sub`."""
    return f"{method}:{identifier}"


class User(Record):
    __tablename__ = "users"

    auth_subject: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    # Not unique: accounts of different sign-in methods can share an address and stay separate.
    email: Mapped[str] = mapped_column(index=True)
    is_email_verified: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str | None]
    # Kept only to revoke the user's Sign in with Apple grant when the account is deleted.
    apple_refresh_token: Mapped[str | None]
    language: Mapped[Language] = mapped_column(Text, default=DEFAULT_LANGUAGE)
    # Always the sum of the user's credit_transactions; only credits.service changes it.
    credit_balance: Mapped[int] = mapped_column(default=0)

    @property
    def sign_in_method(self) -> SignInMethod:
        return SignInMethod(self.auth_subject.partition(":")[0])


class AuthSession(Record):
    """One signed-in device. Deleting the row revokes every token that names it."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class LinkPurpose(StrEnum):
    DELETE_ACCOUNT = "delete-account"
    RESET_PASSWORD = "reset-password"
    VERIFY_EMAIL = "verify-email"


class AccountLink(Record):
    """A single-use link that was mailed to the user's current address."""

    __tablename__ = "account_links"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    purpose: Mapped[LinkPurpose]
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
