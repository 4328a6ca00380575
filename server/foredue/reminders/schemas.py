from typing import Annotated

from pydantic import Field, StrictBool, StringConstraints

from foredue.schemas import Schema


class ReminderDevice(Schema):
    time_zone: Annotated[str, StringConstraints(max_length=80)] = Field(
        description="An IANA name. An unknown one leaves the user's zone as it is."
    )
    notifications_allowed: StrictBool
