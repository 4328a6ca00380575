"""Background jobs. Every worker schedules them, and an advisory lock lets one run at a time."""

import logging
from collections.abc import Awaitable, Callable
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func
from sqlalchemy.exc import SQLAlchemyError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.account.deletion import erase_due_accounts, request_deletion_of_unreachable_accounts
from foredue.attachments.relocation import delete_stale_directories
from foredue.attachments.storage import delete_abandoned_uploads
from foredue.auth.challenges import delete_expired_challenges
from foredue.auth.sessions import delete_expired_sessions
from foredue.config import Settings
from foredue.database import SessionFactory, get_current_time
from foredue.error_handlers import describe_error
from foredue.family.invites import delete_expired_invites
from foredue.mail.queue import send_queued_mail
from foredue.purge.service import purge_deleted_items
from foredue.purge.tombstones import trim_tombstones
from foredue.rate_limits.service import delete_expired_windows
from foredue.reminders.job import send_reminder_mail
from foredue.sync.push import delete_oldest_applied_changes

logger = logging.getLogger(__name__)

Job = Callable[[AsyncSession, Settings], Awaitable[None]]


async def delete_expired_records(db: AsyncSession, settings: Settings) -> None:
    await delete_expired_challenges(db)
    await delete_expired_invites(db)
    await delete_expired_sessions(db)
    await request_deletion_of_unreachable_accounts(db)
    await delete_expired_windows(db)
    await db.commit()
    await delete_abandoned_uploads(settings)


async def remove_due_data(db: AsyncSession, settings: Settings) -> None:
    """One job, so that a purge never waits for the lock of a user who is being erased."""
    await erase_due_accounts(db, settings)
    await purge_deleted_items(db, settings)
    await trim_tombstones(db)
    await delete_stale_directories(db, settings)
    await delete_oldest_applied_changes(db)
    await db.commit()


INTERVAL_BY_JOB: dict[Job, timedelta] = {
    send_queued_mail: timedelta(seconds=2),
    send_reminder_mail: timedelta(minutes=1),
    delete_expired_records: timedelta(minutes=10),
    remove_due_data: timedelta(hours=1),
}


async def run_job(job: Job, session_factory: SessionFactory, settings: Settings) -> None:
    """Run `job` unless another worker is running it."""
    lock = func.pg_try_advisory_xact_lock(func.hashtext(job.__name__))
    try:
        # The lock has a transaction of its own, because jobs commit as they go.
        async with session_factory() as lock_db, session_factory() as db:
            if (await lock_db.exec(select(lock))).one():
                await job(db, settings)
            await lock_db.commit()
    except SQLAlchemyError as error:
        logger.warning("Job %s failed: %s", job.__name__, describe_error(error))


def create_scheduler(session_factory: SessionFactory, settings: Settings) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job, interval in INTERVAL_BY_JOB.items():
        scheduler.add_job(
            run_job,
            "interval",
            seconds=interval.total_seconds(),
            args=(job, session_factory, settings),
            name=job.__name__,
            # Also at start-up, or frequent restarts would postpone a job for ever.
            next_run_time=get_current_time(),
            misfire_grace_time=None,
        )
    return scheduler
