"""The ledger as the user reads it, with usage grouped by event and day."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Date, Text, case, cast, func, select, tuple_
from sqlalchemy.orm import Session

from shutterbeam.core.pagination import PageRequest, decode_cursor, encode_cursor
from shutterbeam.core.schemas import Page
from shutterbeam.credits.models import CreditTransaction, TransactionKind
from shutterbeam.credits.schemas import LedgerEntry
from shutterbeam.events.models import Event


def fetch_ledger_page(
    database: Session, user_id: UUID, time_zone: str, page: PageRequest
) -> Page[LedgerEntry]:
    """Return entries newest first. Days begin at midnight in `time_zone`."""
    entry = CreditTransaction
    day = cast(func.timezone(time_zone, entry.created_at), Date)
    group_id = case(
        (entry.kind == TransactionKind.USAGE, func.concat(entry.event_id, "/", day)),
        else_=cast(entry.id, Text),
    ).label("group_id")
    groups = (
        select(
            group_id,
            entry.kind,
            entry.event_id,
            func.sum(entry.amount).label("amount"),
            func.max(entry.label).label("label"),
            func.max(entry.created_at).label("created_at"),
        )
        .where(entry.user_id == user_id)
        .group_by(group_id, entry.kind, entry.event_id)
        .subquery()
    )
    query = (
        select(
            groups.c.group_id.label("id"),
            groups.c.kind,
            groups.c.amount,
            # The entry's own label is the name that a deleted event had.
            func.coalesce(Event.name, groups.c.label).label("label"),
            groups.c.event_id,
            groups.c.created_at,
        )
        .outerjoin(Event, Event.id == groups.c.event_id)
        .order_by(groups.c.created_at.desc(), groups.c.group_id.desc())
        .limit(page.limit + 1)
    )
    if page.cursor:
        position: tuple[datetime, str] = decode_cursor(
            page.cursor, [entry.created_at, entry.reference]
        )
        query = query.where(tuple_(groups.c.created_at, groups.c.group_id) < position)

    rows = database.execute(query).all()
    items = [LedgerEntry.model_validate(row) for row in rows[: page.limit]]
    has_more = len(rows) > page.limit
    cursor = encode_cursor([items[-1].created_at, items[-1].id]) if has_more else None
    return Page(items=items, cursor=cursor, has_more=has_more)
