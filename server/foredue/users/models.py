from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, CheckConstraint, Uuid
from sqlmodel import Field, SQLModel

from foredue.database import build_enum_type, get_current_time
from foredue.schemas import DevicePlatform, Language, Visibility
from foredue.users.schemas import EmailReminders, Theme


class User(SQLModel, table=True):
    __tablename__ = "app_user"
    __table_args__ = (CheckConstraint("notify_hour BETWEEN 0 AND 23", name="notify_hour"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Null once the owner of the mailbox has claimed an address that this account never verified.
    email: str | None = Field(unique=True)
    email_verified: bool = False
    # Null after a restore from a backup, until the password is reset.
    password_hash: str | None
    display_name: str
    locale: Language = Field(sa_type=build_enum_type(Language, "locale"))
    language_override: Language | None = Field(
        default=None, sa_type=build_enum_type(Language, "language_override")
    )
    theme: Theme = Field(default=Theme.SYSTEM, sa_type=build_enum_type(Theme, "theme"))
    default_currency: str | None = None
    notify_hour: int = 9
    muted_item_ids: list[UUID] = Field(default_factory=list, sa_type=ARRAY(Uuid))
    default_visibility: Visibility = Field(
        default=Visibility.PRIVATE, sa_type=build_enum_type(Visibility, "default_visibility")
    )
    postal_address: str | None = None
    followed_item_ids: list[UUID] = Field(default_factory=list, sa_type=ARRAY(Uuid))
    email_reminders: EmailReminders = Field(
        default=EmailReminders.FALLBACK, sa_type=build_enum_type(EmailReminders, "email_reminders")
    )
    weekly_summary: bool = False
    # The IANA name that a phone reported last.
    time_zone: str = "UTC"
    two_factor_enabled: bool = False
    created_at: datetime = Field(default_factory=get_current_time)
    deletion_requested_at: datetime | None = None


class PushToken(SQLModel, table=True):
    __tablename__ = "push_token"

    session_id: UUID = Field(foreign_key="user_session.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", index=True)
    token: str
    platform: DevicePlatform = Field(sa_type=build_enum_type(DevicePlatform, "platform"))
    updated_at: datetime


class CalendarFeed(SQLModel, table=True):
    """A secret address that grants reading, without a session."""

    __tablename__ = "calendar_feed"

    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", primary_key=True)
    token_hash: str = Field(unique=True)
    includes_private_items: bool
    includes_amounts: bool
    # Part of every SEQUENCE, because the options change the events' text.
    options_version: int = 0
    created_at: datetime
