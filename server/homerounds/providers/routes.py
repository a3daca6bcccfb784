from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status

from homerounds.accounts.dependencies import CurrentProvider
from homerounds.clock import get_local_date
from homerounds.dependencies import Now, ReadSession, Transaction
from homerounds.providers import service, time_off
from homerounds.providers.schemas import (
    ProviderProfileInput,
    ProviderProfileOutput,
    TimeOffInput,
    TimeOffOutput,
    TimeOffPage,
)

router = APIRouter(tags=["providers"])

TimeOffId = Annotated[UUID, Path(alias="timeOffId")]


@router.get("/me/provider-profile")
async def get_provider_profile(
    caller: CurrentProvider, session: ReadSession
) -> ProviderProfileOutput:
    """404 `profile_missing` until the first save."""
    return await service.get_profile(session, user_id=caller.id)


@router.put("/me/provider-profile")
async def save_provider_profile(
    body: ProviderProfileInput, caller: CurrentProvider, session: Transaction
) -> ProviderProfileOutput:
    """Dropping a skill loses its verification; changing the provider type loses every one."""
    return await service.save_profile(session, caller=caller, body=body)


@router.get("/me/time-off")
async def list_time_off(caller: CurrentProvider, session: ReadSession, now: Now) -> TimeOffPage:
    """The periods that have not ended, in one page."""
    today = get_local_date(now, caller.timezone)
    return TimeOffPage(items=await time_off.list_time_off(session, user_id=caller.id, today=today))


@router.post("/me/time-off", status_code=status.HTTP_201_CREATED)
async def add_time_off(
    body: TimeOffInput, caller: CurrentProvider, session: Transaction, now: Now
) -> TimeOffOutput:
    """Colliding visits stay assigned. 404 `profile_missing`; 409 `time_off_limit`."""
    today = get_local_date(now, caller.timezone)
    return await time_off.add_time_off(session, user_id=caller.id, body=body, today=today)


@router.delete("/me/time-off/{timeOffId}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_time_off(
    time_off_id: TimeOffId, caller: CurrentProvider, session: Transaction
) -> None:
    await time_off.delete_time_off(session, user_id=caller.id, time_off_id=time_off_id)
