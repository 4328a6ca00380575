"""Add reminder mail and calendar feeds"""

from typing import Any
from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.types import TypeEngine

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    email_reminders = sa.Enum(
        "fallback",
        "always",
        "never",
        name="email_reminders",
        native_enum=False,
        create_constraint=True,
        length=32,
    )
    add_required_column("app_user", "followed_item_ids", sa.ARRAY(sa.Uuid()), "{}")
    add_required_column("app_user", "email_reminders", email_reminders, "fallback")
    add_required_column("app_user", "weekly_summary", sa.Boolean(), "false")
    add_required_column("app_user", "time_zone", sa.String(), "UTC")
    add_required_column("user_session", "notifications_allowed", sa.Boolean(), "false")
    op.add_column("queued_mail", sa.Column("unsubscribe_url", sa.String()))

    op.create_table(
        "item_event_list",
        build_owning_key("item_id", "item.id"),
        sa.Column("content_version", sa.BigInteger(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("events", JSONB(), nullable=False),
    )
    op.create_table(
        "reminder_run",
        build_owning_key("user_id", "app_user.id"),
        sa.Column("local_date", sa.Date(), nullable=False),
    )
    op.create_table(
        "mailed_reminder",
        build_owning_key("user_id", "app_user.id"),
        sa.Column("item_id", sa.Uuid(), primary_key=True),
        sa.Column("event_type", sa.String(), primary_key=True),
        sa.Column("event_date", sa.Date(), primary_key=True, index=True),
        sa.Column("reminder_date", sa.Date(), nullable=False),
        sa.Column("mail_id", sa.Uuid(), nullable=False),
    )
    op.create_table(
        "calendar_feed",
        build_owning_key("user_id", "app_user.id"),
        sa.Column("token_hash", sa.String(), nullable=False, unique=True),
        sa.Column("includes_private_items", sa.Boolean(), nullable=False),
        sa.Column("includes_amounts", sa.Boolean(), nullable=False),
        sa.Column("options_version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )


def add_required_column(table: str, name: str, column_type: TypeEngine[Any], value: str) -> None:
    op.add_column(table, sa.Column(name, column_type, nullable=False, server_default=value))
    op.alter_column(table, name, server_default=None)


def build_owning_key(name: str, target: str) -> sa.Column[UUID]:
    return sa.Column(name, sa.Uuid(), sa.ForeignKey(target, ondelete="CASCADE"), primary_key=True)
