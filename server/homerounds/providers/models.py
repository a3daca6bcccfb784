from datetime import date
from enum import StrEnum
from typing import TypedDict
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import INT4MULTIRANGE, JSONB, Range
from sqlalchemy.orm import Mapped, mapped_column

from homerounds.database import Base


class ProviderType(StrEnum):
    DOCTOR = "doctor"
    NURSE = "nurse"
    PHYSICAL_THERAPIST = "physical_therapist"
    OTHER = "other"


class StoredSlot(TypedDict):
    weekday: int
    start_minute: int
    end_minute: int


class ProviderProfile(Base):
    __tablename__ = "provider_profiles"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    provider_type: Mapped[ProviderType]
    other_type_label: Mapped[str | None]
    skills: Mapped[list[str]] = mapped_column(default=list)
    verified_skills: Mapped[list[str]] = mapped_column(default=list)
    base_address: Mapped[str]
    base_lat: Mapped[float]
    base_lng: Mapped[float]
    radius_km: Mapped[int]
    # The slots as the provider entered them.
    availability: Mapped[list[StoredSlot]] = mapped_column(JSONB)
    # The same slots merged, in wall-clock minutes from Sunday 00:00, for matching.
    available_minutes: Mapped[list[Range[int]]] = mapped_column(INT4MULTIRANGE, default=list)


class TimeOff(Base):
    """Whole days in the organisation's timezone. Both dates are inclusive."""

    __tablename__ = "time_off"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    start_date: Mapped[date]
    end_date: Mapped[date]
