from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from homerounds.accounts.dependencies import CurrentCaseManager
from homerounds.dependencies import Context, Now, ReadSession
from homerounds.reports import service
from homerounds.reports.export import log_export, stream_export
from homerounds.reports.period import ReportDays, list_period_dates
from homerounds.reports.schemas import Report

router = APIRouter(tags=["reports"])


@router.get("/reports")
async def get_report(
    days: ReportDays, caller: CurrentCaseManager, context: Context, now: Now
) -> Report:
    """The last `days` days, today included: a case manager's own requests, or all for an admin."""
    return await service.build_report(context.database, caller=caller, day_count=days, now=now)


@router.get(
    "/reports/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_report(
    days: ReportDays, caller: CurrentCaseManager, session: ReadSession, context: Context, now: Now
) -> StreamingResponse:
    """The same requests as the report, one a row."""
    dates = list_period_dates(caller=caller, day_count=days, now=now)
    await log_export(session, caller=caller, dates=dates, now=now)
    filename = f"homerounds-visits-{dates[0]}-to-{dates[-1]}.csv"
    return StreamingResponse(
        stream_export(context.database, caller=caller, dates=dates, now=now),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{filename}"'},
    )
