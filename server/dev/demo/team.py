"""A pending invite and planned time off. Each start moves them to the current time."""

from datetime import datetime, timedelta

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.agency import ORGANISATION_ID, TIMEZONE
from dev.demo.ids import build_demo_id
from dev.demo.people import PRIYA
from homerounds.accounts.models import Invite, Role
from homerounds.clock import get_local_date
from homerounds.providers.models import TimeOff


async def refresh_invite(session: AsyncSession, now: datetime) -> None:
    invite_id = build_demo_id("invite")
    timestamps = {"created_at": now - timedelta(days=1), "expires_at": now + timedelta(days=6)}
    # Also conflicts with an invite that a developer sent to the same address.
    await session.execute(
        insert(Invite)
        .values(
            id=invite_id,
            org_id=ORGANISATION_ID,
            email="sam@lakeside.example",
            role=Role.PROVIDER,
            is_admin=False,
            **timestamps,
        )
        .on_conflict_do_nothing()
    )
    await session.execute(
        update(Invite).where(Invite.id == invite_id, Invite.used_at.is_(None)).values(timestamps)
    )


async def refresh_time_off(session: AsyncSession, now: datetime) -> None:
    today = get_local_date(now, TIMEZONE)
    await session.merge(
        TimeOff(
            id=build_demo_id("time_off"),
            user_id=PRIYA.id,
            start_date=today + timedelta(days=10),
            end_date=today + timedelta(days=13),
        )
    )
