import asyncio
from bisect import bisect_right
from dataclasses import astuple, dataclass
from datetime import date, datetime
from itertools import accumulate
from statistics import fmean

from sqlalchemy import ColumnElement, DateTime, Double, func, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY

from homerounds.accounts.models import User
from homerounds.accounts.sessions import Caller
from homerounds.clock import get_day_start
from homerounds.database import Database
from homerounds.reports.period import build_report_scope, list_period_dates
from homerounds.reports.schemas import DailyPunctuality, ProviderPunctuality, Report
from homerounds.visits.models import ACTIVE_STATUSES, Status, VisitRequest, has_status
from homerounds.visits.timeliness import IS_LATE, NOW

HAS_PROVIDER = has_status(*ACTIVE_STATUSES, Status.COMPLETED)
HAS_STARTED = VisitRequest.window_start <= NOW
IS_MISSED = VisitRequest.missed_reason_code.is_not(None)

ON_TIME_COUNT = func.count().filter(has_status(Status.COMPLETED), ~IS_LATE).label("on_time_count")
# Includes unfinished visits, so that a provider who never arrives does not raise the rate.
LATE_COUNT = func.count().filter(HAS_PROVIDER, IS_LATE).label("late_count")
FILLED_COUNT = func.count().filter(HAS_STARTED, or_(HAS_PROVIDER, IS_MISSED))
UNFILLED_COUNT = func.count().filter(HAS_STARTED, has_status(Status.OPEN, Status.EXPIRED))
MISSED_COUNT = func.count().filter(IS_MISSED)
ACCEPT_SECONDS = func.date_part(
    "epoch", VisitRequest.accepted_at - VisitRequest.created_at, type_=Double
)
ACCEPT_MINUTES = func.floor(ACCEPT_SECONDS / 60, type_=Double).label("accept_minutes")


@dataclass(frozen=True)
class OutcomeCounts:
    on_time: int = 0
    late: int = 0
    filled: int = 0
    unfilled: int = 0
    missed: int = 0


def sum_counts(daily_counts: list[OutcomeCounts]) -> OutcomeCounts:
    return OutcomeCounts(*map(sum, zip(*map(astuple, daily_counts), strict=True)))


def calculate_rate(success_count: int, failure_count: int) -> float | None:
    total_count = success_count + failure_count
    return success_count / total_count if total_count else None


async def count_outcomes_by_day(
    database: Database, *, caller: Caller, dates: list[date], now: datetime
) -> list[OutcomeCounts]:
    """Return one item for each of `dates`."""
    day_starts = [get_day_start(day, caller.timezone) for day in dates]
    # Counts from 1.
    day_number = func.width_bucket(
        VisitRequest.window_start, literal(day_starts, ARRAY(DateTime(timezone=True)))
    ).label("day_number")
    statement = (
        select(day_number, ON_TIME_COUNT, LATE_COUNT, FILLED_COUNT, UNFILLED_COUNT, MISSED_COUNT)
        .where(build_report_scope(caller=caller, dates=dates))
        .group_by(day_number)
    )
    async with database.open_read_session() as session:
        rows = await session.execute(statement, {"now": now})
    counts_by_index = {number - 1: OutcomeCounts(*counts) for number, *counts in rows}
    return [counts_by_index.get(index, OutcomeCounts()) for index in range(len(dates))]


async def list_provider_punctuality(
    database: Database, *, scope: ColumnElement[bool], now: datetime
) -> list[ProviderPunctuality]:
    counts = (
        select(VisitRequest.assigned_provider_id.label("provider_id"), ON_TIME_COUNT, LATE_COUNT)
        .where(scope)
        .group_by(VisitRequest.assigned_provider_id)
        .subquery()
    )
    statement = select(counts, User.display_name).join(User, User.id == counts.c.provider_id)
    async with database.open_read_session() as session:
        rows = await session.execute(statement, {"now": now})
    providers = [
        ProviderPunctuality(**row, on_time_rate=rate)
        for row in rows.mappings()
        if (rate := calculate_rate(row["on_time_count"], row["late_count"])) is not None
    ]
    return sorted(providers, key=lambda provider: (provider.on_time_rate, provider.display_name))


def calculate_median(count_by_value: dict[float, int]) -> float | None:
    if not count_by_value:
        return None
    values = sorted(count_by_value)
    cumulative_counts = list(accumulate(count_by_value[value] for value in values))
    total_count = cumulative_counts[-1]
    middle_indexes = ((total_count - 1) // 2, total_count // 2)
    return fmean(values[bisect_right(cumulative_counts, index)] for index in middle_indexes)


async def calculate_median_accept_minutes(
    database: Database, *, scope: ColumnElement[bool]
) -> float | None:
    """Count requests by whole minutes, because percentile_cont would sort all of them on disk."""
    statement = (
        select(ACCEPT_MINUTES, func.count())
        .where(scope, VisitRequest.accepted_at.is_not(None))
        .group_by(ACCEPT_MINUTES)
    )
    async with database.open_read_session() as session:
        rows = await session.execute(statement)
    return calculate_median(dict(rows.all()))


async def build_report(
    database: Database, *, caller: Caller, day_count: int, now: datetime
) -> Report:
    both_periods = list_period_dates(caller=caller, day_count=2 * day_count, now=now)
    dates = both_periods[day_count:]
    scope = build_report_scope(caller=caller, dates=dates)
    # Each reads every request of the period, so they run on separate connections.
    counts, providers, median_accept_minutes = await asyncio.gather(
        count_outcomes_by_day(database, caller=caller, dates=both_periods, now=now),
        list_provider_punctuality(database, scope=scope, now=now),
        calculate_median_accept_minutes(database, scope=scope),
    )
    daily_counts = counts[day_count:]
    totals, previous_totals = sum_counts(daily_counts), sum_counts(counts[:day_count])
    return Report(
        start_date=dates[0],
        end_date=dates[-1],
        on_time_count=totals.on_time,
        late_count=totals.late,
        on_time_rate=calculate_rate(totals.on_time, totals.late),
        previous_on_time_rate=calculate_rate(previous_totals.on_time, previous_totals.late),
        filled_count=totals.filled,
        unfilled_count=totals.unfilled,
        fill_rate=calculate_rate(totals.filled, totals.unfilled),
        median_accept_minutes=median_accept_minutes,
        missed_count=totals.missed,
        daily=[
            DailyPunctuality(date=day, on_time_count=counts.on_time, late_count=counts.late)
            for day, counts in zip(dates, daily_counts, strict=True)
        ],
        providers=providers,
    )
