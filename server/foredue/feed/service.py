"""A user's calendar feed. Whoever has its address can read it, without a session."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from foredue.config import Settings
from foredue.database import execute_sql, get_current_time
from foredue.errors import ApiError, ErrorCode
from foredue.feed.calendar import FeedItem, render_calendar
from foredue.feed.schemas import CreatedFeedResponse, Feed, FeedOptions
from foredue.item_events.selection import build_event_source
from foredue.schemas import Language
from foredue.users.models import CalendarFeed, User

CALENDAR_PATH = "/feed/calendar.ics"
PAST_RANGE = timedelta(days=30)
# Every published list reaches at least this far. Other events are listed whatever their date.
CHARGE_RANGE = timedelta(days=365)
MAX_EVENT_COUNT = 20_000


def hash_token(token: str) -> str:
    """The token has 256 random bits, so a plain hash cannot be reversed."""
    return hashlib.sha256(token.encode()).hexdigest()


async def create_feed(
    db: AsyncSession, settings: Settings, user_id: UUID, options: FeedOptions
) -> CreatedFeedResponse:
    token = secrets.token_urlsafe(32)
    feed = Feed(**options.model_dump(), created_at=get_current_time())
    values = {**feed.model_dump(), "token_hash": hash_token(token)}
    await db.exec(
        insert(CalendarFeed)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values)
    )
    return CreatedFeedResponse(feed=feed, url=f"{settings.public_url}{CALENDAR_PATH}?token={token}")


async def update_feed(db: AsyncSession, user_id: UUID, options: FeedOptions) -> CalendarFeed:
    result = await db.exec(
        update(CalendarFeed)
        .where(col(CalendarFeed.user_id) == user_id)
        .values(**options.model_dump(), options_version=CalendarFeed.options_version + 1)
        .returning(CalendarFeed)
    )
    feed: CalendarFeed | None = result.scalar()
    if feed is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, "the caller has no feed")
    return feed


async def delete_feed(db: AsyncSession, user_id: UUID) -> None:
    await db.exec(delete(CalendarFeed).where(col(CalendarFeed.user_id) == user_id))


async def read_calendar(db: AsyncSession, token: str) -> str:
    result = await db.exec(
        select(CalendarFeed, col(User.locale))
        .join(User)
        .where(CalendarFeed.token_hash == hash_token(token))
        .where(col(User.deletion_requested_at).is_(None))
    )
    row = result.first()
    if row is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, "token belongs to no feed")
    feed, language = row
    items = await select_feed_items(db, feed)
    return render_calendar(items, Language(language), with_amounts=feed.includes_amounts)


async def select_feed_items(db: AsyncSession, feed: CalendarFeed) -> list[FeedItem]:
    # Past the limit, the items with the most events are left out: a passport outranks a daily fee.
    statement = f"""
        WITH feed_item AS MATERIALIZED (
            SELECT id, title, content->>'cycle' <> 'one_time' AS has_cycle,
                content_version + published_version + :options_version AS sequence,
                greatest(updated_at, published_at) AS modified_at,
                jsonb_path_query_array(
                    events,
                    '$[*] ? (@.date >= $first && (@.date <= $last || @.type != "charge"))',
                    jsonb_build_object('first', CAST(:first AS date), 'last', CAST(:last AS date))
                ) AS events
            FROM {build_event_source(":user_id")} AS item
            WHERE :includes_private_items OR group_id IS NOT NULL
        )
        SELECT id, title, has_cycle IS TRUE, sequence, modified_at, events FROM (
            SELECT *, sum(jsonb_array_length(events)) OVER (
                ORDER BY jsonb_array_length(events), id
            ) AS event_count FROM feed_item
        ) AS counted
        WHERE event_count <= {MAX_EVENT_COUNT} ORDER BY event_count, id
    """
    today = get_current_time().date()
    rows = await execute_sql(
        db,
        statement,
        user_id=feed.user_id,
        options_version=feed.options_version,
        includes_private_items=feed.includes_private_items,
        first=today - PAST_RANGE,
        last=today + CHARGE_RANGE,
    )
    return [FeedItem(*row) for row in rows]
