"""Create the kosher lists and dataset versions"""

import sqlalchemy as sa
from alembic import op

revision = "kosher"
down_revision = "accounts"


def upgrade() -> None:
    op.create_table(
        "kosher_dataset_versions",
        sa.Column("number", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("lists", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("number", name=op.f("pk_kosher_dataset_versions")),
        info={"has_owner": False},
    )
    op.create_table(
        "kosher_listings",
        sa.Column("authority", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Text(collation="C"), nullable=False),
        sa.Column("barcode", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("authority", "product_id", name=op.f("pk_kosher_listings")),
        info={"has_owner": False},
    )
    op.create_table(
        "kosher_lists",
        sa.Column("authority", sa.Text(), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("authority", name=op.f("pk_kosher_lists")),
        info={"has_owner": False},
    )
    op.create_table(
        "kosher_product_revisions",
        sa.Column("product_id", sa.Text(collation="C"), nullable=False),
        sa.Column("valid_from", sa.BigInteger(), nullable=False),
        sa.Column("valid_until", sa.BigInteger(), nullable=True),
        sa.Column("document", sa.Text(), nullable=True),
        sa.Column("listings_hash", sa.LargeBinary(), nullable=True),
        sa.PrimaryKeyConstraint(
            "product_id", "valid_from", name=op.f("pk_kosher_product_revisions")
        ),
        info={"has_owner": False},
    )
    op.create_index(
        op.f("ix_kosher_product_revisions_valid_from"),
        "kosher_product_revisions",
        ["valid_from"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_kosher_product_revisions_valid_from"), table_name="kosher_product_revisions"
    )
    op.drop_table("kosher_product_revisions")
    op.drop_table("kosher_lists")
    op.drop_table("kosher_listings")
    op.drop_table("kosher_dataset_versions")
