"""Session tokens: JWTs that name a row of auth_sessions, so that they can be revoked."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from jose import JWTError, jwt
from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from shutterbeam.accounts.errors import UnauthorizedError
from shutterbeam.accounts.models import AuthSession, User
from shutterbeam.core.database import get_current_time
from shutterbeam.core.settings import get_settings

TOKEN_LIFETIME = timedelta(days=30)
RENEWAL_AGE = timedelta(days=1)
ALGORITHM = "HS256"
AUDIENCE = "shutterbeam-app"


@dataclass(frozen=True)
class Caller:
    user: User
    session_id: UUID
    renewed_token: str | None


def encode_token(user_id: UUID, session_id: UUID) -> str:
    now = get_current_time()
    claims = {
        "aud": AUDIENCE,
        "sub": str(user_id),
        "sid": str(session_id),
        "iat": now,
        "exp": now + TOKEN_LIFETIME,
    }
    return str(jwt.encode(claims, get_settings().secret_key.get_secret_value(), ALGORITHM))


def start_session(database: Session, user: User) -> str:
    """Add a session to the caller's transaction and return its token."""
    session = AuthSession(user_id=user.id, expires_at=get_current_time() + TOKEN_LIFETIME)
    database.add(session)
    database.flush()
    return encode_token(user.id, session.id)


def authenticate_token(database: Session, token: str) -> Caller:
    """Return the token's user. A token older than RENEWAL_AGE gets a replacement."""
    try:
        claims = jwt.decode(
            token,
            get_settings().secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require_aud": True, "require_exp": True, "require_iat": True},
        )
    except JWTError as error:
        raise UnauthorizedError("The session token is invalid or expired") from error

    session_id = UUID(claims["sid"])
    user = database.scalar(select(User).join(AuthSession).where(AuthSession.id == session_id))
    if user is None:
        raise UnauthorizedError("The session token was revoked")

    now = get_current_time()
    if claims["iat"] > (now - RENEWAL_AGE).timestamp():
        return Caller(user, session_id, renewed_token=None)
    database.execute(
        update(AuthSession)
        .where(AuthSession.id == session_id)
        .values(expires_at=now + TOKEN_LIFETIME)
    )
    database.commit()
    return Caller(user, session_id, renewed_token=encode_token(user.id, session_id))


def end_session(database: Session, session_id: UUID) -> None:
    database.execute(delete(AuthSession).where(AuthSession.id == session_id))
    database.commit()
