"""Changes to a team hold the organisation's row lock, so its rules are checked one at a time."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import Organisation, User
from homerounds.accounts.sessions import Caller
from homerounds.errors import ForbiddenError


async def lock_organisation(session: AsyncSession, *, org_id: UUID) -> Organisation:
    return await session.get_one(Organisation, org_id, with_for_update={"key_share": True})


async def lock_organisation_as_admin(session: AsyncSession, *, admin: Caller) -> Organisation:
    """Refuse an `admin` who was demoted or deactivated while waiting for the lock."""
    organisation = await lock_organisation(session, org_id=admin.org_id)
    if not await session.scalar(select(User.is_admin & User.active).where(User.id == admin.id)):
        raise ForbiddenError("Only admins can do this.")
    return organisation
