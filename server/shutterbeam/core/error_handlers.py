"""Converts exceptions to the API's {code, message} responses."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from shutterbeam.core.errors import ApiError, InvalidRequestError, ServiceUnavailableError
from shutterbeam.core.outages import OUTAGE_ERRORS

logger = logging.getLogger(__name__)


def create_error_response(error: ApiError) -> JSONResponse:
    body = {"code": error.code, "message": error.message, **error.details}
    return JSONResponse(jsonable_encoder(body), error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        problems = [
            f"{'.'.join(map(escape_field_name, problem['loc']))}: {problem['msg']}"
            for problem in error.errors()
        ]
        return create_error_response(InvalidRequestError("; ".join(problems)))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    async def handle_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("A dependency is unavailable", exc_info=error)
        return create_error_response(
            ServiceUnavailableError("The database, queue or storage is unavailable; retry later")
        )

    for error_class in OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_outage)


def escape_field_name(location: object) -> str:
    """Escape a field name from the request, which can contain unpaired surrogates."""
    return str(location).encode("ascii", "backslashreplace").decode()
