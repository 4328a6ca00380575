"""Every route returns the caller's family as it stands afterwards."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from foredue.auth.dependencies import CurrentCaller
from foredue.dependencies import AppSettings, Database
from foredue.family import handovers, invites, members, overview
from foredue.family.schemas import FamilyResponse, HandoverRequest, HandoverSelection, InviteRequest

router = APIRouter(prefix="/family", tags=["family"])

InviteId = Annotated[UUID, Path(alias="inviteId")]


@router.get("")
async def get_family(db: Database, caller: CurrentCaller) -> FamilyResponse:
    return await overview.get_family(db, caller.user_id)


@router.delete("")
async def delete_group(db: Database, caller: CurrentCaller) -> FamilyResponse:
    """Errors: `group_not_found`, `not_group_owner`."""
    await members.delete_group(db, caller.user_id)
    return await overview.get_family(db, caller.user_id)


@router.post("/leave")
async def leave_group(db: Database, caller: CurrentCaller) -> FamilyResponse:
    """The owner's leaving deletes the group. Errors: `group_not_found`."""
    await members.leave_group(db, caller.user_id)
    return await overview.get_family(db, caller.user_id)


@router.delete("/members/{userId}")
async def remove_member(
    member_id: Annotated[UUID, Path(alias="userId")], db: Database, caller: CurrentCaller
) -> FamilyResponse:
    """Errors: `group_not_found`, `not_group_owner`, `member_not_found`."""
    await members.remove_member(db, caller.user_id, member_id)
    return await overview.get_family(db, caller.user_id)


@router.post("/invites")
async def create_invite(
    body: InviteRequest, db: Database, settings: AppSettings, caller: CurrentCaller
) -> FamilyResponse:
    """The first invite creates the group.

    Errors: `not_group_owner`, `group_full`, `already_invited`, `already_member`, `rate_limited`.
    """
    await invites.create_invite(db, settings, caller.user_id, body.email)
    return await overview.get_family(db, caller.user_id)


@router.delete("/invites/{inviteId}")
async def revoke_invite(invite_id: InviteId, db: Database, caller: CurrentCaller) -> FamilyResponse:
    """Errors: `group_not_found`, `not_group_owner`, `invite_not_found`."""
    await invites.revoke_invite(db, caller.user_id, invite_id)
    return await overview.get_family(db, caller.user_id)


@router.post("/invites/{inviteId}/accept")
async def accept_invite(invite_id: InviteId, db: Database, caller: CurrentCaller) -> FamilyResponse:
    """Deletes a group that holds only the caller.

    Errors: `invite_not_found`, `email_not_verified`, `already_in_group`.
    """
    await invites.accept_invite(db, caller.user_id, invite_id)
    return await overview.get_family(db, caller.user_id)


@router.post("/invites/{inviteId}/decline")
async def decline_invite(
    invite_id: InviteId, db: Database, caller: CurrentCaller
) -> FamilyResponse:
    """Errors: `invite_not_found`."""
    await invites.decline_invite(db, caller.user_id, invite_id)
    return await overview.get_family(db, caller.user_id)


@router.post("/handovers")
async def offer_handover(
    body: HandoverRequest, db: Database, settings: AppSettings, caller: CurrentCaller
) -> FamilyResponse:
    """An offer ends when either member leaves, or when its item becomes private.

    Errors: `group_not_found`, `not_group_owner`, `member_not_found`, `item_not_found`,
    `not_item_owner`, `item_not_shared`.
    """
    await handovers.offer_handover(db, settings, caller.user_id, body)
    return await overview.get_family(db, caller.user_id)


@router.post("/handovers/accept")
async def accept_handovers(
    body: HandoverSelection, db: Database, settings: AppSettings, caller: CurrentCaller
) -> FamilyResponse:
    """Skips offers that have ended, unless all have.

    Errors: `handover_not_found`, `item_limit_reached`, `storage_quota_exceeded`.
    """
    await handovers.accept_handovers(db, settings, caller.user_id, body.ids)
    return await overview.get_family(db, caller.user_id)


@router.post("/handovers/cancel")
async def cancel_handovers(
    body: HandoverSelection, db: Database, caller: CurrentCaller
) -> FamilyResponse:
    """The sender withdraws, or the recipient declines. Errors: `handover_not_found`."""
    await handovers.cancel_handovers(db, caller.user_id, body.ids)
    return await overview.get_family(db, caller.user_id)
