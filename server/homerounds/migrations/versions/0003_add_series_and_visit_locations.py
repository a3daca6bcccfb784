"""Add series, missed visits, expected arrival and visit locations"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.add_column(
        "status_events",
        sa.Column(
            "action",
            sa.Enum(
                "accept",
                "start_travel",
                "check_in",
                "complete",
                "withdraw",
                "release",
                "cancel",
                "mark_missed",
                "expire",
                "reopen",
                name="action",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
    )
    op.execute(
        """
        UPDATE status_events SET action = CASE
            WHEN to_status = 'accepted' THEN 'accept'
            WHEN to_status = 'en_route' THEN 'start_travel'
            WHEN to_status = 'checked_in' THEN 'check_in'
            WHEN to_status = 'completed' THEN 'complete'
            WHEN to_status = 'cancelled' THEN 'cancel'
            WHEN to_status = 'expired' THEN 'expire'
            WHEN from_status = 'expired' THEN 'reopen'
            ELSE 'withdraw'
        END
        """
    )
    op.alter_column("status_events", "action", nullable=False)
    op.add_column(
        "status_events",
        sa.Column("position_reported_at", sa.DateTime(timezone=True), nullable=True),
    )
    op.add_column(
        "status_events", sa.Column("expected_arrival_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column(
        "status_events",
        sa.Column(
            "location_verdict",
            sa.Enum(
                "at_address",
                "away",
                "inconclusive",
                "not_shared",
                name="locationverdict",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
    )
    op.add_column("status_events", sa.Column("lat", sa.Double(), nullable=True))
    op.add_column("status_events", sa.Column("lng", sa.Double(), nullable=True))
    op.add_column("status_events", sa.Column("accuracy_m", sa.Integer(), nullable=True))
    op.add_column("status_events", sa.Column("distance_m", sa.Integer(), nullable=True))
    op.add_column("visit_requests", sa.Column("draft_digest", sa.Text(), nullable=True))
    op.add_column("visit_requests", sa.Column("series_id", sa.Uuid(), nullable=True))
    op.add_column(
        "visit_requests",
        sa.Column(
            "patient_search_name",
            sa.Text(),
            sa.Computed(
                r"regexp_replace(lower(normalize(patient_name, NFKD)), "
                r"'[\u0300-\u036f''’,.]', '', 'g')",
                persisted=True,
            ),
            nullable=False,
        ),
    )
    op.add_column(
        "visit_requests",
        sa.Column("expected_arrival_at", sa.DateTime(timezone=True), nullable=True),
    )
    op.add_column(
        "visit_requests", sa.Column("expired_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column(
        "visit_requests",
        sa.Column(
            "missed_reason_code",
            sa.Enum(
                "not_home",
                "refused",
                "hospitalised",
                "unsafe",
                "other",
                name="missedreasoncode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
    )
    op.create_index(
        op.f("ix_visit_requests_assigned_provider_id_window_start"),
        "visit_requests",
        ["assigned_provider_id", "window_start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visit_requests_org_id_expired_at"),
        "visit_requests",
        ["org_id", "expired_at"],
        unique=False,
        postgresql_where=sa.text("expired_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_visit_requests_org_id_status_urgency_window_start"),
        "visit_requests",
        ["org_id", "status", "urgency", "window_start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visit_requests_org_id_window_start"),
        "visit_requests",
        ["org_id", "window_start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visit_requests_owner_id_status_urgency_window_start"),
        "visit_requests",
        ["owner_id", "status", "urgency", "window_start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visit_requests_patient_search_name"),
        "visit_requests",
        ["patient_search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"patient_search_name": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_visit_requests_series_id"),
        "visit_requests",
        ["series_id"],
        unique=False,
        postgresql_where=sa.text("series_id IS NOT NULL"),
    )
    op.create_index(
        "ix_visit_requests_unfinished",
        "visit_requests",
        ["window_start"],
        unique=False,
        postgresql_where=sa.text("status IN ('open', 'accepted', 'en_route', 'checked_in')"),
    )
