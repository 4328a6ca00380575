"""SQL expressions that render an item as `ItemResponse`, several times faster than Python can.

The keys come from the response models, so the JSON cannot drift from the OpenAPI document.
"""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Table,
    Text,
    and_,
    case,
    cast,
    exists,
    func,
    literal_column,
    or_,
    select,
    true,
)
from sqlmodel.sql.sqltypes import UTCDateTime

from foredue.attachments.models import Attachment
from foredue.attachments.schemas import AttachmentResponse
from foredue.bulk_sql import AnySelect, get_table
from foredue.family.household import USER_ID
from foredue.items.models import HistoryEntry, Item
from foredue.items.schemas import HistoryEntryResponse, ItemResponse
from foredue.schemas import Schema

# The connection's time zone is UTC.
TIMESTAMP_FORMAT: ColumnElement[str] = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""")

item = get_table(Item)
attachment = get_table(Attachment)
history = get_table(HistoryEntry)


def list_response_columns(
    schema: type[Schema], table: Table, nested: Mapping[str, ColumnElement[Any]] | None = None
) -> list[ColumnElement[Any]]:
    """Return one expression per field of `schema`, labelled with its JSON key."""
    columns: list[ColumnElement[Any]] = []
    for name, field in schema.model_fields.items():
        column = nested[name] if nested and name in nested else table.c[name]
        if isinstance(column.type, UTCDateTime):
            column = func.to_char(column, TIMESTAMP_FORMAT)
        columns.append(column.label(field.alias))
    return columns


def build_row_array(rows: AnySelect) -> ColumnElement[Any]:
    return func.array(select(rows.correlate(item).subquery().table_valued()).scalar_subquery())


def build_item_json(is_entry_visible: ColumnElement[bool]) -> ColumnElement[str]:
    """Render the `item` row of the enclosing statement."""
    attachments = (
        select(*list_response_columns(AttachmentResponse, attachment))
        .where(attachment.c.item_id == item.c.id)
        .order_by(attachment.c.created_at, attachment.c.key)
    )
    entries = (
        select(*list_response_columns(HistoryEntryResponse, history))
        .where(history.c.item_id == item.c.id, is_entry_visible)
        .order_by(history.c.id)
    )
    nested = {
        "attachments": build_row_array(attachments),
        "change_history": build_row_array(entries),
    }
    row = select(*list_response_columns(ItemResponse, item, nested)).correlate(item).subquery()
    return select(cast(func.to_json(row.table_valued()), Text)).scalar_subquery()


is_visible_to_members = history.c.group_id.is_not_distinct_from(item.c.group_id)
has_hidden_history = and_(
    item.c.group_id.is_not(None),
    exists().where(history.c.item_id == item.c.id, ~is_visible_to_members),
)

# The item as the user in the `user_id` parameter sees it.
ITEM_JSON_FOR_USER = build_item_json(or_(item.c.owner_id == USER_ID, is_visible_to_members))
# The item as every reader sees it, or null if they see different histories.
ITEM_JSON_FOR_ALL_READERS = case((~has_hidden_history, build_item_json(true())))
