"""Password change, address verification and the 2FA setting."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.auth import challenges, passwords, sessions
from foredue.auth.models import ChallengePurpose
from foredue.auth.schemas import ChallengeResponse, CodeConfirmation
from foredue.config import Settings
from foredue.errors import ApiError, ErrorCode
from foredue.events.publisher import publish_change
from foredue.mail.queue import queue_notice
from foredue.users.models import User
from foredue.users.schemas import PasswordChangeRequest
from foredue.users.service import get_user, lock_user


async def confirm_password(
    db: AsyncSession, settings: Settings, user_id: UUID, password: str
) -> User:
    user = await get_user(db, user_id)
    if not await passwords.verify_password(
        db, settings, email=user.email, password=password, password_hash=user.password_hash
    ):
        raise ApiError(403, ErrorCode.WRONG_PASSWORD, "password is wrong")
    return user


async def replace_password(
    db: AsyncSession, user: User, password: str, *, kept_session_id: UUID | None = None
) -> None:
    user.password_hash = await passwords.hash_password(password)
    await challenges.delete_challenges(db, user.id)
    await sessions.revoke_all_sessions(db, user.id, except_session_id=kept_session_id)
    queue_notice(db, "password_changed", actor=user, recipient=user)


async def change_password(
    db: AsyncSession, settings: Settings, caller: sessions.Caller, request: PasswordChangeRequest
) -> None:
    user = await confirm_password(db, settings, caller.user_id, request.current_password)
    verified_hash = user.password_hash
    # A reset during the slow verification must not be overwritten with the old password's help.
    if (await lock_user(db, user.id)).password_hash != verified_hash:
        raise ApiError(403, ErrorCode.WRONG_PASSWORD, "password changed during the request")
    await replace_password(db, user, request.new_password, kept_session_id=caller.session_id)


async def request_code(
    db: AsyncSession, settings: Settings, user_id: UUID, purpose: ChallengePurpose
) -> ChallengeResponse:
    user = await get_user(db, user_id)
    challenge = challenges.build_challenge(settings, purpose, email=user.email, user_id=user.id)
    return await challenges.send_code(db, settings, challenge)


async def confirm_email_verification(
    db: AsyncSession, settings: Settings, user_id: UUID, confirmation: CodeConfirmation
) -> User:
    user, _ = await challenges.consume_code(
        db, settings, ChallengePurpose.VERIFY_EMAIL, confirmation, user_id=user_id
    )
    await publish_change(db, [user_id])
    return user


async def confirm_two_factor(
    db: AsyncSession, settings: Settings, user_id: UUID, confirmation: CodeConfirmation
) -> User:
    user, _ = await challenges.consume_code(
        db, settings, ChallengePurpose.ENABLE_TWO_FACTOR, confirmation, user_id=user_id
    )
    user.two_factor_enabled = True
    await publish_change(db, [user_id])
    return user


async def disable_two_factor(
    db: AsyncSession, settings: Settings, user_id: UUID, password: str
) -> User:
    user = await confirm_password(db, settings, user_id, password)
    if user.two_factor_enabled:
        user.two_factor_enabled = False
        queue_notice(db, "two_factor_disabled", actor=user, recipient=user)
        await publish_change(db, [user_id])
    return user
