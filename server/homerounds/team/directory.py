"""Reads of the team. A closed account, which has no e-mail address, is not a member."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, Text, case, func, select, tuple_
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import Role, User
from homerounds.accounts.sessions import Caller
from homerounds.errors import NotFoundError
from homerounds.pagination import PAGE_SIZE, decode_cursor, split_page
from homerounds.providers.models import ProviderProfile
from homerounds.schemas import NO_NUL_PATTERN
from homerounds.team.schemas import (
    ColleaguePage,
    TeamMemberDetail,
    TeamPage,
    TeamSection,
    TeamSectionCounts,
)
from homerounds.team.search import build_search_criterion

SortName = Annotated[str, Field(pattern=NO_NUL_PATTERN)]
MEMBER_SORT_KEY_TYPE = TypeAdapter(tuple[TeamSection, SortName, UUID])
COLLEAGUE_SORT_KEY_TYPE = TypeAdapter(tuple[SortName, UUID])

EMPTY_ARRAY = array([], type_=Text)
HAS_UNVERIFIED_SKILLS = ~ProviderProfile.verified_skills.contains(ProviderProfile.skills)
SECTION = case(
    (User.role == Role.CASE_MANAGER, TeamSection.CASE_MANAGERS.value),
    (User.active & HAS_UNVERIFIED_SKILLS, TeamSection.SKILLS_TO_VERIFY.value),
    else_=TeamSection.PROVIDERS.value,
).label("section")
INDEX_BY_SECTION = {section.value: index for index, section in enumerate(TeamSection)}
SECTION_INDEX = case(INDEX_BY_SECTION, value=SECTION)

MEMBERS_STATEMENT = select(
    User.id,
    SECTION,
    User.sort_name,
    User.display_name,
    User.email,
    User.phone,
    User.role,
    User.is_admin,
    User.active,
    ProviderProfile.provider_type,
    ProviderProfile.other_type_label,
    ProviderProfile.radius_km,
    func.coalesce(ProviderProfile.skills, EMPTY_ARRAY).label("skills"),
    func.coalesce(ProviderProfile.verified_skills, EMPTY_ARRAY).label("verified_skills"),
).outerjoin_from(User, ProviderProfile)
SECTION_COUNTS_STATEMENT = (
    select(SECTION, func.count()).outerjoin_from(User, ProviderProfile).group_by(SECTION)
)


class MemberNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("That person isn't on your team.")


def build_member_criterion(org_id: UUID, search_text: str = "") -> ColumnElement[bool]:
    return (
        (User.org_id == org_id)
        & User.email.is_not(None)
        & build_search_criterion(User.search_text, search_text)
    )


async def list_members(
    session: AsyncSession,
    *,
    org_id: UUID,
    search_text: str,
    section: TeamSection | None,
    cursor: str | None,
) -> TeamPage:
    is_match = build_member_criterion(org_id, search_text)
    sort_key = (SECTION_INDEX, User.sort_name, User.id)
    statement = MEMBERS_STATEMENT.where(is_match).order_by(*sort_key).limit(PAGE_SIZE + 1)
    if section:
        statement = statement.where(SECTION.in_([section.value]))
    if cursor:
        last_section, last_name, last_id = decode_cursor(cursor, MEMBER_SORT_KEY_TYPE)
        last_key = (INDEX_BY_SECTION[last_section], last_name, last_id)
        statement = statement.where(tuple_(*sort_key) > last_key)
    rows = (await session.execute(statement)).all()
    items, next_cursor = split_page(rows, lambda row: (row.section, row.sort_name, row.id))
    counts = dict((await session.execute(SECTION_COUNTS_STATEMENT.where(is_match))).all())
    return TeamPage(
        items=items,
        next_cursor=next_cursor,
        section_counts=TeamSectionCounts.model_validate(counts),
        total_count=sum(counts.values()),
    )


async def get_member_detail(
    session: AsyncSession, *, org_id: UUID, user_id: UUID
) -> TeamMemberDetail:
    statement = MEMBERS_STATEMENT.add_columns(
        User.created_at,
        ProviderProfile.base_address,
        func.coalesce(ProviderProfile.availability, func.jsonb_build_array()).label("availability"),
    ).where(build_member_criterion(org_id), User.id == user_id)
    row = (await session.execute(statement)).first()
    if row is None:
        raise MemberNotFoundError
    return TeamMemberDetail.model_validate(row)


async def get_member(session: AsyncSession, *, org_id: UUID, user_id: UUID) -> User:
    statement = select(User).where(build_member_criterion(org_id), User.id == user_id)
    member = await session.scalar(statement)
    if member is None:
        raise MemberNotFoundError
    return member


async def list_colleagues(
    session: AsyncSession, *, caller: Caller, search_text: str, cursor: str | None
) -> ColleaguePage:
    statement = (
        select(User.id, User.display_name, User.email, User.is_admin, User.sort_name)
        .where(
            build_member_criterion(caller.org_id, search_text),
            User.role == Role.CASE_MANAGER,
            User.active,
        )
        .order_by(User.sort_name, User.id)
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        last_key = decode_cursor(cursor, COLLEAGUE_SORT_KEY_TYPE)
        statement = statement.where(tuple_(User.sort_name, User.id) > last_key)
    rows = (await session.execute(statement)).all()
    items, next_cursor = split_page(rows, lambda row: (row.sort_name, row.id))
    return ColleaguePage(items=items, next_cursor=next_cursor)
