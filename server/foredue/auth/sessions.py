"""Sessions, and the JWTs that name them."""

from dataclasses import dataclass
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, bindparam, true
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.auth.models import UserSession
from foredue.auth.schemas import Device, SessionResponse
from foredue.config import Settings
from foredue.database import get_current_time
from foredue.errors import ApiError, ErrorCode
from foredue.events.publisher import publish_revocation
from foredue.sync.epoch import get_epoch
from foredue.sync.models import SyncEpoch
from foredue.users.models import PushToken, User
from foredue.users.schemas import DeviceSession, UserResponse

SESSION_LIFETIME = timedelta(days=90)
LAST_USE_PRECISION = timedelta(minutes=5)
JWT_ALGORITHM = "HS256"

SELECT_SESSION = (
    select(col(SyncEpoch.value), col(UserSession.last_used_at), col(UserSession.revoked_at))
    .select_from(SyncEpoch)
    .outerjoin(UserSession, col(UserSession.id) == bindparam("session_id"))
)


class TokenClaims(NamedTuple):
    user_id: UUID
    session_id: UUID
    epoch_at_issue: str


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    session_id: UUID
    epoch: str


def build_session_error(code: ErrorCode) -> ApiError:
    message = code.replace("_", " ")
    return ApiError(401, code, message, headers={"WWW-Authenticate": "Bearer"})


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


async def create_session(
    db: AsyncSession, settings: Settings, user: User, device: Device
) -> SessionResponse:
    session = UserSession(user_id=user.id, device_name=device.device_name, platform=device.platform)
    db.add(session)
    claims = {"sub": str(user.id), "sid": str(session.id), "epoch": await get_epoch(db)}
    token = jwt.encode(claims, load_signing_key(settings), JWT_ALGORITHM)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


def decode_token(settings: Settings, token: str) -> TokenClaims:
    try:
        claims = jwt.decode(token, load_signing_key(settings), [JWT_ALGORITHM])
    except jwt.InvalidTokenError:
        raise build_session_error(ErrorCode.INVALID_TOKEN) from None
    return TokenClaims(UUID(claims["sub"]), UUID(claims["sid"]), claims["epoch"])


async def authenticate_token(db: AsyncSession, settings: Settings, token: str) -> Caller:
    """Return the caller and extend the session's life, or raise 401."""
    user_id, session_id, token_epoch = decode_token(settings, token)
    connection = await db.connection()
    result = await connection.execute(SELECT_SESSION, {"session_id": session_id})
    epoch, last_used_at, revoked_at = result.one()
    if last_used_at is None:
        # `session_revoked` makes a phone erase its items. An account that is missing after a
        # restore from backup was not erased, and the phone may hold the only copy.
        is_erased = token_epoch == epoch and await db.get(User, user_id) is None
        raise build_session_error(
            ErrorCode.SESSION_REVOKED if is_erased else ErrorCode.SESSION_EXPIRED
        )
    if revoked_at is not None:
        raise build_session_error(ErrorCode.SESSION_REVOKED)

    now = get_current_time()
    if now - last_used_at > SESSION_LIFETIME:
        raise build_session_error(ErrorCode.SESSION_EXPIRED)
    if now - last_used_at > LAST_USE_PRECISION:
        await db.exec(
            update(UserSession).where(col(UserSession.id) == session_id).values(last_used_at=now)
        )
        # Release the row lock before the route takes its own locks.
        await db.commit()
    return Caller(user_id, session_id, epoch)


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
