"""Mailed one-time codes: one mechanism for 2FA, address verification and password reset."""

import hmac
import math
import secrets
from datetime import timedelta
from uuid import UUID

from fastapi import BackgroundTasks
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.auth.models import Challenge, ChallengePurpose
from foredue.auth.schemas import ChallengeResponse, CodeConfirmation, Device
from foredue.config import Settings
from foredue.database import get_current_time
from foredue.digests import compute_digest
from foredue.errors import ApiError, ErrorCode
from foredue.mail.smtp import try_send_mail
from foredue.mail.templates import Mail, render_mail
from foredue.rate_limits import service as rate_limits
from foredue.users.models import User

CODE_LIFETIME = timedelta(minutes=10)
# A challenge outlives its code, so that a new code can be requested.
CHALLENGE_RETENTION = timedelta(hours=1)
MAX_ATTEMPTS = 5


def build_challenge(
    settings: Settings,
    purpose: ChallengePurpose,
    *,
    email: str,
    user_id: UUID | None,
    device: Device | None = None,
) -> Challenge:
    return Challenge(
        user_id=user_id,
        purpose=purpose,
        rate_limit_key=compute_digest(settings, "code", purpose, email),
        **(device or Device()).model_dump(include=set(Device.model_fields)),
    )


async def issue_code(db: AsyncSession, settings: Settings, challenge: Challenge) -> Mail | None:
    """Commit a new code and return its mail, or None if the challenge has no user."""
    limit = rate_limits.RateLimit(
        challenge.rate_limit_key, settings.rate_limit_codes_per_account, rate_limits.DAY
    )
    await rate_limits.count_request(db, limit)
    code = f"{secrets.randbelow(10**6):06d}"
    challenge.code_hash = compute_digest(settings, challenge.id, code)
    challenge.attempts = 0
    challenge.sent_at = get_current_time()
    db.add(challenge)
    user = (await db.exec(select(User).where(User.id == challenge.user_id))).first()
    # A slow SMTP server must not hold a database connection.
    await db.commit()
    if user is None:
        return None
    return render_mail(challenge.purpose, user.email, user.locale, code=code)


async def send_code(
    db: AsyncSession, settings: Settings, challenge: Challenge
) -> ChallengeResponse:
    """Mail a new code directly: the queue would hold it in clear."""
    mail = await issue_code(db, settings, challenge)
    if mail is not None and not await try_send_mail(settings, mail):
        await rate_limits.refund_request(db, challenge.rate_limit_key)
        await db.commit()
        raise ApiError(503, ErrorCode.MAIL_UNAVAILABLE, "the SMTP server did not accept the mail")
    return ChallengeResponse(challenge_id=challenge.id)


async def send_code_after_response(
    db: AsyncSession, settings: Settings, challenge: Challenge, background_tasks: BackgroundTasks
) -> ChallengeResponse:
    """Like `send_code`, but neither the timing nor an SMTP failure reveals that a user exists."""
    mail = await issue_code(db, settings, challenge)
    if mail is not None:
        background_tasks.add_task(try_send_mail, settings, mail)
    return ChallengeResponse(challenge_id=challenge.id)


async def resend_code(
    db: AsyncSession, settings: Settings, challenge_id: UUID, background_tasks: BackgroundTasks
) -> ChallengeResponse:
    challenge = await lock_challenge(db, challenge_id)
    elapsed_seconds = (get_current_time() - challenge.sent_at).total_seconds()
    remaining_seconds = math.ceil(settings.code_resend_interval_seconds - elapsed_seconds)
    if remaining_seconds > 0:
        raise ApiError(
            429,
            ErrorCode.RESEND_TOO_SOON,
            f"a new code can be requested in {remaining_seconds} s",
            headers={"Retry-After": str(remaining_seconds)},
        )
    if challenge.purpose == ChallengePurpose.RESET_PASSWORD:
        return await send_code_after_response(db, settings, challenge, background_tasks)
    return await send_code(db, settings, challenge)


async def consume_code(
    db: AsyncSession,
    settings: Settings,
    purpose: ChallengePurpose,
    confirmation: CodeConfirmation,
    *,
    user_id: UUID | None = None,
) -> tuple[User, Device]:
    """Delete the challenge if the code is right, and return its user and device.

    The row lock serializes parallel guesses. A signed-in route passes its caller as `user_id`.
    """
    challenge = await lock_challenge(db, confirmation.challenge_id)
    if challenge.purpose != purpose or user_id not in (None, challenge.user_id):
        raise build_not_found_error(challenge.id)
    if challenge.attempts >= MAX_ATTEMPTS:
        raise build_attempts_error()
    if get_current_time() - challenge.sent_at > CODE_LIFETIME:
        raise ApiError(410, ErrorCode.CODE_EXPIRED, f"code is older than {CODE_LIFETIME}")

    code_hash = compute_digest(settings, challenge.id, confirmation.code)
    if not hmac.compare_digest(code_hash, challenge.code_hash) or challenge.user_id is None:
        challenge.attempts += 1
        # The error rolls the transaction back, and the attempt must count.
        await db.commit()
        if challenge.attempts >= MAX_ATTEMPTS:
            raise build_attempts_error()
        raise ApiError(400, ErrorCode.WRONG_CODE, "code is wrong")

    await db.delete(challenge)
    await rate_limits.reset_window(db, challenge.rate_limit_key)
    user = await db.get_one(User, challenge.user_id)
    # A right code proves access to the mailbox, whatever its purpose.
    user.email_verified = True
    return user, Device.model_validate(challenge)


async def lock_challenge(db: AsyncSession, challenge_id: UUID) -> Challenge:
    challenge = await db.get(Challenge, challenge_id, with_for_update=True)
    if challenge is None:
        raise build_not_found_error(challenge_id)
    return challenge


def build_not_found_error(challenge_id: UUID) -> ApiError:
    return ApiError(410, ErrorCode.CHALLENGE_NOT_FOUND, f"challenge {challenge_id} does not exist")


def build_attempts_error() -> ApiError:
    return ApiError(410, ErrorCode.CODE_ATTEMPTS_EXCEEDED, f"code was wrong {MAX_ATTEMPTS} times")


async def delete_challenges(db: AsyncSession, user_id: UUID) -> None:
    await db.exec(delete(Challenge).where(col(Challenge.user_id) == user_id))


async def delete_expired_challenges(db: AsyncSession) -> None:
    cutoff = get_current_time() - CHALLENGE_RETENTION
    await db.exec(delete(Challenge).where(col(Challenge.sent_at) < cutoff))
