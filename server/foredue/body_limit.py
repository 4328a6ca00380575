"""Limits request bodies. Starlette's own limiter answers in plain text, without an error code."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from foredue.attachments.schemas import MAX_FILE_BYTES
from foredue.errors import ApiError, ErrorCode

MEBIBYTE = 1024 * 1024
MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024


def get_body_limit(method: str, path: str) -> tuple[int, ErrorCode]:
    if method == "PUT" and path.startswith("/attachments/"):
        return MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES, ErrorCode.ATTACHMENT_TOO_LARGE
    if path == "/sync/push":
        # Room for 500 changes with the longest notes, at 6 bytes for an escaped character.
        return 16 * MEBIBYTE, ErrorCode.REQUEST_TOO_LARGE
    return MEBIBYTE, ErrorCode.REQUEST_TOO_LARGE


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes, code = get_body_limit(scope["method"], scope["path"])
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            declared_bytes = int(Headers(scope=scope).get("Content-Length", 0))
            if declared_bytes <= max_bytes:
                message = await receive()
                received_bytes += len(message.get("body", b""))
                if received_bytes <= max_bytes:
                    return message
            raise ApiError(413, code, f"request body must be at most {max_bytes} bytes")

        await self.app(scope, receive_within_limit, send)
