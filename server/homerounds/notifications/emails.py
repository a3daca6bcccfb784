"""The job that e-mails unread notifications, since a push cannot reach a closed app."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import User
from homerounds.context import AppContext
from homerounds.mail.outbox import enqueue_email
from homerounds.notifications.models import OFFER_KINDS, Notification
from homerounds.visits.models import Status, VisitRequest, has_status

USER_BATCH_SIZE = 200
MAX_NOTIFICATIONS_PER_EMAIL = 30
EMAIL_FOOTER = "Open HomeRounds for the details. You can turn these e-mails off in Settings."

IS_CLOSED_OFFER = and_(
    Notification.kind.in_(OFFER_KINDS), Notification.visit_count == 1, ~has_status(Status.OPEN)
)


async def email_unread_notifications(context: AppContext) -> None:
    now = context.clock.get_time()
    claimed_count = None
    while claimed_count != 0:
        async with context.database.begin_transaction() as session:
            claimed_count = await enqueue_email_batch(session, now=now)


async def enqueue_email_batch(session: AsyncSession, *, now: datetime) -> int:
    """Queue one e-mail for each user with a due notification, and return the claimed count.

    The e-mail also covers the user's notifications that are not due yet.
    """
    # Locking the users keeps two workers from splitting one user's e-mail.
    users = await session.scalars(
        select(User)
        .where(User.id.in_(select(Notification.user_id).where(Notification.email_due_at <= now)))
        .limit(USER_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    user_by_id = {user.id: user for user in users}
    if not user_by_id:
        return 0
    result = await session.execute(
        select(Notification, IS_CLOSED_OFFER)
        .join(VisitRequest)
        .where(Notification.user_id.in_(user_by_id), Notification.email_due_at.is_not(None))
        .order_by(Notification.email_due_at, Notification.created_at)
        .with_for_update(of=Notification, skip_locked=True)
    )
    rows = result.all()
    notifications_by_user_id: dict[UUID, list[Notification]] = {}
    for notification, is_closed_offer in rows:
        notification.email_due_at = None
        if not is_closed_offer:
            notifications_by_user_id.setdefault(notification.user_id, []).append(notification)
    for user_id, notifications in notifications_by_user_id.items():
        user = user_by_id[user_id]
        if user.active and user.email_enabled and user.email is not None:
            enqueue_email(
                session,
                recipient=user.email,
                subject=build_subject(notifications),
                body=build_body(notifications),
                now=now,
            )
    return len(rows)


def build_subject(notifications: Sequence[Notification]) -> str:
    subject = f"HomeRounds: {notifications[0].title}"
    return subject if len(notifications) == 1 else f"{subject}, and {len(notifications) - 1} more"


def build_body(notifications: Sequence[Notification]) -> str:
    paragraphs = [
        f"{notification.title}\n{notification.body}"
        for notification in notifications[:MAX_NOTIFICATIONS_PER_EMAIL]
    ]
    if len(notifications) > MAX_NOTIFICATIONS_PER_EMAIL:
        paragraphs.append(f"And {len(notifications) - MAX_NOTIFICATIONS_PER_EMAIL} more.")
    return "\n\n".join([*paragraphs, EMAIL_FOOTER])
