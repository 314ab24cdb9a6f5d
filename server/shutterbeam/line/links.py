"""The link between a guest and a LINE account."""

import logging
from datetime import datetime, timedelta

import httpx
from sqlalchemy import delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shutterbeam.core.database import get_current_time
from shutterbeam.core.translations import Language
from shutterbeam.events.models import Event
from shutterbeam.faces.models import GuestFace
from shutterbeam.faces.retention import lock_open_event
from shutterbeam.faces.service import announce_matches
from shutterbeam.line import login_client
from shutterbeam.line.availability import is_delivery_on
from shutterbeam.line.login_client import LineIdentity
from shutterbeam.line.models import LineAccount
from shutterbeam.line.schemas import GuestLink, LinkState
from shutterbeam.line.settings import get_line_settings

logger = logging.getLogger(__name__)

DEAUTHORIZATION_BATCH_SIZE = 100
# LINE's refresh tokens expire this long after the login.
REFRESH_TOKEN_LIFETIME = timedelta(days=90)


def describe_link(database: Session, event: Event, guest_face: GuestFace) -> GuestLink:
    account = guest_face.line_user_id and database.get(LineAccount, guest_face.line_user_id)
    is_on = is_delivery_on(event)
    if not account:
        return GuestLink(state=LinkState.UNLINKED if is_on else LinkState.UNAVAILABLE)
    state = LinkState.LINKED if account.is_friend else LinkState.NOT_FRIEND
    return GuestLink(state=state if is_on else LinkState.PAUSED, display_name=account.display_name)


def link_account(
    database: Session, guest_face: GuestFace, identity: LineIdentity, language: Language
) -> None:
    """Link the account to this guest, instead of any other guest of the same event."""
    now = get_current_time()
    values = identity.model_dump() | {
        "language": language,
        "linked_at": now,
        "friendship_updated_at": now,
    }
    lock_open_event(database, guest_face.event_id)
    database.execute(
        insert(LineAccount)
        .values(values)
        .on_conflict_do_update(index_elements=[LineAccount.line_user_id], set_=values)
    )
    database.execute(
        update(GuestFace)
        .where(GuestFace.event_id == guest_face.event_id)
        .where(GuestFace.line_user_id == identity.line_user_id)
        .values(line_user_id=None)
    )
    set_line_user(database, guest_face, identity.line_user_id)
    database.commit()
    announce_matches(guest_face.event_id)


def unlink_account(database: Session, guest_face: GuestFace) -> None:
    lock_open_event(database, guest_face.event_id)
    set_line_user(database, guest_face, None)
    database.commit()


def set_line_user(database: Session, guest_face: GuestFace, line_user_id: str | None) -> None:
    """Has no effect if the guest's face data was deleted after `guest_face` was loaded."""
    database.execute(
        update(GuestFace).where(GuestFace.id == guest_face.id).values(line_user_id=line_user_id)
    )


def record_friendship(
    database: Session, line_user_id: str, is_friend: bool, changed_at: datetime
) -> None:
    """Repeated and outdated changes, and those of users who are not linked, have no effect."""
    database.execute(
        update(LineAccount)
        .where(LineAccount.line_user_id == line_user_id)
        .where(LineAccount.friendship_updated_at < changed_at)
        .values(is_friend=is_friend, friendship_updated_at=changed_at)
    )
    event_ids = database.scalars(
        select(GuestFace.event_id).where(GuestFace.line_user_id == line_user_id)
    ).all()
    database.commit()
    for event_id in event_ids:
        announce_matches(event_id)


def can_deauthorize(account: LineAccount) -> bool:
    is_token_valid = get_current_time() - account.linked_at < REFRESH_TOKEN_LIFETIME
    return get_line_settings().has_channel and is_token_valid


def delete_unlinked_accounts(database: Session) -> None:
    """Deauthorize and delete the accounts without a link, however their last link ended."""
    is_unlinked = ~exists().where(GuestFace.line_user_id == LineAccount.line_user_id)
    accounts = database.scalars(
        select(LineAccount).where(is_unlinked).limit(DEAUTHORIZATION_BATCH_SIZE)
    ).all()
    database.commit()
    for account in accounts:
        try:
            if can_deauthorize(account):
                login_client.deauthorize_user(account.refresh_token)
        except login_client.LOGIN_ERRORS as error:
            logger.warning("Deauthorization failed and will be retried: %r", error)
            # Each further account would wait for the same timeout.
            if isinstance(error, httpx.TransportError):
                return
            continue
        database.execute(
            delete(LineAccount).where(
                LineAccount.line_user_id == account.line_user_id,
                # Keeps an account that was linked again in the meantime.
                LineAccount.linked_at == account.linked_at,
            )
        )
        database.commit()
