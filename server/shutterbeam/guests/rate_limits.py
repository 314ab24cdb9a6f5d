"""Limits on what guests do. Pages and images have none.

A venue's guests share one address, so each address limit leaves room for 500 of them. It is
the only limit on a client that discards its cookies.
"""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from shutterbeam.accounts.dependencies import ClientAddress
from shutterbeam.core.rate_limits import enforce_rate_limit
from shutterbeam.events.models import Event
from shutterbeam.guests.dependencies import VisitorId


@dataclass(frozen=True)
class GuestLimit:
    name: str
    per_visitor: str
    per_address: str


ARCHIVE_LIMIT = GuestLimit("archive", "10/10 minutes", "1500/hour")
LINE_LOGIN_LIMIT = GuestLimit("line_login", "20/10 minutes", "2500/10 minutes")
PIN_LIMIT = GuestLimit("pin", "10/10 minutes", "1500/6 hours")
REMOVAL_LIMIT = GuestLimit("removal", "10/hour", "500/hour")
SEARCH_LIMIT = GuestLimit("search", "10/10 minutes", "2500/10 minutes")


@dataclass(frozen=True)
class Visitor:
    id: UUID
    address: str

    def enforce_limit(self, limit: GuestLimit, event: Event) -> None:
        # The visitor's limit comes first, so that one guest cannot use up the venue's.
        enforce_rate_limit(limit.per_visitor, limit.name, event.id, self.id)
        enforce_rate_limit(limit.per_address, limit.name, event.id, self.address)


async def resolve_visitor(visitor_id: VisitorId, address: ClientAddress) -> Visitor:
    return Visitor(visitor_id, address)


CurrentVisitor = Annotated[Visitor, Depends(resolve_visitor)]
