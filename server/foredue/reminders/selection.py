"""Selects what each recipient's mail lists, by their access at this moment."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.database import dump_json, execute_sql
from foredue.item_events.selection import build_event_source
from foredue.item_events.texts import Event
from foredue.items.access import build_read_condition
from foredue.reminders.recipients import Recipient

# How long after its date an open charge or an expiry is still mailed, if it never was.
MAX_OVERDUE_DAYS = 7
SUMMARY_DAYS = 7
# Bounds what one account costs the job. Further reminders follow on the next day.
MAX_ENTRY_COUNT = 500


class MailEntry(NamedTuple):
    item_id: UUID
    title: str
    event: Event
    # Null in a summary.
    reminder_date: date | None


EntriesByUser = defaultdict[UUID, list[MailEntry]]


def build_event_rows(json_path_filter: str, *, days_before: int, days_after: int) -> str:
    """Return a subquery of `recipient`'s events, with the columns `item_id`, `title` and `event`.

    The filter can use the dates `$today`, `$first` and `$last`. An item for which another reader
    is responsible is left out, unless the recipient follows it.
    """
    responsible_id = "CAST(item.content->>'responsibleUserId' AS uuid)"
    return f"""(
        SELECT item.id AS item_id, title, event
        FROM app_user, {build_event_source("recipient.id")} AS item,
            jsonb_path_query(item.events, '$[*] ? ({json_path_filter})', jsonb_build_object(
                'today', recipient.local_date,
                'first', recipient.local_date - {days_before},
                'last', recipient.local_date + {days_after}
            )) AS event
        WHERE app_user.id = recipient.id AND (
            {responsible_id} IS NULL OR {responsible_id} = recipient.id
            OR item.id = ANY (followed_item_ids)
            OR {build_read_condition(responsible_id)} IS NOT TRUE
        )
    )"""


async def select_reminders(db: AsyncSession, recipients: Sequence[Recipient]) -> EntriesByUser:
    """Return each open event whose latest reminder up to today has not been mailed."""
    # Nothing can be done about a deadline or a trial that has passed.
    is_open_and_due = """
        @.reminderDates[*] <= $today
        && (@.date >= $today || @.date >= $first && (@.type == "charge" || @.type == "expiry"))
    """
    events = build_event_rows(is_open_and_due, days_before=MAX_OVERDUE_DAYS, days_after=0)
    subquery = f"""
        SELECT due.*, latest.reminder_date
        FROM {events} AS due, LATERAL (
            SELECT max(CAST(day AS date)) AS reminder_date
            FROM jsonb_array_elements_text(event->'reminderDates') AS day
            WHERE CAST(day AS date) <= recipient.local_date
        ) AS latest
        WHERE (
            SELECT mailed.reminder_date >= latest.reminder_date FROM mailed_reminder AS mailed
            WHERE user_id = recipient.id AND item_id = due.item_id
                AND event_type = event->>'type' AND event_date = CAST(event->>'date' AS date)
        ) IS NOT TRUE
    """
    return await select_entries(db, subquery, recipients)


async def select_summaries(db: AsyncSession, recipients: Sequence[Recipient]) -> EntriesByUser:
    is_this_week = "@.date >= $today && @.date <= $last"
    events = build_event_rows(is_this_week, days_before=0, days_after=SUMMARY_DAYS - 1)
    return await select_entries(db, f"SELECT *, NULL FROM {events} AS upcoming", recipients)


async def select_entries(
    db: AsyncSession, subquery: str, recipients: Sequence[Recipient]
) -> EntriesByUser:
    """Run `subquery`, which gives the columns of `MailEntry`, once for each `recipient`."""
    statement = f"""
        SELECT recipient.id, entry.*
        FROM json_to_recordset(CAST(:recipients AS json)) AS recipient (id uuid, local_date date),
            LATERAL ({subquery} ORDER BY event->>'date' LIMIT {MAX_ENTRY_COUNT}) AS entry
    """
    inputs = [{"id": recipient.id, "local_date": recipient.local_date} for recipient in recipients]
    entries_by_user: EntriesByUser = defaultdict(list)
    for user_id, *columns in await execute_sql(db, statement, recipients=dump_json(inputs)):
        entries_by_user[user_id].append(MailEntry(*columns))
    return entries_by_user
