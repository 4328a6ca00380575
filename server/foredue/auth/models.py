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
    notifications_allowed: bool = False


class ErasedAccount(SQLModel, table=True):
    """Tells an erased account, whose phones erase their data, from one that a restore lost."""

    __tablename__ = "erased_account"

    user_id_digest: str = Field(primary_key=True)


class ChallengePurpose(StrEnum):
    SIGN_IN = "sign_in"
    THROTTLED_SIGN_IN = "throttled_sign_in"
    ENABLE_TWO_FACTOR = "enable_two_factor"
    VERIFY_EMAIL = "verify_email"
    CHANGE_EMAIL = "change_email"
    RESET_PASSWORD = "reset_password"
    DELETE_ACCOUNT = "delete_account"


class Challenge(SQLModel, table=True):
    """A mailed code. A decoy, as for an unknown address, has no `user_id` and no `email`."""

    __tablename__ = "challenge"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID | None = Field(foreign_key="app_user.id", ondelete="CASCADE", index=True)
    purpose: ChallengePurpose = Field(sa_type=build_enum_type(ChallengePurpose, "purpose"))
    email: str | None
    # The keys of the rate limit windows that count this challenge's codes.
    requester_key: str = Field(index=True)
    recipient_key: str
    code_hash: str = ""
    code_length: int = 0
    attempts: int = 0
    sent_at: datetime = Field(default_factory=get_current_time)
    device_name: str | None
    platform: DevicePlatform | None = Field(sa_type=build_enum_type(DevicePlatform, "platform"))
