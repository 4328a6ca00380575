"""Sign-up and password reset. The reset of an unverified address also creates an account."""

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.auth import challenges, delivery, passwords, sessions
from foredue.auth.context import AuthContext
from foredue.auth.models import ChallengePurpose
from foredue.auth.schemas import PasswordResetConfirmation, SessionResponse, SignUpRequest
from foredue.auth.sign_in import reset_sign_in_limits
from foredue.errors import ApiError, ErrorCode
from foredue.event_publisher import publish_change
from foredue.schemas import Language
from foredue.users.models import CalendarFeed, User


async def sign_up(context: AuthContext, request: SignUpRequest) -> SessionResponse:
    db, settings = context.db, context.settings
    await context.count_request("sign_up", settings.rate_limit_sign_up_per_ip)
    user = User(
        email=request.email,
        password_hash=await passwords.hash_password(request.password),
        display_name=request.display_name,
        locale=request.locale or Language.EN,
    )
    await save_with_unique_email(db, user)
    challenge = challenges.build_challenge(
        settings, ChallengePurpose.VERIFY_EMAIL, email=request.email, user_id=user.id
    )
    issued = await challenges.issue_code(db, settings, challenge)
    context.background_tasks.add_task(delivery.try_deliver_code, context, issued)
    return await sessions.create_session(db, settings, user, request)


async def save_with_unique_email(db: AsyncSession, user: User) -> None:
    db.add(user)
    try:
        await db.flush()
    except IntegrityError:
        raise build_email_taken_error() from None


def build_email_taken_error() -> ApiError:
    return ApiError(409, ErrorCode.EMAIL_TAKEN, "email already has an account")


async def confirm_password_reset(
    context: AuthContext, confirmation: PasswordResetConfirmation
) -> SessionResponse:
    db = context.db
    solved = await challenges.verify_code(context, [ChallengePurpose.RESET_PASSWORD], confirmation)
    password_hash = await passwords.hash_password(confirmation.new_password)
    user = await challenges.consume_challenge(db, solved)
    if user.email_verified:
        await passwords.replace_password(db, user, password_hash)
        # Whoever knew the old password may have created the feed.
        await db.exec(delete(CalendarFeed).where(col(CalendarFeed.user_id) == user.id))
    else:
        await release_unverified_email(db, user)
        user = User(
            email=solved.email,
            email_verified=True,
            password_hash=password_hash,
            display_name=solved.email.partition("@")[0],
            locale=user.locale,
        )
        await save_with_unique_email(db, user)
    await reset_sign_in_limits(context, db, solved.email)
    return await sessions.create_session(db, context.settings, user, confirmation)


async def release_unverified_email(db: AsyncSession, user: User) -> None:
    """Free the address for the mailbox's owner, who may not be the person who registered it.

    The account keeps its contents and its sessions, and can set another address.
    """
    user.email = None
    await db.flush()
    await challenges.delete_challenges(db, user.id)
    await publish_change(db, [user.id])
