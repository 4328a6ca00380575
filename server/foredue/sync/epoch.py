import secrets

from sqlmodel import select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.sync.models import SyncEpoch


async def get_epoch(db: AsyncSession) -> str:
    return (await db.exec(select(SyncEpoch.value))).one()


async def rotate_epoch(db: AsyncSession) -> None:
    """Random, because a counter would repeat when the same backup is restored twice."""
    await db.exec(update(SyncEpoch).values(value=secrets.token_hex(6)))
