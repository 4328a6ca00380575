"""The one predicate that says who can read an item. Its statements take a `user_id` parameter."""

from sqlalchemy import or_
from sqlmodel import col

from foredue.family.household import GROUP_ID_OF_USER, USER_ID
from foredue.items.models import Item

# A CHECK constraint ensures that only family items have a `group_id`.
IS_READABLE = or_(col(Item.owner_id) == USER_ID, col(Item.group_id) == GROUP_ID_OF_USER)
