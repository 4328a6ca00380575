from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field, SQLModel

from foredue.database import get_current_time


class Attachment(SQLModel, table=True):
    __tablename__ = "attachment"
    __table_args__ = (CheckConstraint("page_count BETWEEN 1 AND 25", name="page_count"),)

    key: UUID = Field(primary_key=True)
    item_id: UUID = Field(foreign_key="item.id", ondelete="CASCADE", index=True)
    name: str
    page_count: int | None
    size_bytes: int
    uploaded_by: UUID | None = Field(foreign_key="app_user.id", ondelete="SET NULL", index=True)
    created_at: datetime = Field(default_factory=get_current_time)


class DeletedAttachment(SQLModel, table=True):
    """Stops a repeated upload from bringing back what another phone deleted."""

    __tablename__ = "deleted_attachment"

    item_id: UUID = Field(foreign_key="item.id", ondelete="CASCADE", primary_key=True)
    key: UUID = Field(primary_key=True)
    deleted_at: datetime = Field(default_factory=get_current_time)


class StaleItemDirectory(SQLModel, table=True):
    """A handed-over item's directory under its previous owner, until a job deletes it."""

    __tablename__ = "stale_item_directory"

    owner_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", primary_key=True)
    item_id: UUID = Field(primary_key=True)
