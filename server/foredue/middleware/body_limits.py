"""Limits a request body's size and duration. Starlette's own limiter answers without a code."""

import asyncio
from typing import NamedTuple

from sqlalchemy.exc import SQLAlchemyError
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from foredue.attachments.schemas import MAX_FILE_BYTES
from foredue.auth.dependencies import authenticate_request
from foredue.error_handlers import report_database_outage
from foredue.errors import ApiError, ErrorCode

KIBIBYTE = 1024
MEBIBYTE = 1024 * KIBIBYTE
MAX_MULTIPART_OVERHEAD_BYTES = 64 * KIBIBYTE
CHUNK_TIMEOUT_SECONDS = 20.0


class BodyLimit(NamedTuple):
    max_bytes: int
    max_seconds: float = 60
    code: ErrorCode = ErrorCode.REQUEST_TOO_LARGE


PUBLIC_PATH_PREFIXES = ("/auth/", "/delete-account")
PUBLIC_LIMIT = BodyLimit(64 * KIBIBYTE)
DEFAULT_LIMIT = BodyLimit(MEBIBYTE)
# Room for a new item with every map full. Parsing takes up to 25 times the body's size in memory.
PUSH_LIMIT = BodyLimit(4 * MEBIBYTE, 120)
UPLOAD_LIMIT = BodyLimit(
    MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES, 900, ErrorCode.ATTACHMENT_TOO_LARGE
)


def get_body_limit(method: str, path: str) -> BodyLimit:
    if path.startswith(PUBLIC_PATH_PREFIXES):
        return PUBLIC_LIMIT
    if method == "PUT" and path.startswith("/attachments/"):
        return UPLOAD_LIMIT
    return PUSH_LIMIT if path == "/sync/push" else DEFAULT_LIMIT


async def authenticate_before_body(request: Request) -> None:
    try:
        await authenticate_request(request)
    except SQLAlchemyError as error:
        # FastAPI turns any other exception from reading a body into a 400.
        raise report_database_outage(error) from error


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            receive = BodyReader(scope, receive).receive_message
        await self.app(scope, receive, send)


class BodyReader:
    def __init__(self, scope: Scope, receive: Receive) -> None:
        self.request = Request(scope)
        self.receive = receive
        self.limit = get_body_limit(scope["method"], scope["path"])
        self.deadline = asyncio.get_running_loop().time() + self.limit.max_seconds
        self.received_bytes = 0
        self.is_complete = False

    async def receive_message(self) -> Message:
        # A streaming response goes on receiving, to learn of a disconnect.
        if self.is_complete:
            return await self.receive()
        # FastAPI reads a body before it runs the dependency that authenticates.
        if self.limit is not PUBLIC_LIMIT:
            await authenticate_before_body(self.request)
        self.check_size(int(self.request.headers.get("Content-Length", 0)))
        message = await self.receive_before_deadline()
        self.received_bytes += len(message.get("body", b""))
        self.check_size(self.received_bytes)
        self.is_complete = not message.get("more_body")
        return message

    async def receive_before_deadline(self) -> Message:
        chunk_deadline = asyncio.get_running_loop().time() + CHUNK_TIMEOUT_SECONDS
        try:
            async with asyncio.timeout_at(min(self.deadline, chunk_deadline)):
                return await self.receive()
        except TimeoutError:
            message = (
                f"request body must arrive within {self.limit.max_seconds} s, "
                f"without a pause of {CHUNK_TIMEOUT_SECONDS} s"
            )
            headers = {"Connection": "close"}
            raise ApiError(408, ErrorCode.REQUEST_TIMEOUT, message, headers=headers) from None

    def check_size(self, size_bytes: int) -> None:
        if size_bytes > self.limit.max_bytes:
            message = f"request body must be at most {self.limit.max_bytes} bytes"
            raise ApiError(413, self.limit.code, message)
