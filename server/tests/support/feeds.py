from icalendar import Calendar

from tests.support.api import read_json

ALL_OPTIONS = {"includesPrivateItems": True, "includesAmounts": True}


async def create_feed(client, **options):
    """Return the feed's path."""
    url = read_json(await client.post("/feed", **ALL_OPTIONS | options))["url"]
    return url.removeprefix("https://api.example.com")


async def read_feed(client, path):
    """Return the feed's events as the icalendar package parses them, fetched without a session."""
    response = await client.api.create_anonymous_client().get(path)
    assert response.status_code == 200, response.text
    return Calendar.from_ical(response.content).events
