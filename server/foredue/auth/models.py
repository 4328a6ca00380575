from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from foredue.database import build_enum_type, get_current_time
from foredue.schemas import DevicePlatform


class UserSession(SQLModel, table=True):
    """A revoked row is kept, so that a lost phone is told to erase its data whenever it returns."""

    __tablename__ = "user_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", index=True)
    device_name: str | None
    platform: DevicePlatform | None = Field(sa_type=build_enum_type(DevicePlatform, "platform"))
    created_at: datetime = Field(default_factory=get_current_time)
    last_used_at: datetime = Field(default_factory=get_current_time)
    revoked_at: datetime | None = None


class ChallengePurpose(StrEnum):
    SIGN_IN = "sign_in"
    ENABLE_TWO_FACTOR = "enable_two_factor"
    VERIFY_EMAIL = "verify_email"
    RESET_PASSWORD = "reset_password"


class Challenge(SQLModel, table=True):
    """A mailed code. A password reset for an unknown address has no `user_id`."""

    __tablename__ = "challenge"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID | None = Field(foreign_key="app_user.id", ondelete="CASCADE", index=True)
    purpose: ChallengePurpose = Field(sa_type=build_enum_type(ChallengePurpose, "purpose"))
    rate_limit_key: str
    code_hash: str = ""
    attempts: int = 0
    sent_at: datetime = Field(default_factory=get_current_time)
    device_name: str | None
    platform: DevicePlatform | None = Field(sa_type=build_enum_type(DevicePlatform, "platform"))
