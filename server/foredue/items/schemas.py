from datetime import date
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from foredue.attachments.schemas import AttachmentResponse
from foredue.schemas import Schema, Timestamp


class Visibility(StrEnum):
    PRIVATE = "private"
    FAMILY = "family"


class ItemKind(StrEnum):
    PAYMENT = "payment"
    VEHICLE = "vehicle"
    DOCUMENT = "document"


class ItemCategory(StrEnum):
    STREAMING = "streaming"
    SOFTWARE = "software"
    PHONE = "phone"
    INTERNET = "internet"
    UTILITIES = "utilities"
    RENT = "rent"
    INSURANCE = "insurance"
    LOAN = "loan"
    GYM = "gym"
    VEHICLE_INSPECTION = "vehicle_inspection"
    VEHICLE_INSURANCE = "vehicle_insurance"
    VIGNETTE = "vignette"
    LEASING = "leasing"
    ID_CARD = "id_card"
    DRIVING_LICENCE = "driving_licence"
    PASSPORT = "passport"
    VEHICLE_REGISTRATION = "vehicle_registration"
    HEALTH_CARD = "health_card"
    VACCINATION_CARD = "vaccination_card"
    OTHER = "other"


class BillingCycle(StrEnum):
    DAILY = "daily"
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"
    YEARLY = "yearly"
    ONE_TIME = "one_time"


class NoticePeriodUnit(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


class HistoryEntryResponse(Schema):
    """A price entry has null dates, and a date entry has null prices."""

    change_id: UUID
    changed_at: Timestamp
    user_id: UUID | None = Field(description="Null once the user has been erased.")
    field: Literal["price", "date"]
    previous_amount_minor: int | None
    amount_minor: int | None
    previous_currency: str | None
    currency: str | None
    previous_cycle: BillingCycle | None
    cycle: BillingCycle | None
    previous_cycle_interval: int | None
    cycle_interval: int | None
    previous_next_date: date | None
    next_date: date | None


class ItemResponse(Schema):
    id: UUID
    owner_id: UUID
    group_id: UUID | None
    visibility: Visibility
    visibility_change_id: UUID | None = Field(
        description="The id of the last applied change that carried `visibility`."
    )
    kind: ItemKind
    category: ItemCategory
    name: str
    amount_minor: int | None
    currency: str | None
    cycle: BillingCycle | None
    cycle_interval: int
    billing_day: int | None
    start_date: date | None
    next_date: date
    auto_renew: bool
    reminder_days: int
    extra_reminder_days: list[int]
    notice_period_count: int | None
    notice_period_unit: NoticePeriodUnit | None
    term_end_date: date | None
    trial_end_date: date | None
    last_payment_date: date | None
    cancelled: bool
    deleted: bool
    deleted_at: Timestamp | None = Field(description="When the server received the deletion.")
    vehicle_plate: str | None
    document_number: str | None
    holder_name: str | None
    notes: str
    updated_at: Timestamp
    attachments: list[AttachmentResponse] = Field(description="Oldest first.")
    change_history: list[HistoryEntryResponse] = Field(description="The last 100, oldest first.")
