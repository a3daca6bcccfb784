"""The definition of timeliness, as SQL over VisitRequest.

A statement that uses TIMELINESS or MONITOR_GROUP binds the parameter `now`.
"""

from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Interval,
    Text,
    and_,
    bindparam,
    case,
    func,
    literal_column,
    null,
    or_,
)

from homerounds.visits.models import Status, Urgency, VisitRequest, has_status

ROUTINE_UNFILLED_LEAD_MINUTES = 120
URGENT_UNFILLED_LEAD_MINUTES = 30
AT_RISK_LEAD_MINUTES = 30
COMPLETION_GRACE_MINUTES = 30


class Timeliness(StrEnum):
    ON_TIME = "on_time"
    AT_RISK = "at_risk"
    LATE = "late"
    UNFILLED = "unfilled"


class MonitorGroup(StrEnum):
    """In display order."""

    LATE = "late"
    AT_RISK = "at_risk"
    UNFILLED = "unfilled"
    EXPIRED = "expired"
    ON_TIME = "on_time"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


def inline_enum(member: StrEnum) -> ColumnElement[str]:
    return literal_column(f"'{member}'", Text)


def inline_minutes(minute_count: int) -> ColumnElement[timedelta]:
    return literal_column(f"interval '{minute_count} min'", Interval)


NOW: ColumnElement[datetime] = bindparam("now", type_=DateTime(timezone=True))

COMPLETION_DEADLINE = (
    VisitRequest.checked_in_at
    + inline_minutes(1).op("*")(VisitRequest.duration_min)
    + inline_minutes(COMPLETION_GRACE_MINUTES)
)
IS_LATE = or_(
    func.coalesce(VisitRequest.checked_in_at, NOW) > VisitRequest.window_end,
    func.coalesce(VisitRequest.completed_at, NOW) > COMPLETION_DEADLINE,
)
IS_AT_RISK = and_(
    has_status(Status.ACCEPTED),
    VisitRequest.window_start <= NOW + inline_minutes(AT_RISK_LEAD_MINUTES),
)
UNFILLED_LEAD_TIME = case(
    (
        VisitRequest.urgency == inline_enum(Urgency.URGENT),
        inline_minutes(URGENT_UNFILLED_LEAD_MINUTES),
    ),
    else_=inline_minutes(ROUTINE_UNFILLED_LEAD_MINUTES),
)

# A Timeliness value as text, or NULL for a cancelled or expired request.
TIMELINESS: ColumnElement[str | None] = case(
    (has_status(Status.CANCELLED, Status.EXPIRED), null()),
    (
        has_status(Status.OPEN),
        case(
            (
                VisitRequest.window_start < NOW + UNFILLED_LEAD_TIME,
                inline_enum(Timeliness.UNFILLED),
            ),
            else_=inline_enum(Timeliness.ON_TIME),
        ),
    ),
    (IS_LATE, inline_enum(Timeliness.LATE)),
    (IS_AT_RISK, inline_enum(Timeliness.AT_RISK)),
    else_=inline_enum(Timeliness.ON_TIME),
)

# A MonitorGroup value as text.
MONITOR_GROUP: ColumnElement[str] = case(
    (has_status(Status.COMPLETED), inline_enum(MonitorGroup.COMPLETED)),
    (has_status(Status.CANCELLED), inline_enum(MonitorGroup.CANCELLED)),
    (has_status(Status.EXPIRED), inline_enum(MonitorGroup.EXPIRED)),
    else_=TIMELINESS,
)
