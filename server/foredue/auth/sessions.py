"""Sessions, and the JWTs that name them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, func, true
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.auth.models import ErasedAccount, UserSession
from foredue.auth.schemas import Device, SessionResponse
from foredue.config import Settings
from foredue.database import execute_sql, get_current_time
from foredue.digests import compute_digest
from foredue.epoch import get_epoch
from foredue.errors import ApiError, ErrorCode, build_session_error
from foredue.event_publisher import publish_revocation
from foredue.users.models import PushToken, User
from foredue.users.schemas import DeviceSession, UserResponse

SESSION_LIFETIME = timedelta(days=90)
LAST_USE_PRECISION = timedelta(minutes=5)
# For each user, and separately for revoked and live sessions. The least recently used go first.
MAX_SESSION_COUNT = 100
JWT_ALGORITHM = "HS256"


class TokenClaims(NamedTuple):
    user_id: UUID
    session_id: UUID
    epoch_at_issue: str


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    session_id: UUID
    epoch: str
    # Read with the session, so that a pull without changes needs no statement of its own.
    latest_revision: int


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), JWT_ALGORITHM)


async def create_session(
    db: AsyncSession, settings: Settings, user: User, device: Device
) -> SessionResponse:
    session = UserSession(user_id=user.id, device_name=device.device_name, platform=device.platform)
    db.add(session)
    await delete_excess_sessions(db, user.id)
    claims = {"sub": str(user.id), "sid": str(session.id), "epoch": await get_epoch(db)}
    token = jwt.encode(claims, load_signing_key(settings.jwt_secret), JWT_ALGORITHM)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


async def delete_excess_sessions(db: AsyncSession, user_id: UUID) -> None:
    rank = func.row_number().over(
        partition_by=col(UserSession.revoked_at).is_(None),
        order_by=col(UserSession.last_used_at).desc(),
    )
    ranked = select(UserSession.id, rank.label("rank")).where(UserSession.user_id == user_id).cte()
    excess_ids = select(ranked.c.id).where(ranked.c.rank > MAX_SESSION_COUNT)
    await db.exec(delete(UserSession).where(col(UserSession.id).in_(excess_ids)))


def decode_token(settings: Settings, token: str) -> TokenClaims:
    return verify_token(settings.jwt_secret, token)


# Decoding takes a tenth of a short request. The claims hold no expiry, so they never change.
@lru_cache(maxsize=4096)
def verify_token(secret: SecretStr, token: str) -> TokenClaims:
    try:
        claims = jwt.decode(token, load_signing_key(secret), [JWT_ALGORITHM])
    except jwt.InvalidTokenError:
        raise build_session_error(ErrorCode.INVALID_TOKEN) from None
    return TokenClaims(UUID(claims["sub"]), UUID(claims["sid"]), claims["epoch"])


async def authenticate_token(engine: AsyncEngine, settings: Settings, token: str) -> Caller:
    """Return the caller and extend the session's life, or raise 401.

    The connection is its own, so that the extension holds no lock while the route runs.
    """
    claims = decode_token(settings, token)
    async with engine.connect() as connection:
        epoch, latest_revision, last_used_at, revoked_at = await select_session(connection, claims)
        if last_used_at is None:
            code = await explain_missing_session(connection, settings, claims, epoch)
            raise build_session_error(code)
        if revoked_at is not None:
            raise build_session_error(await explain_revocation(connection, claims.user_id))

        now = get_current_time()
        if now - last_used_at > SESSION_LIFETIME:
            raise build_session_error(ErrorCode.SESSION_EXPIRED)
        if now - last_used_at > LAST_USE_PRECISION:
            statement = update(UserSession).where(col(UserSession.id) == claims.session_id)
            await connection.execute(statement.values(last_used_at=now))
    return Caller(claims.user_id, claims.session_id, epoch, latest_revision)


async def select_session(
    connection: AsyncConnection, claims: TokenClaims
) -> tuple[str, int, datetime | None, datetime | None]:
    """The last two values are null if the session does not exist."""
    statement = """
        SELECT sync_epoch.value,
            (SELECT coalesce(max(revision), 0) FROM item_revision WHERE user_id = :user_id),
            last_used_at, revoked_at
        FROM sync_epoch LEFT JOIN user_session ON user_session.id = :session_id
    """
    result = await execute_sql(
        connection, statement, user_id=claims.user_id, session_id=claims.session_id
    )
    return tuple(result.one())


async def explain_missing_session(
    connection: AsyncConnection, settings: Settings, claims: TokenClaims, epoch: str
) -> ErrorCode:
    """Only a recorded erasure makes a phone erase its data, which may be the last copy."""
    digest = compute_erasure_digest(settings, claims.user_id)
    if await connection.scalar(select(ErasedAccount).where(ErasedAccount.user_id_digest == digest)):
        return ErrorCode.ACCOUNT_ERASED
    if claims.epoch_at_issue != epoch:
        return ErrorCode.SERVER_RESTORED
    return ErrorCode.SESSION_EXPIRED


async def explain_revocation(connection: AsyncConnection, user_id: UUID) -> ErrorCode:
    if await connection.scalar(select(User.deletion_requested_at).where(User.id == user_id)):
        return ErrorCode.DELETION_REQUESTED
    return ErrorCode.SESSION_REVOKED


def compute_erasure_digest(settings: Settings, user_id: UUID) -> str:
    return compute_digest(settings, "erased_account", user_id)


def record_erasure(db: AsyncSession, settings: Settings, user_id: UUID) -> None:
    db.add(ErasedAccount(user_id_digest=compute_erasure_digest(settings, user_id)))


async def list_sessions(db: AsyncSession, caller: Caller) -> list[DeviceSession]:
    sessions = await db.exec(
        select(UserSession)
        .where(UserSession.user_id == caller.user_id, col(UserSession.revoked_at).is_(None))
        .where(UserSession.last_used_at > get_current_time() - SESSION_LIFETIME)
        .order_by(col(UserSession.last_used_at).desc())
    )
    return [
        DeviceSession(**session.model_dump(), is_current=session.id == caller.session_id)
        for session in sessions
    ]


async def revoke_session(db: AsyncSession, user_id: UUID, session_id: UUID) -> None:
    if not await revoke_matching_sessions(db, user_id, col(UserSession.id) == session_id):
        raise ApiError(404, ErrorCode.SESSION_NOT_FOUND, f"session {session_id} does not exist")


async def revoke_all_sessions(
    db: AsyncSession, user_id: UUID, *, except_session_id: UUID | None = None
) -> None:
    condition = col(UserSession.id) != except_session_id if except_session_id else true()
    await revoke_matching_sessions(db, user_id, condition)


async def revoke_matching_sessions(
    db: AsyncSession, user_id: UUID, condition: ColumnElement[bool]
) -> list[UUID]:
    result = await db.exec(
        update(UserSession)
        .where(col(UserSession.user_id) == user_id, col(UserSession.revoked_at).is_(None))
        .where(condition)
        .values(revoked_at=get_current_time(), device_name=None)
        .returning(col(UserSession.id))
    )
    session_ids = list(result.scalars())
    await db.exec(delete(PushToken).where(col(PushToken.session_id).in_(session_ids)))
    await publish_revocation(db, user_id)
    return session_ids


async def delete_expired_sessions(db: AsyncSession) -> None:
    await db.exec(
        delete(UserSession)
        .where(col(UserSession.revoked_at).is_(None))
        .where(col(UserSession.last_used_at) < get_current_time() - SESSION_LIFETIME)
    )
