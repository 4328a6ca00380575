"""Applies the changes of one push in memory, and collects what must be written."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from foredue.bulk_sql import Row
from foredue.errors import ErrorCode
from foredue.family.household import Household
from foredue.items import history
from foredue.sync import merge
from foredue.sync.merge import ChangeRejectedError
from foredue.sync.schemas import Change, ChangeResult, MalformedChange

MAX_ITEMS_PER_USER = 10_000


@dataclass
class PushBatch:
    household: Household
    now: datetime
    # The stored state, limited to the ids that the push names.
    readable_items: dict[UUID, Row] = field(default_factory=dict)
    unreadable_item_ids: set[UUID] = field(default_factory=set)
    item_ids_with_revision: set[UUID] = field(default_factory=set)
    applied_change_ids: set[UUID] = field(default_factory=set)
    # Items that are not deleted, by owner. Needed only if a change can add one.
    item_counts: Counter[UUID] = field(default_factory=Counter)

    # What must be written.
    changed_items: dict[UUID, Row] = field(default_factory=dict)
    applied_changes: list[Row] = field(default_factory=list)
    history_entries: list[Row] = field(default_factory=list)
    item_ids_by_reader: dict[UUID, set[UUID]] = field(default_factory=lambda: defaultdict(set))

    def can_add_item(self, change: Change | MalformedChange) -> bool:
        return isinstance(change, Change) and (
            change.item_id not in self.readable_items
            or change.changed_fields.get("deleted") is False
        )

    def apply_change(self, change: Change | MalformedChange) -> ChangeResult:
        # Whatever the result, the sender's next pull must bring the winning values.
        if change.item_id and change.item_id in self.item_ids_with_revision:
            self.item_ids_by_reader[self.household.user_id].add(change.item_id)
        try:
            if isinstance(change, MalformedChange):
                raise ChangeRejectedError(ErrorCode.INVALID_CHANGE)
            if change.id not in self.applied_change_ids:
                self.merge_change(change)
        except ChangeRejectedError as error:
            return ChangeResult(id=str(change.id), status="rejected", code=error.code)
        return ChangeResult(id=str(change.id), status="applied", code=None)

    def merge_change(self, change: Change) -> None:
        changed_at = merge.clamp_change_time(change, self.now)
        before = self.readable_items.get(change.item_id)
        if before is not None:
            after = merge.update_item(before, change, changed_at, self.household, self.now)
        elif self.is_unavailable(change.item_id):
            raise ChangeRejectedError(ErrorCode.ITEM_NOT_FOUND)
        else:
            after = merge.create_item(change, changed_at, self.household, self.now)
        self.update_item_count(before, after)

        self.applied_change_ids.add(change.id)
        self.applied_changes.append({"user_id": self.household.user_id, "change_id": change.id})
        if after == before:
            return
        self.readable_items[change.item_id] = self.changed_items[change.item_id] = after
        self.notify_readers(after)
        if before is not None:
            self.notify_readers(before)
            self.record_history(change, changed_at, before, after)

    def is_unavailable(self, item_id: UUID) -> bool:
        """Whether the id is another user's, or was purged; a late change must not recreate it."""
        return item_id in self.unreadable_item_ids or item_id in self.item_ids_with_revision

    def update_item_count(self, before: Row | None, after: Row) -> None:
        difference = int(not after["deleted"]) - int(before is not None and not before["deleted"])
        if difference > 0 and self.item_counts[after["owner_id"]] >= MAX_ITEMS_PER_USER:
            raise ChangeRejectedError(ErrorCode.ITEM_LIMIT_REACHED)
        self.item_counts[after["owner_id"]] += difference

    def notify_readers(self, item: Row) -> None:
        for reader_id in self.household.get_reader_ids(item["owner_id"], item["group_id"]):
            self.item_ids_by_reader[reader_id].add(item["id"])

    def record_history(self, change: Change, changed_at: datetime, before: Row, after: Row) -> None:
        change_columns = {
            "change_id": change.id,
            "changed_at": changed_at,
            "user_id": self.household.user_id,
        }
        self.history_entries += history.build_entries(before, after, change_columns)
