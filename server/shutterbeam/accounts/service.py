"""Registration, password sign-in and changes to an account."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from shutterbeam.accounts.deletion import delete_account
from shutterbeam.accounts.errors import (
    EmailTakenError,
    IncorrectPasswordError,
    InvalidCredentialsError,
)
from shutterbeam.accounts.links import consume_link
from shutterbeam.accounts.locking import lock_caller, lock_user
from shutterbeam.accounts.models import (
    AccountLink,
    AuthSession,
    LinkPurpose,
    SignInMethod,
    User,
    format_auth_subject,
)
from shutterbeam.accounts.notices import enqueue_notice
from shutterbeam.accounts.passwords import hash_password, verify_password
from shutterbeam.accounts.schemas import (
    PasswordChange,
    PasswordLogin,
    ProfileUpdate,
    Registration,
    SignInResult,
    UserProfile,
)
from shutterbeam.accounts.sessions import start_session
from shutterbeam.accounts.settings import get_account_settings
from shutterbeam.core.rate_limits import enforce_rate_limit
from shutterbeam.core.tasks import DELIVERY_QUEUE, enqueue_task


def sign_in_user(database: Session, user: User) -> SignInResult:
    token = start_session(database, user)
    database.commit()
    return SignInResult(token=token, user=UserProfile.model_validate(user))


def flush_unique_email(database: Session) -> None:
    try:
        database.flush()
    except IntegrityError as error:
        raise EmailTakenError("An account with this email address exists") from error


def request_link_mail(purpose: LinkPurpose, email: str, client_address: str) -> None:
    """Mail a link to the accounts at `email`.

    The task looks them up, so that neither the response nor its timing shows whether one exists.
    """
    settings = get_account_settings()
    enforce_rate_limit(settings.account_mail_address_limit, "link-mail-address", client_address)
    enforce_rate_limit(settings.account_mail_limit, "link-mail", purpose, email)
    enqueue_task("accounts.send_link_mails", purpose, email, queue=DELIVERY_QUEUE)


def enqueue_verification_mail(user: User) -> None:
    enqueue_task("accounts.send_link_mail", LinkPurpose.VERIFY_EMAIL, user.id, queue=DELIVERY_QUEUE)


def resend_verification_mail(user: User) -> None:
    enforce_rate_limit(get_account_settings().account_mail_limit, "verification-mail", user.id)
    enqueue_verification_mail(user)


def register_user(database: Session, registration: Registration) -> SignInResult:
    user = User(
        auth_subject=format_auth_subject(SignInMethod.EMAIL, registration.email),
        display_name=registration.display_name,
        email=registration.email,
        password_hash=hash_password(registration.password),
        language=registration.language,
    )
    database.add(user)
    flush_unique_email(database)
    result = sign_in_user(database, user)
    enqueue_verification_mail(user)
    return result


def log_in_with_password(database: Session, login: PasswordLogin) -> SignInResult:
    auth_subject = format_auth_subject(SignInMethod.EMAIL, login.email)
    enforce_rate_limit(get_account_settings().password_attempt_limit, "password", auth_subject)
    user = database.scalar(select(User).where(User.auth_subject == auth_subject))
    # Return the connection to the pool during the slow hash comparison.
    database.commit()
    password_hash = user.password_hash if user else None
    is_valid = verify_password(login.password, password_hash)
    # The second look under the lock refuses a password that was changed during the comparison.
    if user is None or not is_valid or lock_user(database, user.id).password_hash != password_hash:
        raise InvalidCredentialsError("The email address or password is incorrect")
    return sign_in_user(database, user)


def confirm_password(user: User, current_password: str) -> None:
    enforce_rate_limit(get_account_settings().password_attempt_limit, "password", user.auth_subject)
    if not verify_password(current_password, user.password_hash):
        raise IncorrectPasswordError("currentPassword is incorrect")


def delete_links(database: Session, user_id: UUID, *purposes: LinkPurpose) -> None:
    database.execute(
        delete(AccountLink).where(AccountLink.user_id == user_id, AccountLink.purpose.in_(purposes))
    )


def update_profile(database: Session, user: User, update: ProfileUpdate) -> User:
    """For an account with a password, the contact address is also the sign-in address."""
    previous_email = user.email
    new_email = update.email if update.email != previous_email else None
    if new_email:
        if user.sign_in_method is SignInMethod.EMAIL:
            confirm_password(user, update.current_password)
        enforce_rate_limit(get_account_settings().account_mail_limit, "verification-mail", user.id)

    user = lock_caller(database, user)
    user.display_name = update.display_name or user.display_name
    user.language = update.language or user.language
    if new_email:
        delete_links(database, user.id, *LinkPurpose)
        user.email = new_email
        user.is_email_verified = False
        if user.sign_in_method is SignInMethod.EMAIL:
            user.auth_subject = format_auth_subject(SignInMethod.EMAIL, new_email)
    flush_unique_email(database)
    database.commit()
    if new_email:
        enqueue_verification_mail(user)
        enqueue_notice("email-changed", previous_email, user.language)
    return user


def replace_password(database: Session, user: User, password_hash: str) -> None:
    """Set the locked user's password, and revoke all of their sessions and reset links."""
    user.password_hash = password_hash
    database.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    delete_links(database, user.id, LinkPurpose.RESET_PASSWORD)


def change_password(database: Session, user: User, change: PasswordChange) -> SignInResult:
    """Return a new token for the calling device; every earlier token stops working."""
    confirm_password(user, change.current_password)
    password_hash = hash_password(change.new_password)
    user = lock_caller(database, user)
    replace_password(database, user, password_hash)
    result = sign_in_user(database, user)
    enqueue_notice("password-changed", user.email, user.language)
    return result


def delete_own_account(database: Session, user: User, current_password: str) -> None:
    if user.sign_in_method is SignInMethod.EMAIL:
        confirm_password(user, current_password)
    delete_account(database, lock_caller(database, user).id)


def reset_password(database: Session, token: str, new_password: str) -> None:
    user = consume_link(database, LinkPurpose.RESET_PASSWORD, token)
    replace_password(database, user, hash_password(new_password))
    user.is_email_verified = True
    database.commit()
    enqueue_notice("password-changed", user.email, user.language)


def verify_email(database: Session, token: str) -> None:
    consume_link(database, LinkPurpose.VERIFY_EMAIL, token).is_email_verified = True
    database.commit()
