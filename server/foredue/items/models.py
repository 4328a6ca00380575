from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, CheckConstraint, Index, Integer, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from foredue.database import build_enum_type
from foredue.items.schemas import (
    BillingCycle,
    ItemCategory,
    ItemKind,
    NoticePeriodUnit,
    Visibility,
)


class Item(SQLModel, table=True):
    __tablename__ = "item"
    __table_args__ = (
        CheckConstraint("(visibility = 'family') = (group_id IS NOT NULL)", name="group_id"),
        CheckConstraint("deleted = (deleted_at IS NOT NULL)", name="deleted_at"),
        CheckConstraint("char_length(name) BETWEEN 1 AND 80", name="name"),
        CheckConstraint("amount_minor BETWEEN 0 AND 1000000000000", name="amount_minor"),
        CheckConstraint("reminder_days BETWEEN 0 AND 60", name="reminder_days"),
        Index("ix_item_group_id", "group_id", postgresql_where=text("group_id IS NOT NULL")),
        Index("ix_item_deleted_at", "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: UUID = Field(primary_key=True)
    owner_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", index=True)
    group_id: UUID | None = Field(default=None, foreign_key="family_group.id")
    visibility: Visibility = Field(
        default=Visibility.PRIVATE, sa_type=build_enum_type(Visibility, "visibility")
    )
    visibility_change_id: UUID | None = None
    kind: ItemKind = Field(sa_type=build_enum_type(ItemKind, "kind"))
    category: ItemCategory = Field(sa_type=build_enum_type(ItemCategory, "category"))
    name: str
    amount_minor: int | None = Field(default=None, sa_type=BigInteger)
    currency: str | None = None
    cycle: BillingCycle | None = Field(default=None, sa_type=build_enum_type(BillingCycle, "cycle"))
    cycle_interval: int = 1
    billing_day: int | None = None
    start_date: date | None = None
    next_date: date
    auto_renew: bool = False
    reminder_days: int = 7
    extra_reminder_days: list[int] = Field(default=[], sa_type=ARRAY(Integer))
    notice_period_count: int | None = None
    notice_period_unit: NoticePeriodUnit | None = Field(
        default=None, sa_type=build_enum_type(NoticePeriodUnit, "notice_period_unit")
    )
    term_end_date: date | None = None
    trial_end_date: date | None = None
    last_payment_date: date | None = None
    cancelled: bool = False
    deleted: bool = False
    deleted_at: datetime | None = None
    vehicle_plate: str | None = None
    document_number: str | None = None
    holder_name: str | None = None
    notes: str = ""
    updated_at: datetime
    # Unix milliseconds of each field's last write. A field without an entry in
    # `field_timestamps` was last written at `initial_timestamp`.
    initial_timestamp: int = Field(sa_type=BigInteger)
    field_timestamps: dict[str, int] = Field(default={}, sa_type=JSONB)


class HistoryField(StrEnum):
    PRICE = "price"
    DATE = "date"


class HistoryEntry(SQLModel, table=True):
    __tablename__ = "history_entry"

    id: int = Field(primary_key=True, sa_type=BigInteger)
    item_id: UUID = Field(foreign_key="item.id", ondelete="CASCADE", index=True)
    # The group that the item was shared with at the time; only its members see the entry.
    group_id: UUID | None
    change_id: UUID
    changed_at: datetime
    user_id: UUID | None = Field(foreign_key="app_user.id", ondelete="SET NULL", index=True)
    field: HistoryField = Field(sa_type=build_enum_type(HistoryField, "field"))
    previous_amount_minor: int | None = Field(sa_type=BigInteger)
    amount_minor: int | None = Field(sa_type=BigInteger)
    previous_currency: str | None
    currency: str | None
    previous_cycle: str | None
    cycle: str | None
    previous_cycle_interval: int | None
    cycle_interval: int | None
    previous_next_date: date | None
    next_date: date | None
