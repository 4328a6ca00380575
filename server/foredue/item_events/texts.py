"""Describes events in a user's language, from the catalogues in `locales/`."""

import tomllib
from datetime import date
from decimal import Decimal
from functools import cache, lru_cache
from importlib.resources import files
from typing import Any

from babel import Locale
from babel.dates import format_date
from babel.numbers import format_currency

from foredue.item_events.schemas import EventType
from foredue.schemas import Language

# A `PublishedEvent` as it is stored.
Event = dict[str, Any]


@cache
def load_catalogue(language: Language) -> dict[str, dict[str, str]]:
    path = files("foredue.item_events") / "locales" / f"{language}.toml"
    return tomllib.loads(path.read_text("utf-8"))


@cache
def load_locale(language: Language) -> Locale:
    return Locale(language)


def describe_event(title: str, event: Event, language: Language, *, with_amount: bool) -> str:
    """Return one line without the date, such as "Rent: payment due, €950.00"."""
    texts = load_catalogue(language)["event"]
    is_automatic = event["type"] == EventType.CHARGE and event.get("isAutomatic")
    # Collapsing whitespace stops a name from forging lines.
    description = texts["automaticCharge" if is_automatic else event["type"]].format(
        title=" ".join(title.split())
    )
    if not with_amount or "amount" not in event:
        return description
    amount = format_amount(event["amount"]["value"], event["amount"]["currency"], language)
    return texts["with_amount"].format(description=description, amount=amount)


# Without the cache, formatting takes half of a feed's time.
@lru_cache(maxsize=20_000)
def format_amount(value: str, currency: str, language: Language) -> str:
    locale = load_locale(language)
    return format_currency(Decimal(value), currency, locale=locale, decimal_quantization=False)


def format_event_date(event: Event, language: Language) -> str:
    return format_date(date.fromisoformat(event["date"]), "long", load_locale(language))
