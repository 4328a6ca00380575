"""Writes all-day events as iCalendar text (RFC 5545).

The icalendar package builds an object per property, which is too slow for a request.
"""

import re
from collections.abc import Iterator, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from foredue.item_events.schemas import EventType
from foredue.item_events.texts import Event, describe_event
from foredue.schemas import Language

MAX_LINE_BYTES = 75
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f]")
ESCAPED_CHARACTER_PATTERN = re.compile(r"[\\;,]")
# An item has at most one of each, so its UID stays the same when its date changes.
SINGLE_EVENT_TYPES = {EventType.EXPIRY, EventType.TRIAL_END, EventType.TERM_END}
CALENDAR_START = (
    "BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Foredue//Feed//EN\r\n"
    "NAME:Foredue\r\nX-WR-CALNAME:Foredue\r\nREFRESH-INTERVAL;VALUE=DURATION:PT6H\r\n"
)
CALENDAR_END = "END:VCALENDAR\r\n"


class FeedItem(NamedTuple):
    id: UUID
    title: str
    has_cycle: bool
    sequence: int
    modified_at: datetime
    events: list[Event]


def render_calendar(items: Sequence[FeedItem], language: Language, *, with_amounts: bool) -> str:
    events = (text for item in items for text in render_events(item, language, with_amounts))
    return CALENDAR_START + "".join(events) + CALENDAR_END


def render_events(item: FeedItem, language: Language, with_amounts: bool) -> Iterator[str]:
    item_id = str(item.id)
    item_lines = f"DTSTAMP:{item.modified_at:%Y%m%dT%H%M%SZ}\r\nSEQUENCE:{item.sequence}\r\n"
    single_types = SINGLE_EVENT_TYPES | (set() if item.has_cycle else {EventType.CHARGE})
    # Most of an item's events differ only in their dates.
    previous_details, summary_line = None, ""
    for event in item.events:
        event_type, date = event["type"], event["date"]
        details = (event_type, event.get("amount"), event.get("isAutomatic"))
        if details != previous_details:
            summary = describe_event(item.title, event, language, with_amount=with_amounts)
            previous_details, summary_line = details, fold_line(f"SUMMARY:{escape_text(summary)}")
        uid_suffix = event_type if event_type in single_types else f"{event_type}-{date}"
        yield (
            f"BEGIN:VEVENT\r\nUID:{item_id}-{uid_suffix}@foredue\r\n{item_lines}"
            f"DTSTART;VALUE=DATE:{date.replace('-', '')}\r\n{summary_line}"
            "TRANSP:TRANSPARENT\r\nEND:VEVENT\r\n"
        )


def escape_text(text: str) -> str:
    return ESCAPED_CHARACTER_PATTERN.sub(r"\\\g<0>", CONTROL_CHARACTER_PATTERN.sub("", text))


def fold_line(line: str) -> str:
    """End `line`, continuing it on further lines without splitting a character."""
    parts = []
    while line:
        # One byte is left for the space that starts a continuation.
        part = line.encode()[: MAX_LINE_BYTES - 1].decode(errors="ignore")
        parts.append(part)
        line = line[len(part) :]
    return "\r\n ".join(parts) + "\r\n"
