from fastapi import APIRouter

from homerounds.accounts.dependencies import CurrentAdmin, CurrentCaseManager
from homerounds.accounts.events import publish_organisation_change
from homerounds.accounts.schemas import OrganisationOutput
from homerounds.audit.models import AccessAction
from homerounds.audit.service import log_action
from homerounds.dependencies import Now, ReadSession, Transaction
from homerounds.pagination import Cursor
from homerounds.parameters import SearchText, UserId
from homerounds.team import deactivation_routes, directory, invite_routes, permissions
from homerounds.team.locks import lock_organisation_as_admin
from homerounds.team.schemas import (
    AdminFlagInput,
    ColleaguePage,
    OrganisationInput,
    SkillListInput,
    TeamMemberDetail,
    TeamPage,
    TeamSection,
    VerifiedSkillsInput,
)
from homerounds.team.skills import replace_skill_list

router = APIRouter(tags=["team"])
router.include_router(invite_routes.router)
router.include_router(deactivation_routes.router)


@router.get("/team")
async def list_team(
    admin: CurrentAdmin,
    session: ReadSession,
    search_text: SearchText = "",
    section: TeamSection | None = None,
    cursor: Cursor = None,
) -> TeamPage:
    """Members by section, then name. `q` searches names and addresses; `section` keeps one."""
    return await directory.list_members(
        session, org_id=admin.org_id, search_text=search_text, section=section, cursor=cursor
    )


@router.get("/team/{userId}")
async def get_team_member(
    user_id: UserId, admin: CurrentAdmin, session: ReadSession
) -> TeamMemberDetail:
    return await directory.get_member_detail(session, org_id=admin.org_id, user_id=user_id)


@router.put("/team/{userId}/verified-skills")
async def set_verified_skills(
    user_id: UserId, body: VerifiedSkillsInput, admin: CurrentAdmin, session: Transaction, now: Now
) -> TeamMemberDetail:
    """409 `no_provider_profile`; 422 for a skill that the provider does not list."""
    await lock_organisation_as_admin(session, admin=admin)
    member = await directory.get_member(session, org_id=admin.org_id, user_id=user_id)
    await permissions.set_verified_skills(
        session, member=member, skills=body.verified_skills, admin=admin, now=now
    )
    return await directory.get_member_detail(session, org_id=admin.org_id, user_id=user_id)


@router.put("/team/{userId}/admin")
async def set_admin_flag(
    user_id: UserId, body: AdminFlagInput, admin: CurrentAdmin, session: Transaction, now: Now
) -> TeamMemberDetail:
    """Demotion expires the invites that the member sent. 409 `last_admin`."""
    await lock_organisation_as_admin(session, admin=admin)
    member = await directory.get_member(session, org_id=admin.org_id, user_id=user_id)
    await permissions.set_admin_flag(
        session, member=member, is_admin=body.is_admin, admin=admin, now=now
    )
    return await directory.get_member_detail(session, org_id=admin.org_id, user_id=user_id)


@router.get("/colleagues")
async def list_colleagues(
    caller: CurrentCaseManager,
    session: ReadSession,
    search_text: SearchText = "",
    cursor: Cursor = None,
) -> ColleaguePage:
    """The active case managers, the caller included, who can take requests over."""
    return await directory.list_colleagues(
        session, caller=caller, search_text=search_text, cursor=cursor
    )


@router.put("/organisation/skills")
async def set_organisation_skills(
    body: SkillListInput, admin: CurrentAdmin, session: Transaction, now: Now
) -> OrganisationOutput:
    """409 `skill_in_use` or `skills_changed`; 422 on `skills` for a duplicate in any case."""
    organisation = await lock_organisation_as_admin(session, admin=admin)
    await replace_skill_list(session, organisation=organisation, body=body)
    await log_action(
        session,
        actor=admin,
        action=AccessAction.SKILL_LIST_CHANGED,
        detail=", ".join(organisation.skills) or None,
        now=now,
    )
    await publish_organisation_change(session, org_id=admin.org_id)
    return OrganisationOutput.model_validate(organisation)


@router.patch("/organisation")
async def update_organisation(
    body: OrganisationInput, admin: CurrentAdmin, session: Transaction, now: Now
) -> OrganisationOutput:
    organisation = await lock_organisation_as_admin(session, admin=admin)
    organisation.check_in_radius_m = body.check_in_radius_m
    await log_action(
        session,
        actor=admin,
        action=AccessAction.CHECK_IN_RADIUS_CHANGED,
        detail=str(body.check_in_radius_m),
        now=now,
    )
    await publish_organisation_change(session, org_id=admin.org_id)
    return OrganisationOutput.model_validate(organisation)
