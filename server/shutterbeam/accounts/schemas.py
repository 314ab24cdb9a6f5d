import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from shutterbeam.accounts.models import SignInMethod
from shutterbeam.core.schemas import Schema, SingleLine
from shutterbeam.core.translations import DEFAULT_LANGUAGE, Language

MAX_NAME_LENGTH = 80
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def normalize_email(value: object) -> object:
    """Ignore case, surrounding spaces and the full-width forms of a Japanese keyboard."""
    return unicodedata.normalize("NFKC", value).strip().lower() if isinstance(value, str) else value


def reject_nul(password: str) -> str:
    if "\0" in password:
        raise ValueError("password must not contain NUL characters")
    return password


Email = Annotated[EmailStr, BeforeValidator(normalize_email)]
DisplayName = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH), SingleLine]
Password = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH), AfterValidator(reject_nul)]
NewPassword = Annotated[Password, Field(min_length=MIN_PASSWORD_LENGTH)]


class Registration(Schema):
    email: Email
    password: NewPassword
    display_name: DisplayName
    language: Language = DEFAULT_LANGUAGE


class PasswordLogin(Schema):
    email: Email
    password: Password


class CodeLogin(Schema):
    """The result of a social sign-in redirect, with the PKCE verifier that started it."""

    code: str = Field(pattern=r"^[\w-]{1,128}$")
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")
    language: Language = DEFAULT_LANGUAGE


class MailRequest(Schema):
    email: Email


class ProfileUpdate(Schema):
    """Only the fields that are sent change."""

    display_name: DisplayName | None = None
    email: Email | None = None
    language: Language | None = None
    current_password: Password = Field(
        default="", description="Needed to change the address of an account with a password."
    )


class PasswordChange(Schema):
    current_password: Password
    new_password: NewPassword


class AccountDeletion(Schema):
    current_password: Password = Field(
        default="", description="Needed for an account with a password."
    )


class UserProfile(Schema):
    id: UUID
    display_name: str
    email: str
    is_email_verified: bool
    sign_in_method: SignInMethod
    language: Language
    credit_balance: int
    created_at: datetime


class SignInResult(Schema):
    token: str
    user: UserProfile


class ProviderList(Schema):
    providers: list[SignInMethod]
