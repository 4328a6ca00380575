import secrets

from sqlmodel import Field, SQLModel, select, update
from sqlmodel.ext.asyncio.session import AsyncSession


class SyncEpoch(SQLModel, table=True):
    """A single row. Replacing its value invalidates every cursor."""

    __tablename__ = "sync_epoch"

    value: str = Field(primary_key=True)


async def get_epoch(db: AsyncSession) -> str:
    return (await db.exec(select(SyncEpoch.value))).one()


async def rotate_epoch(db: AsyncSession) -> None:
    """Random, because a counter would repeat when the same backup is restored twice."""
    await db.exec(update(SyncEpoch).values(value=secrets.token_hex(6)))
