"""Add hand-overs and e-mail changes"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

PURPOSES = (
    "sign_in",
    "throttled_sign_in",
    "enable_two_factor",
    "verify_email",
    "change_email",
    "reset_password",
    "delete_account",
)


def upgrade() -> None:
    upgrade_users()
    upgrade_challenges()
    upgrade_memberships()
    create_handover_tables()


def upgrade_users() -> None:
    op.alter_column("app_user", "email", nullable=True)
    op.alter_column("app_user", "password_hash", nullable=True)
    op.add_column("app_user", sa.Column("postal_address", sa.String()))
    op.add_column(
        "app_user",
        sa.Column("default_visibility", sa.String(32), nullable=False, server_default="private"),
    )
    op.alter_column("app_user", "default_visibility", server_default=None)
    op.create_check_constraint(
        "default_visibility", "app_user", "default_visibility IN ('private', 'family')"
    )
    op.create_table("erased_account", sa.Column("user_id_digest", sa.String(), primary_key=True))


def upgrade_challenges() -> None:
    # A code lasts 10 minutes, and its user can request another.
    op.execute("DELETE FROM challenge")
    op.drop_column("challenge", "rate_limit_key")
    op.add_column("challenge", sa.Column("email", sa.String()))
    op.add_column("challenge", sa.Column("requester_key", sa.String(), nullable=False, index=True))
    op.add_column("challenge", sa.Column("recipient_key", sa.String(), nullable=False))
    op.add_column("challenge", sa.Column("code_length", sa.Integer(), nullable=False))
    op.drop_constraint(op.f("ck_challenge_purpose"), "challenge")
    op.create_check_constraint("purpose", "challenge", sa.column("purpose").in_(PURPOSES))


def upgrade_memberships() -> None:
    op.alter_column("membership", "invited_email", nullable=True)
    op.execute("UPDATE membership SET invited_email = NULL WHERE status <> 'invited'")
    op.create_check_constraint(
        "invited_email", "membership", "(status = 'invited') = (invited_email IS NOT NULL)"
    )


def build_reference(table_name: str) -> sa.ForeignKey:
    return sa.ForeignKey(f"{table_name}.id", ondelete="CASCADE")


def create_handover_tables() -> None:
    op.create_table(
        "handover",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "group_id", sa.Uuid(), build_reference("family_group"), nullable=False, index=True
        ),
        sa.Column("sender_id", sa.Uuid(), build_reference("app_user"), nullable=False, index=True),
        sa.Column(
            "recipient_id", sa.Uuid(), build_reference("app_user"), nullable=False, index=True
        ),
        sa.Column("item_id", sa.Uuid(), build_reference("item"), unique=True),
        sa.Column("visibility_change_id", sa.Uuid()),
    )
    op.create_table(
        "stale_item_directory",
        sa.Column("owner_id", sa.Uuid(), build_reference("app_user"), primary_key=True),
        sa.Column("item_id", sa.Uuid(), primary_key=True),
    )
