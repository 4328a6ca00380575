from foredue.schemas import Name, Schema

MAX_PAGE_COUNT = 25
MAX_FILE_BYTES = 20 * 1024 * 1024


class AttachmentRename(Schema):
    name: Name
