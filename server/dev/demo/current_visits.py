"""Moves the scenario visits to the current time.

A scenario's row is marked by its `draft_id`. Once a developer has acted on that row, it loses the
mark and stays as it is, and the scenario gets a new row.
"""

from dataclasses import replace
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.agency import TIMEZONE
from dev.demo.ids import build_demo_id
from dev.demo.people import PROVIDERS
from dev.demo.scenarios import build_scenarios
from dev.demo.visits import DemoVisit, add_status_events, allocate_number, build_request
from homerounds.accounts.models import Organisation, User
from homerounds.matching.models import DirectOffer
from homerounds.notifications.models import Notification, NotificationKind
from homerounds.notifications.wording import build_notification_text
from homerounds.visits.models import ACTIVE_STATUSES, Status, StatusEvent, VisitRequest


async def refresh_current_visits(
    session: AsyncSession, organisation: Organisation, now: datetime
) -> None:
    visits = {build_demo_id(key): visit for key, visit in build_scenarios(now).items()}
    # Every old row is released before any moves, or it could collide with one that has moved.
    old_requests = {
        draft_id: await release_request(session, visit, draft_id)
        for draft_id, visit in visits.items()
    }
    for draft_id, scenario in visits.items():
        visit = await assign_free_provider(session, scenario)
        old_request = old_requests[draft_id]
        request = build_request(
            visit,
            request_id=old_request.id if old_request else uuid4(),
            number=old_request.number if old_request else allocate_number(organisation),
        )
        request.draft_id = draft_id
        # `release_request` compares with this version, also when no provider was free.
        request.version = scenario.version
        await session.merge(request)
        await session.flush()
        add_status_events(session, visit, request.id)
        add_notification(session, visit, request)
        if visit.is_direct_offer:
            await session.merge(
                DirectOffer(request_id=request.id, provider_id=visit.provider.id, created_at=now)
            )


async def release_request(
    session: AsyncSession, visit: DemoVisit, draft_id: UUID
) -> VisitRequest | None:
    """Return the scenario's row, unassigned and without events, unless a user has changed it."""
    request = await session.scalar(select(VisitRequest).where(VisitRequest.draft_id == draft_id))
    if request is None:
        return None
    was_expired_by_job = request.status == Status.EXPIRED and visit.status != Status.EXPIRED
    if request.version != visit.version + was_expired_by_job:
        request.draft_id = None
        return None
    request.assigned_provider_id = None
    await session.execute(delete(StatusEvent).where(StatusEvent.request_id == request.id))
    await session.execute(delete(Notification).where(Notification.request_id == request.id))
    return request


async def assign_free_provider(session: AsyncSession, visit: DemoVisit) -> DemoVisit:
    """Give `visit` to a colleague if its provider is booked, or leave it open if all are."""
    if visit.status not in ACTIVE_STATUSES:
        return visit
    overlapping_visit = select(VisitRequest).where(
        VisitRequest.assigned_provider_id == User.id,
        VisitRequest.status.in_(ACTIVE_STATUSES),
        VisitRequest.window_start < visit.window_start + timedelta(minutes=visit.duration_min),
        VisitRequest.visit_end > visit.window_start,
    )
    free_user_ids = set(
        await session.scalars(select(User.id).where(User.active, ~overlapping_visit.exists()))
    )
    for provider in (visit.provider, *PROVIDERS):
        if provider.id in free_user_ids and set(visit.skills) <= set(provider.verified_skills):
            return replace(visit, provider=provider)
    return replace(visit, transitions={})


def add_notification(session: AsyncSession, visit: DemoVisit, request: VisitRequest) -> None:
    """Add the notification of an offer, acceptance or missed visit. Jobs add the alerts."""
    if visit.is_direct_offer:
        user_id, kind = visit.provider.id, NotificationKind.REQUEST_OFFERED_DIRECTLY
    elif visit.status == Status.OPEN and visit.series_id is None:
        user_id, kind = visit.provider.id, NotificationKind.REQUEST_OFFERED
    elif visit.status == Status.ACCEPTED:
        user_id, kind = visit.owner.id, NotificationKind.REQUEST_ACCEPTED
    elif visit.missed_reason_code:
        user_id, kind = visit.owner.id, NotificationKind.VISIT_MISSED
    else:
        return
    text = build_notification_text(kind=kind, request=request, visit_count=1, timezone=TIMEZONE)
    session.add(
        Notification(
            user_id=user_id,
            kind=kind,
            request_id=request.id,
            visit_count=1,
            title=text.title,
            body=text.body,
            created_at=request.updated_at,
        )
    )
