"""Publishes events to every worker. PostgreSQL delivers them when the transaction commits."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.database import execute_sql

CHANGE_CHANNEL = "foredue_change"
REVOCATION_CHANNEL = "foredue_revocation"


async def notify_users(db: AsyncSession, channel: str, user_ids: Collection[UUID]) -> None:
    payload = " ".join(str(user_id) for user_id in user_ids)
    await execute_sql(db, "SELECT pg_notify(:channel, :payload)", channel=channel, payload=payload)


async def publish_change(db: AsyncSession, user_ids: Collection[UUID]) -> None:
    await notify_users(db, CHANGE_CHANNEL, user_ids)


async def publish_revocation(db: AsyncSession, user_id: UUID) -> None:
    """Make each of the user's WebSockets check its session again."""
    await notify_users(db, REVOCATION_CHANNEL, [user_id])
