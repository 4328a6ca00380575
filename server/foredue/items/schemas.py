"""The item's wire formats, derived from `ItemContent`."""

from typing import Annotated, Any, get_args, get_origin
from uuid import UUID

from pydantic import ConfigDict, Field, with_config
from pydantic.fields import FieldInfo
from typing_extensions import TypedDict

from foredue.items.content import ItemContent
from foredue.schemas import Schema, Timestamp, Visibility

# JSON values by their camelCase keys.
Content = dict[str, Any]

CONTENT_FIELDS = {str(field.alias): field for field in ItemContent.model_fields.values()}
REQUIRED_FIELD_NAMES = {name for name, field in CONTENT_FIELDS.items() if field.is_required()}
CONTENT_DEFAULTS = {
    name: field.default for name, field in CONTENT_FIELDS.items() if not field.is_required()
}
MAX_KEY_COUNT_BY_MAP: dict[str, int] = {
    name: field.metadata[0].max_length
    for name, field in CONTENT_FIELDS.items()
    if get_origin(field.annotation) is dict
}


class AttachmentResponse(Schema):
    key: UUID
    name: str
    page_count: int | None = Field(description="Null when encryption hides it.")
    size_bytes: int
    created_at: Timestamp
    uploaded_by: UUID | None = Field(None, description="Null if erased, or from release 1.0.")


class ItemResponse(ItemContent):
    """A value that equals its default is left out."""

    id: UUID
    owner_id: UUID
    group_id: UUID | None = None
    visibility: Visibility = Visibility.PRIVATE
    visibility_change_id: UUID | None = Field(
        None, description="The id of the last applied change that carried `visibility`."
    )
    deleted_at: Timestamp | None = Field(None, description="When the deletion was received.")
    updated_at: Timestamp
    initial_timestamp: int = Field(description="Unix milliseconds of the creating change.")
    field_timestamps: dict[str, int] = Field(
        {},
        description="Unix milliseconds of the last write, by `field` or `field.key`. "
        "Without an entry it is `initialTimestamp`.",
    )
    attachments: list[AttachmentResponse] = Field([], description="Oldest first.")


def build_patch_type(field: FieldInfo) -> Any:
    """Return the field's type with its constraints. A map's values also allow null."""
    annotation: Any = field.annotation
    if get_origin(annotation) is dict:
        key_type, value_type = get_args(annotation)
        annotation = dict[key_type, value_type | None]  # type: ignore[valid-type]
    return Annotated[annotation, *field.metadata] if field.metadata else annotation


ChangedFields = with_config(ConfigDict(extra="forbid"))(
    TypedDict(  # type: ignore[operator]
        "ChangedFields",
        {
            **{name: build_patch_type(field) for name, field in CONTENT_FIELDS.items()},
            "visibility": Visibility,
            "groupId": UUID | None,
            "previousVisibilityChangeId": UUID | None,
        },
        total=False,
    )
)
ChangedFields.__doc__ = """A new item needs `kind`, `category`, `name` and `nextDate`.

A map holds only the changed keys, and null removes a key. A share is `visibility: "family"` with
`groupId` and `previousVisibilityChangeId`."""
