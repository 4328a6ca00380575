"""Offers to hand shared items, or the group itself, to another member."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.config import Settings
from foredue.digests import compute_digest
from foredue.errors import ApiError, ErrorCode
from foredue.event_publisher import publish_change
from foredue.family.members import (
    get_group,
    get_owned_group,
    publish_group_change,
    queue_notices,
    require_other_member,
)
from foredue.family.models import FamilyGroup, Handover, Membership
from foredue.family.ownership import transfer_items
from foredue.family.schemas import HandoverRequest, MemberRole
from foredue.items.access import is_readable_by
from foredue.items.models import Item
from foredue.rate_limits import service as rate_limits
from foredue.users.locks import LockedGroup, lock_group_members


async def offer_handover(
    db: AsyncSession, settings: Settings, user_id: UUID, request: HandoverRequest
) -> None:
    """An earlier offer of the same item, or of the group, is replaced."""
    locked_group = await lock_group_members(db, user_id)
    group = await (get_owned_group if request.includes_group else get_group)(db, locked_group)
    require_other_member(locked_group, request.recipient_id)
    change_id_by_item: dict[UUID | None, UUID | None] = dict(
        await get_offered_items(db, locked_group, request.item_ids)
    )
    is_replaced: ColumnElement[bool] = col(Handover.item_id).in_(request.item_ids)
    if request.includes_group:
        change_id_by_item[None] = None
        is_replaced |= and_(col(Handover.group_id) == group.id, col(Handover.item_id).is_(None))

    await db.exec(delete(Handover).where(is_replaced))
    db.add_all(
        Handover(
            group_id=group.id,
            sender_id=user_id,
            recipient_id=request.recipient_id,
            item_id=item_id,
            visibility_change_id=change_id,
        )
        for item_id, change_id in change_id_by_item.items()
    )
    await publish_change(db, locked_group.member_ids)

    # One mail an hour, however many items are offered one by one.
    key = compute_digest(settings, "handover_mail", user_id, request.recipient_id)
    if (await rate_limits.increment_request_count(db, key, rate_limits.HOUR)).request_count == 1:
        await queue_notices(db, "handover_offered", user_id, [request.recipient_id])


async def get_offered_items(
    db: AsyncSession, locked_group: LockedGroup, item_ids: Collection[UUID]
) -> list[tuple[UUID, UUID | None]]:
    """Return each item's id and `visibility_change_id`, if the user owns and shares them all."""
    result = await db.exec(
        select(Item.id, Item.visibility_change_id, Item.owner_id, Item.group_id).where(
            col(Item.id).in_(item_ids),
            col(Item.deleted_at).is_(None),
            is_readable_by(locked_group.user_id),
        )
    )
    rows = result.all()
    if missing_ids := set(item_ids) - {item_id for item_id, *_ in rows}:
        raise ApiError(404, ErrorCode.ITEM_NOT_FOUND, f"item {min(missing_ids)} does not exist")
    for item_id, _, owner_id, group_id in rows:
        if owner_id != locked_group.user_id:
            raise ApiError(403, ErrorCode.NOT_ITEM_OWNER, f"the caller does not own item {item_id}")
        if group_id is None:
            raise ApiError(409, ErrorCode.ITEM_NOT_SHARED, f"item {item_id} is private")
    return [(item_id, change_id) for item_id, change_id, *_ in rows]


async def list_handovers(db: AsyncSession, user_id: UUID) -> Sequence[Handover]:
    """Return the open offers that the user made or received."""
    # Making an item private replaces its `visibility_change_id`, which ends the offer for good.
    is_item_on_offer = and_(
        col(Item.visibility_change_id).is_not_distinct_from(Handover.visibility_change_id),
        col(Item.deleted_at).is_(None),
    )
    result = await db.exec(
        select(Handover)
        .outerjoin(Item)
        .where(or_(col(Handover.sender_id) == user_id, col(Handover.recipient_id) == user_id))
        .where(or_(col(Handover.item_id).is_(None), is_item_on_offer))
        .order_by(col(Handover.id))
    )
    return result.all()


async def remove_handovers(
    db: AsyncSession, open_handovers: Sequence[Handover], handover_ids: Collection[UUID]
) -> list[Handover]:
    """Delete and return the open offers among `handover_ids`, or raise 404 if there is none."""
    requested_ids = set(handover_ids)
    handovers = [handover for handover in open_handovers if handover.id in requested_ids]
    if not handovers:
        raise ApiError(404, ErrorCode.HANDOVER_NOT_FOUND, "ids names no open hand-over")
    await db.exec(delete(Handover).where(col(Handover.id).in_([each.id for each in handovers])))
    return handovers


async def cancel_handovers(db: AsyncSession, user_id: UUID, handover_ids: Collection[UUID]) -> None:
    locked_group = await lock_group_members(db, user_id)
    await remove_handovers(db, await list_handovers(db, user_id), handover_ids)
    await publish_change(db, locked_group.member_ids)


async def accept_handovers(
    db: AsyncSession, settings: Settings, user_id: UUID, handover_ids: Collection[UUID]
) -> None:
    locked_group = await lock_group_members(db, user_id)
    received = [each for each in await list_handovers(db, user_id) if each.recipient_id == user_id]
    item_ids_by_owner: dict[UUID, list[UUID]] = defaultdict(list)
    for handover in await remove_handovers(db, received, handover_ids):
        if handover.item_id is None:
            await transfer_group(db, handover)
        else:
            item_ids_by_owner[handover.sender_id].append(handover.item_id)
    await transfer_items(db, settings, locked_group, item_ids_by_owner)


async def transfer_group(db: AsyncSession, handover: Handover) -> None:
    await db.exec(
        update(FamilyGroup)
        .where(col(FamilyGroup.id) == handover.group_id)
        .values(owner_id=handover.recipient_id)
    )
    roles = {handover.sender_id: MemberRole.MEMBER, handover.recipient_id: MemberRole.OWNER}
    for user_id, role in roles.items():
        await db.exec(
            update(Membership)
            .where(
                col(Membership.group_id) == handover.group_id, col(Membership.user_id) == user_id
            )
            .values(role=role)
        )
    await publish_group_change(db, handover.group_id)
