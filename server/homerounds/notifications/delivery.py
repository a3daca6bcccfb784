from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.live.events import EventType, publish_event
from homerounds.notifications.models import Notification, NotificationKind
from homerounds.visits.models import Urgency, VisitRequest

TIME_CRITICAL_EMAIL_DELAY = timedelta(minutes=2)
ROUTINE_EMAIL_DELAY = timedelta(minutes=15)


async def notify_users(
    session: AsyncSession,
    *,
    user_ids: Collection[UUID],
    kind: NotificationKind,
    request: VisitRequest,
    now: datetime,
    record_id: UUID | None = None,
    visit_count: int = 1,
) -> None:
    if not user_ids:
        return
    email_delay = (
        TIME_CRITICAL_EMAIL_DELAY if request.urgency is Urgency.URGENT else ROUTINE_EMAIL_DELAY
    )
    values = {
        "kind": kind,
        "request_id": request.id,
        "record_id": record_id,
        "visit_count": visit_count,
        "created_at": now,
        "email_due_at": now + email_delay,
    }
    await session.execute(
        insert(Notification), [{**values, "user_id": user_id} for user_id in user_ids]
    )
    await publish_event(session, user_ids=user_ids, event_type=EventType.NOTIFICATIONS_CHANGED)
