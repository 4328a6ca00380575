"""Loads what a push touches, applies it and stores the result, in a fixed number of statements."""

from collections.abc import Collection, Sequence
from dataclasses import fields
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.database import dump_json, execute_sql, get_current_time
from foredue.errors import ApiError, ErrorCode
from foredue.items.access import build_read_condition
from foredue.items.quota import get_usage_by_owner
from foredue.items.revisions import increment_revisions
from foredue.sync.batch import PushBatch, can_exceed_quota
from foredue.sync.merge import ItemRow
from foredue.sync.schemas import Change, ChangeResult, MalformedChange
from foredue.users.locks import LockedGroup, lock_group_members

MAX_APPLIED_CHANGE_COUNT = 50_000
COLUMN_NAMES = [column.name for column in fields(ItemRow)]
COLUMN_LIST = ", ".join(COLUMN_NAMES)


async def push_changes(
    db: AsyncSession,
    user_id: UUID,
    changes: Sequence[Change | MalformedChange],
    pulled_revision: int | None,
) -> list[ChangeResult]:
    batch = await load_batch(db, await lock_group_members(db, user_id), changes)
    # The phone can report a conflict only with a write that it has pulled.
    latest_revision = max(batch.revision_by_item.values(), default=0)
    if pulled_revision is not None and latest_revision > pulled_revision:
        message = f"since has revision {pulled_revision}, but a pushed item has {latest_revision}"
        raise ApiError(409, ErrorCode.PULL_REQUIRED, message)
    results = [batch.apply_change(change) for change in changes]
    if batch.changed_items:
        await upsert_items(db, batch.changed_items.values())
        await insert_applied_changes(db, user_id, batch.new_change_ids)
    await increment_revisions(db, batch.item_ids_by_reader)
    return results


async def load_batch(
    db: AsyncSession, locked_group: LockedGroup, changes: Sequence[Change | MalformedChange]
) -> PushBatch:
    # LIMIT keeps the lookup per change. As a join, its cached plan could scan a large account.
    statement = f"""
        SELECT input.item_id, input.change_id, stored.*,
            (SELECT revision FROM item_revision
                WHERE user_id = :user_id AND item_id = input.item_id),
            (SELECT true FROM applied_change
                WHERE user_id = :user_id AND change_id = input.change_id)
        FROM json_to_recordset(CAST(:input AS json)) AS input (item_id uuid, change_id uuid)
        LEFT JOIN LATERAL (
            SELECT {build_read_condition()} IS TRUE, {COLUMN_LIST}
            FROM item WHERE id = input.item_id LIMIT 1
        ) AS stored ON true
    """
    valid_changes = [change for change in changes if isinstance(change, Change)]
    ids = [
        {"item_id": change.item_id, "change_id": change.id if isinstance(change, Change) else None}
        for change in changes
    ]
    rows = await execute_sql(db, statement, user_id=locked_group.user_id, input=dump_json(ids))
    batch = PushBatch(locked_group, get_current_time())
    for item_id, change_id, is_readable, *columns, revision, is_applied in rows:
        if is_readable:
            batch.readable_items[item_id] = ItemRow(*columns)
        if is_readable is not None or revision is not None:
            batch.used_item_ids.add(item_id)
        if revision is not None:
            batch.revision_by_item[item_id] = revision
        if is_applied:
            batch.applied_change_ids.add(change_id)
    if any(
        can_exceed_quota(batch.readable_items.get(each.item_id), each) for each in valid_changes
    ):
        batch.usage_by_owner = await get_usage_by_owner(db, locked_group.member_ids)
    return batch


async def upsert_items(db: AsyncSession, items: Collection[ItemRow]) -> None:
    statement = f"""
        INSERT INTO item ({COLUMN_LIST})
        SELECT {COLUMN_LIST} FROM json_populate_recordset(NULL::item, CAST(:items AS json))
        ON CONFLICT (id) DO UPDATE
        SET ({COLUMN_LIST}) = ({", ".join(f"excluded.{name}" for name in COLUMN_NAMES)})
        WHERE item.owner_id = excluded.owner_id
    """
    result = await execute_sql(db, statement, items=dump_json([vars(item) for item in items]))
    # The group's lock does not exclude another user who creates the same id at the same time.
    if result.rowcount != len(items):
        raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "an itemId was taken concurrently")


async def insert_applied_changes(db: AsyncSession, user_id: UUID, change_ids: list[UUID]) -> None:
    statement = """
        INSERT INTO applied_change (user_id, change_id, applied_at)
        SELECT :user_id, CAST(json_array_elements_text(CAST(:change_ids AS json)) AS uuid), now()
    """
    await execute_sql(db, statement, user_id=user_id, change_ids=dump_json(change_ids))


async def delete_oldest_applied_changes(db: AsyncSession) -> None:
    """Keep each user's latest ids. A phone replays only its last unanswered push."""
    statement = """
        DELETE FROM applied_change WHERE (user_id, change_id) IN (
            SELECT account.user_id, oldest.change_id
            FROM (
                SELECT user_id FROM applied_change GROUP BY user_id HAVING count(*) > :max_count
            ) AS account, LATERAL (
                SELECT change_id FROM applied_change WHERE user_id = account.user_id
                ORDER BY applied_at DESC OFFSET :max_count
            ) AS oldest
        )
    """
    await execute_sql(db, statement, max_count=MAX_APPLIED_CHANGE_COUNT)
