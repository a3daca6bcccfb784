"""A provider's Open Requests list."""

from datetime import datetime, timedelta
from operator import attrgetter
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import and_, bindparam, exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.database import Database
from homerounds.errors import NotFoundError
from homerounds.json_rows import aggregate_rows, fetch_rows
from homerounds.matching.criteria import STORED_VISIT, build_base_distance_km, build_match_filter
from homerounds.matching.feasibility import assess_travel
from homerounds.matching.models import DirectOffer
from homerounds.matching.schemas import OpenRequest, OpenRequestDetail, OpenRequestPage
from homerounds.matching.travel import build_rounded_distance_km
from homerounds.pagination import PAGE_SIZE, decode_cursor, split_page
from homerounds.providers.models import ProviderProfile
from homerounds.visits.models import Status, Urgency, VisitRequest, has_status
from homerounds.visits.timeliness import NOW

# Pairs the provider with each request that can still be accepted.
IS_OPEN_TO_PROVIDER = and_(
    ProviderProfile.user_id == bindparam("provider_id"),
    has_status(Status.OPEN),
    # Nearly every open request passes this. As a plain comparison it looks selective, so the
    # planner would scan an index on window_start, and plan every call anew.
    VisitRequest.window_start - NOW > timedelta(0),
)
IS_ROUTINE = VisitRequest.urgency == Urgency.ROUTINE
IS_DIRECT_OFFER = exists().where(
    DirectOffer.request_id == VisitRequest.id, DirectOffer.provider_id == bindparam("provider_id")
)
SERIES_KEY = func.coalesce(VisitRequest.series_id, VisitRequest.id)

MATCHES = (
    select(
        VisitRequest.id,
        VisitRequest.number,
        VisitRequest.version,
        VisitRequest.provider_type,
        VisitRequest.required_skills,
        VisitRequest.window_start,
        VisitRequest.window_end,
        VisitRequest.duration_min,
        VisitRequest.urgency,
        VisitRequest.neighbourhood,
        # The sort key and the cursor hold only this rounded distance.
        build_rounded_distance_km(build_base_distance_km(STORED_VISIT)).label("distance_km"),
        IS_ROUTINE.label("is_routine"),
        IS_DIRECT_OFFER.label("is_direct_offer"),
        func.count().over(partition_by=SERIES_KEY).label("series_size"),
        # A series is shown as its first visit, unless a later one is asked for or urgent.
        func.row_number()
        .over(
            partition_by=SERIES_KEY,
            order_by=(~IS_DIRECT_OFFER, IS_ROUTINE, VisitRequest.window_start),
        )
        .label("series_rank"),
    )
    .where(IS_OPEN_TO_PROVIDER, build_match_filter(STORED_VISIT))
    .subquery("matches")
)
ROWS = (
    select(MATCHES, func.count().over().label("total_count"))
    .where(MATCHES.c.series_rank == 1)
    .subquery("list_rows")
)

SORT_COLUMNS = (ROWS.c.is_routine, ROWS.c.window_start, ROWS.c.distance_km, ROWS.c.number)
SORT_KEY_TYPE = TypeAdapter(
    tuple[bool, AwareDatetime, float, Annotated[int, Field(ge=0, lt=2**31)]]
)
CURSOR_PARAMETERS = {
    column.name: bindparam(column.name, type_=column.type) for column in SORT_COLUMNS
}

PAGE = select(ROWS).order_by(*SORT_COLUMNS).limit(PAGE_SIZE + 1)
FIRST_PAGE_STATEMENT = aggregate_rows(PAGE)
NEXT_PAGE_STATEMENT = aggregate_rows(
    PAGE.where(tuple_(*SORT_COLUMNS) > tuple_(*CURSOR_PARAMETERS.values()))
)
DETAIL_STATEMENT = select(MATCHES).where(MATCHES.c.id == bindparam("request_id"))


class ListRow(OpenRequest):
    is_routine: bool = Field(exclude=True)
    total_count: int = Field(exclude=True)


LIST_ROWS_TYPE = TypeAdapter(list[ListRow])


async def list_open_requests(
    database: Database, *, provider_id: UUID, cursor: str | None, now: datetime
) -> OpenRequestPage:
    statement = FIRST_PAGE_STATEMENT
    parameters: dict[str, object] = {"provider_id": provider_id, "now": now}
    if cursor is not None:
        statement = NEXT_PAGE_STATEMENT
        parameters.update(zip(CURSOR_PARAMETERS, decode_cursor(cursor, SORT_KEY_TYPE), strict=True))
    rows = await fetch_rows(database, statement, parameters, rows_type=LIST_ROWS_TYPE)
    items, next_cursor = split_page(rows, attrgetter(*CURSOR_PARAMETERS))
    return OpenRequestPage(
        items=items, next_cursor=next_cursor, total_count=rows[0].total_count if rows else 0
    )


async def get_open_request(
    session: AsyncSession, *, provider_id: UUID, request_id: UUID, now: datetime
) -> OpenRequestDetail:
    result = await session.execute(
        DETAIL_STATEMENT, {"provider_id": provider_id, "request_id": request_id, "now": now}
    )
    row = result.mappings().first()
    if row is None:
        raise NotFoundError("This request is no longer available.")
    request = OpenRequest.model_validate(row)
    feasibility = await assess_travel(session, provider_id=provider_id, request=request, now=now)
    return OpenRequestDetail(**request.model_dump(), travel_feasibility=feasibility)
