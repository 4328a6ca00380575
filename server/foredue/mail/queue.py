"""Mail that is stored with the transaction that causes it, and retried until it is sent."""

import logging
from dataclasses import asdict
from datetime import timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.config import Settings
from foredue.database import get_current_time
from foredue.mail.models import QueuedMail
from foredue.mail.smtp import try_send_mail
from foredue.mail.templates import Mail, render_mail
from foredue.schemas import Language
from foredue.users.models import User

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=2)
MAX_RETRY_DELAY = timedelta(hours=1)
# With the delays above, about three days.
MAX_ATTEMPTS = 84


def queue_mail(
    db: AsyncSession, template_name: str, *, actor: User, address: str, language: Language
) -> None:
    # Collapsing whitespace stops a display name from forging paragraphs.
    name = " ".join(actor.display_name.split())
    mail = render_mail(template_name, address, language, name=name, email=actor.email)
    db.add(QueuedMail(actor_id=actor.id, **asdict(mail)))


def queue_notice(db: AsyncSession, template_name: str, *, actor: User, recipient: User) -> None:
    queue_mail(db, template_name, actor=actor, address=recipient.email, language=recipient.locale)


async def send_queued_mail(db: AsyncSession, settings: Settings) -> None:
    """Send what is due, one transaction per mail. SKIP LOCKED gives each mail to one worker."""
    select_next = (
        select(QueuedMail)
        .where(QueuedMail.next_attempt_at <= get_current_time())
        .order_by(col(QueuedMail.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while queued := (await db.exec(select_next)).first():
        queued.attempts += 1
        if await try_send_mail(settings, Mail(queued.recipient, queued.subject, queued.body)):
            await db.delete(queued)
        elif queued.attempts >= MAX_ATTEMPTS:
            logger.error("Mail %s was dropped after %d attempts", queued.id, queued.attempts)
            await db.delete(queued)
        else:
            queued.next_attempt_at = get_current_time() + get_retry_delay(queued.attempts)
        await db.commit()


def get_retry_delay(attempts: int) -> timedelta:
    seconds = FIRST_RETRY_DELAY.total_seconds() * 2 ** (attempts - 1)
    return timedelta(seconds=min(seconds, MAX_RETRY_DELAY.total_seconds()))
