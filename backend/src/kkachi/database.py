"""The declarative base, shared column types, the engine, and fast paths for many rows."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    DateTime,
    Engine,
    Enum,
    Executable,
    MetaData,
    Text,
    cast,
    column,
    create_engine,
    func,
    insert,
    literal,
    make_url,
    select,
)
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column

CONNECT_TIMEOUT_SECONDS = 5

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
# Code point order is dictionary order for Hangul; the database's default collation may not be.
SortableName = Annotated[str, mapped_column(Text(collation="C"))]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text(),
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, values_callable=lambda members: [member.value for member in members]),
    }


def create_database_engine(database_url: str, *, pool_size: int = 1) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        max_overflow=0,
        # Parameters hold message bodies and phone numbers, which must not reach the logs.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def fetch_dicts(session: Session, query: Executable) -> list[Any]:
    """Return the rows as dicts, which Pydantic validates several times as fast as `Row` objects."""
    result = session.connection().execute(query)
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def insert_rows(session: Session, model: type[Base], rows: list[dict[str, object]]) -> None:
    """Send `rows` as one JSON parameter, which is several times as fast as one statement per row."""
    if not rows:
        return
    columns = [column(name, model.__table__.c[name].type) for name in rows[0]]
    records = (
        func.json_to_recordset(cast(literal(to_json(rows).decode()), JSON))
        .table_valued(*columns)
        .render_derived(with_types=True)
    )
    # A column's Python default is evaluated once for the statement, which must not happen to `id`.
    values = {"id": func.gen_random_uuid(), **dict(records.c.items())}
    session.execute(insert(model).from_select(list(values), select(*values.values())))
