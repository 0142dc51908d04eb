"""Add the disclosure version of a consent"""

import sqlalchemy as sa
from alembic import op

revision = "4e9a6c13b7f2"
down_revision = "8c1f5a27d3b4"


def upgrade() -> None:
    op.add_column(
        "ai_consents",
        sa.Column("disclosure_version", sa.Integer(), server_default="1", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("ai_consents", "disclosure_version")
