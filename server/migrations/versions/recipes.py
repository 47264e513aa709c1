"""Create the recipes"""

import sqlalchemy as sa
from alembic import op

revision = "recipes"
down_revision = "recordings"


def upgrade() -> None:
    op.create_table(
        "recipes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.LargeBinary(), nullable=False),
        sa.Column("servings", sa.Integer(), nullable=False),
        sa.Column("category", sa.LargeBinary(), nullable=False),
        sa.Column("holiday", sa.LargeBinary(), nullable=True),
        sa.Column("allows_kitniyot", sa.LargeBinary(), nullable=False),
        sa.Column("ingredients", sa.LargeBinary(), nullable=False),
        sa.Column("steps", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_recipes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recipes")),
    )
    op.create_index(op.f("ix_recipes_user_id"), "recipes", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_recipes_user_id"), table_name="recipes")
    op.drop_table("recipes")
