"""Create foods"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "5c1f0d7be4a2"
down_revision = "83ffcfd8996e"

TIER_NAMES = ("generic", "top_products", "popular_products", "other_products")


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "foods",
        sa.Column("code", sa.Text(collation="C"), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("synonyms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("kcal", sa.Double(), nullable=False),
        sa.Column("protein_g", sa.Double(), nullable=False),
        sa.Column("carbs_g", sa.Double(), nullable=False),
        sa.Column("fat_g", sa.Double(), nullable=False),
        sa.Column("grams_by_portion", postgresql.JSON(), nullable=False),
        sa.Column("popularity", sa.BigInteger(), nullable=False),
        sa.Column("tier", sa.SmallInteger(), nullable=False),
        sa.Column("terms", postgresql.TSVECTOR(), nullable=False),
        sa.PrimaryKeyConstraint("code", "source", name=op.f("pk_foods")),
    )
    for tier, tier_name in enumerate(TIER_NAMES):
        op.create_index(
            f"ix_foods_terms_{tier_name}",
            "foods",
            ["terms"],
            postgresql_using="gin",
            postgresql_where=sa.text(f"tier = {tier}"),
        )
    op.create_table(
        "food_terms",
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("food_count", sa.Integer(), nullable=False),
        sa.Column("is_generic", sa.Boolean(), nullable=False),
        sa.Column("is_correction", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("term", name=op.f("pk_food_terms")),
    )
    op.create_index(
        "ix_food_terms_trigrams",
        "food_terms",
        ["term"],
        postgresql_using="gin",
        postgresql_ops={"term": "gin_trgm_ops"},
        postgresql_where=sa.text("is_correction"),
    )


def downgrade() -> None:
    op.drop_table("food_terms")
    op.drop_table("foods")
