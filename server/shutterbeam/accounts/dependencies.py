from contextlib import suppress
from typing import Annotated

from fastapi import Depends, Request, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from redis import RedisError

from shutterbeam.accounts.errors import UnauthorizedError
from shutterbeam.accounts.models import User
from shutterbeam.accounts.sessions import Caller, authenticate_token
from shutterbeam.core.database import create_session
from shutterbeam.core.rate_limits import enforce_rate_limit
from shutterbeam.core.settings import get_settings

RENEWED_TOKEN_HEADER = "X-Session-Token"

bearer_scheme = HTTPBearer(auto_error=False)


def authenticate_request(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    response: Response,
) -> Caller:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a Bearer token")
    # A session of its own returns the connection before the route reads a long upload.
    with create_session() as database:
        caller = authenticate_token(database, credentials.credentials)
    # Uploads must continue during a Redis outage, so this limit is skipped then.
    with suppress(RedisError):
        enforce_rate_limit(get_settings().user_request_limit, "request", caller.user.id)
    if caller.renewed_token:
        response.headers[RENEWED_TOKEN_HEADER] = caller.renewed_token
    return caller


CurrentCaller = Annotated[Caller, Depends(authenticate_request)]


async def get_current_user(caller: CurrentCaller) -> User:
    return caller.user


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


# The user is detached from any session; pass its id to lock_user to change it.
CurrentUser = Annotated[User, Depends(get_current_user)]
ClientAddress = Annotated[str, Depends(get_client_address)]
