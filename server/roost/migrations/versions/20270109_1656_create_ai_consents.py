"""Create AI consents"""

import sqlalchemy as sa
from alembic import op

revision = "c7609a163c52"
down_revision = "5c1f0d7be4a2"


def upgrade() -> None:
    op.create_table(
        "ai_consents",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("processor_name", sa.Text(), nullable=True),
        sa.Column("granted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ai_consents_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_ai_consents")),
    )


def downgrade() -> None:
    op.drop_table("ai_consents")
