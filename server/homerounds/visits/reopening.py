"""Returns requests to open, and offers them again."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.sessions import Caller
from homerounds.errors import ConflictError, InvalidFieldError
from homerounds.notifications.models import NotificationKind
from homerounds.visits.access import check_owner, lock_request, lock_requests
from homerounds.visits.booking import StaleVersionError
from homerounds.visits.broadcasts import find_matches, notify_per_series, offer_requests
from homerounds.visits.inputs import ReleaseInput, ReopenInput
from homerounds.visits.models import ACTIVE_STATUSES, Action, Status, VisitRequest, has_status
from homerounds.visits.transitions import (
    apply_transition,
    apply_unless_retry,
    check_transition,
    find_last_event,
    is_retry,
)
from homerounds.visits.windows import check_lead_time, check_window_length


async def offer_or_expire(
    session: AsyncSession,
    *,
    requests: Sequence[VisitRequest],
    excluded_provider_id: UUID | None,
    now: datetime,
) -> None:
    """Offer open `requests` again, but not to the provider who has just left them."""
    started = [request for request in requests if request.window_start <= now]
    upcoming = [request for request in requests if request.window_start > now]
    await apply_transition(session, requests=started, action=Action.EXPIRE, actor=None, now=now)
    matches = {
        request: provider_ids - {excluded_provider_id}
        for request, provider_ids in (await find_matches(session, upcoming)).items()
    }
    await offer_requests(session, matches=matches, now=now)


async def withdraw_from_visit(
    session: AsyncSession, *, request_id: UUID, reason: str, caller: Caller, now: datetime
) -> None:
    request = await lock_request(session, caller=caller, request_id=request_id)
    await apply_unless_retry(
        session, request=request, action=Action.WITHDRAW, caller=caller, now=now, reason=reason
    )


async def release_provider(
    session: AsyncSession, *, request_id: UUID, body: ReleaseInput, caller: Caller, now: datetime
) -> None:
    request = await lock_request(session, caller=caller, request_id=request_id)
    # Once the next provider has accepted, an earlier release says nothing about this call.
    if request.assigned_provider_id is None and await is_retry(
        session, request=request, action=Action.RELEASE, caller=caller
    ):
        return
    check_transition(request, Action.RELEASE, caller)
    if body.version not in (None, request.version):
        raise StaleVersionError
    provider_id = request.assigned_provider_id
    await apply_transition(
        session,
        requests=[request],
        action=Action.RELEASE,
        actor=caller,
        now=now,
        reason=body.reason,
    )
    await offer_or_expire(session, requests=[request], excluded_provider_id=provider_id, now=now)


async def release_provider_visits(
    session: AsyncSession, *, provider_id: UUID, actor: Caller, now: datetime
) -> None:
    """Reopen a deactivated provider's visits. The caller holds their profile's lock.

    A checked-in visit is left for its owner to end.
    """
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


def needs_reopening(*, window_start: datetime, last_action: Action | None, now: datetime) -> bool:
    """Return whether an open or expired request is not on offer."""
    return window_start <= now or last_action is Action.WITHDRAW


def move_window(request: VisitRequest, *, body: ReopenInput, now: datetime) -> None:
    if body.window_start is None:
        raise InvalidFieldError("windowStart", "Choose a new window for this visit.")
    if body.window_end is None:
        raise InvalidFieldError("windowEnd", "Choose when the new window ends.")
    check_window_length(body.window_start, body.window_end)
    check_lead_time(body.window_start, now)
    request.window_start, request.window_end = body.window_start, body.window_end


async def reopen_request(
    session: AsyncSession, *, request_id: UUID, body: ReopenInput, caller: Caller, now: datetime
) -> None:
    request = await lock_request(session, caller=caller, request_id=request_id)
    check_owner(request, caller)
    keeps_window = body.window_start in (None, request.window_start) and (
        body.window_end in (None, request.window_end)
    )
    if keeps_window and await is_retry(
        session, request=request, action=Action.REOPEN, caller=caller
    ):
        return
    check_transition(request, Action.REOPEN, caller)
    last_event = await find_last_event(session, request)
    last_action = last_event.action if last_event else None
    if not needs_reopening(window_start=request.window_start, last_action=last_action, now=now):
        if keeps_window and last_action is Action.REOPEN:
            return
        raise ConflictError("This request is already open to providers.", code="wrong_status")

    moves_window = not keeps_window or request.window_start <= now
    if moves_window:
        move_window(request, body=body, now=now)
    await apply_transition(session, requests=[request], action=Action.REOPEN, actor=caller, now=now)
    # The provider who withdrew may be free at a new time.
    withdrawn_id = last_event.actor_id if last_event and not moves_window else None
    await offer_or_expire(session, requests=[request], excluded_provider_id=withdrawn_id, now=now)
