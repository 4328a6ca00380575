"""Mailed one-time codes: issuing, checking and consuming them. `delivery` sends them."""

import hmac
import math
import secrets
from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.auth.context import AuthContext
from foredue.auth.models import Challenge, ChallengePurpose
from foredue.auth.schemas import ChallengeResponse, CodeConfirmation, Device
from foredue.config import Settings
from foredue.database import get_current_time
from foredue.digests import compute_digest
from foredue.errors import ApiError, ErrorCode
from foredue.mail.templates import Mail, render_mail
from foredue.rate_limits import service as rate_limits
from foredue.users.models import User
from foredue.users.service import lock_user

CODE_LIFETIME = timedelta(minutes=10)
# A challenge outlives its code, so that a new code can be requested.
CHALLENGE_RETENTION = timedelta(hours=1)
MAX_ATTEMPTS = 5
SHORT_CODE_LENGTH = 6
# Past an address's daily limit, codes become too long to guess. A refusal would let anyone who
# knows the address lock its owner out.
LONG_CODE_LENGTH = 12


@dataclass(frozen=True)
class IssuedCode:
    challenge: Challenge
    # None if the challenge has no user, or if its earlier code is still valid.
    mail: Mail | None


def build_challenge(
    settings: Settings,
    purpose: ChallengePurpose,
    *,
    email: str,
    user_id: UUID | None,
    client_address: str | None = None,
    device: Device | None = None,
) -> Challenge:
    """Pass `client_address` for a requester without a session, who then limits only themselves."""
    requester = (email, client_address) if client_address else (user_id,)
    return Challenge(
        user_id=user_id,
        purpose=purpose,
        email=email if user_id else None,
        requester_key=compute_digest(settings, "code_requester", purpose, *requester),
        recipient_key=compute_digest(settings, "code_recipient", purpose, email),
        **(device or Device()).model_dump(include=set(Device.model_fields)),
    )


async def reuse_or_issue_code(
    db: AsyncSession, settings: Settings, challenge: Challenge
) -> IssuedCode:
    """Repeating a request leaves the code that is already in the mailbox valid."""
    result = await db.exec(
        select(Challenge).where(
            Challenge.requester_key == challenge.requester_key,
            Challenge.recipient_key == challenge.recipient_key,
            Challenge.user_id == challenge.user_id,
            Challenge.device_name == challenge.device_name,
            Challenge.attempts < MAX_ATTEMPTS,
            Challenge.sent_at > get_current_time() - CODE_LIFETIME,
        )
    )
    if pending_challenge := result.first():
        return IssuedCode(pending_challenge, mail=None)
    return await issue_code(db, settings, challenge)


async def issue_code(db: AsyncSession, settings: Settings, challenge: Challenge) -> IssuedCode:
    limit = rate_limits.RateLimit(
        challenge.requester_key, settings.rate_limit_codes_per_requester, rate_limits.HOUR
    )
    await rate_limits.count_request(db, limit)
    usage = await rate_limits.increment_request_count(db, challenge.recipient_key, rate_limits.DAY)
    is_short = usage.request_count <= settings.rate_limit_codes_per_account
    challenge.code_length = SHORT_CODE_LENGTH if is_short else LONG_CODE_LENGTH
    code = str(secrets.randbelow(10**challenge.code_length)).zfill(challenge.code_length)
    challenge.code_hash = compute_digest(settings, challenge.id, code)
    challenge.attempts = 0
    challenge.sent_at = get_current_time()
    db.add(challenge)

    user = (await db.exec(select(User).where(User.id == challenge.user_id))).first()
    if user is None or challenge.email is None:
        return IssuedCode(challenge, mail=None)
    template_name = get_template_name(challenge.purpose, user)
    return IssuedCode(
        challenge, render_mail(template_name, challenge.email, user.locale, code=code)
    )


def get_template_name(purpose: ChallengePurpose, user: User) -> str:
    match purpose:
        case ChallengePurpose.THROTTLED_SIGN_IN:
            return "sign_in"
        case ChallengePurpose.CHANGE_EMAIL:
            return "verify_email"
        case ChallengePurpose.RESET_PASSWORD if not user.email_verified:
            return "claim_email"
        case _:
            return purpose


async def reissue_code(db: AsyncSession, settings: Settings, challenge_id: UUID) -> IssuedCode:
    challenge = await lock_challenge(db, challenge_id)
    if remaining_seconds := get_resend_delay(settings, challenge):
        raise ApiError(
            429,
            ErrorCode.RESEND_TOO_SOON,
            f"a new code can be requested in {remaining_seconds} s",
            headers={"Retry-After": str(remaining_seconds)},
        )
    return await issue_code(db, settings, challenge)


async def discard_unsent_code(db: AsyncSession, challenge: Challenge) -> None:
    """Expire the code, so that it is not reused, and take it out of the rate limits."""
    await db.exec(
        update(Challenge)
        .where(col(Challenge.id) == challenge.id)
        .values(sent_at=get_current_time() - CODE_LIFETIME)
    )
    await rate_limits.decrement_request_count(db, challenge.requester_key)
    await rate_limits.decrement_request_count(db, challenge.recipient_key)


def get_resend_delay(settings: Settings, challenge: Challenge) -> int:
    elapsed_seconds = (get_current_time() - challenge.sent_at).total_seconds()
    return max(0, math.ceil(settings.code_resend_interval_seconds - elapsed_seconds))


def build_challenge_response(settings: Settings, challenge: Challenge) -> ChallengeResponse:
    return ChallengeResponse(
        challenge_id=challenge.id,
        code_length=challenge.code_length,
        resend_after_seconds=get_resend_delay(settings, challenge),
    )


@dataclass(frozen=True)
class SolvedChallenge:
    challenge: Challenge
    user_id: UUID
    email: str


async def verify_code(
    context: AuthContext,
    purposes: Collection[ChallengePurpose],
    confirmation: CodeConfirmation,
    *,
    user_id: UUID | None = None,
) -> SolvedChallenge:
    """Count a wrong code and raise. A signed-in route passes its caller as `user_id`."""
    async with context.session_factory.begin() as db:
        # The row lock serializes parallel guesses.
        challenge = await lock_challenge(db, confirmation.challenge_id)
        if challenge.purpose not in purposes or user_id not in (None, challenge.user_id):
            raise build_not_found_error(challenge.id)
        if challenge.attempts >= MAX_ATTEMPTS:
            raise build_attempts_error()
        if get_current_time() - challenge.sent_at > CODE_LIFETIME:
            raise ApiError(410, ErrorCode.CODE_EXPIRED, f"code is older than {CODE_LIFETIME}")

        code_hash = compute_digest(context.settings, challenge.id, confirmation.code)
        is_correct = hmac.compare_digest(code_hash, challenge.code_hash)
        if is_correct and challenge.user_id and challenge.email:
            return SolvedChallenge(challenge, challenge.user_id, challenge.email)
        challenge.attempts += 1
    if challenge.attempts >= MAX_ATTEMPTS:
        raise build_attempts_error()
    raise ApiError(400, ErrorCode.WRONG_CODE, "code is wrong")


async def consume_challenge(db: AsyncSession, solved: SolvedChallenge) -> User:
    """Delete the challenge and return its user, locked. Only one of parallel requests succeeds."""
    user = await lock_user(db, solved.user_id)
    if solved.challenge.purpose != ChallengePurpose.CHANGE_EMAIL and user.email != solved.email:
        raise build_not_found_error(solved.challenge.id)
    await db.delete(await lock_challenge(db, solved.challenge.id))
    await rate_limits.reset_window(db, solved.challenge.requester_key)
    await rate_limits.reset_window(db, solved.challenge.recipient_key)
    return user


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
