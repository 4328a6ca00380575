from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from foredue.schemas import DevicePlatform, Email, Language, Name, Schema, ShortText
from foredue.users.schemas import NewPassword, Password, UserResponse


class Device(Schema):
    """Labels a session in the list of signed-in devices."""

    device_name: ShortText | None = None
    platform: DevicePlatform | None = None


class SignUpRequest(Device):
    email: Email
    password: NewPassword
    display_name: Name
    locale: Language | None = None


class SignInRequest(Device):
    email: Email
    password: Password
    locale: Language | None = None


class SessionResponse(Schema):
    token: str
    user: UserResponse


class ChallengeResponse(Schema):
    """A mailed code lasts 10 minutes and allows 5 attempts. A repeated request may reuse it."""

    challenge_id: UUID
    code_length: int = Field(description="6, or 12 after many codes for one address in a day.")
    resend_after_seconds: int


class ResendRequest(Schema):
    challenge_id: UUID


class CodeConfirmation(Schema):
    challenge_id: UUID
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6,12}$")]


class PasswordResetRequest(Schema):
    email: Email


class PasswordResetConfirmation(CodeConfirmation, Device):
    new_password: NewPassword
