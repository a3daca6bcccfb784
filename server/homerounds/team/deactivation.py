"""Callers of the writing functions hold the organisation's lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.events import publish_member_change, publish_team_change
from homerounds.accounts.models import Role, User
from homerounds.accounts.password_changes import delete_reset_tokens
from homerounds.accounts.sessions import AccountDisabledError, Caller, end_user_sessions
from homerounds.audit.models import AccessAction
from homerounds.audit.service import log_action
from homerounds.errors import InvalidFieldError
from homerounds.live.events import EventType, publish_event
from homerounds.providers.service import lock_profile
from homerounds.records.models import RecordRequest
from homerounds.records.queries import IS_PENDING
from homerounds.records.service import decline_pending_records
from homerounds.team.directory import build_member_criterion
from homerounds.team.invites import build_issued_by_criterion, expire_issued_invites
from homerounds.team.permissions import check_is_not_last_admin, is_last_admin
from homerounds.team.schemas import DeactivationPreview
from homerounds.visits.models import UNFINISHED_STATUSES, Status, VisitRequest, has_status
from homerounds.visits.reassignment import (
    is_active_case_manager,
    transfer_requests_with_history,
)
from homerounds.visits.reopening import release_provider_visits


async def count_rows(session: AsyncSession, *criteria: ColumnElement[bool]) -> int:
    return (await session.execute(select(func.count()).where(*criteria))).scalar_one()


async def preview_deactivation(
    session: AsyncSession, *, member: User, now: datetime
) -> DeactivationPreview:
    is_owner = VisitRequest.owner_id == member.id
    is_assigned = VisitRequest.assigned_provider_id == member.id
    request_count = await count_rows(session, is_owner, has_status(*UNFINISHED_STATUSES))
    record_count = await count_rows(
        session,
        RecordRequest.org_id == member.org_id,
        IS_PENDING,
        RecordRequest.visit_request_id == VisitRequest.id,
        is_owner | (RecordRequest.provider_id == member.id),
    )
    return DeactivationPreview(
        is_last_admin=await is_last_admin(session, member=member),
        requires_successor=member.role is Role.CASE_MANAGER and request_count + record_count > 0,
        unfinished_request_count=request_count,
        released_visit_count=await count_rows(
            session, is_assigned, has_status(Status.ACCEPTED, Status.EN_ROUTE)
        ),
        checked_in_visit_count=await count_rows(
            session, is_assigned, has_status(Status.CHECKED_IN)
        ),
        pending_record_count=record_count,
        pending_invite_count=await count_rows(session, build_issued_by_criterion(member, now)),
    )


async def deactivate_member(
    session: AsyncSession, *, member: User, successor_id: UUID | None, actor: Caller, now: datetime
) -> None:
    if not member.active:
        return
    await check_is_not_last_admin(session, member=member)
    await revoke_access(session, member=member, successor_id=successor_id, actor=actor, now=now)
    await log_action(
        session, actor=actor, action=AccessAction.MEMBER_DEACTIVATED, subject_id=member.id, now=now
    )


async def revoke_access(
    session: AsyncSession, *, member: User, successor_id: UUID | None, actor: Caller, now: datetime
) -> None:
    """Keep the session rows, so that each device is told "Account disabled" on its next call."""
    if member.role is Role.PROVIDER:
        # An accept takes the same lock, so none lands between the release and the commit.
        await lock_profile(session, user_id=member.id)
        member.active = False
        await release_provider_visits(session, provider_id=member.id, actor=actor, now=now)
        await decline_pending_records(session, provider_id=member.id, now=now)
    else:
        await transfer_to_successor(
            session, member=member, successor_id=successor_id, actor=actor, now=now
        )
        member.active = False
        await expire_issued_invites(session, admin=member, now=now)
    await delete_reset_tokens(session, user_id=member.id)
    await publish_event(session, user_ids=[member.id], event_type=EventType.SESSIONS_ENDED)
    await publish_team_change(session, org_id=member.org_id)


async def transfer_to_successor(
    session: AsyncSession, *, member: User, successor_id: UUID | None, actor: Caller, now: datetime
) -> None:
    if successor_id is None:
        if (await preview_deactivation(session, member=member, now=now)).requires_successor:
            raise InvalidFieldError("successorId", "Choose who takes over the requests.")
        return
    if successor_id == member.id or not await is_active_case_manager(
        session, org_id=member.org_id, user_id=successor_id
    ):
        raise InvalidFieldError("successorId", "Choose another active case manager.")
    await transfer_requests_with_history(
        session, from_user_id=member.id, to_user_id=successor_id, actor=actor, now=now
    )


async def reactivate_member(
    session: AsyncSession, *, member: User, admin: Caller, now: datetime
) -> None:
    if member.active:
        return
    member.active = True
    await log_action(
        session, actor=admin, action=AccessAction.MEMBER_REACTIVATED, subject_id=member.id, now=now
    )
    await end_user_sessions(session, user_id=member.id)
    await publish_member_change(session, org_id=member.org_id, user_id=member.id)


async def is_organisation_unused(session: AsyncSession, *, member: User) -> bool:
    """Return whether `member` is its only user and it has no request, so it needs no admin."""
    has_other_member = exists().where(build_member_criterion(member.org_id), User.id != member.id)
    has_request = exists().where(VisitRequest.org_id == member.org_id)
    return not await session.scalar(select(has_other_member | has_request))


async def preview_closure(
    session: AsyncSession, *, member: User, now: datetime
) -> DeactivationPreview:
    preview = await preview_deactivation(session, member=member, now=now)
    if await is_organisation_unused(session, member=member):
        preview.is_last_admin = False
    return preview


async def close_account(
    session: AsyncSession, *, caller: Caller, successor_id: UUID | None, now: datetime
) -> None:
    """Keep the name, which past visits show, and erase the contact details."""
    member = await session.get_one(User, caller.id)
    if not member.active:
        raise AccountDisabledError
    # Waits for an invite that is being accepted, so that the next check sees the new member.
    await expire_issued_invites(session, admin=member, now=now)
    if not await is_organisation_unused(session, member=member):
        await check_is_not_last_admin(session, member=member)
    await revoke_access(session, member=member, successor_id=successor_id, actor=caller, now=now)
    await log_action(session, actor=caller, action=AccessAction.ACCOUNT_CLOSED, now=now)
    member.email = None
    member.phone = None
    await end_user_sessions(session, user_id=member.id)
