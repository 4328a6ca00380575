"""Deletion requests, and the erasure that follows them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.attachments import storage
from foredue.auth import challenges, sessions
from foredue.config import Settings
from foredue.database import get_current_time
from foredue.events.publisher import publish_change, publish_revocation
from foredue.family.locks import lock_group_members
from foredue.family.members import leave_locked_group
from foredue.family.models import Membership
from foredue.items.anonymization import anonymize_items, list_referring_owner_ids
from foredue.mail.models import QueuedMail
from foredue.mail.queue import queue_notice
from foredue.users.models import User
from foredue.users.security import confirm_password
from foredue.users.service import get_user, lock_user

ERASURE_DELAY = timedelta(days=14)


async def request_deletion(
    db: AsyncSession, settings: Settings, user_id: UUID, password: str
) -> None:
    await confirm_password(db, settings, user_id, password)
    await leave_locked_group(db, await lock_group_members(db, user_id))
    user = await get_user(db, user_id)
    user.deletion_requested_at = user.deletion_requested_at or get_current_time()
    await challenges.delete_challenges(db, user_id)
    await sessions.revoke_all_sessions(db, user_id)
    queue_notice(db, "deletion_requested", actor=user, recipient=user)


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
    result = await db.exec(select(User.email).where(User.id == user_id, is_due_for_erasure()))
    email = result.first()
    if email is None:
        return  # Before the lock was taken, the user withdrew the request.

    # The user may have signed in and joined a group since the request.
    await leave_locked_group(db, locked_group)
    await db.exec(delete(Membership).where(col(Membership.invited_email) == email))
    await db.exec(delete(QueuedMail).where(col(QueuedMail.recipient) == email))
    # Every other row of the user goes with it by ON DELETE CASCADE.
    await db.exec(delete(User).where(col(User.id) == user_id))
    await storage.delete_user_files(settings, user_id)
    await publish_revocation(db, user_id)
