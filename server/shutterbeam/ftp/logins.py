"""Checks a camera's username and password, and whether they are still valid later."""

from collections.abc import Set
from dataclasses import dataclass
from uuid import UUID

from limits import parse
from sqlalchemy import select

from shutterbeam.accounts.passwords import verify_password
from shutterbeam.core.database import create_session
from shutterbeam.core.rate_limits import get_rate_limiter
from shutterbeam.core.signing import compute_keyed_hash
from shutterbeam.events.models import Event
from shutterbeam.ftp.models import FtpCredential

# Only different wrong passwords count. A camera that keeps retrying an old password then does
# not lock out the other cameras, which share its username and its network's address.
WRONG_PASSWORD_LIMIT = parse("10 per 5 minutes")
REPEATED_PASSWORD_LIMIT = parse("1 per 5 minutes")


@dataclass(frozen=True)
class Login:
    credential_id: UUID
    password_version: int
    event: Event


def authenticate_camera(username: str, password: str, client_address: str) -> Login | None:
    """Case and outer spaces are ignored, because camera keyboards add them easily."""
    username = username.strip().lower()
    if not username.isalnum():
        return None
    with create_session() as database:
        query = select(FtpCredential, Event).join(Event).where(FtpCredential.username == username)
        row = database.execute(query).first()
    if row is None:
        return None
    credential, event = row
    if not check_password(credential, password.strip().lower(), client_address):
        return None
    return Login(credential.id, credential.password_version, event)


def check_password(credential: FtpCredential, password: str, client_address: str) -> bool:
    limiter = get_rate_limiter()
    address_key = create_limit_key(credential, f"address:{client_address}")
    password_key = create_limit_key(credential, f"password:{password}")
    if not limiter.test(WRONG_PASSWORD_LIMIT, address_key):
        return False
    if not limiter.test(REPEATED_PASSWORD_LIMIT, password_key):
        return False
    if password.isalnum() and verify_password(password, credential.password_hash):
        return True
    if limiter.hit(REPEATED_PASSWORD_LIMIT, password_key):
        limiter.hit(WRONG_PASSWORD_LIMIT, address_key)
    return False


def create_limit_key(credential: FtpCredential, value: str) -> str:
    """Keeps `value` out of Redis. A regenerated password starts with new limits."""
    return compute_keyed_hash(f"ftp:{credential.id}:{credential.password_version}:{value}")


def find_revoked_logins(logins: Set[Login]) -> set[Login]:
    """Return those whose credential was regenerated or deleted."""
    query = select(FtpCredential.id, FtpCredential.password_version).where(
        FtpCredential.id.in_({login.credential_id for login in logins})
    )
    with create_session() as database:
        versions = dict(database.execute(query).all())
    return {
        login for login in logins if versions.get(login.credential_id) != login.password_version
    }
