"""Store folded user names"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

SOURCE_BY_COLUMN = {
    "sort_name": "display_name",
    "search_text": "display_name || ' ' || coalesce(email, '')",
}


def upgrade() -> None:
    for name, source in SOURCE_BY_COLUMN.items():
        expression = (
            f"regexp_replace(lower(normalize({source}, NFKD)), "
            r"'[\u0300-\u036f''’,.]', '', 'g')"
        )
        op.add_column(
            "users",
            sa.Column(name, sa.Text(), sa.Computed(expression, persisted=True), nullable=False),
        )
