"""One record request in each state, from the admin to the demo nurse."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.agency import ORGANISATION_ID, TIMEZONE
from dev.demo.ids import build_demo_id
from dev.demo.people import DANA, PRIYA
from dev.demo.vitals_photo import draw_vitals_photo
from homerounds.clock import get_local_date
from homerounds.records.models import RecordAttachment, RecordRequest, RecordStatus, RecordType
from homerounds.visits.models import VisitRequest


@dataclass(frozen=True, kw_only=True)
class DemoRecord:
    record_types: tuple[RecordType, ...]
    reason: str
    due_in_days: int
    message: str = ""
    status: RecordStatus = RecordStatus.PENDING
    reply_text: str | None = None
    has_photo: bool = False
    decline_reason: str | None = None


RECORDS = {
    "pending": DemoRecord(
        record_types=(RecordType.VISIT_NOTE, RecordType.VITALS),
        reason="Insurance review",
        message="The insurer also asks for the wound measurements.",
        due_in_days=2,
    ),
    "overdue": DemoRecord(
        record_types=(RecordType.MEDICATION_LIST,), reason="Care plan update", due_in_days=-1
    ),
    "fulfilled": DemoRecord(
        record_types=(RecordType.VITALS,),
        reason="The family doctor asked for them",
        due_in_days=1,
        status=RecordStatus.FULFILLED,
        reply_text="BP 128/78, pulse 72, temperature 98.2 °F, SpO2 97%.",
        has_photo=True,
    ),
    "declined": DemoRecord(
        record_types=(RecordType.MEDICATION_LIST,),
        reason="Pharmacy query",
        due_in_days=0,
        status=RecordStatus.DECLINED,
        decline_reason="Medication was not reviewed on this visit. Dr. Ortiz has the current list.",
    ),
}


async def refresh_record_requests(session: AsyncSession, now: datetime) -> None:
    """Add the missing record requests, and move the due dates of those still pending."""
    created_at = now - timedelta(days=2)
    visit_ids = await session.scalars(
        select(VisitRequest.id)
        .where(
            VisitRequest.created_by == DANA.id,
            VisitRequest.assigned_provider_id == PRIYA.id,
            VisitRequest.completed_at < created_at,
        )
        .order_by(VisitRequest.completed_at.desc())
        .limit(len(RECORDS))
    )
    for (key, record), visit_id in zip(RECORDS.items(), visit_ids.all(), strict=True):
        record_id = build_demo_id(f"record/{key}")
        due_date = get_local_date(now, TIMEZONE) + timedelta(days=record.due_in_days)
        if existing_record := await session.get(RecordRequest, record_id):
            if existing_record.status == RecordStatus.PENDING:
                existing_record.due_date = due_date
            continue
        answered_at = None if record.status == RecordStatus.PENDING else now - timedelta(days=1)
        session.add(
            RecordRequest(
                id=record_id,
                org_id=ORGANISATION_ID,
                visit_request_id=visit_id,
                requested_by=DANA.id,
                provider_id=PRIYA.id,
                record_types=list(record.record_types),
                reason=record.reason,
                due_date=due_date,
                message=record.message,
                status=record.status,
                reply_text=record.reply_text,
                decline_reason=record.decline_reason,
                answered_at=answered_at,
                created_at=created_at,
                updated_at=answered_at or created_at,
            )
        )
        if record.has_photo:
            await session.flush()
            content = draw_vitals_photo()
            session.add(
                RecordAttachment(
                    record_id=record_id, upload_digest=sha256(content).digest(), content=content
                )
            )
