"""An SQL expression that renders an item as `ItemResponse`, several times faster than Python can.

The keys come from the response models, so the JSON cannot drift from the OpenAPI document.
"""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import ColumnElement, Select, Table, func, literal_column, or_, select
from sqlmodel.sql.sqltypes import UTCDateTime

from foredue.attachments.models import Attachment
from foredue.attachments.schemas import AttachmentResponse
from foredue.database import get_table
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


def build_row_array(rows: Select[Any]) -> ColumnElement[Any]:
    return func.array(select(rows.correlate(item).subquery().table_valued()).scalar_subquery())


attachments = (
    select(*list_response_columns(AttachmentResponse, attachment))
    .where(attachment.c.item_id == item.c.id)
    .order_by(attachment.c.created_at, attachment.c.key)
)
visible_history = (
    select(*list_response_columns(HistoryEntryResponse, history))
    .where(history.c.item_id == item.c.id)
    .where(or_(item.c.owner_id == USER_ID, history.c.group_id == item.c.group_id))
    .order_by(history.c.id)
)
ITEM_RESPONSE_COLUMNS = list_response_columns(
    ItemResponse,
    item,
    {
        "attachments": build_row_array(attachments),
        "change_history": build_row_array(visible_history),
    },
)
