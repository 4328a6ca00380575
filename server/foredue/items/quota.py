"""What one owner may store, PDFs aside."""

import operator
from collections import defaultdict
from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.database import execute_sql
from foredue.errors import ApiError, ErrorCode

MAX_LIVE_ITEM_COUNT = 10_000
MAX_STORED_ITEM_COUNT = 20_000
MAX_CONTENT_BYTES = 200 * 1024 * 1024


class ItemUsage(NamedTuple):
    live_count: int = 0
    # Deleted items included.
    stored_count: int = 0
    size_bytes: int = 0


async def get_usage_by_owner(
    db: AsyncSession, owner_ids: Collection[UUID]
) -> defaultdict[UUID, ItemUsage]:
    statement = """
        SELECT owner_id, count(*) FILTER (WHERE deleted_at IS NULL), count(*), sum(size_bytes)
        FROM item WHERE owner_id = ANY(:owner_ids) GROUP BY owner_id
    """
    rows = await execute_sql(db, statement, owner_ids=list(owner_ids))
    return defaultdict(ItemUsage, {owner_id: ItemUsage(*usage) for owner_id, *usage in rows})


def check_item_quota(usage: ItemUsage, increase: ItemUsage) -> ItemUsage:
    """Return the sum, or raise 409 if `increase` takes a figure past its limit."""
    total = ItemUsage(*map(operator.add, usage, increase))
    if increase.live_count > 0 and total.live_count > MAX_LIVE_ITEM_COUNT:
        message = f"an owner has at most {MAX_LIVE_ITEM_COUNT} items"
        raise ApiError(409, ErrorCode.ITEM_LIMIT_REACHED, message)
    if increase.stored_count > 0 and total.stored_count > MAX_STORED_ITEM_COUNT:
        message = f"an owner has at most {MAX_STORED_ITEM_COUNT} items, deleted ones included"
        raise ApiError(409, ErrorCode.ITEM_LIMIT_REACHED, message)
    if increase.size_bytes > 0 and total.size_bytes > MAX_CONTENT_BYTES:
        message = f"an owner's items total at most {MAX_CONTENT_BYTES} bytes"
        raise ApiError(409, ErrorCode.STORAGE_QUOTA_EXCEEDED, message)
    return total
