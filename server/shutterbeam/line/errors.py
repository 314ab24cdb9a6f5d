from shutterbeam.core.errors import ApiError, ForbiddenError, NotFoundError


class InvalidSignatureError(ForbiddenError):
    code = "invalid_signature"


class LineLoginNotFoundError(NotFoundError):
    code = "line_login_not_found"


class LineSendNotFoundError(NotFoundError):
    code = "line_send_not_found"


class LineUnavailableError(ApiError):
    status_code = 409
    code = "line_unavailable"


class NothingToResendError(ApiError):
    status_code = 409
    code = "line_nothing_to_resend"


class UnsafeResendError(ApiError):
    status_code = 409
    code = "line_unsafe_resend"
