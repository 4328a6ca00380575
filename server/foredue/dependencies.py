"""Dependencies that every router uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.config import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def open_database(request: Request) -> AsyncIterator[AsyncSession]:
    """Commit when the route returns, and roll back when it raises."""
    async with request.app.state.session_factory() as db:
        yield db
        await db.commit()


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


AppSettings = Annotated[Settings, Depends(get_settings)]
# The function scope commits before the response is sent, so an acknowledged write is durable.
Database = Annotated[AsyncSession, Depends(open_database, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
