"""Structured logs: one JSON object a line, on standard error."""

import logging
import time
from http import HTTPStatus
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from shutterbeam.core.settings import get_settings

REQUEST_ID_HEADER = "X-Request-Id"
# At INFO these log URLs or FTP commands, which contain share links, tokens and file names.
URL_LOGGER_NAMES = ["httpx", "pyftpdlib", "uvicorn", "uvicorn.access", "uvicorn.error"]

logger = logging.getLogger("shutterbeam.requests")


def create_json_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ExtraAdder(allow=["method", "route", "status", "duration_ms"]),
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.format_exc_info,
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ]
    )


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(create_json_formatter())
    logging.basicConfig(level=get_settings().log_level, handlers=[handler])
    for name in URL_LOGGER_NAMES:
        url_logger = logging.getLogger(name)
        url_logger.setLevel(logging.WARNING)
        url_logger.handlers.clear()
        url_logger.propagate = True


class RequestLogMiddleware:
    """Gives each request an id, and logs its route pattern, never its URL.

    Requests to the routes in `frequent_route_names` are logged only when they fail.
    """

    def __init__(self, app: ASGIApp, frequent_route_names: set[str]) -> None:
        self.app = app
        self.frequent_route_names = frequent_route_names

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            self.log_request(scope, status, time.perf_counter() - start_time)

    def log_request(self, scope: Scope, status: int, duration_seconds: float) -> None:
        route = scope.get("route")
        is_frequent = getattr(route, "name", None) in self.frequent_route_names
        if is_frequent and HTTPStatus(status).is_success:
            return
        fields = {
            "method": scope["method"],
            "route": getattr(route, "path", None),
            "status": status,
            "duration_ms": round(duration_seconds * 1000, 1),
        }
        logger.info("request", extra=fields)
