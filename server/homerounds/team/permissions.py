"""What an admin grants to a member: verified skills and the admin flag."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.events import publish_member_change
from homerounds.accounts.models import Role, User
from homerounds.accounts.sessions import Caller
from homerounds.audit.models import AccessAction
from homerounds.audit.service import log_action
from homerounds.errors import ConflictError, InvalidFieldError
from homerounds.providers.service import lock_profile
from homerounds.team.invites import expire_issued_invites


async def set_verified_skills(
    session: AsyncSession, *, member: User, skills: Collection[str], admin: Caller, now: datetime
) -> None:
    profile = await lock_profile(session, user_id=member.id)
    if profile is None:
        raise ConflictError(
            f"{member.display_name} has no provider profile.", code="no_provider_profile"
        )
    listed_keys = {skill.casefold() for skill in profile.skills}
    for skill in skills:
        if skill.casefold() not in listed_keys:
            raise InvalidFieldError(
                "verifiedSkills", f"{member.display_name} doesn't list “{skill}” as a skill."
            )
    verified_keys = {skill.casefold() for skill in skills}
    profile.verified_skills = [
        skill for skill in profile.skills if skill.casefold() in verified_keys
    ]
    await log_action(
        session,
        actor=admin,
        action=AccessAction.SKILLS_VERIFIED,
        subject_id=member.id,
        detail=", ".join(profile.verified_skills) or None,
        now=now,
    )
    await publish_member_change(session, org_id=member.org_id, user_id=member.id)


async def is_last_admin(session: AsyncSession, *, member: User) -> bool:
    has_other_admin = exists().where(
        User.org_id == member.org_id, User.is_admin, User.active, User.id != member.id
    )
    return member.is_admin and member.active and not await session.scalar(select(has_other_admin))


async def check_is_not_last_admin(session: AsyncSession, *, member: User) -> None:
    if await is_last_admin(session, member=member):
        raise ConflictError(
            "Your organisation needs an admin. Make another case manager an admin first.",
            code="last_admin",
        )


async def set_admin_flag(
    session: AsyncSession, *, member: User, is_admin: bool, admin: Caller, now: datetime
) -> None:
    if member.is_admin == is_admin:
        return
    if not is_admin:
        await check_is_not_last_admin(session, member=member)
        await expire_issued_invites(session, admin=member, now=now)
    elif member.role is not Role.CASE_MANAGER or not member.active:
        raise InvalidFieldError("isAdmin", "Only an active case manager can be an admin.")
    member.is_admin = is_admin
    action = AccessAction.ADMIN_GRANTED if is_admin else AccessAction.ADMIN_REVOKED
    await log_action(session, actor=admin, action=action, subject_id=member.id, now=now)
    await publish_member_change(session, org_id=member.org_id, user_id=member.id)
