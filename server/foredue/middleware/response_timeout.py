import asyncio
import logging

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from foredue.error_handlers import build_error_response
from foredue.errors import ErrorCode

logger = logging.getLogger(__name__)

# The app waits this long. It is above the limits of `body_limits` and of PostgreSQL.
RESPONSE_TIMEOUT_SECONDS = 30.0


class ResponseTimeoutMiddleware:
    """Answers 503 when a route hangs. A frozen PostgreSQL enforces none of its own timeouts."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        timeout = asyncio.timeout(RESPONSE_TIMEOUT_SECONDS)

        async def receive_and_restart_timeout() -> Message:
            message = await receive()
            if message["type"] == "http.request" and timeout.when() is not None:
                timeout.reschedule(asyncio.get_running_loop().time() + RESPONSE_TIMEOUT_SECONDS)
            return message

        async def stop_timeout_and_send(message: Message) -> None:
            timeout.reschedule(None)
            await send(message)

        try:
            async with timeout:
                await self.app(scope, receive_and_restart_timeout, stop_timeout_and_send)
        except TimeoutError:
            logger.warning("%s %s timed out", scope["method"], scope["path"])
            message = f"no response within {RESPONSE_TIMEOUT_SECONDS} s"
            response = build_error_response(503, ErrorCode.SERVICE_UNAVAILABLE, message)
            await response(scope, receive, send)
