from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from foredue.auth.dependencies import CurrentCaller
from foredue.dependencies import AppSettings, Database
from foredue.purge import service

router = APIRouter(prefix="/items", tags=["items"])


@router.delete("/{itemId}", status_code=204)
async def erase_item(
    item_id: Annotated[UUID, Path(alias="itemId")],
    db: Database,
    settings: AppSettings,
    caller: CurrentCaller,
) -> None:
    """Erases a deleted item and its PDFs now. Every reader's next pull lists it in `removedIds`.

    Errors: `item_not_found`, `not_item_owner`, `item_not_deleted`.
    """
    await service.erase_item(db, settings, caller.user_id, item_id)
