from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from foredue.dependencies import Database
from foredue.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(db: Database) -> HealthResponse:
    """Answers 503 `service_unavailable` while the database is unreachable."""
    await db.exec(select(1))
    return HealthResponse(status="ok")
