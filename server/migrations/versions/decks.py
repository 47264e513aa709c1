"""Create the published decks"""

import sqlalchemy as sa
from alembic import op

revision = "decks"
down_revision = "recipes"


def upgrade() -> None:
    op.create_table(
        "published_decks",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("document", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_published_decks")),
    )


def downgrade() -> None:
    op.drop_table("published_decks")
