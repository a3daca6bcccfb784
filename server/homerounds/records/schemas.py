from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field

from homerounds.records.models import RecordStatus, RecordType
from homerounds.schemas import ApiModel, Page, Reason, limit_text


def normalise_record_types(record_types: list[RecordType]) -> list[RecordType]:
    """Return `record_types` without repeats, in declaration order."""
    return [record_type for record_type in RecordType if record_type in record_types]


class RecordInput(ApiModel):
    visit_request_id: UUID
    record_types: Annotated[
        list[RecordType],
        Field(min_length=1, max_length=len(RecordType)),
        AfterValidator(normalise_record_types),
    ]
    reason: Reason
    due_date: date
    message: Annotated[str, limit_text(1000)] = ""


class RecordReplyInput(ApiModel):
    reply_text: Annotated[str, limit_text(4000)] = ""


class RecordDeclineInput(ApiModel):
    reason: Reason


class RecordFilter(ApiModel):
    status: RecordStatus | None
    is_overdue: bool | None
    visit_request_id: UUID | None


class RecordSummary(ApiModel):
    id: UUID
    visit_request_id: UUID
    request_number: int
    patient_name: str
    visit_window_start: datetime
    provider_id: UUID
    provider_name: str
    case_manager_name: str
    record_types: list[RecordType]
    due_date: date
    status: RecordStatus
    is_overdue: bool
    answered_at: datetime | None
    created_at: datetime
    updated_at: datetime


class RecordDetail(RecordSummary):
    requested_by: UUID
    reason: str
    message: str
    reply_text: str | None
    decline_reason: str | None
    attachment_ids: list[UUID]

    @computed_field  # type: ignore[prop-decorator]
    @property
    def attachment_urls(self) -> list[str]:
        """Paths under the API's address, which take the bearer token like any other call."""
        return [f"/records/{self.id}/attachments/{item_id}" for item_id in self.attachment_ids]


class RecordCounts(ApiModel):
    pending_count: int = Field(description="Includes the overdue ones.")
    overdue_count: int


class RecordPage(Page[RecordSummary]):
    pass
