"""Makes a database that was restored from a backup safe to serve.

The backup may predate a removal from a group, a revocation, a new password or the withdrawal of a
deletion. Nothing tells which, so every grant of access ends and every deletion period restarts.
"""

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.auth.models import Challenge, UserSession
from foredue.database import get_current_time
from foredue.epoch import rotate_epoch
from foredue.family.members import unshare_matching_items
from foredue.family.models import FamilyGroup
from foredue.items.models import Item
from foredue.mail.models import QueuedMail
from foredue.mail.queue import queue_notice
from foredue.users.models import CalendarFeed, User


async def secure_restored_database(db: AsyncSession) -> None:
    await rotate_epoch(db)
    await dissolve_all_groups(db)
    await invalidate_credentials(db)
    await restart_deletion_periods(db)
    await queue_restore_notices(db)


async def dissolve_all_groups(db: AsyncSession) -> None:
    # No revisions are needed: the new epoch makes every phone pull from the start.
    await unshare_matching_items(db, col(Item.group_id).is_not(None))
    await db.exec(delete(FamilyGroup))


async def invalidate_credentials(db: AsyncSession) -> None:
    # A deleted session answers `server_restored`, which keeps the phone's data. Sessions that were
    # revoked before the backup stay, so that a lost phone is still told to erase.
    await db.exec(delete(UserSession).where(col(UserSession.revoked_at).is_(None)))
    await db.exec(delete(Challenge))
    await db.exec(delete(CalendarFeed))
    await db.exec(update(User).values(password_hash=None))


async def restart_deletion_periods(db: AsyncSession) -> None:
    now = get_current_time()
    is_pending = col(User.deletion_requested_at).is_not(None)
    await db.exec(update(User).where(is_pending).values(deletion_requested_at=now))
    await db.exec(update(Item).where(col(Item.deleted_at).is_not(None)).values(deleted_at=now))


async def queue_restore_notices(db: AsyncSession) -> None:
    # What the backup had queued has been sent since.
    await db.exec(delete(QueuedMail))
    for user in (await db.exec(select(User))).all():
        queue_notice(db, "server_restored", actor=user, recipient=user)
        if user.deletion_requested_at:
            queue_notice(db, "deletion_requested", actor=user, recipient=user)
