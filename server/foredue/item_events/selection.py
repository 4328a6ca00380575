"""The SQL with which mail and the feed both select events."""

from foredue.items.access import build_read_condition


def build_event_source(user_id_sql: str) -> str:
    """Return a subquery of the user's running items, with `title` and `events` among its columns.

    `title` is the only text of an item that leaves the app, so never a number or a note.
    """
    return f"""(
        SELECT item.*, list.events, list.published_at, list.content_version AS published_version,
            concat(
                item.content->>'name',
                ' (' || nullif(
                    coalesce(item.content->>'vehiclePlate', item.content->>'holderName'), ''
                ) || ')'
            ) AS title
        FROM item, LATERAL (SELECT * FROM item_event_list WHERE item_id = item.id LIMIT 1) AS list
        WHERE {build_read_condition(user_id_sql)}
            AND item.deleted_at IS NULL AND NOT item.content ? 'cancelled'
    )"""
