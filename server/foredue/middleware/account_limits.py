"""Keeps one account from taking a worker's database connections, memory or time.

The counts are per worker and in memory: a count in PostgreSQL would need the very connection that
it protects.
"""

import asyncio
import math
import time
from collections import Counter
from contextlib import ExitStack
from http import HTTPStatus
from uuid import UUID
from weakref import WeakValueDictionary

from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from foredue.auth.dependencies import get_bearer_token
from foredue.auth.sessions import decode_token
from foredue.config import Settings
from foredue.error_handlers import render_api_error
from foredue.errors import ApiError, ErrorCode
from foredue.feed.service import CALENDAR_PATH

MAX_CONCURRENT_REQUESTS = 3
QUEUE_TIMEOUT_SECONDS = 20.0
WINDOW_SECONDS = 60

# A user or a feed's token, and whether the requests are file transfers, which are counted apart.
LimitKey = tuple[UUID | str, bool]


class AccountLimitMiddleware:
    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self.app = app
        self.settings = settings
        self.semaphores: WeakValueDictionary[LimitKey, asyncio.Semaphore] = WeakValueDictionary()
        self.request_counts: Counter[LimitKey] = Counter()
        self.window_end = 0.0

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        key = self.get_limit_key(Request(scope)) if scope["type"] == "http" else None
        if key is None:
            await self.app(scope, receive, send)
            return
        try:
            self.count_request(key)
            semaphore = await self.acquire_semaphore(key)
        except ApiError as error:
            await render_api_error(error)(scope, receive, send)
            return
        with ExitStack() as stack:
            stack.callback(semaphore.release)

            # Sending needs no connection, and a phone that stops reading must not block the others.
            async def release_and_send(message: Message) -> None:
                stack.close()
                # A revoked token, as on a stolen phone, must not use up its account's limit.
                if message.get("status") == HTTPStatus.UNAUTHORIZED:
                    self.request_counts[key] -= 1
                await send(message)

            await self.app(scope, receive, release_and_send)

    def get_limit_key(self, request: Request) -> LimitKey | None:
        """Check only the token's signature. The route checks its session."""
        path: str = request.scope["path"]
        if path == CALENDAR_PATH:
            return request.query_params.get("token", "")[:64], False
        try:
            user_id = decode_token(self.settings, get_bearer_token(request)).user_id
        except ApiError:
            return None
        return user_id, path.startswith("/attachments/")

    def count_request(self, key: LimitKey) -> None:
        now = time.monotonic()
        if now >= self.window_end:
            self.request_counts.clear()
            self.window_end = now + WINDOW_SECONDS
        self.request_counts[key] += 1
        max_count = self.settings.rate_limit_requests_per_account
        if self.request_counts[key] > max_count:
            message = f"at most {max_count} requests are allowed in {WINDOW_SECONDS} s"
            raise build_limit_error(message, math.ceil(self.window_end - now))

    async def acquire_semaphore(self, key: LimitKey) -> asyncio.Semaphore:
        semaphore = self.semaphores.setdefault(key, asyncio.Semaphore(MAX_CONCURRENT_REQUESTS))
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
                await semaphore.acquire()
        except TimeoutError:
            message = f"at most {MAX_CONCURRENT_REQUESTS} requests of an account run at once"
            raise build_limit_error(message, math.ceil(QUEUE_TIMEOUT_SECONDS)) from None
        return semaphore


def build_limit_error(message: str, retry_after_seconds: int) -> ApiError:
    headers = {"Retry-After": str(retry_after_seconds)}
    return ApiError(429, ErrorCode.RATE_LIMITED, message, headers=headers)
