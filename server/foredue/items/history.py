"""Records changes of an item's price and date."""

from collections.abc import Collection, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import any_, delete, func, select, true
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.bulk_sql import Row, dump_rows, get_table, read_json_rows
from foredue.items.models import HistoryEntry, HistoryField

MAX_ENTRIES_PER_ITEM = 100
COLUMNS_BY_FIELD = {
    HistoryField.PRICE: ("amount_minor", "currency", "cycle", "cycle_interval"),
    HistoryField.DATE: ("next_date",),
}

entry = get_table(HistoryEntry)
edited_item = read_json_rows("items", [entry.c.item_id])
oldest_entries = (
    select(entry.c.id)
    .where(entry.c.item_id == edited_item.c.item_id)
    .order_by(entry.c.id.desc())
    .offset(MAX_ENTRIES_PER_ITEM)
    .correlate(edited_item)
    .lateral()
)
oldest_ids = select(oldest_entries).select_from(edited_item.join(oldest_entries, true()))
DELETE_OLDEST_ENTRIES = delete(entry).where(
    entry.c.id == any_(func.array(oldest_ids.scalar_subquery()))
)


def build_entries(before: Row, after: Row, change_columns: Mapping[str, Any]) -> list[Row]:
    return [
        {
            **change_columns,
            "item_id": after["id"],
            # A change that also shares or unshares the item counts as made in private.
            "group_id": before["group_id"] and after["group_id"],
            "field": field,
            **{name: after[name] for name in names},
            **{f"previous_{name}": before[name] for name in names},
        }
        for field, names in COLUMNS_BY_FIELD.items()
        if any(before[name] != after[name] for name in names)
    ]


async def delete_oldest_entries(db: AsyncSession, item_ids: Collection[UUID]) -> None:
    if item_ids:
        items = dump_rows([{"item_id": item_id} for item_id in item_ids])
        await db.exec(DELETE_OLDEST_ENTRIES, params={"items": items})
