from datetime import date
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import (
    AwareDatetime,
    BeforeValidator,
    Field,
    PlainValidator,
    StrictBool,
    StrictInt,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    with_config,
)
from typing_extensions import TypedDict

from foredue.errors import ErrorCode
from foredue.items.schemas import (
    BillingCycle,
    ItemCategory,
    ItemKind,
    ItemResponse,
    NoticePeriodUnit,
    Visibility,
)
from foredue.schemas import (
    PARTIAL_UPDATE_CONFIG,
    WITHOUT_NUL,
    CurrencyCode,
    Name,
    Schema,
    ShortText,
)

MAX_CHANGES_PER_PUSH = 500


def reject_number(value: object) -> object:
    if isinstance(value, int | float):
        raise ValueError(f"must be a YYYY-MM-DD string, got {value}")
    return value


# pydantic would read a number as a Unix time.
IsoDate = Annotated[date, BeforeValidator(reject_number)]


@with_config(PARTIAL_UPDATE_CONFIG)
class ChangedFields(TypedDict, total=False):
    """A new item needs `kind`, `category`, `name` and `nextDate`; the other fields have defaults.

    A share is `visibility: "family"` with `groupId` and `previousVisibilityChangeId`.
    """

    kind: ItemKind
    category: ItemCategory
    name: Name
    amount_minor: Annotated[StrictInt, Field(ge=0, le=10**12)] | None
    currency: CurrencyCode | None
    cycle: BillingCycle | None
    cycle_interval: Annotated[StrictInt, Field(ge=1, le=366)]
    billing_day: Annotated[StrictInt, Field(ge=1, le=31)] | None
    start_date: IsoDate | None
    next_date: IsoDate
    auto_renew: StrictBool
    reminder_days: Annotated[StrictInt, Field(ge=0, le=60)]
    extra_reminder_days: Annotated[
        list[Annotated[StrictInt, Field(ge=0, le=365)]], Field(max_length=4)
    ]
    notice_period_count: Annotated[StrictInt, Field(ge=0, le=999)] | None
    notice_period_unit: NoticePeriodUnit | None
    term_end_date: IsoDate | None
    trial_end_date: IsoDate | None
    last_payment_date: IsoDate | None
    cancelled: StrictBool
    deleted: StrictBool
    vehicle_plate: ShortText | None
    document_number: ShortText | None
    holder_name: ShortText | None
    notes: Annotated[str, StringConstraints(max_length=5000, pattern=WITHOUT_NUL)]
    visibility: Visibility
    group_id: UUID | None
    previous_visibility_change_id: UUID | None


class Change(Schema):
    id: UUID
    item_id: UUID
    updated_at: AwareDatetime
    changed_fields: ChangedFields


def discard_invalid_value(value: object, validate: ValidatorFunctionWrapHandler) -> Any:
    try:
        return validate(value)
    except ValidationError:
        return None


class MalformedChange(Schema):
    """A change that fails validation. It is rejected by itself, so it cannot block the queue."""

    id: Annotated[str, StringConstraints(max_length=80)]
    item_id: Annotated[UUID | None, WrapValidator(discard_invalid_value)] = None


def parse_change(value: object) -> Change | MalformedChange:
    try:
        return Change.model_validate(value)
    except ValidationError:
        return MalformedChange.model_validate(value)


# Typed `Any` because FastAPI would list `MalformedChange` in the OpenAPI document.
ParsedChange = Annotated[Any, PlainValidator(parse_change, json_schema_input_type=Change)]


class PushRequest(Schema):
    changes: list[ParsedChange] = Field(max_length=MAX_CHANGES_PER_PUSH)


class ChangeResult(Schema):
    """A change that lost to a later write, and a replay, both count as applied."""

    id: str
    status: Literal["applied", "rejected"]
    code: ErrorCode | None


class PushResponse(Schema):
    results: list[ChangeResult]


class PullResponse(Schema):
    items: list[ItemResponse]
    removed_ids: list[UUID]
    cursor: str
    has_more: bool
