"""The Monitor's SQL.

The statements bind `org_id`, `caller_id` and `now`; a dated scope also binds `scope_start`,
`scope_end` and `expired_since`.
"""

from datetime import datetime
from functools import cache

from sqlalchemy import (
    ColumnElement,
    ColumnExpressionArgument,
    Executable,
    Select,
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
from homerounds.pagination import PAGE_SIZE
from homerounds.visits.details import get_columns
from homerounds.visits.models import UNFINISHED_STATUSES, Status, Urgency, VisitRequest, has_status
from homerounds.visits.schemas import MonitorRow
from homerounds.visits.timeliness import MONITOR_GROUP, TIMELINESS, MonitorGroup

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
# EARLIEST_FIRST within an unfinished group, and LATEST_FIRST within a finished one.
GROUP_ORDER = (
    VisitRequest.urgency.desc(),
    case((IS_UNFINISHED, VisitRequest.window_start)),
    case((IS_UNFINISHED, VisitRequest.number)),
    *LATEST_FIRST[1:],
)
# Inlined, so that a prepared statement's plan knows the limit.
ROW_LIMIT: ColumnElement[int] = literal_column(str(PAGE_SIZE))

ROWS = select(
    *get_columns(VisitRequest, MonitorRow),
    TIMELINESS.label("timeliness"),
    MONITOR_GROUP.label("group"),
    VisitRequest.patient_name,
    VisitRequest.owner_id,
    VisitRequest.assigned_provider_id,
)


def build_owner_filter(*, includes_everyone: bool) -> ColumnElement[bool]:
    if includes_everyone:
        return VisitRequest.org_id == bindparam("org_id")
    # An owner's requests are all of the owner's organisation, and this alone is an index prefix.
    return VisitRequest.owner_id == bindparam("caller_id")


def build_scope_filter(*, includes_everyone: bool, is_dated: bool) -> ColumnElement[bool]:
    owner_filter = build_owner_filter(includes_everyone=includes_everyone)
    return and_(owner_filter, IS_IN_DATED_SCOPE if is_dated else true())


def select_names(rows: Subquery) -> Select[*tuple[object, ...]]:
    """Select `rows` with the names that MonitorRow shows, in place of ids and the patient name."""

    def select_name(user_id: ColumnElement[object]) -> ColumnElement[str]:
        return select(User.display_name).where(User.id == user_id).scalar_subquery()

    name = rows.c.patient_name
    last_word = func.nullif(func.split_part(name, " ", -1), name)
    initials = func.left(name, 1, type_=Text) + func.coalesce(func.left(last_word, 1), "")
    is_colleague = rows.c.owner_id != bindparam("caller_id")
    return select(
        *(column for column in rows.c if column.key in {*MonitorRow.model_fields, "group_count"}),
        func.upper(initials).label("patient_initials"),
        select_name(rows.c.assigned_provider_id).label("provider_name"),
        case((is_colleague, select_name(rows.c.owner_id))).label("owner_name"),
    )


def select_ranked_rows(*conditions: ColumnElement[bool]) -> Select[*tuple[object, ...]]:
    """Select each group's first page and count by ranking every row, in one scan."""
    ranked = (
        ROWS.add_columns(
            func.row_number().over(partition_by=MONITOR_GROUP, order_by=GROUP_ORDER).label("rank"),
            func.count().over(partition_by=MONITOR_GROUP).label("group_count"),
        )
        .where(*conditions)
        .subquery()
    )
    return select(ranked).where(ranked.c.rank <= ROW_LIMIT)


def select_latest_rows(*conditions: ColumnElement[bool]) -> Select[*tuple[object, ...]]:
    """Select one finished group's first page and count from an index, however long the group."""
    row_count = select(func.count()).select_from(VisitRequest).where(*conditions).correlate(None)
    return (
        ROWS.add_columns(
            func.row_number().over(order_by=LATEST_FIRST).label("rank"),
            row_count.scalar_subquery().label("group_count"),
        )
        .where(*conditions)
        .order_by(*LATEST_FIRST)
        .limit(ROW_LIMIT)
    )


def order_by_rank(rows: Subquery) -> Executable:
    return select_names(rows).order_by(rows.c.rank)


@cache
def build_overview_statement(*, includes_everyone: bool, is_dated: bool) -> Executable:
    in_scope = build_scope_filter(includes_everyone=includes_everyone, is_dated=is_dated)
    if is_dated:
        return build_filtered_overview_statement(in_scope)
    rows = union_all(
        select_ranked_rows(in_scope, IS_UNFINISHED),
        *(
            select_latest_rows(in_scope, has_status(status))
            for status in FINISHED_STATUSES.values()
        ),
    )
    return order_by_rank(rows.subquery())


def build_filtered_overview_statement(condition: ColumnElement[bool]) -> Executable:
    return order_by_rank(select_ranked_rows(condition).subquery())


def build_page_statement(
    condition: ColumnElement[bool], *, group: MonitorGroup, after: SortKey
) -> Executable:
    """Select the rows of `group` that follow the sort key `after`: a page and one more."""
    urgency, window_start, number = after
    if group in FINISHED_STATUSES:
        order: tuple[ColumnExpressionArgument[object], ...] = LATEST_FIRST
        sort_key = tuple_(VisitRequest.urgency, VisitRequest.window_start, VisitRequest.number)
        in_page = and_(has_status(FINISHED_STATUSES[group]), sort_key < after)
    else:
        order = EARLIEST_FIRST
        is_later = tuple_(VisitRequest.window_start, VisitRequest.number) > (window_start, number)
        in_page = and_(
            IS_UNFINISHED,
            MONITOR_GROUP.in_([group.value]),
            or_(VisitRequest.urgency < urgency, and_(VisitRequest.urgency == urgency, is_later)),
        )
    rows = ROWS.add_columns(func.row_number().over(order_by=order).label("rank"))
    page = rows.where(condition, in_page).order_by(*order).limit(PAGE_SIZE + 1)
    return order_by_rank(page.subquery())
