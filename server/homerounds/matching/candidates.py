"""Following up an unfilled request: who could take it, and asking one of them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import User
from homerounds.accounts.sessions import Caller
from homerounds.errors import ConflictError
from homerounds.live.events import EventType, publish_event
from homerounds.matching.criteria import (
    STORED_VISIT,
    build_base_distance_km,
    build_first_failed_criterion,
    build_match_filter,
    build_provider_scope,
)
from homerounds.matching.models import DirectOffer
from homerounds.matching.schemas import MatchingProvider, RequestCandidates, UnmatchedProvider
from homerounds.matching.travel import build_rounded_distance_km
from homerounds.notifications.delivery import notify_users
from homerounds.notifications.models import NotificationKind
from homerounds.providers.models import ProviderProfile
from homerounds.visits.access import RequestNotFoundError, check_owner, check_visible, lock_request
from homerounds.visits.models import Status, VisitRequest, has_status

MAX_UNMATCHED_COUNT = 10

DISTANCE_KM = build_base_distance_km(STORED_VISIT)
FAILED_CRITERION = build_first_failed_criterion(STORED_VISIT)

PROVIDERS_STATEMENT = select(
    User.id,
    User.display_name,
    User.phone,
    ProviderProfile.provider_type,
    ProviderProfile.other_type_label,
    build_rounded_distance_km(DISTANCE_KM).label("distance_km"),
).where(VisitRequest.id == bindparam("request_id"))
MATCHING_STATEMENT = (
    PROVIDERS_STATEMENT.add_columns(
        exists()
        .where(
            DirectOffer.request_id == bindparam("request_id"), DirectOffer.provider_id == User.id
        )
        .label("is_asked")
    )
    .where(build_match_filter(STORED_VISIT))
    .order_by(DISTANCE_KM, User.id)
)
UNMATCHED_STATEMENT = (
    PROVIDERS_STATEMENT.add_columns(FAILED_CRITERION.label("failed_criterion"))
    .where(build_provider_scope(STORED_VISIT), FAILED_CRITERION.is_not(None))
    # A provider of another type cannot help however near they are, so they come last.
    .order_by(ProviderProfile.provider_type != VisitRequest.provider_type, DISTANCE_KM, User.id)
    .limit(MAX_UNMATCHED_COUNT)
)


async def find_previous_provider_ids(
    session: AsyncSession, *, request: VisitRequest
) -> set[UUID | None]:
    """Return who has completed a visit to this patient: same name, and same phone or address."""
    return set(
        await session.scalars(
            select(VisitRequest.assigned_provider_id).where(
                VisitRequest.org_id == request.org_id,
                has_status(Status.COMPLETED),
                VisitRequest.patient_search_name == request.patient_search_name,
                or_(
                    VisitRequest.patient_phone == request.patient_phone,
                    VisitRequest.address == request.address,
                ),
            )
        )
    )


async def list_candidates(
    session: AsyncSession, *, caller: Caller, request_id: UUID
) -> RequestCandidates:
    request = await session.scalar(
        select(VisitRequest).where(
            VisitRequest.org_id == caller.org_id, VisitRequest.id == request_id
        )
    )
    if request is None:
        raise RequestNotFoundError
    check_visible(request, caller)
    previous_provider_ids = await find_previous_provider_ids(session, request=request)
    matching_rows = await session.execute(MATCHING_STATEMENT, {"request_id": request.id})
    unmatched_rows = await session.execute(UNMATCHED_STATEMENT, {"request_id": request.id})
    return RequestCandidates(
        matching_providers=[
            MatchingProvider(**row, has_visited_patient=row["id"] in previous_provider_ids)
            for row in matching_rows.mappings()
        ],
        unmatched_providers=[
            UnmatchedProvider(**row, has_visited_patient=row["id"] in previous_provider_ids)
            for row in unmatched_rows.mappings()
        ],
    )


async def ask_provider(
    session: AsyncSession, *, caller: Caller, request_id: UUID, provider_id: UUID, now: datetime
) -> None:
    """Notify `provider_id` and mark their row. A repeat writes nothing."""
    request = await lock_request(session, caller=caller, request_id=request_id)
    check_owner(request, caller)
    if request.status is not Status.OPEN or request.window_start <= now:
        raise ConflictError("This request is no longer open.", code="not_open")
    statement = MATCHING_STATEMENT.where(User.id == provider_id)
    provider = (await session.execute(statement, {"request_id": request.id})).first()
    if provider is None:
        raise ConflictError("This provider no longer matches the request.", code="not_matching")
    if provider.is_asked:
        return
    session.add(DirectOffer(request_id=request.id, provider_id=provider_id, created_at=now))
    await notify_users(
        session,
        user_ids=[provider_id],
        kind=NotificationKind.REQUEST_OFFERED_DIRECTLY,
        request=request,
        now=now,
    )
    await publish_event(
        session,
        user_ids=[provider_id, request.owner_id],
        event_type=EventType.REQUEST_CHANGED,
        subject_id=request.id,
    )
