"""Reads a user's group and invites."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, and_
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.database import get_current_time
from foredue.family.handovers import list_handovers
from foredue.family.models import FamilyGroup, Membership, MembershipStatus
from foredue.family.schemas import (
    FamilyGroupResponse,
    FamilyMember,
    FamilyResponse,
    HandoverResponse,
    PendingInvite,
    ReceivedInvite,
)
from foredue.users.models import User
from foredue.users.service import get_user

INVITE_LIFETIME = timedelta(days=14)


def select_group_id(user_id: UUID) -> ScalarSelect[UUID]:
    own = aliased(Membership)
    is_active = col(own.status) == MembershipStatus.ACTIVE
    return select(own.group_id).where(own.user_id == user_id, is_active).scalar_subquery()


def is_pending_invite() -> ColumnElement[bool]:
    return and_(
        col(Membership.status) == MembershipStatus.INVITED,
        col(Membership.invited_at) > get_current_time() - INVITE_LIFETIME,
    )


async def get_family(db: AsyncSession, user_id: UUID) -> FamilyResponse:
    return FamilyResponse(
        group=await find_group(db, user_id),
        received_invites=await list_received_invites(db, await get_user(db, user_id)),
        handovers=[
            HandoverResponse.model_validate(handover)
            for handover in await list_handovers(db, user_id)
        ],
    )


async def find_group(db: AsyncSession, user_id: UUID) -> FamilyGroupResponse | None:
    result = await db.exec(
        select(FamilyGroup, Membership, User)
        .join(Membership, col(Membership.group_id) == FamilyGroup.id)
        .outerjoin(User, col(User.id) == Membership.user_id)
        .where(FamilyGroup.id == select_group_id(user_id))
        .where(is_pending_invite() | (col(Membership.status) == MembershipStatus.ACTIVE))
        .order_by(col(Membership.user_id).is_distinct_from(FamilyGroup.owner_id))
        .order_by(col(Membership.invited_at)),
    )
    rows = result.all()
    if not rows:
        return None
    group = rows[0][0]
    members = [
        FamilyMember(
            user_id=user.id, display_name=user.display_name, email=user.email, role=membership.role
        )
        for _, membership, user in rows
        if membership.status == MembershipStatus.ACTIVE
    ]
    invites = [
        PendingInvite(
            id=membership.id,
            email=membership.invited_email,
            invited_at=membership.invited_at,
            expires_at=membership.invited_at + INVITE_LIFETIME,
        )
        for _, membership, _ in rows
        if membership.invited_email is not None
    ]
    return FamilyGroupResponse(**group.model_dump(), members=members, invites=invites)


async def list_received_invites(db: AsyncSession, user: User) -> list[ReceivedInvite]:
    rows = await db.exec(
        select(Membership, User)
        .join(FamilyGroup, col(FamilyGroup.id) == Membership.group_id)
        .join(User, col(User.id) == FamilyGroup.owner_id)
        .where(Membership.invited_email == user.email, is_pending_invite())
        .order_by(col(Membership.invited_at))
    )
    return [
        ReceivedInvite(
            id=invite.id,
            inviter_name=inviter.display_name if user.email_verified else None,
            inviter_email=inviter.email if user.email_verified else None,
            inviter_email_verified=inviter.email_verified,
            expires_at=invite.invited_at + INVITE_LIFETIME,
        )
        for invite, inviter in rows
    ]
