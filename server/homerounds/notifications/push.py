from collections.abc import Mapping
from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.live.events import AddressedEvent, PushMessage, publish_addressed_events
from homerounds.notifications.schemas import NotificationItem


class PushService(Protocol):
    """The sending side of the app's PushService."""

    async def send_pushes(
        self, session: AsyncSession, notification_by_user_id: Mapping[UUID, NotificationItem]
    ) -> None:
        """Deliver each notification to its user's devices, only if `session` commits."""


class WebSocketPushService:
    """Needs no vendor, and so reaches only an app that is running."""

    async def send_pushes(
        self, session: AsyncSession, notification_by_user_id: Mapping[UUID, NotificationItem]
    ) -> None:
        await publish_addressed_events(
            session,
            (
                AddressedEvent(user_ids=[user_id], event=PushMessage(notification=notification))
                for user_id, notification in notification_by_user_id.items()
            ),
        )


push_service: PushService = WebSocketPushService()
