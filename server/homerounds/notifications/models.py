from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from homerounds.database import Base


class NotificationKind(StrEnum):
    # To providers.
    REQUEST_OFFERED = "request_offered"
    REQUEST_OFFERED_DIRECTLY = "request_offered_directly"
    REQUEST_CANCELLED = "request_cancelled"
    PROVIDER_RELEASED = "provider_released"
    RECORD_REQUESTED = "record_requested"
    # To case managers.
    REQUEST_ACCEPTED = "request_accepted"
    PROVIDER_WITHDREW = "provider_withdrew"
    PROVIDER_DEACTIVATED = "provider_deactivated"
    REQUEST_TRANSFERRED = "request_transferred"
    REQUEST_UNFILLED = "request_unfilled"
    REQUEST_AT_RISK = "request_at_risk"
    REQUEST_LATE = "request_late"
    REQUEST_EXPIRED = "request_expired"
    ARRIVAL_DELAYED = "arrival_delayed"
    RECORD_FULFILLED = "record_fulfilled"
    RECORD_DECLINED = "record_declined"
    # To whichever party did not report it.
    VISIT_MISSED = "visit_missed"


OFFER_KINDS = (NotificationKind.REQUEST_OFFERED, NotificationKind.REQUEST_OFFERED_DIRECTLY)


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "email_due_at", postgresql_where=text("email_due_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    request_id: Mapped[UUID] = mapped_column(ForeignKey("visit_requests.id"))
    record_id: Mapped[UUID | None]
    # Above 1 when the notification covers several requests, of which `request_id` is the first.
    visit_count: Mapped[int]
    # Stored as written, so that a later change to the request's window does not alter them.
    title: Mapped[str] = mapped_column(server_default="")
    body: Mapped[str] = mapped_column(server_default="")
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
    # Cleared once the notification is read or e-mailed.
    email_due_at: Mapped[datetime | None]
