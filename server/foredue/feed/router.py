import hashlib
from typing import Annotated

from fastapi import APIRouter, Header, Response

from foredue.auth.dependencies import CurrentCaller
from foredue.dependencies import AppSettings, Database
from foredue.feed import service
from foredue.feed.schemas import CreatedFeedResponse, Feed, FeedOptions, FeedResponse
from foredue.users.models import CalendarFeed

router = APIRouter(tags=["feed"])


@router.get("/feed")
async def get_feed(db: Database, caller: CurrentCaller) -> FeedResponse:
    feed = await db.get(CalendarFeed, caller.user_id)
    return FeedResponse(feed=Feed.model_validate(feed) if feed else None)


@router.post("/feed")
async def create_feed(
    body: FeedOptions, db: Database, settings: AppSettings, caller: CurrentCaller
) -> CreatedFeedResponse:
    """Turns the feed on with a new address. An earlier address stops working."""
    return await service.create_feed(db, settings, caller.user_id, body)


@router.patch("/feed")
async def update_feed(body: FeedOptions, db: Database, caller: CurrentCaller) -> Feed:
    """Keeps the address. Errors: `not_found`."""
    return Feed.model_validate(await service.update_feed(db, caller.user_id, body))


@router.delete("/feed", status_code=204)
async def delete_feed(db: Database, caller: CurrentCaller) -> None:
    await service.delete_feed(db, caller.user_id)


@router.api_route(service.CALENDAR_PATH, methods=["GET", "HEAD"], include_in_schema=False)
async def read_calendar(
    db: Database, token: str = "", if_none_match: Annotated[str, Header()] = ""
) -> Response:
    content = (await service.read_calendar(db, token)).encode()
    opaque_tag = f'"{hashlib.sha256(content).hexdigest()[:32]}"'
    # Weak, because the response may be compressed afterwards.
    headers = {"ETag": f"W/{opaque_tag}"}
    if opaque_tag in if_none_match:
        return Response(status_code=304, headers=headers)
    return Response(content, media_type="text/calendar", headers=headers)
