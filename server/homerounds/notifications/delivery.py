from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Uuid, any_, bindparam, insert, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import Organisation, User
from homerounds.live.events import EventType, publish_event
from homerounds.notifications.models import Notification, NotificationKind
from homerounds.notifications.push import push_service
from homerounds.notifications.schemas import NotificationItem
from homerounds.notifications.wording import build_notification_text, is_urgent_offer
from homerounds.visits.models import VisitRequest

TIME_CRITICAL_EMAIL_DELAY = timedelta(minutes=2)
ROUTINE_EMAIL_DELAY = timedelta(minutes=15)
TIME_CRITICAL_KINDS = {
    NotificationKind.REQUEST_CANCELLED,
    NotificationKind.PROVIDER_RELEASED,
    NotificationKind.PROVIDER_WITHDREW,
    NotificationKind.PROVIDER_DEACTIVATED,
    NotificationKind.REQUEST_UNFILLED,
    NotificationKind.REQUEST_AT_RISK,
    NotificationKind.REQUEST_LATE,
    NotificationKind.REQUEST_EXPIRED,
    NotificationKind.ARRIVAL_DELAYED,
    NotificationKind.VISIT_MISSED,
}

IS_RECIPIENT = User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid)))
PUSH_RECIPIENTS_STATEMENT = select(User.id).where(IS_RECIPIENT, User.push_enabled)
TIMEZONE_STATEMENT = select(Organisation.timezone).where(Organisation.id == bindparam("org_id"))

# The columns that have one value for all recipients, each bound by its name.
SHARED_COLUMNS = Notification.__table__.c[
    "kind", "request_id", "record_id", "visit_count", "title", "body", "created_at", "email_due_at"
]
INSERT_STATEMENT = (
    insert(Notification)
    .from_select(
        [Notification.user_id, *SHARED_COLUMNS],
        select(
            User.id, *(bindparam(column.name, type_=column.type) for column in SHARED_COLUMNS)
        ).where(IS_RECIPIENT),
    )
    .returning(Notification.user_id, Notification.id)
    .execution_options(dml_strategy="raw")
)


def get_email_delay(kind: NotificationKind, request: VisitRequest) -> timedelta:
    if kind in TIME_CRITICAL_KINDS or is_urgent_offer(kind, request):
        return TIME_CRITICAL_EMAIL_DELAY
    return ROUTINE_EMAIL_DELAY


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
    """Store and push a notification, in a number of statements independent of `user_ids`."""
    if not user_ids:
        return
    timezone = (await session.scalars(TIMEZONE_STATEMENT, {"org_id": request.org_id})).one()
    text = build_notification_text(
        kind=kind, request=request, visit_count=visit_count, timezone=ZoneInfo(timezone)
    )
    recipients = {"user_ids": list(user_ids)}
    values = {
        "kind": kind,
        "request_id": request.id,
        "record_id": record_id,
        "visit_count": visit_count,
        "title": text.title,
        "body": text.body,
        "created_at": now,
        "email_due_at": now + get_email_delay(kind, request),
    }
    rows = await session.execute(INSERT_STATEMENT, recipients | values)
    push_user_ids = set(await session.scalars(PUSH_RECIPIENTS_STATEMENT, recipients))
    await publish_event(session, user_ids=user_ids, event_type=EventType.NOTIFICATIONS_CHANGED)
    await push_service.send_pushes(
        session,
        {
            row.user_id: NotificationItem.model_validate({**values, "id": row.id, "read_at": None})
            for row in rows
            if row.user_id in push_user_ids
        },
    )
