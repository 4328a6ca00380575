from datetime import UTC, datetime, timedelta

import pytest

from tests.support.api import PASSWORD, read_error, read_json
from tests.support.databases import dump_tables
from tests.support.feeds import ALL_OPTIONS, create_feed, read_feed
from tests.support.item_events import build_event, create_item_with_events, publish_events

TODAY = datetime.now(UTC).date()
DUE_DATE = TODAY + timedelta(days=40)
CHARGE = build_event(DUE_DATE, amount={"value": "12.99", "currency": "EUR"})


async def list_summaries(client, path):
    return [event["SUMMARY"] for event in await read_feed(client, path)]


async def test_feed_is_off_at_first(user):
    assert read_json(await user.get("/feed")) == {"feed": None}


async def test_event_has_its_date_name_and_amount(user):
    await create_item_with_events(user, CHARGE, name="Films")

    (event,) = await read_feed(user, await create_feed(user))

    assert (event.start, event["SUMMARY"]) == (DUE_DATE, "Films: due, €12.99")


@pytest.mark.parametrize("name", ["a;b,c\\n:d", "护照🛂" * 25, "पासपोर्ट " * 8 + "x"])
async def test_name_survives_escaping_and_folding(user, anonymous_client, name):
    await create_item_with_events(user, build_event(DUE_DATE), name=name)
    path = await create_feed(user)

    lines = (await anonymous_client.get(path)).content.split(b"\r\n")

    assert max(len(line) for line in lines) <= 75
    assert await list_summaries(user, path) == [f"{name}: due"]


async def test_name_cannot_add_a_property(user):
    await create_item_with_events(user, build_event(DUE_DATE), name="a\r\nEND:VEVENT\x07")

    assert await list_summaries(user, await create_feed(user)) == ["a END:VEVENT: due"]


async def test_price_change_shows_from_its_date(user):
    later_charge = build_event(DUE_DATE + timedelta(30), amount={"value": "15", "currency": "EUR"})
    await create_item_with_events(user, CHARGE, later_charge, name="Films")

    summaries = await list_summaries(user, await create_feed(user))

    assert summaries == ["Films: due, €12.99", "Films: due, €15.00"]


async def test_amounts_can_be_left_out(user):
    await create_item_with_events(user, CHARGE, name="Films")

    path = await create_feed(user, includesAmounts=False)

    assert await list_summaries(user, path) == ["Films: due"]


async def test_private_items_can_be_left_out(owner, member):
    await create_item_with_events(owner, build_event(DUE_DATE), name="Shared")
    await create_item_with_events(owner, CHARGE, name="Own", visibility="private")

    path = await create_feed(owner, includesPrivateItems=False)

    assert await list_summaries(owner, path) == ["Shared: due"]


async def test_charges_reach_one_year_and_an_expiry_any_date(user):
    far_date = TODAY + timedelta(days=400)
    events = build_event(far_date), build_event(far_date, event_type="expiry")
    await create_item_with_events(user, *events, name="Car")

    assert await list_summaries(user, await create_feed(user)) == ["Car: expiry"]


@pytest.mark.parametrize(
    "fields", [{"cancelled": True}, {"deleted": True}, {"visibility": "private"}], ids=str
)
async def test_item_leaves_a_members_feed_before_any_phone_publishes(owner, member, fields):
    item_id = await create_item_with_events(owner, CHARGE)
    path = await create_feed(member)

    await owner.update_item(item_id, **fields)

    assert await read_feed(member, path) == []


async def test_member_who_left_is_fed_nothing(owner, member):
    await create_item_with_events(owner, CHARGE)
    path = await create_feed(member)

    await member.post("/family/leave")

    assert await read_feed(member, path) == []


async def test_changed_expiry_keeps_its_uid_and_raises_its_sequence(user):
    item_id = await create_item_with_events(user, build_event("2095-01-01", event_type="expiry"))
    path = await create_feed(user)
    (before,) = await read_feed(user, path)

    await user.update_item(item_id, nextDate="2096-01-01")
    await publish_events(user, item_id, build_event("2096-01-01", event_type="expiry"))

    (after,) = await read_feed(user, path)
    assert (after["UID"], after.start.year) == (before["UID"], 2096)
    assert after["SEQUENCE"] > before["SEQUENCE"]


async def test_changed_options_keep_the_address_and_raise_the_sequence(user):
    await create_item_with_events(user, CHARGE)
    path = await create_feed(user)
    (before,) = await read_feed(user, path)

    await user.patch("/feed", **ALL_OPTIONS | {"includesAmounts": False})

    (after,) = await read_feed(user, path)
    assert after["SEQUENCE"] > before["SEQUENCE"]


async def test_etag_holds_until_the_feed_changes(user, anonymous_client):
    item_id = await create_item_with_events(user, CHARGE)
    path = await create_feed(user)
    headers = {"If-None-Match": (await anonymous_client.get(path)).headers["ETag"]}

    assert (await anonymous_client.get(path, headers=headers)).status_code == 304
    await user.update_item(item_id, name="Renamed")
    assert (await anonymous_client.get(path, headers=headers)).status_code == 200


async def test_database_does_not_hold_the_address(user, database_url):
    token = (await create_feed(user)).partition("token=")[2]

    assert token not in dump_tables(database_url)


@pytest.mark.parametrize(
    "end_access",
    [
        create_feed,
        lambda user: user.delete("/feed"),
        lambda user: user.post("/users/me/deletion-request", password=PASSWORD),
        lambda user: user.api.reset_password(user.email),
    ],
    ids=["replaced", "turned off", "deletion requested", "password reset"],
)
async def test_address_stops_working(user, anonymous_client, end_access):
    await user.verify_email()
    path = await create_feed(user)

    await end_access(user)

    assert read_error(await anonymous_client.get(path)) == (404, "not_found")


async def test_address_has_a_rate_limit(user, anonymous_client, settings, monkeypatch):
    path = await create_feed(user)
    monkeypatch.setattr(settings, "rate_limit_requests_per_account", 1)

    assert 429 in [(await anonymous_client.get(path)).status_code for _ in range(3)]
