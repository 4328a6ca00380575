"""The address, the password and the 2FA setting of a signed-in user."""

from uuid import UUID

from foredue.auth import challenges, delivery, passwords, registration
from foredue.auth.context import AuthContext
from foredue.auth.models import ChallengePurpose
from foredue.auth.schemas import ChallengeResponse, CodeConfirmation
from foredue.auth.sessions import Caller
from foredue.errors import ErrorCode
from foredue.event_publisher import publish_change
from foredue.mail.queue import queue_notice
from foredue.users.models import User
from foredue.users.schemas import EmailChangeRequest, PasswordChangeRequest
from foredue.users.service import find_user_by_email, get_user, lock_user, require_email


async def change_password(
    context: AuthContext, caller: Caller, request: PasswordChangeRequest
) -> None:
    # A request that is repeated after a lost response finds the new password already stored.
    confirmed_user = await passwords.confirm_password(
        context, caller.user_id, request.current_password, request.new_password
    )
    password_hash = await passwords.hash_password(request.new_password)
    user = await passwords.lock_confirmed_user(context.db, confirmed_user, ErrorCode.WRONG_PASSWORD)
    await passwords.replace_password(
        context.db, user, password_hash, kept_session_id=caller.session_id
    )


async def request_code(
    context: AuthContext, user_id: UUID, purpose: ChallengePurpose
) -> ChallengeResponse:
    async with context.session_factory.begin() as db:
        email = require_email(await lock_user(db, user_id))
        challenge = challenges.build_challenge(
            context.settings, purpose, email=email, user_id=user_id
        )
        issued = await challenges.reuse_or_issue_code(db, context.settings, challenge)
    return await delivery.deliver_code(context, issued)


async def confirm_code(
    context: AuthContext, user_id: UUID, purpose: ChallengePurpose, confirmation: CodeConfirmation
) -> User:
    """Mark the address as verified, whatever `purpose` the code was mailed for."""
    solved = await challenges.verify_code(context, [purpose], confirmation, user_id=user_id)
    user = await challenges.consume_challenge(context.db, solved)
    user.email_verified = True
    await publish_change(context.db, [user_id])
    return user


async def enable_two_factor(
    context: AuthContext, user_id: UUID, confirmation: CodeConfirmation
) -> User:
    user = await confirm_code(context, user_id, ChallengePurpose.ENABLE_TWO_FACTOR, confirmation)
    user.two_factor_enabled = True
    return user


async def disable_two_factor(context: AuthContext, user_id: UUID, password: str) -> User:
    await passwords.confirm_password(context, user_id, password)
    user = await get_user(context.db, user_id)
    if user.two_factor_enabled:
        user.two_factor_enabled = False
        queue_notice(context.db, "two_factor_disabled", actor=user, recipient=user)
        await publish_change(context.db, [user_id])
    return user


async def request_email_change(
    context: AuthContext, user_id: UUID, request: EmailChangeRequest
) -> ChallengeResponse:
    confirmed_user = await passwords.confirm_password(context, user_id, request.password)
    challenge = challenges.build_challenge(
        context.settings, ChallengePurpose.CHANGE_EMAIL, email=request.email, user_id=user_id
    )
    async with context.session_factory.begin() as db:
        await passwords.lock_confirmed_user(db, confirmed_user, ErrorCode.WRONG_PASSWORD)
        holder = await find_user_by_email(db, request.email)
        if holder is not None and holder.email_verified:
            raise registration.build_email_taken_error()
        issued = await challenges.reuse_or_issue_code(db, context.settings, challenge)
    return await delivery.deliver_code(context, issued)


async def confirm_email_change(
    context: AuthContext, user_id: UUID, confirmation: CodeConfirmation
) -> User:
    db = context.db
    solved = await challenges.verify_code(
        context, [ChallengePurpose.CHANGE_EMAIL], confirmation, user_id=user_id
    )
    user = await challenges.consume_challenge(db, solved)
    holder = await find_user_by_email(db, solved.email, for_update=True)
    if holder is not None and not holder.email_verified:
        await registration.release_unverified_email(db, holder)
    if user.email_verified:
        queue_notice(db, "email_changed", actor=user, recipient=user)
    user.email = solved.email
    user.email_verified = True
    await registration.save_with_unique_email(db, user)
    # The codes in the previous mailbox must not reset the password.
    await challenges.delete_challenges(db, user_id)
    await publish_change(db, [user_id])
    return user
