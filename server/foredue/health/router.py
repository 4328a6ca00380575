import asyncio
from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from foredue.database import SessionFactory
from foredue.dependencies import AppSessionFactory
from foredue.errors import ApiError, ErrorCode
from foredue.schemas import Schema

router = APIRouter(tags=["health"])

TIMEOUT_SECONDS = 3


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session_factory: AppSessionFactory) -> HealthResponse:
    """Answers 503 `service_unavailable` unless the database responds within 3 seconds."""
    ping = asyncio.create_task(ping_database(session_factory))
    # `asyncio.timeout` would wait for the cancellation, which takes a frozen database 10 s more.
    await asyncio.wait([ping], timeout=TIMEOUT_SECONDS)
    if ping.cancel():
        message = f"database did not respond within {TIMEOUT_SECONDS} s"
        raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, message)
    await ping
    return HealthResponse(status="ok")


async def ping_database(session_factory: SessionFactory) -> None:
    async with session_factory.begin() as db:
        await db.exec(select(1))
