"""Keep trials, subscriptions and revocations beyond a deletion, and track renewed sign-ins"""

import sqlalchemy as sa
from alembic import op

revision = "7c52e0a91d34"
down_revision = "7c5e0b82d4f1"

TRANSACTION_FOREIGN_KEY = "fk_store_transactions_user_id"


def _replace_transaction_foreign_key(ondelete: str) -> None:
    name = op.f(TRANSACTION_FOREIGN_KEY)
    op.drop_constraint(name, "store_transactions", type_="foreignkey")
    op.create_foreign_key(
        name, "store_transactions", "users", ["user_id"], ["id"], ondelete=ondelete
    )


def upgrade() -> None:
    op.create_table(
        "deleted_identities",
        sa.Column("identity_digest", sa.LargeBinary(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_used_trial", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("identity_digest", name=op.f("pk_deleted_identities")),
    )
    op.create_table(
        "pending_revocations",
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=False),
        sa.Column("strava_athlete_id", sa.BigInteger(), nullable=True),
        sa.Column("strava_grant_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.PrimaryKeyConstraint("encrypted_refresh_token", name=op.f("pk_pending_revocations")),
    )
    op.add_column(
        "auth_sessions",
        sa.Column(
            "renewed_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )
    op.create_index(op.f("ix_auth_sessions_renewed_at"), "auth_sessions", ["renewed_at"])
    op.alter_column("store_transactions", "user_id", nullable=True)
    _replace_transaction_foreign_key("SET NULL")
    # In 0.1.0, a sign-in during a deletion could create an account under the deleted id.
    op.execute(
        "DELETE FROM deleted_accounts "
        "WHERE user_id_digest IN (SELECT sha256(uuid_send(id)) FROM users)"
    )


def downgrade() -> None:
    op.execute("DELETE FROM store_transactions WHERE user_id IS NULL")
    _replace_transaction_foreign_key("CASCADE")
    op.alter_column("store_transactions", "user_id", nullable=False)
    op.drop_column("auth_sessions", "renewed_at")
    op.drop_table("pending_revocations")
    op.drop_table("deleted_identities")
