"""Queues reminder mail. A user's claim, records and mail commit together, so none is sent twice."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlmodel import col, delete, insert
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.config import Settings
from foredue.database import dump_json, execute_sql, get_current_time
from foredue.mail.models import QueuedMail
from foredue.mail.queue import MAX_RETRY_DELAY
from foredue.reminders.models import MailedReminder
from foredue.reminders.preferences import build_unsubscribe_url
from foredue.reminders.recipients import Recipient, claim_recipients, list_due_users
from foredue.reminders.rendering import render_reminder_mail
from foredue.reminders.selection import EntriesByUser, select_reminders, select_summaries

BATCH_SIZE = 200
RECORD_RETENTION = timedelta(days=30)


async def send_reminder_mail(db: AsyncSession, settings: Settings) -> None:
    await withdraw_undeliverable_mail(db)
    await queue_reminder_mail(db, settings, get_current_time())


async def queue_reminder_mail(db: AsyncSession, settings: Settings, now: datetime) -> None:
    """Commit after each batch, so that an interrupted run resumes where it stopped."""
    has_expired = col(MailedReminder.event_date) < now.date() - RECORD_RETENTION
    await db.exec(delete(MailedReminder).where(has_expired))
    await db.commit()
    due_users = await list_due_users(db, now)
    for start in range(0, len(due_users), BATCH_SIZE):
        recipients = await claim_recipients(db, due_users[start : start + BATCH_SIZE], now)
        await queue_batch(db, settings, recipients)
        await db.commit()


async def queue_batch(
    db: AsyncSession, settings: Settings, recipients: Sequence[Recipient]
) -> None:
    reminders = await select_reminders(db, [each for each in recipients if each.gets_reminders])
    summaries = await select_summaries(db, [each for each in recipients if each.gets_summary])
    mail_rows, mail_id_by_user = [], {}
    for recipient in recipients:
        if not reminders[recipient.id] and not summaries[recipient.id]:
            continue
        mail = render_reminder_mail(
            recipient,
            reminders=reminders[recipient.id],
            summary=summaries[recipient.id],
            unsubscribe_url=build_unsubscribe_url(settings, recipient.id),
        )
        mail_id = mail_id_by_user[recipient.id] = uuid4()
        mail_rows.append({"id": mail_id, "actor_id": recipient.id, **asdict(mail)})
    if mail_rows:
        await db.exec(insert(QueuedMail), params=mail_rows)
        await record_reminders(db, reminders, mail_id_by_user)


async def record_reminders(
    db: AsyncSession, reminders: EntriesByUser, mail_id_by_user: dict[UUID, UUID]
) -> None:
    rows = [
        {
            "user_id": user_id,
            "item_id": entry.item_id,
            "event_type": entry.event["type"],
            "event_date": entry.event["date"],
            "reminder_date": entry.reminder_date,
            "mail_id": mail_id,
        }
        for user_id, mail_id in mail_id_by_user.items()
        for entry in reminders[user_id]
    ]
    # A phone may publish one event twice, and an upsert fails on a repeated key.
    statement = """
        INSERT INTO mailed_reminder
        SELECT DISTINCT ON (user_id, item_id, event_type, event_date) *
        FROM json_populate_recordset(NULL::mailed_reminder, CAST(:rows AS json))
        ORDER BY user_id, item_id, event_type, event_date, reminder_date DESC
        ON CONFLICT (user_id, item_id, event_type, event_date)
        DO UPDATE SET reminder_date = excluded.reminder_date, mail_id = excluded.mail_id
    """
    await execute_sql(db, statement, rows=dump_json(rows))


async def withdraw_undeliverable_mail(db: AsyncSession) -> None:
    """Drop reminder mail that has failed for about an hour, and select its reminders again.

    Retried for days like other mail, it could name an item that the user can no longer read.
    """
    # The back-off is this long only after an hour of failures. A delivery's lease is shorter.
    is_backed_off = col(QueuedMail.next_attempt_at) > get_current_time() + MAX_RETRY_DELAY * 0.75
    withdrawn = await db.exec(
        delete(QueuedMail)
        .where(col(QueuedMail.unsubscribe_url).is_not(None), is_backed_off)
        .returning(col(QueuedMail.actor_id), col(QueuedMail.id))
    )
    for user_id, mail_id in withdrawn.all():
        await db.exec(
            delete(MailedReminder).where(
                col(MailedReminder.user_id) == user_id, col(MailedReminder.mail_id) == mail_id
            )
        )
