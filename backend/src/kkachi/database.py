"""The declarative base, shared column types and the engine."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Engine, Enum, Executable, MetaData, Text, create_engine, make_url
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
