from fastapi import APIRouter, status

from homerounds.accounts.credentials import verify_own_password
from homerounds.accounts.dependencies import CurrentAdmin, CurrentUser
from homerounds.dependencies import Context, Now, ReadSession, Transaction
from homerounds.parameters import UserId
from homerounds.team import deactivation
from homerounds.team.directory import get_member, get_member_detail
from homerounds.team.locks import lock_organisation_as_admin
from homerounds.team.schemas import (
    CloseAccountInput,
    DeactivationInput,
    DeactivationPreview,
    TeamMemberDetail,
)
from homerounds.visits.access import lock_organisation

router = APIRouter()


@router.get("/team/{userId}/deactivation-preview")
async def preview_deactivation(
    user_id: UserId, admin: CurrentAdmin, session: ReadSession, now: Now
) -> DeactivationPreview:
    member = await get_member(session, org_id=admin.org_id, user_id=user_id)
    return await deactivation.preview_deactivation(session, member=member, now=now)


@router.post("/team/{userId}/deactivate")
async def deactivate_member(
    user_id: UserId,
    admin: CurrentAdmin,
    session: Transaction,
    now: Now,
    body: DeactivationInput | None = None,
) -> TeamMemberDetail:
    """409 `last_admin`; 422 on `successorId` when it is required or not an active case manager."""
    await lock_organisation_as_admin(session, admin=admin)
    member = await get_member(session, org_id=admin.org_id, user_id=user_id)
    successor_id = body.successor_id if body else None
    await deactivation.deactivate_member(
        session, member=member, successor_id=successor_id, actor=admin, now=now
    )
    return await get_member_detail(session, org_id=admin.org_id, user_id=user_id)


@router.post("/team/{userId}/reactivate")
async def reactivate_member(
    user_id: UserId, admin: CurrentAdmin, session: Transaction, now: Now
) -> TeamMemberDetail:
    """The member signs in again; their earlier sessions stay ended."""
    await lock_organisation_as_admin(session, admin=admin)
    member = await get_member(session, org_id=admin.org_id, user_id=user_id)
    await deactivation.reactivate_member(session, member=member, admin=admin, now=now)
    return await get_member_detail(session, org_id=admin.org_id, user_id=user_id)


@router.get("/me/closure-preview")
async def preview_account_closure(
    caller: CurrentUser, session: ReadSession, now: Now
) -> DeactivationPreview:
    member = await get_member(session, org_id=caller.org_id, user_id=caller.id)
    return await deactivation.preview_closure(session, member=member, now=now)


@router.post("/me/close", status_code=status.HTTP_204_NO_CONTENT)
async def close_account(
    body: CloseAccountInput, caller: CurrentUser, session: Transaction, context: Context, now: Now
) -> None:
    """Deactivates the caller for good and frees their address. Also 422 on `password`."""
    await verify_own_password(context, caller=caller, password=body.password, field="password")
    await lock_organisation(session, caller=caller)
    await deactivation.close_account(
        session, caller=caller, successor_id=body.successor_id, now=now
    )
