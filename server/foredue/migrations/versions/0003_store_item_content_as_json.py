"""Store item content as JSON, and convert the history to prices and charges

It imports nothing from the application, whose rules may change after this release.
"""

import json
import math
from calendar import monthrange
from collections.abc import Iterator
from datetime import UTC, date, datetime
from itertools import count
from typing import Any
from uuid import UUID, uuid5

import sqlalchemy as sa
from alembic import op
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"

# Rows are read as JSON, so dates and ids are strings.
Row = dict[str, Any]

BATCH_SIZE = 1000
MAX_CHARGE_COUNT = 12_000
MAX_NOTICE_PERIOD_COUNT = 365
REQUIRED_COLUMNS = ["kind", "category", "name", "next_date"]
DEFAULT_BY_COLUMN: Row = {
    "amount_minor": None,
    "currency": None,
    "cycle": None,
    "cycle_interval": 1,
    "billing_day": None,
    "start_date": None,
    "auto_renew": False,
    "reminder_days": 7,
    "extra_reminder_days": [],
    "notice_period_count": None,
    "notice_period_unit": None,
    "term_end_date": None,
    "trial_end_date": None,
    "last_payment_date": None,
    "cancelled": False,
    "deleted": False,
    "vehicle_plate": None,
    "document_number": None,
    "holder_name": None,
    "notes": "",
}
CONTENT_COLUMNS = [*REQUIRED_COLUMNS, *DEFAULT_BY_COLUMN]
DEFAULTS: Row = DEFAULT_BY_COLUMN | {"cancellation_date": None, "charges": {}, "price_changes": {}}
DAY_COUNT_BY_CYCLE = {"daily": 1, "weekly": 7}
MONTH_COUNT_BY_CYCLE = {"monthly": 1, "quarterly": 3, "yearly": 12}


def upgrade() -> None:
    op.drop_table("rendered_item")
    op.add_column("item", sa.Column("content", JSONB()))
    op.add_column("item", sa.Column("deleted_by", sa.Uuid()))
    op.add_column("item", sa.Column("content_version", sa.BigInteger()))
    private_copies = convert_items()
    op.drop_table("history_entry")
    for name in CONTENT_COLUMNS:
        op.drop_column("item", name)
    for copy in private_copies:
        insert_private_copy(copy)
    op.alter_column("item", "content", nullable=False)
    op.alter_column("item", "content_version", nullable=False)
    op.create_check_constraint(
        op.f("ck_item_deleted_at"), "item", "(content ? 'deleted') = (deleted_at IS NOT NULL)"
    )
    # Adding a stored column rewrites the table, which also removes the dropped columns' data.
    size = sa.Computed(
        "octet_length(content::text) + octet_length(field_timestamps::text)", persisted=True
    )
    op.add_column("item", sa.Column("size_bytes", sa.Integer(), size, nullable=False))

    applied_at = sa.Column(
        "applied_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
    )
    op.add_column("applied_change", applied_at)
    op.alter_column("applied_change", "applied_at", server_default=None)

    op.add_column("attachment", sa.Column("uploaded_by", sa.Uuid()))
    op.create_index(op.f("ix_attachment_uploaded_by"), "attachment", ["uploaded_by"])
    op.create_foreign_key(
        op.f("fk_attachment_uploaded_by"),
        "attachment",
        "app_user",
        ["uploaded_by"],
        ["id"],
        ondelete="SET NULL",
    )


def convert_items() -> list[Row]:
    """Fill `content`. Return the items to add for history that members must not see."""
    select_items = sa.text("""
        SELECT to_json(item), (
            SELECT coalesce(json_agg(history_entry ORDER BY id), '[]')
            FROM history_entry WHERE item_id = item.id
        )
        FROM item WHERE id >= CAST(:first_id AS uuid) AND content IS NULL ORDER BY id LIMIT :size
    """)
    update_items = sa.text("""
        UPDATE item
        SET content = input.content, field_timestamps = input.timestamps, content_version = 1
        FROM json_to_recordset(CAST(:rows AS json))
            AS input (id uuid, content jsonb, timestamps jsonb)
        WHERE item.id = input.id
    """)
    connection = op.get_bind()
    private_copies = []
    first_id = "00000000-0000-0000-0000-000000000000"
    while rows := connection.execute(
        select_items, {"first_id": first_id, "size": BATCH_SIZE}
    ).all():
        updates = []
        for item, history in rows:
            converted, copy = split_item(item, history)
            timestamps = {to_camel(name): time for name, time in item["field_timestamps"].items()}
            content = build_content(converted)
            updates.append({"id": item["id"], "content": content, "timestamps": timestamps})
            if copy:
                private_copies.append(copy)
        connection.execute(update_items, {"rows": to_json(updates).decode()})
        first_id = updates[-1]["id"]
    return private_copies


def build_content(item: Row) -> Row:
    names = [*REQUIRED_COLUMNS, *(name for name in DEFAULTS if item[name] != DEFAULTS[name])]
    return {to_camel(name): item[name] for name in names}


def split_item(item: Row, history: list[Row]) -> tuple[Row, Row | None]:
    """Return the converted item, and a private copy if members must not see all of `history`."""
    shared = [entry for entry in history if item["group_id"] in (None, entry["group_id"])]
    hidden = [entry for entry in history if entry not in shared]
    if entry := build_automatic_entry(item, list_price_entries(hidden)):
        billing_day = item["billing_day"] or date.fromisoformat(item["next_date"]).day
        item = item | {"next_date": entry["next_date"], "billing_day": billing_day}
        history, shared = [*history, entry], [*shared, entry]
    charges = build_charges(item, history, history)
    # A charge whose amount follows only from a hidden entry would reveal that price.
    shared_charges = {
        day: charge
        for day, charge in build_charges(item, shared, shared).items()
        if charge == charges.get(day)
    }
    hidden_charges = {day: charge for day, charge in charges.items() if day not in shared_charges}
    copy = build_private_copy(item, hidden, hidden_charges)
    return convert_item(item, shared, shared_charges), copy


def build_automatic_entry(item: Row, price_entries: list[Row]) -> Row | None:
    """Return a date entry that passes the automatic charges before the last of `price_entries`."""
    if not (price_entries and item["auto_renew"] and is_recurring(item)) or item["cancelled"]:
        return None
    changed_at = price_entries[-1]["changed_at"]
    occurrences = generate_occurrences(item, date.fromisoformat(item["next_date"]))
    next_date = next((day for day in occurrences if day >= get_utc_date(changed_at)), None)
    if next_date in (None, item["next_date"]):
        return None
    return {
        "field": "date",
        "changed_at": datetime.now(UTC).isoformat(),
        "previous_next_date": item["next_date"],
        "next_date": next_date,
    }


def convert_item(item: Row, history: list[Row], charges: Row) -> Row:
    return {
        **item,
        **convert_notice_period(item["notice_period_count"], item["notice_period_unit"]),
        **convert_prices(item, history),
        "charges": charges,
        "cancellation_date": get_cancellation_date(item),
    }


def build_private_copy(item: Row, hidden: list[Row], charges: Row) -> Row | None:
    """Return an ended item with only the hidden prices and charges, so that none counts twice."""
    price_entries = list_price_entries(hidden)
    if not charges and not price_entries:
        return None
    last_price = read_price(price_entries[-1]) if price_entries else None
    if price_entries:
        item = item | (last_price or {"amount_minor": None})
    end_date = min(get_utc_date(hidden[-1]["changed_at"]), add_days(item["next_date"], -1))
    end_date = max([end_date, *charges])
    return convert_item(item, hidden, charges) | {
        # Migrating a restored backup must give the same id, or phones would send a second copy.
        "copy_id": uuid5(UUID(hidden[0]["change_id"]), item["id"]),
        "auto_renew": False,
        "cancelled": True,
        "cancellation_date": end_date,
        # Without it, every later date would count as saved by cancelling.
        "last_payment_date": None if item["kind"] == "document" else end_date,
    }


def insert_private_copy(copy: Row) -> None:
    insert_item = sa.text("""
        INSERT INTO item (
            id, owner_id, visibility, deleted_at, updated_at, content, content_version,
            initial_timestamp, field_timestamps
        )
        SELECT :id, owner_id, 'private', deleted_at, updated_at, CAST(:content AS jsonb), 1,
            initial_timestamp, '{}'
        FROM item WHERE id = CAST(:original_id AS uuid)
    """)
    insert_revision = sa.text("""
        INSERT INTO item_revision (user_id, item_id, revision)
        SELECT user_id, :id, max(revision) + 1
        FROM item_revision WHERE user_id = CAST(:owner_id AS uuid) GROUP BY user_id
    """)
    copy_id, content = copy["copy_id"], json.dumps(build_content(copy))
    connection = op.get_bind()
    connection.execute(insert_item, {"id": copy_id, "content": content, "original_id": copy["id"]})
    connection.execute(insert_revision, {"id": copy_id, "owner_id": copy["owner_id"]})


def convert_notice_period(period_count: int | None, unit: str | None) -> Row:
    """Round up to a larger unit, which moves a deadline earlier and never later."""
    if period_count is None or period_count <= MAX_NOTICE_PERIOD_COUNT:
        return {}
    if unit == "day":
        return {"notice_period_count": math.ceil(period_count / 7), "notice_period_unit": "week"}
    if unit == "week":
        month_count = math.ceil(period_count * 7 / 30)
        return {"notice_period_count": month_count, "notice_period_unit": "month"}
    return {"notice_period_count": MAX_NOTICE_PERIOD_COUNT}


def get_cancellation_date(item: Row) -> str | None:
    if not item["cancelled"]:
        return None
    if timestamp := item["field_timestamps"].get("cancelled"):
        return datetime.fromtimestamp(timestamp / 1000, UTC).date().isoformat()
    return get_utc_date(item["updated_at"])


def list_price_entries(history: list[Row]) -> list[Row]:
    return [entry for entry in history if entry["field"] == "price"]


def read_price(row: Row, prefix: str = "") -> Row | None:
    names = ["amount_minor", "currency", "cycle", "cycle_interval"]
    price = {name: row[prefix + name] for name in names}
    return None if price["amount_minor"] is None else price


def convert_prices(item: Row, history: list[Row]) -> Row:
    entries = list_price_entries(history)
    if not entries:
        return {"price_changes": {}}
    current = read_price(item)

    def is_comparable(price: Row | None) -> bool:
        return price is not None and price | {"amount_minor": item["amount_minor"]} == current

    steps = {get_utc_date(entry["changed_at"]): read_price(entry) for entry in entries}
    first_price = read_price(entries[0], "previous_")
    if first_price and not is_comparable(first_price):
        steps[add_days(min(steps), -1)] = first_price
    prices = [first_price, *(steps[day] for day in sorted(steps))]
    amounts = [price["amount_minor"] for price in prices if price and is_comparable(price)]
    # The current price has no entry if it was set while the item was private.
    if current and amounts and amounts[-1] != current["amount_minor"]:
        steps[max(get_utc_date(item["updated_at"]), add_days(max(steps), 1))] = current
    return {
        "amount_minor": amounts[0] if amounts else item["amount_minor"],
        # Without an amount no step may apply, and a step needs the item's currency to apply.
        "currency": item["currency"] if current else None,
        "price_changes": {day: build_step(price) for day, price in steps.items() if price},
    }


def build_step(price: Row) -> Row:
    return {to_camel(name): value for name, value in price.items() if value != DEFAULTS[name]}


def build_charges(item: Row, entries: list[Row], price_history: list[Row]) -> Row:
    """Cancelling an automatic item also left a date entry, which passes its charges so far."""
    charges = {}
    for entry in entries:
        if entry["field"] != "date":
            continue
        schedule = item | get_cycle_before(entry, price_history)
        due_dates = list_renewed_dates(schedule, entry["previous_next_date"], entry["next_date"])
        for due_date in due_dates:
            charge = {"state": "paid", **get_amount_on_date(item, price_history, due_date)}
            if item["auto_renew"] and is_recurring(item):
                charge["source"] = "assumed"
            else:
                charge["paidDate"] = get_utc_date(entry["changed_at"])
                charge["recordedBy"] = entry["user_id"]
            charges[due_date] = {name: value for name, value in charge.items() if value is not None}
    return dict(sorted(charges.items())[-MAX_CHARGE_COUNT:])


def get_cycle_before(entry: Row, history: list[Row]) -> Row:
    """Return the cycle columns as they were just before `entry`, or none if they still apply."""
    changed_at = datetime.fromisoformat(entry["changed_at"])
    for price_entry in list_price_entries(history):
        if datetime.fromisoformat(price_entry["changed_at"]) >= changed_at:
            return {name: price_entry[f"previous_{name}"] for name in ("cycle", "cycle_interval")}
    return {}


def get_amount_on_date(item: Row, history: list[Row], due_date: str) -> Row:
    later_entries = [
        entry
        for entry in list_price_entries(history)
        if get_utc_date(entry["changed_at"]) > due_date
    ]
    price = read_price(later_entries[0], "previous_") if later_entries else read_price(item)
    if price is None or item["kind"] == "document":
        return {}
    return {"amountMinor": price["amount_minor"], "currency": price["currency"]}


def is_recurring(item: Row) -> bool:
    return item["kind"] != "document" and item["cycle"] not in (None, "one_time")


def list_renewed_dates(item: Row, previous_date: str, new_date: str) -> list[str]:
    """Return the dates that a move along the schedule passed. Any other move is a correction."""
    dates = [previous_date]
    if is_recurring(item):
        dates = []
        for occurrence in generate_occurrences(item, date.fromisoformat(previous_date)):
            if occurrence > new_date:
                break
            dates.append(occurrence)
        dates = [day for day in dates if day > (item["trial_end_date"] or "")]
        if new_date not in dates:
            return []
    # A renewal that was undone ends at the item's current date.
    end_date = min(new_date, item["next_date"])
    return [day for day in dates if day < end_date and day <= (item["last_payment_date"] or day)]


def generate_occurrences(item: Row, anchor: date) -> Iterator[str]:
    yield anchor.isoformat()
    for index in count(item["cycle_interval"], item["cycle_interval"]):
        if item["cycle"] in DAY_COUNT_BY_CYCLE:
            ordinal = anchor.toordinal() + index * DAY_COUNT_BY_CYCLE[item["cycle"]]
            if ordinal > date.max.toordinal():
                return
            yield date.fromordinal(ordinal).isoformat()
        else:
            month_index = anchor.month - 1 + index * MONTH_COUNT_BY_CYCLE[item["cycle"]]
            year, month = anchor.year + month_index // 12, month_index % 12 + 1
            if year > date.max.year:
                return
            day = min(item["billing_day"] or anchor.day, monthrange(year, month)[1])
            yield date(year, month, day).isoformat()


def get_utc_date(timestamp: str) -> str:
    return datetime.fromisoformat(timestamp).astimezone(UTC).date().isoformat()


def add_days(day: str, day_count: int) -> str:
    ordinal = date.fromisoformat(day).toordinal() + day_count
    return date.fromordinal(max(ordinal, 1)).isoformat()
