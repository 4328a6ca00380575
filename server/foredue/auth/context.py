from dataclasses import dataclass
from typing import Annotated

from fastapi import BackgroundTasks, Depends

from foredue.dependencies import AppSessionFactory, AppSettings, ClientAddress, Database
from foredue.digests import compute_digest
from foredue.rate_limits import service as rate_limits


@dataclass(frozen=True)
class AuthContext:
    """What a request that checks a password or a code needs.

    A failed attempt must be counted although `db` rolls back, and hashing or SMTP must not hold a
    connection, so those steps use short transactions from `session_factory`. They all precede the
    first use of `db`: requests that hold one connection and wait for another exhaust the pool.
    """

    db: Database
    session_factory: AppSessionFactory
    settings: AppSettings
    client_address: ClientAddress
    background_tasks: BackgroundTasks

    async def count_request(self, action: str, max_count: int) -> None:
        """Count the request against the client's hourly limit for `action`, or raise 429."""
        key = compute_digest(self.settings, action, self.client_address)
        async with self.session_factory.begin() as db:
            await rate_limits.count_request(
                db, rate_limits.RateLimit(key, max_count, rate_limits.HOUR)
            )


CurrentAuthContext = Annotated[AuthContext, Depends()]
