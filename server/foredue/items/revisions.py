"""Every write that changes what a reader sees of an item ends with `increment_revisions`."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.database import dump_json, execute_sql
from foredue.event_publisher import publish_change
from foredue.users.locks import LockedGroup


async def increment_revisions(
    db: AsyncSession, item_ids_by_user: Mapping[UUID, Collection[UUID]]
) -> None:
    """Put the items in each user's next pull, and notify the users, who must be locked."""
    user_ids = [user_id for user_id, item_ids in item_ids_by_user.items() if item_ids]
    for user_id in user_ids:
        await upsert_revisions(db, user_id, item_ids_by_user[user_id])
    if user_ids:
        await publish_change(db, user_ids)


async def upsert_revisions(db: AsyncSession, user_id: UUID, item_ids: Collection[UUID]) -> None:
    statement = """
        INSERT INTO item_revision (user_id, item_id, revision)
        SELECT :user_id, CAST(item_id AS uuid), position + (
            SELECT coalesce(max(revision), 0) FROM item_revision WHERE user_id = :user_id
        )
        FROM json_array_elements_text(CAST(:item_ids AS json))
            WITH ORDINALITY AS input (item_id, position)
        ON CONFLICT (user_id, item_id) DO UPDATE SET revision = excluded.revision
    """
    await execute_sql(db, statement, user_id=user_id, item_ids=dump_json(list(item_ids)))


async def publish_item_changes(
    db: AsyncSession,
    locked_group: LockedGroup,
    owner_id: UUID,
    group_id_by_item: Mapping[UUID, UUID | None],
) -> None:
    """Increment the revisions of one owner's items for everyone who can read them."""
    item_ids_by_reader: dict[UUID, list[UUID]] = defaultdict(list)
    for item_id, group_id in group_id_by_item.items():
        for reader_id in locked_group.get_reader_ids(owner_id, group_id):
            item_ids_by_reader[reader_id].append(item_id)
    await increment_revisions(db, item_ids_by_reader)
