"""Add clips and media jobs"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "media_jobs",
        sa.Column("file_key", sa.Uuid(), nullable=False),
        sa.Column(
            "step",
            sa.Enum(
                "clip", "analysis", "transcode", name="processingstep", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "pending", "done", "failed", name="processingstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column(
            "failure",
            sa.Enum(
                "unreadable",
                "crashed",
                "storage_full",
                "source_deleted",
                name="processingfailure",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("file_key", "step", name=op.f("pk_media_jobs")),
    )
    op.create_index(
        op.f("ix_media_jobs_updated_at"),
        "media_jobs",
        ["updated_at"],
        unique=False,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.add_column("assets", sa.Column("source_asset_id", sa.Uuid(), nullable=True))
    op.add_column("assets", sa.Column("in_frame", sa.Integer(), nullable=True))
    op.add_column("assets", sa.Column("out_frame", sa.Integer(), nullable=True))
    op.create_index(
        op.f("ix_assets_source_asset_id"),
        "assets",
        ["source_asset_id"],
        unique=False,
        postgresql_where=sa.text("source_asset_id IS NOT NULL"),
    )
    op.create_foreign_key(
        op.f("fk_assets_source_asset_id"),
        "assets",
        "assets",
        ["source_asset_id"],
        ["id"],
        ondelete="SET NULL",
    )
