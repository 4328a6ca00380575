"""Builds one page of a pull. A cursor is `<epoch>.<revision>`."""

import json
import re
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import BigInteger, Text, bindparam, cast, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.bulk_sql import get_table
from foredue.errors import ApiError, ErrorCode
from foredue.family.household import USER_ID
from foredue.items.access import IS_READABLE
from foredue.sync.item_json import ITEM_JSON_FOR_USER, item
from foredue.sync.models import ItemRevision, RenderedItem

PAGE_SIZE = 2000
CURSOR_PATTERN = re.compile(r"([0-9a-f]+)\.([0-9]{1,18})")

revision = get_table(ItemRevision)
rendered = get_table(RenderedItem)
cached_json = select(rendered.c.json_text).where(rendered.c.item_id == item.c.id).scalar_subquery()
readable_item_json = (
    select(func.coalesce(cached_json, ITEM_JSON_FOR_USER))
    .select_from(item)
    .where(item.c.id == revision.c.item_id, IS_READABLE)
)
page = (
    select(revision.c.item_id, revision.c.revision, readable_item_json.label("item_json"))
    .where(revision.c.user_id == USER_ID)
    .where(revision.c.revision > bindparam("since_revision", type_=BigInteger))
    .order_by(revision.c.revision)
    .limit(bindparam("page_size"))
    .subquery()
)
# One statement, so that the items and the cursor come from one snapshot.
SELECT_PAGE = select(
    func.string_agg(page.c.item_json, ","),
    cast(func.json_agg(page.c.item_id).filter(page.c.item_json.is_(None)), Text),
    func.count(),
    func.max(page.c.revision),
    select(func.max(revision.c.revision)).where(revision.c.user_id == USER_ID).scalar_subquery(),
)
COUNT_REVISIONS = select(func.count()).where(revision.c.user_id == USER_ID)


class Page(NamedTuple):
    # A `PullResponse`.
    json_text: str
    entry_count: int
    has_more: bool


def parse_cursor(cursor: str, epoch: str) -> int:
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None:
        raise ApiError(422, ErrorCode.INVALID_CURSOR, "since is not a cursor from a pull")
    if match[1] != epoch:
        message = f"since has epoch {match[1]}, expected {epoch}; pull without a cursor"
        raise ApiError(409, ErrorCode.CURSOR_EPOCH_MISMATCH, message)
    return int(match[2])


async def read_page(db: AsyncSession, user_id: UUID, epoch: str, since: str | None) -> Page:
    since_revision = 0 if since is None else parse_cursor(since, epoch)
    connection = await db.connection()
    result = await connection.execute(
        SELECT_PAGE, {"user_id": user_id, "since_revision": since_revision, "page_size": PAGE_SIZE}
    )
    items, removed_ids, entry_count, last_revision, latest_revision = result.one()
    cursor_revision = last_revision or since_revision
    has_more = cursor_revision < (latest_revision or 0)
    json_text = (
        f'{{"items":[{items or ""}],"removedIds":{removed_ids or "[]"},'
        f'"cursor":"{epoch}.{cursor_revision}","hasMore":{json.dumps(has_more)}}}'
    )
    return Page(json_text, entry_count, has_more)


async def count_all_entries(db: AsyncSession, user_id: UUID, first_page: Page) -> int:
    if not first_page.has_more:
        return first_page.entry_count
    connection = await db.connection()
    return (await connection.execute(COUNT_REVISIONS, {"user_id": user_id})).scalar_one()
