"""Add edit times, conflicts, account epochs and record sizes"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "8c1f5a27d3b4"
down_revision = "7c52e0a91d34"


def upgrade() -> None:
    op.add_column("records", sa.Column("edit", JSONB(), nullable=True))
    op.add_column("records", sa.Column("field_edits", JSONB(), server_default="{}", nullable=False))
    op.add_column(
        "records", sa.Column("byte_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column("version_counters", sa.Column("epoch_start_version", sa.BigInteger()))
    op.add_column(
        "version_counters",
        sa.Column("stored_byte_count", sa.BigInteger(), server_default="0", nullable=False),
    )
    op.add_column("processed_mutations", sa.Column("conflict", JSONB(), nullable=True))
    op.add_column(
        "processed_mutations",
        sa.Column(
            "processed_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )
    op.create_index("ix_processed_mutations_processed_at", "processed_mutations", ["processed_at"])
    op.execute("UPDATE records SET byte_count = 150 + octet_length(fields::text)")
    op.execute(
        "UPDATE version_counters SET stored_byte_count = ("
        "SELECT coalesce(sum(byte_count), 0) FROM records"
        " WHERE records.user_id = version_counters.user_id)"
    )


def downgrade() -> None:
    op.drop_column("processed_mutations", "processed_at")
    op.drop_column("processed_mutations", "conflict")
    op.drop_column("version_counters", "stored_byte_count")
    op.drop_column("version_counters", "epoch_start_version")
    op.drop_column("records", "byte_count")
    op.drop_column("records", "field_edits")
    op.drop_column("records", "edit")
