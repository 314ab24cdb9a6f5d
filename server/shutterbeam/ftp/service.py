"""Creates, regenerates and deletes the FTP credential of an event."""

import secrets
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from shutterbeam.accounts.locking import lock_user
from shutterbeam.accounts.passwords import hash_password
from shutterbeam.core.ownership import get_owned_record
from shutterbeam.core.pagination import PageRequest, RecordPage, fetch_page
from shutterbeam.events.service import get_owned_event
from shutterbeam.ftp.errors import CredentialExistsError, CredentialNotFoundError
from shutterbeam.ftp.models import FtpCredential
from shutterbeam.ftp.refusals import clear_refusals, group_refusals
from shutterbeam.ftp.schemas import FtpCredentialResponse, FtpCredentialWithPassword
from shutterbeam.ftp.settings import get_ftp_settings

# Leaves out 0, 1, i, l and o, which are easy to confuse on a camera's screen.
ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"
USERNAME_LENGTH = 8
PASSWORD_LENGTH = 12
ROOT_DIRECTORY = "/"


def generate_code(length: int) -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(length))


def get_owned_credential(database: Session, credential_id: UUID, user_id: UUID) -> FtpCredential:
    return get_owned_record(
        database, FtpCredential, credential_id, user_id, CredentialNotFoundError
    )


def list_credentials(
    database: Session, user_id: UUID, event_id: UUID | None, page: PageRequest
) -> RecordPage[FtpCredential]:
    query = select(FtpCredential).where(FtpCredential.owner_id == user_id)
    if event_id:
        get_owned_event(database, event_id, user_id)
        query = query.where(FtpCredential.event_id == event_id)
    return fetch_page(database, query, [FtpCredential.created_at, FtpCredential.id], page)


def create_credential(
    database: Session, user_id: UUID, event_id: UUID
) -> FtpCredentialWithPassword:
    password = generate_code(PASSWORD_LENGTH)
    credential = FtpCredential(
        owner_id=user_id,
        event_id=event_id,
        username=generate_code(USERNAME_LENGTH),
        password_hash=hash_password(password),
    )
    lock_user(database, user_id)
    get_owned_event(database, event_id, user_id)
    if database.scalar(select(FtpCredential.id).where(FtpCredential.event_id == event_id)):
        raise CredentialExistsError(f"Event {event_id} already has an FTP credential")
    database.add(credential)
    database.commit()
    return describe_with_password(database, credential, password)


def regenerate_password(database: Session, credential_id: UUID) -> FtpCredentialWithPassword:
    """The username stays, so that only one field has to be entered on the camera again."""
    password = generate_code(PASSWORD_LENGTH)
    credential = database.scalar(
        update(FtpCredential)
        .where(FtpCredential.id == credential_id)
        .values(
            password_hash=hash_password(password),
            password_version=FtpCredential.password_version + 1,
        )
        .returning(FtpCredential)
        .execution_options(populate_existing=True)
    )
    if credential is None:
        raise CredentialNotFoundError(f"FtpCredential {credential_id} does not exist")
    database.commit()
    return describe_with_password(database, credential, password)


def delete_credential(database: Session, credential: FtpCredential) -> None:
    database.execute(delete(FtpCredential).where(FtpCredential.id == credential.id))
    clear_refusals(database, credential.event_id)


def describe_credentials(
    database: Session, credentials: Sequence[FtpCredential]
) -> list[FtpCredentialResponse]:
    settings = get_ftp_settings()
    refusals = group_refusals(database, [credential.event_id for credential in credentials])
    return [
        FtpCredentialResponse(
            id=credential.id,
            event_id=credential.event_id,
            host=settings.ftp_public_host,
            port=settings.ftp_port,
            username=credential.username,
            password_version=credential.password_version,
            directory=ROOT_DIRECTORY,
            last_upload_at=credential.last_upload_at,
            refusals=refusals[credential.event_id],
            created_at=credential.created_at,
        )
        for credential in credentials
    ]


def describe_with_password(
    database: Session, credential: FtpCredential, password: str
) -> FtpCredentialWithPassword:
    [response] = describe_credentials(database, [credential])
    return FtpCredentialWithPassword(**dict(response), password=password)
