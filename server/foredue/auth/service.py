"""The ways to obtain a session: sign-up, sign-in and password reset."""

from fastapi import BackgroundTasks
from sqlalchemy.exc import IntegrityError
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.auth import challenges, passwords, sessions
from foredue.auth.models import ChallengePurpose
from foredue.auth.schemas import (
    ChallengeResponse,
    CodeConfirmation,
    PasswordResetConfirmation,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
)
from foredue.config import Settings
from foredue.digests import compute_digest
from foredue.errors import ApiError, ErrorCode
from foredue.rate_limits import service as rate_limits
from foredue.schemas import Language
from foredue.users.models import User
from foredue.users.security import replace_password
from foredue.users.service import find_user_by_email, lock_user


async def count_client_request(
    db: AsyncSession, settings: Settings, action: str, client_address: str, max_count: int
) -> None:
    key = compute_digest(settings, action, client_address)
    await rate_limits.count_request(db, rate_limits.RateLimit(key, max_count, rate_limits.HOUR))
    await db.commit()


async def sign_up(
    db: AsyncSession, settings: Settings, request: SignUpRequest, client_address: str
) -> SessionResponse:
    max_count = settings.rate_limit_sign_up_per_ip
    await count_client_request(db, settings, "sign_up", client_address, max_count)
    user = User(
        email=request.email,
        password_hash=await passwords.hash_password(request.password),
        display_name=request.display_name,
        locale=request.locale or Language.EN,
    )
    db.add(user)
    try:
        await db.flush()
    except IntegrityError:
        raise ApiError(409, ErrorCode.EMAIL_TAKEN, "email already has an account") from None
    return await sessions.create_session(db, settings, user, request)


async def sign_in(
    db: AsyncSession, settings: Settings, request: SignInRequest, client_address: str
) -> SessionResponse | ChallengeResponse:
    max_count = settings.rate_limit_sign_in_per_ip
    await count_client_request(db, settings, "sign_in", client_address, max_count)
    credentials_error = ApiError(403, ErrorCode.INVALID_CREDENTIALS, "email or password is wrong")
    user = await find_user_by_email(db, request.email)
    password_hash = user.password_hash if user else None
    is_correct = await passwords.verify_password(
        db, settings, email=request.email, password=request.password, password_hash=password_hash
    )
    if user is None or not is_correct:
        raise credentials_error

    # A password change during the slow verification must not leave this session alive.
    user = await lock_user(db, user.id)
    if user.password_hash != password_hash:
        raise credentials_error

    if request.locale and user.language_override is None:
        user.locale = request.locale
    if not user.two_factor_enabled:
        return await sessions.create_session(db, settings, user, request)
    challenge = challenges.build_challenge(
        settings, ChallengePurpose.SIGN_IN, email=user.email, user_id=user.id, device=request
    )
    return await challenges.send_code(db, settings, challenge)


async def verify_sign_in_code(
    db: AsyncSession, settings: Settings, confirmation: CodeConfirmation
) -> SessionResponse:
    user, device = await challenges.consume_code(
        db, settings, ChallengePurpose.SIGN_IN, confirmation
    )
    return await sessions.create_session(db, settings, user, device)


async def request_password_reset(
    db: AsyncSession,
    settings: Settings,
    email: str,
    client_address: str,
    background_tasks: BackgroundTasks,
) -> ChallengeResponse:
    max_count = settings.rate_limit_password_reset_per_ip
    await count_client_request(db, settings, "password_reset", client_address, max_count)
    user = await find_user_by_email(db, email)
    challenge = challenges.build_challenge(
        settings, ChallengePurpose.RESET_PASSWORD, email=email, user_id=user.id if user else None
    )
    return await challenges.send_code_after_response(db, settings, challenge, background_tasks)


async def confirm_password_reset(
    db: AsyncSession, settings: Settings, confirmation: PasswordResetConfirmation
) -> SessionResponse:
    user, _ = await challenges.consume_code(
        db, settings, ChallengePurpose.RESET_PASSWORD, confirmation
    )
    await replace_password(db, user, confirmation.new_password)
    await rate_limits.reset_window(db, passwords.build_password_limit(settings, user.email).key)
    return await sessions.create_session(db, settings, user, confirmation)
