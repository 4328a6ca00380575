from uuid import UUID

from pydantic import Field

from foredue.schemas import Name, Schema, Timestamp

MAX_PAGE_COUNT = 25
MAX_FILE_BYTES = 20 * 1024 * 1024


class AttachmentResponse(Schema):
    key: UUID
    name: str
    page_count: int | None = Field(description="Null when encryption hides it.")
    size_bytes: int
    created_at: Timestamp


class AttachmentRename(Schema):
    name: Name
