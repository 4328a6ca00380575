"""The item fields that a phone writes. Every other list of them is derived from `ItemContent`."""

import re
from datetime import UTC, date, datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from pydantic import (
    AwareDatetime,
    BeforeValidator,
    ConfigDict,
    Field,
    StrictBool,
    StrictInt,
    StringConstraints,
)

from foredue.schemas import WITHOUT_NUL, CurrencyCode, Name, Schema, ShortText, Timestamp

ISO_DATE_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}")
# Outside it, a conversion to UTC can overflow.
IN_TIMESTAMP_RANGE = Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC))


class ItemKind(StrEnum):
    PAYMENT = "payment"
    VEHICLE = "vehicle"
    DOCUMENT = "document"


# Every kind also allows "other".
CATEGORIES_BY_KIND = {
    ItemKind.PAYMENT: [
        "streaming",
        "music",
        "news",
        "gaming",
        "software",
        "phone",
        "internet",
        "utilities",
        "rent",
        "insurance",
        "loan",
        "gym",
        "health",
        "education",
        "transport",
        "taxes",
        "membership",
        "donation",
    ],
    ItemKind.VEHICLE: [
        "vehicle_inspection",
        "vehicle_insurance",
        "vignette",
        "leasing",
        "vehicle_service",
        "vehicle_tax",
    ],
    ItemKind.DOCUMENT: [
        "id_card",
        "driving_licence",
        "passport",
        "vehicle_registration",
        "health_card",
        "vaccination_card",
        "visa",
        "certificate",
        "payment_card",
        "warranty",
    ],
}
OTHER_CATEGORY = "other"
ItemCategory = StrEnum(  # type: ignore[misc]  # mypy needs the members as literals.
    "ItemCategory",
    [*(name for names in CATEGORIES_BY_KIND.values() for name in names), OTHER_CATEGORY],
)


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


class ChargeState(StrEnum):
    PAID = "paid"
    SKIPPED = "skipped"
    REFUNDED = "refunded"


class ChargeSource(StrEnum):
    USER = "user"
    STATEMENT = "statement"
    ASSUMED = "assumed"


class TaskKind(StrEnum):
    CUSTOM = "custom"
    NEW_CARD = "new_card"
    MOVING = "moving"
    CANCELLATION_CONFIRMATION = "cancellation_confirmation"


def require_iso_date(value: object) -> object:
    """pydantic would also read a Unix time or a timestamp as a date."""
    if not (isinstance(value, str) and ISO_DATE_PATTERN.fullmatch(value)):
        raise ValueError("must be a YYYY-MM-DD string")
    return value


def limit_text(max_length: int, *, min_length: int | None = None) -> StringConstraints:
    return StringConstraints(min_length=min_length, max_length=max_length, pattern=WITHOUT_NUL)


IsoDate = Annotated[date, BeforeValidator(require_iso_date)]
AmountMinor = Annotated[StrictInt, Field(ge=0, le=10**12)]
CycleInterval = Annotated[StrictInt, Field(ge=1, le=366)]


class MapValue(Schema):
    model_config = ConfigDict(extra="forbid")


class Charge(MapValue):
    state: ChargeState
    amount_minor: AmountMinor | None = None
    currency: CurrencyCode | None = None
    paid_date: IsoDate | None = None
    recorded_by: UUID | None = None
    source: ChargeSource = ChargeSource.USER
    document_number: ShortText | None = Field(None, description="The number before a renewal.")


class PriceChange(MapValue):
    """A step whose currency, cycle or interval differs from the item's is history only."""

    amount_minor: AmountMinor
    currency: CurrencyCode
    cycle: BillingCycle | None = None
    cycle_interval: CycleInterval = 1


class EarlierAmount(MapValue):
    amount_minor: AmountMinor | None = None
    currency: CurrencyCode | None = None


class Task(MapValue):
    title: Annotated[str, limit_text(200)]
    kind: TaskKind = TaskKind.CUSTOM
    created_date: IsoDate
    completed_by: UUID | None = None
    completed_at: Annotated[Timestamp, AwareDatetime, IN_TIMESTAMP_RANGE] | None = None


def add_categories_by_kind(schema: dict[str, Any]) -> None:
    schema["x-categories-by-kind"] = {
        kind: [*names, OTHER_CATEGORY] for kind, names in CATEGORIES_BY_KIND.items()
    }


class ItemContent(Schema):
    """The last write wins per field, and per key in a map."""

    model_config = ConfigDict(json_schema_extra=add_categories_by_kind)

    kind: ItemKind
    category: ItemCategory
    name: Name
    service_id: ShortText | None = Field(None, description="An id in the app's catalogue.")
    mark: ShortText | None = Field(None, description="A catalogue id, `monogram` or `category`.")
    notes: Annotated[str, limit_text(5000)] = ""
    deleted: StrictBool = False

    amount_minor: AmountMinor | None = Field(None, description="The price before the first step.")
    currency: CurrencyCode | None = None
    amount_varies: StrictBool = False
    reimbursement_minor: AmountMinor | None = Field(None, description="Paid back per charge.")
    payment_method: ShortText | None = None
    statement_descriptors: list[Annotated[str, limit_text(140)]] = Field(
        [], max_length=10, description="Normalized payee keys that a statement matched."
    )
    dismissed_findings: list[Annotated[str, limit_text(60)]] = Field(
        [], max_length=20, description="Keys of statement findings that are not reported again."
    )

    next_date: IsoDate | None = Field(
        description="The schedule's anchor. Null only for a document that never expires."
    )
    date_estimated: StrictBool = False
    cycle: BillingCycle | None = None
    cycle_interval: CycleInterval = 1
    billing_day: Annotated[StrictInt, Field(ge=1, le=31)] | None = None
    billing_months: list[Annotated[StrictInt, Field(ge=1, le=12)]] = Field(
        [], max_length=12, description="The months in which a monthly item is paid; empty is all."
    )
    auto_renew: StrictBool = False
    start_date: IsoDate | None = None
    trial_end_date: IsoDate | None = None
    last_payment_date: IsoDate | None = Field(None, description="A natural end, as of a loan.")

    notice_period_count: Annotated[StrictInt, Field(ge=0, le=365)] | None = None
    notice_period_unit: NoticePeriodUnit | None = None
    term_end_date: IsoDate | None = None
    cancelled: StrictBool = False
    cancellation_date: IsoDate | None = Field(None, description="Nothing falls due after it.")

    reminder_days: Annotated[StrictInt, Field(ge=0, le=60)] = 7
    extra_reminder_days: list[Annotated[StrictInt, Field(ge=0, le=365)]] = Field([], max_length=4)
    responsible_user_id: UUID | None = None

    holder_name: ShortText | None = None
    vehicle_plate: ShortText | None = None
    document_number: ShortText | None = None
    warranty_months: Annotated[StrictInt, Field(ge=1, le=600)] | None = None

    provider_name: ShortText | None = None
    contract_number: ShortText | None = None
    provider_phone: ShortText | None = None
    provider_email: Annotated[str, limit_text(320)] | None = None
    provider_website: Annotated[str, limit_text(500)] | None = None
    provider_address: Annotated[str, limit_text(500)] | None = None

    charges: dict[IsoDate | UUID, Charge] = Field(
        {}, max_length=12_000, description="By due date, or by id for an extra charge or a refund."
    )
    price_changes: dict[IsoDate, PriceChange] = Field(
        {}, max_length=2000, description="By the first date on which the price applies."
    )
    earlier_due_dates: dict[IsoDate, EarlierAmount] = Field(
        {}, max_length=12_000, description="The price by a date that an earlier schedule left owed."
    )
    earlier_reimbursements: dict[IsoDate, EarlierAmount] = Field(
        {}, max_length=2000, description="By the last date on which it was paid back."
    )
    pauses: dict[IsoDate, IsoDate] = Field(
        {}, max_length=2000, description="The last day by the first day."
    )
    tasks: dict[UUID, Task] = Field({}, max_length=2000)
