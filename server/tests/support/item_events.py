"""Publishes events as a phone does."""

from datetime import date, timedelta


def build_event(event_date, *reminder_offsets, event_type="charge", **fields):
    """`event_date` is a date or its ISO text. Each offset is a number of days before it."""
    day = date.fromisoformat(str(event_date))
    reminder_dates = [str(day - timedelta(days=offset)) for offset in reminder_offsets]
    return {"type": event_type, "date": str(day), "reminderDates": reminder_dates, **fields}


async def publish_events(client, item_id, *events, cursor=None):
    body = {
        "cursor": cursor or await client.get_cursor(),
        "items": [{"itemId": item_id, "events": events}],
    }
    return await client.request("PUT", "/item-events", json=body)


async def create_item_with_events(client, *events, **fields):
    """The item is shared if the client has a group, unless `visibility` says otherwise."""
    if client.group_id:
        fields = {"visibility": "family", "groupId": client.group_id, **fields}
    item_id = await client.create_item(**fields)
    assert (await publish_events(client, item_id, *events)).status_code == 204
    return item_id


async def report_device(client, *, time_zone="UTC", notifications_allowed=True):
    body = {"timeZone": time_zone, "notificationsAllowed": notifications_allowed}
    return await client.request("PUT", "/reminders/device", json=body)
