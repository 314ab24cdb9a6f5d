from fastapi import APIRouter

from shutterbeam.accounts import pages, service
from shutterbeam.accounts.dependencies import ClientAddress, CurrentCaller, CurrentUser
from shutterbeam.accounts.errors import (
    EmailTakenError,
    IncorrectPasswordError,
    InvalidCredentialsError,
    SocialSignInError,
)
from shutterbeam.accounts.models import LinkPurpose, User
from shutterbeam.accounts.schemas import (
    AccountDeletion,
    CodeLogin,
    MailRequest,
    PasswordChange,
    PasswordLogin,
    ProfileUpdate,
    Registration,
    SignInResult,
    UserProfile,
)
from shutterbeam.accounts.sessions import end_session
from shutterbeam.accounts.settings import get_account_settings
from shutterbeam.accounts.social import routes as social_routes
from shutterbeam.accounts.social.flow import log_in_with_code
from shutterbeam.core.database import Database
from shutterbeam.core.errors import RateLimitedError, describe_errors
from shutterbeam.core.rate_limits import enforce_rate_limit

router = APIRouter(tags=["accounts"])
router.include_router(social_routes.router)
router.include_router(pages.router)


@router.post(
    "/auth/register", status_code=201, responses=describe_errors(EmailTakenError, RateLimitedError)
)
def register_user(
    registration: Registration, address: ClientAddress, database: Database
) -> SignInResult:
    enforce_rate_limit(get_account_settings().registration_address_limit, "register", address)
    return service.register_user(database, registration)


@router.post(
    "/auth/login",
    responses=describe_errors(InvalidCredentialsError, SocialSignInError, RateLimitedError),
)
def log_in(
    login: PasswordLogin | CodeLogin, address: ClientAddress, database: Database
) -> SignInResult:
    enforce_rate_limit(get_account_settings().login_address_limit, "login", address)
    if isinstance(login, CodeLogin):
        return log_in_with_code(database, login)
    return service.log_in_with_password(database, login)


@router.post("/auth/logout", status_code=204)
def log_out(caller: CurrentCaller, database: Database) -> None:
    end_session(database, caller.session_id)


@router.post("/auth/password-reset", status_code=204, responses=describe_errors(RateLimitedError))
def request_password_reset(request: MailRequest, address: ClientAddress) -> None:
    """Answers the same whether or not the address has an account."""
    service.request_link_mail(LinkPurpose.RESET_PASSWORD, request.email, address)


@router.get("/users/me", response_model=UserProfile)
async def get_profile(user: CurrentUser) -> User:
    return user


@router.put(
    "/users/me",
    response_model=UserProfile,
    responses=describe_errors(EmailTakenError, IncorrectPasswordError, RateLimitedError),
)
def update_profile(update: ProfileUpdate, user: CurrentUser, database: Database) -> User:
    return service.update_profile(database, user, update)


@router.post(
    "/users/me/verification-mail", status_code=204, responses=describe_errors(RateLimitedError)
)
def resend_verification_mail(user: CurrentUser) -> None:
    service.resend_verification_mail(user)


@router.put(
    "/users/me/password", responses=describe_errors(IncorrectPasswordError, RateLimitedError)
)
def change_password(change: PasswordChange, user: CurrentUser, database: Database) -> SignInResult:
    """Revokes every token of the user and returns a new one."""
    return service.change_password(database, user, change)


@router.post(
    "/users/me/delete",
    status_code=204,
    responses=describe_errors(IncorrectPasswordError, RateLimitedError),
)
def delete_user(deletion: AccountDeletion, user: CurrentUser, database: Database) -> None:
    service.delete_own_account(database, user, deletion.current_password)
