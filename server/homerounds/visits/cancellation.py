"""Ends requests that will not be completed."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.sessions import Caller
from homerounds.visits.access import check_owner, lock_request, lock_series
from homerounds.visits.inputs import MarkMissedInput
from homerounds.visits.models import Action
from homerounds.visits.transitions import apply_transition, apply_unless_retry, is_allowed


async def cancel_request(
    session: AsyncSession, *, request_id: UUID, reason: str, caller: Caller, now: datetime
) -> None:
    request = await lock_request(session, caller=caller, request_id=request_id)
    await apply_unless_retry(
        session, request=request, action=Action.CANCEL, caller=caller, now=now, reason=reason
    )


async def cancel_series(
    session: AsyncSession, *, request_id: UUID, reason: str, caller: Caller, now: datetime
) -> int:
    """Cancel the caller's open and accepted requests of a series, and return their count."""
    series = await lock_series(session, caller=caller, request_id=request_id)
    check_owner(next(request for request in series if request.id == request_id), caller)
    remaining = [request for request in series if is_allowed(request, Action.CANCEL, caller)]
    await apply_transition(
        session, requests=remaining, action=Action.CANCEL, actor=caller, now=now, reason=reason
    )
    return len(remaining)


async def mark_visit_missed(
    session: AsyncSession, *, request_id: UUID, body: MarkMissedInput, caller: Caller, now: datetime
) -> None:
    request = await lock_request(session, caller=caller, request_id=request_id)
    if await apply_unless_retry(
        session,
        request=request,
        action=Action.MARK_MISSED,
        caller=caller,
        now=now,
        reason=body.note or None,
    ):
        request.missed_reason_code = body.reason_code
