"""Passes PostgreSQL notifications to the WebSockets of this worker."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

import psycopg

from foredue.event_publisher import CHANGE_CHANNEL, REVOCATION_CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 0.5


@dataclass(eq=False)
class Subscription:
    """Holds flags instead of a queue, so that a burst of events becomes one message."""

    has_change: bool = False
    needs_session_check: bool = False
    wakeup: asyncio.Event = field(default_factory=asyncio.Event)

    def notify(self, channel: str) -> None:
        self.has_change |= channel == CHANGE_CHANNEL
        self.needs_session_check |= channel == REVOCATION_CHANNEL
        self.wakeup.set()


class EventHub:
    def __init__(self) -> None:
        self.subscriptions_by_user: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        subscriptions = self.subscriptions_by_user.setdefault(user_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self.subscriptions_by_user[user_id]

    def notify_user(self, user_id: UUID, channel: str) -> None:
        for subscription in self.subscriptions_by_user.get(user_id, ()):
            subscription.notify(channel)

    async def listen_forever(self, database_url: str) -> None:
        while True:
            try:
                await self.listen(database_url)
            except psycopg.OperationalError:
                logger.warning("Event listener has no database connection; reconnecting")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen(self, database_url: str) -> None:
        async with await psycopg.AsyncConnection.connect(
            database_url, autocommit=True, connect_timeout=5, keepalives_idle=30
        ) as connection:
            for channel in (REVOCATION_CHANNEL, CHANGE_CHANNEL):
                await connection.execute(f"LISTEN {channel}")
                # Notifications sent while nobody listened are lost, so assume there were some.
                for user_id in self.subscriptions_by_user:
                    self.notify_user(user_id, channel)
            async for notification in connection.notifies():
                for user_id_text in notification.payload.split():
                    self.notify_user(UUID(user_id_text), notification.channel)
