from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from homerounds.database import Base


class RecordType(StrEnum):
    VISIT_NOTE = "visit_note"
    VITALS = "vitals"
    MEDICATION_LIST = "medication_list"
    OTHER = "other"


class RecordStatus(StrEnum):
    PENDING = "pending"
    FULFILLED = "fulfilled"
    DECLINED = "declined"


class RecordRequest(Base):
    """Its two parties are the provider and the visit's current owner."""

    __tablename__ = "record_requests"
    __table_args__ = (
        Index(None, "org_id", "due_date", postgresql_where=text("answered_at IS NULL")),
        Index(None, "org_id", "answered_at", postgresql_where=text("answered_at IS NOT NULL")),
        Index(None, "provider_id", "answered_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    visit_request_id: Mapped[UUID] = mapped_column(ForeignKey("visit_requests.id"), index=True)
    requested_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    record_types: Mapped[list[str]]
    reason: Mapped[str]
    due_date: Mapped[date]
    message: Mapped[str]
    status: Mapped[RecordStatus] = mapped_column(default=RecordStatus.PENDING)
    reply_text: Mapped[str | None]
    decline_reason: Mapped[str | None]
    # Null exactly while the status is pending.
    answered_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class RecordAttachment(Base):
    __tablename__ = "record_attachments"
    __table_args__ = (UniqueConstraint("record_id", "upload_digest"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    record_id: Mapped[UUID] = mapped_column(ForeignKey("record_requests.id"))
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    # SHA-256 of the uploaded bytes, which identifies a retried upload.
    upload_digest: Mapped[bytes]
    # A JPEG without metadata.
    content: Mapped[bytes]
