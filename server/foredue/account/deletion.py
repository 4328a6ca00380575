"""Deletion requests, and the erasure that follows them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, exists, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.attachments import storage
from foredue.auth import challenges, sessions
from foredue.auth.context import AuthContext
from foredue.auth.models import ChallengePurpose, UserSession
from foredue.auth.passwords import confirm_password
from foredue.auth.schemas import CodeConfirmation
from foredue.config import Settings
from foredue.database import get_current_time
from foredue.event_publisher import publish_change, publish_revocation
from foredue.family.members import leave_locked_group
from foredue.family.models import Membership
from foredue.items.anonymization import anonymize_items, list_referring_owner_ids
from foredue.mail.models import QueuedMail
from foredue.mail.queue import queue_notice
from foredue.users.locks import lock_group_members
from foredue.users.models import User
from foredue.users.service import get_user, lock_user

ERASURE_DELAY = timedelta(days=14)


async def request_deletion(db: AsyncSession, user_id: UUID) -> None:
    """A repeated request starts the 14 days again, as its mail and the app announce."""
    await leave_locked_group(db, await lock_group_members(db, user_id))
    user = await get_user(db, user_id)
    user.deletion_requested_at = get_current_time()
    await challenges.delete_challenges(db, user_id)
    await sessions.revoke_all_sessions(db, user_id)
    queue_notice(db, "deletion_requested", actor=user, recipient=user)


async def request_deletion_with_code(
    context: AuthContext, confirmation: CodeConfirmation, password: str
) -> None:
    """An unverified address may be mistyped, so its mailbox alone cannot delete the account."""
    solved = await challenges.verify_code(context, [ChallengePurpose.DELETE_ACCOUNT], confirmation)
    async with context.session_factory() as db:
        user = await get_user(db, solved.user_id)
    if not user.email_verified:
        await confirm_password(context, user.id, password)
    await lock_group_members(context.db, user.id)
    await challenges.consume_challenge(context.db, solved)
    await request_deletion(context.db, user.id)


async def request_deletion_of_unreachable_accounts(db: AsyncSession) -> None:
    """Nobody can open an account that has neither an address nor a session."""
    has_session = exists().where(
        col(UserSession.user_id) == User.id, col(UserSession.revoked_at).is_(None)
    )
    await db.exec(
        update(User)
        .where(col(User.email).is_(None), col(User.deletion_requested_at).is_(None), ~has_session)
        .values(deletion_requested_at=get_current_time())
    )


async def withdraw_deletion(db: AsyncSession, user_id: UUID) -> User:
    user = await lock_user(db, user_id)
    user.deletion_requested_at = None
    await publish_change(db, [user_id])
    return user


def is_due_for_erasure() -> ColumnElement[bool]:
    return col(User.deletion_requested_at) < get_current_time() - ERASURE_DELAY


async def erase_due_accounts(db: AsyncSession, settings: Settings) -> None:
    """Commit after each account, so that an interrupted run resumes where it stopped."""
    for user_id in (await db.exec(select(User.id).where(is_due_for_erasure()))).all():
        for owner_id in await list_referring_owner_ids(db, user_id):
            await anonymize_items(db, owner_id=owner_id, user_id=user_id)
            await db.commit()
        await erase_account(db, settings, user_id)
        await db.commit()


async def erase_account(db: AsyncSession, settings: Settings, user_id: UUID) -> None:
    locked_group = await lock_group_members(db, user_id)
    result = await db.exec(select(User).where(User.id == user_id, is_due_for_erasure()))
    user = result.first()
    if user is None:
        return  # Before the lock was taken, the user withdrew the request.

    # The user may have signed in and joined a group since the request.
    await leave_locked_group(db, locked_group)
    # Without an address the erasure may be unrequested, so the account's phones keep their data.
    if user.email is not None:
        sessions.record_erasure(db, settings, user_id)
        await db.exec(delete(Membership).where(col(Membership.invited_email) == user.email))
        await db.exec(delete(QueuedMail).where(col(QueuedMail.recipient) == user.email))
    # Every other row of the user goes with it by ON DELETE CASCADE.
    await db.exec(delete(User).where(col(User.id) == user_id))
    await storage.delete_user_files(settings, user_id)
    await publish_revocation(db, user_id)
