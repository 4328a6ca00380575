import pytest

from foredue.jobs.scheduler import remove_due_data
from foredue.purge import tombstones
from tests.support.api import read_error
from tests.support.changes import NEW_ITEM_FIELDS


@pytest.fixture
def purge_after(run_sql, run_job):
    async def purge(item_id, days):
        statement = (
            "UPDATE item SET deleted_at = deleted_at - make_interval(days => %s) WHERE id = %s"
        )
        run_sql(statement, [days, item_id])
        await run_job(remove_due_data)

    return purge


async def test_deleted_item_is_kept_for_29_days(user, purge_after):
    item_id = await user.create_item(deleted=True)

    await purge_after(item_id, days=29)

    assert await user.list_item_ids() == [item_id]


async def test_purge_lists_the_item_as_removed_for_every_reader(owner, member, purge_after):
    item_id = await owner.create_family_item(deleted=True)
    cursors = {reader: await reader.get_cursor() for reader in (owner, member)}

    await purge_after(item_id, days=30)

    for reader, cursor in cursors.items():
        assert (await reader.pull_changes(cursor))["removedIds"] == [item_id]


async def test_purge_of_a_private_item_tells_members_nothing(owner, member, purge_after):
    await purge_after(await owner.create_item(deleted=True), days=30)

    assert (await member.pull_changes())["removedIds"] == []


async def test_purge_deletes_only_that_items_files(user, purge_after, settings):
    item_id = await user.create_item(deleted=True)
    await user.create_attachment(item_id)
    kept_key = await user.create_attachment(await user.create_item())

    await purge_after(item_id, days=30)

    files = (settings.attachment_directory / user.id).rglob("*.pdf")
    assert [file.stem for file in files] == [kept_key]


async def test_late_change_does_not_recreate_a_purged_item(user, purge_after):
    item_id = await user.create_item(deleted=True)
    await purge_after(item_id, days=30)

    assert await user.update_item(item_id, **NEW_ITEM_FIELDS) == "item_not_found"


async def test_erasure_removes_a_deleted_item_for_every_reader(owner, member):
    item_id = await owner.create_family_item(deleted=True)

    await owner.delete(f"/items/{item_id}")

    for reader in (owner, member):
        assert (await reader.pull_changes())["removedIds"] == [item_id]


async def test_erasure_deletes_the_files(user, settings):
    item_id = await user.create_item(deleted=True)
    await user.create_attachment(item_id)

    await user.delete(f"/items/{item_id}")

    assert list((settings.attachment_directory / user.id).rglob("*.pdf")) == []


async def test_erasure_refuses_an_item_that_is_not_deleted(user):
    response = await user.delete(f"/items/{await user.create_item()}")

    assert read_error(response) == (409, "item_not_deleted")


class TestTombstoneLimit:
    @pytest.fixture
    def erase_items(self, user, run_job, monkeypatch):
        async def erase(item_count):
            item_ids = [await user.create_item(deleted=True) for _ in range(item_count)]
            for item_id in item_ids:
                await user.delete(f"/items/{item_id}")
            monkeypatch.setattr(tombstones, "MAX_TOMBSTONE_COUNT", 2)
            await run_job(remove_due_data)
            return item_ids

        return erase

    async def test_job_keeps_only_the_latest_tombstones(self, user, erase_items):
        item_ids = await erase_items(3)

        assert (await user.pull_changes())["removedIds"] == item_ids[1:]

    async def test_job_keeps_an_older_stored_item(self, user, erase_items):
        item_id = await user.create_item()

        await erase_items(3)

        assert await user.list_item_ids() == [item_id]
