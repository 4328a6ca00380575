import pytest

from foredue.item_events import publishing
from tests.support.api import read_error, read_json
from tests.support.changes import get_time
from tests.support.item_events import build_event, create_item_with_events, publish_events

EVENT = build_event("2027-02-15", 7)


async def list_stale_ids(client):
    return read_json(await client.get("/item-events/stale"))["itemIds"]


async def test_new_item_is_stale(user):
    item_id = await user.create_item()

    assert await list_stale_ids(user) == [item_id]


async def test_deleted_item_is_not_stale(user):
    await user.create_item(deleted=True)

    assert await list_stale_ids(user) == []


async def test_any_reader_can_publish(owner, member):
    item_id = await owner.create_family_item()

    await publish_events(member, item_id, EVENT)

    assert await list_stale_ids(owner) == []


async def test_publishing_gives_no_revision(user):
    item_id = await user.create_item()
    cursor = await user.get_cursor()

    await publish_events(user, item_id, EVENT)

    assert await user.get_cursor() == cursor


async def test_late_offline_edit_makes_the_item_stale(user):
    item_id = await user.create_item()
    await user.update_item(item_id, notes="Latest")
    await publish_events(user, item_id, EVENT)

    await user.update_item(item_id, updated_at=get_time(hours=-1), nextDate="2027-03-01")

    assert await list_stale_ids(user) == [item_id]


async def test_events_of_an_outdated_snapshot_are_skipped(user):
    item_id = await user.create_item()
    cursor = await user.get_cursor()
    await user.update_item(item_id, nextDate="2027-03-01")

    await publish_events(user, item_id, EVENT, cursor=cursor)

    assert await list_stale_ids(user) == [item_id]


@pytest.mark.parametrize(("age_days", "is_stale"), [(364, False), (366, True)])
async def test_list_is_stale_with_under_12_months_left(user, run_sql, age_days, is_stale):
    item_id = await create_item_with_events(user, EVENT)
    statement = "UPDATE item_event_list SET published_at = %s WHERE item_id = %s"

    run_sql(statement, [get_time(days=-age_days), item_id])

    assert (await list_stale_ids(user) == [item_id]) == is_stale


async def test_more_than_1000_events_are_refused(user):
    response = await publish_events(user, await user.create_item(), *[EVENT] * 1001)

    assert read_error(response) == (422, "invalid_request")


async def test_events_past_the_quota_are_refused(user, monkeypatch):
    await create_item_with_events(user, EVENT)
    monkeypatch.setattr(publishing, "MAX_STORED_BYTES", 1)

    response = await publish_events(user, await user.create_item(), EVENT)

    assert read_error(response) == (409, "storage_quota_exceeded")
