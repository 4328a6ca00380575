from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class ItemEventList(SQLModel, table=True):
    """An item's dates as a phone computed them. The server has no date rules of its own."""

    __tablename__ = "item_event_list"

    item_id: UUID = Field(foreign_key="item.id", ondelete="CASCADE", primary_key=True)
    # The `Item.content_version` that gave the events.
    content_version: int = Field(sa_type=BigInteger)
    published_at: datetime
    # `PublishedEvent` as JSON, without default values.
    events: list[dict[str, Any]] = Field(sa_type=JSONB)
