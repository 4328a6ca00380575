"""Removes an erased user's id from the items of others."""

from uuid import UUID

from sqlalchemy import ColumnElement, Text, and_, cast
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.items.models import Item, ItemRevision
from foredue.items.revisions import publish_item_changes
from foredue.items.schemas import Content
from foredue.users.locks import lock_group_members

USER_ID_KEYS = {"responsibleUserId", "recordedBy", "completedBy"}


def refers_to_user(user_id: UUID) -> ColumnElement[bool]:
    # The revisions name every item that the user could ever read, and so could have written.
    item_ids = select(ItemRevision.item_id).where(ItemRevision.user_id == user_id)
    return and_(col(Item.id).in_(item_ids), cast(col(Item.content), Text).contains(str(user_id)))


async def list_referring_owner_ids(db: AsyncSession, user_id: UUID) -> list[UUID]:
    statement = select(Item.owner_id).where(refers_to_user(user_id), Item.owner_id != user_id)
    return list(await db.exec(statement.distinct()))


async def anonymize_items(db: AsyncSession, *, owner_id: UUID, user_id: UUID) -> None:
    locked_group = await lock_group_members(db, owner_id)
    items = await db.exec(select(Item).where(Item.owner_id == owner_id, refers_to_user(user_id)))
    group_id_by_item = {}
    for item in items:
        item.content = remove_user_id(item.content, str(user_id))
        group_id_by_item[item.id] = item.group_id
    await publish_item_changes(db, locked_group, owner_id, group_id_by_item)


def remove_user_id(content: Content, user_id: str) -> Content:
    return {
        key: remove_user_id(value, user_id) if isinstance(value, dict) else value
        for key, value in content.items()
        if not (key in USER_ID_KEYS and value == user_id)
    }
