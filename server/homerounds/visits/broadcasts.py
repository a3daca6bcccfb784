"""Offers, notifications and live events about requests."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import User
from homerounds.live.events import EventType, publish_event
from homerounds.matching.criteria import STORED_VISIT, build_match_filter
from homerounds.notifications.delivery import notify_users
from homerounds.notifications.models import NotificationKind
from homerounds.providers.models import ProviderProfile
from homerounds.visits.models import VisitRequest

UserIdsByRequest = Mapping[VisitRequest, set[UUID]]

MATCHES_STATEMENT = select(VisitRequest.id, ProviderProfile.user_id).where(
    VisitRequest.id == any_(bindparam("request_ids", type_=ARRAY(Uuid))),
    build_match_filter(STORED_VISIT),
)
ADMINS_STATEMENT = select(User.id).where(
    User.org_id == bindparam("org_id"), User.is_admin, User.active
)


async def find_matches(session: AsyncSession, requests: Sequence[VisitRequest]) -> UserIdsByRequest:
    """Return the providers who match each request, whatever its status."""
    await session.flush()
    provider_ids: dict[UUID, set[UUID]] = {request.id: set() for request in requests}
    if requests:
        rows = await session.execute(MATCHES_STATEMENT, {"request_ids": list(provider_ids)})
        for request_id, provider_id in rows:
            provider_ids[request_id].add(provider_id)
    return {request: provider_ids[request.id] for request in requests}


async def notify_per_series(
    session: AsyncSession, *, recipients: UserIdsByRequest, kind: NotificationKind, now: datetime
) -> None:
    """Send a user one notification a request, or one for all their requests of a series."""
    batches: dict[tuple[UUID, UUID], list[VisitRequest]] = defaultdict(list)
    for request, user_ids in recipients.items():
        for user_id in user_ids:
            batches[user_id, request.series_id or request.id].append(request)
    audiences: dict[tuple[VisitRequest, int], list[UUID]] = defaultdict(list)
    for (user_id, _), requests in batches.items():
        audiences[requests[0], len(requests)].append(user_id)
    for (request, visit_count), audience in audiences.items():
        await notify_users(
            session, user_ids=audience, kind=kind, request=request, now=now, visit_count=visit_count
        )


async def offer_requests(
    session: AsyncSession,
    *,
    matches: UserIdsByRequest,
    now: datetime,
    notified_ids: Collection[UUID] = (),
) -> None:
    """Offer each request to its matches. Those in `notified_ids` already know of it."""
    for request, provider_ids in matches.items():
        request.offered_count = len(provider_ids)
    recipients = {request: ids.difference(notified_ids) for request, ids in matches.items()}
    await notify_per_series(
        session, recipients=recipients, kind=NotificationKind.REQUEST_OFFERED, now=now
    )


async def publish_changes(
    session: AsyncSession, *, requests: Sequence[VisitRequest], other_ids: Iterable[UUID] = ()
) -> None:
    """Tell the owners, assignees, admins and `other_ids` of one organisation to refetch."""
    await session.flush()
    if not requests:
        return
    admin_ids = await session.scalars(ADMINS_STATEMENT, {"org_id": requests[0].org_id})
    party_ids = [
        user_id
        for request in requests
        for user_id in (request.owner_id, request.assigned_provider_id)
        if user_id is not None
    ]
    await publish_event(
        session,
        user_ids=[*admin_ids, *party_ids, *other_ids],
        event_type=EventType.REQUEST_CHANGED,
        subject_id=requests[0].id if len(requests) == 1 else None,
    )
