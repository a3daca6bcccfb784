"""Applies the transition table. No other code changes a request's status."""

from collections.abc import Sequence
from datetime import datetime
from itertools import chain
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.sessions import Caller
from homerounds.errors import ConflictError
from homerounds.matching.models import DirectOffer
from homerounds.visits.access import NotOwnerError, Party, RequestState, check_visible, get_parties
from homerounds.visits.broadcasts import find_matches, notify_per_series, publish_changes
from homerounds.visits.models import Action, Status, StatusEvent, VisitRequest
from homerounds.visits.transition_table import TIMESTAMP_ATTRIBUTES, TRANSITIONS

STATUS_REFUSALS = {
    Status.OPEN: "This request is open, with no provider.",
    Status.ACCEPTED: "This visit has been accepted, and travel hasn't started.",
    Status.EN_ROUTE: "Travel to this visit has started, and there's no check-in yet.",
    Status.CHECKED_IN: "This visit is already in progress.",
    Status.COMPLETED: "This visit is already completed.",
    Status.CANCELLED: "This request has been cancelled.",
    Status.EXPIRED: "This request has expired.",
}
PROGRESS_ACTIONS = {Action.ACCEPT, Action.START_TRAVEL, Action.CHECK_IN, Action.COMPLETE}


class WrongStatusError(ConflictError):
    def __init__(self, status: Status) -> None:
        super().__init__(STATUS_REFUSALS[status], code="wrong_status")


def is_allowed(request: RequestState, action: Action, actor: Caller | None) -> bool:
    transition = TRANSITIONS[action]
    is_actor = bool(transition.actors & get_parties(request, actor))
    return is_actor and request.status in transition.from_statuses


def check_transition(request: VisitRequest, action: Action, actor: Caller | None) -> None:
    if is_allowed(request, action, actor):
        return
    check_visible(request, actor)
    if not TRANSITIONS[action].actors & get_parties(request, actor):
        raise NotOwnerError
    raise WrongStatusError(request.status)


async def find_last_event(
    session: AsyncSession, request: VisitRequest, *conditions: ColumnElement[bool]
) -> StatusEvent | None:
    return await session.scalar(
        select(StatusEvent)
        .where(StatusEvent.request_id == request.id, *conditions)
        .order_by(StatusEvent.id.desc())
        .limit(1)
    )


async def is_retry(
    session: AsyncSession, *, request: VisitRequest, action: Action, caller: Caller
) -> bool:
    """Return whether `caller` has already made this transition, and it cannot be made anew."""
    if is_allowed(request, action, caller):
        return False
    if action in PROGRESS_ACTIONS:
        reached_at = getattr(request, TIMESTAMP_ATTRIBUTES[TRANSITIONS[action].to_status])
        return Party.ASSIGNEE in get_parties(request, caller) and reached_at is not None
    last_event = await find_last_event(session, request, StatusEvent.actor_id == caller.id)
    return last_event is not None and last_event.action is action


def get_recipient_ids(request: VisitRequest, action: Action, actor: Caller | None) -> set[UUID]:
    transition = TRANSITIONS[action]
    recipients = transition.recipients - (transition.actors & get_parties(request, actor))
    user_ids = {Party.OWNER: request.owner_id, Party.ASSIGNEE: request.assigned_provider_id}
    return {user_id for party in recipients if (user_id := user_ids[party]) is not None}


def record_change(request: VisitRequest, now: datetime) -> None:
    request.version += 1
    request.updated_at = now


def reset_progress(request: VisitRequest) -> None:
    for attribute in TIMESTAMP_ATTRIBUTES.values():
        setattr(request, attribute, None)
    request.assigned_provider_id = None
    request.expected_arrival_at = None
    request.offered_count = 0
    request.sent_alerts = []


def change_status(
    request: VisitRequest, *, action: Action, actor: Caller | None, now: datetime
) -> StatusEvent:
    event = StatusEvent(
        request_id=request.id,
        action=action,
        from_status=request.status,
        to_status=TRANSITIONS[action].to_status,
        actor_id=actor.id if actor else None,
        at=now,
    )
    request.status = event.to_status
    record_change(request, now)
    if event.to_status is Status.OPEN:
        reset_progress(request)
    else:
        setattr(request, TIMESTAMP_ATTRIBUTES[event.to_status], now)
    if action is Action.ACCEPT:
        request.assigned_provider_id = event.actor_id
    return event


async def apply_transition(
    session: AsyncSession,
    *,
    requests: Sequence[VisitRequest],
    action: Action,
    actor: Caller | None,
    now: datetime,
    reason: str | None = None,
) -> list[StatusEvent]:
    """Move locked `requests` of one organisation, write their events and tell those concerned."""
    for request in requests:
        check_transition(request, action, actor)
    recipients = {request: get_recipient_ids(request, action, actor) for request in requests}
    previous_provider_ids = {request.assigned_provider_id for request in requests}

    events = [change_status(request, action=action, actor=actor, now=now) for request in requests]
    for request, event in zip(requests, events, strict=True):
        event.reason = reason
        if request.status is Status.CANCELLED:
            request.cancel_reason = reason
    session.add_all(events)
    if TRANSITIONS[action].to_status is Status.OPEN:
        # A request that is open anew can be asked of anyone again.
        request_ids = [request.id for request in requests]
        await session.execute(delete(DirectOffer).where(DirectOffer.request_id.in_(request_ids)))

    listed_requests = [
        request
        for request, event in zip(requests, events, strict=True)
        if Status.OPEN in (event.from_status, event.to_status)
    ]
    matches = await find_matches(session, listed_requests)
    await publish_changes(
        session,
        requests=requests,
        other_ids=chain(filter(None, previous_provider_ids), *matches.values()),
    )
    if (kind := TRANSITIONS[action].notification_kind) is not None:
        await notify_per_series(session, recipients=recipients, kind=kind, now=now)
    return events


async def apply_unless_retry(
    session: AsyncSession,
    *,
    request: VisitRequest,
    action: Action,
    caller: Caller,
    now: datetime,
    reason: str | None = None,
) -> StatusEvent | None:
    """Return the new event, or None for a retry, which writes nothing."""
    if await is_retry(session, request=request, action=action, caller=caller):
        return None
    [event] = await apply_transition(
        session, requests=[request], action=action, actor=caller, now=now, reason=reason
    )
    return event
