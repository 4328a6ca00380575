"""Two simulated years in which one member never opens the app, served by four workers."""

import asyncio
import re
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from unittest.mock import patch
from zoneinfo import ZoneInfo

import pytest

from foredue.reminders import job
from tests.support.item_events import build_event, create_item_with_events, report_device

START = datetime(2099, 1, 1, tzinfo=UTC)
# Not a divisor of a day, so that the runs pass through every hour. A user is due for 15 hours.
STEP = timedelta(hours=13)
STEP_COUNT = timedelta(days=730) // STEP
WORKER_COUNT = 4
ZONE_NAME = "Pacific/Auckland"
ZONE = ZoneInfo(ZONE_NAME)
MONTHS = [f"{year}-{month:02}" for year in (2099, 2100) for month in range(1, 13)]
# Each takes effect on the first of its month.
END_MONTHS = {"Cancelled": "2099-04", "Deleted": "2099-09", "Private": "2100-02", "Left": "2100-06"}


class WorkerKilledError(Exception):
    pass


def list_expected_mail():
    """Return the member's mail as pairs of a local date and the names that it lists."""
    names = ["Cancelled", "Deleted", "Private", "Rent"]
    monthly_mail = [
        (f"{month}-13", [name for name in names if month < END_MONTHS.get(name, "2101")])
        for month in MONTHS
    ]
    passport_mail = [(day, ["Passport"]) for day in ("2100-04-04", "2100-09-24", "2100-10-01")]
    return sorted(monthly_mail + passport_mail)


@pytest.mark.slow
async def test_each_reminder_is_mailed_once_on_its_local_day(
    owner, member, session_factory, settings, take_queued_mail
):
    leaver = await owner.add_member()
    for client in (member, leaver):
        await report_device(client, time_zone=ZONE_NAME)
    monthly_events = [build_event(f"{month}-20", 7) for month in MONTHS]
    item_ids = {
        name: await create_item_with_events(owner, *monthly_events, name=name)
        for name in ("Rent", "Cancelled", "Deleted", "Private")
    }
    expiry = build_event("2100-10-01", 180, 7, 0, event_type="expiry")
    await create_item_with_events(owner, expiry, name="Passport")
    pending_actions = {
        "Cancelled": lambda: owner.update_item(item_ids["Cancelled"], cancelled=True),
        "Deleted": lambda: owner.update_item(item_ids["Deleted"], deleted=True),
        "Private": lambda: owner.update_item(item_ids["Private"], visibility="private"),
        "Left": lambda: leaver.post("/family/leave"),
    }

    async def run_worker(now):
        async with session_factory() as db:
            await job.queue_reminder_mail(db, settings, now)

    expected = list_expected_mail()
    mailed = {member: [], leaver: []}
    for now in (START + STEP * index for index in range(STEP_COUNT)):
        today = str(now.astimezone(ZONE).date())
        for name in [name for name in pending_actions if today >= END_MONTHS[name]]:
            await pending_actions.pop(name)()
        if today.startswith("2099-07"):
            # A worker dies between queueing a mail and its commit, and all of them restart.
            kill = patch.object(job, "record_reminders", side_effect=WorkerKilledError)
            with kill, suppress(WorkerKilledError):
                await run_worker(now)
            if today == "2099-07-13":
                await session_factory.kw["bind"].dispose()
        # Workers can race only on a day with mail, and one is enough to find a mail on another.
        worker_count = WORKER_COUNT if today in dict(expected) else 1
        await asyncio.gather(*(run_worker(now) for _ in range(worker_count)))
        for client, days in mailed.items():
            for mail in await take_queued_mail(client):
                days.append((today, re.findall(r"\N{EN DASH} (\w+):", mail.body)))

    assert mailed[member] == expected
    assert mailed[leaver] == [(day, names) for day, names in expected if day < END_MONTHS["Left"]]
