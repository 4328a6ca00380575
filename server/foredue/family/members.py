"""Leaving a group, removing a member and deleting a group."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.errors import ApiError, ErrorCode
from foredue.event_publisher import publish_change
from foredue.family.models import FamilyGroup, Handover, Membership, MembershipStatus
from foredue.items.models import Item
from foredue.items.revisions import increment_revisions
from foredue.mail.queue import queue_notice
from foredue.schemas import Visibility
from foredue.users.locks import LockedGroup, lock_group_members
from foredue.users.models import User
from foredue.users.service import get_user


async def get_group(db: AsyncSession, locked_group: LockedGroup) -> FamilyGroup:
    if locked_group.group_id is None:
        raise ApiError(404, ErrorCode.GROUP_NOT_FOUND, "the caller belongs to no group")
    return await db.get_one(FamilyGroup, locked_group.group_id)


async def get_owned_group(db: AsyncSession, locked_group: LockedGroup) -> FamilyGroup:
    group = await get_group(db, locked_group)
    if group.owner_id != locked_group.user_id:
        raise ApiError(403, ErrorCode.NOT_GROUP_OWNER, "the caller does not own the group")
    return group


def require_other_member(locked_group: LockedGroup, member_id: UUID) -> None:
    if member_id not in locked_group.member_ids - {locked_group.user_id}:
        raise ApiError(404, ErrorCode.MEMBER_NOT_FOUND, f"user {member_id} is not another member")


async def publish_group_change(db: AsyncSession, group_id: UUID) -> None:
    """Notify the members and invitees. Call it while their memberships still exist."""
    user_ids = await db.exec(
        select(User.id)
        .join(
            Membership,
            (col(Membership.user_id) == User.id) | (col(Membership.invited_email) == User.email),
        )
        .where(Membership.group_id == group_id, Membership.status != MembershipStatus.REMOVED)
    )
    await publish_change(db, user_ids.all())


async def leave_group(db: AsyncSession, user_id: UUID) -> None:
    locked_group = await lock_group_members(db, user_id)
    await get_group(db, locked_group)
    await leave_locked_group(db, locked_group)


async def leave_locked_group(db: AsyncSession, locked_group: LockedGroup) -> None:
    """Take the user out of their group, if any. The owner's leaving deletes the group."""
    if locked_group.group_id is None:
        return
    group = await get_group(db, locked_group)
    if group.owner_id == locked_group.user_id:
        await dissolve_group(db, locked_group, group.id)
    else:
        await end_membership(db, locked_group, group.id, locked_group.user_id)
        await queue_notices(db, "member_left", locked_group.user_id, locked_group.member_ids)


async def remove_member(db: AsyncSession, user_id: UUID, member_id: UUID) -> None:
    locked_group = await lock_group_members(db, user_id)
    group = await get_owned_group(db, locked_group)
    require_other_member(locked_group, member_id)
    await end_membership(db, locked_group, group.id, member_id)
    await queue_notices(db, "you_were_removed", user_id, [member_id])
    await queue_notices(db, "member_left", member_id, locked_group.member_ids - {user_id})


async def delete_group(db: AsyncSession, user_id: UUID) -> None:
    locked_group = await lock_group_members(db, user_id)
    group = await get_owned_group(db, locked_group)
    await dissolve_group(db, locked_group, group.id)


async def end_membership(
    db: AsyncSession, locked_group: LockedGroup, group_id: UUID, member_id: UUID
) -> None:
    await publish_group_change(db, group_id)
    await unshare_items(db, locked_group, group_id, [member_id])
    remaining_ids = await db.exec(select(Item.id).where(Item.group_id == group_id))
    await increment_revisions(db, {member_id: remaining_ids.all()})
    is_of_member = col(Membership.user_id) == member_id
    # Only the latest ended membership is kept, or joining and leaving would add rows for ever.
    has_ended = col(Membership.status) == MembershipStatus.REMOVED
    await db.exec(delete(Membership).where(is_of_member, has_ended))
    await db.exec(update(Membership).where(is_of_member).values(status=MembershipStatus.REMOVED))
    is_party = (col(Handover.sender_id) == member_id) | (col(Handover.recipient_id) == member_id)
    await db.exec(delete(Handover).where(is_party))


async def dissolve_group(db: AsyncSession, locked_group: LockedGroup, group_id: UUID) -> None:
    await publish_group_change(db, group_id)
    await unshare_items(db, locked_group, group_id, locked_group.member_ids)
    await db.exec(delete(FamilyGroup).where(col(FamilyGroup.id) == group_id))
    await queue_notices(db, "group_deleted", locked_group.user_id, locked_group.member_ids)


async def unshare_items(
    db: AsyncSession, locked_group: LockedGroup, group_id: UUID, owner_ids: Collection[UUID]
) -> None:
    """Return the family items of `owner_ids` to their owners as private items."""
    is_affected = and_(col(Item.group_id) == group_id, col(Item.owner_id).in_(owner_ids))
    item_ids = await unshare_matching_items(db, is_affected)
    await increment_revisions(db, dict.fromkeys(locked_group.member_ids, item_ids))


async def unshare_matching_items(db: AsyncSession, condition: ColumnElement[bool]) -> list[UUID]:
    result = await db.exec(
        update(Item)
        .where(condition)
        # The new id outdates any share that a phone still has queued.
        .values(
            visibility=Visibility.PRIVATE,
            group_id=None,
            visibility_change_id=func.gen_random_uuid(),
        )
        .returning(col(Item.id))
    )
    return list(result.scalars())


async def queue_notices(
    db: AsyncSession, template: str, actor_id: UUID, recipient_ids: Collection[UUID]
) -> None:
    actor = await get_user(db, actor_id)
    recipients = await db.exec(
        select(User).where(col(User.id).in_(recipient_ids), User.id != actor_id)
    )
    for recipient in recipients.all():
        queue_notice(db, template, actor=actor, recipient=recipient)
