"""Alembic's entry point. It needs only DATABASE_URL, not the server's other settings."""

import os

from alembic import context
from sqlalchemy import NullPool

from shutterbeam.core.database import create_database_engine
from shutterbeam.models import metadata

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_database_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
