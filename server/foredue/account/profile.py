"""Profile and settings."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.auth.sessions import Caller
from foredue.database import get_current_time
from foredue.event_publisher import publish_change
from foredue.users.locks import lock_group_members
from foredue.users.models import PushToken, User
from foredue.users.schemas import PushTokenRequest, UserUpdate
from foredue.users.service import get_user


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
