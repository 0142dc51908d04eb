"""Add entitlement transaction"""

import sqlalchemy as sa
from alembic import op

revision = "3b9d41c7a0e5"
down_revision = "e2e37a5d562b"


def upgrade() -> None:
    op.add_column("entitlements", sa.Column("transaction_id", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("entitlements", "transaction_id")
