from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from homerounds.database import Base
from homerounds.visits.models import VisitRequest

# Serves the band of latitudes in the distance criterion.
Index(
    "ix_visit_requests_open_by_latitude",
    VisitRequest.org_id,
    VisitRequest.provider_type,
    VisitRequest.lat,
    postgresql_where=text("status = 'open'"),
)


class DirectOffer(Base):
    """A case manager asked this provider to take this request. It reserves nothing."""

    __tablename__ = "direct_offers"

    request_id: Mapped[UUID] = mapped_column(ForeignKey("visit_requests.id"), primary_key=True)
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[datetime]
