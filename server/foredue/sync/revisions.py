"""Every write that changes what a reader sees of an item ends with `renew_revisions`."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.bulk_sql import dump_rows, get_table, look_up_per_row, read_json_rows
from foredue.events.publisher import NOTIFY, build_change_event
from foredue.family.household import Household
from foredue.sync.item_json import ITEM_JSON_FOR_ALL_READERS, item
from foredue.sync.models import ItemRevision, RenderedItem

revision = get_table(ItemRevision)
rendered = get_table(RenderedItem)

# Each input row's `revision` is its offset from the user's latest revision.
input_rows = select(read_json_rows("rows", revision.c)).cte("input_rows")
latest = (
    select(
        input_rows.c.user_id,
        select(func.coalesce(func.max(revision.c.revision), 0))
        .where(revision.c.user_id == input_rows.c.user_id)
        .scalar_subquery()
        .label("revision"),
    )
    .group_by(input_rows.c.user_id)
    .cte("latest")
    .prefix_with("MATERIALIZED")
)
insert_revisions = insert(revision).from_select(
    ["user_id", "item_id", "revision"],
    select(
        input_rows.c.user_id, input_rows.c.item_id, latest.c.revision + input_rows.c.revision
    ).join(latest, latest.c.user_id == input_rows.c.user_id),
)
upsert_revisions = insert_revisions.on_conflict_do_update(
    constraint=revision.primary_key, set_={"revision": insert_revisions.excluded.revision}
)

# An item's owner is renewed whenever it changes, and the owner's lock keeps the cache in order.
rendered_input = look_up_per_row(
    select(item.c.id, ITEM_JSON_FOR_ALL_READERS.label("json_text")).where(
        item.c.id == input_rows.c.item_id, item.c.owner_id == input_rows.c.user_id
    )
)
insert_rendered = insert(rendered).from_select(
    ["item_id", "json_text"],
    select(rendered_input.c.id, rendered_input.c.json_text).select_from(
        input_rows.join(rendered_input, true())
    ),
)
upsert_rendered = insert_rendered.on_conflict_do_update(
    constraint=rendered.primary_key, set_={"json_text": insert_rendered.excluded.json_text}
)

RENEW_REVISIONS = NOTIFY.add_cte(
    upsert_revisions.cte("upsert_revisions"), upsert_rendered.cte("upsert_rendered")
)


async def renew_revisions(
    db: AsyncSession, item_ids_by_user: Mapping[UUID, Collection[UUID]]
) -> None:
    """Put the items in each user's next pull, and notify them. The users must be locked."""
    rows = [
        {"user_id": user_id, "item_id": item_id, "revision": offset}
        for user_id, item_ids in item_ids_by_user.items()
        for offset, item_id in enumerate(item_ids, start=1)
    ]
    if not rows:
        return
    user_ids = [user_id for user_id, item_ids in item_ids_by_user.items() if item_ids]
    await db.flush()  # The rendered JSON must include pending objects.
    await db.exec(RENEW_REVISIONS, params={"rows": dump_rows(rows), **build_change_event(user_ids)})


async def renew_items(
    db: AsyncSession,
    household: Household,
    owner_id: UUID,
    group_id_by_item: Mapping[UUID, UUID | None],
) -> None:
    """Renew items of one owner for everyone who can read them."""
    item_ids_by_reader: dict[UUID, list[UUID]] = defaultdict(list)
    for item_id, group_id in group_id_by_item.items():
        for reader_id in household.get_reader_ids(owner_id, group_id):
            item_ids_by_reader[reader_id].append(item_id)
    await renew_revisions(db, item_ids_by_reader)
