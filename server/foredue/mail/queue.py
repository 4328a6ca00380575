"""Mail that is stored with the transaction that causes it, and retried until it is sent."""

import asyncio
import logging
from collections.abc import Sequence
from dataclasses import asdict
from datetime import timedelta

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.config import Settings
from foredue.database import get_current_time
from foredue.mail.models import QueuedMail
from foredue.mail.smtp import try_send_mail
from foredue.mail.templates import Mail, render_mail
from foredue.schemas import Language, format_email
from foredue.users.models import User

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=2)
MAX_RETRY_DELAY = timedelta(hours=1)
# With the delays above, about three days.
MAX_ATTEMPTS = 84
MAX_PARALLEL_DELIVERIES = 8
POLL_INTERVAL_SECONDS = 2
# Longer than the sum of one delivery's timeouts. A killed worker's messages are due again after it.
LEASE_DURATION = timedelta(minutes=10)


def queue_mail(
    db: AsyncSession, template_name: str, *, actor: User, address: str, language: Language
) -> None:
    # Collapsing whitespace stops a display name from forging paragraphs.
    name = " ".join(actor.display_name.split())
    mail = render_mail(
        template_name, address, language, name=name, email=format_email(actor.email or "")
    )
    db.add(QueuedMail(actor_id=actor.id, **asdict(mail)))


def queue_notice(db: AsyncSession, template_name: str, *, actor: User, recipient: User) -> None:
    if recipient.email is not None:
        queue_mail(
            db, template_name, actor=actor, address=recipient.email, language=recipient.locale
        )


async def send_queued_mail(db: AsyncSession, settings: Settings) -> None:
    """Send what is due, several messages at a time, so that a slow one delays no other."""
    queued_by_delivery: dict[asyncio.Task[bool], QueuedMail] = {}
    while True:
        for queued in await lease_due_mail(db, MAX_PARALLEL_DELIVERIES - len(queued_by_delivery)):
            mail = Mail(queued.recipient, queued.subject, queued.body, queued.unsubscribe_url)
            queued_by_delivery[asyncio.create_task(try_send_mail(settings, mail))] = queued
        await db.commit()
        if not queued_by_delivery:
            return
        finished_deliveries, _ = await asyncio.wait(
            queued_by_delivery, timeout=POLL_INTERVAL_SECONDS, return_when=asyncio.FIRST_COMPLETED
        )
        for delivery in finished_deliveries:
            await record_attempt(db, queued_by_delivery.pop(delivery), is_sent=delivery.result())
            # Holding one row's lock while waiting for another's deadlocks with an account erasure.
            await db.commit()


async def lease_due_mail(db: AsyncSession, max_count: int) -> Sequence[QueuedMail]:
    """Postpone and return due messages. SKIP LOCKED gives each message to one worker."""
    now = get_current_time()
    result = await db.exec(
        select(QueuedMail)
        .where(QueuedMail.next_attempt_at <= now)
        .order_by(col(QueuedMail.next_attempt_at))
        .limit(max_count)
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    )
    due_mail = result.all()
    for queued in due_mail:
        queued.attempts += 1
        queued.next_attempt_at = now + LEASE_DURATION
    return due_mail


async def record_attempt(db: AsyncSession, queued: QueuedMail, *, is_sent: bool) -> None:
    is_this_mail = col(QueuedMail.id) == queued.id
    if not is_sent and queued.attempts < MAX_ATTEMPTS:
        next_attempt_at = get_current_time() + get_retry_delay(queued.attempts)
        await db.exec(
            update(QueuedMail).where(is_this_mail).values(next_attempt_at=next_attempt_at)
        )
        return
    if not is_sent:
        logger.error("Mail %s was dropped after %d attempts", queued.id, queued.attempts)
    await db.exec(delete(QueuedMail).where(is_this_mail))


def get_retry_delay(attempts: int) -> timedelta:
    seconds = FIRST_RETRY_DELAY.total_seconds() * 2 ** (attempts - 1)
    return timedelta(seconds=min(seconds, MAX_RETRY_DELAY.total_seconds()))
