import pytest

from tests.support.items import EVERY_FIELD

WRITES = {
    "edit": lambda owner, member, item_id, key: member.update_item(item_id, **EVERY_FIELD),
    "delete": lambda owner, member, item_id, key: member.update_item(item_id, deleted=True),
    "private": lambda owner, member, item_id, key: owner.update_item(item_id, visibility="private"),
    "upload": lambda owner, member, item_id, key: member.create_attachment(item_id),
    "rename": lambda owner, member, item_id, key: member.patch(f"/attachments/{key}", name="New"),
    "detach": lambda owner, member, item_id, key: member.delete(f"/attachments/{key}"),
    "dissolve": lambda owner, member, item_id, key: owner.delete("/family"),
}


@pytest.mark.parametrize("write", WRITES.values(), ids=WRITES.keys())
async def test_cached_item_equals_a_fresh_rendering_after_a_write(owner, member, run_sql, write):
    item_id = await owner.create_family_item()
    await write(owner, member, item_id, await owner.create_attachment(item_id))
    cached_pages = [await reader.pull_changes() for reader in (owner, member)]

    statement = "DELETE FROM rendered_item WHERE item_id = %s RETURNING json_text IS NOT NULL"
    assert run_sql(statement, [item_id]) == [(True,)]

    assert [await reader.pull_changes() for reader in (owner, member)] == cached_pages
