"""Bounds the rows that erased items leave in `item_revision`, which a pull lists as removed."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.database import execute_sql
from foredue.users.locks import lock_group_members

# For each user. A phone that misses more erasures than this keeps its copies of the earliest.
MAX_TOMBSTONE_COUNT = 50_000


async def trim_tombstones(db: AsyncSession) -> None:
    """Commit after each user, so that an interrupted run resumes where it stopped."""
    for user_id in await list_users_with_many_revisions(db):
        await lock_group_members(db, user_id)
        await delete_oldest_tombstones(db, user_id)
        await db.commit()


async def list_users_with_many_revisions(db: AsyncSession) -> list[UUID]:
    statement = "SELECT user_id FROM item_revision GROUP BY user_id HAVING count(*) > :max_count"
    return list((await execute_sql(db, statement, max_count=MAX_TOMBSTONE_COUNT)).scalars())


async def delete_oldest_tombstones(db: AsyncSession, user_id: UUID) -> None:
    """The user's latest revision always stays, so every cursor remains valid."""
    statement = """
        DELETE FROM item_revision WHERE user_id = :user_id AND item_id IN (
            SELECT item_id FROM item_revision
            WHERE user_id = :user_id AND NOT EXISTS (SELECT FROM item WHERE id = item_id)
            ORDER BY revision DESC OFFSET :max_count
        )
    """
    await execute_sql(db, statement, user_id=user_id, max_count=MAX_TOMBSTONE_COUNT)
