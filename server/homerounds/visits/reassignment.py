"""Moves requests away from a provider or between case managers."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import Role, User
from homerounds.accounts.sessions import Caller
from homerounds.audit.models import AccessAction
from homerounds.audit.service import log_action
from homerounds.errors import ForbiddenError, InvalidFieldError
from homerounds.notifications.delivery import notify_users
from homerounds.notifications.models import NotificationKind
from homerounds.providers.service import lock_profile
from homerounds.visits.access import check_visible, lock_organisation, lock_request, lock_requests
from homerounds.visits.broadcasts import notify_per_series, publish_changes
from homerounds.visits.inputs import TransferAllInput
from homerounds.visits.models import (
    ACTIVE_STATUSES,
    UNFINISHED_STATUSES,
    Action,
    Status,
    VisitRequest,
    has_status,
)
from homerounds.visits.reopening import offer_or_expire
from homerounds.visits.transitions import apply_transition


async def release_provider_visits(
    session: AsyncSession, *, provider_id: UUID, actor: Caller, now: datetime
) -> None:
    """Reopen a deactivated provider's visits. A checked-in visit is left for its owner to end."""
    await lock_profile(session, user_id=provider_id)
    visits = await lock_requests(
        session,
        VisitRequest.org_id == actor.org_id,
        VisitRequest.assigned_provider_id == provider_id,
        has_status(*ACTIVE_STATUSES),
    )
    released = [visit for visit in visits if visit.status is not Status.CHECKED_IN]
    await apply_transition(
        session, requests=released, action=Action.RELEASE_DEACTIVATED, actor=actor, now=now
    )
    await offer_or_expire(session, requests=released, excluded_provider_id=provider_id, now=now)
    owner_ids = {visit: {visit.owner_id} for visit in visits if visit.status is Status.CHECKED_IN}
    await notify_per_series(
        session, recipients=owner_ids, kind=NotificationKind.PROVIDER_DEACTIVATED, now=now
    )


async def change_owner(
    session: AsyncSession,
    *,
    requests: Sequence[VisitRequest],
    owner_id: UUID,
    actor: Caller,
    now: datetime,
) -> None:
    if not requests:
        return
    previous_owner_ids = {request.owner_id for request in requests}
    for request in requests:
        # The version stays, so that an accept that is under way still succeeds.
        request.owner_id = owner_id
        request.updated_at = now
    await publish_changes(session, requests=requests, other_ids=previous_owner_ids)
    await log_action(
        session,
        actor=actor,
        action=AccessAction.REQUESTS_TRANSFERRED,
        request_numbers=[request.number for request in requests],
        subject_id=owner_id,
        now=now,
    )
    if owner_id != actor.id:
        await notify_users(
            session,
            user_ids=[owner_id],
            kind=NotificationKind.REQUEST_TRANSFERRED,
            request=requests[0],
            now=now,
            visit_count=len(requests),
        )


async def transfer_requests(
    session: AsyncSession, *, from_user_id: UUID, to_user_id: UUID, actor: Caller, now: datetime
) -> int:
    """Transfer the unfinished requests of `from_user_id`, and return their count."""
    requests = await lock_requests(
        session,
        VisitRequest.org_id == actor.org_id,
        VisitRequest.owner_id == from_user_id,
        has_status(*UNFINISHED_STATUSES),
    )
    await change_owner(session, requests=requests, owner_id=to_user_id, actor=actor, now=now)
    return len(requests)


async def check_new_owner(session: AsyncSession, *, owner_id: UUID, caller: Caller) -> None:
    await lock_organisation(session, caller=caller)
    is_case_manager = exists().where(
        User.id == owner_id,
        User.org_id == caller.org_id,
        User.role == Role.CASE_MANAGER,
        User.active,
    )
    if not await session.scalar(select(is_case_manager)):
        raise InvalidFieldError("ownerId", "Choose an active case manager.")


async def transfer_request(
    session: AsyncSession, *, request_id: UUID, owner_id: UUID, caller: Caller, now: datetime
) -> None:
    await check_new_owner(session, owner_id=owner_id, caller=caller)
    request = await lock_request(session, caller=caller, request_id=request_id)
    check_visible(request, caller)
    if request.owner_id != owner_id:
        await change_owner(session, requests=[request], owner_id=owner_id, actor=caller, now=now)


async def transfer_caseload(
    session: AsyncSession, *, body: TransferAllInput, caller: Caller, now: datetime
) -> int:
    from_user_id = body.from_user_id or caller.id
    if from_user_id != caller.id and not caller.is_admin:
        raise ForbiddenError("Only admins can transfer a colleague's requests.")
    if from_user_id == body.owner_id:
        raise InvalidFieldError("ownerId", "Choose a different case manager.")
    await check_new_owner(session, owner_id=body.owner_id, caller=caller)
    return await transfer_requests(
        session, from_user_id=from_user_id, to_user_id=body.owner_id, actor=caller, now=now
    )
