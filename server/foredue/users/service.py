"""Profile and settings."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.auth.sessions import Caller, build_session_error
from foredue.database import get_current_time
from foredue.errors import ErrorCode
from foredue.events.publisher import publish_change
from foredue.family.locks import lock_group_members
from foredue.users.models import PushToken, User
from foredue.users.schemas import PushTokenRequest, UserUpdate


def require_user(user: User | None) -> User:
    """An authenticated user is missing only if the erasure job ran during the request."""
    if user is None:
        raise build_session_error(ErrorCode.SESSION_REVOKED)
    return user


async def get_user(db: AsyncSession, user_id: UUID) -> User:
    return require_user(await db.get(User, user_id))


async def lock_user(db: AsyncSession, user_id: UUID) -> User:
    return require_user(
        await db.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    )


async def find_user_by_email(db: AsyncSession, email: str) -> User | None:
    return (await db.exec(select(User).where(User.email == email))).first()


async def update_user(db: AsyncSession, user_id: UUID, update: UserUpdate) -> User:
    locked_group = await lock_group_members(db, user_id)
    user = await get_user(db, user_id)
    changes = {name: value for name, value in update.items() if getattr(user, name) != value}
    user.sqlmodel_update(changes)
    if changes:
        await publish_change(
            db, locked_group.member_ids if "display_name" in changes else [user_id]
        )
    return user


async def register_push_token(db: AsyncSession, caller: Caller, request: PushTokenRequest) -> None:
    values = {**request.model_dump(), "updated_at": get_current_time()}
    await db.exec(
        insert(PushToken)
        .values(session_id=caller.session_id, user_id=caller.user_id, **values)
        .on_conflict_do_update(index_elements=["session_id"], set_=values)
    )
