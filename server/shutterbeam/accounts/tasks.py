from uuid import UUID

import httpx
from sqlalchemy import delete, or_, select

from shutterbeam.accounts.links import create_link
from shutterbeam.accounts.mail import MAIL_TASK_ERRORS, send_account_mail
from shutterbeam.accounts.models import AccountLink, AuthSession, LinkPurpose, User
from shutterbeam.accounts.social.providers import revoke_apple_grant
from shutterbeam.core.database import create_session, get_current_time
from shutterbeam.core.outages import OUTAGE_ERRORS
from shutterbeam.core.tasks import BULK_QUEUE, DELIVERY_QUEUE, define_task, enqueue_task
from shutterbeam.core.translations import Language


@define_task("accounts.send_link_mails", retry_on=OUTAGE_ERRORS)
def send_link_mails(purpose: str, email: str) -> None:
    """Enqueue one mail for each account at `email`; they differ in their sign-in method.

    The unconfirmed contact address of a social account can be a stranger's, so it gets none.
    """
    is_trusted = or_(User.password_hash.is_not(None), User.is_email_verified)
    with create_session() as database:
        user_ids = database.scalars(select(User.id).where(User.email == email, is_trusted)).all()
    for user_id in user_ids:
        enqueue_task("accounts.send_link_mail", purpose, user_id, queue=DELIVERY_QUEUE)


@define_task("accounts.send_link_mail", retry_on=MAIL_TASK_ERRORS)
def send_link_mail(purpose: str, user_id: str) -> None:
    """The link is created here, so that its token never passes through the broker."""
    with create_session() as database:
        # The lock keeps the address from changing before the link is committed.
        user = database.get(User, UUID(user_id), with_for_update={"read": True})
        if user is None:
            return
        has_no_password = purpose == LinkPurpose.RESET_PASSWORD and user.password_hash is None
        url = None if has_no_password else create_link(database, user.id, LinkPurpose(purpose))
        database.commit()
    name = f"no-password-{user.sign_in_method}" if has_no_password else purpose
    send_account_mail(user.email, user.language, name, action_url=url)


@define_task("accounts.send_notice", retry_on=MAIL_TASK_ERRORS)
def send_notice(name: str, email: str, language: Language) -> None:
    send_account_mail(email, language, name)


@define_task("accounts.revoke_apple_token", retry_on=(httpx.HTTPError,))
def revoke_apple_token(refresh_token: str) -> None:
    revoke_apple_grant(refresh_token)


@define_task("accounts.delete_expired_records", every_seconds=3600, queue=BULK_QUEUE)
def delete_expired_records() -> None:
    now = get_current_time()
    with create_session() as database:
        database.execute(delete(AuthSession).where(AuthSession.expires_at < now))
        database.execute(delete(AccountLink).where(AccountLink.expires_at < now))
        database.commit()
