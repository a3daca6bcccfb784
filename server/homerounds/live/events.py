"""Events for open apps. They carry no patient data, and PostgreSQL delivers them on commit."""

from collections.abc import Iterable
from enum import StrEnum
from typing import Literal
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.notifications.schemas import NotificationItem
from homerounds.schemas import ApiModel

CHANNEL = "homerounds_live"
# Keeps a payload under NOTIFY's limit of 8,000 bytes.
MAX_RECIPIENTS_PER_PAYLOAD = 150


class EventType(StrEnum):
    REQUEST_CHANGED = "request_changed"
    RECORD_CHANGED = "record_changed"
    NOTIFICATIONS_CHANGED = "notifications_changed"
    TEAM_CHANGED = "team_changed"
    # The user's own role, profile, verified skills or organisation changed.
    ACCOUNT_CHANGED = "account_changed"
    # One or more of the user's sessions ended, so each of their sockets is authenticated again.
    SESSIONS_ENDED = "sessions_ended"


class LiveEvent(ApiModel):
    type: EventType
    subject_id: UUID | None = None


class PushMessage(ApiModel):
    type: Literal["push"] = "push"
    notification: NotificationItem


class AddressedEvent(ApiModel):
    user_ids: list[UUID]
    event: LiveEvent | PushMessage


NOTIFY_STATEMENT = select(
    func.pg_notify(CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


async def publish_event(
    session: AsyncSession,
    *,
    user_ids: Iterable[UUID],
    event_type: EventType,
    subject_id: UUID | None = None,
) -> None:
    recipient_ids = list(set(user_ids))
    event = LiveEvent(type=event_type, subject_id=subject_id)
    addressed_events = [
        AddressedEvent(
            user_ids=recipient_ids[index : index + MAX_RECIPIENTS_PER_PAYLOAD], event=event
        )
        for index in range(0, len(recipient_ids), MAX_RECIPIENTS_PER_PAYLOAD)
    ]
    await publish_addressed_events(session, addressed_events)


async def publish_addressed_events(
    session: AsyncSession, addressed_events: Iterable[AddressedEvent]
) -> None:
    payloads = [addressed_event.model_dump_json() for addressed_event in addressed_events]
    if payloads:
        await session.execute(NOTIFY_STATEMENT, {"payloads": payloads})
