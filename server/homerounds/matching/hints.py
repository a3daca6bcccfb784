"""Why a provider's list is short: counts of the requests that exactly one criterion hides."""

from collections import Counter
from datetime import datetime
from uuid import UUID

from sqlalchemy import Integer, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.matching.criteria import (
    STORED_VISIT,
    Criterion,
    build_distance_criterion,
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
PROFILE_CRITERIA = (Criterion.SKILLS, Criterion.AVAILABILITY, Criterion.TIME_OFF, Criterion.OVERLAP)

CRITERIA = build_match_criteria(STORED_VISIT)
NEARBY_REQUESTS_STATEMENT = select(
    VisitRequest.required_skills,
    *(CRITERIA[criterion].label(criterion.value) for criterion in PROFILE_CRITERIA),
).where(IS_OPEN_TO_PROVIDER, build_match_filter(STORED_VISIT, ignored=PROFILE_CRITERIA))
ADDED_REQUEST_COUNT_STATEMENT = select(func.count()).where(
    IS_OPEN_TO_PROVIDER,
    build_match_filter(STORED_VISIT, ignored=[Criterion.DISTANCE]),
    build_distance_criterion(STORED_VISIT, bindparam("radius_km", type_=Integer)),
    ~CRITERIA[Criterion.DISTANCE],
)


async def suggest_radius(
    session: AsyncSession, *, profile: ProviderProfile, now: datetime
) -> RadiusHint | None:
    """Return the smallest of SUGGESTED_RADII_KM that would add a request."""
    for radius_km in (radius for radius in SUGGESTED_RADII_KM if radius > profile.radius_km):
        request_count = await session.scalar(
            ADDED_REQUEST_COUNT_STATEMENT,
            {"provider_id": profile.user_id, "radius_km": radius_km, "now": now},
        )
        if request_count:
            return RadiusHint(radius_km=radius_km, request_count=request_count)
    return None


async def get_match_hints(session: AsyncSession, *, provider_id: UUID, now: datetime) -> MatchHints:
    profile = await session.get(ProviderProfile, provider_id)
    if profile is None:
        raise ProfileMissingError
    rows = await session.execute(
        NEARBY_REQUESTS_STATEMENT, {"provider_id": provider_id, "now": now}
    )
    criterion_counts: Counter[Criterion] = Counter()
    skill_counts: Counter[str] = Counter()
    for row in rows.mappings():
        failed_criteria = [criterion for criterion in PROFILE_CRITERIA if not row[criterion.value]]
        if len(failed_criteria) == 1:
            criterion_counts.update(failed_criteria)
            skill_counts.update(set(row["required_skills"]) - set(profile.verified_skills))
    return MatchHints(
        wider_radius=await suggest_radius(session, profile=profile, now=now),
        missing_skills=[
            SkillHint(skill=skill, request_count=count, is_in_profile=skill in profile.skills)
            for skill, count in sorted(skill_counts.items(), key=lambda item: (-item[1], item[0]))
        ],
        outside_availability_count=criterion_counts[Criterion.AVAILABILITY],
        time_off_count=criterion_counts[Criterion.TIME_OFF],
        overlap_count=criterion_counts[Criterion.OVERLAP],
    )
