from datetime import date
from uuid import UUID

from pydantic import Field

from homerounds.schemas import ApiModel


class DailyPunctuality(ApiModel):
    date: date
    on_time_count: int
    late_count: int


class ProviderPunctuality(ApiModel):
    provider_id: UUID
    display_name: str
    on_time_count: int
    late_count: int
    on_time_rate: float


class Report(ApiModel):
    """Covers requests by the day their window starts. A rate is 0 to 1, or null with no data."""

    start_date: date
    end_date: date
    on_time_count: int = Field(description="Completed visits that were on time.")
    late_count: int = Field(description="Late visits, whether completed or still unfinished.")
    on_time_rate: float | None
    previous_on_time_rate: float | None = Field(description="For as many days before `startDate`.")
    filled_count: int = Field(
        description="Requests whose window has started and that a provider took, missed included."
    )
    unfilled_count: int = Field(description="Requests that expired with no provider.")
    fill_rate: float | None
    median_accept_minutes: float | None = Field(description="From creation to acceptance.")
    missed_count: int
    daily: list[DailyPunctuality] = Field(description="Every day of the period, earliest first.")
    providers: list[ProviderPunctuality] = Field(description="Lowest on-time rate first.")
