"""The socket through which a page follows its event."""

from contextlib import suppress
from typing import Annotated

from anyio import create_task_group
from fastapi import APIRouter, Query, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool

from shutterbeam.core.errors import ApiError
from shutterbeam.core.outages import OUTAGE_ERRORS
from shutterbeam.guests.dependencies import DisplayCredentials, resolve_display_access
from shutterbeam.guests.live.hub import LiveHub
from shutterbeam.guests.live.listener import ACCESS_ENDED_CODE, Listener

router = APIRouter()


async def forward_messages(websocket: WebSocket, listener: Listener) -> None:
    # Uvicorn raises RuntimeError for a send that follows the connection's end.
    with suppress(WebSocketDisconnect, RuntimeError):
        while isinstance(item := await listener.outbox.get(), str):
            await websocket.send_text(item)
        await websocket.close(item)


async def serve_listener(websocket: WebSocket, listener: Listener) -> None:
    """Send the listener's messages until either side closes. Incoming ones are discarded."""
    async with create_task_group() as tasks:
        await websocket.accept()
        tasks.start_soon(forward_messages, websocket, listener)
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        tasks.cancel_scope.cancel()


async def refuse_socket(websocket: WebSocket, code: int, reason: str) -> None:
    """Accept first, because a browser's script cannot read why a handshake failed."""
    await websocket.accept()
    await websocket.close(code, reason)


@router.websocket("/e/{slug}/live")
async def follow_event(
    websocket: WebSocket,
    credentials: DisplayCredentials,
    since: Annotated[int | None, Query(ge=0)] = None,
) -> None:
    hub: LiveHub = websocket.state.live_hub
    try:
        event = (await run_in_threadpool(resolve_display_access, credentials)).event
    except ApiError as error:
        return await refuse_socket(websocket, ACCESS_ENDED_CODE, error.code)
    except OUTAGE_ERRORS:
        return await refuse_socket(websocket, status.WS_1013_TRY_AGAIN_LATER, "service_unavailable")
    if not hub.has_capacity(event.id):
        return await refuse_socket(websocket, status.WS_1013_TRY_AGAIN_LATER, "too_many_sockets")

    listener = Listener(
        credentials, event.revision if since is None else min(since, event.revision)
    )
    with hub.register(event.id, listener):
        return await serve_listener(websocket, listener)
