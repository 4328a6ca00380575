"""Fixed-window rate limits, kept in the database so that they hold across workers."""

import math
from dataclasses import dataclass
from datetime import timedelta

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


async def count_request(db: AsyncSession, limit: RateLimit) -> None:
    """Count one request, or raise 429. Commit afterwards if a failed request must count too."""
    now = get_current_time()
    has_expired = col(RateLimitWindow.expires_at) <= now
    statement = (
        insert(RateLimitWindow)
        .values(key=limit.key, request_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "request_count": case((has_expired, 1), else_=RateLimitWindow.request_count + 1),
                "expires_at": case(
                    (has_expired, now + limit.window), else_=col(RateLimitWindow.expires_at)
                ),
            },
        )
        .returning(col(RateLimitWindow.request_count), col(RateLimitWindow.expires_at))
    )
    request_count, expires_at = (await db.exec(statement)).one()
    if request_count > limit.max_count:
        raise ApiError(
            429,
            ErrorCode.RATE_LIMITED,
            f"at most {limit.max_count} requests are allowed in {limit.window}",
            headers={"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
        )


async def refund_request(db: AsyncSession, key: str) -> None:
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
