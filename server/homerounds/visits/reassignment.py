"""Moves requests between case managers."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import Role, User
from homerounds.accounts.sessions import Caller
from homerounds.audit.models import AccessAction
from homerounds.audit.service import log_action
from homerounds.errors import ForbiddenError, InvalidFieldError
from homerounds.live.events import EventType, publish_event
from homerounds.notifications.delivery import notify_users
from homerounds.notifications.models import NotificationKind
from homerounds.visits.access import check_visible, lock_organisation, lock_request, lock_requests
from homerounds.visits.broadcasts import publish_changes
from homerounds.visits.inputs import TransferAllInput
from homerounds.visits.models import (
    UNFINISHED_STATUSES,
    VisitRequest,
    has_status,
)


async def log_transfer(
    session: AsyncSession, *, numbers: Sequence[int], owner_id: UUID, actor: Caller, now: datetime
) -> None:
    await log_action(
        session,
        actor=actor,
        action=AccessAction.REQUESTS_TRANSFERRED,
        request_numbers=numbers,
        subject_id=owner_id,
        now=now,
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
    # The version stays, so that an accept that is under way still succeeds.
    await session.execute(
        update(VisitRequest)
        .where(VisitRequest.id.in_([request.id for request in requests]))
        .values(owner_id=owner_id, updated_at=now)
        .execution_options(synchronize_session="fetch")
    )
    await publish_changes(session, requests=requests, other_ids=previous_owner_ids)
    numbers = [request.number for request in requests]
    await log_transfer(session, numbers=numbers, owner_id=owner_id, actor=actor, now=now)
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


async def transfer_requests_with_history(
    session: AsyncSession, *, from_user_id: UUID, to_user_id: UUID, actor: Caller, now: datetime
) -> None:
    """Transfer finished requests too: only the owner can read their records or book them again."""
    is_owned = VisitRequest.owner_id == from_user_id
    # A series has finished and unfinished requests, so both kinds are locked in one id order.
    await session.execute(
        select(VisitRequest.id)
        .where(is_owned)
        .order_by(VisitRequest.id)
        .with_for_update(key_share=True)
    )
    await transfer_requests(
        session, from_user_id=from_user_id, to_user_id=to_user_id, actor=actor, now=now
    )
    finished_numbers = await session.scalars(
        update(VisitRequest)
        .where(is_owned)
        .values(owner_id=to_user_id)
        .returning(VisitRequest.number)
        .execution_options(synchronize_session=False)
    )
    if numbers := finished_numbers.all():
        await log_transfer(session, numbers=numbers, owner_id=to_user_id, actor=actor, now=now)
        await publish_event(session, user_ids=[to_user_id], event_type=EventType.RECORD_CHANGED)


async def is_active_case_manager(session: AsyncSession, *, org_id: UUID, user_id: UUID) -> bool:
    is_match = exists().where(
        User.id == user_id, User.org_id == org_id, User.role == Role.CASE_MANAGER, User.active
    )
    return bool(await session.scalar(select(is_match)))


async def check_new_owner(session: AsyncSession, *, owner_id: UUID, caller: Caller) -> None:
    await lock_organisation(session, caller=caller)
    if not await is_active_case_manager(session, org_id=caller.org_id, user_id=owner_id):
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
