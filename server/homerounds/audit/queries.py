"""Reads the access log."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, Integer, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from homerounds.accounts.models import User
from homerounds.audit.models import AccessAction, AccessLogEntry
from homerounds.audit.schemas import (
    MAX_LISTED_REQUEST_COUNT,
    AccessCategory,
    AccessLogItem,
    AccessLogPage,
)
from homerounds.pagination import PAGE_SIZE, decode_cursor, split_page
from homerounds.team.search import build_search_criterion
from homerounds.visits.search import REQUEST_NUMBER_PATTERN

SORT_KEY_TYPE: TypeAdapter[tuple[int]] = TypeAdapter(tuple[Annotated[int, Field(ge=0, lt=2**63)]])

PATIENT_DATA_ACTIONS = {
    AccessAction.REQUEST_VIEWED,
    AccessAction.VISITS_LISTED,
    AccessAction.PATIENTS_SUGGESTED,
    AccessAction.RECORDS_LISTED,
    AccessAction.RECORD_VIEWED,
    AccessAction.PHOTOS_VIEWED,
    AccessAction.VISITS_EXPORTED,
}
SIGN_IN_ACTIONS = {
    AccessAction.SIGNED_IN,
    AccessAction.SIGN_IN_FAILED,
    AccessAction.PASSWORD_CHANGED,
}
ACTIONS_BY_CATEGORY = {
    AccessCategory.PATIENT_DATA: PATIENT_DATA_ACTIONS,
    AccessCategory.SIGN_IN: SIGN_IN_ACTIONS,
    AccessCategory.ADMIN: set(AccessAction) - PATIENT_DATA_ACTIONS - SIGN_IN_ACTIONS,
}

Actor = aliased(User, name="actor")
Subject = aliased(User, name="subject")

ENTRIES_STATEMENT = (
    select(
        AccessLogEntry.id,
        AccessLogEntry.action,
        AccessLogEntry.at,
        AccessLogEntry.actor_id,
        Actor.display_name.label("actor_name"),
        Subject.display_name.label("subject_name"),
        AccessLogEntry.detail,
        AccessLogEntry.request_numbers[1:MAX_LISTED_REQUEST_COUNT].label("request_numbers"),
        func.cardinality(AccessLogEntry.request_numbers, type_=Integer).label("request_count"),
    )
    .join_from(AccessLogEntry, Actor, Actor.id == AccessLogEntry.actor_id)
    .outerjoin(Subject, Subject.id == AccessLogEntry.subject_id)
    .order_by(AccessLogEntry.id.desc())
    .limit(PAGE_SIZE + 1)
)


async def build_person_criterion(
    session: AsyncSession, *, org_id: UUID, search_text: str
) -> ColumnElement[bool]:
    """Match what the named people did or had done to them. Closed accounts count too."""
    is_match = build_search_criterion(User.search_text, search_text)
    user_ids = (await session.scalars(select(User.id).where(User.org_id == org_id, is_match))).all()
    return or_(AccessLogEntry.actor_id.in_(user_ids), AccessLogEntry.subject_id.in_(user_ids))


async def list_entries(
    session: AsyncSession,
    *,
    org_id: UUID,
    search_text: str,
    category: AccessCategory | None,
    cursor: str | None,
) -> AccessLogPage:
    statement = ENTRIES_STATEMENT.where(AccessLogEntry.org_id == org_id)
    searched_numbers = []
    if match := REQUEST_NUMBER_PATTERN.fullmatch(search_text):
        searched_numbers = [int(match[1])]
        statement = statement.where(AccessLogEntry.request_numbers.contains(searched_numbers))
    elif search_text:
        statement = statement.where(
            await build_person_criterion(session, org_id=org_id, search_text=search_text)
        )
    if category:
        statement = statement.where(AccessLogEntry.action.in_(ACTIONS_BY_CATEGORY[category]))
    if cursor:
        (last_id,) = decode_cursor(cursor, SORT_KEY_TYPE)
        statement = statement.where(AccessLogEntry.id < last_id)

    rows, next_cursor = split_page((await session.execute(statement)).all(), lambda row: (row.id,))
    items = [AccessLogItem.model_validate(row) for row in rows]
    for item in items:
        numbers = dict.fromkeys([*searched_numbers, *item.request_numbers])
        item.request_numbers = list(numbers)[:MAX_LISTED_REQUEST_COUNT]
    return AccessLogPage(items=items, next_cursor=next_cursor)
