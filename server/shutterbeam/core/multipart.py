"""Reads multipart uploads.

FastAPI reads a declared UploadFile before any dependency runs. Upload routes call
read_multipart instead, so that the caller is authenticated before a byte is stored.
"""

from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel, ValidationError
from python_multipart.exceptions import FormParserError
from starlette.datastructures import FormData, UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from shutterbeam.core.body_limit import HAS_OWN_BODY_LIMIT
from shutterbeam.core.errors import FileTooLargeError, InvalidRequestError

MULTIPART_MEDIA_TYPE = "multipart/form-data"
# Allowance for the boundaries and the text fields around the file.
MAX_OVERHEAD_BYTES = 64 * 1024
MAX_FIELD_COUNT = 32


@asynccontextmanager
async def read_multipart(request: Request, max_bytes: int) -> AsyncIterator[FormData]:
    """Parse a body with one file of at most `max_bytes`, and delete that file on exit."""
    if not request.headers.get("content-type", "").startswith(MULTIPART_MEDIA_TYPE):
        raise InvalidRequestError(f"Content-Type must be {MULTIPART_MEDIA_TYPE}")
    parser = MultiPartParser(
        request.headers,
        stream_limited_body(request, max_bytes),
        max_files=1,
        max_fields=MAX_FIELD_COUNT,
        max_part_size=MAX_OVERHEAD_BYTES,
    )
    try:
        form = await parser.parse()
    except (MultiPartException, FormParserError, ClientDisconnect) as error:
        raise InvalidRequestError(f"The multipart body is malformed: {error}") from error
    try:
        yield form
    finally:
        await form.close()


async def stream_limited_body(request: Request, max_bytes: int) -> AsyncGenerator[bytes]:
    error = FileTooLargeError(f"The file exceeds the limit of {max_bytes} bytes")
    request.scope[HAS_OWN_BODY_LIMIT] = True
    remaining_bytes = max_bytes + MAX_OVERHEAD_BYTES
    if int(request.headers.get("content-length", 0)) > remaining_bytes:
        raise error
    async for chunk in request.stream():
        remaining_bytes -= len(chunk)
        if remaining_bytes < 0:
            raise error
        yield chunk


def get_form_file(form: FormData, field_name: str) -> UploadFile:
    file = form.get(field_name)
    if not isinstance(file, UploadFile):
        raise InvalidRequestError(f"{field_name}: a file is required")
    return file


def parse_form_fields[Fields: BaseModel](form: FormData, schema: type[Fields]) -> Fields:
    """Validate the form's text fields. An empty field counts as absent."""
    values = {name: value for name, value in form.items() if isinstance(value, str) and value}
    try:
        return schema.model_validate(values)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error


def describe_multipart(file_field: str, schema: type[BaseModel] | None = None) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that calls read_multipart."""
    fields = schema.model_json_schema() if schema else {}
    body_schema = {
        "type": "object",
        "properties": {
            file_field: {"type": "string", "format": "binary"},
            **fields.get("properties", {}),
        },
        "required": [file_field, *fields.get("required", [])],
    }
    content = {MULTIPART_MEDIA_TYPE: {"schema": body_schema}}
    return {"requestBody": {"required": True, "content": content}}
