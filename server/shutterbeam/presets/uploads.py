"""What the routes that take a sample photo or a logo have in common."""

from typing import Annotated, Any

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool

from shutterbeam.accounts.dependencies import CurrentUser
from shutterbeam.core.errors import FileTooLargeError, RateLimitedError, describe_errors
from shutterbeam.core.multipart import describe_multipart, get_form_file, read_multipart
from shutterbeam.core.rate_limits import enforce_rate_limit
from shutterbeam.imaging import (
    CorruptImageError,
    TooManyPixelsError,
    UnsupportedFormatError,
    inspect_image,
)

MAX_IMAGE_BYTES = 20 * 1024 * 1024
UPLOAD_RATE_LIMIT = "100/hour"

IMAGE_UPLOAD_ROUTE_OPTIONS: dict[str, Any] = {
    "openapi_extra": describe_multipart("file"),
    "responses": describe_errors(
        FileTooLargeError,
        TooManyPixelsError,
        UnsupportedFormatError,
        CorruptImageError,
        RateLimitedError,
    ),
}


async def read_uploaded_image(user: CurrentUser, request: Request) -> bytes:
    await run_in_threadpool(enforce_rate_limit, UPLOAD_RATE_LIMIT, "image_upload", user.id)
    async with read_multipart(request, MAX_IMAGE_BYTES) as form:
        upload = get_form_file(form, "file")
        await run_in_threadpool(inspect_image, upload.file, upload.filename or "")
        return await upload.read()


UploadedImage = Annotated[bytes, Depends(read_uploaded_image)]
