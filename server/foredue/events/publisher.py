"""Publishes events to every worker. PostgreSQL delivers them when the transaction commits."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

CHANGE_CHANNEL = "foredue_change"
REVOCATION_CHANNEL = "foredue_revocation"

NOTIFY = select(func.pg_notify(bindparam("channel"), bindparam("payload")))


async def publish_change(db: AsyncSession, user_ids: Collection[UUID]) -> None:
    payload = " ".join(str(user_id) for user_id in user_ids)
    await db.exec(NOTIFY, params={"channel": CHANGE_CHANNEL, "payload": payload})


async def publish_revocation(db: AsyncSession, user_id: UUID) -> None:
    """Make each of the user's WebSockets check its session again."""
    await db.exec(NOTIFY, params={"channel": REVOCATION_CHANNEL, "payload": str(user_id)})
