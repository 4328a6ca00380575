"""Erases deleted items: at the owner's request, or 30 days after the deletion was received."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.attachments import storage
from foredue.config import Settings
from foredue.database import get_current_time
from foredue.errors import ApiError, ErrorCode
from foredue.items.access import is_readable_by
from foredue.items.models import Item
from foredue.items.revisions import publish_item_changes
from foredue.rate_limits.service import DAY, RateLimit, count_request
from foredue.users.locks import LockedGroup, lock_group_members

PURGE_DELAY = timedelta(days=30)
# Far below `MAX_TOMBSTONE_COUNT`, so that no member can quickly displace another's tombstones.
MAX_ERASURES_PER_DAY = 2000


async def erase_item(db: AsyncSession, settings: Settings, user_id: UUID, item_id: UUID) -> None:
    locked_group = await lock_group_members(db, user_id)
    item = (await db.exec(select(Item).where(Item.id == item_id, is_readable_by(user_id)))).first()
    if item is None:
        raise ApiError(404, ErrorCode.ITEM_NOT_FOUND, f"item {item_id} does not exist")
    if item.owner_id != user_id:
        raise ApiError(403, ErrorCode.NOT_ITEM_OWNER, f"only the owner can erase item {item_id}")
    if item.deleted_at is None:
        raise ApiError(409, ErrorCode.ITEM_NOT_DELETED, f"item {item_id} must be deleted first")
    await count_request(db, RateLimit(f"erase-item:{user_id}", MAX_ERASURES_PER_DAY, DAY))
    await erase_owned_items(db, settings, locked_group, col(Item.id) == item_id)


async def purge_deleted_items(db: AsyncSession, settings: Settings) -> None:
    """Commit after each owner, so that an interrupted run resumes where it stopped."""
    is_due = col(Item.deleted_at) < get_current_time() - PURGE_DELAY
    for owner_id in (await db.exec(select(Item.owner_id).where(is_due).distinct())).all():
        await erase_owned_items(db, settings, await lock_group_members(db, owner_id), is_due)
        await db.commit()


async def erase_owned_items(
    db: AsyncSession, settings: Settings, locked_group: LockedGroup, condition: ColumnElement[bool]
) -> None:
    owner_id = locked_group.user_id
    erased_items = await db.exec(
        delete(Item)
        .where(col(Item.owner_id) == owner_id, condition)
        .returning(col(Item.id), col(Item.group_id))
    )
    group_id_by_item = dict(erased_items.all())
    for item_id in group_id_by_item:
        await storage.delete_item_files(settings, owner_id, item_id)
    await publish_item_changes(db, locked_group, owner_id, group_id_by_item)
