from uuid import UUID

from sqlalchemy import BigInteger, UniqueConstraint
from sqlmodel import Field, SQLModel


class ItemRevision(SQLModel, table=True):
    """One row for each item that a user has ever been able to read. It outlives the item."""

    __tablename__ = "item_revision"
    __table_args__ = (UniqueConstraint("user_id", "revision"),)

    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", primary_key=True)
    item_id: UUID = Field(primary_key=True)
    revision: int = Field(sa_type=BigInteger)


class AppliedChange(SQLModel, table=True):
    __tablename__ = "applied_change"

    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", primary_key=True)
    change_id: UUID = Field(primary_key=True)


class SyncEpoch(SQLModel, table=True):
    """A single row. Replacing its value invalidates every cursor."""

    __tablename__ = "sync_epoch"

    value: str = Field(primary_key=True)


class RenderedItem(SQLModel, table=True):
    """A cache of each item's JSON in a pull. Without it, a pull renders the item itself.

    A migration that changes `ItemResponse` must empty this table.
    """

    __tablename__ = "rendered_item"

    item_id: UUID = Field(foreign_key="item.id", ondelete="CASCADE", primary_key=True)
    # Null while the owner and the members see different histories.
    json_text: str | None
