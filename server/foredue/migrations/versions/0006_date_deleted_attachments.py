"""Date deleted attachments, so that the oldest keys can be dropped"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    deleted_at = sa.Column(
        "deleted_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
    )
    op.add_column("deleted_attachment", deleted_at)
    op.alter_column("deleted_attachment", "deleted_at", server_default=None)
