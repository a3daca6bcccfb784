"""Why a provider's list is short: counts of the requests that exactly one criterion hides."""

from collections import Counter
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.matching.criteria import (
    STORED_VISIT,
    Criterion,
    build_base_distance_km,
    build_match_criteria,
    build_match_filter,
)
from homerounds.matching.open_requests import IS_OPEN_TO_PROVIDER
from homerounds.matching.schemas import MatchHints, RadiusHint, SkillHint
from homerounds.providers.models import ProviderProfile
from homerounds.providers.schemas import MAX_RADIUS_KM
from homerounds.providers.service import ProfileMissingError
from homerounds.visits.models import VisitRequest

SUGGESTED_RADII_KM = (10, 25, 50, 75, MAX_RADIUS_KM)


def build_sole_failure_filter(criterion: Criterion) -> ColumnElement[bool]:
    return and_(
        IS_OPEN_TO_PROVIDER,
        build_match_filter(STORED_VISIT, ignored=[criterion]),
        ~build_match_criteria(STORED_VISIT)[criterion],
    )


TOO_FAR_REQUESTS = (
    select(build_base_distance_km(STORED_VISIT).label("distance_km"))
    .where(build_sole_failure_filter(Criterion.DISTANCE))
    .subquery()
)
RADIUS_COUNTS_STATEMENT = select(
    *(
        func.count().filter(TOO_FAR_REQUESTS.c.distance_km <= radius_km)
        for radius_km in SUGGESTED_RADII_KM
    )
)
REQUIRED_SKILLS_STATEMENT = select(VisitRequest.required_skills).where(
    build_sole_failure_filter(Criterion.SKILLS)
)
SCHEDULE_COUNTS_STATEMENT = select(
    *(
        select(func.count()).where(build_sole_failure_filter(criterion)).scalar_subquery()
        for criterion in (Criterion.AVAILABILITY, Criterion.TIME_OFF, Criterion.OVERLAP)
    )
)


async def get_match_hints(session: AsyncSession, *, provider_id: UUID, now: datetime) -> MatchHints:
    profile = await session.get(ProviderProfile, provider_id)
    if profile is None:
        raise ProfileMissingError
    parameters = {"provider_id": provider_id, "now": now}

    radius_counts = (await session.execute(RADIUS_COUNTS_STATEMENT, parameters)).one()
    radius_hints = (
        RadiusHint(radius_km=radius_km, request_count=request_count)
        for radius_km, request_count in zip(SUGGESTED_RADII_KM, radius_counts, strict=True)
        if request_count > 0
    )
    skill_counts = Counter(
        skill
        for required_skills in await session.scalars(REQUIRED_SKILLS_STATEMENT, parameters)
        for skill in required_skills
        if skill not in profile.verified_skills
    )
    outside_availability_count, time_off_count, overlap_count = (
        await session.execute(SCHEDULE_COUNTS_STATEMENT, parameters)
    ).one()
    return MatchHints(
        wider_radius=next(radius_hints, None),
        missing_skills=[
            SkillHint(skill=skill, request_count=count, is_in_profile=skill in profile.skills)
            for skill, count in sorted(skill_counts.items(), key=lambda item: (-item[1], item[0]))
        ],
        outside_availability_count=outside_availability_count,
        time_off_count=time_off_count,
        overlap_count=overlap_count,
    )
