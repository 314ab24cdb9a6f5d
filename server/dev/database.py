"""Creates and drops development and test databases on the PostgreSQL server at DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import Connection, NullPool, make_url, text

from dev.processes import SERVER_DIRECTORY
from shutterbeam.core.database import create_database_engine

DEFAULT_DATABASE_URL = "postgresql:///shutterbeam_dev"
# Linux distributions put PostgreSQL's socket here, while conda-forge's libpq looks in /tmp.
LINUX_SOCKET_DIRECTORY = Path("/var/run/postgresql")


def get_development_database_url() -> str:
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    has_host = url.host or "host" in url.query or "PGHOST" in os.environ
    if not has_host and LINUX_SOCKET_DIRECTORY.is_dir():
        url = url.update_query_dict({"host": str(LINUX_SOCKET_DIRECTORY)})
    return url.render_as_string(hide_password=False)


def rename_database(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def quote_database_name(database_url: str) -> str:
    return sql.Identifier(make_url(database_url).database or "").as_string()


def connect_to_server(database_url: str) -> Connection:
    return create_database_engine(
        rename_database(database_url, "postgres"), poolclass=NullPool, isolation_level="AUTOCOMMIT"
    ).connect()


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    with connect_to_server(database_url) as connection:
        exists = connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"),
            {"name": make_url(database_url).database},
        )
        if not exists:
            connection.exec_driver_sql(f"CREATE DATABASE {quote_database_name(database_url)}")
    configuration = Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )
    command.upgrade(configuration, "head")


@contextmanager
def use_temporary_database() -> Iterator[str]:
    """Yield the URL of a database that is not created yet, and drop that database on exit."""
    url = rename_database(get_development_database_url(), f"shutterbeam_test_{uuid4().hex[:12]}")
    try:
        yield url
    finally:
        with connect_to_server(url) as connection:
            name = quote_database_name(url)
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")
