from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from shutterbeam.accounts.dependencies import CurrentUser
from shutterbeam.core.database import Database
from shutterbeam.core.errors import ForbiddenError, RateLimitedError, describe_errors
from shutterbeam.core.pagination import RequestedPage
from shutterbeam.core.rate_limits import enforce_rate_limit
from shutterbeam.core.schemas import Page
from shutterbeam.events.errors import EventNotFoundError
from shutterbeam.ftp import refusals, service
from shutterbeam.ftp.errors import CredentialExistsError, CredentialNotFoundError
from shutterbeam.ftp.models import FtpCredential
from shutterbeam.ftp.schemas import (
    FtpCredentialCreate,
    FtpCredentialResponse,
    FtpCredentialWithPassword,
)

# Each new password costs one bcrypt hash.
NEW_PASSWORD_LIMIT = "60/minute"

router = APIRouter(
    prefix="/ftp",
    tags=["ftp"],
    responses=describe_errors(ForbiddenError, EventNotFoundError, CredentialNotFoundError),
)


def resolve_owned_credential(
    credential_id: UUID, user: CurrentUser, database: Database
) -> FtpCredential:
    return service.get_owned_credential(database, credential_id, user.id)


OwnedCredential = Annotated[FtpCredential, Depends(resolve_owned_credential)]


@router.get("")
def list_ftp_credentials(
    user: CurrentUser,
    database: Database,
    page: RequestedPage,
    event_id: Annotated[UUID | None, Query(alias="eventId")] = None,
) -> Page[FtpCredentialResponse]:
    credentials = service.list_credentials(database, user.id, event_id, page)
    items = service.describe_credentials(database, credentials.items)
    return Page(items=items, cursor=credentials.cursor, has_more=credentials.has_more)


@router.post(
    "", status_code=201, responses=describe_errors(CredentialExistsError, RateLimitedError)
)
def create_ftp_credential(
    fields: FtpCredentialCreate, user: CurrentUser, database: Database
) -> FtpCredentialWithPassword:
    enforce_rate_limit(NEW_PASSWORD_LIMIT, "ftp_password", user.id)
    return service.create_credential(database, user.id, fields.event_id)


@router.get("/{credential_id}")
def get_ftp_credential(credential: OwnedCredential, database: Database) -> FtpCredentialResponse:
    return service.describe_credentials(database, [credential])[0]


@router.put("/{credential_id}", responses=describe_errors(RateLimitedError))
def regenerate_ftp_password(
    credential: OwnedCredential, database: Database
) -> FtpCredentialWithPassword:
    """Replaces the password, which ends the connections that used the previous one."""
    enforce_rate_limit(NEW_PASSWORD_LIMIT, "ftp_password", credential.owner_id)
    return service.regenerate_password(database, credential.id)


@router.delete("/{credential_id}", status_code=204)
def delete_ftp_credential(credential: OwnedCredential, database: Database) -> None:
    service.delete_credential(database, credential)


@router.delete("/{credential_id}/refusals", status_code=204)
def clear_ftp_refusals(credential: OwnedCredential, database: Database) -> None:
    refusals.clear_refusals(database, credential.event_id)
