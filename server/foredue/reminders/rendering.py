"""Writes one day's mail. Users' text goes into the body only."""

from collections.abc import Sequence

from foredue.item_events.texts import describe_event, format_event_date, load_catalogue
from foredue.mail.templates import Mail
from foredue.reminders.recipients import Recipient
from foredue.reminders.selection import MailEntry
from foredue.schemas import Language

MAX_LINES_PER_SECTION = 50


def render_reminder_mail(
    recipient: Recipient,
    *,
    reminders: Sequence[MailEntry],
    summary: Sequence[MailEntry],
    unsubscribe_url: str,
) -> Mail:
    texts = load_catalogue(recipient.language)["mail"]
    sections = [
        render_section(texts[heading_key], entries, recipient.language)
        for heading_key, entries in (("reminder_heading", reminders), ("summary_heading", summary))
        if entries
    ]
    paragraphs = [*sections, texts["open_app"], f"{texts['unsubscribe']}\n{unsubscribe_url}\n"]
    subject = texts["reminder_subject" if reminders else "summary_subject"]
    return Mail(recipient.email, subject, "\n\n".join(paragraphs), unsubscribe_url)


def render_section(heading: str, entries: Sequence[MailEntry], language: Language) -> str:
    texts = load_catalogue(language)["mail"]
    sorted_entries = sorted(entries, key=lambda entry: (entry.event["date"], entry.title))
    lines = [
        texts["line"].format(
            date=format_event_date(entry.event, language),
            description=describe_event(entry.title, entry.event, language, with_amount=True),
        )
        for entry in sorted_entries[:MAX_LINES_PER_SECTION]
    ]
    if len(entries) > len(lines):
        lines.append(texts["more"].format(count=len(entries) - len(lines)))
    return "\n".join([heading, "", *lines])
