import pytest

from tests.support.api import read_error, read_json

DEPARTURES = {
    "member leaves": lambda owner, member: member.post("/family/leave"),
    "member is removed": lambda owner, member: owner.delete(f"/family/members/{member.id}"),
    "owner leaves": lambda owner, member: owner.post("/family/leave"),
    "group is deleted": lambda owner, member: owner.delete("/family"),
}
each_departure = pytest.mark.parametrize("depart", DEPARTURES.values(), ids=DEPARTURES.keys())


@each_departure
async def test_each_side_loses_the_others_items(owner, member, depart):
    owner_item_id = await owner.create_family_item()
    member_item_id = await member.create_family_item()
    owner_cursor, member_cursor = await owner.get_cursor(), await member.get_cursor()

    read_json(await depart(owner, member))

    assert (await owner.pull_changes(owner_cursor))["removedIds"] == [member_item_id]
    assert (await member.pull_changes(member_cursor))["removedIds"] == [owner_item_id]


@each_departure
async def test_members_item_returns_to_them_as_private(owner, member, depart):
    item_id = await member.create_family_item()
    cursor = await member.get_cursor()

    await depart(owner, member)

    (item,) = (await member.pull_changes(cursor))["items"]
    assert (item["id"], item["visibility"], item["groupId"]) == (item_id, "private", None)


@each_departure
async def test_member_has_no_group_afterwards(owner, member, depart):
    await depart(owner, member)

    assert (await member.get_family())["group"] is None


async def test_remaining_members_keep_each_others_items(owner, member):
    remaining_member = await owner.add_member()
    item_id = await owner.create_family_item()

    await member.post("/family/leave")

    assert await remaining_member.list_item_ids() == [item_id]


async def test_removed_member_can_rejoin(owner, member):
    item_id = await owner.create_family_item()
    await owner.delete(f"/family/members/{member.id}")
    cursor = await member.get_cursor()

    await owner.add_member(member)

    assert await member.list_item_ids(cursor) == [item_id]


async def test_owner_cannot_remove_themselves(owner, member):
    response = await owner.delete(f"/family/members/{owner.id}")

    assert read_error(response) == (404, "member_not_found")


async def test_owner_cannot_remove_a_stranger(owner, member, user):
    response = await owner.delete(f"/family/members/{user.id}")

    assert read_error(response) == (404, "member_not_found")


async def test_others_are_told_who_left(owner, member, mailbox):
    await member.post("/family/leave")

    message = await mailbox.wait_for_message(owner.email, "A change in your Foredue family")

    assert message.get_content().startswith("Milan is no longer in your family group.")


async def test_removed_member_is_told(owner, member, mailbox):
    await owner.delete(f"/family/members/{member.id}")

    message = await mailbox.wait_for_message(member.email, "no longer in a Foredue family")

    assert message.get_content().startswith("Olga removed you")


async def test_repeated_departures_leave_one_membership_row(owner, member, run_sql):
    await member.post("/family/leave")
    await owner.add_member(member)

    await member.post("/family/leave")

    assert run_sql("SELECT status FROM membership WHERE user_id = %s", [member.id]) == [
        ("removed",)
    ]
