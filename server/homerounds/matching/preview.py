"""Who would match a request that is not saved yet, and when someone would."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import DateTime, Double, Interval, Uuid, bindparam, column, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import Organisation
from homerounds.accounts.sessions import Caller
from homerounds.matching.criteria import (
    VisitColumns,
    build_first_failed_criterion,
    build_match_filter,
    build_provider_scope,
)
from homerounds.matching.schemas import (
    ExclusionCounts,
    MatchPreview,
    MatchPreviewInput,
    SuggestedStart,
)
from homerounds.providers.service import resolve_skills
from homerounds.visits.models import VisitRequest
from homerounds.visits.windows import MIN_LEAD_TIME

MAX_SUGGESTION_COUNT = 3
MIN_SUGGESTION_SPACING = timedelta(hours=1)
# Leaves time to finish the form.
MIN_SUGGESTION_LEAD_TIME = MIN_LEAD_TIME + timedelta(minutes=5)
SEARCH_STEP_MINUTES = 30
SEARCH_RANGE_MINUTES = 12 * 60
SEARCH_RANGE_DAYS = 6

WINDOW_START = bindparam("window_start", type_=DateTime(timezone=True))
DURATION = bindparam("duration", type_=Interval)
UNSAVED_VISIT = VisitColumns(
    id=bindparam("id", None, type_=Uuid),
    org_id=bindparam("org_id", type_=Uuid),
    provider_type=bindparam("provider_type", type_=VisitRequest.provider_type.type),
    required_skills=bindparam("required_skills", type_=VisitRequest.required_skills.type),
    lat=bindparam("lat", type_=Double),
    lng=bindparam("lng", type_=Double),
    window_start=WINDOW_START,
    visit_end=WINDOW_START + DURATION,
)

FAILED_CRITERION = build_first_failed_criterion(UNSAVED_VISIT).label("failed_criterion")
OUTCOME_COUNTS_STATEMENT = (
    select(FAILED_CRITERION, func.count())
    .where(build_provider_scope(UNSAVED_VISIT))
    .group_by(column("failed_criterion"))
)

ALTERNATIVE_START = func.unnest(
    bindparam("starts", type_=ARRAY(DateTime(timezone=True))), type_=DateTime(timezone=True)
).column_valued("alternative_start")
RESCHEDULED_VISIT = replace(
    UNSAVED_VISIT, window_start=ALTERNATIVE_START, visit_end=ALTERNATIVE_START + DURATION
)
FREE_COUNTS_STATEMENT = (
    select(ALTERNATIVE_START, func.count())
    .where(build_match_filter(RESCHEDULED_VISIT))
    .group_by(ALTERNATIVE_START)
)


def list_alternative_starts(
    start: datetime, *, timezone: ZoneInfo, now: datetime
) -> list[datetime]:
    """Return the half hours around `start`, and its time of day on each of the following days."""
    earliest_start = now + MIN_SUGGESTION_LEAD_TIME
    local_start = max(start, earliest_start).astimezone(timezone).replace(second=0, microsecond=0)
    half_hour = local_start - timedelta(minutes=local_start.minute % SEARCH_STEP_MINUTES)
    offsets = range(-SEARCH_RANGE_MINUTES, SEARCH_RANGE_MINUTES + 1, SEARCH_STEP_MINUTES)
    local_times = [
        *(half_hour + timedelta(minutes=offset) for offset in offsets),
        *(local_start + timedelta(days=offset) for offset in range(1, SEARCH_RANGE_DAYS + 1)),
    ]
    starts = {time.astimezone(UTC) for time in local_times}
    return [time for time in starts if time >= earliest_start]


def choose_suggestions(
    free_counts: dict[datetime, int], *, start: datetime
) -> list[SuggestedStart]:
    """Choose the times in `free_counts` nearest to `start`, spaced out to give a real choice."""
    chosen_times: list[datetime] = []
    for time in sorted(free_counts, key=lambda time: (abs(time - start), time)):
        if all(abs(time - chosen) >= MIN_SUGGESTION_SPACING for chosen in chosen_times):
            chosen_times.append(time)
    return [
        SuggestedStart(window_start=time, free_count=free_counts[time])
        for time in sorted(chosen_times[:MAX_SUGGESTION_COUNT])
    ]


async def preview_matches(
    session: AsyncSession, *, caller: Caller, body: MatchPreviewInput, now: datetime
) -> MatchPreview:
    organisation = await session.get_one(Organisation, caller.org_id)
    parameters = {
        "org_id": caller.org_id,
        "provider_type": body.provider_type,
        "required_skills": resolve_skills(
            body.required_skills, organisation_skills=organisation.skills, field="requiredSkills"
        ),
        "lat": body.lat,
        "lng": body.lng,
        "window_start": body.window_start,
        "duration": timedelta(minutes=body.duration_min),
    }
    outcome_counts = dict((await session.execute(OUTCOME_COUNTS_STATEMENT, parameters)).all())
    match_count = outcome_counts.pop(None, 0)
    exclusions = ExclusionCounts.model_validate(outcome_counts)

    suggested_starts = []
    if match_count == 0 and exclusions.availability + exclusions.time_off + exclusions.overlap > 0:
        starts = list_alternative_starts(body.window_start, timezone=caller.timezone, now=now)
        free_counts = await session.execute(FREE_COUNTS_STATEMENT, {**parameters, "starts": starts})
        suggested_starts = choose_suggestions(dict(free_counts.all()), start=body.window_start)
    return MatchPreview(
        match_count=match_count, exclusion_counts=exclusions, suggested_starts=suggested_starts
    )
