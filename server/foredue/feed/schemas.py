from pydantic import Field, StrictBool

from foredue.schemas import Schema, Timestamp


class FeedOptions(Schema):
    includes_private_items: StrictBool
    includes_amounts: StrictBool


class Feed(FeedOptions):
    created_at: Timestamp


class FeedResponse(Schema):
    feed: Feed | None


class CreatedFeedResponse(Schema):
    feed: Feed
    url: str = Field(description="Secret, and returned only here: the server keeps a hash.")
