"""A guest's way through LINE Login."""

import logging
import secrets
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from shutterbeam.core.database import get_current_time
from shutterbeam.core.translations import Language
from shutterbeam.events.models import Event
from shutterbeam.faces.models import GuestFace
from shutterbeam.line import login_client
from shutterbeam.line.availability import require_delivery_on
from shutterbeam.line.errors import LineLoginNotFoundError
from shutterbeam.line.links import link_account
from shutterbeam.line.login_client import LineIdentity
from shutterbeam.line.models import LineLogin

logger = logging.getLogger(__name__)

LOGIN_LIFETIME = timedelta(minutes=30)


class LoginOutcome(StrEnum):
    CANCELLED = "cancelled"
    FAILED = "failed"
    LINKED = "linked"
    UNCONFIRMED = "unconfirmed"


@dataclass(frozen=True)
class Callback:
    """What LINE put in the callback's URL, and the state in the browser's own cookie."""

    state: str
    code: str
    error: str
    browser_state: str


@dataclass(frozen=True)
class PendingLogin:
    login: LineLogin
    guest_face: GuestFace
    event: Event


def generate_secret() -> str:
    """LINE requires an alphanumeric state, and a PKCE verifier of at least 43 characters."""
    return secrets.token_hex(32)


def start_login(
    database: Session, event: Event, guest_face: GuestFace, language: Language
) -> LineLogin:
    require_delivery_on(event)
    login = LineLogin(
        guest_face_id=guest_face.id,
        language=language,
        state=generate_secret(),
        nonce=generate_secret(),
        code_verifier=generate_secret(),
    )
    database.add(login)
    database.commit()
    return login


def lock_login(database: Session, condition: ColumnElement[bool]) -> PendingLogin | None:
    row = database.execute(
        select(LineLogin, GuestFace, Event)
        .join(GuestFace, GuestFace.id == LineLogin.guest_face_id)
        .join(Event, Event.id == GuestFace.event_id)
        .where(condition, LineLogin.created_at > get_current_time() - LOGIN_LIFETIME)
        .with_for_update(of=LineLogin)
    ).first()
    return PendingLogin(*row) if row else None


def consume_state(database: Session, state: str) -> PendingLogin | None:
    pending = lock_login(database, LineLogin.state == state) if state.isalnum() else None
    if pending:
        pending.login.state = None
    database.commit()
    return pending


def finish_login(database: Session, callback: Callback) -> tuple[PendingLogin, LoginOutcome]:
    pending = consume_state(database, callback.state)
    if pending is None:
        # A failed auto login returns with another state. Its code is never redeemed.
        if own_login := consume_state(database, callback.browser_state):
            return own_login, LoginOutcome.FAILED
        raise LineLoginNotFoundError("state is unknown, expired or already used")
    if callback.error:
        is_cancelled = callback.error.lower() == "access_denied"
        return pending, LoginOutcome.CANCELLED if is_cancelled else LoginOutcome.FAILED

    try:
        identity = login_client.fetch_identity(pending.login, callback.code)
    except login_client.LOGIN_ERRORS as error:
        logger.warning("LINE Login failed: %r", error)
        return pending, LoginOutcome.FAILED
    if callback.browser_state == callback.state:
        link_account(database, pending.guest_face, identity, pending.login.language)
        return pending, LoginOutcome.LINKED
    # Someone else may have started this login and passed its URL on.
    pending.login.identity = identity.model_dump()
    pending.login.confirmation_token = generate_secret()
    database.commit()
    return pending, LoginOutcome.UNCONFIRMED


def get_unconfirmed_login(database: Session, token: str) -> tuple[PendingLogin, LineIdentity]:
    has_token = LineLogin.confirmation_token == token
    pending = lock_login(database, has_token) if token.isalnum() else None
    if pending is None:
        raise LineLoginNotFoundError("The confirmation token is unknown, expired or already used")
    return pending, LineIdentity.model_validate(pending.login.identity)


def answer_confirmation(database: Session, token: str, *, is_confirmed: bool) -> PendingLogin:
    pending, identity = get_unconfirmed_login(database, token)
    database.delete(pending.login)
    database.commit()
    if is_confirmed:
        link_account(database, pending.guest_face, identity, pending.login.language)
    return pending


def delete_expired_logins(database: Session) -> None:
    database.execute(
        delete(LineLogin).where(LineLogin.created_at <= get_current_time() - LOGIN_LIFETIME)
    )
    database.commit()
