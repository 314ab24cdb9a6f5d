from shutterbeam.core.errors import ApiError, NotFoundError


class SessionNotFoundError(NotFoundError):
    code = "session_not_found"


class SessionEventMismatchError(ApiError):
    status_code = 422
    code = "session_event_mismatch"
