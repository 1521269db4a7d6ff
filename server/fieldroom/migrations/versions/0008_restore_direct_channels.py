"""Give members who have joined again their direct channels back"""

from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.execute("""
        INSERT INTO channel_members (channel_id, user_id, org_id, last_read_sequence)
        SELECT channels.id, members.user_id, members.org_id, channels.last_sequence
        FROM channels
        JOIN members
            ON members.org_id = channels.org_id AND members.user_id = ANY(channels.direct_user_ids)
        ON CONFLICT DO NOTHING
    """)
