"""Leaving a group, removing a member and deleting a group."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.errors import ApiError, ErrorCode
from foredue.events.publisher import publish_change
from foredue.family.household import Household, lock_household
from foredue.family.models import FamilyGroup, Membership, MembershipStatus
from foredue.items.models import Item
from foredue.items.schemas import Visibility
from foredue.mail.queue import queue_notice
from foredue.sync.revisions import renew_revisions
from foredue.users.models import User
from foredue.users.service import get_user


async def get_group(db: AsyncSession, household: Household) -> FamilyGroup:
    if household.group_id is None:
        raise ApiError(404, ErrorCode.GROUP_NOT_FOUND, "the caller belongs to no group")
    return await db.get_one(FamilyGroup, household.group_id)


async def get_owned_group(db: AsyncSession, household: Household) -> FamilyGroup:
    group = await get_group(db, household)
    if group.owner_id != household.user_id:
        raise ApiError(403, ErrorCode.NOT_GROUP_OWNER, "the caller does not own the group")
    return group


async def publish_group_change(db: AsyncSession, group_id: UUID) -> None:
    """Notify the members and invitees. Call it while their memberships still exist."""
    user_ids = await db.exec(
        select(User.id)
        .join(Membership, col(Membership.invited_email) == User.email)
        .where(Membership.group_id == group_id, Membership.status != MembershipStatus.REMOVED)
    )
    await publish_change(db, user_ids.all())


async def leave_group(db: AsyncSession, user_id: UUID) -> None:
    household = await lock_household(db, user_id)
    await get_group(db, household)
    await leave_household(db, household)


async def leave_household(db: AsyncSession, household: Household) -> None:
    """Take the user out of their group, if any. The owner's leaving deletes the group."""
    if household.group_id is None:
        return
    group = await get_group(db, household)
    if group.owner_id == household.user_id:
        await dissolve_group(db, household, group.id)
    else:
        await end_membership(db, household, group.id, household.user_id)
        await queue_notices(db, "member_left", household.user_id, household.member_ids)


async def remove_member(db: AsyncSession, user_id: UUID, member_id: UUID) -> None:
    household = await lock_household(db, user_id)
    group = await get_owned_group(db, household)
    if member_id not in household.member_ids - {user_id}:
        raise ApiError(404, ErrorCode.MEMBER_NOT_FOUND, f"user {member_id} is not another member")
    await end_membership(db, household, group.id, member_id)
    await queue_notices(db, "you_were_removed", user_id, [member_id])
    await queue_notices(db, "member_left", member_id, household.member_ids - {user_id})


async def delete_group(db: AsyncSession, user_id: UUID) -> None:
    household = await lock_household(db, user_id)
    group = await get_owned_group(db, household)
    await dissolve_group(db, household, group.id)


async def end_membership(
    db: AsyncSession, household: Household, group_id: UUID, member_id: UUID
) -> None:
    await publish_group_change(db, group_id)
    await withdraw_items(db, household, group_id, [member_id])
    remaining_ids = await db.exec(select(Item.id).where(Item.group_id == group_id))
    await renew_revisions(db, {member_id: remaining_ids.all()})
    await db.exec(
        update(Membership)
        .where(col(Membership.group_id) == group_id, col(Membership.user_id) == member_id)
        .values(status=MembershipStatus.REMOVED)
    )


async def dissolve_group(db: AsyncSession, household: Household, group_id: UUID) -> None:
    await publish_group_change(db, group_id)
    await withdraw_items(db, household, group_id, household.member_ids)
    await db.exec(delete(FamilyGroup).where(col(FamilyGroup.id) == group_id))
    await queue_notices(db, "group_deleted", household.user_id, household.member_ids)


async def withdraw_items(
    db: AsyncSession, household: Household, group_id: UUID, owner_ids: Collection[UUID]
) -> None:
    """Return the family items of `owner_ids` to their owners as private items."""
    result = await db.exec(
        update(Item)
        .where(col(Item.group_id) == group_id, col(Item.owner_id).in_(owner_ids))
        # The new id outdates any share that a phone still has queued.
        .values(
            visibility=Visibility.PRIVATE,
            group_id=None,
            visibility_change_id=func.gen_random_uuid(),
        )
        .returning(col(Item.id))
    )
    await renew_revisions(db, dict.fromkeys(household.member_ids, result.scalars().all()))


async def queue_notices(
    db: AsyncSession, template: str, actor_id: UUID, recipient_ids: Collection[UUID]
) -> None:
    actor = await get_user(db, actor_id)
    recipients = await db.exec(
        select(User).where(col(User.id).in_(recipient_ids), User.id != actor_id)
    )
    for recipient in recipients.all():
        queue_notice(db, template, actor=actor, recipient=recipient)
