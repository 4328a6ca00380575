"""Dependencies that every router uses."""

from collections.abc import AsyncIterator
from contextlib import suppress
from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.config import Settings
from foredue.database import SessionFactory


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_engine(request: Request) -> AsyncEngine:
    engine: AsyncEngine = request.app.state.engine
    return engine


async def get_session_factory(request: Request) -> SessionFactory:
    session_factory: SessionFactory = request.app.state.session_factory
    return session_factory


async def open_database(request: Request) -> AsyncIterator[AsyncSession]:
    """Commit when the route returns, and roll back when it raises."""
    async with request.app.state.session_factory() as db:
        yield db
        await db.commit()


async def get_client_address(request: Request) -> str:
    """Return the key of per-client limits. One IPv6 subscriber controls a whole /64 network."""
    host = request.client.host if request.client else "unknown"
    # A proxy can forward any text, and an IPv4 address counts by itself.
    with suppress(AddressValueError):
        address = IPv6Address(host)
        return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))
    return host


AppSettings = Annotated[Settings, Depends(get_settings)]
AutocommitEngine = Annotated[AsyncEngine, Depends(get_engine)]
AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]
# The function scope commits before the response is sent, so an acknowledged write is durable.
Database = Annotated[AsyncSession, Depends(open_database, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
