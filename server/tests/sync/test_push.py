import json
from datetime import UTC, datetime

import pytest

from foredue.items.schemas import CONTENT_FIELDS
from tests.support.api import read_error, read_json
from tests.support.changes import build_change, build_creation, generate_id, get_time
from tests.support.items import EVERY_FIELD

(EVERY_TASK_FIELD,) = EVERY_FIELD["tasks"].values()


async def test_every_field_is_pulled_as_it_was_pushed(user):
    item = await user.get_item(await user.create_item(**EVERY_FIELD))

    assert {name: item[name] for name in CONTENT_FIELDS} == EVERY_FIELD


async def test_new_item_is_private_with_default_values(user):
    item = await user.get_item(await user.create_item())

    assert (item["ownerId"], item["visibility"], item["groupId"]) == (user.id, "private", None)
    assert (item["reminderDays"], item["cycleInterval"], item["notes"]) == (7, 1, "")


@pytest.mark.parametrize(
    "text", ["AT&T", "  <b>'\"\\u0000 %s {x}  ", "a\r\nb\t", "Řidičský 护照 पासपोर्ट 🛂", "null"]
)
async def test_text_is_stored_as_typed(user, text):
    item = await user.get_item(await user.create_item(name=text, notes=text))

    assert (item["name"], item["notes"]) == (text, text)


async def test_edits_of_different_fields_both_survive(user):
    item_id = await user.create_item()
    await user.update_item(item_id, updated_at=get_time(minutes=-1), notes="Later")

    await user.update_item(item_id, updated_at=get_time(minutes=-2), name="Earlier")

    item = await user.get_item(item_id)
    assert (item["name"], item["notes"]) == ("Earlier", "Later")


async def test_older_edit_of_a_field_loses(user):
    item_id = await user.create_item()
    await user.update_item(item_id, updated_at=get_time(minutes=-1), name="Later")

    result = await user.update_item(item_id, updated_at=get_time(minutes=-2), name="Earlier")

    assert (result, (await user.get_item(item_id))["name"]) == ("applied", "Later")


async def test_edit_older_than_the_creation_loses(user):
    item_id = await user.create_item(name="Created")

    await user.update_item(item_id, updated_at=get_time(days=-2), name="Earlier")

    assert (await user.get_item(item_id))["name"] == "Created"


async def test_later_arrival_wins_a_tie(user):
    item_id = await user.create_item()
    updated_at = get_time(minutes=-1)

    await user.update_item(item_id, updated_at=updated_at, name="First")
    await user.update_item(item_id, updated_at=updated_at, name="Second")

    assert (await user.get_item(item_id))["name"] == "Second"


async def test_updated_at_is_the_greatest_field_timestamp(user):
    item_id = await user.create_item(updated_at="2020-01-01T00:00:00Z")

    await user.update_item(item_id, updated_at="2020-03-01T01:00:00.123+01:00", name="Later")
    await user.update_item(item_id, updated_at="2020-02-01T00:00:00Z", notes="Earlier")

    assert (await user.get_item(item_id))["updatedAt"] == "2020-03-01T00:00:00.123Z"


async def test_future_timestamp_is_clamped(user):
    item = await user.get_item(await user.create_item(updated_at=get_time(days=365)))

    assert datetime.fromisoformat(item["updatedAt"]) <= datetime.now(UTC)


async def test_fast_clock_does_not_block_later_edits(user):
    item_id = await user.create_item()
    await user.update_item(item_id, updated_at=get_time(hours=1), name="Fast clock")

    await user.update_item(item_id, name="Right clock")

    assert (await user.get_item(item_id))["name"] == "Right clock"


@pytest.mark.parametrize("updated_at", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"])
async def test_extreme_timestamp_is_accepted(user, updated_at):
    assert await user.get_item(await user.create_item(updated_at=updated_at)) is not None


async def test_replay_changes_nothing(user):
    item_id = await user.create_item()
    # Clamping gives a replayed future timestamp a new time, so only its id can stop it.
    change = build_change(item_id, updated_at=get_time(hours=1), name="Replayed")
    await user.push_changes(change)
    await user.update_item(item_id, name="Latest")

    assert await user.push_changes(change) == ["applied"]
    assert (await user.get_item(item_id))["name"] == "Latest"


async def test_change_repeated_within_one_push_applies_once(user):
    creation = build_creation()

    assert await user.push_changes(creation, creation) == ["applied", "applied"]
    assert await user.list_item_ids() == [creation["itemId"]]


async def test_push_applies_changes_in_order(user):
    creation = build_creation()

    await user.push_changes(creation, build_change(creation["itemId"], name="Edited"))

    assert (await user.get_item(creation["itemId"]))["name"] == "Edited"


async def test_edit_does_not_restore_a_deleted_item(user):
    item_id = await user.create_item()
    await user.update_item(item_id, deleted=True)

    await user.update_item(item_id, name="Edited")

    assert (await user.get_item(item_id))["deleted"] is True


async def test_deleted_at_is_the_time_of_receipt(user):
    item_id = await user.create_item(updated_at=get_time(days=-60))

    await user.update_item(item_id, updated_at=get_time(days=-40), deleted=True)

    assert (await user.get_item(item_id))["deletedAt"] > get_time(hours=-1)


async def test_restore_clears_the_deletion(user):
    item_id = await user.create_item(deleted=True)

    await user.update_item(item_id, deleted=False)

    item = await user.get_item(item_id)
    assert (item["deleted"], item["deletedAt"]) == (False, None)


@pytest.mark.parametrize(
    "fields",
    [
        {"name": ""},
        {"name": None},
        {"name": "x" * 81},
        {"name": "a\0b"},
        {"notes": "x" * 5001},
        {"holderName": "x" * 81},
        {"amountMinor": -1},
        {"amountMinor": 10**12 + 1},
        {"amountMinor": 9.99},
        {"currency": "eur"},
        {"currency": None},
        {"cycleInterval": 0},
        {"billingDay": 32},
        {"reminderDays": 61},
        {"extraReminderDays": [1, 2, 3, 4, 5]},
        {"extraReminderDays": [366]},
        {"nextDate": "2027-02-30"},
        {"nextDate": None},
        {"nextDate": 0},
        {"category": "passport"},
        {"noticePeriodCount": 3},
        {"noticePeriodCount": 366, "noticePeriodUnit": "day"},
        {"charges": {"86400": {"state": "paid"}}},
        {"charges": {"2027-01-15": {"state": "paid", "tip": 1}}},
        {"charges": None},
        {"pauses": {"2027-01-15": "soon"}},
        {"tasks": {generate_id(): {**EVERY_TASK_FIELD, "completedAt": "2027-01-01T00:00:00"}}},
        {
            "tasks": {
                generate_id(): {**EVERY_TASK_FIELD, "completedAt": "0001-01-01T00:00:00+14:00"}
            }
        },
        {"ownerId": generate_id()},
        {"updated_at": "2027-01-01T00:00:00"},
    ],
    ids=lambda fields: str(fields)[:12],
)
async def test_invalid_change_is_rejected_without_blocking_the_next(user, fields):
    valid_creation = build_creation()

    results = await user.push_changes(build_creation(**fields), valid_creation)

    assert results == ["invalid_change", "applied"]
    assert await user.list_item_ids() == [valid_creation["itemId"]]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        (
            {"cycleInterval": 0},
            "changedFields.cycleInterval: Input should be greater than or equal to 1, got 0",
        ),
        ({"name": "x" * 81}, "changedFields.name: String should have at most 80 characters"),
        ({"nextDate": None}, "nextDate must be set for kind payment, got null"),
        ({"currency": None}, "currency must be set with amountMinor, got null"),
    ],
)
async def test_rejection_names_the_field_and_the_limit(user, fields, expected):
    assert await user.get_rejection(build_creation(**fields)) == expected


async def test_document_may_never_expire(user):
    item_id = await user.create_item(kind="document", category="certificate", nextDate=None)

    assert (await user.get_item(item_id))["nextDate"] is None


async def test_lone_surrogate_is_an_invalid_change(user):
    body = json.dumps({"changes": [build_creation(name="\ud83d")]})

    response = await user.request(
        "POST", "/sync/push", content=body, headers={"Content-Type": "application/json"}
    )

    assert read_json(response)["results"][0]["code"] == "invalid_change"


async def test_change_with_malformed_ids_is_rejected_by_its_id(user):
    assert await user.push_changes({"id": "first", "itemId": 7}) == ["invalid_change"]


async def test_change_without_an_id_fails_the_request(user):
    assert read_error(await user.post("/sync/push", changes=[{}])) == (422, "invalid_request")


async def test_edit_of_an_unknown_item_is_rejected(user):
    assert await user.update_item(generate_id(), name="Edited") == "item_not_found"


async def test_creation_cannot_take_over_another_users_id(owner, user):
    creation = build_creation(name="Original")
    await owner.push_changes(creation)

    result = await user.update_item(creation["itemId"], **EVERY_FIELD)

    assert result == "item_not_found"
    assert (await owner.get_item(creation["itemId"]))["name"] == "Original"


async def test_push_takes_500_changes(user):
    assert await user.push_changes(*(build_creation() for _ in range(500))) == ["applied"] * 500


async def test_push_refuses_501_changes(user):
    response = await user.post("/sync/push", changes=[build_creation() for _ in range(501)])

    assert read_error(response) == (422, "invalid_request")
    assert "500" in response.json()["message"]


async def test_push_applies_nothing_if_its_item_changed_after_the_cursor(user):
    item_id = await user.create_item()
    cursor = await user.get_cursor()
    await user.update_item(item_id, notes="Unseen")

    changes = [build_change(item_id, notes="Later")]
    response = await user.post(f"/sync/push?since={cursor}", changes=changes)

    assert read_error(response) == (409, "pull_required")
    assert (await user.get_item(item_id))["notes"] == "Unseen"


async def test_push_applies_if_only_another_item_changed_after_the_cursor(user):
    item_id = await user.create_item()
    cursor = await user.get_cursor()
    await user.create_item()

    await user.post(f"/sync/push?since={cursor}", changes=[build_change(item_id, notes="Later")])

    assert (await user.get_item(item_id))["notes"] == "Later"
