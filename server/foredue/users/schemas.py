from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool, StrictInt, StringConstraints, with_config
from typing_extensions import TypedDict

from foredue.schemas import (
    PARTIAL_UPDATE_CONFIG,
    WITHOUT_NUL,
    CurrencyCode,
    DevicePlatform,
    DisplayedEmail,
    Email,
    Language,
    Name,
    Schema,
    Timestamp,
    Visibility,
)

NewPassword = Annotated[str, StringConstraints(min_length=10, max_length=256)]
Password = Annotated[str, StringConstraints(min_length=1, max_length=256)]


class Theme(StrEnum):
    LIGHT = "light"
    DARK = "dark"
    SYSTEM = "system"


class EmailReminders(StrEnum):
    """`fallback` mails only while no phone that allows notifications is in use."""

    FALLBACK = "fallback"
    ALWAYS = "always"
    NEVER = "never"


class UserResponse(Schema):
    id: UUID
    email: DisplayedEmail | None = Field(
        description="Null if the mailbox's owner claimed the unverified address."
    )
    email_verified: bool
    display_name: str
    locale: Language = Field(description="The language of mail to this user.")
    language_override: Language | None
    theme: Theme
    default_currency: str | None
    notify_hour: int
    muted_item_ids: list[UUID]
    followed_item_ids: list[UUID] = Field(
        description="Items that remind this user although another member is responsible."
    )
    email_reminders: EmailReminders
    weekly_summary: bool
    default_visibility: Visibility
    postal_address: str | None
    two_factor_enabled: bool
    created_at: Timestamp
    deletion_requested_at: Timestamp | None


@with_config(PARTIAL_UPDATE_CONFIG)
class UserUpdate(TypedDict, total=False):
    """Omitted fields keep their values."""

    display_name: Name
    locale: Language
    language_override: Language | None
    theme: Theme
    default_currency: CurrencyCode | None
    notify_hour: Annotated[StrictInt, Field(ge=0, le=23)]
    muted_item_ids: Annotated[list[UUID], Field(max_length=10_000)]
    followed_item_ids: Annotated[list[UUID], Field(max_length=10_000)]
    email_reminders: EmailReminders
    weekly_summary: StrictBool
    default_visibility: Visibility
    postal_address: Annotated[str, StringConstraints(max_length=500, pattern=WITHOUT_NUL)] | None


class PasswordConfirmation(Schema):
    password: Password


class EmailChangeRequest(PasswordConfirmation):
    email: Email


class PasswordChangeRequest(Schema):
    current_password: Password
    new_password: NewPassword


class DeviceSession(Schema):
    id: UUID
    device_name: str | None
    platform: DevicePlatform | None
    created_at: Timestamp
    last_used_at: Timestamp
    is_current: bool


class PushTokenRequest(Schema):
    token: Annotated[str, StringConstraints(min_length=1, max_length=4096, pattern=WITHOUT_NUL)]
    platform: DevicePlatform
