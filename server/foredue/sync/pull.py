"""Builds one page of a pull. A cursor is `<epoch>.<revision>`."""

import json
import logging
import re
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine

from foredue.auth.sessions import Caller
from foredue.database import execute_sql
from foredue.errors import ApiError, ErrorCode
from foredue.items.access import build_read_condition

logger = logging.getLogger(__name__)

MAX_PAGE_ENTRY_COUNT = 2000
MAX_PAGE_BYTES = 2_000_000
# An upper bound for the keys and values that come from the item's other columns.
MAX_COLUMN_BYTES = 400
CURSOR_PATTERN = re.compile(r"([0-9a-f]+)\.([0-9]{1,18})")
# The connection's time zone is UTC.
TIMESTAMP_FORMAT = """'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'"""


class Page(NamedTuple):
    # JSON text: objects that are joined by commas, and an array.
    items: str
    removed_ids: str
    last_revision: int
    has_more: bool


def parse_cursor(cursor: str, epoch: str) -> int:
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None:
        raise ApiError(422, ErrorCode.INVALID_CURSOR, "since is not a cursor from a pull")
    if match[1] != epoch:
        message = f"since has epoch {match[1]}, expected {epoch}; pull without a cursor"
        raise ApiError(409, ErrorCode.CURSOR_EPOCH_MISMATCH, message)
    return int(match[2])


async def read_page(engine: AsyncEngine, caller: Caller, since: str | None) -> str:
    """Return a `PullResponse` as JSON text."""
    since_revision = 0 if since is None else parse_cursor(since, caller.epoch)
    if since_revision > caller.latest_revision:
        logger.error("A cursor is ahead of the database; after a restore, run rotate-epoch")
        message = f"since has revision {since_revision}, but the latest is {caller.latest_revision}"
        raise ApiError(409, ErrorCode.CURSOR_EPOCH_MISMATCH, message)
    page = Page(items="", removed_ids="[]", last_revision=since_revision, has_more=False)
    if since_revision < caller.latest_revision:
        page = await select_page(engine, caller.user_id, since_revision)
    return (
        f'{{"items":[{page.items}],"removedIds":{page.removed_ids},'
        f'"cursor":"{caller.epoch}.{page.last_revision}","hasMore":{json.dumps(page.has_more)}}}'
    )


async def select_page(engine: AsyncEngine, user_id: UUID, since: int) -> Page:
    """One statement, so that the whole page comes from one snapshot.

    PostgreSQL writes each `ItemResponse`, several times faster than Python can; `concat` skips the
    null members.
    """
    statement = f"""
        WITH entry AS (
            SELECT revision, item_id, stored.*, row_number() OVER by_revision AS position,
                sum({MAX_COLUMN_BYTES} + coalesce(stored.size_bytes, 0)
                    + coalesce(octet_length(attachments), 0)) OVER by_revision AS total_bytes
            FROM (
                SELECT revision, item_id FROM item_revision
                WHERE user_id = :user_id AND revision > :since
                ORDER BY revision LIMIT {MAX_PAGE_ENTRY_COUNT}
            ) AS changed LEFT JOIN LATERAL (
                SELECT item.*, nullif(array_to_string(ARRAY(
                    SELECT CAST(json_build_object(
                        'key', key, 'name', name, 'pageCount', page_count, 'sizeBytes', size_bytes,
                        'createdAt', to_char(created_at, {TIMESTAMP_FORMAT}),
                        'uploadedBy', uploaded_by
                    ) AS text)
                    FROM attachment WHERE attachment.item_id = item.id ORDER BY created_at, key
                ), ','), '') AS attachments
                FROM item WHERE id = changed.item_id AND {build_read_condition()} LIMIT 1
            ) AS stored ON true
            WINDOW by_revision AS (ORDER BY revision ROWS UNBOUNDED PRECEDING)
        )
        SELECT
            coalesce(string_agg(concat(
                '{{"id":"', id, '","ownerId":"', owner_id,
                '","updatedAt":"', to_char(updated_at, {TIMESTAMP_FORMAT}),
                '","initialTimestamp":', initial_timestamp,
                ',"visibility":"family","groupId":"' || group_id || '"',
                ',"visibilityChangeId":"' || visibility_change_id || '"',
                ',"deletedAt":"' || to_char(deleted_at, {TIMESTAMP_FORMAT}) || '"',
                ',"fieldTimestamps":' || nullif(CAST(field_timestamps AS text), '{{}}'),
                ',"attachments":[' || attachments || ']',
                ',', right(CAST(content AS text), -1)
            ), ',') FILTER (WHERE id IS NOT NULL), ''),
            CAST(coalesce(json_agg(item_id) FILTER (WHERE id IS NULL), '[]') AS text),
            coalesce(max(revision), :since),
            max(revision) < (SELECT max(revision) FROM item_revision WHERE user_id = :user_id)
                IS TRUE
        FROM entry WHERE position = 1 OR total_bytes <= {MAX_PAGE_BYTES}
    """
    async with engine.connect() as connection:
        return Page(*(await execute_sql(connection, statement, user_id=user_id, since=since)).one())


async def count_entries(engine: AsyncEngine, user_id: UUID) -> int:
    statement = "SELECT count(*) FROM item_revision WHERE user_id = :user_id"
    async with engine.connect() as connection:
        return int((await execute_sql(connection, statement, user_id=user_id)).scalar_one())
