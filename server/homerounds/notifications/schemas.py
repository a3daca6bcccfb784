from datetime import datetime
from uuid import UUID

from homerounds.notifications.models import NotificationKind
from homerounds.schemas import ApiModel, Page


class NotificationItem(ApiModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    request_id: UUID
    record_id: UUID | None
    visit_count: int
    created_at: datetime
    read_at: datetime | None


class NotificationPage(Page[NotificationItem]):
    pass


class UnreadCount(ApiModel):
    unread_count: int
