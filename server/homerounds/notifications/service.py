from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import ColumnElement, bindparam, exists, func, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.errors import NotFoundError
from homerounds.live.events import EventType, publish_event
from homerounds.notifications.models import Notification
from homerounds.notifications.schemas import NotificationItem, NotificationPage, UnreadCount
from homerounds.pagination import PAGE_SIZE, decode_cursor, split_page

# created_at, id
SORT_KEY_TYPE = TypeAdapter(tuple[AwareDatetime, UUID])

IS_UNREAD = Notification.read_at.is_(None)
LIST_STATEMENT = (
    select(*Notification.__table__.c[tuple(NotificationItem.model_fields)])
    .where(Notification.user_id == bindparam("user_id"))
    .order_by(Notification.created_at.desc(), Notification.id.desc())
    .limit(PAGE_SIZE + 1)
)
UNREAD_COUNT_STATEMENT = select(func.count().label("unread_count")).where(
    Notification.user_id == bindparam("user_id"), IS_UNREAD
)


async def list_notifications(
    session: AsyncSession, *, user_id: UUID, cursor: str | None
) -> NotificationPage:
    statement = LIST_STATEMENT
    if cursor is not None:
        sort_key = tuple_(Notification.created_at, Notification.id)
        statement = statement.where(sort_key < decode_cursor(cursor, SORT_KEY_TYPE))
    result = await session.execute(statement, {"user_id": user_id})
    rows, next_cursor = split_page(result.all(), lambda row: (row.created_at, row.id))
    return NotificationPage(
        items=[NotificationItem.model_validate(row) for row in rows], next_cursor=next_cursor
    )


async def count_unread_notifications(session: AsyncSession, *, user_id: UUID) -> UnreadCount:
    result = await session.execute(UNREAD_COUNT_STATEMENT, {"user_id": user_id})
    return UnreadCount.model_validate(result.one())


async def mark_notification_read(
    session: AsyncSession, *, user_id: UUID, notification_id: UUID, now: datetime
) -> None:
    has_id = Notification.id == notification_id
    if not await session.scalar(select(exists().where(has_id, Notification.user_id == user_id))):
        raise NotFoundError("This notification isn't available.")
    await mark_notifications_read(session, has_id, user_id=user_id, now=now)


async def mark_notifications_read(
    session: AsyncSession, *criteria: ColumnElement[bool], user_id: UUID, now: datetime
) -> None:
    """Mark the user's notifications that meet `criteria`, and cancel their e-mail."""
    await session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, IS_UNREAD, *criteria)
        .values(read_at=now, email_due_at=None)
    )
    await publish_event(session, user_ids=[user_id], event_type=EventType.NOTIFICATIONS_CHANGED)
