"""Alembic's entry point. It needs only DATABASE_URL, not the server's other settings."""

import os
from typing import Any, Literal

from alembic import context
from sqlalchemy import NullPool, TypeDecorator

from shutterbeam.core.database import create_database_engine
from shutterbeam.models import metadata


def render_storage_type(kind: str, item: Any, _context: object) -> str | Literal[False]:
    """Render a custom column type as its storage type, so that migrations import no model."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl_instance!r}"
    return False


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_database_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection, target_metadata=metadata, render_item=render_storage_type
    )
    with context.begin_transaction():
        context.run_migrations()
