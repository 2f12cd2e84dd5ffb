"""Creates and removes the databases and Redis keys of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from psycopg.rows import TupleRow
from redis import Redis
from sqlalchemy import make_url

from dev.settings import build_dev_settings
from kkachi.config import Settings
from kkachi.database import CONNECT_TIMEOUT_SECONDS
from kkachi.migrations.runner import migrate_database


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection[TupleRow]:
    maintenance_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)


def get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ValueError("DATABASE_URL names no database")
    return name


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def delete_storage(settings: Settings) -> None:
    """Drop the database of `settings` and delete the Redis keys with its prefix."""
    name = get_database_name(str(settings.database_url))
    with connect_to_server(str(settings.database_url)) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))
    delete_redis_keys(settings)


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(str(settings.redis_url)) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}*", count=1000):
            redis.delete(key)


@contextmanager
def open_temporary_storage(purpose: str) -> Iterator[Settings]:
    """Yield settings with a new, migrated database and a new Redis prefix, and delete both afterwards."""
    name = f"kkachi_{purpose}_{uuid4().hex[:8]}"
    database_url = replace_database_name(str(build_dev_settings().database_url), name)
    settings = build_dev_settings(database_url=database_url, redis_key_prefix=f"{name}:")
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield settings
    finally:
        delete_storage(settings)
