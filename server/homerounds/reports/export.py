"""The CSV export: one row for each request of a period."""

from collections.abc import AsyncIterator
from datetime import date, datetime

from sqlalchemy import (
    ColumnElement,
    Date,
    Integer,
    Select,
    SQLColumnExpression,
    Text,
    and_,
    case,
    cast,
    func,
    select,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from homerounds.accounts.models import Organisation, User
from homerounds.accounts.sessions import Caller
from homerounds.audit.models import AccessAction
from homerounds.audit.service import log_bulk_action
from homerounds.database import Database
from homerounds.reports.period import build_report_scope
from homerounds.reports.service import IS_MISSED
from homerounds.reports.spreadsheet import BYTE_ORDER_MARK, format_rows
from homerounds.visits.models import Action, StatusEvent, VisitRequest
from homerounds.visits.timeliness import TIMELINESS

BATCH_SIZE = 500

PROVIDER = aliased(User, name="provider")
OWNER = aliased(User, name="owner")
CHECK_IN = aliased(StatusEvent, name="check_in")
COMPLETION = aliased(StatusEvent, name="completion")

SERVICE_TIME = func.coalesce(VisitRequest.checked_in_at, VisitRequest.window_start)
ELAPSED_SECONDS = func.date_part("epoch", VisitRequest.completed_at - VisitRequest.checked_in_at)
STATUS = case((IS_MISSED, "missed"), else_=cast(VisitRequest.status, Text))


def build_label(value: SQLColumnExpression[str | None]) -> ColumnElement[str]:
    """Turn an enum value such as "on_time" into "On time"."""
    words = func.replace(value, "_", " ")
    return func.upper(func.left(words, 1), type_=Text) + func.substr(words, 2, type_=Text)


COLUMNS_BY_HEADING = {
    "Request": VisitRequest.number,
    "Service": build_label(VisitRequest.provider_type),
    "Skills": func.array_to_string(VisitRequest.required_skills, ", "),
    "Patient": VisitRequest.patient_name,
    "Date": cast(func.timezone(Organisation.timezone, SERVICE_TIME), Date),
    "Address": VisitRequest.address,
    "Unit": VisitRequest.address_unit,
    "Provider": PROVIDER.display_name,
    "Start": VisitRequest.checked_in_at,
    "End": VisitRequest.completed_at,
    "Minutes": cast(ELAPSED_SECONDS / 60, Integer),
    "Status": build_label(STATUS),
    "Missed reason": build_label(VisitRequest.missed_reason_code),
    "Timeliness": build_label(TIMELINESS),
    "Urgency": build_label(VisitRequest.urgency),
    "Arrive from": VisitRequest.window_start,
    "Arrive by": VisitRequest.window_end,
    "Time zone": Organisation.timezone,
    "Case manager": OWNER.display_name,
    **{
        f"{label} {heading}": column
        for label, event in (("Start", CHECK_IN), ("End", COMPLETION))
        for heading, column in {
            "location": build_label(event.location_verdict),
            "distance (m)": event.distance_m,
            "accuracy (m)": event.accuracy_m,
            "latitude": event.lat,
            "longitude": event.lng,
        }.items()
    },
}

EXPORT_STATEMENT: Select[*tuple[object, ...]] = (
    select(*(column.label(heading) for heading, column in COLUMNS_BY_HEADING.items()))
    .select_from(VisitRequest)
    .join(Organisation, Organisation.id == VisitRequest.org_id)
    .join(OWNER, OWNER.id == VisitRequest.owner_id)
    .outerjoin(PROVIDER, PROVIDER.id == VisitRequest.assigned_provider_id)
    .outerjoin(
        CHECK_IN, and_(CHECK_IN.request_id == VisitRequest.id, CHECK_IN.action == Action.CHECK_IN)
    )
    .outerjoin(
        COMPLETION,
        and_(COMPLETION.request_id == VisitRequest.id, COMPLETION.action == Action.COMPLETE),
    )
    .order_by(VisitRequest.window_start, VisitRequest.number)
    .limit(BATCH_SIZE)
)


async def log_export(
    session: AsyncSession, *, caller: Caller, dates: list[date], now: datetime
) -> None:
    scope = build_report_scope(caller=caller, dates=dates)
    await log_bulk_action(
        session, actor=caller, action=AccessAction.VISITS_EXPORTED, requests_filter=scope, now=now
    )


async def stream_export(
    database: Database, *, caller: Caller, dates: list[date], now: datetime
) -> AsyncIterator[str]:
    """Read in batches, so that a slow download holds neither a connection nor much memory."""
    yield BYTE_ORDER_MARK + format_rows([COLUMNS_BY_HEADING], caller.timezone)
    scoped_statement = EXPORT_STATEMENT.where(build_report_scope(caller=caller, dates=dates))
    statement = scoped_statement
    while True:
        async with database.open_read_session() as session:
            rows = (await session.execute(statement, {"now": now})).all()
        yield format_rows(rows, caller.timezone)
        if len(rows) < BATCH_SIZE:
            return
        last_row = rows[-1]._mapping
        statement = scoped_statement.where(
            tuple_(VisitRequest.window_start, VisitRequest.number)
            > (last_row["Arrive from"], last_row["Request"])
        )
