"""Alembic environment. The database comes from the caller's configuration or from `DATABASE_URL`."""

import os

from alembic import context

import kkachi.models  # noqa: F401
from kkachi.database import Base, create_database_engine

engine = create_database_engine(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
try:
    with engine.begin() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata, compare_server_default=True)
        context.run_migrations()
finally:
    engine.dispose()
