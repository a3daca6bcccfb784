"""Create the access log"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "access_log_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.String(32), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_numbers", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("detail", sa.Text(), nullable=True),
        sa.Column("deduplication_key", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_access_log_entries_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_access_log_entries_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["users.id"], name=op.f("fk_access_log_entries_subject_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_access_log_entries")),
        sa.UniqueConstraint(
            "deduplication_key", name=op.f("uq_access_log_entries_deduplication_key")
        ),
    )
    op.create_index(
        op.f("ix_access_log_entries_actor_id_id"), "access_log_entries", ["actor_id", "id"]
    )
    op.create_index(
        op.f("ix_access_log_entries_org_id_action_id"),
        "access_log_entries",
        ["org_id", "action", "id"],
    )
    op.create_index(op.f("ix_access_log_entries_org_id_id"), "access_log_entries", ["org_id", "id"])
    op.create_index(
        op.f("ix_access_log_entries_request_numbers"),
        "access_log_entries",
        ["request_numbers"],
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_access_log_entries_subject_id_id"),
        "access_log_entries",
        ["subject_id", "id"],
        postgresql_where=sa.text("subject_id IS NOT NULL"),
    )
    op.execute(
        """
        CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE restrict_violation USING MESSAGE = TG_TABLE_NAME || ' is append-only';
        END $$
        """
    )
    op.execute(
        "CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON access_log_entries "
        "FOR EACH STATEMENT EXECUTE FUNCTION refuse_change()"
    )
