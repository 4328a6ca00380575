"""The engine, and helpers for table models and SQL statements."""

from datetime import UTC, datetime
from enum import StrEnum
from functools import cache
from typing import Any

from pydantic_core import from_json, to_json
from sqlalchemy import URL, CursorResult, Enum, event, make_url, text
from sqlalchemy.ext.asyncio import (
    AsyncConnection,
    AsyncEngine,
    async_sessionmaker,
    create_async_engine,
)
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.config import DatabaseSettings
from foredue.pool import FairPool, reject_closed_connection

SessionFactory = async_sessionmaker[AsyncSession]

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_request_engine(settings: DatabaseSettings) -> AsyncEngine:
    """Its connections autocommit, which saves a short read the round trips of BEGIN and COMMIT."""
    timeouts = {
        "lock_timeout": "10s",
        "statement_timeout": "15s",
        "idle_in_transaction_session_timeout": "60s",
    }
    engine = create_engine(
        settings,
        timeouts,
        poolclass=FairPool,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=15,
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


def create_job_engine(settings: DatabaseSettings) -> AsyncEngine:
    """Each of the four jobs takes two connections while it runs, one of them for its lock."""
    timeouts = {"lock_timeout": "60s", "statement_timeout": "10min"}
    return create_engine(settings, timeouts, pool_size=2, max_overflow=6, pool_pre_ping=True)


def create_engine(
    settings: DatabaseSettings, timeouts: dict[str, str], **engine_options: object
) -> AsyncEngine:
    # JIT compilation of a pull takes longer than the pull itself.
    parameters = {"timezone": "UTC", "jit": "off", **timeouts}
    options = " ".join(f"-c {name}={value}" for name, value in parameters.items())
    return create_async_engine(
        build_driver_url(settings.database_url),
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={"connect_timeout": 5, "keepalives_idle": 60, "options": options},
        **engine_options,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    """Sessions always run in a transaction, also on an engine that autocommits."""
    return async_sessionmaker(
        engine,
        class_=AsyncSession,
        expire_on_commit=False,
        execution_options={"isolation_level": "READ COMMITTED"},
    )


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


# Statements hold no values, so there is a fixed number of them.
parse_sql = cache(text)


async def execute_sql(
    db: AsyncSession | AsyncConnection, statement: str, **parameters: object
) -> CursorResult[*tuple[Any, ...]]:
    """Run SQL text with `:name` parameters. A session is not flushed first."""
    connection = await db.connection() if isinstance(db, AsyncSession) else db
    return await connection.execute(parse_sql(statement), parameters)


def dump_json(value: object) -> str:
    """For many rows, one JSON parameter is several times faster than a parameter list or arrays."""
    return to_json(value).decode()


def get_current_time() -> datetime:
    return datetime.now(UTC)
