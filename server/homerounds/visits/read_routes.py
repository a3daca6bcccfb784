from fastapi import APIRouter

from homerounds.accounts.dependencies import CurrentCaseManager, CurrentProvider, CurrentUser
from homerounds.audit.models import AccessAction
from homerounds.audit.service import log_view
from homerounds.dependencies import Context, Now, ReadSession
from homerounds.pagination import Cursor
from homerounds.parameters import RequestId, SearchText
from homerounds.visits import details, monitor, search
from homerounds.visits.monitor import MonitorFilter, MonitorOwner, MonitorScope
from homerounds.visits.schemas import (
    EarlierPatientPage,
    MonitorGroupPage,
    MonitorPage,
    VisitDetail,
    VisitPage,
)
from homerounds.visits.timeliness import MonitorGroup

router = APIRouter()


@router.get("/requests")
async def list_requests(
    caller: CurrentCaseManager,
    context: Context,
    now: Now,
    scope: MonitorScope = MonitorScope.TODAY,
    owner: MonitorOwner = MonitorOwner.MINE,
    query: SearchText = "",
    group: MonitorGroup | None = None,
    cursor: Cursor = None,
) -> MonitorPage:
    """The Monitor: up to 50 rows a group. `q` is a patient name or number, within the scope."""
    filters = MonitorFilter(scope=scope, owner=owner, query=query)
    return await monitor.get_monitor_page(
        context.database, filters=filters, group=group, cursor=cursor, caller=caller, now=now
    )


@router.get("/requests/group")
async def list_group_requests(
    caller: CurrentCaseManager,
    context: Context,
    now: Now,
    group: MonitorGroup,
    scope: MonitorScope = MonitorScope.TODAY,
    owner: MonitorOwner = MonitorOwner.MINE,
    query: SearchText = "",
    cursor: Cursor = None,
) -> MonitorGroupPage:
    """One group of the Monitor without the counts, which take most of the Monitor's time."""
    filters = MonitorFilter(scope=scope, owner=owner, query=query)
    return await monitor.get_group_page(
        context.database, filters=filters, group=group, cursor=cursor, caller=caller, now=now
    )


@router.get("/requests/assigned")
async def list_assigned_visits(
    caller: CurrentProvider, session: ReadSession, now: Now
) -> VisitPage:
    """All the caller's accepted, en-route and checked-in visits, by window, on one page."""
    return VisitPage(items=await details.list_assigned_visits(session, caller=caller, now=now))


@router.get("/requests/patients")
async def list_earlier_patients(
    caller: CurrentCaseManager, session: ReadSession, now: Now, query: SearchText = ""
) -> EarlierPatientPage:
    """Up to six of the caller's earlier patients whose name contains each word of `q`."""
    patients = await search.list_earlier_patients(session, query=query, caller=caller)
    await log_view(
        session,
        actor=caller,
        action=AccessAction.PATIENTS_SUGGESTED,
        request_numbers=[patient.number for patient in patients],
        now=now,
    )
    return EarlierPatientPage(items=patients)


@router.get("/requests/{requestId}")
async def get_request(
    request_id: RequestId, caller: CurrentUser, session: ReadSession, now: Now
) -> VisitDetail:
    """For the owner, an admin or the assigned provider; anyone else gets 404."""
    return await details.get_visit_detail(session, request_id=request_id, caller=caller, now=now)
