"""Moves an item's PDFs to its new owner's directory.

The file system cannot roll back, so the files are hard-linked before the commit, and a job deletes
the previous directory after it.
"""

import asyncio
import os
import shutil
from collections.abc import Collection
from pathlib import Path
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.attachments import storage
from foredue.attachments.models import Attachment, StaleItemDirectory
from foredue.attachments.service import check_storage_quota
from foredue.config import Settings
from foredue.items.models import Item
from foredue.users.locks import lock_group_members


async def relocate_attachments(
    db: AsyncSession, settings: Settings, item_ids: Collection[UUID], new_owner_id: UUID
) -> None:
    """Call it under the group's lock, before the items' `owner_id` changes."""
    result = await db.exec(
        select(Item.id, Item.owner_id, func.sum(Attachment.size_bytes))
        .join(Attachment)
        .where(col(Item.id).in_(item_ids))
        .group_by(col(Item.id))
    )
    rows = result.all()
    if not rows:
        return
    await check_storage_quota(db, settings, new_owner_id, sum(size for *_, size in rows))
    for item_id, owner_id, _ in rows:
        destination = storage.get_item_directory(settings, new_owner_id, item_id)
        # An earlier hand-over of the same item may have left it.
        await storage.delete_directory(destination)
        source = storage.get_item_directory(settings, owner_id, item_id)
        await asyncio.to_thread(link_directory, source, destination)
        await db.merge(StaleItemDirectory(owner_id=owner_id, item_id=item_id))


def link_directory(source: Path, destination: Path) -> None:
    # After an incomplete restore, an attachment's file is missing until a phone uploads it again.
    if source.exists():
        shutil.copytree(source, destination, copy_function=os.link)
        for directory in (destination, *destination.parents[:2]):
            storage.sync_directory(directory)


async def delete_stale_directories(db: AsyncSession, settings: Settings) -> None:
    """Commit after each owner, so that an interrupted run resumes where it stopped."""
    for owner_id in (await db.exec(select(StaleItemDirectory.owner_id).distinct())).all():
        await lock_group_members(db, owner_id)
        result = await db.exec(
            select(StaleItemDirectory, Item.owner_id)
            .outerjoin(Item, col(Item.id) == StaleItemDirectory.item_id)
            .where(StaleItemDirectory.owner_id == owner_id)
        )
        for directory, current_owner_id in result.all():
            if current_owner_id != owner_id:
                await storage.delete_item_files(settings, owner_id, directory.item_id)
            await db.delete(directory)
        await db.commit()
