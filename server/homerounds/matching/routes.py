from fastapi import APIRouter, status

from homerounds.accounts.dependencies import CurrentCaseManager, CurrentProvider
from homerounds.dependencies import Context, Now, ReadSession, Transaction
from homerounds.matching import candidates, hints, open_requests, preview
from homerounds.matching.schemas import (
    DirectOfferInput,
    MatchHints,
    MatchPreview,
    MatchPreviewInput,
    OpenRequestDetail,
    OpenRequestPage,
    RequestCandidates,
)
from homerounds.pagination import Cursor
from homerounds.parameters import RequestId

router = APIRouter(tags=["matching"])


@router.get("/requests/open")
async def list_open_requests(
    caller: CurrentProvider, context: Context, now: Now, cursor: Cursor = None
) -> OpenRequestPage:
    """Matching requests by urgency, then start, then distance."""
    return await open_requests.list_open_requests(
        context.database, provider_id=caller.id, cursor=cursor, now=now
    )


@router.get("/requests/open/{requestId}")
async def get_open_request(
    request_id: RequestId, caller: CurrentProvider, session: ReadSession, now: Now
) -> OpenRequestDetail:
    """For the accept sheet. 404 once the request is taken, has started or does not match."""
    return await open_requests.get_open_request(
        session, provider_id=caller.id, request_id=request_id, now=now
    )


@router.get("/matching/hints")
async def get_match_hints(caller: CurrentProvider, session: ReadSession, now: Now) -> MatchHints:
    """404 `profile_missing`."""
    return await hints.get_match_hints(session, provider_id=caller.id, now=now)


@router.post("/matching/preview")
async def preview_matches(
    body: MatchPreviewInput, caller: CurrentCaseManager, session: ReadSession, now: Now
) -> MatchPreview:
    """Writes nothing. Fields that matching does not read are ignored."""
    return await preview.preview_matches(session, caller=caller, body=body, now=now)


@router.get("/requests/{requestId}/candidates")
async def list_candidates(
    request_id: RequestId, caller: CurrentCaseManager, session: ReadSession
) -> RequestCandidates:
    """Every matching provider, nearest first, and the ten closest who do not match."""
    return await candidates.list_candidates(session, caller=caller, request_id=request_id)


@router.post("/requests/{requestId}/ask", status_code=status.HTTP_204_NO_CONTENT)
async def ask_provider(
    request_id: RequestId,
    body: DirectOfferInput,
    caller: CurrentCaseManager,
    session: Transaction,
    now: Now,
) -> None:
    """Acceptance stays first-come. 403 `not_owner`; 409 `not_open` or `not_matching`."""
    await candidates.ask_provider(
        session, caller=caller, request_id=request_id, provider_id=body.provider_id, now=now
    )
