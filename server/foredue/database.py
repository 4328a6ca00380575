"""The engine, and column helpers for the table models."""

from collections.abc import Iterable, Sequence
from datetime import UTC, datetime
from enum import StrEnum
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    URL,
    Enum,
    Select,
    Table,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    make_url,
    select,
)
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.config import DatabaseSettings

SessionFactory = async_sessionmaker[AsyncSession]
# Column values by name. Bulk paths use these because ORM objects are several times slower.
Row = dict[str, Any]

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
        # JIT compilation of a pull takes longer than the pull itself.
        connect_args={"connect_timeout": 5, "options": "-c timezone=UTC -c jit=off"},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


def build_enum_type(enum_class: type[StrEnum], constraint_name: str) -> Any:
    """Return a text column type with a CHECK constraint, easier to migrate than a native enum."""
    return Enum(
        enum_class,
        name=constraint_name,
        native_enum=False,
        create_constraint=True,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_table(model: type[SQLModel]) -> Table:
    """Return the table of `model`, for bulk statements that bypass the ORM."""
    return SQLModel.metadata.tables[str(model.__tablename__)]


def select_json_rows(table: Table, column_names: Iterable[str]) -> Select[Any]:
    """Select rows of `table`'s type from the `rows` parameter, which `dump_rows` builds.

    One JSON parameter writes a batch several times faster than a parameter list.
    """
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"), cast(bindparam("rows", type_=Text), JSON)
    )
    return select(rows.table_valued(*column_names))


def dump_rows(rows: Sequence[Row]) -> str:
    return to_json(rows).decode()
