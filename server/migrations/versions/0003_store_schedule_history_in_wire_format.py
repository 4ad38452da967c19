"""Store habits.schedule_history in the wire format"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("""
        UPDATE habits
        SET schedule_history = replace(schedule_history::text, 'start_date', 'startDate')::jsonb
    """)


def downgrade() -> None:
    op.execute("""
        UPDATE habits
        SET schedule_history = replace(schedule_history::text, 'startDate', 'start_date')::jsonb
    """)
