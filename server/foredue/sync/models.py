from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class AppliedChange(SQLModel, table=True):
    """Makes the replay of a change, after a lost response, a no-op."""

    __tablename__ = "applied_change"

    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", primary_key=True)
    change_id: UUID = Field(primary_key=True)
    applied_at: datetime
