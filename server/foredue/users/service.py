from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.errors import ApiError, ErrorCode, build_session_error
from foredue.users.models import User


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


async def find_user_by_email(
    db: AsyncSession, email: str, *, for_update: bool = False
) -> User | None:
    statement = select(User).where(User.email == email)
    return (await db.exec(statement.with_for_update() if for_update else statement)).first()


def require_email(user: User) -> str:
    if user.email is None:
        raise ApiError(409, ErrorCode.EMAIL_MISSING, "the caller's account has no email")
    return user.email
