"""Builders for the bodies of sync requests."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

NEW_ITEM_FIELDS = {
    "kind": "payment",
    "category": "streaming",
    "name": "Films",
    "amountMinor": 1000,
    "currency": "EUR",
    "cycle": "monthly",
    "nextDate": "2027-02-15",
}


def generate_id():
    return str(uuid4())


def get_time(**offset):
    return (datetime.now(UTC) + timedelta(**offset)).isoformat()


def build_change(item_id, *, updated_at=None, **fields):
    return {
        "id": generate_id(),
        "itemId": item_id,
        "updatedAt": updated_at or get_time(),
        "changedFields": fields,
    }


def build_creation(**fields):
    """The default timestamp is a day old, so that tests can stamp later edits in the past."""
    return build_change(
        generate_id(), **{"updated_at": get_time(days=-1), **NEW_ITEM_FIELDS, **fields}
    )


def build_share(item_id, group_id, previous_change_id=None):
    return build_change(
        item_id,
        visibility="family",
        groupId=group_id,
        previousVisibilityChangeId=previous_change_id,
    )
