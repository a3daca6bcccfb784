"""Index expired requests by owner"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_index(
        op.f("ix_visit_requests_owner_id_expired_at"),
        "visit_requests",
        ["owner_id", "expired_at"],
        unique=False,
        postgresql_where=sa.text("expired_at IS NOT NULL"),
    )
