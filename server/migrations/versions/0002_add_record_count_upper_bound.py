"""Add users.record_count_upper_bound"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "users", sa.Column("record_count_upper_bound", sa.BigInteger(), server_default="0", nullable=False)
    )
    # Each stored record used at least one revision.
    op.execute("UPDATE users SET record_count_upper_bound = sync_revision")


def downgrade() -> None:
    op.drop_column("users", "record_count_upper_bound")
