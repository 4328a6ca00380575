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
    uploaded_by: UUID | None = Field(None, description="Null if erased, or from release 1.0.")


class AttachmentRename(Schema):
    name: Name
