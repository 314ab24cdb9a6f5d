from shutterbeam.core.errors import ApiError


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"

    def __init__(self, message: str) -> None:
        super().__init__(message, headers={"WWW-Authenticate": "Bearer"})


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"


class SocialSignInError(UnauthorizedError):
    code = "social_sign_in_failed"


class ProviderNotFoundError(ApiError):
    status_code = 404
    code = "provider_not_found"


class EmailTakenError(ApiError):
    status_code = 409
    code = "email_taken"


class InvalidLinkError(ApiError):
    status_code = 410
    code = "invalid_link"


class IncorrectPasswordError(ApiError):
    """Not a 401, because the caller's token is valid and the app must stay signed in."""

    status_code = 422
    code = "incorrect_password"
