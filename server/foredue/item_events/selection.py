"""The SQL with which mail and the feed both select events."""

from foredue.items.access import build_read_condition

# A phone can stop between its push and its publishing. An outdated list is kept, so that no other
# reminder is lost, without the events that the item has since recorded, paused or cancelled.
REMAINING_EVENTS = """
    SELECT coalesce(jsonb_agg(event ORDER BY position), '[]')
    FROM jsonb_array_elements(list.events) WITH ORDINALITY AS entry (event, position),
        jsonb_to_record(event) AS fields (type text, date text)
    WHERE (
        date > item.content->>'cancellationDate'
        OR type = 'deadline' AND item.content ? 'cancellationDate'
        OR type IN ('charge', 'expiry') AND item.content->'charges' ? date
        OR type = 'charge' AND EXISTS (
            SELECT FROM jsonb_each_text(item.content->'pauses') WHERE date BETWEEN key AND value
        )
    ) IS NOT TRUE
"""


def build_event_source(user_id_sql: str) -> str:
    """Return a subquery of the user's running, unmuted items, with `title` and `events` columns.

    `title` is the only text of an item that leaves the app, so never a number or a note.
    """
    return f"""(
        SELECT item.*, list.published_at, list.content_version AS published_version,
            CASE WHEN list.content_version = item.content_version THEN list.events
                ELSE ({REMAINING_EVENTS}) END AS events,
            concat(
                item.content->>'name',
                ' (' || nullif(
                    coalesce(item.content->>'vehiclePlate', item.content->>'holderName'), ''
                ) || ')'
            ) AS title
        FROM item, LATERAL (SELECT * FROM item_event_list WHERE item_id = item.id LIMIT 1) AS list
        WHERE {build_read_condition(user_id_sql)}
            AND item.deleted_at IS NULL AND NOT item.content ? 'cancelled'
            AND item.id <> ALL (CAST(
                (SELECT muted_item_ids FROM app_user WHERE id = {user_id_sql}) AS uuid[]
            ))
    )"""
