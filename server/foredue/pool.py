"""The connection pool for requests."""

import asyncio
import select
from functools import cached_property

from sqlalchemy import AsyncAdaptedQueuePool, PoolProxiedConnection
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.util import await_


class FairPool(AsyncAdaptedQueuePool):
    """Serves checkouts in order of arrival.

    In the base class a new checkout can take a returned connection before the first waiter runs,
    which moves that waiter to the end of the queue. Under load, some requests then wait many times
    as long as the median.
    """

    @cached_property
    def checkout_lock(self) -> asyncio.Lock:
        return asyncio.Lock()

    def connect(self) -> PoolProxiedConnection:
        await_(self.checkout_lock.acquire())
        try:
            return super().connect()
        finally:
            self.checkout_lock.release()


def reject_closed_connection(connection: DBAPIConnection, *_: object) -> None:
    """A `checkout` listener that replaces `pool_pre_ping`, without its round trip.

    An idle connection's socket becomes readable only when PostgreSQL closes it, as in a restart.
    """
    poller = select.poll()
    poller.register(connection.driver_connection.fileno(), select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError("PostgreSQL closed the idle connection")
