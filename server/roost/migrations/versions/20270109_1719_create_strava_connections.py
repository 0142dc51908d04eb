"""Create Strava connections"""

import sqlalchemy as sa
from alembic import op

revision = "e2e37a5d562b"
down_revision = "766d56ef4971"


def upgrade() -> None:
    op.create_table(
        "strava_authorizations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_strava_authorizations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_strava_authorizations")),
    )
    op.create_table(
        "strava_connections",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("grant_id", sa.Uuid(), nullable=False),
        sa.Column("athlete_id", sa.BigInteger(), nullable=False),
        sa.Column("has_private_access", sa.Boolean(), nullable=False),
        sa.Column("is_expired", sa.Boolean(), nullable=False),
        sa.Column("encrypted_access_token", sa.Text(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=False),
        sa.Column("access_token_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_strava_connections_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_strava_connections")),
    )
    op.create_index(
        op.f("ix_strava_connections_athlete_id"), "strava_connections", ["athlete_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_strava_connections_athlete_id"), table_name="strava_connections")
    op.drop_table("strava_connections")
    op.drop_table("strava_authorizations")
