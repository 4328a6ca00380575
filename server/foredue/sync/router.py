from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from foredue.api_version import check_api_version
from foredue.auth.dependencies import CurrentCaller
from foredue.dependencies import AutocommitEngine, Database
from foredue.sync import pull, push
from foredue.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])

# It follows the caller in each signature, so that an outdated app still learns of a revocation.
VersionCheck = Annotated[None, Depends(check_api_version)]

TOTAL_COUNT_HEADER = "X-Total-Count"
TOTAL_COUNT_SCHEMA = {
    "description": "Without `since`: the number of items and removed ids on all pages.",
    "schema": {"type": "integer"},
}


@router.post("/push")
async def push_changes(
    body: PushRequest,
    db: Database,
    caller: CurrentCaller,
    _: VersionCheck,
    since: Annotated[
        str | None,
        Query(description="A pull's cursor. Nothing applies if a pushed item changed after it."),
    ] = None,
) -> PushResponse:
    """Returns one result per change, in order.

    Rejection codes: `invalid_change`, `item_not_found`, `item_limit_reached`, `not_item_owner`,
    `share_outdated`, `storage_quota_exceeded`. Errors: `pull_required` (409), `update_required`
    (426), and those of a pull's cursor.
    """
    revision = None if since is None else pull.parse_cursor(since, caller.epoch)
    return PushResponse(results=await push.push_changes(db, caller.user_id, body.changes, revision))


@router.get(
    "/pull",
    response_model=PullResponse,
    responses={200: {"headers": {TOTAL_COUNT_HEADER: TOTAL_COUNT_SCHEMA}}},
)
async def pull_changes(
    engine: AutocommitEngine,
    caller: CurrentCaller,
    _: VersionCheck,
    since: Annotated[str | None, Query(description="The cursor of the previous page.")] = None,
) -> Response:
    """Errors: `cursor_epoch_mismatch` (409), `invalid_cursor`, `update_required` (426)."""
    page = await pull.read_page(engine, caller, since)
    headers = {}
    if since is None:
        headers[TOTAL_COUNT_HEADER] = str(await pull.count_entries(engine, caller.user_id))
    return Response(page, media_type="application/json", headers=headers)
