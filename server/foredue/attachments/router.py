from typing import Annotated
from urllib.parse import unquote
from uuid import UUID

from fastapi import APIRouter, Header, Query, Request
from fastapi.responses import StreamingResponse
from pydantic import BeforeValidator

from foredue.attachments import service
from foredue.attachments.multipart import read_file_part
from foredue.attachments.schemas import MAX_PAGE_COUNT, AttachmentRename
from foredue.auth.dependencies import CurrentCaller
from foredue.dependencies import AppSettings, Database
from foredue.items.schemas import AttachmentResponse
from foredue.schemas import Name

router = APIRouter(prefix="/attachments", tags=["attachments"])

NAME_HEADER = "X-Attachment-Name"
PDF_SCHEMA = {"type": "string", "format": "binary"}
# Declared by hand: FastAPI would read a `File` parameter before the caller is authorized.
UPLOAD_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {"type": "object", "required": ["file"], "properties": {"file": PDF_SCHEMA}}
        }
    },
}


@router.put("/{key}", openapi_extra={"requestBody": UPLOAD_BODY})
async def upload_attachment(
    key: UUID,
    item_id: Annotated[UUID, Query(alias="itemId")],
    name: Annotated[
        Name,
        BeforeValidator(lambda value: unquote(value)),
        Header(alias=NAME_HEADER, description="Percent-encoded UTF-8; limits apply once decoded."),
    ],
    request: Request,
    db: Database,
    settings: AppSettings,
    caller: CurrentCaller,
    page_count: Annotated[int | None, Query(alias="pageCount", ge=1, le=MAX_PAGE_COUNT)] = None,
) -> AttachmentResponse:
    """A repeated upload returns the stored attachment unchanged.

    Errors: `item_not_found`, `attachment_not_pdf`, `attachment_too_large`,
    `attachment_limit_reached`, `attachment_key_in_use`, `storage_quota_exceeded`,
    `attachment_deleted` (410), `storage_unavailable` (507).
    """
    upload = service.Upload(key=key, item_id=item_id, name=name, page_count=page_count)
    attachment = await service.store_attachment(
        db, settings, caller.user_id, upload, read_file_part(request)
    )
    return AttachmentResponse.model_validate(attachment)


@router.get(
    "/{key}",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/pdf": {"schema": PDF_SCHEMA}}}},
)
async def download_attachment(
    key: UUID, db: Database, settings: AppSettings, caller: CurrentCaller
) -> StreamingResponse:
    """Errors: `attachment_not_found`."""
    file = await service.open_attachment(db, settings, caller.user_id, key)
    headers = {"Content-Length": str(file.size_bytes)}
    return StreamingResponse(file.chunks, media_type="application/pdf", headers=headers)


@router.patch("/{key}")
async def rename_attachment(
    key: UUID, body: AttachmentRename, db: Database, caller: CurrentCaller
) -> AttachmentResponse:
    """Errors: `attachment_not_found`."""
    attachment = await service.rename_attachment(db, caller.user_id, key, body.name)
    return AttachmentResponse.model_validate(attachment)


@router.delete("/{key}", status_code=204)
async def delete_attachment(
    key: UUID, db: Database, settings: AppSettings, caller: CurrentCaller
) -> None:
    """Errors: `attachment_not_found`, also for a repeated deletion."""
    await service.delete_attachment(db, settings, caller.user_id, key)
