from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from homerounds.audit.models import AccessAction
from homerounds.schemas import ApiModel, Page

MAX_LISTED_REQUEST_COUNT = 100


class AccessCategory(StrEnum):
    PATIENT_DATA = "patient_data"
    SIGN_IN = "sign_in"
    ADMIN = "admin"


class AccessLogItem(ApiModel):
    id: int
    action: AccessAction
    at: datetime
    actor_id: UUID
    actor_name: str
    subject_name: str | None = Field(description="The member whom the action affected.")
    detail: str | None = Field(
        description="An IP address, an invited e-mail address, skill names or a radius in metres."
    )
    request_numbers: list[int] = Field(
        description=f"At most {MAX_LISTED_REQUEST_COUNT}, starting with the one searched for."
    )
    request_count: int


class AccessLogPage(Page[AccessLogItem]):
    pass
