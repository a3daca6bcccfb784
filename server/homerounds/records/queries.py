"""Reads of record requests. Each starts from `build_party_criterion`."""

from datetime import date, datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import ColumnElement, and_, bindparam, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from homerounds.accounts.models import Role, User
from homerounds.accounts.sessions import Caller
from homerounds.audit.models import AccessAction
from homerounds.audit.service import log_view
from homerounds.clock import get_local_date
from homerounds.errors import NotFoundError
from homerounds.pagination import PAGE_SIZE, decode_cursor, split_page
from homerounds.records.models import RecordAttachment, RecordRequest, RecordStatus
from homerounds.records.schemas import (
    RecordCounts,
    RecordDetail,
    RecordFilter,
    RecordPage,
    RecordSummary,
)
from homerounds.visits.models import VisitRequest

# answered_at, due_date, id
SORT_KEY_TYPE = TypeAdapter(tuple[AwareDatetime | None, date, UUID])

Provider = aliased(User)
Owner = aliased(User)

IS_PENDING = RecordRequest.answered_at.is_(None)
IS_OVERDUE = and_(IS_PENDING, RecordRequest.due_date < bindparam("today"))

SUMMARY_STATEMENT = (
    select(
        RecordRequest.id,
        RecordRequest.visit_request_id,
        VisitRequest.number.label("request_number"),
        VisitRequest.patient_name,
        VisitRequest.window_start.label("visit_window_start"),
        RecordRequest.provider_id,
        Provider.display_name.label("provider_name"),
        Owner.display_name.label("case_manager_name"),
        RecordRequest.record_types,
        RecordRequest.due_date,
        RecordRequest.status,
        IS_OVERDUE.label("is_overdue"),
        RecordRequest.answered_at,
        RecordRequest.created_at,
        RecordRequest.updated_at,
    )
    .join_from(RecordRequest, VisitRequest)
    .join(Provider, Provider.id == RecordRequest.provider_id)
    .join(Owner, Owner.id == VisitRequest.owner_id)
)
DETAIL_STATEMENT = SUMMARY_STATEMENT.add_columns(
    RecordRequest.requested_by,
    RecordRequest.reason,
    RecordRequest.message,
    RecordRequest.reply_text,
    RecordRequest.decline_reason,
)
COUNTS_STATEMENT = (
    select(
        func.count().label("pending_count"), func.count().filter(IS_OVERDUE).label("overdue_count")
    )
    .join_from(RecordRequest, VisitRequest)
    .where(IS_PENDING)
)


class RecordNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This record request isn't available.")


def build_party_criterion(caller: Caller) -> ColumnElement[bool]:
    party_id = RecordRequest.provider_id if caller.role is Role.PROVIDER else VisitRequest.owner_id
    return and_(RecordRequest.org_id == caller.org_id, party_id == caller.id)


def build_attachment_criterion(caller: Caller) -> ColumnElement[bool]:
    """Photos are the provider's draft until the reply is sent."""
    if caller.role is Role.PROVIDER:
        return build_party_criterion(caller)
    return and_(build_party_criterion(caller), RecordRequest.status == RecordStatus.FULFILLED)


async def get_record(
    session: AsyncSession, *, caller: Caller, record_id: UUID, now: datetime
) -> RecordDetail:
    result = await session.execute(
        DETAIL_STATEMENT.where(build_party_criterion(caller), RecordRequest.id == record_id),
        {"today": get_local_date(now, caller.timezone)},
    )
    row = result.mappings().first()
    if row is None:
        raise RecordNotFoundError
    await log_view(
        session,
        actor=caller,
        action=AccessAction.RECORD_VIEWED,
        request_numbers=[row["request_number"]],
        now=now,
    )
    attachment_ids = await session.scalars(
        select(RecordAttachment.id)
        .join(RecordRequest)
        .join(VisitRequest)
        .where(build_attachment_criterion(caller), RecordRequest.id == record_id)
        .order_by(RecordAttachment.sequence_number)
    )
    return RecordDetail.model_validate({**row, "attachment_ids": attachment_ids.all()})


async def get_attachment_content(
    session: AsyncSession, *, caller: Caller, record_id: UUID, attachment_id: UUID, now: datetime
) -> bytes:
    result = await session.execute(
        select(RecordAttachment.content, VisitRequest.number)
        .join_from(RecordAttachment, RecordRequest)
        .join(VisitRequest)
        .where(
            build_attachment_criterion(caller),
            RecordRequest.id == record_id,
            RecordAttachment.id == attachment_id,
        )
    )
    row = result.first()
    if row is None:
        raise NotFoundError("This photo isn't available.")
    content, request_number = row
    await log_view(
        session,
        actor=caller,
        action=AccessAction.PHOTOS_VIEWED,
        request_numbers=[request_number],
        now=now,
    )
    return content


async def count_records(session: AsyncSession, *, caller: Caller, now: datetime) -> RecordCounts:
    result = await session.execute(
        COUNTS_STATEMENT.where(build_party_criterion(caller)),
        {"today": get_local_date(now, caller.timezone)},
    )
    return RecordCounts.model_validate(result.one())


def build_filter_criteria(record_filter: RecordFilter) -> list[ColumnElement[bool]]:
    criteria = []
    if record_filter.status is not None:
        criteria.append(RecordRequest.status == record_filter.status)
    if record_filter.is_overdue is not None:
        criteria.append(IS_OVERDUE if record_filter.is_overdue else ~IS_OVERDUE)
    if record_filter.visit_request_id is not None:
        criteria.append(RecordRequest.visit_request_id == record_filter.visit_request_id)
    return criteria


async def list_records(
    session: AsyncSession,
    *,
    caller: Caller,
    record_filter: RecordFilter,
    cursor: str | None,
    now: datetime,
) -> RecordPage:
    """List pending records, soonest due first, and then answered ones, latest first."""
    statement = SUMMARY_STATEMENT.where(
        build_party_criterion(caller), *build_filter_criteria(record_filter)
    ).limit(PAGE_SIZE + 1)
    pending = statement.where(IS_PENDING).order_by(RecordRequest.due_date, RecordRequest.id)
    answered = statement.where(~IS_PENDING).order_by(
        RecordRequest.answered_at.desc(), RecordRequest.id.desc()
    )
    sections = [pending, answered]
    if cursor is not None:
        answered_at, due_date, record_id = decode_cursor(cursor, SORT_KEY_TYPE)
        if answered_at is None:
            pending_key = tuple_(RecordRequest.due_date, RecordRequest.id)
            sections = [pending.where(pending_key > (due_date, record_id)), answered]
        else:
            answered_key = tuple_(RecordRequest.answered_at, RecordRequest.id)
            sections = [answered.where(answered_key < (answered_at, record_id))]
    if record_filter.status is RecordStatus.PENDING or record_filter.is_overdue:
        # No answered record matches, and PostgreSQL would read them all to find that out.
        sections.pop()

    records: list[RecordSummary] = []
    for section in sections:
        rows = await session.execute(section, {"today": get_local_date(now, caller.timezone)})
        records.extend(RecordSummary.model_validate(row) for row in rows)
    items, next_cursor = split_page(
        records, lambda item: (item.answered_at, item.due_date, item.id)
    )
    await log_view(
        session,
        actor=caller,
        action=AccessAction.RECORDS_LISTED,
        request_numbers=[item.request_number for item in items],
        now=now,
    )
    return RecordPage(items=list(items), next_cursor=next_cursor)
