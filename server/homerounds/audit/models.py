from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Integer, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from homerounds.database import Base


class AccessAction(StrEnum):
    REQUEST_VIEWED = "request_viewed"
    VISITS_LISTED = "visits_listed"
    PATIENTS_SUGGESTED = "patients_suggested"
    RECORDS_LISTED = "records_listed"
    RECORD_VIEWED = "record_viewed"
    PHOTOS_VIEWED = "photos_viewed"
    VISITS_EXPORTED = "visits_exported"

    SIGNED_IN = "signed_in"
    SIGN_IN_FAILED = "sign_in_failed"
    PASSWORD_CHANGED = "password_changed"

    INVITE_SENT = "invite_sent"
    INVITE_SHARED = "invite_shared"
    INVITE_REVOKED = "invite_revoked"
    SKILLS_VERIFIED = "skills_verified"
    SKILL_LIST_CHANGED = "skill_list_changed"
    CHECK_IN_RADIUS_CHANGED = "check_in_radius_changed"
    ADMIN_GRANTED = "admin_granted"
    ADMIN_REVOKED = "admin_revoked"
    MEMBER_DEACTIVATED = "member_deactivated"
    MEMBER_REACTIVATED = "member_reactivated"
    ACCOUNT_CLOSED = "account_closed"
    REQUESTS_TRANSFERRED = "requests_transferred"


class AccessLogEntry(Base):
    """Holds no patient data. A trigger refuses UPDATE, DELETE and TRUNCATE."""

    __tablename__ = "access_log_entries"
    __table_args__ = (
        Index(None, "org_id", "id"),
        Index(None, "org_id", "action", "id"),
        Index(None, "actor_id", "id"),
        Index(None, "subject_id", "id", postgresql_where=text("subject_id IS NOT NULL")),
        Index(None, "request_numbers", postgresql_using="gin"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[AccessAction]
    at: Mapped[datetime]
    # Ascending. A list or an export is one entry, however many requests it covers.
    request_numbers: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    # The member whom the action affected.
    subject_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    detail: Mapped[str | None]
    # Equal for repeats of one access within one interval. Null when every occurrence is logged.
    deduplication_key: Mapped[bytes | None] = mapped_column(unique=True)
