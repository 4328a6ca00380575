"""Fixed-window rate limits, kept in the database so that they hold across workers."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.database import get_current_time
from foredue.errors import ApiError, ErrorCode
from foredue.rate_limits.models import RateLimitWindow

QUARTER_HOUR = timedelta(minutes=15)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_count: int
    window: timedelta


class WindowUsage(NamedTuple):
    request_count: int
    expires_at: datetime


async def increment_request_count(db: AsyncSession, key: str, window: timedelta) -> WindowUsage:
    now = get_current_time()
    has_expired = col(RateLimitWindow.expires_at) <= now
    statement = (
        insert(RateLimitWindow)
        .values(key=key, request_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "request_count": case((has_expired, 1), else_=RateLimitWindow.request_count + 1),
                "expires_at": case(
                    (has_expired, now + window), else_=col(RateLimitWindow.expires_at)
                ),
            },
        )
        .returning(col(RateLimitWindow.request_count), col(RateLimitWindow.expires_at))
    )
    return WindowUsage(*(await db.exec(statement)).one())


async def count_request(db: AsyncSession, limit: RateLimit) -> None:
    """Count one request, or raise 429. If a failed request must count, give `db` no other work."""
    request_count, expires_at = await increment_request_count(db, limit.key, limit.window)
    if request_count > limit.max_count:
        raise ApiError(
            429,
            ErrorCode.RATE_LIMITED,
            f"at most {limit.max_count} requests are allowed in {limit.window}",
            headers={
                "Retry-After": str(math.ceil((expires_at - get_current_time()).total_seconds()))
            },
        )


async def decrement_request_count(db: AsyncSession, key: str) -> None:
    await db.exec(
        update(RateLimitWindow)
        .where(col(RateLimitWindow.key) == key)
        .values(request_count=RateLimitWindow.request_count - 1)
    )


async def reset_window(db: AsyncSession, key: str) -> None:
    await db.exec(delete(RateLimitWindow).where(col(RateLimitWindow.key) == key))


async def delete_expired_windows(db: AsyncSession) -> None:
    await db.exec(
        delete(RateLimitWindow).where(col(RateLimitWindow.expires_at) <= get_current_time())
    )
