"""The job that alerts a request's owner, once for each kind in `sent_alerts`."""

from datetime import datetime

from sqlalchemy import all_, and_, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.context import AppContext
from homerounds.notifications.delivery import notify_users
from homerounds.notifications.models import NotificationKind
from homerounds.visits.broadcasts import publish_changes
from homerounds.visits.models import UNFINISHED_STATUSES, Status, VisitRequest, has_status
from homerounds.visits.timeliness import NOW, TIMELINESS, Timeliness, inline_enum

# Small, because a user's action on a request in the batch waits for its commit.
BATCH_SIZE = 20

KIND_BY_TIMELINESS = {
    Timeliness.UNFILLED: NotificationKind.REQUEST_UNFILLED,
    Timeliness.AT_RISK: NotificationKind.REQUEST_AT_RISK,
    Timeliness.LATE: NotificationKind.REQUEST_LATE,
}
IS_ARRIVAL_DELAYED = and_(
    has_status(Status.EN_ROUTE), VisitRequest.expected_arrival_at > VisitRequest.window_end
)
# A NotificationKind value as text, or NULL when there is nothing to report.
ALERT_KIND = case(
    {inline_enum(timeliness): inline_enum(kind) for timeliness, kind in KIND_BY_TIMELINESS.items()},
    value=TIMELINESS,
    else_=case((IS_ARRIVAL_DELAYED, inline_enum(NotificationKind.ARRIVAL_DELAYED))),
)
IS_AWAITING_EXPIRY = and_(has_status(Status.OPEN), VisitRequest.window_start <= NOW)

DUE_ALERTS_STATEMENT = (
    select(VisitRequest, ALERT_KIND)
    .where(
        has_status(*UNFINISHED_STATUSES),
        ~IS_AWAITING_EXPIRY,
        ALERT_KIND.is_not(None),
        all_(VisitRequest.sent_alerts) != ALERT_KIND,
    )
    .order_by(VisitRequest.window_start)
    .limit(BATCH_SIZE)
    .with_for_update(key_share=True, skip_locked=True)
)


async def send_due_alerts(context: AppContext) -> None:
    now = context.clock.get_time()
    while True:
        async with context.database.begin_transaction() as session:
            rows = (await session.execute(DUE_ALERTS_STATEMENT, {"now": now})).all()
            for request, kind in rows:
                await send_alert(session, request=request, kind=NotificationKind(kind), now=now)
        if len(rows) < BATCH_SIZE:
            return


async def send_alert(
    session: AsyncSession, *, request: VisitRequest, kind: NotificationKind, now: datetime
) -> None:
    request.sent_alerts = [*request.sent_alerts, kind.value]
    await notify_users(session, user_ids=[request.owner_id], kind=kind, request=request, now=now)
    await publish_changes(session, requests=[request])
