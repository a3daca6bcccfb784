from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.matching.criteria import (
    STORED_VISIT,
    Criterion,
    build_match_criteria,
    build_match_filter,
    build_provider_scope,
)
from homerounds.providers.models import ProviderProfile
from homerounds.visits.models import VisitRequest

MATCHING_PROVIDERS_STATEMENT = select(ProviderProfile.user_id).where(
    VisitRequest.id == bindparam("request_id"), build_match_filter(STORED_VISIT)
)

CRITERIA_STATEMENT = select(
    *(
        condition.label(criterion.value)
        for criterion, condition in build_match_criteria(STORED_VISIT).items()
    )
).where(
    VisitRequest.id == bindparam("request_id"),
    ProviderProfile.user_id == bindparam("provider_id"),
    build_provider_scope(STORED_VISIT),
)


async def find_matching_provider_ids(session: AsyncSession, *, request_id: UUID) -> list[UUID]:
    """Return the providers who match the request, whatever its status."""
    await session.flush()
    return list(await session.scalars(MATCHING_PROVIDERS_STATEMENT, {"request_id": request_id}))


async def find_failed_criteria(
    session: AsyncSession, *, request_id: UUID, provider_id: UUID
) -> list[Criterion]:
    """Return the criteria that exclude `provider_id`; an empty list is a match.

    A user who is inactive, has no profile or belongs to another organisation fails all of them.
    """
    await session.flush()
    result = await session.execute(
        CRITERIA_STATEMENT, {"request_id": request_id, "provider_id": provider_id}
    )
    row = result.mappings().first()
    return [criterion for criterion in Criterion if row is None or not row[criterion.value]]
