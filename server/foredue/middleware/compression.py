"""Compresses responses with libdeflate, which is several times faster than zlib at equal size."""

import asyncio

import deflate
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

COMPRESSION_LEVEL = 4
MIN_BODY_BYTES = 500
# From this size on, compression would block the event loop for over a millisecond.
MIN_THREADED_BODY_BYTES = 128 * 1024


async def compress_body(body: bytes) -> bytes:
    if len(body) < MIN_THREADED_BODY_BYTES:
        return bytes(deflate.gzip_compress(body, COMPRESSION_LEVEL))
    return bytes(await asyncio.to_thread(deflate.gzip_compress, body, COMPRESSION_LEVEL))


class CompressionMiddleware:
    """Leaves a streamed response as it is: only PDFs are streamed, and they are compressed."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or "gzip" not in Headers(scope=scope).get("Accept-Encoding", ""):
            await self.app(scope, receive, send)
            return
        start_message: Message | None = None

        async def compress_and_send(message: Message) -> None:
            nonlocal start_message
            if message["type"] == "http.response.start":
                start_message = message
                return
            if start_message is not None:
                if len(message.get("body", b"")) >= MIN_BODY_BYTES and not message.get("more_body"):
                    message["body"] = await compress_body(message["body"])
                    headers = MutableHeaders(scope=start_message)
                    headers["Content-Encoding"] = "gzip"
                    headers["Content-Length"] = str(len(message["body"]))
                    headers.add_vary_header("Accept-Encoding")
                await send(start_message)
                start_message = None
            await send(message)

        await self.app(scope, receive, compress_and_send)
