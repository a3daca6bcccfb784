"""Add time off and direct offers"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "time_off",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_time_off_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_off")),
    )
    op.create_index(op.f("ix_time_off_user_id"), "time_off", ["user_id"], unique=False)
    op.create_table(
        "direct_offers",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["users.id"], name=op.f("fk_direct_offers_provider_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["visit_requests.id"], name=op.f("fk_direct_offers_request_id")
        ),
        sa.PrimaryKeyConstraint("request_id", "provider_id", name=op.f("pk_direct_offers")),
    )
