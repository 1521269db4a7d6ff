"""Add tags and the search index"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "attributes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "text",
                "number",
                "choice",
                "date",
                name="attributetype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("choices", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_attributes_org_id")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_attributes_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attributes")),
    )
    op.create_index(op.f("ix_attributes_org_id"), "attributes", ["org_id"], unique=False)
    op.create_table(
        "tags",
        sa.Column("asset_id", sa.Uuid(), nullable=False),
        sa.Column("attribute_id", sa.Uuid(), nullable=False),
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("sort_text", sa.Text(collation="C"), nullable=False),
        sa.Column("tokens", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["asset_id"], ["assets.id"], name=op.f("fk_tags_asset_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["attribute_id"], ["attributes.id"], name=op.f("fk_tags_attribute_id")
        ),
        sa.PrimaryKeyConstraint("asset_id", "attribute_id", name=op.f("pk_tags")),
    )
    op.create_index(
        op.f("ix_tags_attribute_id_value"), "tags", ["attribute_id", "value"], unique=False
    )
    op.add_column(
        "assets", sa.Column("sort_title", sa.Text(collation="C"), server_default="", nullable=False)
    )
    op.add_column(
        "assets", sa.Column("document_text", sa.Text(), server_default="", nullable=False)
    )
    op.add_column(
        "assets", sa.Column("name_vector", postgresql.TSVECTOR(), server_default="", nullable=False)
    )
    op.add_column(
        "assets",
        sa.Column("folder_vector", postgresql.TSVECTOR(), server_default="", nullable=False),
    )
    op.add_column(
        "assets", sa.Column("tag_vector", postgresql.TSVECTOR(), server_default="", nullable=False)
    )
    op.add_column(
        "assets", sa.Column("text_vector", postgresql.TSVECTOR(), server_default="", nullable=False)
    )
    op.create_index(
        op.f("ix_assets_org_id_size_bytes_id"),
        "assets",
        ["org_id", "size_bytes", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_assets_org_id_sort_title_id"),
        "assets",
        ["org_id", "sort_title", "id"],
        unique=False,
    )
    op.create_index(
        "ix_assets_search_vector",
        "assets",
        [sa.literal_column("(((name_vector || folder_vector) || tag_vector) || text_vector)")],
        unique=False,
        postgresql_using="gin",
    )
