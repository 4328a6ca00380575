"""Records changes of an item's price and date."""

from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import ARRAY, Uuid, any_, bindparam, delete, func, insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.database import Row, dump_rows, get_table, select_json_rows
from foredue.items.models import HistoryEntry, HistoryField

MAX_ENTRIES_PER_ITEM = 100
COLUMNS_BY_FIELD = {
    HistoryField.PRICE: ("amount_minor", "currency", "cycle", "cycle_interval"),
    HistoryField.DATE: ("next_date",),
}

history = get_table(HistoryEntry)
inserted_names = [column.name for column in history.c if column.name != "id"]
INSERT_ENTRIES = insert(history).from_select(
    inserted_names, select_json_rows(history, inserted_names)
)

ranked_entries = (
    select(
        history.c.id,
        func.row_number()
        .over(partition_by=history.c.item_id, order_by=history.c.id.desc())
        .label("rank"),
    )
    .where(history.c.item_id == any_(bindparam("item_ids", type_=ARRAY(Uuid))))
    .subquery()
)
DELETE_OLDEST_ENTRIES = delete(history).where(
    history.c.id.in_(
        select(ranked_entries.c.id).where(ranked_entries.c.rank > MAX_ENTRIES_PER_ITEM)
    )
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


async def save_entries(db: AsyncSession, entries: Sequence[Row]) -> None:
    if not entries:
        return
    await db.exec(INSERT_ENTRIES, params={"rows": dump_rows(entries)})
    item_ids = list({entry["item_id"] for entry in entries})
    await db.exec(DELETE_OLDEST_ENTRIES, params={"item_ids": item_ids})
