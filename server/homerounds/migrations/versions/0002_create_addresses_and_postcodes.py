"""Create addresses and postcodes"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "addresses",
        sa.Column("street_key", sa.Text(collation="C"), nullable=False),
        sa.Column("locality_key", sa.Text(collation="C"), nullable=False),
        sa.Column("street_line", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("neighbourhood", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("street_key", "locality_key", name=op.f("pk_addresses")),
    )
    op.create_index(
        "ix_addresses_position",
        "addresses",
        [sa.literal_column("point(lng, lat)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_index(
        "ix_addresses_street_words",
        "addresses",
        [sa.literal_column("array_to_tsvector(string_to_array(street_key, ' '::text))")],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "postcodes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("has_street_delivery", sa.Boolean(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_postcodes")),
    )
    op.create_index(
        "ix_postcodes_position",
        "postcodes",
        [sa.literal_column("point(lng, lat)")],
        unique=False,
        postgresql_using="gist",
    )
