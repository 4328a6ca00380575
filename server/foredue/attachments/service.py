"""Attachments. Whoever can read an item can read and change its attachments."""

from collections.abc import AsyncIterator
from dataclasses import asdict, dataclass
from uuid import UUID

import aiofiles.os
from sqlalchemy import func
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.attachments import storage
from foredue.attachments.models import Attachment, DeletedAttachment
from foredue.config import Settings
from foredue.errors import ApiError, ErrorCode
from foredue.items.access import is_readable_by
from foredue.items.models import Item
from foredue.items.revisions import publish_item_changes
from foredue.users.locks import LockedGroup, lock_group_members

MAX_ATTACHMENTS_PER_ITEM = 20
MAX_DELETED_KEYS_PER_ITEM = 100


@dataclass(frozen=True)
class Upload:
    key: UUID
    item_id: UUID
    name: str
    page_count: int | None


async def store_attachment(
    db: AsyncSession,
    settings: Settings,
    user_id: UUID,
    upload: Upload,
    chunks: AsyncIterator[bytes],
) -> Attachment:
    item, attachment = await authorize_upload(db, settings, user_id, upload, size_bytes=1)
    path = storage.get_file_path(settings, item.owner_id, item.id, upload.key)
    # A row without its file remains after an incomplete restore; uploading again repairs it.
    if attachment is not None and await aiofiles.os.path.exists(path):
        return attachment

    # A slow upload must not hold a database connection, so access is checked again afterwards.
    await db.close()
    async with storage.reserve_temporary_path(settings) as temporary_path:
        size_bytes = await storage.write_pdf(temporary_path, chunks)
        locked_group = await lock_group_members(db, user_id)
        item, attachment = await authorize_upload(db, settings, user_id, upload, size_bytes)
        if attachment is not None and await aiofiles.os.path.exists(path):
            return attachment
        attachment = attachment or Attachment(**asdict(upload), uploaded_by=user_id)
        attachment.size_bytes = size_bytes
        db.add(attachment)
        try:
            await db.flush()
        except IntegrityError:
            raise build_key_in_use_error(upload.key) from None
        await storage.move_file(temporary_path, path)
    await publish_item_change(db, locked_group, item)
    return attachment


async def authorize_upload(
    db: AsyncSession, settings: Settings, user_id: UUID, upload: Upload, size_bytes: int
) -> tuple[Item, Attachment | None]:
    """Return the item and any attachment already stored under the key, or refuse the upload."""
    result = await db.exec(select(Item).where(Item.id == upload.item_id, is_readable_by(user_id)))
    item = result.first()
    if item is None:
        raise ApiError(404, ErrorCode.ITEM_NOT_FOUND, f"item {upload.item_id} does not exist")
    if await db.get(DeletedAttachment, {"item_id": item.id, "key": upload.key}):
        raise ApiError(410, ErrorCode.ATTACHMENT_DELETED, f"attachment {upload.key} was deleted")
    attachment = await db.get(Attachment, upload.key)
    if attachment is None:
        await check_limits(db, settings, item, size_bytes)
    elif attachment.item_id != item.id:
        raise build_key_in_use_error(upload.key)
    return item, attachment


async def check_limits(db: AsyncSession, settings: Settings, item: Item, size_bytes: int) -> None:
    result = await db.exec(select(func.count()).where(Attachment.item_id == item.id))
    if result.one() >= MAX_ATTACHMENTS_PER_ITEM:
        message = f"an item holds at most {MAX_ATTACHMENTS_PER_ITEM} attachments"
        raise ApiError(409, ErrorCode.ATTACHMENT_LIMIT_REACHED, message)
    await check_storage_quota(db, settings, item.owner_id, size_bytes)


async def check_storage_quota(
    db: AsyncSession, settings: Settings, owner_id: UUID, added_bytes: int
) -> None:
    """A file counts towards the quota of the item's owner, whoever uploads it."""
    result = await db.exec(
        select(func.coalesce(func.sum(Attachment.size_bytes), 0))
        .join(Item)
        .where(Item.owner_id == owner_id)
    )
    if result.one() + added_bytes > settings.attachment_quota_bytes:
        message = f"a user's attachments total at most {settings.attachment_quota_bytes} bytes"
        raise ApiError(409, ErrorCode.STORAGE_QUOTA_EXCEEDED, message)


async def open_attachment(
    db: AsyncSession, settings: Settings, user_id: UUID, key: UUID
) -> storage.OpenFile:
    _, item = await get_readable_attachment(db, user_id, key)
    try:
        return await storage.open_file(storage.get_file_path(settings, item.owner_id, item.id, key))
    except FileNotFoundError:
        raise build_not_found_error(key) from None


async def rename_attachment(db: AsyncSession, user_id: UUID, key: UUID, name: str) -> Attachment:
    locked_group = await lock_group_members(db, user_id)
    attachment, item = await get_readable_attachment(db, user_id, key)
    attachment.name = name
    await publish_item_change(db, locked_group, item)
    return attachment


async def delete_attachment(db: AsyncSession, settings: Settings, user_id: UUID, key: UUID) -> None:
    locked_group = await lock_group_members(db, user_id)
    attachment, item = await get_readable_attachment(db, user_id, key)
    await db.delete(attachment)
    db.add(DeletedAttachment(item_id=item.id, key=key))
    await delete_oldest_deleted_keys(db, item.id)
    await publish_item_change(db, locked_group, item)
    # Before the commit: after a crash the client retries, whereas an orphaned file would stay.
    await storage.delete_file(storage.get_file_path(settings, item.owner_id, item.id, key))


async def delete_oldest_deleted_keys(db: AsyncSession, item_id: UUID) -> None:
    is_of_item = col(DeletedAttachment.item_id) == item_id
    oldest_keys = (
        select(DeletedAttachment.key)
        .where(is_of_item)
        .order_by(col(DeletedAttachment.deleted_at).desc())
        .offset(MAX_DELETED_KEYS_PER_ITEM)
    )
    await db.exec(
        delete(DeletedAttachment).where(is_of_item, col(DeletedAttachment.key).in_(oldest_keys))
    )


async def get_readable_attachment(
    db: AsyncSession, user_id: UUID, key: UUID
) -> tuple[Attachment, Item]:
    result = await db.exec(
        select(Attachment, Item).join(Item).where(Attachment.key == key, is_readable_by(user_id))
    )
    row = result.first()
    if row is None:
        raise build_not_found_error(key)
    return row


async def publish_item_change(db: AsyncSession, locked_group: LockedGroup, item: Item) -> None:
    await publish_item_changes(db, locked_group, item.owner_id, {item.id: item.group_id})


def build_not_found_error(key: UUID) -> ApiError:
    return ApiError(404, ErrorCode.ATTACHMENT_NOT_FOUND, f"attachment {key} does not exist")


def build_key_in_use_error(key: UUID) -> ApiError:
    return ApiError(409, ErrorCode.ATTACHMENT_KEY_IN_USE, f"key {key} belongs to another item")
