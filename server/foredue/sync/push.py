"""Loads what a push touches, applies it and stores the result, in a fixed number of statements."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select, true
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.bulk_sql import (
    dump_rows,
    get_table,
    insert_json_rows,
    look_up_per_row,
    read_json_rows,
)
from foredue.errors import ApiError, ErrorCode
from foredue.family.household import USER_ID, Household, lock_household
from foredue.items import history
from foredue.items.access import IS_READABLE
from foredue.items.models import Item
from foredue.sync.batch import PushBatch
from foredue.sync.models import AppliedChange, ItemRevision
from foredue.sync.revisions import renew_revisions
from foredue.sync.schemas import Change, ChangeResult, MalformedChange

item = get_table(Item)
revision = get_table(ItemRevision)
applied = get_table(AppliedChange)
ITEM_COLUMN_NAMES = item.c.keys()

# One row per change: the item that it names, and what the server knows of the sender.
target = read_json_rows("targets", [revision.c.item_id, applied.c.change_id])
stored_item = look_up_per_row(
    select(item, IS_READABLE.label("is_readable")).where(item.c.id == target.c.item_id)
)
has_revision = select(true()).where(
    revision.c.user_id == USER_ID, revision.c.item_id == target.c.item_id
)
is_applied = select(true()).where(
    applied.c.user_id == USER_ID, applied.c.change_id == target.c.change_id
)
SELECT_TARGETS = select(
    stored_item,
    target,
    has_revision.correlate(target).label("has_revision"),
    is_applied.correlate(target).label("is_applied"),
    func.statement_timestamp().label("now"),
).select_from(target.outerjoin(stored_item, true()))

COUNT_ITEMS = (
    select(item.c.owner_id, func.count())
    .where(item.c.owner_id == any_(bindparam("owner_ids", type_=ARRAY(Uuid))), ~item.c.deleted)
    .group_by(item.c.owner_id)
)

insert_items = insert_json_rows(item, "items")
SAVE_CHANGES = (
    insert_items.on_conflict_do_update(
        constraint=item.primary_key,
        set_={column: insert_items.excluded[column.name] for column in item.c},
        # The household lock does not exclude a stranger who creates the same id at the same time.
        where=item.c.owner_id == insert_items.excluded.owner_id,
    )
    .add_cte(insert_json_rows(applied, "applied_changes").cte())
    .add_cte(insert_json_rows(history.entry, "history_entries").cte())
    .execution_options(preserve_rowcount=True)
)


async def push_changes(
    db: AsyncSession, user_id: UUID, changes: Sequence[Change | MalformedChange]
) -> list[ChangeResult]:
    if not changes:
        return []
    batch = await load_batch(db, await lock_household(db, user_id), changes)
    results = [batch.apply_change(change) for change in changes]
    await save_batch(db, batch)
    return results


async def load_batch(
    db: AsyncSession, household: Household, changes: Sequence[Change | MalformedChange]
) -> PushBatch:
    connection = await db.connection()
    targets = [
        {"item_id": change.item_id, "change_id": change.id if isinstance(change, Change) else None}
        for change in changes
    ]
    result = await connection.execute(
        SELECT_TARGETS, {"user_id": household.user_id, "targets": dump_rows(targets)}
    )
    rows = result.all()
    batch = PushBatch(household, now=rows[0].now)
    for row in rows:
        if row.is_readable:
            # The item's columns come first in the row.
            batch.readable_items[row.id] = dict(zip(ITEM_COLUMN_NAMES, row, strict=False))
        elif row.id is not None:
            batch.unreadable_item_ids.add(row.id)
        if row.has_revision:
            batch.item_ids_with_revision.add(row.item_id)
        if row.is_applied:
            batch.applied_change_ids.add(row.change_id)

    if any(batch.can_add_item(change) for change in changes):
        counts = await connection.execute(COUNT_ITEMS, {"owner_ids": list(household.member_ids)})
        batch.item_counts = Counter(dict(counts.all()))
    return batch


async def save_batch(db: AsyncSession, batch: PushBatch) -> None:
    if batch.applied_changes:
        connection = await db.connection()
        parameters = {
            "items": dump_rows(list(batch.changed_items.values())),
            "applied_changes": dump_rows(batch.applied_changes),
            "history_entries": dump_rows(batch.history_entries),
        }
        result = await connection.execute(SAVE_CHANGES, parameters)
        if result.rowcount != len(batch.changed_items):
            raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "an itemId was taken concurrently")
    await history.delete_oldest_entries(db, {entry["item_id"] for entry in batch.history_entries})
    await renew_revisions(db, batch.item_ids_by_reader)
