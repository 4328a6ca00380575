"""Publishes events to every worker. PostgreSQL delivers them when the transaction commits."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

CHANGE_CHANNEL = "foredue_change"
REVOCATION_CHANNEL = "foredue_revocation"

NOTIFY = select(func.pg_notify(bindparam("channel"), bindparam("payload")))


def build_change_event(user_ids: Collection[UUID]) -> dict[str, str]:
    """Return the parameters of `NOTIFY`."""
    return {"channel": CHANGE_CHANNEL, "payload": " ".join(str(user_id) for user_id in user_ids)}


async def publish_change(db: AsyncSession, user_ids: Collection[UUID]) -> None:
    await db.exec(NOTIFY, params=build_change_event(user_ids))


async def publish_revocation(db: AsyncSession, user_id: UUID) -> None:
    """Make each of the user's WebSockets check its session again."""
    await db.exec(NOTIFY, params={"channel": REVOCATION_CHANNEL, "payload": str(user_id)})
