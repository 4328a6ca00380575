"""Gives shared items, with their PDFs, a new owner."""

from collections.abc import Collection, Mapping
from uuid import UUID

from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.attachments import relocation
from foredue.config import Settings
from foredue.items.models import Item
from foredue.items.quota import ItemUsage, check_item_quota, get_usage_by_owner
from foredue.items.revisions import increment_revisions
from foredue.users.locks import LockedGroup


async def transfer_items(
    db: AsyncSession,
    settings: Settings,
    locked_group: LockedGroup,
    item_ids_by_owner: Mapping[UUID, Collection[UUID]],
) -> None:
    """Make the locked group's user the owner, or raise 409 if that exceeds one of their quotas."""
    new_owner_id = locked_group.user_id
    item_ids = [item_id for ids in item_ids_by_owner.values() for item_id in ids]
    if not item_ids:
        return
    is_transferred = col(Item.id).in_(item_ids)
    size_bytes = (await db.exec(select(func.sum(Item.size_bytes)).where(is_transferred))).one()
    usage = (await get_usage_by_owner(db, [new_owner_id]))[new_owner_id]
    check_item_quota(usage, ItemUsage(len(item_ids), len(item_ids), size_bytes))
    await relocation.relocate_attachments(db, settings, item_ids, new_owner_id)

    await db.exec(
        update(Item)
        .where(is_transferred)
        .values(owner_id=new_owner_id, visibility_change_id=func.gen_random_uuid())
    )
    await increment_revisions(db, dict.fromkeys(locked_group.member_ids, item_ids))
