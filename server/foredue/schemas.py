"""Base model and field types that the request and response schemas share."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL in text.
WITHOUT_NUL = r"^[^\x00]*$"

PARTIAL_UPDATE_CONFIG = ConfigDict(alias_generator=to_camel, extra="forbid")


class Schema(BaseModel):
    """A JSON object with camelCase keys."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class Language(StrEnum):
    EN = "en"
    CS = "cs"
    DE = "de"
    FR = "fr"
    ES = "es"
    PL = "pl"
    ZH = "zh"
    HI = "hi"


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Visibility(StrEnum):
    PRIVATE = "private"
    FAMILY = "family"


def normalize_email(value: str) -> str:
    address = validate_email(value.strip(), check_deliverability=False, allow_smtputf8=False)
    # Some mail servers decode an RFC 2047 encoded word, and would deliver to another address.
    if "=?" in address.local_part:
        raise EmailNotValidError("the part before the @-sign must not contain '=?'")
    return f"{address.ascii_local_part}@{address.ascii_domain}".lower()


def format_email(address: str) -> str:
    """Convert the domain of a normalized address from Punycode to Unicode."""
    if "xn--" not in address:
        return address
    return validate_email(address, check_deliverability=False).normalized


def format_timestamp(value: datetime) -> str:
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Email = Annotated[
    str,
    StringConstraints(max_length=320),
    AfterValidator(normalize_email),
    WithJsonSchema({"type": "string", "format": "email", "maxLength": 320}),
]
DisplayedEmail = Annotated[str, PlainSerializer(format_email, when_used="json")]
Timestamp = Annotated[
    datetime,
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
Name = Annotated[str, StringConstraints(min_length=1, max_length=80, pattern=WITHOUT_NUL)]
ShortText = Annotated[str, StringConstraints(max_length=80, pattern=WITHOUT_NUL)]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
