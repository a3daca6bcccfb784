from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response, UploadFile

from homerounds.accounts.dependencies import CurrentCaseManager, CurrentProvider, CurrentUser
from homerounds.dependencies import Context, Now, ReadSession, Transaction
from homerounds.pagination import Cursor
from homerounds.records import attachments, queries, service
from homerounds.records.models import RecordStatus
from homerounds.records.photos import encode_uploads
from homerounds.records.schemas import (
    RecordCounts,
    RecordDeclineInput,
    RecordDetail,
    RecordFilter,
    RecordInput,
    RecordPage,
    RecordReplyInput,
)
from homerounds.records.upload_route import PhotoUploadRoute

router = APIRouter(prefix="/records", tags=["records"])

RecordId = Annotated[UUID, Path(alias="recordId")]
AttachmentId = Annotated[UUID, Path(alias="attachmentId")]

JPEG_MEDIA_TYPE = "image/jpeg"


@router.post("", status_code=HTTPStatus.CREATED)
async def create_record(
    body: RecordInput, caller: CurrentCaseManager, session: Transaction, now: Now
) -> RecordDetail:
    """409 `visit_not_completed` or `provider_deactivated`. A retry returns the same record."""
    record = await service.create_record(session, caller=caller, body=body, now=now)
    return await queries.get_record(session, caller=caller, record_id=record.id, now=now)


@router.get("")
async def list_records(
    caller: CurrentUser,
    session: ReadSession,
    now: Now,
    status: RecordStatus | None = None,
    is_overdue: Annotated[bool | None, Query(alias="isOverdue")] = None,
    visit_request_id: Annotated[UUID | None, Query(alias="visitRequestId")] = None,
    cursor: Cursor = None,
) -> RecordPage:
    """Pending records, soonest due first, and then answered ones, latest first."""
    record_filter = RecordFilter(
        status=status, is_overdue=is_overdue, visit_request_id=visit_request_id
    )
    return await queries.list_records(
        session, caller=caller, record_filter=record_filter, cursor=cursor, now=now
    )


@router.get("/counts")
async def get_record_counts(caller: CurrentUser, session: ReadSession, now: Now) -> RecordCounts:
    return await queries.count_records(session, caller=caller, now=now)


@router.get("/{recordId}")
async def get_record(
    record_id: RecordId, caller: CurrentUser, session: ReadSession, now: Now
) -> RecordDetail:
    return await queries.get_record(session, caller=caller, record_id=record_id, now=now)


@router.post("/{recordId}/reply")
async def reply_to_record(
    record_id: RecordId,
    body: RecordReplyInput,
    caller: CurrentProvider,
    session: Transaction,
    now: Now,
) -> RecordDetail:
    """Sends the text and the uploaded photos. 422 with neither; 409 `record_answered`."""
    record = await service.lock_record(session, caller=caller, record_id=record_id)
    await service.fulfil_record(session, record=record, reply_text=body.reply_text or None, now=now)
    return await queries.get_record(session, caller=caller, record_id=record_id, now=now)


@router.post("/{recordId}/decline")
async def decline_record(
    record_id: RecordId,
    body: RecordDeclineInput,
    caller: CurrentProvider,
    session: Transaction,
    now: Now,
) -> RecordDetail:
    """409 `record_answered`."""
    record = await service.lock_record(session, caller=caller, record_id=record_id)
    await service.decline_record(session, record=record, reason=body.reason, now=now)
    return await queries.get_record(session, caller=caller, record_id=record_id, now=now)


async def upload_attachments(
    record_id: RecordId,
    files: list[UploadFile],
    caller: CurrentProvider,
    context: Context,
    now: Now,
) -> RecordDetail:
    """Precedes the reply. Skips photos already attached. 422 on `files`; 409 `record_answered`."""
    # Access is checked before the slow encoding, and no connection is held during it.
    async with context.database.open_read_session() as session:
        await queries.get_record(session, caller=caller, record_id=record_id, now=now)
    photos = await encode_uploads(files)
    async with context.database.begin_transaction() as session:
        record = await service.lock_record(session, caller=caller, record_id=record_id)
        await attachments.add_attachments(session, record=record, photos=photos, now=now)
        return await queries.get_record(session, caller=caller, record_id=record_id, now=now)


router.add_api_route(
    "/{recordId}/attachments",
    upload_attachments,
    methods=["POST"],
    route_class_override=PhotoUploadRoute,
)


@router.get(
    "/{recordId}/attachments/{attachmentId}",
    response_class=Response,
    responses={HTTPStatus.OK.value: {"content": {JPEG_MEDIA_TYPE: {}}}},
)
async def get_attachment(
    record_id: RecordId,
    attachment_id: AttachmentId,
    caller: CurrentUser,
    session: ReadSession,
    now: Now,
) -> Response:
    """The case manager gets 404 until the provider has replied."""
    content = await queries.get_attachment_content(
        session, caller=caller, record_id=record_id, attachment_id=attachment_id, now=now
    )
    return Response(content, media_type=JPEG_MEDIA_TYPE)


@router.delete("/{recordId}/attachments/{attachmentId}")
async def remove_attachment(
    record_id: RecordId,
    attachment_id: AttachmentId,
    caller: CurrentProvider,
    session: Transaction,
    now: Now,
) -> RecordDetail:
    """409 `record_answered`."""
    record = await service.lock_record(session, caller=caller, record_id=record_id)
    await attachments.remove_attachment(
        session, record=record, attachment_id=attachment_id, now=now
    )
    return await queries.get_record(session, caller=caller, record_id=record_id, now=now)
