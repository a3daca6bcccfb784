"""Index open requests by latitude"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_index(
        "ix_visit_requests_open_by_latitude",
        "visit_requests",
        ["org_id", "provider_type", "lat"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
