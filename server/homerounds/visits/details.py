"""Reads requests in full, patient included."""

from datetime import datetime
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, Executable, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from homerounds.accounts.models import Role, User
from homerounds.accounts.sessions import Caller
from homerounds.audit.models import AccessAction
from homerounds.audit.service import log_view
from homerounds.database import Base
from homerounds.providers.models import ProviderProfile
from homerounds.visits.access import RequestNotFoundError, check_visible
from homerounds.visits.models import (
    ACTIVE_STATUSES,
    Action,
    Status,
    StatusEvent,
    VisitRequest,
    has_status,
)
from homerounds.visits.reopening import needs_reopening
from homerounds.visits.schemas import SeriesProgress, TimelineEvent, Visit, VisitDetail
from homerounds.visits.timeliness import TIMELINESS
from homerounds.visits.transition_table import TRANSITIONS
from homerounds.visits.transitions import is_allowed


def get_columns(model: type[Base], schema: type[BaseModel]) -> list[ColumnElement[object]]:
    """Return the columns of `model` that `schema` has a field for."""
    return [column for column in model.__table__.columns if column.key in schema.model_fields]


Owner = aliased(User, name="owner")
Provider = aliased(User, name="provider")

VISITS_STATEMENT = (
    select(
        *get_columns(VisitRequest, Visit),
        TIMELINESS.label("timeliness"),
        Owner.display_name.label("owner_name"),
        Owner.phone.label("owner_phone"),
        Provider.display_name.label("provider_name"),
        Provider.phone.label("provider_phone"),
        ProviderProfile.other_type_label.label("provider_other_type_label"),
    )
    .select_from(VisitRequest)
    .join(Owner, Owner.id == VisitRequest.owner_id)
    .outerjoin(Provider, Provider.id == VisitRequest.assigned_provider_id)
    .outerjoin(ProviderProfile, ProviderProfile.user_id == VisitRequest.assigned_provider_id)
    .where(VisitRequest.org_id == bindparam("org_id"))
    .order_by(VisitRequest.window_start)
)
VISIT_STATEMENT = VISITS_STATEMENT.where(VisitRequest.id == bindparam("request_id"))
ASSIGNED_STATEMENT = VISITS_STATEMENT.where(
    VisitRequest.assigned_provider_id == bindparam("caller_id"), has_status(*ACTIVE_STATUSES)
)
EVENTS_STATEMENT = (
    select(*get_columns(StatusEvent, TimelineEvent), User.display_name.label("actor_name"))
    .select_from(StatusEvent)
    .outerjoin(User)
    .where(StatusEvent.request_id == bindparam("request_id"))
    .order_by(StatusEvent.id)
)
SERIES_PROGRESS_STATEMENT = select(
    func.count().filter(VisitRequest.number <= bindparam("number")).label("position"),
    func.count().label("size"),
    func.count()
    .filter(
        VisitRequest.owner_id == bindparam("owner_id"),
        has_status(*TRANSITIONS[Action.CANCEL].from_statuses),
    )
    .label("remaining_count"),
).where(VisitRequest.series_id == bindparam("series_id"))


async def list_visits(
    session: AsyncSession, statement: Executable, *, caller: Caller, now: datetime
) -> list[Visit]:
    rows = await session.execute(
        statement, {"org_id": caller.org_id, "caller_id": caller.id, "now": now}
    )
    visits = [Visit.model_validate(row._asdict()) for row in rows]
    numbers = [visit.number for visit in visits]
    await log_view(
        session, actor=caller, action=AccessAction.VISITS_LISTED, request_numbers=numbers, now=now
    )
    return visits


async def list_assigned_visits(
    session: AsyncSession, *, caller: Caller, now: datetime
) -> list[Visit]:
    return await list_visits(session, ASSIGNED_STATEMENT, caller=caller, now=now)


async def list_series_visits(
    session: AsyncSession, *, first_request: VisitRequest, caller: Caller, now: datetime
) -> list[Visit]:
    in_series = (
        VisitRequest.id == first_request.id
        if first_request.series_id is None
        else VisitRequest.series_id == first_request.series_id
    )
    statement = VISITS_STATEMENT.where(in_series, VisitRequest.owner_id == caller.id)
    return await list_visits(session, statement, caller=caller, now=now)


async def list_events(
    session: AsyncSession, *, visit: Visit, caller: Caller
) -> list[TimelineEvent]:
    rows = await session.execute(EVENTS_STATEMENT, {"request_id": visit.id})
    events = [TimelineEvent.model_validate(row._asdict()) for row in rows]
    if caller.role is Role.CASE_MANAGER:
        return events
    # A provider does not learn why a colleague left the visit.
    accept_id = max((event.id for event in events if event.action is Action.ACCEPT), default=0)
    return [event for event in events if event.id >= accept_id]


async def find_series_progress(session: AsyncSession, *, visit: Visit) -> SeriesProgress | None:
    if visit.series_id is None:
        return None
    parameters = visit.model_dump(include={"series_id", "number", "owner_id"})
    result = await session.execute(SERIES_PROGRESS_STATEMENT, parameters)
    return SeriesProgress.model_validate(result.one())


def list_allowed_actions(
    visit: Visit, *, events: list[TimelineEvent], caller: Caller, now: datetime
) -> list[Action]:
    # Deactivation is not an action on one request.
    excluded = {Action.RELEASE_DEACTIVATED}
    last_action = events[-1].action if events else None
    if not needs_reopening(window_start=visit.window_start, last_action=last_action, now=now):
        excluded.add(Action.REOPEN)
    return [
        action for action in Action if action not in excluded and is_allowed(visit, action, caller)
    ]


async def get_visit_detail(
    session: AsyncSession, *, request_id: UUID, caller: Caller, now: datetime
) -> VisitDetail:
    await session.flush()
    result = await session.execute(
        VISIT_STATEMENT, {"org_id": caller.org_id, "request_id": request_id, "now": now}
    )
    row = result.first()
    if row is None:
        raise RequestNotFoundError
    visit = Visit.model_validate(row._asdict())
    check_visible(visit, caller)
    await log_view(
        session,
        actor=caller,
        action=AccessAction.REQUEST_VIEWED,
        request_numbers=[visit.number],
        now=now,
    )
    events = await list_events(session, visit=visit, caller=caller)
    is_owner = visit.owner_id == caller.id
    return VisitDetail(
        **dict(visit),
        events=events,
        series=await find_series_progress(session, visit=visit),
        allowed_actions=list_allowed_actions(visit, events=events, caller=caller, now=now),
        can_edit=is_owner and visit.status is Status.OPEN,
        can_transfer=is_owner or caller.is_admin,
        can_take_over=caller.is_admin and not is_owner,
    )
