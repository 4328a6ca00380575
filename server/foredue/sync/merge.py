"""The rules that apply one change to one item. They do no I/O, and reject with an `ApiError`."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from foredue.errors import ApiError, ErrorCode
from foredue.items.content import CATEGORIES_BY_KIND, OTHER_CATEGORY, ChargeSource, ItemKind
from foredue.items.schemas import (
    CONTENT_DEFAULTS,
    CONTENT_FIELDS,
    MAX_KEY_COUNT_BY_MAP,
    REQUIRED_FIELD_NAMES,
    Content,
)
from foredue.schemas import Visibility
from foredue.sync.schemas import Change
from foredue.users.locks import LockedGroup

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MILLISECOND = timedelta(milliseconds=1)


@dataclass
class ItemRow:
    """The writable columns of `Item`. 500 ORM objects would take longer than the whole push."""

    id: UUID
    owner_id: UUID
    updated_at: datetime
    initial_timestamp: int
    content: Content
    field_timestamps: dict[str, int]
    content_version: int = 0
    group_id: UUID | None = None
    visibility: str = Visibility.PRIVATE
    visibility_change_id: UUID | None = None
    deleted_at: datetime | None = None
    deleted_by: UUID | None = None

    def copy(self) -> "ItemRow":
        item = ItemRow(**vars(self))
        item.content, item.field_timestamps = {**self.content}, {**self.field_timestamps}
        return item


def merge_change(
    stored: ItemRow | None, change: Change, locked_group: LockedGroup, now: datetime
) -> ItemRow:
    """Return the item after `change`, leaving `stored` as it is. Null stands for a new item."""
    fields = change.dump_fields()
    timestamp = max(0, (min(change.updated_at, now) - UNIX_EPOCH) // MILLISECOND)
    if stored is None:
        if missing_names := REQUIRED_FIELD_NAMES - fields.keys():
            message = f"item {change.item_id} does not exist; a new one needs {min(missing_names)}"
            raise ApiError(404, ErrorCode.ITEM_NOT_FOUND, message)
        item = ItemRow(change.item_id, locked_group.user_id, UNIX_EPOCH, timestamp, {}, {})
        fields = {name: value for name, value in fields.items() if not is_default(name, value)}
    else:
        item = stored.copy()

    # An outdated share must not lose a new item, so that item is stored as private.
    if "visibility" in fields and (stored or not is_outdated_share(item, change, locked_group)):
        merge_visibility(item, change, locked_group, timestamp)
    for name, value in fields.items():
        if name in MAX_KEY_COUNT_BY_MAP:
            merge_map(item, name, value, timestamp)
        elif name in CONTENT_FIELDS and timestamp >= get_timestamp(item, name):
            set_field(item, name, value)
            set_timestamp(item, name, timestamp)
    check_content(item.content)

    if "deleted" not in item.content:
        item.deleted_at = item.deleted_by = None
    elif item.deleted_at is None:
        item.deleted_at, item.deleted_by = now, locked_group.user_id
    if stored is None or item.content != stored.content:
        item.content_version += 1
        item.updated_at = max(item.updated_at, UNIX_EPOCH + timestamp * MILLISECOND)
    return item


def get_timestamp(item: ItemRow, path: str) -> int:
    return item.field_timestamps.get(path, item.initial_timestamp)


def set_timestamp(item: ItemRow, path: str, timestamp: int) -> None:
    if timestamp != get_timestamp(item, path):
        item.field_timestamps[path] = timestamp
        item.updated_at = max(item.updated_at, UNIX_EPOCH + timestamp * MILLISECOND)


def is_default(name: str, value: object) -> bool:
    return name in CONTENT_DEFAULTS and value == CONTENT_DEFAULTS[name]


def set_field(item: ItemRow, name: str, value: Any) -> None:
    if is_default(name, value):
        item.content.pop(name, None)
    else:
        item.content[name] = value


def is_assumed_charge(value: object) -> bool:
    return isinstance(value, dict) and value.get("source") == ChargeSource.ASSUMED


def merge_map(item: ItemRow, name: str, patch: Content, timestamp: int) -> None:
    entries = {**item.content.get(name, {})}
    for key, value in patch.items():
        path = f"{name}.{key}"
        if key in entries and is_assumed_charge(value):
            continue
        replaces_assumed_charge = value is not None and is_assumed_charge(entries.get(key))
        if replaces_assumed_charge or timestamp >= get_timestamp(item, path):
            entries[key] = value
            set_timestamp(item, path, timestamp)
    entries = {key: value for key, value in entries.items() if value is not None}
    if len(entries) > (max_count := MAX_KEY_COUNT_BY_MAP[name]):
        raise build_invalid_change(f"{name} must have at most {max_count} keys, got {len(entries)}")
    set_field(item, name, entries)


def merge_visibility(
    item: ItemRow, change: Change, locked_group: LockedGroup, timestamp: int
) -> None:
    if item.owner_id != locked_group.user_id:
        raise ApiError(403, ErrorCode.NOT_ITEM_OWNER, "only the owner can change visibility")
    if is_outdated_share(item, change, locked_group):
        message = "groupId or previousVisibilityChangeId is no longer current"
        raise ApiError(409, ErrorCode.SHARE_OUTDATED, message)
    item.visibility = change.changed_fields["visibility"]
    item.visibility_change_id = change.id
    # The owner queued the switch before seeing a member's deletion, which therefore does not count.
    is_private = item.visibility == Visibility.PRIVATE
    if is_private and item.group_id and item.deleted_by not in (None, item.owner_id):
        set_field(item, "deleted", False)
        set_timestamp(item, "deleted", timestamp)
    item.group_id = None if is_private else locked_group.group_id


def is_outdated_share(item: ItemRow, change: Change, locked_group: LockedGroup) -> bool:
    """Whether the group or the item's visibility changed since the phone queued this share."""
    fields: Content = change.changed_fields
    if fields["visibility"] != Visibility.FAMILY:
        return False
    if locked_group.group_id is None or fields.get("groupId") != locked_group.group_id:
        return True
    previous_id = fields.get("previousVisibilityChangeId")
    return item.visibility == Visibility.PRIVATE and previous_id != item.visibility_change_id


def check_content(content: Content) -> None:
    """Check the rules that span several fields."""
    kind, category = content["kind"], content["category"]
    if category != OTHER_CATEGORY and category not in CATEGORIES_BY_KIND[kind]:
        raise build_invalid_change(f"category must belong to kind {kind}, got {category}")
    if content["nextDate"] is None and kind != ItemKind.DOCUMENT:
        raise build_invalid_change(f"nextDate must be set for kind {kind}, got null")
    for name, unit_name in (("amountMinor", "currency"), ("noticePeriodCount", "noticePeriodUnit")):
        if name in content and unit_name not in content:
            raise build_invalid_change(f"{unit_name} must be set with {name}, got null")


def build_invalid_change(message: str) -> ApiError:
    return ApiError(422, ErrorCode.INVALID_CHANGE, message)
