from typing import Annotated

from fastapi import APIRouter, Query, status

from homerounds.accounts.dependencies import CurrentCaseManager
from homerounds.dependencies import Now, Transaction
from homerounds.parameters import RequestId
from homerounds.schemas import Timestamp
from homerounds.visits import booking, reassignment
from homerounds.visits.details import get_visit_detail, list_series_visits
from homerounds.visits.inputs import (
    RequestEditInput,
    RequestInput,
    SeriesInput,
    TransferAllInput,
    TransferInput,
    WeekCount,
    Weekdays,
)
from homerounds.visits.schemas import (
    SeriesPreview,
    TransferResult,
    VisitDetail,
    VisitPage,
    VisitWindow,
)
from homerounds.visits.windows import build_series_windows, check_window_length

router = APIRouter()


@router.post("/requests", status_code=status.HTTP_201_CREATED)
async def create_request(
    body: RequestInput, caller: CurrentCaseManager, session: Transaction, now: Now
) -> VisitDetail:
    """409 `draft_already_submitted`, with `requestId`, if `draftId` came with another body."""
    request = await booking.create_requests(session, body=body, caller=caller, now=now)
    return await get_visit_detail(session, request_id=request.id, caller=caller, now=now)


@router.post("/requests/series", status_code=status.HTTP_201_CREATED)
async def create_series(
    body: SeriesInput, caller: CurrentCaseManager, session: Transaction, now: Now
) -> VisitPage:
    """Creates all the visits or none, at most 60. Refuses as creating one request does."""
    request = await booking.create_requests(session, body=body, caller=caller, now=now)
    visits = await list_series_visits(session, first_request=request, caller=caller, now=now)
    return VisitPage(items=visits)


@router.get("/requests/series-preview")
async def preview_series(
    caller: CurrentCaseManager,
    window_start: Annotated[Timestamp, Query(alias="windowStart")],
    window_end: Annotated[Timestamp, Query(alias="windowEnd")],
    weekdays: Annotated[Weekdays, Query(description="0 is Sunday. Repeat the parameter.")],
    week_count: Annotated[WeekCount, Query(alias="weekCount")],
) -> SeriesPreview:
    """The windows that a series would have. 422 on `weekCount` past 60 visits."""
    check_window_length(window_start, window_end)
    window = VisitWindow(window_start=window_start, window_end=window_end)
    return SeriesPreview(
        items=build_series_windows(
            window, weekdays=weekdays, week_count=week_count, timezone=caller.timezone
        )
    )


@router.patch("/requests/{requestId}")
async def edit_request(
    request_id: RequestId,
    body: RequestEditInput,
    caller: CurrentCaseManager,
    session: Transaction,
    now: Now,
) -> VisitDetail:
    """409 `stale_version`, or `wrong_status` unless the request is open."""
    await booking.edit_request(session, request_id=request_id, body=body, caller=caller, now=now)
    return await get_visit_detail(session, request_id=request_id, caller=caller, now=now)


@router.post("/requests/{requestId}/transfer", status_code=status.HTTP_204_NO_CONTENT)
async def transfer_request(
    request_id: RequestId,
    body: TransferInput,
    caller: CurrentCaseManager,
    session: Transaction,
    now: Now,
) -> None:
    """For the owner or an admin. An admin takes a request over by naming themself."""
    await reassignment.transfer_request(
        session, request_id=request_id, owner_id=body.owner_id, caller=caller, now=now
    )


@router.post("/requests/transfer")
async def transfer_all_requests(
    body: TransferAllInput, caller: CurrentCaseManager, session: Transaction, now: Now
) -> TransferResult:
    """Transfers every open, accepted, en-route and checked-in request of one case manager."""
    count = await reassignment.transfer_caseload(session, body=body, caller=caller, now=now)
    return TransferResult(transferred_count=count)
