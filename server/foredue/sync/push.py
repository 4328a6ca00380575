"""Loads what a push touches, applies it and stores the result, in a fixed number of statements."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, insert, select
from sqlalchemy.dialects import postgresql
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.database import dump_rows, get_table, select_json_rows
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
applied_change = get_table(AppliedChange)

ITEM_IDS = bindparam("item_ids", type_=ARRAY(Uuid))
CHANGE_IDS = bindparam("change_ids", type_=ARRAY(Uuid))

SELECT_ITEMS = select(item, IS_READABLE.label("is_readable")).where(item.c.id == any_(ITEM_IDS))
SELECT_SENDER_STATE = select(
    func.clock_timestamp(),
    func.array(
        select(revision.c.item_id)
        .where(revision.c.user_id == USER_ID, revision.c.item_id == any_(ITEM_IDS))
        .scalar_subquery()
    ),
    func.array(
        select(applied_change.c.change_id)
        .where(applied_change.c.user_id == USER_ID, applied_change.c.change_id == any_(CHANGE_IDS))
        .scalar_subquery()
    ),
)
COUNT_ITEMS = (
    select(item.c.owner_id, func.count())
    .where(item.c.owner_id == any_(bindparam("owner_ids", type_=ARRAY(Uuid))), ~item.c.deleted)
    .group_by(item.c.owner_id)
)

insert_items = postgresql.insert(item).from_select(
    item.c.keys(), select_json_rows(item, item.c.keys())
)
UPSERT_ITEMS = insert_items.on_conflict_do_update(
    constraint=item.primary_key,
    set_={name: insert_items.excluded[name] for name in item.c.keys() if name != "id"},  # noqa: SIM118
    # The household lock does not exclude a stranger who creates the same id at the same time.
    where=item.c.owner_id == insert_items.excluded.owner_id,
).execution_options(preserve_rowcount=True)
INSERT_APPLIED_CHANGES = insert(applied_change).from_select(
    ["user_id", "change_id"], select(USER_ID, func.unnest(CHANGE_IDS))
)


async def push_changes(
    db: AsyncSession, user_id: UUID, changes: Sequence[Change | MalformedChange]
) -> list[ChangeResult]:
    batch = await load_batch(db, await lock_household(db, user_id), changes)
    results = [batch.apply_change(change) for change in changes]
    await save_batch(db, batch)
    return results


async def load_batch(
    db: AsyncSession, household: Household, changes: Sequence[Change | MalformedChange]
) -> PushBatch:
    connection = await db.connection()
    valid_changes = [change for change in changes if isinstance(change, Change)]
    parameters = {
        "user_id": household.user_id,
        "item_ids": [change.item_id for change in changes if isinstance(change.item_id, UUID)],
        "change_ids": [change.id for change in valid_changes],
    }
    sender_state = await connection.execute(SELECT_SENDER_STATE, parameters)
    now, item_ids_with_revision, applied_change_ids = sender_state.one()
    rows = (await connection.execute(SELECT_ITEMS, parameters)).all()
    readable_items = {row.id: row._asdict() for row in rows if row.is_readable}

    item_counts: Counter[UUID] = Counter()
    if any(
        change.item_id not in readable_items or change.changed_fields.get("deleted") is False
        for change in valid_changes
    ):
        counts = await connection.execute(COUNT_ITEMS, {"owner_ids": list(household.member_ids)})
        item_counts.update(dict(counts.tuples().all()))

    return PushBatch(
        household=household,
        now=now,
        readable_items=readable_items,
        unreadable_item_ids={row.id for row in rows if not row.is_readable},
        item_ids_with_revision=set(item_ids_with_revision),
        applied_change_ids=set(applied_change_ids),
        item_counts=item_counts,
    )


async def save_batch(db: AsyncSession, batch: PushBatch) -> None:
    if batch.changed_items:
        rows = list(batch.changed_items.values())
        result = await db.exec(UPSERT_ITEMS, params={"rows": dump_rows(rows)})
        if result.rowcount != len(rows):
            raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "an itemId was taken concurrently")
    if batch.new_change_ids:
        parameters = {"user_id": batch.household.user_id, "change_ids": batch.new_change_ids}
        await db.exec(INSERT_APPLIED_CHANGES, params=parameters)
    await history.save_entries(db, batch.history_entries)
    await renew_revisions(db, batch.item_ids_by_reader)
