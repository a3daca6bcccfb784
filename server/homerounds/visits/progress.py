"""The assigned provider's steps through a visit."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.sessions import Caller
from homerounds.visits.access import lock_request
from homerounds.visits.inputs import PositionInput
from homerounds.visits.models import Action, LocationVerdict
from homerounds.visits.positions import find_default_origin, record_expected_arrival
from homerounds.visits.transitions import apply_unless_retry


async def start_travel(
    session: AsyncSession,
    *,
    request_id: UUID,
    position: PositionInput | None,
    caller: Caller,
    now: datetime,
) -> None:
    request = await lock_request(session, caller=caller, request_id=request_id)
    event = await apply_unless_retry(
        session, request=request, action=Action.START_TRAVEL, caller=caller, now=now
    )
    if event is None:
        return
    if position is None:
        origin = await find_default_origin(session, caller=caller, now=now)
    else:
        origin = (position.lat, position.lng)
        event.position_reported_at = now
    record_expected_arrival(request, event, origin)


async def check_in(
    session: AsyncSession, *, request_id: UUID, caller: Caller, now: datetime
) -> None:
    request = await lock_request(session, caller=caller, request_id=request_id)
    if event := await apply_unless_retry(
        session, request=request, action=Action.CHECK_IN, caller=caller, now=now
    ):
        event.location_verdict = LocationVerdict.NOT_SHARED


async def complete_visit(
    session: AsyncSession, *, request_id: UUID, visit_note: str, caller: Caller, now: datetime
) -> None:
    request = await lock_request(session, caller=caller, request_id=request_id)
    if event := await apply_unless_retry(
        session, request=request, action=Action.COMPLETE, caller=caller, now=now
    ):
        event.location_verdict = LocationVerdict.NOT_SHARED
        request.visit_note = visit_note
