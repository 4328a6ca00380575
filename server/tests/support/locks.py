"""Holds row locks, so that a test decides the order in which concurrent requests run."""

import asyncio
from contextlib import asynccontextmanager

import psycopg

from tests.support.databases import run_sql
from tests.support.waiting import wait_until

COUNT_BLOCKED = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


class LockHolder:
    def __init__(self, database_url, connection):
        self.database_url = database_url
        self.connection = connection
        self.blocked_count = 0

    async def start_blocked(self, request):
        """Start `request` and return its task once it waits for a lock."""
        task = asyncio.create_task(request)
        self.blocked_count += 1
        await wait_until(
            lambda: run_sql(self.database_url, COUNT_BLOCKED)[0][0] >= self.blocked_count
        )
        return task


@asynccontextmanager
async def hold_lock(database_url, statement, parameters=None):
    """Run `statement` in a transaction that commits when the block ends."""
    async with await psycopg.AsyncConnection.connect(database_url) as connection:
        await connection.execute(statement, parameters)
        yield LockHolder(database_url, connection)


def hold_user_lock(database_url, user_id):
    """Requests that wait for this lock get it in the order in which they were started."""
    return hold_lock(
        database_url, "SELECT FROM app_user WHERE id = %s FOR NO KEY UPDATE", [user_id]
    )
