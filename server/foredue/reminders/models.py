from datetime import date
from uuid import UUID

from sqlmodel import Field, SQLModel


class ReminderRun(SQLModel, table=True):
    """The last local date on which a user's mail was selected. It limits them to one a day."""

    __tablename__ = "reminder_run"

    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", primary_key=True)
    local_date: date


class MailedReminder(SQLModel, table=True):
    """The latest reminder of one event that a user was mailed."""

    __tablename__ = "mailed_reminder"

    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", primary_key=True)
    # No foreign key, so that an item's erasure cannot fail the job. The row expires by itself.
    item_id: UUID = Field(primary_key=True)
    event_type: str = Field(primary_key=True)
    event_date: date = Field(primary_key=True, index=True)
    reminder_date: date
    mail_id: UUID
