from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import User
from homerounds.accounts.sessions import Caller
from homerounds.clock import get_local_date
from homerounds.errors import ConflictError, InvalidFieldError
from homerounds.live.events import EventType, publish_event
from homerounds.notifications.delivery import notify_users
from homerounds.notifications.models import NotificationKind
from homerounds.providers.service import lock_profile
from homerounds.records.models import RecordAttachment, RecordRequest, RecordStatus
from homerounds.records.queries import IS_PENDING, RecordNotFoundError, build_party_criterion
from homerounds.records.schemas import RecordInput
from homerounds.visits.access import RequestNotFoundError
from homerounds.visits.models import Status, VisitRequest

DEACTIVATION_DECLINE_REASON = "The provider's account was deactivated."

NOTIFICATION_KIND_BY_STATUS = {
    RecordStatus.PENDING: NotificationKind.RECORD_REQUESTED,
    RecordStatus.FULFILLED: NotificationKind.RECORD_FULFILLED,
    RecordStatus.DECLINED: NotificationKind.RECORD_DECLINED,
}


async def create_record(
    session: AsyncSession, *, caller: Caller, body: RecordInput, now: datetime
) -> RecordRequest:
    """File a record request. A retry returns the identical pending one."""
    visit = await session.scalar(
        select(VisitRequest).filter_by(
            id=body.visit_request_id, org_id=caller.org_id, owner_id=caller.id
        )
    )
    if visit is None:
        raise RequestNotFoundError
    if visit.status is not Status.COMPLETED or visit.assigned_provider_id is None:
        raise ConflictError(
            "You can request records once the visit is completed.", code="visit_not_completed"
        )
    if body.due_date < get_local_date(now, caller.timezone):
        raise InvalidFieldError("dueDate", "Choose today or a later date.")
    await lock_active_provider(session, provider_id=visit.assigned_provider_id)

    fields = body.model_dump()
    record = await session.scalar(select(RecordRequest).filter_by(**fields).where(IS_PENDING))
    if record is None:
        record = RecordRequest(
            **fields,
            org_id=caller.org_id,
            requested_by=caller.id,
            provider_id=visit.assigned_provider_id,
            created_at=now,
            updated_at=now,
        )
        session.add(record)
        await session.flush()
        await publish_status_change(session, record=record, now=now)
    return record


async def lock_active_provider(session: AsyncSession, *, provider_id: UUID) -> None:
    """Take the lock that deactivation takes, so that it cannot miss a new record request."""
    await lock_profile(session, user_id=provider_id)
    if not await session.scalar(select(User.active).filter_by(id=provider_id)):
        raise ConflictError(
            "This provider's account is deactivated, so they can't reply.",
            code="provider_deactivated",
        )


async def lock_record(session: AsyncSession, *, caller: Caller, record_id: UUID) -> RecordRequest:
    record = await session.scalar(
        select(RecordRequest)
        .join(VisitRequest)
        .where(build_party_criterion(caller), RecordRequest.id == record_id)
        .with_for_update(of=RecordRequest, key_share=True)
    )
    if record is None:
        raise RecordNotFoundError
    return record


def require_pending(record: RecordRequest) -> None:
    if record.status is not RecordStatus.PENDING:
        raise ConflictError(
            f"This record request is already {record.status}.", code="record_answered"
        )


async def fulfil_record(
    session: AsyncSession, *, record: RecordRequest, reply_text: str | None, now: datetime
) -> None:
    if record.status is RecordStatus.FULFILLED and record.reply_text == reply_text:
        return
    require_pending(record)
    has_attachment = select(exists().where(RecordAttachment.record_id == record.id))
    if reply_text is None and not await session.scalar(has_attachment):
        raise InvalidFieldError("replyText", "Write a reply or attach a photo.")
    record.status = RecordStatus.FULFILLED
    record.reply_text = reply_text
    record.answered_at = record.updated_at = now
    await publish_status_change(session, record=record, now=now)


async def decline_record(
    session: AsyncSession, *, record: RecordRequest, reason: str, now: datetime
) -> None:
    """Decline `record` and delete its photos, which were never sent."""
    if record.status is RecordStatus.DECLINED and record.decline_reason == reason:
        return
    require_pending(record)
    record.status = RecordStatus.DECLINED
    record.decline_reason = reason
    record.answered_at = record.updated_at = now
    await session.execute(delete(RecordAttachment).filter_by(record_id=record.id))
    await publish_status_change(session, record=record, now=now)


async def decline_pending_records(
    session: AsyncSession, *, provider_id: UUID, now: datetime
) -> None:
    """Decline for a provider who is being deactivated. The caller holds their profile's lock."""
    records = await session.scalars(
        select(RecordRequest)
        .where(RecordRequest.provider_id == provider_id, IS_PENDING)
        .order_by(RecordRequest.id)
        .with_for_update(key_share=True)
    )
    for record in records:
        await decline_record(session, record=record, reason=DEACTIVATION_DECLINE_REASON, now=now)


async def publish_status_change(
    session: AsyncSession, *, record: RecordRequest, now: datetime
) -> None:
    """Notify the other party, and refresh the lists of both."""
    visit = await session.get_one(VisitRequest, record.visit_request_id)
    await notify_users(
        session,
        user_ids=[record.provider_id if record.status is RecordStatus.PENDING else visit.owner_id],
        kind=NOTIFICATION_KIND_BY_STATUS[record.status],
        request=visit,
        record_id=record.id,
        now=now,
    )
    await publish_event(
        session,
        user_ids=[record.provider_id, visit.owner_id],
        event_type=EventType.RECORD_CHANGED,
        subject_id=record.id,
    )
