"""The rules for an arrival window, and for repeating one."""

from collections.abc import Collection
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from homerounds.errors import InvalidFieldError
from homerounds.visits.inputs import MAX_SERIES_SIZE
from homerounds.visits.schemas import VisitWindow

MIN_LEAD_TIME = timedelta(minutes=15)
MAX_WINDOW_LENGTH = timedelta(hours=12)
DAYS_PER_WEEK = 7


def check_window_length(window_start: datetime, window_end: datetime) -> None:
    if window_end <= window_start:
        raise InvalidFieldError("windowEnd", "The window must end after it starts.")
    if window_end - window_start > MAX_WINDOW_LENGTH:
        raise InvalidFieldError("windowEnd", "The window can be at most 12 hours long.")


def check_lead_time(window_start: datetime, now: datetime) -> None:
    if window_start < now + MIN_LEAD_TIME:
        raise InvalidFieldError("windowStart", "Choose a start at least 15 minutes from now.")


def build_series_windows(
    window: VisitWindow, *, weekdays: Collection[int], week_count: int, timezone: ZoneInfo
) -> list[VisitWindow]:
    """Repeat `window` on `weekdays` (0 is Sunday) for `week_count` weeks from its own date.

    Each window starts at the same wall-clock time and has the same length. A start inside the
    hour that daylight saving skips moves forward by that hour.
    """
    local_start = window.window_start.astimezone(timezone)
    days = [local_start.date() + timedelta(offset) for offset in range(week_count * DAYS_PER_WEEK)]
    starts = [
        datetime.combine(day, local_start.timetz()).astimezone(UTC)
        for day in days
        if day.isoweekday() % DAYS_PER_WEEK in weekdays
    ]
    if len(starts) > MAX_SERIES_SIZE:
        raise InvalidFieldError(
            "weekCount",
            f"That makes {len(starts)} visits. A series can have at most {MAX_SERIES_SIZE}.",
        )
    length = window.window_end - window.window_start
    return [VisitWindow(window_start=start, window_end=start + length) for start in starts]
