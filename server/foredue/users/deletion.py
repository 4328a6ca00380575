"""Deletion requests, and the erasure that follows them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from foredue.attachments import storage
from foredue.auth import challenges, sessions
from foredue.config import Settings
from foredue.database import get_current_time
from foredue.events.publisher import publish_change, publish_revocation
from foredue.family.household import lock_household
from foredue.family.members import leave_household
from foredue.family.models import Membership
from foredue.items.models import HistoryEntry, Item
from foredue.mail.models import QueuedMail
from foredue.mail.queue import queue_notice
from foredue.sync.revisions import renew_items
from foredue.users.models import User
from foredue.users.security import confirm_password
from foredue.users.service import get_user, lock_user

ERASURE_DELAY = timedelta(days=14)


async def request_deletion(
    db: AsyncSession, settings: Settings, user_id: UUID, password: str
) -> None:
    await confirm_password(db, settings, user_id, password)
    await leave_household(db, await lock_household(db, user_id))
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
        await anonymize_history(db, user_id)
        await erase_account(db, settings, user_id)
        await db.commit()


def select_owners_of_edited_items(user_id: UUID) -> SelectOfScalar[UUID]:
    return (
        select(Item.owner_id)
        .join(HistoryEntry)
        .where(HistoryEntry.user_id == user_id, Item.owner_id != user_id)
        .distinct()
    )


async def anonymize_history(db: AsyncSession, user_id: UUID) -> None:
    """Remove the user from the history of others' items, each under its own household's lock."""
    is_authored = col(HistoryEntry.user_id) == user_id
    for owner_id in (await db.exec(select_owners_of_edited_items(user_id))).all():
        household = await lock_household(db, owner_id)
        items = await db.exec(
            update(HistoryEntry)
            .where(
                is_authored, col(HistoryEntry.item_id) == Item.id, col(Item.owner_id) == owner_id
            )
            .values(user_id=None)
            .returning(col(Item.id), col(Item.group_id))
        )
        await renew_items(db, household, owner_id, dict(items.all()))
        await db.commit()


async def erase_account(db: AsyncSession, settings: Settings, user_id: UUID) -> None:
    household = await lock_household(db, user_id)
    has_new_history = select_owners_of_edited_items(user_id).exists()
    result = await db.exec(
        select(User.email).where(User.id == user_id, is_due_for_erasure(), ~has_new_history)
    )
    email = result.first()
    if email is None:
        return  # Before the lock was taken, the user withdrew the request or edited an item.

    # The user may have signed in and joined a group since the request.
    await leave_household(db, household)
    await db.exec(delete(Membership).where(col(Membership.invited_email) == email))
    await db.exec(delete(QueuedMail).where(col(QueuedMail.recipient) == email))
    # Every other row of the user goes with it by ON DELETE CASCADE.
    await db.exec(delete(User).where(col(User.id) == user_id))
    await storage.delete_user_files(settings, user_id)
    await publish_revocation(db, user_id)
