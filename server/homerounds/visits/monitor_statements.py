"""The Monitor's SQL.

The statements bind `org_id`, `caller_id` and `now`; a dated scope also binds `scope_start`,
`scope_end` and `expired_since`.
"""

from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    FromClause,
    Select,
    SQLColumnExpression,
    Subquery,
    Text,
    and_,
    bindparam,
    case,
    func,
    literal_column,
    or_,
    select,
    true,
    tuple_,
    union_all,
)

from homerounds.accounts.models import User
from homerounds.json_rows import aggregate_rows
from homerounds.pagination import PAGE_SIZE
from homerounds.visits.details import get_columns
from homerounds.visits.models import UNFINISHED_STATUSES, Status, Urgency, VisitRequest, has_status
from homerounds.visits.schemas import MonitorRow
from homerounds.visits.timeliness import MONITOR_GROUP, TIMELINESS, MonitorGroup, inline_enum

SortKey = tuple[Urgency, datetime, int]

FINISHED_STATUSES = {
    MonitorGroup.EXPIRED: Status.EXPIRED,
    MonitorGroup.COMPLETED: Status.COMPLETED,
    MonitorGroup.CANCELLED: Status.CANCELLED,
}
IS_UNFINISHED = has_status(*UNFINISHED_STATUSES)
IS_IN_DATED_SCOPE = or_(
    and_(
        VisitRequest.window_start >= bindparam("scope_start"),
        VisitRequest.window_start < bindparam("scope_end"),
    ),
    and_(IS_UNFINISHED, VisitRequest.window_start < bindparam("scope_start")),
    and_(
        VisitRequest.expired_at > bindparam("expired_since"),
        # Always true, but without it a generic plan expects a third of the table to match.
        VisitRequest.expired_at < bindparam("scope_end"),
    ),
)

# "urgent" sorts after "routine", so descending puts it first.
EARLIEST_FIRST = (VisitRequest.urgency.desc(), VisitRequest.window_start, VisitRequest.number)
LATEST_FIRST = (
    VisitRequest.urgency.desc(),
    VisitRequest.window_start.desc(),
    VisitRequest.number.desc(),
)
# Inlined, so that a prepared statement's plan knows the limit.
ROW_LIMIT: ColumnElement[int] = literal_column(str(PAGE_SIZE))

# Rows are chosen by these few columns, and only the chosen ones are then read in full.
KEYS = select(
    VisitRequest.id,
    VisitRequest.urgency,
    VisitRequest.window_start,
    VisitRequest.number,
    IS_UNFINISHED.label("is_unfinished"),
)


def build_owner_filter(*, includes_everyone: bool) -> ColumnElement[bool]:
    if includes_everyone:
        return VisitRequest.org_id == bindparam("org_id")
    # An owner's requests are all of the owner's organisation, and this alone is an index prefix.
    return VisitRequest.owner_id == bindparam("caller_id")


def build_scope_filter(*, includes_everyone: bool, is_dated: bool) -> ColumnElement[bool]:
    owner_filter = build_owner_filter(includes_everyone=includes_everyone)
    return and_(owner_filter, IS_IN_DATED_SCOPE if is_dated else true())


def build_group_order(keys: FromClause) -> list[ColumnElement[object]]:
    """Return EARLIEST_FIRST within an unfinished group, and LATEST_FIRST within a finished one."""
    return [
        keys.c.urgency.desc(),
        case((keys.c.is_unfinished, keys.c.window_start)),
        case((keys.c.is_unfinished, keys.c.number)),
        keys.c.window_start.desc(),
        keys.c.number.desc(),
    ]


def select_name(user_id: SQLColumnExpression[UUID | None]) -> ColumnElement[str]:
    return select(User.display_name).where(User.id == user_id).scalar_subquery()


def select_rows(keys: Subquery) -> Executable:
    """Select the fields of MonitorRow for `keys`, each group in its order."""
    name = VisitRequest.patient_name
    last_word = func.nullif(func.split_part(name, " ", -1), name)
    initials = func.left(name, 1, type_=Text) + func.coalesce(func.left(last_word, 1), "")
    is_colleague = VisitRequest.owner_id != bindparam("caller_id")
    return aggregate_rows(
        select(
            *get_columns(VisitRequest, MonitorRow),
            *(column for column in keys.c if column.key not in KEYS.selected_columns),
            TIMELINESS.label("timeliness"),
            func.upper(initials).label("patient_initials"),
            select_name(VisitRequest.assigned_provider_id).label("provider_name"),
            case((is_colleague, select_name(VisitRequest.owner_id))).label("owner_name"),
        )
        .join_from(keys, VisitRequest, VisitRequest.id == keys.c.id)
        .order_by(*build_group_order(keys))
    )


def select_first_keys(*conditions: ColumnElement[bool]) -> Select[*tuple[object, ...]]:
    """Select each group's first page and count, reading the table once."""
    scope = KEYS.add_columns(MONITOR_GROUP.label("group")).where(*conditions).cte("scope")
    groups = (
        select(scope.c.group, func.count().label("group_count"))
        .group_by(scope.c.group)
        .subquery("groups")
    )
    page = (
        select(scope)
        .where(scope.c.group == groups.c.group)
        .order_by(*build_group_order(scope))
        .limit(ROW_LIMIT)
        .lateral("page")
    )
    return select(page, groups.c.group_count).join_from(groups, page, true())


def select_latest_keys(
    in_scope: ColumnElement[bool], group: MonitorGroup
) -> Select[*tuple[object, ...]]:
    """Select a finished group's first page and count from an index, however long the group."""
    conditions = (in_scope, has_status(FINISHED_STATUSES[group]))
    row_count = select(func.count()).select_from(VisitRequest).where(*conditions).correlate(None)
    return (
        KEYS.add_columns(inline_enum(group), row_count.scalar_subquery())
        .where(*conditions)
        .order_by(*LATEST_FIRST)
        .limit(ROW_LIMIT)
    )


@cache
def build_overview_statement(*, includes_everyone: bool, is_dated: bool) -> Executable:
    in_scope = build_scope_filter(includes_everyone=includes_everyone, is_dated=is_dated)
    if is_dated:
        return build_filtered_overview_statement(in_scope)
    keys = union_all(
        select_first_keys(in_scope, IS_UNFINISHED),
        *(select_latest_keys(in_scope, group) for group in FINISHED_STATUSES),
    )
    return select_rows(keys.subquery("keys"))


def build_filtered_overview_statement(condition: ColumnElement[bool]) -> Executable:
    return select_rows(select_first_keys(condition).subquery("keys"))


def build_cursor_filter(group: MonitorGroup, after: SortKey) -> ColumnElement[bool]:
    """Match the rows that follow the sort key `after` in the order of `group`."""
    if group in FINISHED_STATUSES:
        return tuple_(VisitRequest.urgency, VisitRequest.window_start, VisitRequest.number) < after
    urgency, window_start, number = after
    is_later = tuple_(VisitRequest.window_start, VisitRequest.number) > (window_start, number)
    return or_(VisitRequest.urgency < urgency, and_(VisitRequest.urgency == urgency, is_later))


def build_page_statement(
    condition: ColumnElement[bool], *, group: MonitorGroup, after: SortKey | None
) -> Executable:
    """Select a page of `group` and one more row: its first, or those that follow `after`."""
    keys = KEYS.add_columns(inline_enum(group).label("group")).where(condition)
    if group in FINISHED_STATUSES:
        keys = keys.where(has_status(FINISHED_STATUSES[group])).order_by(*LATEST_FIRST)
    else:
        keys = keys.where(IS_UNFINISHED, MONITOR_GROUP.in_([group.value])).order_by(*EARLIEST_FIRST)
    if after is not None:
        keys = keys.where(build_cursor_filter(group, after))
    return select_rows(keys.limit(PAGE_SIZE + 1).subquery("keys"))
