from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status

from homerounds.accounts.dependencies import CurrentUser
from homerounds.dependencies import Now, ReadSession, Transaction
from homerounds.notifications import service
from homerounds.notifications.schemas import NotificationPage, UnreadCount
from homerounds.pagination import Cursor

router = APIRouter(prefix="/notifications", tags=["notifications"])

NotificationId = Annotated[UUID, Path(alias="notificationId")]


@router.get("")
async def list_notifications(
    caller: CurrentUser, session: ReadSession, cursor: Cursor = None
) -> NotificationPage:
    """Latest first."""
    return await service.list_notifications(session, user_id=caller.id, cursor=cursor)


@router.get("/unread-count")
async def get_unread_count(caller: CurrentUser, session: ReadSession) -> UnreadCount:
    return await service.count_unread_notifications(session, user_id=caller.id)


@router.post("/read-all", status_code=status.HTTP_204_NO_CONTENT)
async def mark_all_notifications_read(caller: CurrentUser, session: Transaction, now: Now) -> None:
    await service.mark_notifications_read(session, user_id=caller.id, now=now)


@router.post("/{notificationId}/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_notification_read(
    notification_id: NotificationId, caller: CurrentUser, session: Transaction, now: Now
) -> None:
    await service.mark_notification_read(
        session, user_id=caller.id, notification_id=notification_id, now=now
    )
