import pytest

from foredue.items import schemas
from tests.support.changes import build_change, generate_id, get_time

PAID = {"state": "paid", "amountMinor": 1000, "currency": "EUR"}
SKIPPED = {"state": "skipped"}
ASSUMED = PAID | {"source": "assumed"}
DUE_DATE = "2027-01-15"


async def write_charges(client, item_id, *writes):
    """Push one change per `(age in minutes, charge)`, and return the resulting charge."""
    for age, charge in writes:
        updated_at = get_time(minutes=-age)
        await client.update_item(item_id, updated_at=updated_at, charges={DUE_DATE: charge})
    return (await client.get_item(item_id))["charges"].get(DUE_DATE)


async def test_writes_of_different_keys_both_survive(owner, member):
    item_id = await owner.create_family_item()
    await owner.update_item(item_id, charges={"2027-02-15": PAID})

    await member.update_item(item_id, updated_at=get_time(hours=-1), charges={DUE_DATE: PAID})

    assert (await owner.get_item(item_id))["charges"].keys() == {DUE_DATE, "2027-02-15"}


async def test_older_write_of_a_key_loses(user):
    charge = await write_charges(user, await user.create_item(), (1, SKIPPED), (2, PAID))

    assert charge["state"] == "skipped"


async def test_null_removes_only_its_key(user):
    item_id = await user.create_item(
        pauses={"2027-01-01": "2027-01-31", "2027-06-01": "2027-06-30"}
    )

    await user.update_item(item_id, pauses={"2027-01-01": None})

    assert (await user.get_item(item_id))["pauses"] == {"2027-06-01": "2027-06-30"}


async def test_older_write_does_not_bring_a_removed_key_back(user):
    assert await write_charges(user, await user.create_item(), (1, None), (2, PAID)) is None


async def test_newer_assumed_charge_does_not_replace_a_charge(user):
    charge = await write_charges(user, await user.create_item(), (2, SKIPPED), (1, ASSUMED))

    assert charge["state"] == "skipped"


async def test_older_charge_replaces_an_assumed_one(user):
    charge = await write_charges(user, await user.create_item(), (1, ASSUMED), (2, SKIPPED))

    assert charge["state"] == "skipped"


async def test_later_of_two_charges_older_than_an_assumed_one_wins(user):
    writes = (1, ASSUMED), (3, PAID), (2, SKIPPED)

    assert (await write_charges(user, await user.create_item(), *writes))["state"] == "skipped"


async def test_extra_charge_is_keyed_by_an_id(user):
    key = generate_id()

    item = await user.get_item(await user.create_item(charges={key: {"state": "refunded"}}))

    assert item["charges"].keys() == {key}


async def test_pull_gives_each_write_its_own_timestamp(user):
    item_id = await user.create_item(updated_at="2020-01-01T00:00:00Z")

    await user.update_item(item_id, updated_at="2020-01-01T00:00:01Z", notes="Edited")
    await user.update_item(item_id, updated_at="2020-01-01T00:00:02Z", charges={DUE_DATE: None})

    item = await user.get_item(item_id)
    assert item["initialTimestamp"] == 1577836800000
    assert item["fieldTimestamps"] == {"notes": 1577836801000, f"charges.{DUE_DATE}": 1577836802000}


class TestKeyLimit:
    @pytest.fixture(autouse=True)
    def lower_limit(self, monkeypatch):
        monkeypatch.setitem(schemas.MAX_KEY_COUNT_BY_MAP, "charges", 1)

    async def test_key_past_the_limit_is_rejected(self, user):
        item_id = await user.create_item(charges={DUE_DATE: PAID})

        message = await user.get_rejection(build_change(item_id, charges={"2027-02-15": PAID}))

        assert message == "charges must have at most 1 keys, got 2"

    async def test_removal_makes_room_in_the_same_change(self, user):
        item_id = await user.create_item(charges={DUE_DATE: PAID})

        result = await user.update_item(item_id, charges={"2027-02-15": PAID, DUE_DATE: None})

        assert result == "applied"
