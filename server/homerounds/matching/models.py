from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from homerounds.database import Base


class DirectOffer(Base):
    """A case manager asked this provider to take this request. It reserves nothing."""

    __tablename__ = "direct_offers"

    request_id: Mapped[UUID] = mapped_column(ForeignKey("visit_requests.id"), primary_key=True)
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[datetime]
