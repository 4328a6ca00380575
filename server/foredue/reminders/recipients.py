"""Finds the users whose notify hour has come, and claims each for one run a local day."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.database import dump_json, execute_sql
from foredue.schemas import Language
from foredue.users.models import User

# A phone that was not used for this long may no longer deliver its reminders.
MAX_PHONE_IDLE_TIME = timedelta(days=14)


class DueUser(NamedTuple):
    id: UUID
    local_date: date


class Recipient(NamedTuple):
    id: UUID
    local_date: date
    email: str
    language: Language
    gets_reminders: bool
    gets_summary: bool


async def list_due_users(db: AsyncSession, now: datetime) -> list[DueUser]:
    """A user stays due until local midnight, so that an outage delays a mail but loses none."""
    # Python converts the times: one name that PostgreSQL lacks would fail the run for everyone.
    zone_names = await db.exec(select(User.time_zone).distinct())
    local_times = {name: now.astimezone(ZoneInfo(name)) for name in zone_names}
    zones = [
        {"name": name, "local_date": time.date(), "hour": time.hour}
        for name, time in local_times.items()
    ]
    statement = """
        SELECT app_user.id, zone.local_date
        FROM json_to_recordset(CAST(:zones AS json)) AS zone (name text, local_date date, hour int)
        JOIN app_user ON time_zone = zone.name AND notify_hour <= zone.hour
        LEFT JOIN reminder_run AS last_run ON last_run.user_id = app_user.id
        WHERE email_verified AND deletion_requested_at IS NULL
            AND (last_run.local_date < zone.local_date) IS NOT FALSE
        ORDER BY app_user.id
    """
    return [DueUser(*row) for row in await execute_sql(db, statement, zones=dump_json(zones))]


async def claim_recipients(
    db: AsyncSession, due_users: Sequence[DueUser], now: datetime
) -> list[Recipient]:
    """Record the run, and return the users that no other worker has claimed for that date."""
    statement = """
        WITH claim AS (
            INSERT INTO reminder_run (user_id, local_date)
            SELECT input.id, input.local_date
            FROM json_to_recordset(CAST(:due_users AS json)) AS input (id uuid, local_date date)
            WHERE (SELECT true FROM app_user WHERE id = input.id FOR KEY SHARE)
            ON CONFLICT (user_id) DO UPDATE SET local_date = excluded.local_date
            WHERE reminder_run.local_date < excluded.local_date
            RETURNING user_id, local_date
        )
        SELECT app_user.id, claim.local_date, email, locale,
            email_reminders = 'always' OR email_reminders = 'fallback' AND (
                SELECT max(last_used_at) > :min_last_used_at FROM user_session
                WHERE user_id = app_user.id AND notifications_allowed AND revoked_at IS NULL
            ) IS NOT TRUE,
            weekly_summary AND extract(isodow FROM claim.local_date) = 1
        FROM claim JOIN app_user ON app_user.id = claim.user_id
    """
    rows = await execute_sql(
        db,
        statement,
        due_users=dump_json([user._asdict() for user in due_users]),
        min_last_used_at=now - MAX_PHONE_IDLE_TIME,
    )
    return [Recipient(*row) for row in rows]
