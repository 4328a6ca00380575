import pytest

from foredue.items import quota
from foredue.jobs.scheduler import remove_due_data
from foredue.sync import push
from tests.support.changes import build_change, build_creation


@pytest.fixture
def count_applied_changes(user, run_sql):
    statement = "SELECT count(*) FROM applied_change WHERE user_id = %s"
    return lambda: run_sql(statement, [user.id])[0][0]


async def test_deleted_items_count_towards_the_stored_limit(user, monkeypatch):
    monkeypatch.setattr(quota, "MAX_STORED_ITEM_COUNT", 1)
    await user.create_item(deleted=True)

    assert await user.push_changes(build_creation(deleted=True)) == ["item_limit_reached"]


async def test_empty_change_stores_nothing(user, count_applied_changes):
    item_id = await user.create_item()

    assert await user.update_item(item_id) == "applied"
    assert count_applied_changes() == 1


async def test_job_keeps_only_the_latest_change_ids(
    user, run_job, count_applied_changes, monkeypatch
):
    await user.push_changes(*(build_creation() for _ in range(500)))
    await user.push_changes(*(build_creation() for _ in range(100)))
    monkeypatch.setattr(push, "MAX_APPLIED_CHANGE_COUNT", 550)

    await run_job(remove_due_data)

    assert count_applied_changes() == 550


class TestContentQuota:
    @pytest.fixture
    async def item_id(self, owner, member, monkeypatch):
        item_id = await owner.create_family_item()
        monkeypatch.setattr(quota, "MAX_CONTENT_BYTES", 1)
        return item_id

    async def test_new_map_key_is_rejected(self, member, item_id):
        result = await member.update_item(item_id, pauses={"2027-01-01": "2027-01-31"})

        assert result == "storage_quota_exceeded"

    async def test_edit_of_a_bounded_field_applies(self, owner, item_id):
        assert await owner.update_item(item_id, notes="A longer note") == "applied"

    async def test_deletion_applies(self, owner, item_id):
        assert await owner.update_item(item_id, deleted=True) == "applied"


class TestItemLimit:
    @pytest.fixture(autouse=True)
    def lower_limit(self, monkeypatch):
        monkeypatch.setattr(quota, "MAX_LIVE_ITEM_COUNT", 2)

    async def test_creation_past_the_limit_is_rejected(self, user):
        await user.create_item()

        results = await user.push_changes(build_creation(), build_creation())

        assert results == ["applied", "item_limit_reached"]

    async def test_edit_at_the_limit_applies(self, user):
        await user.create_item()

        assert await user.update_item(await user.create_item(), name="Edited") == "applied"

    async def test_deletion_makes_room(self, user):
        await user.create_item()
        deletion = build_change(await user.create_item(), deleted=True)

        assert await user.push_changes(deletion, build_creation()) == ["applied", "applied"]

    async def test_restore_by_a_member_counts_against_the_owner(self, owner, member):
        item_id = await owner.create_family_item(deleted=True)
        await owner.push_changes(build_creation(), build_creation())

        assert await member.update_item(item_id, deleted=False) == "item_limit_reached"

    async def test_switch_to_private_restores_an_item_past_the_limit(self, owner, member):
        item_id = await owner.create_family_item()
        await member.update_item(item_id, deleted=True)
        await owner.push_changes(build_creation(), build_creation())

        results = await owner.push_changes(
            build_change(item_id, visibility="private"), build_creation()
        )

        assert results == ["applied", "item_limit_reached"]
