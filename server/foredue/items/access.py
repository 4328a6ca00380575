"""The one predicate that says who can read a row of `item`."""

from uuid import UUID

from sqlalchemy import TextClause, text


def build_read_condition(user_id_sql: str = ":user_id") -> str:
    """Return the SQL condition for the user that a parameter or a column names."""
    # A CHECK constraint ensures that only family items have a `group_id`.
    return f"""(
        item.owner_id = {user_id_sql} OR item.group_id = (
            SELECT reader.group_id FROM membership AS reader
            WHERE reader.user_id = {user_id_sql} AND reader.status = 'active'
        )
    )"""


def is_readable_by(user_id: UUID) -> TextClause:
    """Return the condition for an ORM query."""
    return text(build_read_condition()).bindparams(user_id=user_id)
