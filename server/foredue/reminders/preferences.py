"""What a phone reports for reminder mail, and the link that turns that mail off."""

import hmac
from functools import cache
from uuid import UUID
from zoneinfo import available_timezones

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.auth.models import UserSession
from foredue.auth.sessions import Caller
from foredue.config import Settings
from foredue.digests import compute_digest
from foredue.event_publisher import publish_change
from foredue.reminders.schemas import ReminderDevice
from foredue.users.models import User
from foredue.users.schemas import EmailReminders

UNSUBSCRIBE_PATH = "/reminders/unsubscribe"

load_time_zone_names = cache(available_timezones)


async def update_device(db: AsyncSession, caller: Caller, device: ReminderDevice) -> None:
    # The user's row comes first, as in every transaction that locks both.
    if device.time_zone in load_time_zone_names():
        is_caller = col(User.id) == caller.user_id
        await db.exec(update(User).where(is_caller).values(time_zone=device.time_zone))
    await db.exec(
        update(UserSession)
        .where(col(UserSession.id) == caller.session_id)
        .values(notifications_allowed=device.notifications_allowed)
    )


def build_unsubscribe_url(settings: Settings, user_id: UUID) -> str:
    signature = compute_digest(settings, "unsubscribe", user_id.hex)
    return f"{settings.public_url}{UNSUBSCRIBE_PATH}?token={user_id.hex}.{signature}"


async def find_subscriber(db: AsyncSession, settings: Settings, token: str) -> User | None:
    """Return the user whose link holds `token`. It grants nothing but unsubscribing."""
    user_id, _, signature = token.partition(".")
    expected_signature = compute_digest(settings, "unsubscribe", user_id)
    if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        return None
    return await db.get(User, UUID(user_id))


async def unsubscribe_user(db: AsyncSession, user: User) -> None:
    user.email_reminders = EmailReminders.NEVER
    user.weekly_summary = False
    await publish_change(db, [user.id])
