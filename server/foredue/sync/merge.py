"""The rules that apply one change to one item. They do no I/O and never mutate their arguments."""

from datetime import UTC, datetime, timedelta
from typing import Any

from foredue.bulk_sql import Row
from foredue.errors import ErrorCode
from foredue.family.household import Household
from foredue.items.models import Item
from foredue.items.schemas import ItemCategory, ItemKind, Visibility
from foredue.sync.schemas import Change

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MILLISECOND = timedelta(milliseconds=1)

REQUIRED_FIELDS = frozenset({"kind", "category", "name", "next_date"})
VISIBILITY_FIELDS = frozenset({"visibility", "group_id", "previous_visibility_change_id"})
ITEM_DEFAULTS = {
    name: field.default for name, field in Item.model_fields.items() if not field.is_required()
}
CATEGORIES_BY_KIND = {
    ItemKind.PAYMENT: {
        ItemCategory.STREAMING,
        ItemCategory.SOFTWARE,
        ItemCategory.PHONE,
        ItemCategory.INTERNET,
        ItemCategory.UTILITIES,
        ItemCategory.RENT,
        ItemCategory.INSURANCE,
        ItemCategory.LOAN,
        ItemCategory.GYM,
        ItemCategory.OTHER,
    },
    ItemKind.VEHICLE: {
        ItemCategory.VEHICLE_INSPECTION,
        ItemCategory.VEHICLE_INSURANCE,
        ItemCategory.VIGNETTE,
        ItemCategory.LEASING,
        ItemCategory.OTHER,
    },
    ItemKind.DOCUMENT: {
        ItemCategory.ID_CARD,
        ItemCategory.DRIVING_LICENCE,
        ItemCategory.PASSPORT,
        ItemCategory.VEHICLE_REGISTRATION,
        ItemCategory.HEALTH_CARD,
        ItemCategory.VACCINATION_CARD,
        ItemCategory.OTHER,
    },
}


class ChangeRejectedError(Exception):
    def __init__(self, code: ErrorCode) -> None:
        super().__init__(code)
        self.code = code


def clamp_change_time(change: Change, now: datetime) -> datetime:
    """Return the change's time in whole milliseconds, no later than `now`."""
    return UNIX_EPOCH + convert_to_milliseconds(min(change.updated_at, now)) * MILLISECOND


def convert_to_milliseconds(time: datetime) -> int:
    return max(0, (time - UNIX_EPOCH) // MILLISECOND)


def create_item(change: Change, changed_at: datetime, household: Household, now: datetime) -> Row:
    if not change.changed_fields.keys() >= REQUIRED_FIELDS:
        raise ChangeRejectedError(ErrorCode.ITEM_NOT_FOUND)
    item = {
        **ITEM_DEFAULTS,
        **get_content_fields(change),
        "id": change.item_id,
        "owner_id": household.user_id,
        "updated_at": changed_at,
        "initial_timestamp": convert_to_milliseconds(changed_at),
    }
    # An outdated share must not lose a new item, so the item is stored as private.
    if not is_outdated_share(item, change, household):
        item |= get_visibility_columns(change)
    return finalize_item(item, now)


def update_item(
    item: Row, change: Change, changed_at: datetime, household: Household, now: datetime
) -> Row:
    if "visibility" in change.changed_fields and item["owner_id"] != household.user_id:
        raise ChangeRejectedError(ErrorCode.NOT_ITEM_OWNER)
    if is_outdated_share(item, change, household):
        raise ChangeRejectedError(ErrorCode.SHARE_OUTDATED)

    timestamp = convert_to_milliseconds(changed_at)
    # On a tie, the later arrival wins.
    winning_fields = {
        name: value
        for name, value in get_content_fields(change).items()
        if timestamp >= item["field_timestamps"].get(name, item["initial_timestamp"])
    }
    updated_item = item | winning_fields | get_visibility_columns(change)
    if winning_fields:
        new_timestamps = dict.fromkeys(winning_fields, timestamp)
        updated_item["field_timestamps"] = item["field_timestamps"] | new_timestamps
        updated_item["updated_at"] = max(item["updated_at"], changed_at)
    return finalize_item(updated_item, now)


def get_content_fields(change: Change) -> dict[str, Any]:
    fields = change.changed_fields.items()
    return {name: value for name, value in fields if name not in VISIBILITY_FIELDS}


def is_outdated_share(item: Row, change: Change, household: Household) -> bool:
    """Whether the group or the item's visibility changed since the phone queued this share."""
    fields = change.changed_fields
    if fields.get("visibility") != Visibility.FAMILY:
        return False
    if household.group_id is None or fields.get("group_id") != household.group_id:
        return True
    return bool(
        item["visibility"] == Visibility.PRIVATE
        and fields.get("previous_visibility_change_id") != item["visibility_change_id"]
    )


def get_visibility_columns(change: Change) -> Row:
    fields = change.changed_fields
    if "visibility" not in fields:
        return {}
    return {
        "visibility": fields["visibility"],
        "group_id": fields["group_id"] if fields["visibility"] == Visibility.FAMILY else None,
        "visibility_change_id": change.id,
    }


def finalize_item(item: Row, now: datetime) -> Row:
    """Check the rules that span several fields, and derive `deleted_at`."""
    if (
        item["category"] not in CATEGORIES_BY_KIND[item["kind"]]
        or (item["amount_minor"] is not None and item["currency"] is None)
        or (item["notice_period_count"] is not None and item["notice_period_unit"] is None)
    ):
        raise ChangeRejectedError(ErrorCode.INVALID_CHANGE)
    return item | {"deleted_at": (item["deleted_at"] or now) if item["deleted"] else None}
