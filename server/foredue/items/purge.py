"""Removes items 30 days after the server received their deletion."""

from datetime import timedelta

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.attachments import storage
from foredue.config import Settings
from foredue.database import get_current_time
from foredue.family.household import lock_household
from foredue.items.models import Item
from foredue.sync.revisions import renew_items

PURGE_DELAY = timedelta(days=30)


async def purge_deleted_items(db: AsyncSession, settings: Settings) -> None:
    """Commit after each owner, so that an interrupted run resumes where it stopped."""
    is_due = col(Item.deleted_at) < get_current_time() - PURGE_DELAY
    for owner_id in (await db.exec(select(Item.owner_id).where(is_due).distinct())).all():
        household = await lock_household(db, owner_id)
        purged_items = await db.exec(
            delete(Item)
            .where(col(Item.owner_id) == owner_id, is_due)
            .returning(col(Item.id), col(Item.group_id))
        )
        group_id_by_item = dict(purged_items.all())
        for item_id in group_id_by_item:
            await storage.delete_item_files(settings, owner_id, item_id)
        await renew_items(db, household, owner_id, group_id_by_item)
        await db.commit()
