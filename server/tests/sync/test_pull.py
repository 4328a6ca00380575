import pytest

from foredue.sync import pull
from tests.support.api import read_error
from tests.support.changes import build_change, build_creation, get_time


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr(pull, "MAX_PAGE_ENTRY_COUNT", 2)


async def test_pull_returns_only_what_changed_after_the_cursor(user):
    await user.create_item()
    cursor = await user.get_cursor()
    item_id = await user.create_item()

    assert await user.list_item_ids(cursor) == [item_id]


async def test_pull_without_changes_keeps_the_cursor_and_is_under_100_bytes(user):
    await user.create_item()
    cursor = await user.get_cursor()

    response = await user.get("/sync/pull", params={"since": cursor})

    assert response.json() == {"items": [], "removedIds": [], "cursor": cursor, "hasMore": False}
    assert len(response.content) < 100


async def test_offline_edit_with_an_old_timestamp_reaches_a_phone_that_pulled_since(user):
    item_id = await user.create_item()
    cursor = await user.get_cursor()

    await user.update_item(item_id, updated_at=get_time(hours=-5), name="Offline")

    assert await user.list_item_ids(cursor) == [item_id]


@pytest.mark.parametrize(
    "fields", [{"updated_at": "2001-01-01T00:00:00Z", "name": "Lost"}, {"name": ""}], ids=str
)
async def test_lost_or_rejected_change_brings_the_sender_the_winning_values(user, fields):
    item_id = await user.create_item()
    cursor = await user.get_cursor()

    await user.update_item(item_id, **fields)

    assert await user.list_item_ids(cursor) == [item_id]


async def test_replay_brings_the_sender_the_item(user):
    creation = build_creation()
    await user.push_changes(creation)
    cursor = await user.get_cursor()

    await user.push_changes(creation)

    assert await user.list_item_ids(cursor) == [creation["itemId"]]


async def test_lost_change_gives_the_others_no_revision(owner, member):
    item_id = await owner.create_family_item()
    cursor = await member.get_cursor()

    await owner.update_item(item_id, updated_at=get_time(days=-2), name="Lost")

    assert await member.get_cursor() == cursor


async def test_rejected_change_of_an_unreadable_item_gives_no_revision(owner, user):
    await user.push_changes(build_change(await owner.create_item(), name="Edited"))

    assert (await user.pull_changes())["removedIds"] == []


async def test_page_holds_at_most_2000_items(user):
    for _ in range(4):
        await user.push_changes(*(build_creation() for _ in range(500)))
    last_id = await user.create_item()

    page = await user.pull_changes()

    assert (len(page["items"]), page["hasMore"]) == (2000, True)
    assert await user.list_item_ids(page["cursor"]) == [last_id]


async def test_full_last_page_reports_no_more(user, small_pages):
    await user.push_changes(build_creation(), build_creation())

    assert (await user.pull_changes())["hasMore"] is False


async def test_write_between_pages_is_not_missed(user, small_pages):
    item_ids = [await user.create_item() for _ in range(3)]
    first_page = await user.pull_changes()

    await user.update_item(item_ids[0], name="Edited")

    assert set(await user.list_item_ids(first_page["cursor"])) == {item_ids[2], item_ids[0]}


@pytest.mark.parametrize("item_count", [0, 2, 3])
async def test_first_page_carries_the_total_count(user, small_pages, item_count):
    await user.push_changes(*(build_creation() for _ in range(item_count)))

    assert (await user.get("/sync/pull")).headers["X-Total-Count"] == str(item_count)


async def test_page_stops_at_2_megabytes(user):
    await user.push_changes(*(build_creation(notes="x" * 5000) for _ in range(450)))

    response = await user.get("/sync/pull")

    assert 1_900_000 < len(response.content) <= 2_000_000
    remaining_ids = await user.list_item_ids(response.json()["cursor"])
    assert len(response.json()["items"]) + len(remaining_ids) == 450


async def test_item_larger_than_a_page_gets_a_page_of_its_own(user, monkeypatch):
    monkeypatch.setattr(pull, "MAX_PAGE_BYTES", 10)
    item_ids = [await user.create_item() for _ in range(2)]

    assert await user.list_item_ids() == item_ids[:1]


async def test_pull_leaves_default_values_out(user):
    await user.create_item(
        reminderDays=7, charges={"2027-01-15": {"state": "paid", "source": "user"}}
    )

    (item,) = (await user.get("/sync/pull")).json()["items"]

    assert item["charges"] == {"2027-01-15": {"state": "paid"}}
    assert item.keys().isdisjoint({"reminderDays", "notes", "visibility", "attachments"})


async def test_cursor_beyond_the_latest_revision_is_refused(user):
    await user.create_item()
    epoch, revision = (await user.get_cursor()).split(".")

    response = await user.get("/sync/pull", params={"since": f"{epoch}.{int(revision) + 1}"})

    assert read_error(response) == (409, "cursor_epoch_mismatch")


async def test_large_page_is_compressed(user):
    await user.create_item(notes="x" * 1000)

    assert (await user.get("/sync/pull")).headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize("cursor", ["", "12", "ab.-1", "ab.1.2", "ab." + "9" * 19, "\0"])
async def test_malformed_cursor_is_refused(user, cursor):
    response = await user.get("/sync/pull", params={"since": cursor})

    assert read_error(response) == (422, "invalid_cursor")


async def test_cursor_of_another_epoch_is_refused(user):
    response = await user.get("/sync/pull", params={"since": "0123456789ab.1"})

    assert read_error(response) == (409, "cursor_epoch_mismatch")
