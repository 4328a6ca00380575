from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Column,
    Computed,
    Index,
    Integer,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from foredue.database import build_enum_type
from foredue.schemas import Visibility

SIZE_EXPRESSION = "octet_length(content::text) + octet_length(field_timestamps::text)"


class Item(SQLModel, table=True):
    __tablename__ = "item"
    __table_args__ = (
        CheckConstraint("(visibility = 'family') = (group_id IS NOT NULL)", name="group_id"),
        CheckConstraint("(content ? 'deleted') = (deleted_at IS NOT NULL)", name="deleted_at"),
        Index("ix_item_group_id", "group_id", postgresql_where=text("group_id IS NOT NULL")),
        Index("ix_item_deleted_at", "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: UUID = Field(primary_key=True)
    owner_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", index=True)
    group_id: UUID | None = Field(foreign_key="family_group.id")
    visibility: Visibility = Field(sa_type=build_enum_type(Visibility, "visibility"))
    visibility_change_id: UUID | None
    deleted_at: datetime | None
    deleted_by: UUID | None
    updated_at: datetime
    # `ItemContent` as JSON, without the values that equal their defaults.
    content: dict[str, Any] = Field(sa_type=JSONB)
    # Incremented by every change of `content`. An older edit of another field leaves `updated_at`.
    content_version: int = Field(sa_type=BigInteger)
    # See `ItemResponse`.
    initial_timestamp: int = Field(sa_type=BigInteger)
    field_timestamps: dict[str, int] = Field(sa_type=JSONB)
    size_bytes: int = Field(
        sa_column=Column(Integer, Computed(SIZE_EXPRESSION, persisted=True), nullable=False)
    )


class ItemRevision(SQLModel, table=True):
    """One row for each item that a user has ever been able to read. It outlives the item."""

    __tablename__ = "item_revision"
    __table_args__ = (UniqueConstraint("user_id", "revision"),)

    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", primary_key=True)
    item_id: UUID = Field(primary_key=True)
    revision: int = Field(sa_type=BigInteger)
