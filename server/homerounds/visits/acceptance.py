"""First-come acceptance of one request or of a series."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from psycopg.errors import ExclusionViolation
from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.sessions import Caller
from homerounds.errors import ConflictError
from homerounds.matching.criteria import (
    STORED_VISIT,
    Criterion,
    build_first_failed_criterion,
    build_provider_scope,
)
from homerounds.providers.models import ProviderProfile
from homerounds.providers.service import lock_profile
from homerounds.visits.access import lock_request, lock_series
from homerounds.visits.models import UNFINISHED_STATUSES, Action, Status, VisitRequest
from homerounds.visits.schemas import AcceptRefusal, SeriesAcceptance, SkippedVisit, VisitReference
from homerounds.visits.transitions import apply_transition, is_retry

REFUSAL_MESSAGES = {
    AcceptRefusal.ALREADY_TAKEN: "Already taken",
    AcceptRefusal.OVERLAPPING_VISIT: "This overlaps a visit that you've already accepted.",
    AcceptRefusal.OUTSIDE_AVAILABILITY: "This visit is outside your weekly availability.",
    AcceptRefusal.TIME_OFF: "This visit falls in your time off.",
    AcceptRefusal.NOT_MATCHING: "This request doesn't match your profile.",
}
REFUSALS_BY_CRITERION: dict[str, AcceptRefusal] = {
    Criterion.PROVIDER_TYPE: AcceptRefusal.NOT_MATCHING,
    Criterion.SKILLS: AcceptRefusal.NOT_MATCHING,
    Criterion.DISTANCE: AcceptRefusal.NOT_MATCHING,
    Criterion.AVAILABILITY: AcceptRefusal.OUTSIDE_AVAILABILITY,
    Criterion.TIME_OFF: AcceptRefusal.TIME_OFF,
    Criterion.OVERLAP: AcceptRefusal.OVERLAPPING_VISIT,
}

FAILED_CRITERIA_STATEMENT = select(
    VisitRequest.id, build_first_failed_criterion(STORED_VISIT)
).where(
    VisitRequest.id == any_(bindparam("request_ids", type_=ARRAY(Uuid))),
    ProviderProfile.user_id == bindparam("provider_id"),
    build_provider_scope(STORED_VISIT),
)


class AcceptRefusedError(ConflictError):
    def __init__(self, refusal: AcceptRefusal) -> None:
        super().__init__(REFUSAL_MESSAGES[refusal], code=refusal)


async def find_refusals(
    session: AsyncSession, *, requests: Sequence[VisitRequest], caller: Caller, now: datetime
) -> dict[VisitRequest, AcceptRefusal]:
    """Return why `caller` cannot accept some of `requests`, which are sorted by window."""
    rows = await session.execute(
        FAILED_CRITERIA_STATEMENT,
        {"request_ids": [request.id for request in requests], "provider_id": caller.id},
    )
    failed_criteria = dict(rows.all())
    refusals = {}
    busy_until = now
    for request in requests:
        if request.status is not Status.OPEN or request.window_start <= now:
            refusals[request] = AcceptRefusal.ALREADY_TAKEN
        elif request.id not in failed_criteria:
            # The caller has no profile, or was deactivated during this call.
            refusals[request] = AcceptRefusal.NOT_MATCHING
        elif criterion := failed_criteria[request.id]:
            refusals[request] = REFUSALS_BY_CRITERION[criterion]
        elif request.window_start < busy_until:
            refusals[request] = AcceptRefusal.OVERLAPPING_VISIT
        else:
            busy_until = request.visit_end
    return refusals


async def assign_requests(
    session: AsyncSession, *, requests: Sequence[VisitRequest], caller: Caller, now: datetime
) -> None:
    try:
        await apply_transition(
            session, requests=requests, action=Action.ACCEPT, actor=caller, now=now
        )
    except IntegrityError as error:
        if isinstance(error.orig, ExclusionViolation):
            raise AcceptRefusedError(AcceptRefusal.OVERLAPPING_VISIT) from error
        raise


async def accept_request(
    session: AsyncSession, *, request_id: UUID, version: int, caller: Caller, now: datetime
) -> None:
    # Serialises one provider's accepts: the exclusion constraint alone can deadlock.
    await lock_profile(session, user_id=caller.id)
    request = await lock_request(session, caller=caller, request_id=request_id)
    if await is_retry(session, request=request, action=Action.ACCEPT, caller=caller):
        return
    if request.version != version:
        raise AcceptRefusedError(AcceptRefusal.ALREADY_TAKEN)
    if refusals := await find_refusals(session, requests=[request], caller=caller, now=now):
        raise AcceptRefusedError(refusals[request])
    await assign_requests(session, requests=[request], caller=caller, now=now)


async def accept_series(
    session: AsyncSession, *, request_id: UUID, caller: Caller, now: datetime
) -> SeriesAcceptance:
    """Accept every upcoming visit of the series that fits. At least one must."""
    await lock_profile(session, user_id=caller.id)
    upcoming = [
        request
        for request in await lock_series(session, caller=caller, request_id=request_id)
        if request.status in UNFINISHED_STATUSES and request.window_start > now
    ]
    candidates = [request for request in upcoming if request.assigned_provider_id != caller.id]
    refusals = await find_refusals(session, requests=candidates, caller=caller, now=now)
    if len(refusals) == len(upcoming):
        raise AcceptRefusedError(next(iter(refusals.values()), AcceptRefusal.ALREADY_TAKEN))
    acceptable = [request for request in candidates if request not in refusals]
    await assign_requests(session, requests=acceptable, caller=caller, now=now)
    return SeriesAcceptance(
        accepted=[
            VisitReference.model_validate(request)
            for request in upcoming
            if request not in refusals
        ],
        skipped=[
            SkippedVisit(**VisitReference.model_validate(request).model_dump(), reason=refusal)
            for request, refusal in refusals.items()
        ],
    )
