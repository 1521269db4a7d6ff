"""Index events by end"""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_index(op.f("ix_events_org_id_end"), "events", ["org_id", "end"])
