from fastapi import APIRouter

from foredue.auth.dependencies import CurrentCaller
from foredue.dependencies import Database
from foredue.item_events import publishing
from foredue.item_events.schemas import PublishRequest, StaleItemsResponse
from foredue.sync.pull import parse_cursor

router = APIRouter(prefix="/item-events", tags=["item-events"])


@router.get("/stale")
async def list_stale_items(db: Database, caller: CurrentCaller) -> StaleItemsResponse:
    """Lists the items whose events are missing, older than the item, or a year old."""
    return await publishing.list_stale_items(db, caller.user_id)


@router.put("", status_code=204)
async def publish_events(body: PublishRequest, db: Database, caller: CurrentCaller) -> None:
    """Replaces the items' events. An item that is unreadable or newer than `cursor` is skipped.

    Errors: `cursor_epoch_mismatch` (409), `invalid_cursor`, `storage_quota_exceeded`.
    """
    pulled_revision = parse_cursor(body.cursor, caller.epoch)
    await publishing.store_event_lists(db, caller.user_id, pulled_revision, body.items)
