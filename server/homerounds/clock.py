from datetime import UTC, date, datetime, time
from typing import Protocol
from zoneinfo import ZoneInfo


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current time, timezone-aware."""


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


def get_local_date(instant: datetime, timezone: ZoneInfo) -> date:
    return instant.astimezone(timezone).date()


def get_day_start(day: date, timezone: ZoneInfo) -> datetime:
    """Return the first instant of `day` in `timezone`, in UTC."""
    return datetime.combine(day, time.min, timezone).astimezone(UTC)
