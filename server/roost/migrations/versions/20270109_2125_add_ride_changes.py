"""Add ride changes and idempotency keys"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "7c51e08fa2d4"
down_revision = "3b9d41c7a0e5"


def upgrade() -> None:
    op.add_column("groups", sa.Column("idempotency_key", sa.Text(), nullable=True))
    op.add_column("group_rides", sa.Column("idempotency_key", sa.Text(), nullable=True))
    op.add_column("chat_messages", sa.Column("ride_change", postgresql.JSONB(), nullable=True))
    op.create_table(
        "ride_notices",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("group_name", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("date_time", sa.Text(), nullable=False),
        sa.Column("meet_point", sa.Text(), nullable=False),
        sa.Column("previous_date_time", sa.Text(), nullable=False),
        sa.Column("previous_meet_point", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ride_notices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "ride_id", name=op.f("pk_ride_notices")),
    )


def downgrade() -> None:
    op.drop_table("ride_notices")
    op.drop_column("chat_messages", "ride_change")
    op.drop_column("group_rides", "idempotency_key")
    op.drop_column("groups", "idempotency_key")
