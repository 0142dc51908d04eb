"""Index messages by author"""

from alembic import op

revision = "7c5e0b82d4f1"
down_revision = "7c51e08fa2d4"


def upgrade() -> None:
    op.create_index("ix_chat_messages_user_id_id", "chat_messages", ["user_id", "id"])


def downgrade() -> None:
    op.drop_index("ix_chat_messages_user_id_id", table_name="chat_messages")
