"""Which requests a report covers."""

from datetime import date, datetime, timedelta
from enum import IntEnum

from sqlalchemy import ColumnElement, and_

from homerounds.accounts.sessions import Caller
from homerounds.clock import get_day_start, get_local_date
from homerounds.visits.models import VisitRequest


class ReportDays(IntEnum):
    WEEK = 7
    MONTH = 30
    QUARTER = 90


def list_period_dates(*, caller: Caller, day_count: int, now: datetime) -> list[date]:
    """Return the organisation's last `day_count` calendar days, ending with today."""
    today = get_local_date(now, caller.timezone)
    return [today - timedelta(days=offset) for offset in reversed(range(day_count))]


def build_report_scope(*, caller: Caller, dates: list[date]) -> ColumnElement[bool]:
    """Select the caller's requests (everyone's for an admin) whose window starts on `dates`."""
    scope = and_(
        VisitRequest.org_id == caller.org_id,
        VisitRequest.window_start >= get_day_start(dates[0], caller.timezone),
        VisitRequest.window_start < get_day_start(dates[-1] + timedelta(days=1), caller.timezone),
    )
    return scope if caller.is_admin else and_(scope, VisitRequest.owner_id == caller.id)
