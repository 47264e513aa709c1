"""Create the recording jobs"""

import sqlalchemy as sa
from alembic import op

revision = "recordings"
down_revision = "chat"


def upgrade() -> None:
    op.create_table(
        "recording_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("transcribe", "summarize", "keypoints", name="processing_mode"),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("processing", "done", "failed", name="recording_job_status"),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("chunk_transcripts", sa.LargeBinary(), nullable=False),
        sa.Column("transcript", sa.LargeBinary(), nullable=True),
        sa.Column("summary", sa.LargeBinary(), nullable=True),
        sa.Column("key_points", sa.LargeBinary(), nullable=True),
        sa.Column("error", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_recording_jobs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recording_jobs")),
    )
    op.create_index(op.f("ix_recording_jobs_user_id"), "recording_jobs", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_recording_jobs_user_id"), table_name="recording_jobs")
    op.drop_table("recording_jobs")
    for enum_name in ("processing_mode", "recording_job_status"):
        sa.Enum(name=enum_name).drop(op.get_bind())
