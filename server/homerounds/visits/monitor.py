"""The case manager's Monitor."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Annotated

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, select

from homerounds.accounts.sessions import Caller
from homerounds.clock import get_day_start, get_local_date
from homerounds.database import Database
from homerounds.errors import ForbiddenError, InvalidFieldError
from homerounds.json_rows import fetch_rows
from homerounds.pagination import decode_cursor, encode_cursor, split_page
from homerounds.schemas import Timestamp
from homerounds.visits import monitor_statements as statements
from homerounds.visits.models import Urgency, VisitRequest
from homerounds.visits.schemas import (
    GroupCounts,
    GroupCursor,
    MonitorGroupPage,
    MonitorPage,
    MonitorRow,
)
from homerounds.visits.search import build_search_filter
from homerounds.visits.timeliness import MonitorGroup


class MonitorScope(StrEnum):
    TODAY = "today"
    WEEK = "week"
    ALL = "all"


class MonitorOwner(StrEnum):
    MINE = "mine"
    EVERYONE = "everyone"


DAY_COUNTS = {MonitorScope.TODAY: 1, MonitorScope.WEEK: 7}
EXPIRED_VISIBILITY = timedelta(hours=24)
SORT_KEY_TYPE: TypeAdapter[statements.SortKey] = TypeAdapter(
    tuple[Urgency, Timestamp, Annotated[int, Field(ge=0, lt=2**31)]]
)


class CountedRow(MonitorRow):
    group_count: int = Field(exclude=True)


ROWS_TYPE = TypeAdapter(list[MonitorRow])
COUNTED_ROWS_TYPE = TypeAdapter(list[CountedRow])


@dataclass(frozen=True)
class MonitorFilter:
    scope: MonitorScope
    owner: MonitorOwner
    query: str

    @property
    def includes_everyone(self) -> bool:
        return self.owner is MonitorOwner.EVERYONE

    @property
    def is_dated(self) -> bool:
        return self.scope in DAY_COUNTS

    def build_condition(self) -> ColumnElement[bool]:
        in_scope = statements.build_scope_filter(
            includes_everyone=self.includes_everyone, is_dated=self.is_dated
        )
        return in_scope & build_search_filter(self.query)


def build_parameters(filters: MonitorFilter, *, caller: Caller, now: datetime) -> dict[str, object]:
    """Return the values that the statements bind, or refuse `filters` that `caller` may not use."""
    if filters.includes_everyone and not caller.is_admin:
        raise ForbiddenError("Only admins can see everyone's requests.")
    parameters: dict[str, object] = {"org_id": caller.org_id, "caller_id": caller.id, "now": now}
    if not filters.is_dated:
        return parameters
    today = get_local_date(now, caller.timezone)
    return parameters | {
        "scope_start": get_day_start(today, caller.timezone),
        "scope_end": get_day_start(today + timedelta(DAY_COUNTS[filters.scope]), caller.timezone),
        "expired_since": now - EXPIRED_VISIBILITY,
    }


def get_sort_key(row: MonitorRow) -> statements.SortKey:
    return row.urgency, row.window_start, row.number


async def get_overview(
    database: Database, *, filters: MonitorFilter, parameters: dict[str, object]
) -> MonitorPage:
    """Return the first page of every group."""
    if filters.query:
        statement = statements.build_filtered_overview_statement(filters.build_condition())
    else:
        statement = statements.build_overview_statement(
            includes_everyone=filters.includes_everyone, is_dated=filters.is_dated
        )
    rows_by_group: dict[MonitorGroup, list[MonitorRow]] = {group: [] for group in MonitorGroup}
    counts = dict.fromkeys(MonitorGroup, 0)
    for row in await fetch_rows(database, statement, parameters, rows_type=COUNTED_ROWS_TYPE):
        rows_by_group[row.group].append(row)
        counts[row.group] = row.group_count

    items = [row for rows in rows_by_group.values() for row in rows]
    return MonitorPage(
        items=items,
        group_counts=GroupCounts.model_validate(counts),
        group_cursors=[
            GroupCursor(group=group, cursor=encode_cursor(get_sort_key(rows[-1])))
            for group, rows in rows_by_group.items()
            if counts[group] > len(rows)
        ],
        has_any_request=bool(items)
        or await has_any_request(database, filters=filters, parameters=parameters),
    )


async def has_any_request(
    database: Database, *, filters: MonitorFilter, parameters: dict[str, object]
) -> bool:
    owner_filter = statements.build_owner_filter(includes_everyone=filters.includes_everyone)
    statement = select(VisitRequest.id).where(owner_filter).limit(1)
    return await database.fetch_row(statement, parameters) is not None


async def get_group_page(
    database: Database,
    *,
    filters: MonitorFilter,
    group: MonitorGroup,
    cursor: str | None,
    caller: Caller,
    now: datetime,
) -> MonitorGroupPage:
    parameters = build_parameters(filters, caller=caller, now=now)
    after = None if cursor is None else decode_cursor(cursor, SORT_KEY_TYPE)
    statement = statements.build_page_statement(filters.build_condition(), group=group, after=after)
    rows = await fetch_rows(database, statement, parameters, rows_type=ROWS_TYPE)
    items, next_cursor = split_page(rows, get_sort_key)
    return MonitorGroupPage(items=list(items), next_cursor=next_cursor)


async def get_monitor_page(
    database: Database,
    *,
    filters: MonitorFilter,
    group: MonitorGroup | None,
    cursor: str | None,
    caller: Caller,
    now: datetime,
) -> MonitorPage:
    parameters = build_parameters(filters, caller=caller, now=now)
    if cursor is not None and group is None:
        raise InvalidFieldError("group", "Choose the group to load more of.")
    page = await get_overview(database, filters=filters, parameters=parameters)
    if group is not None:
        group_page = await get_group_page(
            database, filters=filters, group=group, cursor=cursor, caller=caller, now=now
        )
        page.items, page.next_cursor = group_page.items, group_page.next_cursor
    return page
