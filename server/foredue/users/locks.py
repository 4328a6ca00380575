"""The lock that every transaction takes before it writes items or memberships.

Holding the row locks of a user and their whole group keeps the membership fixed, and makes each
user's revisions commit in order.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.database import execute_sql
from foredue.errors import ErrorCode, build_session_error


@dataclass(frozen=True)
class LockedGroup:
    """A user with their group, if any. `member_ids` includes the user."""

    user_id: UUID
    group_id: UUID | None
    member_ids: frozenset[UUID]

    def get_reader_ids(self, owner_id: UUID, group_id: UUID | None) -> frozenset[UUID]:
        """Return who can read an item that `user_id` can read."""
        return self.member_ids if group_id else frozenset([owner_id])


async def lock_group_members(
    db: AsyncSession, user_id: UUID, *, target_group_id: UUID | None = None
) -> LockedGroup:
    """Lock the user, their group's members and those of `target_group_id`, in id order.

    Call it before any write: it rolls the transaction back to retry if someone joined meanwhile.
    """
    select_members = """
        SELECT user_id, group_id FROM membership WHERE status = 'active' AND group_id IN (
            (SELECT group_id FROM membership WHERE user_id = :user_id AND status = 'active'),
            CAST(:target_group_id AS uuid)
        )
    """
    lock_users = f"""
        SELECT id FROM app_user
        WHERE id = ANY(ARRAY(SELECT user_id FROM ({select_members}) AS member) || :user_id)
        ORDER BY id FOR NO KEY UPDATE
    """
    parameters = {"user_id": user_id, "target_group_id": target_group_id}
    while True:
        locked_ids = set((await execute_sql(db, lock_users, **parameters)).scalars())
        if user_id not in locked_ids:
            raise build_session_error(ErrorCode.SESSION_REVOKED)
        # The statement above read the membership before it waited for the locks.
        members = await execute_sql(db, select_members, **parameters)
        group_id_by_member = {member.user_id: member.group_id for member in members}
        if group_id_by_member.keys() <= locked_ids:
            break
        await db.rollback()

    group_id = group_id_by_member.get(user_id)
    member_ids = {id_ for id_, group in group_id_by_member.items() if group == group_id}
    return LockedGroup(user_id, group_id, frozenset({user_id, *member_ids}))
