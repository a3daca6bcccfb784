from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from homerounds.database import Base


class ThrottleCounter(Base):
    """The attempts of one subject under one rate limit, in the current window."""

    __tablename__ = "throttle_counters"

    # A hash, so that the table lists no e-mail or IP address.
    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
