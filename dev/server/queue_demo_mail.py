"""Queues a user's reminder mail now, whatever the hour. Usage: `queue_demo_mail.py ADDRESS`"""

import asyncio
import sys

from sqlmodel import col, delete, select

from foredue.config import Settings
from foredue.database import create_job_engine, create_session_factory, get_current_time
from foredue.reminders.job import queue_batch
from foredue.reminders.models import MailedReminder
from foredue.reminders.recipients import Recipient
from foredue.users.models import User


async def queue_demo_mail(address: str) -> None:
    settings = Settings()
    engine = create_job_engine(settings)
    today = get_current_time().date()
    async with create_session_factory(engine).begin() as db:
        for user in (await db.exec(select(User).where(User.email == address))).all():
            await db.exec(delete(MailedReminder).where(col(MailedReminder.user_id) == user.id))
            recipient = Recipient(
                user.id, today, address, user.locale, gets_reminders=True, gets_summary=True
            )
            await queue_batch(db, settings, [recipient])
    await engine.dispose()


asyncio.run(queue_demo_mail(sys.argv[1]))
