"""Errors that the API reports as {code, message}."""

from typing import Any, ClassVar

from pydantic import ConfigDict

from shutterbeam.core.schemas import Schema


class ErrorResponse(Schema):
    model_config = ConfigDict(extra="allow")

    code: str
    message: str


class ApiError(Exception):
    """Base class of expected failures. `details` are added to the response body as given."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(
        self,
        message: str,
        *,
        details: dict[str, Any] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.message = message
        self.details = details or {}
        self.headers = headers or {}


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class FileTooLargeError(ApiError):
    status_code = 413
    code = "file_too_large"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


def describe_errors(*error_classes: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Return a route's OpenAPI `responses`, listing the error codes of each status."""
    codes_by_status: dict[int, list[str]] = {}
    for error_class in error_classes:
        codes_by_status.setdefault(error_class.status_code, []).append(error_class.code)
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }
