from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import (
    AwareDatetime,
    Field,
    PlainValidator,
    StringConstraints,
    TypeAdapter,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from foredue.errors import ErrorCode, describe_validation_error
from foredue.items.schemas import ChangedFields, Content, ItemResponse
from foredue.schemas import Schema

MAX_CHANGES_PER_PUSH = 500

changed_fields_adapter: TypeAdapter[Content] = TypeAdapter(ChangedFields)


class Change(Schema):
    id: UUID
    item_id: UUID
    updated_at: AwareDatetime
    changed_fields: ChangedFields

    def dump_fields(self) -> Content:
        """Return the changed fields as they are stored: JSON, without defaults in map values."""
        fields: Content = changed_fields_adapter.dump_python(
            self.changed_fields, mode="json", by_alias=True, exclude_defaults=True
        )
        return fields


def discard_invalid_value(value: object, validate: ValidatorFunctionWrapHandler) -> Any:
    try:
        return validate(value)
    except ValidationError:
        return None


class MalformedChange(Schema):
    """A change that fails validation. It is rejected by itself, so it cannot block the queue."""

    id: Annotated[str, StringConstraints(max_length=80)]
    item_id: Annotated[UUID | None, WrapValidator(discard_invalid_value)] = None
    message: str = ""


def parse_change(value: object) -> Change | MalformedChange:
    try:
        return Change.model_validate(value)
    except ValidationError as error:
        message = describe_validation_error(error.errors()[0])
        return MalformedChange.model_validate(value).model_copy(update={"message": message})


# Typed `Any` because FastAPI would list `MalformedChange` in the OpenAPI document.
ParsedChange = Annotated[Any, PlainValidator(parse_change, json_schema_input_type=Change)]


class PushRequest(Schema):
    changes: list[ParsedChange] = Field(max_length=MAX_CHANGES_PER_PUSH)


class ChangeResult(Schema):
    """A change that lost to a later write, and a replay, both count as applied."""

    id: str
    status: Literal["applied", "rejected"]
    code: ErrorCode | None
    message: str | None = Field(description="Names the field and the limit of a rejection.")


class PushResponse(Schema):
    results: list[ChangeResult]


class PullResponse(Schema):
    items: list[ItemResponse]
    removed_ids: list[UUID]
    cursor: str
    has_more: bool
