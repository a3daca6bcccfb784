"""A repeated call changes nothing. Any may answer 409 `wrong_status` or 403 `not_owner`."""

from fastapi import APIRouter, status

from homerounds.accounts.dependencies import CurrentCaseManager, CurrentProvider, CurrentUser
from homerounds.dependencies import Now, Transaction
from homerounds.parameters import RequestId
from homerounds.visits import acceptance, cancellation, positions, progress, reopening
from homerounds.visits.details import get_visit_detail
from homerounds.visits.inputs import (
    AcceptInput,
    CompleteInput,
    MarkMissedInput,
    PositionReportInput,
    ReasonInput,
    ReleaseInput,
    ReopenInput,
    StartTravelInput,
)
from homerounds.visits.schemas import SeriesAcceptance, SeriesCancellation, VisitDetail

router = APIRouter(prefix="/requests/{requestId}")


@router.post("/accept")
async def accept_request(
    request_id: RequestId,
    body: AcceptInput,
    caller: CurrentProvider,
    session: Transaction,
    now: Now,
) -> VisitDetail:
    """409 with an AcceptRefusal as its code, such as `already_taken`."""
    await acceptance.accept_request(
        session, request_id=request_id, version=body.version, caller=caller, now=now
    )
    return await get_visit_detail(session, request_id=request_id, caller=caller, now=now)


@router.post("/accept-series")
async def accept_series(
    request_id: RequestId, caller: CurrentProvider, session: Transaction, now: Now
) -> SeriesAcceptance:
    """Accepts the series' upcoming visits that fit; 409 with an AcceptRefusal if none does."""
    return await acceptance.accept_series(session, request_id=request_id, caller=caller, now=now)


@router.post("/en-route")
async def start_travel(
    request_id: RequestId,
    caller: CurrentProvider,
    session: Transaction,
    now: Now,
    body: StartTravelInput | None = None,
) -> VisitDetail:
    """Without a position, the arrival is estimated from the previous visit or the base."""
    await progress.start_travel(
        session,
        request_id=request_id,
        position=body.position if body else None,
        caller=caller,
        now=now,
    )
    return await get_visit_detail(session, request_id=request_id, caller=caller, now=now)


@router.post("/check-in")
async def check_in(
    request_id: RequestId, caller: CurrentProvider, session: Transaction, now: Now
) -> VisitDetail:
    await progress.check_in(session, request_id=request_id, caller=caller, now=now)
    return await get_visit_detail(session, request_id=request_id, caller=caller, now=now)


@router.post("/complete")
async def complete_visit(
    request_id: RequestId,
    body: CompleteInput,
    caller: CurrentProvider,
    session: Transaction,
    now: Now,
) -> VisitDetail:
    await progress.complete_visit(
        session, request_id=request_id, visit_note=body.visit_note, caller=caller, now=now
    )
    return await get_visit_detail(session, request_id=request_id, caller=caller, now=now)


@router.post("/position")
async def report_position(
    request_id: RequestId,
    body: PositionReportInput,
    caller: CurrentProvider,
    session: Transaction,
    now: Now,
) -> VisitDetail:
    """Follows the step that `action` names within 2 minutes, else 409 `position_not_expected`."""
    await positions.report_position(
        session, request_id=request_id, body=body, caller=caller, now=now
    )
    return await get_visit_detail(session, request_id=request_id, caller=caller, now=now)


@router.post("/withdraw", status_code=status.HTTP_204_NO_CONTENT)
async def withdraw_from_visit(
    request_id: RequestId,
    body: ReasonInput,
    caller: CurrentProvider,
    session: Transaction,
    now: Now,
) -> None:
    await reopening.withdraw_from_visit(
        session, request_id=request_id, reason=body.reason, caller=caller, now=now
    )


@router.post("/release")
async def release_provider(
    request_id: RequestId,
    body: ReleaseInput,
    caller: CurrentCaseManager,
    session: Transaction,
    now: Now,
) -> VisitDetail:
    """Offers the request again, or expires it if its window has started. 409 `stale_version`."""
    await reopening.release_provider(
        session, request_id=request_id, body=body, caller=caller, now=now
    )
    return await get_visit_detail(session, request_id=request_id, caller=caller, now=now)


@router.post("/reopen")
async def reopen_request(
    request_id: RequestId,
    caller: CurrentCaseManager,
    session: Transaction,
    now: Now,
    body: ReopenInput | None = None,
) -> VisitDetail:
    """Offers a request again after a withdrawal, or in a new window after it expired."""
    await reopening.reopen_request(
        session, request_id=request_id, body=body or ReopenInput(), caller=caller, now=now
    )
    return await get_visit_detail(session, request_id=request_id, caller=caller, now=now)


@router.post("/cancel")
async def cancel_request(
    request_id: RequestId,
    body: ReasonInput,
    caller: CurrentCaseManager,
    session: Transaction,
    now: Now,
) -> VisitDetail:
    await cancellation.cancel_request(
        session, request_id=request_id, reason=body.reason, caller=caller, now=now
    )
    return await get_visit_detail(session, request_id=request_id, caller=caller, now=now)


@router.post("/cancel-series")
async def cancel_series(
    request_id: RequestId,
    body: ReasonInput,
    caller: CurrentCaseManager,
    session: Transaction,
    now: Now,
) -> SeriesCancellation:
    """Cancels every open and accepted visit of the request's series that the caller owns."""
    count = await cancellation.cancel_series(
        session, request_id=request_id, reason=body.reason, caller=caller, now=now
    )
    return SeriesCancellation(cancelled_count=count)


@router.post("/mark-missed", status_code=status.HTTP_204_NO_CONTENT)
async def mark_visit_missed(
    request_id: RequestId,
    body: MarkMissedInput,
    caller: CurrentUser,
    session: Transaction,
    now: Now,
) -> None:
    """For the owner or the assigned provider, who then loses access."""
    await cancellation.mark_visit_missed(
        session, request_id=request_id, body=body, caller=caller, now=now
    )
