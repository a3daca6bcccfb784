"""Changes to a record request's photos. The caller holds the record's lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.live.events import EventType, publish_event
from homerounds.records.models import RecordAttachment, RecordRequest
from homerounds.records.photos import MAX_PHOTO_COUNT, EncodedPhoto, TooManyPhotosError
from homerounds.records.service import require_pending


async def add_attachments(
    session: AsyncSession, *, record: RecordRequest, photos: list[EncodedPhoto], now: datetime
) -> None:
    """Store all of the `photos` that `record` lacks, or none."""
    stored_digests = set(
        await session.scalars(select(RecordAttachment.upload_digest).filter_by(record_id=record.id))
    )
    new_content_by_digest = {
        photo.upload_digest: photo.content
        for photo in photos
        if photo.upload_digest not in stored_digests
    }
    if not new_content_by_digest:
        return
    require_pending(record)
    if len(stored_digests) + len(new_content_by_digest) > MAX_PHOTO_COUNT:
        raise TooManyPhotosError
    session.add_all(
        RecordAttachment(record_id=record.id, upload_digest=digest, content=content)
        for digest, content in new_content_by_digest.items()
    )
    await publish_attachment_change(session, record=record, now=now)


async def remove_attachment(
    session: AsyncSession, *, record: RecordRequest, attachment_id: UUID, now: datetime
) -> None:
    require_pending(record)
    await session.execute(delete(RecordAttachment).filter_by(id=attachment_id, record_id=record.id))
    await publish_attachment_change(session, record=record, now=now)


async def publish_attachment_change(
    session: AsyncSession, *, record: RecordRequest, now: datetime
) -> None:
    record.updated_at = now
    await publish_event(
        session,
        user_ids=[record.provider_id],
        event_type=EventType.RECORD_CHANGED,
        subject_id=record.id,
    )
