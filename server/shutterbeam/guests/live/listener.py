import asyncio
from dataclasses import dataclass, field

from fastapi import status

from shutterbeam.guests.access import Credentials

# The link, PIN or token stopped working. The page reloads instead of reconnecting.
ACCESS_ENDED_CODE = 4403
MAX_PENDING_MESSAGES = 64

type MatchFingerprint = tuple[int, ...]


@dataclass(eq=False)
class Listener:
    """One socket, and what it has been told so far."""

    credentials: Credentials
    revision: int
    summary_message: str | None = None
    match_fingerprint: MatchFingerprint | None = None
    # A string is a message, and an integer is a close code.
    outbox: asyncio.Queue[str | int] = field(default_factory=asyncio.Queue)
    is_closing: bool = False

    def send(self, message: str) -> None:
        """Never waits, so a stalled guest delays nobody. It catches up after reconnecting."""
        if self.outbox.qsize() >= MAX_PENDING_MESSAGES:
            self.close(status.WS_1013_TRY_AGAIN_LATER)
        if not self.is_closing:
            self.outbox.put_nowait(message)

    def close(self, code: int) -> None:
        if not self.is_closing:
            self.is_closing = True
            self.outbox.put_nowait(code)
