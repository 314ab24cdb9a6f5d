"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from shutterbeam.core.errors import InvalidRequestError

DEFAULT_PAGE_SIZE = 60
MAX_PAGE_SIZE = 200

type SortColumns = Sequence[InstrumentedAttribute[Any]]


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def read_page_request(
    cursor: Annotated[str | None, Query(max_length=200)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


RequestedPage = Annotated[PageRequest, Depends(read_page_request)]


@dataclass(frozen=True)
class RecordPage[Model]:
    """A route whose response_model is a Page can return this as it is."""

    items: Sequence[Model]
    cursor: str | None
    has_more: bool


def encode_cursor(values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, columns: SortColumns) -> tuple[Any, ...]:
    value_types = tuple(column.type.python_type for column in columns)
    adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(tuple[value_types])  # type: ignore[valid-type]
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidRequestError("cursor is not one that this list returned") from error


def fetch_page[Model](
    database: Session, query: Select[Model], columns: SortColumns, page: PageRequest
) -> RecordPage[Model]:
    """Return one page of `query` in descending order of `columns`, whose last must be unique."""
    if page.cursor:
        query = query.where(tuple_(*columns) < decode_cursor(page.cursor, columns))
    query = query.order_by(*(column.desc() for column in columns)).limit(page.limit + 1)
    records = database.scalars(query).all()
    items = records[: page.limit]
    if len(records) <= page.limit:
        return RecordPage(items, cursor=None, has_more=False)
    cursor = encode_cursor([getattr(items[-1], column.key) for column in columns])
    return RecordPage(items, cursor, has_more=True)
