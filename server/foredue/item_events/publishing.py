"""Stores the events that phones compute. Publishing is not an edit, and gives no revision."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.database import dump_json, execute_sql, get_current_time
from foredue.errors import ApiError, ErrorCode
from foredue.item_events.schemas import MAX_ITEMS_PER_REQUEST, ItemEvents, StaleItemsResponse
from foredue.items.access import build_read_condition
from foredue.users.locks import lock_group_members

# A list covers 24 months, so under 12 are left after this.
MAX_LIST_AGE = timedelta(days=365)
# As stored, which is compressed.
MAX_STORED_BYTES = 100 * 1024 * 1024


async def list_stale_items(db: AsyncSession, user_id: UUID) -> StaleItemsResponse:
    statement = f"""
        SELECT item.id FROM item
        WHERE {build_read_condition()} AND item.deleted_at IS NULL AND (
            SELECT content_version = item.content_version AND published_at > :min_published_at
            FROM item_event_list WHERE item_id = item.id
        ) IS NOT TRUE
        LIMIT {MAX_ITEMS_PER_REQUEST}
    """
    now = get_current_time()
    rows = await execute_sql(db, statement, user_id=user_id, min_published_at=now - MAX_LIST_AGE)
    # West of UTC it may still be the day before.
    from_date = now.date() - timedelta(days=1)
    return StaleItemsResponse(item_ids=list(rows.scalars()), from_date=from_date)


async def store_event_lists(
    db: AsyncSession, user_id: UUID, pulled_revision: int, items: Sequence[ItemEvents]
) -> None:
    """Skip each item that the user cannot read, or that changed after `pulled_revision`."""
    statement = f"""
        INSERT INTO item_event_list (item_id, content_version, published_at, events)
        SELECT input.item_id, stored.content_version, :now, input.events
        FROM json_each(CAST(:event_lists AS json)) AS entry,
            LATERAL (SELECT CAST(key AS uuid), CAST(value AS jsonb)) AS input (item_id, events),
            LATERAL (
                SELECT content_version FROM item JOIN item_revision ON item_id = item.id
                WHERE item.id = input.item_id AND {build_read_condition()}
                    AND user_id = :user_id AND revision <= :pulled_revision
                LIMIT 1
            ) AS stored
        ON CONFLICT (item_id) DO UPDATE SET content_version = excluded.content_version,
            published_at = excluded.published_at, events = excluded.events
    """
    event_lists = {
        item.item_id: item.model_dump(by_alias=True, exclude_defaults=True)["events"]
        for item in items
    }
    # The lock keeps an edit or an erasure from committing between the check and the write.
    await lock_group_members(db, user_id)
    await check_event_quota(db, user_id)
    await execute_sql(
        db,
        statement,
        user_id=user_id,
        pulled_revision=pulled_revision,
        event_lists=dump_json(event_lists),
        now=get_current_time(),
    )


async def check_event_quota(db: AsyncSession, user_id: UUID) -> None:
    statement = f"""
        SELECT coalesce(sum(pg_column_size(events)), 0) FROM item,
            LATERAL (SELECT events FROM item_event_list WHERE item_id = item.id LIMIT 1) AS list
        WHERE {build_read_condition()}
    """
    if (await execute_sql(db, statement, user_id=user_id)).scalar_one() > MAX_STORED_BYTES:
        message = f"the events of a user's items total at most {MAX_STORED_BYTES} bytes"
        raise ApiError(409, ErrorCode.STORAGE_QUOTA_EXCEEDED, message)
