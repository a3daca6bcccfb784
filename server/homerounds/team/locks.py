"""Changes to a team hold the organisation's row lock, so its rules are checked one at a time."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import Organisation, User
from homerounds.accounts.sessions import Caller
from homerounds.errors import ForbiddenError
from homerounds.visits.access import lock_organisation


async def lock_organisation_as_admin(session: AsyncSession, *, admin: Caller) -> Organisation:
    """Refuse an `admin` who was demoted or deactivated while waiting for the lock."""
    organisation = await lock_organisation(session, caller=admin)
    if not await session.scalar(select(User.is_admin & User.active).where(User.id == admin.id)):
        raise ForbiddenError("Only admins can do this.")
    return organisation
