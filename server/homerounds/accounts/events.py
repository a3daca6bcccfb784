from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import User
from homerounds.live.events import EventType, publish_event


async def publish_team_change(session: AsyncSession, *, org_id: UUID) -> None:
    admin_ids = await session.scalars(
        select(User.id).where(User.org_id == org_id, User.is_admin, User.active)
    )
    await publish_event(session, user_ids=admin_ids, event_type=EventType.TEAM_CHANGED)


async def publish_member_change(session: AsyncSession, *, org_id: UUID, user_id: UUID) -> None:
    await publish_event(session, user_ids=[user_id], event_type=EventType.ACCOUNT_CHANGED)
    await publish_team_change(session, org_id=org_id)


async def publish_organisation_change(session: AsyncSession, *, org_id: UUID) -> None:
    user_ids = await session.scalars(select(User.id).where(User.org_id == org_id, User.active))
    await publish_event(session, user_ids=user_ids, event_type=EventType.ACCOUNT_CHANGED)
    await publish_team_change(session, org_id=org_id)
