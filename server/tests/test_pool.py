import asyncio
from contextlib import AsyncExitStack

import pytest

from foredue.config import DatabaseSettings
from foredue.database import create_request_engine, create_session_factory, execute_sql

POOL_SIZE = 4


@pytest.fixture
async def engine(database_url):
    settings = DatabaseSettings(database_url=database_url, database_pool_size=POOL_SIZE)
    engine = create_request_engine(settings)
    yield engine
    await engine.dispose()


async def get_backend_pid(engine):
    async with engine.connect() as connection:
        return (await execute_sql(connection, "SELECT pg_backend_pid()")).scalar_one()


async def list_transaction_ids(db):
    statement = "SELECT txid_current()"
    return [(await execute_sql(db, statement)).scalar_one() for _ in range(2)]


async def test_idle_connection_is_reused(engine):
    assert await get_backend_pid(engine) == await get_backend_pid(engine)


async def test_terminated_connection_is_replaced(engine, run_sql):
    terminated_pid = await get_backend_pid(engine)
    run_sql("SELECT pg_terminate_backend(%s, 60000)", [terminated_pid])

    assert await get_backend_pid(engine) != terminated_pid


async def test_waiters_take_turns_with_the_last_connection(engine):
    names = []

    async def check_out_twice(name):
        for _ in range(2):
            async with engine.connect() as connection:
                names.append(name)
                await execute_sql(connection, "SELECT 1")

    async with AsyncExitStack() as stack:
        for _ in range(POOL_SIZE - 1):
            await stack.enter_async_context(engine.connect())
        await asyncio.gather(*map(check_out_twice, "abc"))

    assert names == ["a", "b", "c", "a", "b", "c"]


async def test_session_runs_in_one_transaction(engine):
    async with create_session_factory(engine)() as db:
        first_id, second_id = await list_transaction_ids(db)

    assert first_id == second_id


async def test_connection_autocommits_after_a_session_used_it(engine):
    async with create_session_factory(engine)() as db:
        await list_transaction_ids(db)

    async with engine.connect() as connection:
        first_id, second_id = await list_transaction_ids(connection)

    assert first_id != second_id
