from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.config import Settings
from foredue.digests import compute_digest
from foredue.errors import ApiError, ErrorCode
from foredue.family.members import get_owned_group, leave_locked_group, publish_group_change
from foredue.family.models import FamilyGroup, Membership, MembershipStatus
from foredue.family.overview import is_pending_invite
from foredue.family.schemas import MemberRole
from foredue.items.models import Item
from foredue.items.revisions import increment_revisions
from foredue.mail.queue import queue_mail
from foredue.rate_limits import service as rate_limits
from foredue.users.locks import LockedGroup, lock_group_members
from foredue.users.models import User
from foredue.users.service import find_user_by_email, get_user, require_email

MAX_GROUP_SIZE = 6


async def create_invite(db: AsyncSession, settings: Settings, user_id: UUID, email: str) -> None:
    locked_group = await lock_group_members(db, user_id)
    inviter = await get_user(db, user_id)
    require_email(inviter)
    if locked_group.group_id is None:
        group = await create_group(db, inviter)
    else:
        group = await get_owned_group(db, locked_group)
    await check_group_capacity(db, group.id, email)
    key = compute_digest(settings, "invite", user_id)
    await rate_limits.count_request(
        db, rate_limits.RateLimit(key, settings.rate_limit_invites_per_account, rate_limits.DAY)
    )

    db.add(
        Membership(
            group_id=group.id,
            role=MemberRole.MEMBER,
            status=MembershipStatus.INVITED,
            invited_email=email,
        )
    )
    invitee = await find_user_by_email(db, email)
    queue_mail(db, "invite", actor=inviter, address=email, language=(invitee or inviter).locale)
    await publish_group_change(db, group.id)


async def create_group(db: AsyncSession, owner: User) -> FamilyGroup:
    group = FamilyGroup(owner_id=owner.id)
    db.add(group)
    await db.flush()
    db.add(
        Membership(
            group_id=group.id,
            user_id=owner.id,
            role=MemberRole.OWNER,
            status=MembershipStatus.ACTIVE,
        )
    )
    return group


async def check_group_capacity(db: AsyncSession, group_id: UUID, email: str) -> None:
    result = await db.exec(
        select(func.coalesce(Membership.invited_email, User.email), Membership.status)
        .outerjoin(User, col(User.id) == Membership.user_id)
        .where(Membership.group_id == group_id)
        .where(is_pending_invite() | (col(Membership.status) == MembershipStatus.ACTIVE))
    )
    rows = result.all()
    status_by_email = dict(rows)
    if status_by_email.get(email) == MembershipStatus.ACTIVE:
        raise ApiError(409, ErrorCode.ALREADY_MEMBER, "email belongs to a member")
    if email in status_by_email:
        raise ApiError(409, ErrorCode.ALREADY_INVITED, "email has a pending invite")
    if len(rows) >= MAX_GROUP_SIZE:
        raise ApiError(409, ErrorCode.GROUP_FULL, f"a group holds at most {MAX_GROUP_SIZE} people")


async def accept_invite(db: AsyncSession, user_id: UUID, invite_id: UUID) -> None:
    locked_group, invite = await lock_received_invite(db, user_id, invite_id)
    if not (await get_user(db, user_id)).email_verified:
        raise ApiError(403, ErrorCode.EMAIL_NOT_VERIFIED, "the caller's email is not verified")
    if len(locked_group.member_ids) > 1 or locked_group.group_id == invite.group_id:
        raise ApiError(409, ErrorCode.ALREADY_IN_GROUP, "the caller already belongs to a group")

    await leave_locked_group(db, locked_group)
    invite.user_id = user_id
    invite.invited_email = None
    invite.status = MembershipStatus.ACTIVE
    item_ids = await db.exec(select(Item.id).where(Item.group_id == invite.group_id))
    await increment_revisions(db, {user_id: item_ids.all()})
    await publish_group_change(db, invite.group_id)


async def decline_invite(db: AsyncSession, user_id: UUID, invite_id: UUID) -> None:
    _, invite = await lock_received_invite(db, user_id, invite_id)
    await delete_invite(db, invite)


async def revoke_invite(db: AsyncSession, user_id: UUID, invite_id: UUID) -> None:
    group = await get_owned_group(db, await lock_group_members(db, user_id))
    await delete_invite(db, await get_invite(db, invite_id, col(Membership.group_id) == group.id))


async def delete_invite(db: AsyncSession, invite: Membership) -> None:
    await publish_group_change(db, invite.group_id)
    await db.delete(invite)


async def lock_received_invite(
    db: AsyncSession, user_id: UUID, invite_id: UUID
) -> tuple[LockedGroup, Membership]:
    """Lock the user's group and the inviting group, then read the invite again."""
    is_recipient = col(Membership.invited_email) == (await get_user(db, user_id)).email
    group_id = (await get_invite(db, invite_id, is_recipient)).group_id
    locked_group = await lock_group_members(db, user_id, target_group_id=group_id)
    return locked_group, await get_invite(db, invite_id, is_recipient)


async def get_invite(
    db: AsyncSession, invite_id: UUID, is_accessible: ColumnElement[bool]
) -> Membership:
    result = await db.exec(
        select(Membership).where(Membership.id == invite_id, is_pending_invite(), is_accessible)
    )
    invite = result.first()
    if invite is None:
        raise ApiError(404, ErrorCode.INVITE_NOT_FOUND, f"invite {invite_id} does not exist")
    return invite


async def delete_expired_invites(db: AsyncSession) -> None:
    await db.exec(
        delete(Membership).where(
            col(Membership.status) == MembershipStatus.INVITED, ~is_pending_invite()
        )
    )
