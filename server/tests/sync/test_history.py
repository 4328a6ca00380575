from tests.support.changes import build_change, build_share, get_time


async def list_amounts(client, item_id):
    return [entry["amountMinor"] for entry in (await client.get_item(item_id))["changeHistory"]]


async def test_price_change_is_recorded_with_its_author(owner, member):
    item_id = await owner.create_family_item(updated_at="2020-01-01T00:00:00Z")
    change = build_change(item_id, updated_at="2020-02-01T00:00:00Z", amountMinor=1200)

    await member.push_changes(change)

    assert (await owner.get_item(item_id))["changeHistory"] == [
        {
            "changeId": change["id"],
            "changedAt": "2020-02-01T00:00:00.000Z",
            "userId": member.id,
            "field": "price",
            "previousAmountMinor": 1000,
            "amountMinor": 1200,
            "previousCurrency": "EUR",
            "currency": "EUR",
            "previousCycle": "monthly",
            "cycle": "monthly",
            "previousCycleInterval": 1,
            "cycleInterval": 1,
            "previousNextDate": None,
            "nextDate": None,
        }
    ]


async def test_change_of_price_and_date_gives_two_entries(user):
    item_id = await user.create_item()

    await user.update_item(item_id, amountMinor=1200, nextDate="2027-03-15")

    history = (await user.get_item(item_id))["changeHistory"]
    assert [
        (entry["field"], entry["previousNextDate"], entry["nextDate"]) for entry in history
    ] == [
        ("price", None, None),
        ("date", "2027-02-15", "2027-03-15"),
    ]


async def test_unchanged_or_lost_price_is_not_recorded(user):
    item_id = await user.create_item(amountMinor=1000)

    await user.update_item(item_id, amountMinor=1000, name="Edited")
    await user.update_item(item_id, amountMinor=5, updated_at=get_time(hours=-1))

    assert await list_amounts(user, item_id) == []


async def test_history_keeps_the_last_100_entries(user):
    item_id = await user.create_item()

    await user.push_changes(*(build_change(item_id, amountMinor=amount) for amount in range(105)))

    assert await list_amounts(user, item_id) == list(range(5, 105))


async def share_item(owner, item_id):
    last_change_id = (await owner.get_item(item_id))["visibilityChangeId"]
    await owner.push_changes(build_share(item_id, owner.group_id, last_change_id))


async def test_members_see_only_changes_made_while_shared(owner, member):
    item_id = await owner.create_item()
    await owner.update_item(item_id, amountMinor=1)
    await share_item(owner, item_id)

    await owner.update_item(item_id, amountMinor=2)

    assert await list_amounts(member, item_id) == [2]
    assert await list_amounts(owner, item_id) == [1, 2]


async def test_new_group_does_not_see_changes_made_in_the_former_one(api, owner, member):
    item_id = await member.create_family_item()
    await owner.update_item(item_id, amountMinor=1)
    await member.post("/family/leave")
    new_owner = await api.sign_up()
    await new_owner.add_member(member)

    await share_item(member, item_id)

    assert await list_amounts(new_owner, item_id) == []
