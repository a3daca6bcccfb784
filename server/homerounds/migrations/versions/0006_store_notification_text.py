"""Store notification text"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("notifications", sa.Column("title", sa.Text(), server_default="", nullable=False))
    op.add_column("notifications", sa.Column("body", sa.Text(), server_default="", nullable=False))
