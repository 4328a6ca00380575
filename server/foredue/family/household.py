"""The lock that every transaction takes before it writes items or memberships.

Holding the row locks of a user and their whole group keeps the membership fixed, and makes each
user's revisions commit in order.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Text, Uuid, any_, bindparam, func, literal_column, or_, union_all
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.auth.sessions import build_session_error
from foredue.errors import ErrorCode
from foredue.family.models import Membership, MembershipStatus
from foredue.users.models import User

USER_ID = bindparam("user_id", type_=Uuid)
# A literal, because a prepared statement cannot use the partial index with a parameter.
ACTIVE = literal_column(f"'{MembershipStatus.ACTIVE}'", Text)

own_membership = aliased(Membership)
GROUP_ID_OF_USER = (
    select(own_membership.group_id)
    .where(own_membership.user_id == USER_ID, own_membership.status == ACTIVE)
    .scalar_subquery()
)
SELECT_MEMBERS = select(Membership.user_id, Membership.group_id).where(
    Membership.status == ACTIVE,
    or_(
        col(Membership.group_id) == GROUP_ID_OF_USER,
        col(Membership.group_id) == bindparam("target_group_id"),
    ),
)
USER_IDS_TO_LOCK = union_all(
    SELECT_MEMBERS.with_only_columns(col(Membership.user_id)), select(USER_ID)
).scalar_subquery()
LOCK_USERS = (
    select(User.id)
    .where(User.id == any_(func.array(USER_IDS_TO_LOCK)))
    .order_by(col(User.id))
    .with_for_update(key_share=True)
)


@dataclass(frozen=True)
class Household:
    """A user with their group, if any. `member_ids` includes the user."""

    user_id: UUID
    group_id: UUID | None
    member_ids: frozenset[UUID]

    def get_reader_ids(self, owner_id: UUID, group_id: UUID | None) -> frozenset[UUID]:
        """Return who can read an item that this household's user can read."""
        return self.member_ids if group_id else frozenset([owner_id])


async def lock_household(
    db: AsyncSession, user_id: UUID, *, target_group_id: UUID | None = None
) -> Household:
    """Lock the user, their group's members and those of `target_group_id`, in id order.

    Call it before any write: it rolls the transaction back to retry if someone joined meanwhile.
    """
    parameters = {"user_id": user_id, "target_group_id": target_group_id}
    while True:
        connection = await db.connection()
        locked_ids = set(await connection.scalars(LOCK_USERS, parameters))
        if user_id not in locked_ids:
            raise build_session_error(ErrorCode.SESSION_REVOKED)
        # The statement above read the membership before it waited for the locks.
        members = await connection.execute(SELECT_MEMBERS, parameters)
        group_id_by_member = {member_id: group_id for member_id, group_id in members if member_id}
        if group_id_by_member.keys() <= locked_ids:
            break
        await db.rollback()

    group_id = group_id_by_member.get(user_id)
    member_ids = {id_ for id_, group in group_id_by_member.items() if group == group_id}
    return Household(user_id, group_id, frozenset({user_id, *member_ids}))
