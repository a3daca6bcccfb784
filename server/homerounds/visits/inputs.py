"""Request bodies."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from homerounds.phones import PhoneText
from homerounds.places.models import GeocodePrecision
from homerounds.providers.models import ProviderType
from homerounds.schemas import ApiModel, Latitude, Longitude, Name, Reason, Timestamp, limit_text
from homerounds.visits.models import Action, MissedReasonCode, Urgency

MAX_SERIES_SIZE = 60

Address = Annotated[str, limit_text(300, min_length=1)]
AddressUnit = Annotated[str, limit_text(60)]
Notes = Annotated[str, limit_text(1000)]
RequiredSkills = Annotated[list[Name], Field(max_length=20)]
DurationMin = Annotated[int, Field(ge=15, le=480)]
Version = Annotated[int, Field(ge=0, le=2**31 - 1)]
Weekdays = Annotated[list[Annotated[int, Field(ge=0, le=6)]], Field(min_length=1, max_length=7)]
WeekCount = Annotated[int, Field(ge=1, le=MAX_SERIES_SIZE)]


class RequestInput(ApiModel):
    patient_name: Name
    patient_phone: PhoneText
    address: Address
    address_unit: AddressUnit = ""
    lat: Latitude
    lng: Longitude
    geocode_precision: GeocodePrecision = GeocodePrecision.ADDRESS
    access_notes: Notes = ""
    provider_type: ProviderType
    required_skills: RequiredSkills = Field(default_factory=list)
    window_start: Timestamp
    window_end: Timestamp
    duration_min: DurationMin
    urgency: Urgency = Urgency.ROUTINE
    notes: Notes = ""
    draft_id: UUID | None = None


class SeriesInput(RequestInput):
    weekdays: Weekdays = Field(description="0 is Sunday.")
    week_count: WeekCount


class RequestEditInput(ApiModel):
    """A field that is absent or null keeps its value."""

    version: Version
    patient_name: Name | None = None
    patient_phone: PhoneText | None = None
    address: Address | None = None
    address_unit: AddressUnit | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    geocode_precision: GeocodePrecision | None = None
    access_notes: Notes | None = None
    provider_type: ProviderType | None = None
    required_skills: RequiredSkills | None = None
    window_start: Timestamp | None = None
    window_end: Timestamp | None = None
    duration_min: DurationMin | None = None
    urgency: Urgency | None = None
    notes: Notes | None = None


class AcceptInput(ApiModel):
    version: Version


class ReasonInput(ApiModel):
    reason: Reason


class ReleaseInput(ReasonInput):
    version: Version | None = Field(
        default=None, description="Keeps a late retry from releasing the next provider."
    )


class CompleteInput(ApiModel):
    visit_note: Annotated[str, limit_text(4000, min_length=1)]


class MarkMissedInput(ApiModel):
    reason_code: MissedReasonCode
    note: Annotated[str, limit_text(500)] | None = None


class ReopenInput(ApiModel):
    """The new window, which is required once the old one has started."""

    window_start: Timestamp | None = None
    window_end: Timestamp | None = None


class PositionInput(ApiModel):
    lat: Latitude
    lng: Longitude
    accuracy_m: Annotated[float, Field(ge=0, le=20_000_000)]


class StartTravelInput(ApiModel):
    position: PositionInput | None = None


class PositionReportInput(PositionInput):
    action: Literal[Action.START_TRAVEL, Action.CHECK_IN, Action.COMPLETE]


class TransferInput(ApiModel):
    owner_id: UUID


class TransferAllInput(TransferInput):
    from_user_id: UUID | None = Field(
        default=None, description="The caller by default. Only an admin may name someone else."
    )
