import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.config import Settings
from foredue.digests import compute_digest
from foredue.rate_limits import service as rate_limits

# Argon2id with 19 MiB, 2 iterations and 1 lane. A hash stores its parameters, so they can change.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)
# Hashing is slow by design: keep it off the event loop, and bound its memory.
hashing_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="password")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(hashing_executor, password_context.hash, password)


def build_password_limit(settings: Settings, email: str) -> rate_limits.RateLimit:
    key = compute_digest(settings, "password", email)
    return rate_limits.RateLimit(
        key, settings.rate_limit_passwords_per_account, rate_limits.QUARTER_HOUR
    )


async def verify_password(
    db: AsyncSession, settings: Settings, *, email: str, password: str, password_hash: str | None
) -> bool:
    """Check `password` within the address's rate limit. Commits, so that a failure is counted.

    Without `password_hash`, passlib verifies a dummy hash, which takes the same time.
    """
    limit = build_password_limit(settings, email)
    await rate_limits.count_request(db, limit)
    await db.commit()
    is_correct: bool = await asyncio.get_running_loop().run_in_executor(
        hashing_executor, password_context.verify, password, password_hash
    )
    if is_correct:
        await rate_limits.reset_window(db, limit.key)
        await db.commit()
    return is_correct
