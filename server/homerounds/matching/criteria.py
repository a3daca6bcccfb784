"""The one definition of matching, as named SQL criteria over a provider and a visit."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Double,
    Integer,
    SQLColumnExpression,
    and_,
    case,
    cast,
    exists,
    func,
    select,
)

from homerounds.accounts.models import Organisation, User
from homerounds.matching.travel import build_distance_km
from homerounds.providers.availability import MINUTES_PER_DAY, MINUTES_PER_WEEK
from homerounds.providers.models import ProviderProfile, ProviderType, TimeOff
from homerounds.visits.models import ACTIVE_STATUSES, VisitRequest, has_status

# 1 January 1970 was a Thursday.
EPOCH_MINUTE_OF_WEEK = 4 * MINUTES_PER_DAY
# A degree of latitude is 111.2 km.
MAX_LATITUDE_DEGREES_PER_KM = 1 / 111


class Criterion(StrEnum):
    """A matching rule. An excluded provider is reported under the first one that they fail."""

    PROVIDER_TYPE = "provider_type"
    SKILLS = "skills"
    DISTANCE = "distance"
    AVAILABILITY = "availability"
    TIME_OFF = "time_off"
    OVERLAP = "overlap"


@dataclass(frozen=True)
class VisitColumns:
    """What matching reads of a visit: a stored request's columns, or bound unsaved values."""

    id: SQLColumnExpression[UUID]
    org_id: SQLColumnExpression[UUID]
    provider_type: SQLColumnExpression[ProviderType]
    required_skills: SQLColumnExpression[list[str]]
    lat: SQLColumnExpression[float]
    lng: SQLColumnExpression[float]
    window_start: SQLColumnExpression[datetime]
    visit_end: SQLColumnExpression[datetime]


STORED_VISIT = VisitColumns(
    id=VisitRequest.id,
    org_id=VisitRequest.org_id,
    provider_type=VisitRequest.provider_type,
    required_skills=VisitRequest.required_skills,
    lat=VisitRequest.lat,
    lng=VisitRequest.lng,
    window_start=VisitRequest.window_start,
    visit_end=VisitRequest.visit_end,
)

# Written like the double-booking constraint, so that its index serves the overlap criterion.
ACTIVE_VISITS = (
    select(
        VisitRequest.id,
        VisitRequest.assigned_provider_id,
        func.tstzrange(VisitRequest.window_start, VisitRequest.visit_end).label("period"),
    )
    .where(has_status(*ACTIVE_STATUSES))
    .subquery("active_visits")
)


def build_provider_scope(visit: VisitColumns) -> ColumnElement[bool]:
    """Join the active providers of the visit's organisation. Every criterion needs this join."""
    return and_(
        Organisation.id == visit.org_id,
        User.org_id == Organisation.id,
        User.active,
        ProviderProfile.user_id == User.id,
    )


def build_base_distance_km(visit: VisitColumns) -> ColumnElement[float]:
    return build_distance_km(
        (ProviderProfile.base_lat, ProviderProfile.base_lng), (visit.lat, visit.lng)
    )


def build_distance_criterion(
    visit: VisitColumns, radius_km: SQLColumnExpression[int]
) -> ColumnElement[bool]:
    # The band of latitudes follows from the distance. It lets an index skip most far requests.
    radius_degrees = cast(radius_km, Double) * MAX_LATITUDE_DEGREES_PER_KM
    return and_(
        visit.lat >= ProviderProfile.base_lat - radius_degrees,
        visit.lat <= ProviderProfile.base_lat + radius_degrees,
        build_base_distance_km(visit) <= radius_km,
    )


def build_wall_clock_bounds(
    visit: VisitColumns,
) -> tuple[ColumnElement[datetime], ColumnElement[datetime]]:
    """Return the organisation's wall-clock time at the first and the last instant of `visit`."""
    last_instant = visit.visit_end - timedelta(microseconds=1)
    return (
        func.timezone(Organisation.timezone, visit.window_start, type_=DateTime),
        func.timezone(Organisation.timezone, last_instant, type_=DateTime),
    )


def build_availability_criterion(visit: VisitColumns) -> ColumnElement[bool]:
    """The visit's first and last minute, read from the wall clock, lie in one merged slot.

    A slot edge inside the hour that daylight saving skips therefore takes effect when the clocks
    jump. A slot that covers part of the repeated hour covers that part both times.
    """
    first_minute, last_minute = (
        cast(func.floor(func.date_part("epoch", time) / 60), Integer)
        for time in build_wall_clock_bounds(visit)
    )
    minute_of_week = (first_minute + EPOCH_MINUTE_OF_WEEK) % MINUTES_PER_WEEK
    # The last minute reads earlier than the first when the clocks go back during a short visit.
    minute_count = func.greatest(last_minute - first_minute, 0) + 1
    return ProviderProfile.available_minutes.bool_op("@>")(
        func.int4range(minute_of_week, minute_of_week + minute_count)
    )


def build_time_off_collision(visit: VisitColumns) -> ColumnElement[bool]:
    first_time, last_time = build_wall_clock_bounds(visit)
    return and_(
        TimeOff.start_date <= cast(last_time, Date), TimeOff.end_date >= cast(first_time, Date)
    )


def build_time_off_criterion(visit: VisitColumns) -> ColumnElement[bool]:
    return ~(
        exists()
        .where(TimeOff.user_id == ProviderProfile.user_id, build_time_off_collision(visit))
        .correlate_except(TimeOff)
    )


def build_overlap_criterion(visit: VisitColumns) -> ColumnElement[bool]:
    return ~(
        exists()
        .where(
            ACTIVE_VISITS.c.assigned_provider_id == ProviderProfile.user_id,
            ACTIVE_VISITS.c.id.is_distinct_from(visit.id),
            ACTIVE_VISITS.c.period.bool_op("&&")(
                func.tstzrange(visit.window_start, visit.visit_end)
            ),
        )
        .correlate_except(ACTIVE_VISITS)
    )


def build_match_criteria(visit: VisitColumns) -> dict[Criterion, ColumnElement[bool]]:
    return {
        Criterion.PROVIDER_TYPE: ProviderProfile.provider_type == visit.provider_type,
        Criterion.SKILLS: ProviderProfile.verified_skills.contains(visit.required_skills),
        Criterion.DISTANCE: build_distance_criterion(visit, ProviderProfile.radius_km),
        Criterion.AVAILABILITY: build_availability_criterion(visit),
        Criterion.TIME_OFF: build_time_off_criterion(visit),
        Criterion.OVERLAP: build_overlap_criterion(visit),
    }


def build_match_filter(
    visit: VisitColumns, *, ignored: Collection[Criterion] = ()
) -> ColumnElement[bool]:
    """Select the providers in scope who meet every criterion but those in `ignored`."""
    criteria = build_match_criteria(visit)
    return and_(
        build_provider_scope(visit),
        *(condition for criterion, condition in criteria.items() if criterion not in ignored),
    )


def build_first_failed_criterion(visit: VisitColumns) -> ColumnElement[str | None]:
    """Return the value of the first failed Criterion, or NULL for a match."""
    criteria = build_match_criteria(visit)
    return case(*((~condition, criterion.value) for criterion, condition in criteria.items()))
