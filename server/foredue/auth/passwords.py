import asyncio
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from passlib.context import CryptContext
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.auth import challenges, sessions
from foredue.auth.context import AuthContext
from foredue.config import Settings
from foredue.digests import compute_digest
from foredue.errors import ApiError, ErrorCode
from foredue.mail.queue import queue_notice
from foredue.rate_limits import service as rate_limits
from foredue.users.models import User
from foredue.users.service import get_user, lock_user

# Argon2id with 19 MiB, 2 iterations and 1 lane. A hash stores its parameters, so they can change.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)
# Hashing is slow by design: keep it off the event loop, and bound its memory.
hashing_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="password")
# An action that needs the password also queues a mail, to an address that may be unverified.
MAX_CONFIRMATIONS_PER_HOUR = 20


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(hashing_executor, password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Without `password_hash`, passlib verifies a dummy hash, which takes the same time."""
    return await asyncio.get_running_loop().run_in_executor(
        hashing_executor, password_context.verify, password, password_hash
    )


def build_password_limit(settings: Settings, *requester: object) -> rate_limits.RateLimit:
    key = compute_digest(settings, "password", *requester)
    return rate_limits.RateLimit(
        key, settings.rate_limit_passwords_per_requester, rate_limits.QUARTER_HOUR
    )


def build_confirmation_limit(settings: Settings, user_id: UUID) -> rate_limits.RateLimit:
    key = compute_digest(settings, "password_confirmation", user_id)
    return rate_limits.RateLimit(key, MAX_CONFIRMATIONS_PER_HOUR, rate_limits.HOUR)


async def confirm_password(context: AuthContext, user_id: UUID, *passwords: str) -> User:
    """Return a detached copy of the user if one of `passwords` is theirs, or raise 403."""
    limit = build_password_limit(context.settings, user_id)
    confirmation_limit = build_confirmation_limit(context.settings, user_id)
    async with context.session_factory.begin() as db:
        await rate_limits.count_request(db, limit)
        user = await get_user(db, user_id)
    for password in passwords:
        if await verify_password(password, user.password_hash):
            async with context.session_factory.begin() as db:
                await rate_limits.reset_window(db, limit.key)
                await rate_limits.count_request(db, confirmation_limit)
            return user
    raise ApiError(403, ErrorCode.WRONG_PASSWORD, "password is wrong")


async def lock_confirmed_user(
    db: AsyncSession, confirmed_user: User, error_code: ErrorCode
) -> User:
    """Lock the user, or raise 403 if their credentials changed during the slow verification."""
    user = await lock_user(db, confirmed_user.id)
    if (user.email, user.password_hash) != (confirmed_user.email, confirmed_user.password_hash):
        raise ApiError(403, error_code, "credentials changed during the request")
    return user


async def replace_password(
    db: AsyncSession, user: User, password_hash: str, *, kept_session_id: UUID | None = None
) -> None:
    user.password_hash = password_hash
    await challenges.delete_challenges(db, user.id)
    await sessions.revoke_all_sessions(db, user.id, except_session_id=kept_session_id)
    queue_notice(db, "password_changed", actor=user, recipient=user)
