"""The SQLAlchemy engine, sessions and model base classes."""

import enum
from collections.abc import Iterator
from datetime import UTC, datetime
from functools import cache
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from fastapi import Depends
from sqlalchemy import DateTime, Engine, Enum, MetaData, Text, create_engine, func, make_url, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, Session, mapped_column

from shutterbeam.core.settings import get_settings


def get_current_time() -> datetime:
    return datetime.now(UTC)


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        # Enums are stored as text, so that a new member needs no migration.
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=32, values_callable=list_enum_values
        ),
    }


class Record(Base):
    """Base class of the tables that have a UUID primary key and a creation time."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, sort_order=-1)


def create_database_engine(database_url: str, **options: Any) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"connect_timeout": 5, "options": "-c timezone=UTC"},
        # Parameters include email addresses and embeddings, which must stay out of logs.
        hide_parameters=True,
        **options,
    )


@cache
def get_engine() -> Engine:
    settings = get_settings()
    return create_database_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
    )


def create_session() -> Session:
    """Return a session, which holds a connection only from its first query to its commit."""
    return Session(get_engine(), expire_on_commit=False)


def acquire_named_lock(database: Session, name: str) -> None:
    """Wait for the advisory lock `name`, and hold it until the transaction ends."""
    database.execute(select(func.pg_advisory_xact_lock(func.hashtext(name))))


def provide_session() -> Iterator[Session]:
    with create_session() as session:
        yield session


# scope="function" closes the session before the response body is sent, so that a slow
# download holds no connection.
Database = Annotated[Session, Depends(provide_session, scope="function")]
