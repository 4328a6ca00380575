"""Sign-in with a password, and the code that may follow it."""

from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.auth import challenges, delivery, passwords, sessions
from foredue.auth.context import AuthContext
from foredue.auth.models import Challenge, ChallengePurpose
from foredue.auth.schemas import (
    ChallengeResponse,
    CodeConfirmation,
    Device,
    SessionResponse,
    SignInRequest,
)
from foredue.config import Settings
from foredue.digests import compute_digest
from foredue.errors import ApiError, ErrorCode
from foredue.rate_limits import service as rate_limits
from foredue.users.models import User
from foredue.users.service import find_user_by_email


def build_account_key(settings: Settings, email: str) -> str:
    return compute_digest(settings, "sign_in_account", email)


async def sign_in(
    context: AuthContext, request: SignInRequest
) -> SessionResponse | ChallengeResponse:
    settings = context.settings
    await context.count_request("sign_in", settings.rate_limit_sign_in_per_ip)
    client_limit = passwords.build_password_limit(settings, request.email, context.client_address)
    async with context.session_factory.begin() as db:
        await rate_limits.count_request(db, client_limit)
        account_key = build_account_key(settings, request.email)
        usage = await rate_limits.increment_request_count(db, account_key, rate_limits.DAY)
        user = await find_user_by_email(db, request.email)
    if user is not None and user.password_hash is None:
        raise ApiError(403, ErrorCode.PASSWORD_RESET_REQUIRED, "the account has no password")

    if not await passwords.verify_password(request.password, user.password_hash if user else None):
        user = None
    if usage.request_count > settings.rate_limit_passwords_per_account:
        return await request_throttled_code(context, request, user)
    if user is None:
        raise ApiError(403, ErrorCode.INVALID_CREDENTIALS, "email or password is wrong")
    if user.two_factor_enabled:
        return await request_two_factor_code(context, request, user)
    user = await accept_password(context, context.db, request, user)
    return await sessions.create_session(context.db, settings, user, request)


async def accept_password(
    context: AuthContext, db: AsyncSession, request: SignInRequest, confirmed_user: User
) -> User:
    user = await passwords.lock_confirmed_user(db, confirmed_user, ErrorCode.INVALID_CREDENTIALS)
    await reset_sign_in_limits(context, db, request.email)
    if request.locale and user.language_override is None:
        user.locale = request.locale
    return user


async def reset_sign_in_limits(context: AuthContext, db: AsyncSession, email: str) -> None:
    client_limit = passwords.build_password_limit(context.settings, email, context.client_address)
    await rate_limits.reset_window(db, client_limit.key)
    await rate_limits.reset_window(db, build_account_key(context.settings, email))


def build_sign_in_challenge(
    context: AuthContext, purpose: ChallengePurpose, request: SignInRequest, user: User | None
) -> Challenge:
    return challenges.build_challenge(
        context.settings,
        purpose,
        email=request.email,
        user_id=user.id if user else None,
        client_address=context.client_address,
        device=request,
    )


async def request_two_factor_code(
    context: AuthContext, request: SignInRequest, user: User
) -> ChallengeResponse:
    challenge = build_sign_in_challenge(context, ChallengePurpose.SIGN_IN, request, user)
    async with context.session_factory.begin() as db:
        await accept_password(context, db, request, user)
        issued = await challenges.reuse_or_issue_code(db, context.settings, challenge)
    return await delivery.deliver_code(context, issued)


async def request_throttled_code(
    context: AuthContext, request: SignInRequest, user: User | None
) -> ChallengeResponse:
    """Answer a right and a wrong password alike, and mail a code only for the right one.

    Further guesses then reveal nothing, while the owner can still sign in. A reused challenge
    would reveal the right password by its id, so each request gets a new one.
    """
    challenge = build_sign_in_challenge(context, ChallengePurpose.THROTTLED_SIGN_IN, request, user)
    async with context.session_factory.begin() as db:
        if user is not None:
            await passwords.lock_confirmed_user(db, user, ErrorCode.INVALID_CREDENTIALS)
        issued = await challenges.issue_code(db, context.settings, challenge)
    return await delivery.deliver_code(context, issued)


async def verify_sign_in_code(
    context: AuthContext, confirmation: CodeConfirmation
) -> SessionResponse:
    purposes = [ChallengePurpose.SIGN_IN, ChallengePurpose.THROTTLED_SIGN_IN]
    solved = await challenges.verify_code(context, purposes, confirmation)
    user = await challenges.consume_challenge(context.db, solved)
    user.email_verified = True
    await reset_sign_in_limits(context, context.db, solved.email)
    device = Device.model_validate(solved.challenge)
    return await sessions.create_session(context.db, context.settings, user, device)
