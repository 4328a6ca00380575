"""Applies the changes of one push in memory, and collects what must be written."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from pydantic_core import to_json

from foredue.errors import ApiError, ErrorCode
from foredue.items.quota import ItemUsage, check_item_quota
from foredue.items.schemas import MAX_KEY_COUNT_BY_MAP
from foredue.sync.merge import ItemRow, build_invalid_change, merge_change
from foredue.sync.schemas import Change, ChangeResult, MalformedChange
from foredue.users.locks import LockedGroup


@dataclass
class PushBatch:
    locked_group: LockedGroup
    now: datetime
    # The stored state, limited to the ids that the push names.
    readable_items: dict[UUID, ItemRow] = field(default_factory=dict)
    # Items that exist, or that the sender could read before a purge.
    used_item_ids: set[UUID] = field(default_factory=set)
    revision_by_item: dict[UUID, int] = field(default_factory=dict)
    applied_change_ids: set[UUID] = field(default_factory=set)
    # Loaded only if a change can exceed a quota.
    usage_by_owner: dict[UUID, ItemUsage] = field(default_factory=dict)

    # What must be written.
    changed_items: dict[UUID, ItemRow] = field(default_factory=dict)
    new_change_ids: list[UUID] = field(default_factory=list)
    item_ids_by_reader: dict[UUID, set[UUID]] = field(default_factory=lambda: defaultdict(set))

    def apply_change(self, change: Change | MalformedChange) -> ChangeResult:
        # Whatever the result, the sender's next pull must bring the winning values.
        if change.item_id and change.item_id in self.revision_by_item:
            self.item_ids_by_reader[self.locked_group.user_id].add(change.item_id)
        try:
            if isinstance(change, MalformedChange):
                raise build_invalid_change(change.message)
            if change.id not in self.applied_change_ids:
                self.apply_new_change(change)
        except ApiError as error:
            return ChangeResult(
                id=str(change.id), status="rejected", code=error.code, message=error.detail
            )
        return ChangeResult(id=str(change.id), status="applied", code=None, message=None)

    def apply_new_change(self, change: Change) -> None:
        before = self.readable_items.get(change.item_id)
        if before is None and change.item_id in self.used_item_ids:
            raise ApiError(404, ErrorCode.ITEM_NOT_FOUND, f"item {change.item_id} does not exist")
        after = merge_change(before, change, self.locked_group, self.now)
        if after == before:
            return
        if can_exceed_quota(before, change):
            self.usage_by_owner[after.owner_id] = check_item_quota(
                self.usage_by_owner[after.owner_id], get_usage_increase(before, after)
            )
        self.applied_change_ids.add(change.id)
        self.new_change_ids.append(change.id)
        self.readable_items[after.id] = self.changed_items[after.id] = after
        group_id = after.group_id or (before.group_id if before else None)
        for reader_id in self.locked_group.get_reader_ids(after.owner_id, group_id):
            self.item_ids_by_reader[reader_id].add(after.id)


def can_exceed_quota(stored: ItemRow | None, change: Change) -> bool:
    """Whether `change` can add an item or a map key. The schema bounds every other field."""
    return stored is None or not {"deleted", *MAX_KEY_COUNT_BY_MAP}.isdisjoint(
        change.changed_fields
    )


def get_usage_increase(before: ItemRow | None, after: ItemRow) -> ItemUsage:
    if before is None:
        return ItemUsage(after.deleted_at is None, 1, len(to_json(after.content)))
    live_count = (after.deleted_at is None) - (before.deleted_at is None)
    return ItemUsage(live_count, 0, measure_maps(after) - measure_maps(before))


def measure_maps(item: ItemRow) -> int:
    """Return the bytes of the maps and their keys' timestamps, which outlive a removed key."""
    paths = [path for path in item.field_timestamps if "." in path]
    return len(to_json([paths, *(item.content.get(name) for name in MAX_KEY_COUNT_BY_MAP)]))
