"""Index patients by owner"""

from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_index(
        "ix_visit_requests_patients_by_owner",
        "visit_requests",
        ["owner_id", "patient_search_name", "patient_phone", "number"],
    )
