from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.database import dump_rows, get_table, select_json_rows
from foredue.events.publisher import publish_change
from foredue.sync.models import ItemRevision

revision = get_table(ItemRevision)
# Each input row's `revision` is its offset from the user's latest revision.
input_rows = select_json_rows(revision, revision.c.keys()).subquery()
latest_revision = (
    select(func.coalesce(func.max(revision.c.revision), 0))
    .where(revision.c.user_id == input_rows.c.user_id)
    .scalar_subquery()
)
insert_revisions = insert(revision).from_select(
    ["user_id", "item_id", "revision"],
    select(input_rows.c.user_id, input_rows.c.item_id, latest_revision + input_rows.c.revision),
)
UPSERT_REVISIONS = insert_revisions.on_conflict_do_update(
    constraint=revision.primary_key, set_={"revision": insert_revisions.excluded.revision}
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
    if rows:
        await db.exec(UPSERT_REVISIONS, params={"rows": dump_rows(rows)})
        await publish_change(db, [id_ for id_, item_ids in item_ids_by_user.items() if item_ids])
