from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool, StringConstraints

from foredue.items.content import IsoDate
from foredue.schemas import CurrencyCode, Schema

MAX_ITEMS_PER_REQUEST = 500
# Two years of daily charges, with room for the other events.
MAX_EVENTS_PER_ITEM = 1000


class EventType(StrEnum):
    CHARGE = "charge"
    EXPIRY = "expiry"
    DEADLINE = "deadline"
    TRIAL_END = "trialEnd"
    TERM_END = "termEnd"
    PAUSE_END = "pauseEnd"
    PRICE_CHANGE = "priceChange"


class EventAmount(Schema):
    value: Annotated[str, StringConstraints(pattern=r"^[0-9]{1,13}(\.[0-9]{1,4})?$")] = Field(
        description="In major units, such as `12.99`."
    )
    currency: CurrencyCode


class PublishedEvent(Schema):
    type: EventType
    date: IsoDate
    amount: EventAmount | None = None
    is_automatic: StrictBool = Field(False, description="A charge that needs no action.")
    reminder_dates: list[IsoDate] = Field(
        [], max_length=6, description="The days on which to mail a reminder."
    )


class ItemEvents(Schema):
    item_id: UUID
    events: list[PublishedEvent] = Field(max_length=MAX_EVENTS_PER_ITEM)


class PublishRequest(Schema):
    cursor: str = Field(description="The pull cursor of the snapshots that gave the events.")
    items: list[ItemEvents] = Field(max_length=MAX_ITEMS_PER_REQUEST)


class StaleItemsResponse(Schema):
    item_ids: list[UUID] = Field(description=f"At most {MAX_ITEMS_PER_REQUEST}.")
    from_date: date = Field(
        description="Publish 24 months from this date, and later one-off dates."
    )
